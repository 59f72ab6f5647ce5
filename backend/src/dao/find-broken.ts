import type { Db } from './db';

/** By what must hold: the statement that gives the rows where it does not. */
export type Checks = Record<string, string>;

export interface BrokenInvariant {
  name: string;
  /** Some of the rows that break it. */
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
