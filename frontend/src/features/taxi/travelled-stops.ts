import type { Place, TaxiTrip } from '@humraah/contract';

/** The booked stops or, for a trip that ended elsewhere, those that it reached and then that place. */
export function listTravelledStops({ stops, nextStopIdx, ending }: TaxiTrip): Place[] {
  return ending?.place ? [...stops.slice(0, nextStopIdx), ending.place] : stops;
}
