import { statSync } from 'node:fs';
import path from 'node:path';
import type { Environment } from '@humraah/backend/config/read-settings';

/**
 * Returns MAP_FILE as a full path, or undefined for the starter map. If the file is missing, the
 * error's message says what to do.
 */
export function findMapFile({ MAP_FILE, INIT_CWD = '' }: Environment): string | undefined {
  if (!MAP_FILE) return undefined;

  // npm runs scripts in the project's root, and keeps the folder they were typed in as INIT_CWD.
  const file = path.resolve(INIT_CWD, MAP_FILE);
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(
      `Set MAP_FILE to an .osm.pbf extract, or unset it for the starter map (no file at ${file}).`,
    );
  }
  return file;
}
