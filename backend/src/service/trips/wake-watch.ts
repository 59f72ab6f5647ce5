import { locateOnLine, type LatLon, type Rules } from '@humraah/contract';
import type { Context } from '../../context';
import { setLookAt } from '../../dao/trip-watch-dao';
import { isGap } from '../tracking/clean-trace';
import type { CarReport } from '../tracking/follow-car';
import { distanceToStopM, type StopPoint } from '../tracking/stop-point';
import { nextWaypoint } from '../tracking/waypoints';

/** A straying car is looked at each time that it gets this much further from its next stop. */
const LOOK_EVERY_M = 250;

/**
 * Brings a trip's next ride check forward to now, if these pings end a gap, come late, or show the
 * car straying from its next stop. An ordinary ping needs no query.
 */
export async function wakeWatch(ctx: Context, report: CarReport): Promise<void> {
  if (report.trip.startedAtMs === null) return;
  const now = ctx.clock.now();
  if (isCatchingUp(report, now.getTime()) || isStraying(ctx.rules, report)) {
    await setLookAt(ctx.db, report.trip.tripId, now);
  }
}

/** Late pings count too, because the last check saw a gap where they belong. */
function isCatchingUp({ previous, pings, moves }: CarReport, nowMs: number): boolean {
  const now = { atMs: nowMs };
  if (pings.some((ping) => isGap(ping, now))) return true;
  return moves.length > 0 && (!previous || isGap(previous, now));
}

function isStraying(rules: Rules, { trip, planned, previous, moves }: CarReport): boolean {
  const car = moves.at(-1);
  if (!car || !previous) return false;

  const nextStop = nextWaypoint(planned, trip);
  if (countStepsTo(nextStop, car) <= countStepsTo(nextStop, previous)) return false;

  const { offM, alongM } = locateOnLine(planned.line, car);
  return offM > rules.rideCheck.offRouteM || alongM < locateOnLine(planned.line, previous).alongM;
}

function countStepsTo(stop: StopPoint, position: LatLon): number {
  return Math.floor(distanceToStopM(stop, position) / LOOK_EVERY_M);
}
