import type { RatingState, Report, TripRole, TripSummary } from '@humraah/contract';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { pagedQuery, type PagedList } from './paged-query';
import { LIVE_TRIP_POLL_MS, queryClient } from './query-client';

export interface TripFilter {
  when: 'upcoming' | 'past';
  role?: TripRole;
}

function tripsQuery(filter: TripFilter): ReturnType<typeof pagedQuery<TripSummary>> {
  return pagedQuery(['trips', filter], (cursor) => api.listTrips({ ...filter, cursor }));
}

/** Stores the latest history, so that it can be read with no signal even if it was never opened. */
export function prefetchPastTrips(): Promise<void> {
  return queryClient.prefetchInfiniteQuery(tripsQuery({ when: 'past' }));
}

/** Every loaded page is refetched on each change, so a list that is out of sight should not follow. */
export function useTrips(filter: TripFilter, { isFollowing = true } = {}): PagedList<TripSummary> {
  return useInfiniteQuery({
    ...tripsQuery(filter),
    enabled: isFollowing,
  });
}

export function useLiveTrips(): TripSummary[] {
  const live = useQuery({
    queryKey: ['live-trips'],
    queryFn: () => api.getLiveTrips(),
    refetchInterval: ({ state }) => (state.data?.items.length ? LIVE_TRIP_POLL_MS : false),
  });
  return live.data?.items ?? [];
}

export function useRating(tripRef: string): UseQueryResult<RatingState> {
  return useQuery({ queryKey: ['rating', tripRef], queryFn: () => api.getRating({ tripRef }) });
}

export function useReports(tripRef: string): Report[] {
  const reports = useQuery({
    queryKey: ['reports', tripRef],
    queryFn: () => api.listReports({ tripRef }),
  });
  return reports.data?.items ?? [];
}

/** A trip's link never changes, so it is asked for once and then kept on the phone. */
export function useShareLink(tripRef: string): UseQueryResult<{ url: string }> {
  return useQuery({
    queryKey: ['share-link', tripRef],
    queryFn: () => api.createShareLink({ tripRef }),
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
}
