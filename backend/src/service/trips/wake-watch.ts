import { locateOnLine, type LatLon, type Rules } from '@humraah/contract';
import type { Context } from '../../context';
import { setLookAt } from '../../dao/trip-watch-dao';
import { isGap } from '../tracking/clean-trace';
import type { CarReport } from '../tracking/follow-car';
import { distanceToStopM } from '../tracking/stop-point';
import { nextWaypoint } from '../tracking/waypoints';

/** A car off its route is looked at each time that it gets this much further from its next stop. */
const LOOK_EVERY_M = 250;

/**
 * Has a trip's trace read for ride checks now, if these pings end a gap or lead away off the route.
 * An ordinary ping costs two distances and no query.
 */
export async function wakeWatch(ctx: Context, report: CarReport): Promise<void> {
  if (report.trip.startedAtMs !== null && isWorthALook(ctx.rules, report)) {
    await setLookAt(ctx.db, report.trip.tripId, ctx.clock.now());
  }
}

function isWorthALook(rules: Rules, { trip, planned, previous, moves }: CarReport): boolean {
  const car = moves.at(-1);
  if (!car) return false;
  if (!previous || isGap(previous, car)) return true;

  const nextStop = nextWaypoint(planned, trip);
  const stepsAway = (position: LatLon): number =>
    Math.floor(distanceToStopM(nextStop, position) / LOOK_EVERY_M);
  return (
    stepsAway(car) > stepsAway(previous) &&
    locateOnLine(planned.line, car).offM > rules.rideCheck.offRouteM
  );
}
