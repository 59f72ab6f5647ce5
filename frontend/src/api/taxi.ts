import type { Place, Quote, TaxiTrip } from '@humraah/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { TAXI_KEYS } from './key-groups';
import { notPersisted, queryClient, refreshKeys, retriedUntilAnswered } from './query-client';
import { taxiKeys } from './query-keys';

const NEAREST_DRIVERS_REFRESH_MS = 15_000;
const ALTERNATIVES_REFRESH_MS = 30_000;
/** A screen that opens because of a reply, such as the receipt, need not ask for it again. */
const TRIP_FRESH_FOR_MS = 2000;

/** A quote changes only when its screen asks, and is forgotten when that screen closes. */
const heldWhileShown = { ...notPersisted, staleTime: 'static', gcTime: 0 } as const;

export function useTaxiTrip(id: string): UseQueryResult<TaxiTrip> {
  return useQuery({
    queryKey: [...taxiKeys.trip, id],
    queryFn: () => api.getTaxiTrip({ id }),
    staleTime: TRIP_FRESH_FOR_MS,
    ...retriedUntilAnswered,
  });
}

/** Shows a trip that the server has just returned, without waiting for a refetch. */
export function setTaxiTrip(trip: TaxiTrip): void {
  queryClient.setQueryData([...taxiKeys.trip, trip.id], trip);
}

export function refreshTaxiTrips(): Promise<void> {
  return refreshKeys(TAXI_KEYS);
}

export function useQuote(stops: Place[], scheduledAt: string | null): UseQueryResult<Quote> {
  return useQuery({
    ...heldWhileShown,
    queryKey: [...taxiKeys.quote, stops, scheduledAt],
    queryFn: () => api.createQuote({ stops, scheduledAt }),
  });
}

/** Keeps a quote's nearest drivers and dues up to date. Its fares stay as they were quoted. */
export function useUpdatedQuote(quote: Quote | undefined): Quote | undefined {
  return useQuery({
    ...notPersisted,
    queryKey: [...taxiKeys.updatedQuote, quote?.id],
    queryFn: quote ? () => api.getQuote({ id: quote.id }) : skipToken,
    initialData: quote,
    staleTime: NEAREST_DRIVERS_REFRESH_MS,
    refetchInterval: NEAREST_DRIVERS_REFRESH_MS,
  }).data;
}

/** What the same stops would cost now in the other classes, and who is near. */
export function useOtherFares({
  id,
  stops,
  vehicleClass,
}: TaxiTrip): UseQueryResult<Quote['fares']> {
  return useQuery({
    ...heldWhileShown,
    queryKey: [...taxiKeys.otherFares, id],
    queryFn: () => api.createQuote({ stops }),
    select: ({ fares }) => fares.filter((fare) => fare.vehicleClass !== vehicleClass),
    refetchInterval: ALTERNATIVES_REFRESH_MS,
  });
}
