import type { CarLocation } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  listRecentPings,
  saveFirstPing,
  SHOWN_ACCURACY_M,
  type Fix,
  type PingedTrip,
  type TimedPoint,
} from '../../dao/ping-dao';
import { findTrackedTrip, type TrackedTrip } from '../../dao/tracked-trip-dao';
import { estimateArrival, locateCar } from './eta';
import type { PlannedRoute } from './planned-route';
import { isStray } from './plausible';
import { recordProgress, type ProgressReport } from './progress';
import { advance, hasGotOut } from './waypoints';

/**
 * Tracking reports this about a car's new pings, and the trip's own area decides what to do about
 * it.
 */
export interface CarReport extends ProgressReport {
  planned: PlannedRoute;
  pings: Fix[];
  /** The car was last seen here before these pings. */
  previous: TimedPoint | undefined;
  /** These pings moved the car on the map. */
  moves: Fix[];
}

/**
 * Starts a trip's trace at the driver's last position, and emits that position and an ETA after the
 * commit.
 */
export async function beginFollowing(
  ctx: Context,
  tx: Tx,
  tripId: string,
  driverId: string,
): Promise<void> {
  await saveFirstPing(tx, tripId, driverId, ctx.clock.now());
  tx.followUp(async () => {
    const trip = await findTrackedTrip(ctx.db, tripId);
    const car = trip && (await findCar(ctx, trip));
    if (!trip || !car) return;
    const planned = await ctx.routes.getPlanned(trip);
    emitLocation(ctx, trip, car, listStillTravelling(planned, trip));
    await emitEta(ctx, trip, planned, car);
  });
}

/**
 * Saves the progress that a trip's new pings show, and emits the car's position and ETA. The pings
 * are in time order.
 */
export async function followCar(
  ctx: Context,
  pinged: PingedTrip,
  pings: Fix[],
): Promise<CarReport> {
  const oldestRecent = pinged.recent[0];
  const previous = pinged.recent.at(-1);
  const moves = takeNewMoves(pinged, pings);
  const car = moves.at(-1);
  // A taxi's rider stays to the end, so their position need not wait for the route to load.
  const isTaxi = pinged.kind === 'taxi';
  if (car && isTaxi) emitLocation(ctx, pinged, car, pinged.watcherIds);

  const planned = await ctx.routes.getPlanned(pinged);
  const progress = advance(planned, pinged, oldestRecent, movesSinceStart(pinged, moves));
  const { trip, advancedFrom } = await recordProgress(ctx, pinged, progress);

  if (car) {
    // Progress is saved first, since late pings may have passed the stop where a watcher got out.
    if (!isTaxi) emitLocation(ctx, trip, car, listStillTravelling(planned, trip));
    // The ETA is not awaited, so that finding a new route does not delay the acknowledgement.
    emitEta(ctx, trip, planned, car).catch((error: unknown) =>
      ctx.log.error({ err: error }, 'an ETA could not be worked out'),
    );
  }
  return { trip, advancedFrom, planned, pings, previous, moves };
}

/** A car makes no progress along its route while it is still on its way to the pickup. */
export function movesSinceStart({ startedAtMs }: TrackedTrip, moves: Fix[]): Fix[] {
  return startedAtMs === null ? [] : moves.filter(({ atMs }) => atMs >= startedAtMs);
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

/**
 * Picks the pings that should move the car on the map. It adds them to `recent`, which all calls in
 * one batch share, so that none of them can move the car back in time.
 */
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

function listStillTravelling(planned: PlannedRoute, trip: TrackedTrip): string[] {
  return trip.watcherIds.filter((userId) => !hasGotOut(planned, trip, userId));
}

function emitLocation(ctx: Context, trip: TrackedTrip, car: Fix, userIds: string[]): void {
  const location = toCarLocation(trip, car);
  for (const userId of userIds) ctx.events.stream(userId, 'driver:location', location);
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
