import type { Place, Quote, TaxiTrip } from '@humraah/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { notPersisted, queryClient } from './query-client';

const ALTERNATIVES_REFRESH_MS = 30_000;

/** A quote changes only when its screen asks, and is forgotten when that screen closes. */
const heldWhileShown = { ...notPersisted, staleTime: 'static', gcTime: 0 } as const;

export function useTaxiTrip(id: string): UseQueryResult<TaxiTrip> {
  return useQuery({ queryKey: ['taxi-trip', id], queryFn: () => api.getTaxiTrip({ id }) });
}

/** Shows a trip that the server has just returned, without waiting for a refetch. */
export function setTaxiTrip(trip: TaxiTrip): void {
  queryClient.setQueryData(['taxi-trip', trip.id], trip);
}

export function useQuote(stops: Place[], scheduledAt: string | null): UseQueryResult<Quote> {
  return useQuery({
    ...heldWhileShown,
    queryKey: ['quote', stops, scheduledAt],
    queryFn: () => api.createQuote({ stops, scheduledAt }),
  });
}

/** What the same stops would cost now in the other classes, and who is near. */
export function useOtherFares({
  id,
  stops,
  vehicleClass,
}: TaxiTrip): UseQueryResult<Quote['fares']> {
  return useQuery({
    ...heldWhileShown,
    queryKey: ['other-fares', id],
    queryFn: () => api.createQuote({ stops }),
    select: ({ fares }) => fares.filter((fare) => fare.vehicleClass !== vehicleClass),
    refetchInterval: ALTERNATIVES_REFRESH_MS,
  });
}
