import { QueryClient } from '@tanstack/react-query';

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

/** A server that dies between a change and its event tells nobody, so a live trip is asked for too. */
export const LIVE_TRIP_POLL_MS = 15_000;

/** Spread into a query that is not worth keeping on the phone, such as a search or a quote. */
export const notPersisted = { meta: { persisted: false }, gcTime: 60_000 };

/**
 * Refetches what is on screen, and marks the rest to be refetched when it next is.
 * A query with `staleTime: 'static'` is left alone.
 */
export async function refreshQueries(): Promise<void> {
  // The library lets a first load run on, though the server may have answered it before the change.
  const firstLoads = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: (query) => query.state.data === undefined,
  });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({ predicate: (query) => firstLoads.includes(query) });
}
