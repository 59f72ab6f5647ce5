import type { Place } from '../schemas/places';
import type { TaxiTrip } from '../schemas/taxi';

/**
 * Lists the booked stops, without any that the car skipped. If the trip ended elsewhere, that place
 * replaces those not reached.
 */
export function listTravelledStops({
  stops,
  nextStopIdx,
  ending,
}: Pick<TaxiTrip, 'stops' | 'nextStopIdx' | 'ending'>): Place[] {
  if (ending?.place) return [...stops.slice(0, nextStopIdx), ending.place];
  return stops.filter((_, idx) => !ending?.skippedStopIdxs?.includes(idx));
}
