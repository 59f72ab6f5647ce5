import type { Context } from '../../context';
import {
  findTrackedTrip,
  findRole,
  saveProgress,
  type TrackedTrip,
  type Progress,
} from '../../dao/tracked-trip-dao';
import type { Fix } from '../../dao/ping-dao';
import { saveStopTimes, type StopTimes } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { getPlannedRoute } from './planned-route';
import { isAt, progressAt } from './waypoints';

/** "Reached stop". It is believed from anywhere, since a stop can be out of a car's reach. */
export async function reachStop(
  ctx: Context,
  driverId: string,
  { tripId, stopIdx }: { tripId: string; stopIdx: number },
): Promise<void> {
  const trip = await requireDrivenTrip(ctx, driverId, tripId);
  if (trip.startedAtMs === null) throw new Refusal('pin_comes_first');

  const planned = await getPlannedRoute(ctx, trip);
  const stop = planned.stops[stopIdx];
  if (!stop) throw new Refusal('invalid_input', { field: 'stopIdx' });
  await recordProgress(ctx, trip, progressAt(planned, stop.alongM));
}

export async function requireDrivenTrip(
  ctx: Context,
  driverId: string,
  tripId: string,
): Promise<TrackedTrip> {
  const trip = await findTrackedTrip(ctx.db, tripId);
  if (trip?.driverId === driverId) return trip;
  const part = await findRole(ctx.db, driverId, tripId);
  throw new Refusal(part === 'drives' ? 'not_under_way' : 'not_found');
}

/** Stores any progress and tells everyone on the trip. The drive in hand changes too. */
export async function recordProgress(
  ctx: Context,
  trip: TrackedTrip,
  { nextStopIdx, passedM }: Progress,
  moves: Fix[] = [],
): Promise<void> {
  if (nextStopIdx === trip.nextStopIdx && passedM === trip.passedM) return;
  if (!(await saveProgress(ctx.db, trip, { nextStopIdx, passedM }))) return;
  if (trip.kind === 'taxi') await timeStops(ctx, trip, nextStopIdx, moves);
  Object.assign(trip, { nextStopIdx, passedM });

  const { tripId, kind } = trip;
  const status = kind === 'taxi' ? 'in_progress' : 'started';
  for (const userId of [trip.driverId, ...trip.watcherIds]) {
    ctx.events.emit(userId, 'trip:status', { tripId, kind, status });
  }
}

/** By the pings that reached the stops, which may come late. With no such ping, by the clock. */
async function timeStops(
  ctx: Context,
  trip: TrackedTrip,
  untilIdx: number,
  moves: Fix[],
): Promise<void> {
  const { tripId, nextStopIdx: fromIdx } = trip;
  const { stops } = await getPlannedRoute(ctx, trip);
  const times: StopTimes = {};
  let reachedMs = 0;
  for (const stop of stops.slice(fromIdx, untilIdx)) {
    const arrival = moves.find((move) => move.atMs >= reachedMs && isAt(stop, move));
    reachedMs = arrival?.atMs ?? ctx.clock.now().getTime();
    times[stop.stopIdx] = new Date(reachedMs).toISOString();
  }
  await saveStopTimes(ctx.db, tripId, times);
}
