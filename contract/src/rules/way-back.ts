import type { TaxiTrip } from '../schemas/taxi';
import { distanceM } from './geo';

const LONG_TRIP_M = 30_000;
/** A trip that ends this near to its pickup has come back already. */
const BACK_AGAIN_M = 5000;

type EndedTrip = Pick<TaxiTrip, 'status' | 'stops' | 'distanceM' | 'trackedDistanceM' | 'ending'>;

/** Tells whether a trip has left its driver far enough away to offer the way back as seats. */
export function hasWayBack(trip: EndedTrip): boolean {
  const [pickup, end] = [trip.stops[0], trip.ending?.place ?? trip.stops.at(-1)];
  if (trip.status !== 'completed' || !pickup || !end) return false;
  const travelledM = trip.ending?.place ? (trip.trackedDistanceM ?? 0) : trip.distanceM;
  return travelledM > LONG_TRIP_M && distanceM(pickup, end) > BACK_AGAIN_M;
}
