import { encodePolyline, type Tracking } from '@humraah/contract';
import type { Context } from '../../context';
import { findDrive, findPart } from '../../dao/tracked-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { estimateArrival, sightCar, traceWayAhead } from './eta';
import { findCar, toCarLocation } from './follow-car';
import { getPlan } from './planned-route';
import { hasGotOut } from './waypoints';

const NOTHING_TO_SEE: Tracking = { location: null, eta: null, polyline: null };

/** The car is shown only while the trip is under way, and only to those who are still on it. */
export async function getTracking(ctx: Context, userId: string, tripId: string): Promise<Tracking> {
  const drive = await findDrive(ctx.db, tripId);
  if (!drive || ![drive.driverId, ...drive.watcherIds].includes(userId)) {
    if (await findPart(ctx.db, userId, tripId)) return NOTHING_TO_SEE;
    throw new Refusal('not_found');
  }

  const [plan, car] = await Promise.all([getPlan(ctx, drive), findCar(ctx, drive)]);
  if (!car || hasGotOut(plan, drive, userId)) return NOTHING_TO_SEE;

  const sighting = await sightCar(ctx, drive, plan, car);
  return {
    location: toCarLocation(drive, car),
    eta: estimateArrival(sighting, userId),
    polyline: encodePolyline(traceWayAhead(sighting, userId)) || null,
  };
}
