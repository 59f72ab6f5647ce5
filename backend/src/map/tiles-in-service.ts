import type { Logger } from 'pino';
import { readFlyovers } from './flyovers';
import { findTilesInService } from './map-dir';
import { createTileCheck } from './tile-checksums';

/** These are the roads of one import. */
export interface Tiles {
  dir: string;
  flyoverWayIds: Set<number>;
}

interface OpenTiles extends Tiles {
  check(): Promise<void>;
  /** This is what the last check threw, if it failed. */
  damage?: unknown;
}

interface TilesInService {
  /** Returns the latest import that was whole when opened. Throws if it has been damaged since. */
  current(): Promise<Tiles>;
  /** Checks the tiles again in the background, since a large map has thousands of files. */
  startCheck(): void;
}

export async function openTilesInService(mapDir: string, log?: Logger): Promise<TilesInService> {
  let linkedDir = findTilesInService(mapDir);
  let tiles = await openTiles(linkedDir);
  let switching = Promise.resolve();
  let isChecking = false;

  async function switchTo(dir: string): Promise<void> {
    try {
      tiles = await openTiles(dir);
    } catch (error) {
      log?.error({ err: error }, 'the new map was not put into service');
    }
  }

  async function checkAgain(checked: OpenTiles): Promise<void> {
    isChecking = true;
    checked.damage = await checked.check().catch((error: unknown) => error);
    isChecking = false;
  }

  return {
    async current(): Promise<Tiles> {
      const dir = findTilesInService(mapDir);
      if (dir !== linkedDir) switching = switching.then(() => switchTo(dir));
      linkedDir = dir;
      await switching;
      if (tiles.damage) throw tiles.damage;
      return tiles;
    },
    startCheck(): void {
      if (!isChecking) void checkAgain(tiles);
    },
  };
}

async function openTiles(dir: string): Promise<OpenTiles> {
  const check = createTileCheck(dir);
  await check();
  return { dir, flyoverWayIds: await readFlyovers(dir), check };
}
