import { encodePolyline, type Tracking } from '@humraah/contract';
import type { Context } from '../../context';
import { findRole, findTrackedTrip } from '../../dao/tracked-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { estimateArrival, locateCar, traceRouteAhead } from './eta';
import { findCar, toCarLocation } from './follow-car';
import { hasGotOut } from './waypoints';

const NOTHING_TO_SEE: Tracking = { location: null, eta: null, polyline: null };

/** The car is shown only while the trip is under way, and only to those who are still on it. */
export async function getTracking(ctx: Context, userId: string, tripId: string): Promise<Tracking> {
  const trip = await findTrackedTrip(ctx.db, tripId);
  if (!trip || ![trip.driverId, ...trip.watcherIds].includes(userId)) {
    if (await findRole(ctx.db, userId, tripId)) return NOTHING_TO_SEE;
    throw new Refusal('not_found');
  }

  const [planned, car] = await Promise.all([ctx.routes.getPlanned(trip), findCar(ctx, trip)]);
  if (!car || hasGotOut(planned, trip, userId)) return NOTHING_TO_SEE;

  const carPosition = await locateCar(ctx, trip, planned, car);
  return {
    location: toCarLocation(trip, car),
    eta: estimateArrival(carPosition, userId),
    polyline: encodePolyline(traceRouteAhead(carPosition, userId)) || null,
  };
}
