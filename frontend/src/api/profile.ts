import type { DeletionPlan, UserStats } from '@humraah/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useIsInFront } from '@/hooks/use-is-in-front';
import { api } from './api';
import { notPersisted, refreshKeys } from './query-client';
import { accountKeys, placeKeys, staffKeys } from './query-keys';

/** Refetches what the Profile tab and the screens under it show. */
export function refreshProfile(): Promise<void> {
  return refreshKeys([...Object.values(accountKeys), placeKeys.saved, staffKeys.desk]);
}

export function useStats(): UseQueryResult<UserStats> {
  return useQuery({
    queryKey: accountKeys.stats,
    queryFn: () => api.getStats(),
    enabled: useIsInFront(),
  });
}

/** Never shown from the cache, since the user agrees to what it says. */
export function useDeletionPlan(): UseQueryResult<DeletionPlan> {
  return useQuery({
    ...notPersisted,
    gcTime: 0,
    queryKey: accountKeys.deletionPlan,
    queryFn: () => api.getDeletionPlan(),
  });
}
