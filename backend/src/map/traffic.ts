import { istParts, type LatLon } from '@humraah/contract';
import { CITIES } from './cities';

export type DayKind = 'weekday' | 'weekend';

/**
 * The seconds that traffic adds to each kilometre of a city, for each hour from midnight.
 * bench/travel-time.ts fits them; docs/maps.md credits the readings.
 */
const DELAY_S_PER_KM: Record<DayKind, number[]> = {
  weekday: [
    7, 0, 0, 0, 0, 0, 6, 34, 74, 99, 105, 89, 88, 83, 72, 77, 95, 100, 121, 118, 83, 56, 39, 19,
  ],
  weekend: [
    12, 7, 1, 0, 0, 0, 7, 19, 27, 39, 52, 71, 88, 91, 84, 83, 83, 94, 104, 99, 83, 66, 45, 23,
  ],
};

/** Signals and speed breakers hold a car to 38 km/h in a city even at night. */
const EMPTY_CITY_S_PER_KM = 3600 / 38;
/** Only expressways are this fast, and they pass over a city's traffic or round it. */
const EXPRESSWAY_S_PER_KM = 3600 / 76;
const KM_PER_DEG = 111.2;

/** An hour's figure holds at half past, and slides into the next so that no minute makes a jump. */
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

/** The pace past a point, given the road's pace when empty and the hour's delay in cities. */
export function paceSPerKm(point: LatLon, openSPerKm: number, delaySPerKm: number): number {
  if (openSPerKm < EXPRESSWAY_S_PER_KM) return openSPerKm;
  const citySPerKm = Math.max(openSPerKm, EMPTY_CITY_S_PER_KM) + delaySPerKm;
  return openSPerKm + (citySPerKm - openSPerKm) * cityShare(point);
}

const circles = CITIES.map(([, lat, lon, radiusKm]) => ({
  lat,
  lon,
  radiusDeg: radiusKm / KM_PER_DEG,
  lonScale: Math.cos((lat * Math.PI) / 180),
}));

/** 1 in a city, 0 in the country. This runs for every point of a route, hence the flat geometry. */
function cityShare(point: LatLon): number {
  let share = 0;
  for (const { lat, lon, radiusDeg, lonScale } of circles) {
    if (Math.abs(point.lat - lat) > 2 * radiusDeg) continue;
    const awayDeg = Math.hypot(point.lat - lat, (point.lon - lon) * lonScale);
    share = Math.max(share, 2 - awayDeg / radiusDeg);
  }
  return Math.min(share, 1);
}
