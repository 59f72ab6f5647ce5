// These rules decide from a driver's pings whether they are coming to the pickup, and how long they
// have waited there.
import type { Rules } from '@humraah/contract';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { isJump } from '../tracking/clean-trace';
import { CLOCK_SLACK_MS } from '../tracking/plausible';
import { distanceToStopM } from '../tracking/stop-point';
import type { ApproachPing } from './read-approach';
import { noShowFrom, stopPointAt } from './trip-rules';

/** A parked car's position wanders by less than this. */
const CLOSER_M = 50;
/** Fixes that stay outside the pickup's circle for this long are not strays. */
const LONGEST_STRAY_MS = 20_000;
/** A longer silence leaves time to drive off and come back, so it is not counted as waiting. */
const LONGEST_UNSEEN_WAIT_MS = 120_000 + CLOCK_SLACK_MS;

type AssignedTrip = Pick<TaxiTripRow, 'stops' | 'legs' | 'startsAt' | 'assignedAt'>;

type Approach =
  | { reason: 'driver_silent' | 'driver_not_coming' }
  | { reason: 'at_pickup' | 'coming'; checkAt: Date };

/** Decides whether a driver keeps the trip. They count as late from `lateAt`. */
export function judgeApproach(
  rules: Rules,
  trip: AssignedTrip,
  trace: ApproachPing[],
  { now, lateAt }: { now: Date; lateAt: Date },
): Approach {
  const nowMs = now.getTime();
  const limitMs = rules.taxi.abandonedAfterS * 1000;
  const assignedAtMs = Number(trip.assignedAt);
  const heardAtMs = trace.at(-1)?.atMs ?? 0;
  // The trace begins with where the driver was before accepting, which is no arrival by itself.
  if (heardAtMs >= assignedAtMs && findWaitingSince(rules, trip, trace)) {
    return { reason: 'at_pickup', checkAt: new Date(nowMs + limitMs) };
  }

  const silentAtMs = Math.max(assignedAtMs, heardAtMs) + limitMs;
  if (nowMs >= silentAtMs) return { reason: 'driver_silent' };

  const closerAtMs = Math.max(assignedAtMs, findLastAdvanceMs(rules, trip, trace));
  const notComingAtMs = Math.max(lateAt.getTime(), closerAtMs + limitMs);
  if (nowMs >= notComingAtMs) return { reason: 'driver_not_coming' };
  return { reason: 'coming', checkAt: new Date(Math.min(silentAtMs, notComingAtMs)) };
}

export function judgeNoShow(
  rules: Rules,
  trip: AssignedTrip,
  trace: ApproachPing[],
  now: Date,
): 'rider_no_show' | 'not_seen_there' | 'too_early' {
  const car = trace.at(-1);
  const isFresh = car && now.getTime() - car.atMs <= rules.tracking.silentAfterS * 1000;
  if (!isFresh || !car.isAtPickup) return 'not_seen_there';

  const waitingSince = findWaitingSince(rules, trip, trace);
  const allowedFrom = noShowFrom(rules, { ...trip, waitingSince });
  return allowedFrom && now >= allowedFrom ? 'rider_no_show' : 'too_early';
}

/**
 * Returns when the car began to wait at the pickup, moved later by any time for which it sent no
 * pings there. Returns null if it has not come, or has driven off.
 */
export function findWaitingSince(
  rules: Rules,
  trip: AssignedTrip,
  trace: ApproachPing[],
): Date | null {
  const pickup = stopPointAt(trip, 0);
  const countsFromMs = Math.max(Number(trip.assignedAt), trip.startsAt.getTime());
  let wait: { last: ApproachPing; seenMs: number; outSinceMs?: number } | undefined;

  for (const ping of trace) {
    if (ping.isAtPickup) {
      const lastMs = wait?.last.atMs ?? ping.atMs;
      const wasSeen = ping.atMs - lastMs <= LONGEST_UNSEEN_WAIT_MS;
      const stepMs = wasSeen ? Math.max(0, ping.atMs - Math.max(lastMs, countsFromMs)) : 0;
      wait = { last: ping, seenMs: (wait?.seenMs ?? 0) + stepMs };
    } else if (wait) {
      wait.outSinceMs ??= ping.atMs;
      const isWellAway = distanceToStopM(pickup, ping) > 2 * rules.taxi.arrivalRadiusM;
      const hasStayedOut = ping.atMs - wait.outSinceMs >= LONGEST_STRAY_MS;
      if (hasStayedOut || (isWellAway && !isJump(wait.last, ping))) wait = undefined;
    }
  }
  return wait ? new Date(Math.max(wait.last.atMs - wait.seenMs, countsFromMs)) : null;
}

/**
 * Returns when the car was last at the pickup, or last came closer to it than it had recently been.
 */
function findLastAdvanceMs(rules: Rules, trip: AssignedTrip, trace: ApproachPing[]): number {
  const pickup = stopPointAt(trip, 0);
  let nearest: { awayM: number; atMs: number } | undefined;
  let advancedAtMs = 0;

  for (const ping of trace) {
    const here = { awayM: distanceToStopM(pickup, ping), atMs: ping.atMs };
    nearest ??= here;
    const isCloser = ping.isAtPickup || here.awayM <= nearest.awayM - CLOSER_M;
    if (isCloser) advancedAtMs = here.atMs;
    // A driver who came early and went for tea is measured from there, and not from the pickup.
    const isOutdated = here.atMs - nearest.atMs > rules.taxi.abandonedAfterS * 1000;
    if (isCloser || isOutdated) nearest = here;
  }
  return advancedAtMs;
}
