import { listLiveBookings } from '../../dao/booking-dao';
import type { Db } from '../../dao/db';
import { findRide } from '../../dao/ride-dao';
import { Refusal } from '../../refusal/refusal';
import { toPlannedRoute, type PlannedRoute } from '../tracking/planned-route';
import { listRideStopPoints } from './where-to-stop';

/**
 * Loads a ride's route for tracking. A host may bypass a stop, or tap Start when already beyond it.
 */
export async function loadRideRoute(db: Db, rideId: string): Promise<PlannedRoute> {
  const [ride, bookings] = await Promise.all([findRide(db, rideId), listLiveBookings(db, rideId)]);
  if (!ride) throw new Refusal('not_found');
  return toPlannedRoute({
    stopPoints: listRideStopPoints(ride),
    course: ride.course,
    bookings,
    canSkipWaypoints: true,
  });
}
