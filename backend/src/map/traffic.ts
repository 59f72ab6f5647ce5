import { istParts, lonScaleAt, METRES_PER_DEGREE, type LatLon } from '@humraah/contract';
import { CITIES } from './cities';

export type DayKind = 'weekday' | 'weekend';

/**
 * The seconds that traffic adds to each kilometre in a city, for each hour from midnight. They are
 * fitted by bench/sections/travel-time.ts, and docs/maps.md credits the readings.
 */
const DELAY_S_PER_KM: Record<DayKind, number[]> = {
  weekday: [
    7, 1, 1, 0, 0, 1, 8, 50, 79, 107, 115, 109, 97, 100, 83, 85, 120, 126, 144, 141, 95, 61, 48, 32,
  ],
  weekend: [
    13, 7, 1, 1, 0, 1, 8, 25, 37, 48, 67, 79, 98, 104, 95, 91, 91, 103, 114, 109, 91, 73, 49, 25,
  ],
};

/** Signals and speed breakers hold a car to 38 km/h in a city even at night. */
const EMPTY_CITY_S_PER_KM = 3600 / 38;
const FADED_AT_RADII = 3;

/**
 * Returns the traffic delay at a moment. Each hour's figure applies at half past, and the minutes
 * between are interpolated so that the delay never jumps.
 */
export function cityDelaySPerKm(moment: Date): number {
  const earlier = new Date(moment.getTime() - 30 * 60_000);
  const later = new Date(moment.getTime() + 30 * 60_000);
  const laterShare = istParts(later).minute / 60;
  return delayInHourOf(earlier) * (1 - laterShare) + delayInHourOf(later) * laterShare;
}

function delayInHourOf(moment: Date): number {
  const { weekday, hour } = istParts(moment);
  return DELAY_S_PER_KM[weekday === 0 || weekday === 6 ? 'weekend' : 'weekday'][hour] ?? 0;
}

/**
 * Returns the pace of a car at a point, given the road's pace when empty and the current delay in
 * cities.
 */
export function paceSPerKm(point: LatLon, openSPerKm: number, delaySPerKm: number): number {
  const citySPerKm = Math.max(openSPerKm, EMPTY_CITY_S_PER_KM) + delaySPerKm;
  return openSPerKm + (citySPerKm - openSPerKm) * cityShare(point);
}

const circles = CITIES.map(([, lat, lon, radiusKm]) => ({
  lat,
  lon,
  radiusDeg: (radiusKm * 1000) / METRES_PER_DEGREE,
  lonScale: lonScaleAt(lat),
}));

/**
 * Returns 1 in a city, falling to 0 in the country. It uses flat geometry because it runs for every
 * point of a route.
 */
export function cityShare(point: LatLon): number {
  let radiiAway = FADED_AT_RADII;
  for (const { lat, lon, radiusDeg, lonScale } of circles) {
    if (Math.abs(point.lat - lat) > radiiAway * radiusDeg) continue;
    const awayDeg = Math.hypot(point.lat - lat, (point.lon - lon) * lonScale);
    radiiAway = Math.min(radiiAway, awayDeg / radiusDeg);
  }
  return Math.min(1, (FADED_AT_RADII - radiiAway) / (FADED_AT_RADII - 1)) ** 2;
}
