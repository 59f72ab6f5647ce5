import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { METRES_PER_DEGREE, type LatLon } from '@humraah/contract';
import { findLegs, findRoadsNear } from './valhalla';

// Valhalla reports that it is healthy even when it has no tiles. Each map therefore stores a point
// on one of its roads, called the probe, and counts as healthy only if it can route there.
const PROBE_FILE = 'probe.json';
const TILE_DEG_BY_LEVEL = [4, 1, 0.25];

/**
 * Finds a point on a road and stores it as the probe. Resolves to false if the tiles hold no road.
 */
export async function saveProbe(tileDir: string): Promise<boolean> {
  const files = await readdir(tileDir, { recursive: true });
  const smallestFirst = files
    .filter((file) => file.endsWith('.gph'))
    .sort()
    .reverse();
  for (const tileFile of smallestFirst) {
    const probe = await findRoadInTile(tileDir, tileFile);
    if (!probe) continue;
    await writeFile(path.join(tileDir, PROBE_FILE), JSON.stringify(probe));
    return true;
  }
  return false;
}

export async function routeProbe(tileDir: string): Promise<void> {
  const probe: LatLon = JSON.parse(await readFile(path.join(tileDir, PROBE_FILE), 'utf8'));
  if (await findLegs(tileDir, [probe, probe])) return;
  throw new Error(`The map in ${tileDir} cannot route. Import it again.`);
}

/**
 * A tile's path gives its level and then its number. Tiles are numbered row by row from the
 * south-west corner of the globe.
 */
async function findRoadInTile(tileDir: string, tileFile: string): Promise<LatLon | undefined> {
  const [level, ...digits] = tileFile.split(path.sep);
  const sizeDeg = TILE_DEG_BY_LEVEL[Number(level)] ?? 0.25;
  const [tileNumber, perRow] = [parseInt(digits.join(''), 10), 360 / sizeDeg];
  const centre = {
    lat: (Math.floor(tileNumber / perRow) + 0.5) * sizeDeg - 90,
    lon: ((tileNumber % perRow) + 0.5) * sizeDeg - 180,
  };
  const [road] = await findRoadsNear(tileDir, { ...centre, cutoffM: sizeDeg * METRES_PER_DEGREE });
  return road;
}
