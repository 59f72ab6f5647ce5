import { matchQuery, QueryClient, type Query, type QueryKey } from '@tanstack/react-query';

import { NoAnswer } from './api-error';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // What was opened once stays readable with no signal.
      gcTime: Infinity,
      // A failure shows within one timeout, with Try again. Reconnecting refetches by itself.
      retry: false,
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: 'always',
    },
    // A booking or payment must never wait in a queue and go out when nobody expects it.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** A live trip is asked about this often, whenever no event can be relied on to bring the news. */
export const LIVE_TRIP_POLL_MS = 15_000;

/** Spread this into a query that a live trip depends on, so that it recovers with no tap. */
export const retriedUntilAnswered = {
  refetchInterval: ({ state }: { state: { error: Error | null } }): number | false =>
    state.error instanceof NoAnswer && LIVE_TRIP_POLL_MS,
};

/** Spread this into a query that is not worth keeping on the phone, such as a search or a quote. */
export const notPersisted = { meta: { persisted: false }, gcTime: 60_000 };

/** Refreshes the queries whose keys begin with one of these, or with `exact`, equal one. */
export function refreshKeys(keys: QueryKey[], { exact = false } = {}): Promise<void> {
  return refreshWhere((query) => keys.some((queryKey) => matchQuery({ queryKey, exact }, query)));
}

/** Refreshes every query. This is for when the app cannot know what changed, as on reconnecting. */
export function refreshQueries(): Promise<void> {
  return refreshWhere(() => true);
}

/** React Query's own refetch on return skips these, though their replies may be out of date. */
export function refreshQueriesUnderWay(): Promise<void> {
  const underWay = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  return refreshWhere((query) => underWay.includes(query));
}

/**
 * Refetches the matching queries that a mounted screen uses, and marks the others to be refetched
 * on their next use. A query with `staleTime: 'static'` is left alone.
 */
async function refreshWhere(predicate: (query: Query) => boolean): Promise<void> {
  // React Query does not restart a first load, whose reply may predate the change, so it runs twice.
  const firstLoads = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: (query) => predicate(query) && query.state.data === undefined,
  });
  await queryClient.invalidateQueries({ predicate });
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}
