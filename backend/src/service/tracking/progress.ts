import type { Context } from '../../context';
import { findDrive, findPart, saveProgress, type Drive, type Progress } from '../../dao/tracked-trip-dao';
import type { Fix } from '../../dao/ping-dao';
import { saveStopTimes, type StopTimes } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { getPlan } from './planned-route';
import { isAt, progressAt } from './waypoints';

/** "Reached stop". It is believed from anywhere, since a stop can be out of a car's reach. */
export async function reachStop(
  ctx: Context,
  driverId: string,
  { tripId, stopIdx }: { tripId: string; stopIdx: number },
): Promise<void> {
  const drive = await requireOwnDrive(ctx, driverId, tripId);
  if (drive.startedAtMs === null) throw new Refusal('pin_comes_first');

  const plan = await getPlan(ctx, drive);
  const stop = plan.stops[stopIdx];
  if (!stop) throw new Refusal('invalid_input', { field: 'stopIdx' });
  await recordProgress(ctx, drive, progressAt(plan, stop.alongM));
}

export async function requireOwnDrive(
  ctx: Context,
  driverId: string,
  tripId: string,
): Promise<Drive> {
  const drive = await findDrive(ctx.db, tripId);
  if (drive?.driverId === driverId) return drive;
  const part = await findPart(ctx.db, driverId, tripId);
  throw new Refusal(part === 'drives' ? 'not_under_way' : 'not_found');
}

/** Stores any progress and tells everyone on the trip. The drive in hand changes too. */
export async function recordProgress(
  ctx: Context,
  drive: Drive,
  { nextStopIdx, passedM }: Progress,
  moves: Fix[] = [],
): Promise<void> {
  if (nextStopIdx === drive.nextStopIdx && passedM === drive.passedM) return;
  if (!(await saveProgress(ctx.db, drive, { nextStopIdx, passedM }))) return;
  if (drive.kind === 'taxi') await timeStops(ctx, drive, nextStopIdx, moves);
  Object.assign(drive, { nextStopIdx, passedM });

  const { tripId, kind } = drive;
  const status = kind === 'taxi' ? 'in_progress' : 'started';
  for (const userId of [drive.driverId, ...drive.watcherIds]) {
    ctx.events.emit(userId, 'trip:status', { tripId, kind, status });
  }
}

/** By the pings that reached the stops, which may come late. With no such ping, by the clock. */
async function timeStops(
  ctx: Context,
  drive: Drive,
  untilIdx: number,
  moves: Fix[],
): Promise<void> {
  const { tripId, nextStopIdx: fromIdx } = drive;
  const { stops } = await getPlan(ctx, drive);
  const times: StopTimes = {};
  let reachedMs = 0;
  for (const stop of stops.slice(fromIdx, untilIdx)) {
    const arrival = moves.find((move) => move.atMs >= reachedMs && isAt(stop, move));
    reachedMs = arrival?.atMs ?? ctx.clock.now().getTime();
    times[stop.stopIdx] = new Date(reachedMs).toISOString();
  }
  await saveStopTimes(ctx.db, tripId, times);
}
