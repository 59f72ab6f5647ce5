// Streets are drawn on the usual grid of web maps, which has 2^z by 2^z tiles at zoom z.
import type { LatLon } from '@humraah/contract';

export const TILE_PX = 256;
/** A tile at this zoom is about 1,200 km wide. */
export const MIN_STREET_ZOOM = 5;
/** Valhalla refuses a zoom above the last of `mvt_min_zoom_road_class` in valhalla.json. */
export const MAX_STREET_ZOOM = 15;

export interface StreetTile {
  z: number;
  x: number;
  y: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Projects onto the Web Mercator square, from 0,0 in the north-west to 1,1 in the south-east. */
export function toWorld({ lat, lon }: LatLon): Point {
  const northing = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { x: 0.5 + lon / 360, y: 0.5 - northing / (2 * Math.PI) };
}

export function fromWorld({ x, y }: Point): LatLon {
  const northing = (0.5 - y) * 2 * Math.PI;
  return { lat: (Math.atan(Math.sinh(northing)) * 180) / Math.PI, lon: (x - 0.5) * 360 };
}

/** Lists the tiles of one zoom that cover the area between two corners on the world's square. */
export function listTilesBetween(northWest: Point, southEast: Point, z: number): StreetTile[] {
  const across = 2 ** z;
  const tiles: StreetTile[] = [];
  for (let y = Math.floor(northWest.y * across); y < southEast.y * across; y++) {
    for (let x = Math.floor(northWest.x * across); x < southEast.x * across; x++) {
      tiles.push({ z, x, y });
    }
  }
  return tiles;
}

export function cornersOf({ z, x, y }: StreetTile): [northWest: Point, southEast: Point] {
  const across = 2 ** z;
  return [
    { x: x / across, y: y / across },
    { x: (x + 1) / across, y: (y + 1) / across },
  ];
}
