import { decodePolyline } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { createTaxiRouteFinder, type TaxiRouteRow } from '../../dao/taxi-route-dao';
import { toCourse } from '../../map/course';
import { toPlannedRoute, type PlannedRoute } from '../tracking/planned-route';
import { toStopPoints } from '../tracking/stop-point';

/** Returns a function that loads a taxi trip's route for tracking. */
export function createTaxiRouteLoader(db: Db): (tripId: string) => Promise<PlannedRoute> {
  const findRoute = createTaxiRouteFinder(db);
  return async (tripId) => toTaxiRoute(await findRoute(tripId));
}

/** A taxi has to call at every stop that its rider booked. */
export function toTaxiRoute({ stops, polyline, legs, timeline, wait }: TaxiRouteRow): PlannedRoute {
  return toPlannedRoute({
    stopPoints: toStopPoints({ stops, legs }),
    course: toCourse({ points: decodePolyline(polyline), legs, timeline }),
    bookings: [],
    wait,
    canSkipWaypoints: false,
  });
}
