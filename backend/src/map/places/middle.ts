import type { LatLon } from '@humraah/contract';

/** Returns the average of one or more positions, which must lie close together. */
export function middleOf(points: LatLon[]): LatLon {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  };
}
