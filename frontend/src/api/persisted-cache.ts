import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type {
  PersistedClient,
  PersistQueryClientProviderProps,
} from '@tanstack/react-query-persist-client';

import { useSession } from '@/store/session-store';
import { accountStorage } from '@/store/storage';
import { queryClient } from './query-client';
import { parseAndUpgradeCache } from './upgrade-cache';

const CACHE_KEY = 'query-cache';
/** Raising this empties every phone's cache. A reply's new field goes in upgrade-cache.ts instead. */
const CACHE_VERSION = 1;
/** Android cannot read back a stored value of more than 2 MB. */
const MAX_CACHE_CHARACTERS = 1_000_000;

export function eraseCache(): Promise<void> {
  queryClient.clear();
  return accountStorage.set(CACHE_KEY, null);
}

export function persistOptionsFor(
  userId: string,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    buster: `${CACHE_VERSION}:${userId}`,
    maxAge: Infinity,
    persister: createAsyncStoragePersister({
      serialize: (client) => JSON.stringify(keepNewestThatFit(client)),
      deserialize: parseAndUpgradeCache,
      storage: {
        getItem: () => accountStorage.get(CACHE_KEY),
        removeItem: () => accountStorage.set(CACHE_KEY, null),
        // Writes are throttled, so the last one can fall due after the account has signed out.
        setItem: async (_key, value) => {
          if (useSession.getState().userId === userId) await accountStorage.set(CACHE_KEY, value);
        },
      },
    }),
    dehydrateOptions: {
      // By default a query is dropped once a refetch fails, which is just when its data is needed.
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persisted !== false,
    },
  };
}

function keepNewestThatFit(client: PersistedClient): PersistedClient {
  const newestFirst = [...client.clientState.queries].sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  const queries = [];
  let room = MAX_CACHE_CHARACTERS;
  for (const query of newestFirst) {
    const size = JSON.stringify(query).length;
    if (size > room) continue;
    queries.push(query);
    room -= size;
  }
  return { ...client, clientState: { ...client.clientState, queries } };
}
