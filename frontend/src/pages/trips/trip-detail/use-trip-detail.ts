import { isLive, type TaxiTrip, type TripSummary } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import { isRefusal } from '@/api/api-error';
import { useTaxiTrip } from '@/api/taxi';
import { useTrips } from '@/api/trips';
import { tripScreenFor } from '@/features/trips/open-trip';
import type { Destination } from '@/router/destination';
import { useSession } from '@/store/session-store';

interface TripDetail {
  query: UseQueryResult<TaxiTrip>;
  role: 'rider' | 'driver';
  /** This is set only for a trip that is scheduled or over. */
  trip: TaxiTrip | undefined;
  /** A driver who gave the trip up can see only its card in their own history. */
  givenUp: TripSummary | undefined;
  isSearchingHistory: boolean;
  /** A live trip is redirected to this screen. */
  liveScreen: Destination | undefined;
}

export function useTripDetail(taxiTripId: string): TripDetail {
  const userId = useSession((session) => session.userId);
  const query = useTaxiTrip(taxiTripId);
  const role = query.data?.riderId === userId ? 'rider' : 'driver';
  // The cached trip may have ended since it was stored, so a redirect waits for the first fetch.
  const isChecking = query.isFetching && !query.isFetchedAfterMount;
  const isNotTheirs = isRefusal(query.error, 'not_found');
  const history = useTrips({ when: 'past' }, { isFollowing: isNotTheirs });

  return {
    query,
    role,
    // The live screen follows a trip that was booked again to the one that took its place.
    trip: query.data && !isLive(query.data) && !query.data.rebookedAsId ? query.data : undefined,
    givenUp: history.data?.find(({ id, giveUpReason }) => id === taxiTripId && giveUpReason),
    isSearchingHistory: isNotTheirs && history.isFetching,
    liveScreen: isChecking ? undefined : tripScreenFor(role, taxiTripId),
  };
}
