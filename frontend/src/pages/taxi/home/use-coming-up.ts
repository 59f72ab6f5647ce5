import { istDate, type TripSummary } from '@humraah/contract';

import { useCommutes } from '@/api/commutes';
import { useTrips } from '@/api/trips';
import type { LegOfCommute } from '@/features/commutes/describe-leg';
import { listOpenLegs } from '@/features/commutes/open-legs';
import { useNow } from '@/hooks/use-now';

/** Neither of these is a live trip, because that has its own bar above the tabs. */
export interface ComingUp {
  todaysLeg: LegOfCommute | undefined;
  nextTrip: TripSummary | undefined;
}

export function useComingUp(): ComingUp {
  const today = istDate(useNow(600_000));
  const trips = useTrips({ when: 'upcoming' }).data ?? [];
  const legs = listOpenLegs(useCommutes().data ?? []);
  const tripIdOf = ({ leg }: LegOfCommute): string | null => leg.bookingId ?? leg.taxiTripId;

  const todaysLeg = legs.find((each) => {
    const isLive = trips.some((trip) => trip.isLive && trip.id === tripIdOf(each));
    return each.leg.question ?? (istDate(new Date(each.leg.at)) <= today && !isLive);
  });
  // Today's leg stands for the whole commute, so its other trips need no second row.
  const shownIds = todaysLeg ? legs.map(tripIdOf) : [];
  return { todaysLeg, nextTrip: trips.find(({ id, isLive }) => !isLive && !shownIds.includes(id)) };
}
