import type { CarLocation } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { findTrackedTrip, type TrackedTrip } from '../../dao/tracked-trip-dao';
import {
  listRecentPings,
  saveFirstPing,
  SHOWN_ACCURACY_M,
  type Fix,
  type PingedTrip,
  type TimedPoint,
} from '../../dao/ping-dao';
import { estimateArrival, locateCar } from './eta';
import { getPlannedRoute, type PlannedRoute } from './planned-route';
import { isStray } from './plausible';
import { recordProgress } from './progress';
import { advance, hasGotOut } from './waypoints';

/** What some pings showed of a car, for whoever runs its trip to act on. */
export interface CarReport {
  trip: TrackedTrip;
  planned: PlannedRoute;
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
    const trip = await findTrackedTrip(ctx.db, tripId);
    const car = trip && (await findCar(ctx, trip));
    if (!trip || !car) return;
    const planned = await getPlannedRoute(ctx, trip);
    emitLocation(ctx, trip, planned, car);
    await emitEta(ctx, trip, planned, car);
  });
}

/** Acts on a trip's stored pings, given in time order. Most ask nothing more of the database. */
export async function followCar(ctx: Context, trip: PingedTrip, pings: Fix[]): Promise<CarReport> {
  const [before, previous] = [trip.recent[0], trip.recent.at(-1)];
  const moves = takeNewMoves(trip, pings);
  const planned = await getPlannedRoute(ctx, trip);
  const report = { trip, planned, pings, previous, moves };
  const car = moves.at(-1);
  if (!car) return report;

  const { startedAtMs } = trip;
  if (startedAtMs !== null) {
    const sinceStart = moves.filter(({ atMs }) => atMs >= startedAtMs);
    await recordProgress(ctx, trip, advance(planned, trip, before, sinceStart), sinceStart);
  }

  // After the progress, since pings that come late may have passed someone's stop.
  emitLocation(ctx, trip, planned, car);

  // Not awaited: a new route must not hold up the acknowledgement.
  emitEta(ctx, trip, planned, car).catch((error: unknown) =>
    ctx.log.error({ err: error }, 'an ETA could not be worked out'),
  );
  return report;
}

export async function findCar(ctx: Context, trip: TrackedTrip): Promise<Fix | undefined> {
  const recent = await listRecentPings(ctx.db, trip);
  return recent.findLast((ping, idx) => !isStray(ping, recent.slice(0, idx)));
}

export function toCarLocation(
  { tripId }: TrackedTrip,
  { lat, lon, heading, atMs }: Fix,
): CarLocation {
  return { tripId, lat, lon, heading, at: new Date(atMs).toISOString() };
}

/** Calls in one batch share `drive.recent`, so none of them can move the car back in time. */
function takeNewMoves({ recent }: PingedTrip, pings: Fix[]): Fix[] {
  const moves: Fix[] = [];
  for (const ping of pings) {
    const isLate = ping.atMs < (recent.at(-1)?.atMs ?? 0);
    if (isLate || ping.mocked || ping.accuracyM > SHOWN_ACCURACY_M) continue;
    if (!isStray(ping, recent)) moves.push(ping);
    recent.push(ping);
  }
  return moves;
}

function emitLocation(ctx: Context, trip: TrackedTrip, planned: PlannedRoute, car: Fix): void {
  const location = toCarLocation(trip, car);
  for (const userId of trip.watcherIds) {
    if (!hasGotOut(planned, trip, userId)) ctx.events.stream(userId, 'driver:location', location);
  }
}

async function emitEta(
  ctx: Context,
  trip: TrackedTrip,
  planned: PlannedRoute,
  car: Fix,
): Promise<void> {
  if (trip.watcherIds.length === 0) return;
  const carPosition = await locateCar(ctx, trip, planned, car);
  for (const userId of trip.watcherIds) {
    ctx.events.stream(userId, 'eta', estimateArrival(carPosition, userId));
  }
}
