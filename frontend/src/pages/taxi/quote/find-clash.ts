import type { Quote, TripSummary } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';

/** Finds another trip of the user's that would still be going on, or would begin, during this one. */
export function findClash(
  { scheduledAt, durationS }: Pick<Quote, 'scheduledAt' | 'durationS'>,
  trips: TripSummary[],
  now: Date,
): TripSummary | undefined {
  const start = scheduledAt ?? now;
  const wanted = { start, end: addSeconds(start, durationS) };
  return trips.find((trip) => {
    // The server refuses two live taxis, or two scheduled ones that overlap, so there is no choice.
    const isRefused = trip.role === 'rider' && trip.isLive === (scheduledAt === null);
    const span = { start: trip.startsAt, end: addSeconds(trip.startsAt, trip.durationS) };
    return !isRefused && areIntervalsOverlapping(wanted, span);
  });
}
