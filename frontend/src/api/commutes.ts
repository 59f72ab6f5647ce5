import type { Commute, InputOf, MatchedRide } from '@humraah/contract';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { notPersisted, queryClient } from './query-client';
import { commuteKeys } from './query-keys';

/** Events keep the list fresh, so a screen that only glances at it need not fetch it again. */
export function useCommutes({ refetchOnMount = true } = {}): UseQueryResult<Commute[]> {
  return useQuery({
    refetchOnMount,
    queryKey: commuteKeys.list,
    queryFn: () => api.listCommutes(),
    select: (page) => page.items,
  });
}

export function useLegSeats(id: string): UseQueryResult<MatchedRide[]> {
  return useQuery({
    ...notPersisted,
    queryKey: [...commuteKeys.legSeats, id],
    queryFn: () => api.listLegSeats({ id }),
    select: (page) => page.items,
  });
}

export type FareQuery = InputOf<'compareTaxi'>;

/** Loads the most that a Mini is quoted at any of several times. The last answer stands in meanwhile. */
export function useHighestTaxiFare(query: FareQuery | null): UseQueryResult<number> {
  return useQuery({
    ...notPersisted,
    placeholderData: keepPreviousData,
    queryKey: [...commuteKeys.taxiFare, query],
    queryFn: query ? () => fetchHighestTaxiFare(query) : skipToken,
  });
}

/** Returns 0 if the fare has not loaded. */
export function readHighestTaxiFare(query: FareQuery | null): number {
  return queryClient.getQueryData([...commuteKeys.taxiFare, query]) ?? 0;
}

async function fetchHighestTaxiFare(query: FareQuery): Promise<number> {
  const { items } = await api.compareTaxi(query);
  return Math.max(0, ...items.map(({ taxiFarePaise }) => taxiFarePaise));
}
