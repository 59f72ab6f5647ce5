import type { RatingState, Report, TripRole, TripSummary } from '@humraah/contract';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { pagedQuery, type PagedList } from './paged-query';
import { LIVE_TRIP_POLL_MS, queryClient } from './query-client';
import { tripKeys } from './query-keys';

export interface TripFilter {
  when: 'upcoming' | 'past';
  role?: TripRole;
}

function tripsQuery(filter: TripFilter): ReturnType<typeof pagedQuery<TripSummary>> {
  return pagedQuery([...tripKeys.list, filter], (cursor) => api.listTrips({ ...filter, cursor }));
}

/** Stores the latest history, so that it can be read with no signal even if it was never opened. */
export function prefetchPastTrips(): Promise<void> {
  return queryClient.prefetchInfiniteQuery(tripsQuery({ when: 'past' }));
}

/** Each change refetches every loaded page, so turn `isFollowing` off while the list is hidden. */
export function useTrips(filter: TripFilter, { isFollowing = true } = {}): PagedList<TripSummary> {
  return useInfiniteQuery({
    ...tripsQuery(filter),
    enabled: isFollowing,
  });
}

export function useLiveTrips(): TripSummary[] {
  const live = useQuery({
    queryKey: tripKeys.live,
    queryFn: () => api.getLiveTrips(),
    refetchInterval: ({ state }) => (state.data?.items.length ? LIVE_TRIP_POLL_MS : false),
  });
  return live.data?.items ?? [];
}

export function useRating(tripRef: string): UseQueryResult<RatingState> {
  return useQuery({
    queryKey: [...tripKeys.rating, tripRef],
    queryFn: () => api.getRating({ tripRef }),
  });
}

export function useReports(tripRef: string): Report[] {
  const reports = useQuery({
    queryKey: [...tripKeys.reports, tripRef],
    queryFn: () => api.listReports({ tripRef }),
  });
  return reports.data?.items ?? [];
}

/** A trip's link never changes, so it is asked for once and then kept on the phone. */
export function useShareLink(tripRef: string): UseQueryResult<{ url: string }> {
  return useQuery({
    queryKey: [...tripKeys.shareLink, tripRef],
    queryFn: () => api.createShareLink({ tripRef }),
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
}
