import simplify from 'simplify-js';
import { groupBy } from '../places/lists';
import type { Street, StreetClass } from './read-streets';
import type { Point, StreetTile } from './tile-grid';

/** A path counts this many whole units across its tile, which is four to a pixel. */
export const TILE_UNITS = 1024;
const TOLERANCE_UNITS = 1.5;

/** Holds one SVG path for each class of street that a tile has. */
export type StreetPaths = Partial<Record<StreetClass, string>>;

export function traceStreets(streets: Street[], tile: StreetTile): StreetPaths {
  const toUnits = ({ x, y }: Point): Point => ({
    x: Math.round((x * 2 ** tile.z - tile.x) * TILE_UNITS),
    y: Math.round((y * 2 ** tile.z - tile.y) * TILE_UNITS),
  });
  const paths: StreetPaths = {};
  for (const pieces of groupBy(streets, (street) => street.streetClass)) {
    paths[pieces[0].streetClass] = joinLines(pieces.map(({ points }) => points.map(toUnits)))
      .map((line) => toPath(simplify(line, TOLERANCE_UNITS)))
      .join('');
  }
  return paths;
}

/** Extends each line with those that continue it, so that a straight road needs only two points. */
function joinLines(lines: Point[][]): Point[][] {
  const keyOf = (point?: Point): string => `${point?.x},${point?.y}`;
  const groups = groupBy(lines, (line) => keyOf(line[0]));
  const byStart = new Map(groups.map((group) => [keyOf(group[0][0]), group]));
  const kept = new Set(lines);
  const findNext = (line: Point[]): Point[] | undefined =>
    byStart.get(keyOf(line.at(-1)))?.find((other) => other !== line && kept.has(other));

  for (const line of kept) {
    for (let next = findNext(line); next; next = findNext(line)) {
      line.push(...next.slice(1));
      kept.delete(next);
    }
  }
  return [...kept];
}

function toPath(line: Point[]): string {
  return line
    .map(({ x, y }, idx) => {
      const previous = line[idx - 1];
      return previous ? `l${x - previous.x} ${y - previous.y}` : `M${x} ${y}`;
    })
    .join('');
}
