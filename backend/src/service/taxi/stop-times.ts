import type { Context } from '../../context';
import type { Fix } from '../../dao/ping-dao';
import { findTaxiTrip, saveStopTimes, type StopTimes } from '../../dao/taxi-trip-dao';
import type { TrackedTrip } from '../../dao/tracked-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { isCallingAt } from '../tracking/waypoints';
import { requireTrip } from './trip-access';
import { stopSetAtMs } from './trip-rules';

/**
 * Saves when the taxi reached each stop that it has just passed. Pings may come late, so the time
 * is that of the ping at the stop, and `reportedAt` only when no ping shows the car there.
 */
export async function recordStopTimes(
  ctx: Context,
  trip: TrackedTrip,
  fromStopIdx: number,
  moves: Fix[],
  reportedAt: Date,
): Promise<void> {
  const { stops } = await ctx.routes.getPlanned(trip);
  const times: StopTimes = {};
  let reachedMs = 0;
  for (const stop of stops.slice(fromStopIdx, trip.nextStopIdx)) {
    const arrival = moves.find((move) => move.atMs >= reachedMs && isCallingAt(stop, move));
    reachedMs = arrival?.atMs ?? reportedAt.getTime();
    times[stop.stopIdx] = new Date(reachedMs).toISOString();
  }
  await saveStopTimes(ctx.db, trip.tripId, times);
}

/** A tap that waited for a signal must not pass a stop that the rider has since put in its place. */
export async function requireStopUnchangedSince(
  ctx: Context,
  tripId: string,
  stopIdx: number,
  tappedAt: Date,
): Promise<void> {
  const trip = requireTrip(await findTaxiTrip(ctx.db, tripId));
  if (tappedAt.getTime() < stopSetAtMs(trip, stopIdx)) throw new Refusal('stops_have_changed');
}
