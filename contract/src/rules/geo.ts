import polyline from '@mapbox/polyline';
import { bearing } from '@turf/bearing';
import { distance } from '@turf/distance';

export interface LatLon {
  lat: number;
  lon: number;
}

/** A degree of latitude is this long anywhere, and so is a degree of longitude at the equator. */
export const METRES_PER_DEGREE = 111_195;
const HALFWAY_ROUND_EARTH_M = 20_015_114;

/** Returns the length of a degree of longitude at a latitude, as a share of a degree of latitude. */
export function lonScaleAt(lat: number): number {
  return Math.cos((lat * Math.PI) / 180);
}

/** Measures the distance in a straight line. */
export function distanceM(from: LatLon, to: LatLon): number {
  const metres = distance([from.lon, from.lat], [to.lon, to.lat], { units: 'meters' });
  // Rounding gives NaN for exactly opposite points, and NaN would pass every check for being too far.
  return Number.isNaN(metres) ? HALFWAY_ROUND_EARTH_M : metres;
}

/** Returns the direction in degrees clockwise from north, from 0 to 360. */
export function headingDeg(from: LatLon, to: LatLon): number {
  return (bearing([from.lon, from.lat], [to.lon, to.lat]) + 360) % 360;
}

export function encodePolyline(points: readonly LatLon[]): string {
  return polyline.encode(points.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(encoded: string): LatLon[] {
  return polyline.decode(encoded).map(([lat, lon]) => ({ lat, lon }));
}

/** Returns the shorter turn from one heading to another, which is negative if it is to the left. */
export function shortestTurnDeg(fromDeg: number, toDeg: number): number {
  return ((toDeg - fromDeg + 540) % 360) - 180;
}

/** Whether two headings are less than 60° apart. */
export function isSameDirection(aDeg: number, bDeg: number): boolean {
  return Math.abs(shortestTurnDeg(bDeg, aDeg)) < 60;
}

/** Unlike a `geo:` link, this one works on an iPhone too, and in a browser with no maps app. */
export function toMapsUrl({ lat, lon }: LatLon): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(5)},${lon.toFixed(5)}`;
}
