import type {
  AlertCase,
  DeskResults,
  InputOf,
  SafetyAlert,
  StaffLogEntry,
  StaffMessage,
  StaffTrip,
  TodayCounts,
} from '@humraah/contract';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { pagedQuery, type PagedList } from './paged-query';
import { LIVE_TRIP_POLL_MS, notPersisted } from './query-client';
import { staffKeys } from './query-keys';

// All of this is about other people, so none of it is stored on the phone.

/** Staff are not sent a car's pings, so a screen with a live map asks for it this often. */
export const STAFF_MAP_POLL_MS = 5000;

export function useOpenAlerts({ enabled = true } = {}): PagedList<SafetyAlert> {
  return useInfiniteQuery({
    ...pagedQuery([...staffKeys.alerts, 'open'], (cursor) => api.listOpenAlerts({ cursor })),
    ...notPersisted,
    // An alert must appear even if its event was lost.
    refetchInterval: LIVE_TRIP_POLL_MS,
    enabled,
  });
}

export function useAlertCase(id: string, isInFront: boolean): UseQueryResult<AlertCase> {
  return useQuery({
    ...notPersisted,
    queryKey: [...staffKeys.alerts, id],
    queryFn: () => api.getAlertCase({ id }),
    refetchInterval: ({ state }) => isInFront && !state.data?.closedAt && STAFF_MAP_POLL_MS,
  });
}

export function useStaffTrip(tripRef: string, isInFront: boolean): UseQueryResult<StaffTrip> {
  return useQuery({
    ...notPersisted,
    queryKey: [...staffKeys.desk, 'trip', tripRef],
    queryFn: () => api.getStaffTrip({ tripRef }),
    refetchInterval: ({ state }) => isInFront && Boolean(state.data?.isLive) && STAFF_MAP_POLL_MS,
  });
}

export function useTodayCounts(isInFront: boolean): UseQueryResult<TodayCounts> {
  return useQuery({
    ...notPersisted,
    queryKey: [...staffKeys.desk, 'today'],
    queryFn: () => api.getTodayCounts(),
    refetchInterval: isInFront && LIVE_TRIP_POLL_MS,
  });
}

/** A search by number is logged, so it is not repeated behind another screen or on returning. */
export function useDeskResults(query: string, isInFront: boolean): UseQueryResult<DeskResults> {
  return useQuery({
    ...notPersisted,
    queryKey: [...staffKeys.desk, 'search', query],
    queryFn: () => api.searchDesk({ query }),
    enabled: isInFront && query !== '',
    staleTime: Infinity,
    refetchOnWindowFocus: false,
  });
}

/** Each fetch is logged as a look, so a chat is fetched once for each time that it is opened. */
export function useTripChat(tripRef: string): UseQueryResult<StaffMessage[]> {
  return useQuery({
    ...notPersisted,
    queryKey: [...staffKeys.chat, tripRef],
    queryFn: async () => (await api.viewTripChat({ tripRef })).items,
    staleTime: 'static',
    gcTime: 0,
  });
}

export type LogFilter = NonNullable<InputOf<'listStaffLog'>['show']>;

export function useStaffLog(show: LogFilter): PagedList<StaffLogEntry> {
  return useInfiniteQuery({
    ...pagedQuery([...staffKeys.desk, 'log', show], (cursor) => api.listStaffLog({ show, cursor })),
    ...notPersisted,
  });
}
