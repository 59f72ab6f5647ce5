import { METRES_PER_DEGREE } from '@humraah/contract';

import type { Coordinates } from '../device';

/** The map shows at least this much. Fitting one point would otherwise zoom in on a rooftop. */
const STREET_LEVEL_SPAN_M = 666;

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const INDIA: Bounds = { south: 8, west: 69, north: 34, east: 90 };

function spanOf(degrees: number[], smallestSpanM: number): [number, number] {
  // A long route has too many points to spread into Math.min.
  const low = degrees.reduce((a, b) => Math.min(a, b));
  const high = degrees.reduce((a, b) => Math.max(a, b));
  const slack = Math.max(0, smallestSpanM / METRES_PER_DEGREE - (high - low)) / 2;
  return [low - slack, high + slack];
}

export function boundsAround(
  points: readonly Coordinates[],
  smallestWidthM = STREET_LEVEL_SPAN_M,
): Bounds | null {
  if (points.length === 0) return null;
  const [south, north] = spanOf(
    points.map(({ lat }) => lat),
    STREET_LEVEL_SPAN_M,
  );
  const [west, east] = spanOf(
    points.map(({ lon }) => lon),
    smallestWidthM,
  );
  return { south, west, north, east };
}
