import type { Place } from '../schemas/places';
import type { TaxiTrip } from '../schemas/taxi';

/** Lists the booked stops. If the trip ended elsewhere, that place replaces those not reached. */
export function listTravelledStops({
  stops,
  nextStopIdx,
  ending,
}: Pick<TaxiTrip, 'stops' | 'nextStopIdx' | 'ending'>): Place[] {
  return ending?.place ? [...stops.slice(0, nextStopIdx), ending.place] : stops;
}
