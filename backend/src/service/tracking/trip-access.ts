import type { Context } from '../../context';
import { findRole, findTrackedTrip, type TrackedTrip } from '../../dao/tracked-trip-dao';
import { Refusal } from '../../refusal/refusal';

/** Refuses unless the trip is under way with this user at the wheel. */
export async function requireDrivenTrip(
  ctx: Context,
  driverId: string,
  tripId: string,
): Promise<TrackedTrip> {
  const trip = await findTrackedTrip(ctx.db, tripId);
  if (trip?.driverId === driverId) return trip;
  const role = await findRole(ctx.db, driverId, tripId);
  throw new Refusal(role === 'driver' ? 'not_under_way' : 'not_found');
}
