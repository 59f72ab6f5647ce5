// Valhalla silently routes round a tile that is missing or damaged, which would overcharge riders.
// Each map therefore stores a checksum for every tile.
import { existsSync } from 'node:fs';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { crc32 } from 'node:zlib';
import { MapError } from './map-error';

const CHECKSUMS_FILE = 'checksums.json';

export async function saveChecksums(tileDir: string): Promise<void> {
  const checksums: Record<string, number> = {};
  for (const name of await readdir(tileDir, { recursive: true })) {
    if (name.endsWith('.gph')) checksums[name] = crc32(await readFile(path.join(tileDir, name)));
  }
  await writeFile(path.join(tileDir, CHECKSUMS_FILE), JSON.stringify(checksums));
}

/**
 * Returns a function that throws unless every tile is as it was imported. After its first call, it
 * reads only the tiles that have been written to since.
 */
export function createTileCheck(tileDir: string): () => Promise<void> {
  const checkedAtChange = new Map<string, number>();

  async function isIntact(file: string, checksum: number): Promise<boolean> {
    const stats = await stat(file).catch(() => undefined);
    if (!stats) return false;
    if (checkedAtChange.get(file) === stats.ctimeMs) return true;
    if (crc32(await readFile(file)) !== checksum) return false;
    checkedAtChange.set(file, stats.ctimeMs);
    return true;
  }

  return async () => {
    for (const [name, checksum] of Object.entries(await readChecksums(tileDir))) {
      const file = path.join(tileDir, name);
      if (await isIntact(file, checksum)) continue;
      throw new MapError(`The map's tile ${file} is missing or damaged. Import the map again.`);
    }
  };
}

/** A map that the first release imported has no checksums, and is served unchecked. */
async function readChecksums(tileDir: string): Promise<Record<string, number>> {
  const file = path.join(tileDir, CHECKSUMS_FILE);
  return existsSync(file) ? JSON.parse(await readFile(file, 'utf8')) : {};
}
