import type { Db } from '../../dao/db';
import type { TrackedTrip } from '../../dao/tracked-trip-dao';
import { loadRideRoute } from '../carpool/load-route';
import { createTaxiRouteLoader } from '../taxi/load-route';
import type { PlannedRoute } from '../tracking/planned-route';

/**
 * The route cache is handed this loader, so that tracking need not know how each kind of trip is
 * stored.
 */
export function createRouteLoader(db: Db): (trip: TrackedTrip) => Promise<PlannedRoute> {
  const loadTaxiRoute = createTaxiRouteLoader(db);
  return ({ kind, tripId }) =>
    kind === 'taxi' ? loadTaxiRoute(tripId) : loadRideRoute(db, tripId);
}
