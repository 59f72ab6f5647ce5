import type { LatLon } from '@humraah/contract';
import type { AddressCandidate } from '../../../dao/address-dao';
import type { PlaceKind } from '../map-place';

export const WIDE_AREA_KINDS: PlaceKind[] = ['city', 'town', 'locality', 'village'];
export const AREA_KINDS: PlaceKind[] = [...WIDE_AREA_KINDS, 'neighbourhood'];
export const STREET_AND_AREA_KINDS: PlaceKind[] = [...AREA_KINDS, 'street'];

const REACH_KM: Record<PlaceKind, number> = {
  city: 25,
  town: 3.5,
  locality: 2.5,
  airport: 2,
  village: 1.2,
  neighbourhood: 1,
  station: 0.7,
  'bus-stop': 0.6,
  spot: 0.5,
  street: 0.35,
};
/** A place of this importance has about half a million people. */
const LARGE_CITY_IMPORTANCE = 0.82;
const WELL_KNOWN_AREA_IMPORTANCE = 0.65;
/** One length serves for a degree north and a degree east, which is near enough for ranking. */
export const ROUGH_KM_PER_DEGREE = 110;

/** People give a place as part of their address up to about this far from it. */
export function reachKm({ kind, importance }: AddressCandidate): number {
  if (kind === 'city' && importance < LARGE_CITY_IMPORTANCE) return REACH_KM.town;
  const isWellKnownArea = AREA_KINDS.includes(kind) && importance >= WELL_KNOWN_AREA_IMPORTANCE;
  return Math.max(REACH_KM[kind], isWellKnownArea ? REACH_KM.locality : 0);
}

export function isLargeCity(place: AddressCandidate): boolean {
  return reachKm(place) === REACH_KM.city;
}

/** Mappers may tag what people think of as a locality as anything from a hamlet to a city. */
export function isLocalitySized(place: AddressCandidate): boolean {
  return reachKm(place) >= REACH_KM.locality && !isLargeCity(place);
}

export function listPoints(place: AddressCandidate): LatLon[] {
  return place.points.length > 0 ? place.points : [place];
}

/**
 * Returns 1 at any of the other points, falling to a half at the reach. It runs for every pair of
 * mentions, so it treats the earth as flat.
 */
export function closeness({ lat, lon }: LatLon, others: LatLon[], withinKm: number): number {
  let leastSquare = Infinity;
  for (const other of others) {
    leastSquare = Math.min(leastSquare, (other.lat - lat) ** 2 + (other.lon - lon) ** 2);
  }
  const reaches = (ROUGH_KM_PER_DEGREE * Math.sqrt(leastSquare)) / withinKm;
  return 1 / (1 + reaches * reaches * reaches);
}
