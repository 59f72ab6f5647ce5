import type { Place } from '../schemas/places';
import type { Wait } from '../schemas/taxi-options';
import { distanceM, type LatLon } from './geo';

const SAME_PLACE_M = 30;

export function isSamePlace(place: LatLon | undefined, other: LatLon | undefined): boolean {
  return place !== undefined && other !== undefined && distanceM(place, other) < SAME_PLACE_M;
}

export function areSameStops(stops: Place[], others: Place[]): boolean {
  return (
    stops.length === others.length && stops.every((stop, idx) => isSamePlace(stop, others[idx]))
  );
}

/** Names where a trip goes. A trip that returns to its pickup goes to the stop before that. */
export function nameDestination(stops: Place[]): string {
  return stops.at(returnsToPickup(stops) ? -2 : -1)?.label ?? '';
}

/** Returns what to ask a quote for, to get this trip again. A quote adds the way back itself. */
export function toQuoteRoute({ stops, wait }: { stops: Place[]; wait: Wait | null }): {
  stops: Place[];
  waitS: number | null;
} {
  // A change of stops can leave a trip that waits but no longer goes straight back.
  return returnsToPickup(stops) && wait?.stopIdx === stops.length - 2
    ? { stops: stops.slice(0, -1), waitS: wait.durationS }
    : { stops, waitS: null };
}

export function returnsToPickup(stops: readonly LatLon[]): boolean {
  return isSamePlace(stops[0], stops.at(-1));
}
