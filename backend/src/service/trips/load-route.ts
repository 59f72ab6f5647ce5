import pLimit from 'p-limit';

import type { Db } from '../../dao/db';
import type { TrackedTrip } from '../../dao/tracked-trip-dao';
import { loadRideRoute } from '../carpool/load-route';
import { createTaxiRouteLoader } from '../taxi/load-route';
import type { PlannedRoute } from '../tracking/planned-route';

/** After a takeover, thousands of loads would otherwise queue for connections ahead of the pings. */
const RIDES_AT_ONCE = 4;

/**
 * The route cache is handed this loader, so that tracking need not know how each kind of trip is
 * stored.
 */
export function createRouteLoader(db: Db): (trip: TrackedTrip) => Promise<PlannedRoute> {
  const loadTaxiRoute = createTaxiRouteLoader(db);
  const inTurn = pLimit(RIDES_AT_ONCE);
  return ({ kind, tripId }) =>
    kind === 'taxi' ? loadTaxiRoute(tripId) : inTurn(loadRideRoute, db, tripId);
}
