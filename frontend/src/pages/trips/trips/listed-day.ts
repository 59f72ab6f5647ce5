import { istDate, type TripSummary } from '@humraah/contract';

/** A past trip is listed by when it ended, and an upcoming trip by when it starts. */
export function listedAtOf({ endedAt, startsAt }: TripSummary): string {
  return endedAt ?? startsAt;
}

export function listedDayOf(trip: TripSummary | undefined): string | undefined {
  return trip && istDate(new Date(listedAtOf(trip)));
}
