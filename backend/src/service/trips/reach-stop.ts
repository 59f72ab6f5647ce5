import type { Context } from '../../context';
import type { Fix } from '../../dao/ping-dao';
import { Refusal } from '../../refusal/refusal';
import { recordStopTimes } from '../taxi/stop-times';
import { recordProgress, type ProgressReport } from '../tracking/progress';
import { requireDrivenTrip } from '../tracking/trip-access';
import { progressAt } from '../tracking/waypoints';

/**
 * Handles "Reached stop". The tap is accepted from anywhere, since a stop can be out of a car's
 * reach.
 */
export async function reachStop(
  ctx: Context,
  driverId: string,
  { tripId, stopIdx }: { tripId: string; stopIdx: number },
): Promise<void> {
  const trip = await requireDrivenTrip(ctx, driverId, tripId);
  if (trip.startedAtMs === null) throw new Refusal('pin_comes_first');
  const planned = await ctx.routes.getPlanned(trip);
  const stop = planned.stops[stopIdx];
  if (!stop) throw new Refusal('invalid_input', { field: 'stopIdx' });
  await actOnProgress(ctx, await recordProgress(ctx, trip, progressAt(planned, stop.alongM)), []);
}

/**
 * If the car has passed a waypoint, saves a taxi's stop times and emits the change to everyone on
 * the trip.
 */
export async function actOnProgress(
  ctx: Context,
  { trip, advancedFrom }: ProgressReport,
  moves: Fix[],
): Promise<void> {
  if (!advancedFrom) return;
  const { tripId, kind } = trip;
  if (kind === 'taxi') await recordStopTimes(ctx, trip, advancedFrom.nextStopIdx, moves);

  const status = kind === 'taxi' ? 'in_progress' : 'started';
  for (const userId of [trip.driverId, ...trip.watcherIds]) {
    ctx.events.emit(userId, 'trip:status', { tripId, kind, status });
  }
}
