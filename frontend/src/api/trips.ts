import {
  istMonth,
  type Page,
  type RatingState,
  type Report,
  type TripRole,
  type TripSummary,
  type TripTag,
} from '@humraah/contract';
import {
  matchQuery,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Unsubscribe } from '@/device/device';
import { api } from './api';
import { useIsOnline } from './connection';
import { joinPages, pagedQuery, type PagedList } from './paged-query';
import { queryClient, retriedUntilAnswered } from './query-client';
import { tripKeys } from './query-keys';

export interface TripFilter {
  when: 'upcoming' | 'past';
  role?: TripRole;
  /** These two are for past trips. */
  month?: string;
  tag?: TripTag;
}

export interface FetchedTrips extends TripFilter {
  trips: TripSummary[];
  /** This is false while the list has pages that are not loaded. */
  isWhole: boolean;
}

type TripPages = InfiniteData<Page<TripSummary>>;

function tripsQuery(filter: TripFilter): ReturnType<typeof pagedQuery<TripSummary>> {
  return pagedQuery([...tripKeys.list, filter], (cursor) => api.listTrips({ ...filter, cursor }));
}

/** Stores the latest history, so that it can be read with no signal even if it was never opened. */
export function prefetchPastTrips(): Promise<void> {
  return queryClient.prefetchInfiniteQuery(tripsQuery({ when: 'past' }));
}

/** Each change refetches every loaded page, so turn `isFollowing` off while the list is hidden. */
export function useTrips(
  { when, role, month, tag }: TripFilter,
  { isFollowing = true } = {},
): PagedList<TripSummary> {
  const filter = { when, role, month, tag };
  // The phone has every upcoming trip and the latest past ones, so it can filter those by itself.
  const serverFilters = useIsOnline() && when === 'past';
  return useInfiniteQuery({
    ...tripsQuery(serverFilters ? filter : { when }),
    ...retriedUntilAnswered,
    enabled: isFollowing,
    select: (pages) => joinPages(pages).filter((trip) => isMatch(trip, filter)),
  });
}

/** Tells whether a filter leaves out some of the upcoming or past trips. */
export function isNarrowed({ role, month, tag }: TripFilter): boolean {
  return Boolean(role ?? month ?? tag);
}

function isMatch(trip: TripSummary, { role, month, tag }: TripFilter): boolean {
  if (role && trip.role !== role) return false;
  if (tag && !trip.isBusiness) return false;
  return !month || istMonth(new Date(trip.endedAt ?? trip.startsAt)) === month;
}

/** A trip counts as upcoming until it ends, so that list has the live ones too. */
export function useLiveTrips(): TripSummary[] {
  return useTrips({ when: 'upcoming' }).data?.filter(({ isLive }) => isLive) ?? [];
}

export function readLiveTrips(): TripSummary[] {
  const pages = queryClient.getQueryData<TripPages>(tripsQuery({ when: 'upcoming' }).queryKey);
  return pages ? joinPages(pages).filter(({ isLive }) => isLive) : [];
}

/** Calls the listener whenever the server has sent a list, with every trip loaded in it so far. */
export function onTripsFetched(listener: (list: FetchedTrips) => void): Unsubscribe {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (!matchQuery({ queryKey: tripKeys.list }, event.query)) return;
    const filter: TripFilter = event.query.queryKey[1];
    const data: TripPages = event.query.state.data;
    listener({ ...filter, trips: joinPages(data), isWhole: !data.pages.at(-1)?.nextCursor });
  });
}

export function useRating(tripRef: string): UseQueryResult<RatingState> {
  return useQuery({
    queryKey: [...tripKeys.rating, tripRef],
    queryFn: () => api.getRating({ tripRef }),
  });
}

export function useReports(tripRef: string): UseQueryResult<Report[]> {
  return useQuery({
    queryKey: [...tripKeys.reports, tripRef],
    queryFn: () => api.listReports({ tripRef }),
    select: (page) => page.items,
  });
}

/** A trip's link never changes, so it is asked for once and then kept on the phone. */
export function useShareLink(tripRef: string): UseQueryResult<{ url: string }> {
  return useQuery({
    queryKey: [...tripKeys.shareLink, tripRef],
    queryFn: () => api.createShareLink({ tripRef }),
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
}
