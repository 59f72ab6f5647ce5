import type { Place, TaxiTrip } from '@humraah/contract';

/** Lists the booked stops. If the trip ended elsewhere, that place replaces those not reached. */
export function listTravelledStops({ stops, nextStopIdx, ending }: TaxiTrip): Place[] {
  return ending?.place ? [...stops.slice(0, nextStopIdx), ending.place] : stops;
}
