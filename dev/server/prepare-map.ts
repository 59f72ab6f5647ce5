import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Database } from '@humraah/backend/dao/db';
import { buildRoads } from '@humraah/backend/map/build-roads';
import { TILE_SETTINGS } from '@humraah/backend/map/build-tiles';
import { hasMap } from '@humraah/backend/map/map-dir';
import type { MapPlace } from '@humraah/backend/map/places/map-place';
import { readPlaces } from '@humraah/backend/map/places/read-places';
import { replacePlaces } from '@humraah/backend/map/places/replace-places';
import { starterPlaces } from '@humraah/backend/starter-map/places';
import { starterRoads } from '@humraah/backend/starter-map/roads';
import lockfile from 'proper-lockfile';

const MAPS_DIR = fileURLToPath(new URL('../../.maps', import.meta.url));
const STARTER_CODE = fileURLToPath(
  new URL('../../backend/starter-map/osm-xml.ts', import.meta.url),
);
const PLACES_CODE_DIR = fileURLToPath(new URL('../../backend/src/map/places', import.meta.url));

/**
 * Returns the map folder for an extract, or for the starter map. It is built once and then reused.
 */
export async function prepareRoads(
  file?: string,
  onProgress?: (message: string) => void,
): Promise<string> {
  const source = file ? await hashFiles([file]) : [starterRoads(), await hashFiles([STARTER_CODE])];
  const mapDir = path.join(MAPS_DIR, `roads-${hashValue([source, TILE_SETTINGS])}`);
  if (hasMap(mapDir)) return mapDir;

  await withFileLock(mapDir, async () => {
    if (!hasMap(mapDir)) await buildRoads({ file: file || undefined, mapDir, onProgress });
  });
  return mapDir;
}

/** Loads a map's places into a database, unless the database already has them. */
export async function preparePlaces(
  db: Database,
  file?: string,
  onProgress?: (message: string) => void,
): Promise<void> {
  const version = hashValue([
    file && (await hashFiles([file])),
    starterPlaces,
    await hashPlacesCode(),
  ]);
  await db.run(
    'CREATE TABLE IF NOT EXISTS places_loaded_by_dev (version text, place_count bigint)',
  );
  const loaded = await db.row(
    'SELECT 1 FROM places_loaded_by_dev WHERE version = $1 AND place_count = (SELECT count(*) FROM places)',
    [version],
  );
  if (loaded) return;

  onProgress?.('Loading the places');
  const places = file ? await readPlacesOnce(file, version) : await readPlaces();
  await db.run('DELETE FROM places_loaded_by_dev');
  await replacePlaces(db, places);
  await db.run('INSERT INTO places_loaded_by_dev SELECT $1, count(*) FROM places', [version]);
}

async function readPlacesOnce(file: string, version: string): Promise<MapPlace[]> {
  const cacheFile = path.join(MAPS_DIR, `places-${version}.json`);
  await withFileLock(cacheFile, async () => {
    if (existsSync(cacheFile)) return;
    await writeFile(`${cacheFile}.part`, JSON.stringify(await readPlaces(file)));
    await rename(`${cacheFile}.part`, cacheFile);
  });
  return JSON.parse(await readFile(cacheFile, 'utf8'));
}

/**
 * Hashes the code that reads and indexes places, so that changing it reloads the places at the next
 * start.
 */
async function hashPlacesCode(): Promise<string> {
  const names = await readdir(PLACES_CODE_DIR, { recursive: true });
  const sources = names.filter((name) => name.endsWith('.ts') && !name.endsWith('.test.ts'));
  return hashFiles(sources.sort().map((name) => path.join(PLACES_CODE_DIR, name)));
}

/**
 * Runs `work` under a file lock. Test workers start together, so one builds the map while the
 * others wait for its result.
 */
async function withFileLock(target: string, work: () => Promise<void>): Promise<void> {
  await mkdir(MAPS_DIR, { recursive: true });
  const unlock = await lockfile.lock(target, {
    realpath: false,
    stale: 70_000,
    retries: { forever: true, minTimeout: 200, maxTimeout: 200 },
  });
  await work().finally(unlock);
}

async function hashFiles(files: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const file of files) {
    for await (const chunk of createReadStream(file)) hash.update(chunk);
  }
  return hash.digest('hex').slice(0, 16);
}

function hashValue(value: unknown): string {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex').slice(0, 16);
}
