import type { Db } from '../../dao/db';
import type { TrackedTrip } from '../../dao/tracked-trip-dao';
import { loadRideRoute } from '../carpool/load-route';
import { loadTaxiRoute } from '../taxi/load-route';
import type { PlannedRoute } from '../tracking/planned-route';

/**
 * The route cache is handed this loader, so that tracking need not know how each kind of trip is
 * stored.
 */
export function loadPlannedRoute(db: Db, { kind, tripId }: TrackedTrip): Promise<PlannedRoute> {
  return kind === 'taxi' ? loadTaxiRoute(db, tripId) : loadRideRoute(db, tripId);
}
