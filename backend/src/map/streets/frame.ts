import type { LatLon } from '@humraah/contract';
import {
  listTilesBetween,
  MAX_STREET_ZOOM,
  MIN_STREET_ZOOM,
  TILE_PX,
  toWorld,
  type Point,
  type StreetTile,
} from './tile-grid';

export const FRAME_WIDTH_PX = 400;
export const FRAME_HEIGHT_PX = 340;
const MARGIN_PX = 48;
/** A frame zooms and moves in steps of these sizes, so that it holds still while a car drives. */
const ZOOM_STEP = 0.25;
const MOVE_STEP_PX = 32;

/** A frame is the part of the world's square that a drawn map shows. */
export interface Frame {
  zoom: number;
  northWest: Point;
  southEast: Point;
}

export function frameAround(positions: LatLon[]): Frame {
  const points = positions.map(toWorld);
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const closestZoom = Math.min(
    Math.log2((FRAME_WIDTH_PX - 2 * MARGIN_PX) / TILE_PX / (right - left)),
    Math.log2((FRAME_HEIGHT_PX - 2 * MARGIN_PX) / TILE_PX / (bottom - top)),
    MAX_STREET_ZOOM,
  );
  const zoom = Math.floor(closestZoom / ZOOM_STEP) * ZOOM_STEP;

  const pixel = 1 / (TILE_PX * 2 ** zoom);
  const step = MOVE_STEP_PX * pixel;
  const x = Math.round((left + right) / 2 / step) * step;
  const y = Math.round((top + bottom) / 2 / step) * step;
  const [halfWidth, halfHeight] = [(FRAME_WIDTH_PX / 2) * pixel, (FRAME_HEIGHT_PX / 2) * pixel];
  return {
    zoom,
    northWest: { x: x - halfWidth, y: y - halfHeight },
    southEast: { x: x + halfWidth, y: y + halfHeight },
  };
}

/** Converts a point on the world's square to pixels from the frame's top left corner. */
export function toFramePx({ zoom, northWest }: Frame, { x, y }: Point): Point {
  const toPx = (distance: number): number => Math.round(distance * TILE_PX * 2 ** zoom * 10) / 10;
  return { x: toPx(x - northWest.x), y: toPx(y - northWest.y) };
}

/** A frame that is wider than India has no streets. */
export function listFrameTiles({ zoom, northWest, southEast }: Frame): StreetTile[] {
  const z = Math.round(zoom);
  return z < MIN_STREET_ZOOM ? [] : listTilesBetween(northWest, southEast, z);
}
