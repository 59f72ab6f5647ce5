import { lonScaleAt, METRES_PER_DEGREE, type LatLon } from '@humraah/contract';

/** Returns a PostgreSQL `box` that encloses the points, with at least this margin on every side. */
export function boxAround(points: readonly LatLon[], marginM = 0): string {
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  const north = Math.max(...lats) + marginM / METRES_PER_DEGREE;
  const south = Math.min(...lats) - marginM / METRES_PER_DEGREE;
  const widestLat = Math.min(89, Math.max(north, -south));
  const lonMargin = marginM / METRES_PER_DEGREE / lonScaleAt(widestLat);
  return `(${Math.max(...lons) + lonMargin},${north}),(${Math.min(...lons) - lonMargin},${south})`;
}
