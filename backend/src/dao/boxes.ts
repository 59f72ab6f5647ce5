import type { LatLon } from '@humraah/contract';

// This is a little under the true figure, so that a box errs on the large side.
const METRES_PER_DEGREE = 110_000;

/** Returns a PostgreSQL `box` that encloses the points, with at least this margin on every side. */
export function boxAround(points: readonly LatLon[], marginM = 0): string {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  const north = Math.max(...lats) + marginM / METRES_PER_DEGREE;
  const south = Math.min(...lats) - marginM / METRES_PER_DEGREE;
  const widestLat = Math.min(89, Math.max(north, -south));
  const lonMargin = marginM / METRES_PER_DEGREE / Math.cos((widestLat * Math.PI) / 180);
  return `(${Math.max(...lons) + lonMargin},${north}),(${Math.min(...lons) - lonMargin},${south})`;
}
