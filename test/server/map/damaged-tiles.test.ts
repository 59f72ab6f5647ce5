import { readdir, rm, stat, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findTilesInService } from '@humraah/backend/map/map-dir';
import { openRoadMap } from '@humraah/backend/map/road-map';
import { describe, expect, it, vi } from 'vitest';
import { aDrawnMapDir, at } from './drawn-map';

/** The main road is in a tile of its own, so the street can be routed without it. */
async function aMapWithAStreet(eastM = 0) {
  const mapDir = await aDrawnMapDir([
    { through: [at(eastM, 0), at(eastM, 1000)], tags: { highway: 'primary' } },
    { through: [at(eastM, 5000), at(eastM, 6000)], tags: { highway: 'residential' } },
  ]);
  const tileDir = findTilesInService(mapDir);
  const names = await readdir(tileDir, { recursive: true });
  const [mainRoadTile] = names.filter((name) => name.endsWith('.gph')).sort();
  return { mapDir, tileDir, tile: path.join(tileDir, mainRoadTile) };
}

describe.each([
  { fault: 'missing', damage: (tile: string) => rm(tile) },
  {
    fault: 'zeroed',
    damage: async (tile: string) => writeFile(tile, Buffer.alloc((await stat(tile)).size)),
  },
])('a map with a $fault tile', ({ damage }) => {
  it('cannot be opened, and the message names the tile', async () => {
    const { mapDir, tile } = await aMapWithAStreet();

    await damage(tile);

    await expect(openRoadMap(mapDir)).rejects.toThrow(`${tile} is missing or damaged`);
  });

  it('does not replace the map in service', async () => {
    const [old, next] = [await aMapWithAStreet(), await aMapWithAStreet(9000)];
    const roadMap = await openRoadMap(old.mapDir);
    await damage(next.tile);

    await rm(path.join(old.mapDir, 'current'));
    await symlink(next.tileDir, path.join(old.mapDir, 'current'));

    expect(await roadMap.isServed(at(0, 0))).toBe(true);
  });

  it('fails its check if it was damaged in service', async () => {
    const { mapDir, tile } = await aMapWithAStreet();
    const roadMap = await openRoadMap(mapDir);

    await damage(tile);

    await vi.waitFor(() => expect(roadMap.check()).rejects.toThrow('missing or damaged'), {
      timeout: 10_000,
    });
  });
});
