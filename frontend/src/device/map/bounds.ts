import type { Coordinates } from '../device';

/** The map shows at least about 650 m. Fitting one point would otherwise zoom in on a rooftop. */
const SMALLEST_SPAN_DEG = 0.006;

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const INDIA: Bounds = { south: 8, west: 69, north: 34, east: 90 };

function spanOf(degrees: number[]): [number, number] {
  // A long route has too many points to spread into Math.min.
  const low = degrees.reduce((a, b) => Math.min(a, b));
  const high = degrees.reduce((a, b) => Math.max(a, b));
  const slack = Math.max(0, SMALLEST_SPAN_DEG - (high - low)) / 2;
  return [low - slack, high + slack];
}

export function boundsAround(points: readonly Coordinates[]): Bounds | null {
  if (points.length === 0) return null;
  const [south, north] = spanOf(points.map(({ lat }) => lat));
  const [west, east] = spanOf(points.map(({ lon }) => lon));
  return { south, west, north, east };
}
