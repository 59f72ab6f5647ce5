import type { ParsedInputOf } from '@humraah/contract';
import { clamp } from 'date-fns/clamp';
import type { Context } from '../../context';
import type { Fix } from '../../dao/ping-dao';
import { setLookAt } from '../../dao/trip-watch-dao';
import { Refusal } from '../../refusal/refusal';
import { recordStopTimes, requireStopUnchangedSince } from '../taxi/stop-times';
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
  { tripId, stopIdx, at }: ParsedInputOf<'reachStop'>,
): Promise<void> {
  const trip = await requireDrivenTrip(ctx, driverId, tripId);
  if (trip.startedAtMs === null) throw new Refusal('pin_comes_first');
  const planned = await ctx.routes.getPlanned(trip);
  const stop = planned.stops[stopIdx];
  if (!stop) throw new Refusal('invalid_input', { field: 'stopIdx' });

  const now = ctx.clock.now();
  const tappedAt = clamp(at ?? now, { start: trip.startedAtMs, end: now });
  if (trip.kind === 'taxi') await requireStopUnchangedSince(ctx, tripId, stopIdx, tappedAt);
  const report = await recordProgress(ctx, trip, progressAt(planned, stop.alongM));
  await actOnProgress(ctx, report, [], tappedAt);
}

/**
 * If the car has passed a waypoint, saves a taxi's stop times and emits the change to everyone on
 * the trip.
 */
export async function actOnProgress(
  ctx: Context,
  { trip, advancedFrom }: ProgressReport,
  moves: Fix[],
  reportedAt: Date = ctx.clock.now(),
): Promise<void> {
  if (!advancedFrom) return;
  const { tripId, kind } = trip;
  if (kind === 'taxi')
    await recordStopTimes(ctx, trip, advancedFrom.nextStopIdx, moves, reportedAt);
  // A passenger may have got in or out here, which starts or ends their ride checks.
  await setLookAt(ctx.db, tripId, ctx.clock.now());

  const status = kind === 'taxi' ? 'in_progress' : 'started';
  for (const userId of [trip.driverId, ...trip.watcherIds]) {
    ctx.events.emit(userId, 'trip:status', { tripId, kind, status });
  }
}
