import { isLive, type TaxiTrip } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import { useTaxiTrip } from '@/api/taxi';
import { tripScreenFor } from '@/features/trips/open-trip';
import type { Destination } from '@/router/destination';
import { useSession } from '@/store/session-store';

interface TripDetail {
  query: UseQueryResult<TaxiTrip>;
  role: 'rider' | 'driver';
  /** This is set only for a trip that is scheduled or over. */
  trip: TaxiTrip | undefined;
  /** A live trip is redirected to this screen. */
  liveScreen: Destination | undefined;
}

export function useTripDetail(taxiTripId: string): TripDetail {
  const userId = useSession((session) => session.userId);
  const query = useTaxiTrip(taxiTripId);
  const role = query.data?.riderId === userId ? 'rider' : 'driver';
  // The cached trip may have ended since it was stored, so a redirect waits for the first fetch.
  const isChecking = query.isFetching && !query.isFetchedAfterMount;

  return {
    query,
    role,
    trip: query.data && !isLive(query.data) ? query.data : undefined,
    liveScreen: isChecking ? undefined : tripScreenFor(role, taxiTripId),
  };
}
