import type { Db } from './db';

/** Maps each rule that must hold to the statement that selects the rows which break it. */
export type Checks = Record<string, string>;

export interface BrokenInvariant {
  name: string;
  /** These are some of the rows that break it. */
  examples: object[];
}

export async function findBroken(
  db: Db,
  checks: Checks,
  values?: unknown[],
): Promise<BrokenInvariant[]> {
  const broken: BrokenInvariant[] = [];
  for (const [name, sql] of Object.entries(checks)) {
    const examples = await db.rows<object>(`${sql} LIMIT 5`, values);
    if (examples.length > 0) broken.push({ name, examples });
  }
  return broken;
}
