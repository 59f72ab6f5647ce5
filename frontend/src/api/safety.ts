import type { TripSafety } from '@humraah/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { LIVE_TRIP_POLL_MS, queryClient } from './query-client';
import { tripKeys } from './query-keys';

/** While an SOS is on, this keeps asking, so that its sender sees when staff have taken it. */
export function useTripSafety(
  tripRef: string,
  { enabled = true } = {},
): UseQueryResult<TripSafety> {
  return useQuery({
    queryKey: [...tripKeys.safety, tripRef],
    queryFn: () => api.getTripSafety({ tripRef }),
    refetchInterval: ({ state }) => Boolean(state.data?.sos) && LIVE_TRIP_POLL_MS,
    enabled,
  });
}

/** Takes an ended SOS off the screen without waiting for a refetch. */
export function clearCachedSos(): void {
  queryClient.setQueriesData<TripSafety>(
    { queryKey: tripKeys.safety },
    (safety) => safety && { ...safety, sos: null },
  );
}
