import type { CarLocation } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { findDrive, type Drive } from '../../dao/tracked-trip-dao';
import {
  listRecentPings,
  saveFirstPing,
  SHOWN_ACCURACY_M,
  type Fix,
  type PingedDrive,
  type TimedPoint,
} from '../../dao/ping-dao';
import { estimateArrival, sightCar } from './eta';
import { getPlan, type Plan } from './planned-route';
import { isStray } from './plausible';
import { recordProgress } from './progress';
import { advance, hasGotOut } from './waypoints';

/** What some pings showed of a car, for whoever runs its trip to act on. */
export interface CarReport {
  drive: Drive;
  plan: Plan;
  pings: Fix[];
  /** Where the car was last seen before these pings. */
  previous: TimedPoint | undefined;
  /** The pings that moved the car on the map. */
  moves: Fix[];
}

/** Shows a taxi to its rider from the moment that its driver accepts. */
export async function beginFollowing(
  ctx: Context,
  tx: Tx,
  tripId: string,
  driverId: string,
): Promise<void> {
  await saveFirstPing(tx, tripId, driverId, ctx.clock.now());
  tx.afterCommit(async () => {
    const drive = await findDrive(ctx.db, tripId);
    const car = drive && (await findCar(ctx, drive));
    if (!drive || !car) return;
    const plan = await getPlan(ctx, drive);
    tellLocation(ctx, drive, plan, car);
    await tellEta(ctx, drive, plan, car);
  });
}

/** Acts on a trip's stored pings, given in time order. Most ask nothing more of the database. */
export async function followCar(
  ctx: Context,
  drive: PingedDrive,
  pings: Fix[],
): Promise<CarReport> {
  const [before, previous] = [drive.recent[0], drive.recent.at(-1)];
  const moves = takeNewMoves(drive, pings);
  const plan = await getPlan(ctx, drive);
  const report = { drive, plan, pings, previous, moves };
  const car = moves.at(-1);
  if (!car) return report;

  const { startedAtMs } = drive;
  if (startedAtMs !== null) {
    const sinceStart = moves.filter(({ atMs }) => atMs >= startedAtMs);
    await recordProgress(ctx, drive, advance(plan, drive, before, sinceStart), sinceStart);
  }

  // After the progress, since pings that come late may have passed someone's stop.
  tellLocation(ctx, drive, plan, car);

  // Not awaited: a new route must not hold up the acknowledgement.
  tellEta(ctx, drive, plan, car).catch((error: unknown) =>
    ctx.log.error({ err: error }, 'an ETA could not be worked out'),
  );
  return report;
}

export async function findCar(ctx: Context, drive: Drive): Promise<Fix | undefined> {
  const recent = await listRecentPings(ctx.db, drive);
  return recent.findLast((ping, idx) => !isStray(ping, recent.slice(0, idx)));
}

export function toCarLocation({ tripId }: Drive, { lat, lon, heading, atMs }: Fix): CarLocation {
  return { tripId, lat, lon, heading, at: new Date(atMs).toISOString() };
}

/** Calls in one batch share `drive.recent`, so none of them can move the car back in time. */
function takeNewMoves({ recent }: PingedDrive, pings: Fix[]): Fix[] {
  const moves: Fix[] = [];
  for (const ping of pings) {
    const isLate = ping.atMs < (recent.at(-1)?.atMs ?? 0);
    if (isLate || ping.mocked || ping.accuracyM > SHOWN_ACCURACY_M) continue;
    if (!isStray(ping, recent)) moves.push(ping);
    recent.push(ping);
  }
  return moves;
}

function tellLocation(ctx: Context, drive: Drive, plan: Plan, car: Fix): void {
  const location = toCarLocation(drive, car);
  for (const userId of drive.watcherIds) {
    if (!hasGotOut(plan, drive, userId)) ctx.events.stream(userId, 'driver:location', location);
  }
}

async function tellEta(ctx: Context, drive: Drive, plan: Plan, car: Fix): Promise<void> {
  if (drive.watcherIds.length === 0) return;
  const sighting = await sightCar(ctx, drive, plan, car);
  for (const userId of drive.watcherIds) {
    ctx.events.stream(userId, 'eta', estimateArrival(sighting, userId));
  }
}
