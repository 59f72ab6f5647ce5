import { decodePolyline } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { createTaxiRouteFinder, type TaxiRouteRow } from '../../dao/taxi-route-dao';
import { toCourse } from '../../map/course';
import { toPlannedRoute, type PlannedRoute } from '../tracking/planned-route';
import { toStopPoints } from '../tracking/stop-point';
import { stopSetAtMs } from './trip-rules';

/** Returns a function that loads a taxi trip's route for tracking. */
export function createTaxiRouteLoader(db: Db): (tripId: string) => Promise<PlannedRoute> {
  const findRoute = createTaxiRouteFinder(db);
  return async (tripId) => toTaxiRoute(await findRoute(tripId));
}

/** A taxi has to call at every stop that its rider booked. */
export function toTaxiRoute(trip: TaxiRouteRow): PlannedRoute {
  const { polyline, legs, timeline, wait } = trip;
  return toPlannedRoute({
    stopPoints: toStopPoints(trip).map((stop, idx) => ({
      ...stop,
      setAtMs: stopSetAtMs(trip, idx),
    })),
    course: toCourse({ points: decodePolyline(polyline), legs, timeline }),
    bookings: [],
    wait,
    canSkipWaypoints: false,
  });
}
