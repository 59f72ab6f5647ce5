import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Context } from '../../context';
import { drawStreets, MAP_THEMES } from '../../map/streets/draw-streets';
import { splitForReading, type Street } from '../../map/streets/read-streets';
import { MAX_STREET_ZOOM, MIN_STREET_ZOOM, type StreetTile } from '../../map/streets/tile-grid';
import { traceStreets, type StreetPaths } from '../../map/streets/trace-streets';

const MAX_CACHED_TILES = 10_000;
const MAX_CACHED_BYTES = 32_000_000;

const tileIndex = z.coerce.number().int().nonnegative();

export const streetTileInputSchema = z
  .object({
    z: tileIndex.min(MIN_STREET_ZOOM).max(MAX_STREET_ZOOM),
    x: tileIndex,
    y: tileIndex,
    theme: z.enum(MAP_THEMES),
  })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z);

export type StreetTileInput = z.infer<typeof streetTileInputSchema>;

export type StreetCache = LRUCache<string, StreetPaths, { ctx: Context; tile: StreetTile }>;

export function createStreetCache(): StreetCache {
  return new LRUCache({
    max: MAX_CACHED_TILES,
    maxSize: MAX_CACHED_BYTES,
    sizeCalculation: (paths) => JSON.stringify(paths).length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => loadPaths(context.ctx, context.tile),
  });
}

/** Returns an SVG picture of the streets of the map in service. */
export async function getStreetTile(
  ctx: Context,
  { theme, ...tile }: StreetTileInput,
): Promise<string> {
  const key = `${await ctx.roads.version()}:${tile.z}/${tile.x}/${tile.y}`;
  const paths = await ctx.streets.forceFetch(key, { context: { ctx, tile } });
  return drawStreets(paths, tile.z, theme);
}

async function loadPaths(ctx: Context, tile: StreetTile): Promise<StreetPaths> {
  const { roads } = ctx.routing.forDrawing(ctx);
  const parts: Street[][] = [];
  for (const part of splitForReading(tile)) parts.push(await roads.readStreets(part));
  return traceStreets(parts.flat(), tile);
}
