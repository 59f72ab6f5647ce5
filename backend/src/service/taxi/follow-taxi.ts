import { distanceM } from '@humraah/contract';
import type { Context } from '../../context';
import { bringCheckForward } from '../../dao/taxi-trip-dao';
import { isGap } from '../tracking/clean-trace';
import type { CarReport } from '../tracking/follow-car';
import { updateWait } from './arrive';
import { hasArrived } from './trip-rules';

/** A parked car's position seldom wanders by this much between two pings. */
const STANDING_M = 15;

/**
 * Acts on a taxi's pings. It queries the database only when they may change the wait at the pickup
 * or the end of the trip.
 */
export async function followTaxi(ctx: Context, report: CarReport): Promise<void> {
  const { tripId, driverId, startedAtMs } = report.trip;
  if (startedAtMs === null) {
    if (mayChangeWait(ctx, report)) await updateWait(ctx, tripId, driverId);
  } else if (hasReachedOrLeftDropOff(ctx, report)) {
    await bringCheckForward(ctx.db, tripId, ctx.clock.now());
  }
}

function mayChangeWait(
  ctx: Context,
  { trip, planned, pings, previous, moves }: CarReport,
): boolean {
  const car = moves.at(-1);
  if (car && hasArrived(ctx.rules, planned.origin, car) !== trip.isAtPickup) return true;
  // Time without pings does not count as waiting, so a gap or a late ping can change the wait.
  const isSteady = pings.length === 1 && car && previous && !isGap(previous, car);
  // A car that moves on can leave the pickup by road while it is still inside the circle.
  return trip.isAtPickup && (!isSteady || distanceM(previous, car) >= STANDING_M);
}

function hasReachedOrLeftDropOff(ctx: Context, { planned, previous, moves }: CarReport): boolean {
  const wasThere = previous !== undefined && hasArrived(ctx.rules, planned.destination, previous);
  return moves.some((move) => hasArrived(ctx.rules, planned.destination, move) !== wasThere);
}
