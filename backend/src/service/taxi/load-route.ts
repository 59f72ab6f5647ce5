import { decodePolyline } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { findTaxiTrip } from '../../dao/taxi-trip-dao';
import { toCourse } from '../../map/course';
import { toPlannedRoute, type PlannedRoute } from '../tracking/planned-route';
import { toStopPoints } from '../tracking/stop-point';
import { requireTrip } from './trip-access';

/**
 * Loads a taxi trip's route for tracking. A taxi has to call at every stop that its rider booked.
 */
export async function loadTaxiRoute(db: Db, tripId: string): Promise<PlannedRoute> {
  const { stops, polyline, legs, timeline } = requireTrip(await findTaxiTrip(db, tripId));
  return toPlannedRoute({
    stopPoints: toStopPoints({ stops, legs }),
    course: toCourse({ points: decodePolyline(polyline), legs, timeline }),
    bookings: [],
    canSkipWaypoints: false,
  });
}
