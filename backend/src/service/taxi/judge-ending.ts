// These rules decide from a trip's trace and the clock where its meter stops.
import type { MeterStop, Rules, TripEnding } from '@humraah/contract';
import type { TimedPoint } from '../../dao/ping-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { findDropOffVisit, type StartedTrip } from './drop-off-visit';

interface ForgottenEnd {
  reason: MeterStop['reason'];
  stopsAt: Date;
  /** An End that comes by this time was not forgotten. */
  dueAt: Date;
}

/**
 * Decides where the meter stops if End is not tapped in time. Returns null until the car has stood
 * at the drop-off.
 */
export function judgeForgottenEnd(
  rules: Rules,
  trip: StartedTrip,
  trace: TimedPoint[],
): ForgottenEnd | null {
  const visit = findDropOffVisit(rules, trip, trace);
  if (!visit) return null;

  const dueAt = new Date(visit.arrivedAtMs + rules.taxi.endGraceS * 1000);
  const leftAt = new Date(visit.stoodUntilMs);
  return visit.hasLeft && leftAt < dueAt
    ? { reason: 'left_drop_off', stopsAt: leftAt, dueAt }
    : { reason: 'stayed_at_drop_off', stopsAt: dueAt, dueAt };
}

/**
 * Decides how to bill a trip that someone ends at a given moment. Nothing after `stopsAt` is
 * billed.
 */
export function judgeEnding(
  rules: Rules,
  trip: StartedTrip & Pick<TaxiTripRow, 'startedAt'>,
  trace: TimedPoint[],
  { by, at }: { by: TripEnding['by']; at: Date },
): { reason: TripEnding['reason']; stopsAt: Date } {
  const forgotten = judgeForgottenEnd(rules, trip, trace);
  if (forgotten && at > forgotten.dueAt) return forgotten;

  const silenceMs = at.getTime() - (trace.at(-1)?.atMs ?? Number(trip.startedAt));
  if (silenceMs < rules.tracking.silentAfterS * 1000) return { reason: 'as_asked', stopsAt: at };
  // The driver receives the fare, so their tap alone is no evidence that the car reached the
  // drop-off.
  return { reason: by === 'driver' ? 'last_seen' : 'billed_by_road', stopsAt: at };
}
