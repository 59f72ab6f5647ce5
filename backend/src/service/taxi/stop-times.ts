import type { Context } from '../../context';
import type { Fix } from '../../dao/ping-dao';
import { saveStopTimes, type StopTimes } from '../../dao/taxi-trip-dao';
import type { TrackedTrip } from '../../dao/tracked-trip-dao';
import { isAt } from '../tracking/waypoints';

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
    const arrival = moves.find((move) => move.atMs >= reachedMs && isAt(stop, move));
    reachedMs = arrival?.atMs ?? reportedAt.getTime();
    times[stop.stopIdx] = new Date(reachedMs).toISOString();
  }
  await saveStopTimes(ctx.db, trip.tripId, times);
}
