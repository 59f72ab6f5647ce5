import { randomUUID } from 'node:crypto';
import { existsSync, readlinkSync } from 'node:fs';
import { mkdir, readdir, rename, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import lockfile from 'proper-lockfile';
import { MapError } from './map-error';

// A map folder holds a folder of tiles for each import, and a link to the one in service.
const LINK = 'current';
const TILES_PREFIX = 'humraah-tiles-';
const STALE_LOCK_MS = 60_000;

export function hasMap(mapDir: string): boolean {
  return existsSync(path.join(mapDir, LINK));
}

export function findTilesInService(mapDir: string): string {
  if (!hasMap(mapDir)) {
    throw new MapError(`There is no map in ${mapDir}. Load one with "npm run map:import -- FILE".`);
  }
  return path.resolve(mapDir, readlinkSync(path.join(mapDir, LINK)));
}

/**
 * Calls `fill` with an empty folder. If it succeeds, that folder replaces the tiles in service
 * atomically.
 */
export async function replaceTiles(
  mapDir: string,
  fill: (tileDir: string) => Promise<void>,
): Promise<void> {
  const unlock = await lockMapDir(mapDir);
  const tileDir = path.resolve(mapDir, TILES_PREFIX + randomUUID());
  // The old tiles are kept until the next import, because a route may still be reading them.
  const kept = hasMap(mapDir) ? [findTilesInService(mapDir)] : [];
  try {
    await mkdir(tileDir);
    await fill(tileDir);
    await symlink(path.basename(tileDir), path.join(tileDir, LINK));
    await rename(path.join(tileDir, LINK), path.join(mapDir, LINK));
    kept.push(tileDir);
  } finally {
    await removeTilesExcept(mapDir, kept);
    await unlock();
  }
}

async function lockMapDir(mapDir: string): Promise<() => Promise<void>> {
  await mkdir(mapDir, { recursive: true });
  try {
    return await lockfile.lock(path.join(mapDir, 'import'), {
      realpath: false,
      stale: STALE_LOCK_MS,
    });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ELOCKED') throw error;
    throw new MapError(
      `Another import into ${mapDir} is running, or was killed in the last minute.`,
    );
  }
}

async function removeTilesExcept(mapDir: string, kept: string[]): Promise<void> {
  for (const name of await readdir(mapDir)) {
    const dir = path.resolve(mapDir, name);
    if (name.startsWith(TILES_PREFIX) && !kept.includes(dir)) await rm(dir, { recursive: true });
  }
}
