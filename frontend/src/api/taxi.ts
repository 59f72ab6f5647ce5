import {
  toQuoteRoute,
  type InputOf,
  type Place,
  type Quote,
  type StopsQuote,
  type TaxiTrip,
} from '@humraah/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { TAXI_KEYS } from './key-groups';
import { notPersisted, queryClient, refreshKeys, retriedUntilAnswered } from './query-client';
import { taxiKeys } from './query-keys';

const NEAREST_DRIVERS_REFRESH_MS = 15_000;
const ALTERNATIVES_REFRESH_MS = 30_000;
const STOPS_QUOTE_REFRESH_MS = 15_000;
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

export function readTaxiTrip(id: string): TaxiTrip | undefined {
  return queryClient.getQueryData([...taxiKeys.trip, id]);
}

/** Shows a trip that the server has just returned, without waiting for a refetch. */
export function setTaxiTrip(trip: TaxiTrip): void {
  queryClient.setQueryData([...taxiKeys.trip, trip.id], trip);
}

export function refreshTaxiTrips(): Promise<void> {
  return refreshKeys(TAXI_KEYS);
}

export function useQuote(journey: InputOf<'createQuote'>): UseQueryResult<Quote> {
  return useQuery({
    ...heldWhileShown,
    queryKey: [...taxiKeys.quote, journey],
    queryFn: () => api.createQuote(journey),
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
export function useOtherFares(trip: TaxiTrip): UseQueryResult<Quote['fares']> {
  const { id, vehicleClass } = trip;
  return useQuery({
    ...heldWhileShown,
    queryKey: [...taxiKeys.otherFares, id],
    queryFn: () => api.createQuote(toQuoteRoute(trip)),
    select: ({ fares }) => fares.filter((fare) => fare.vehicleClass !== vehicleClass),
    refetchInterval: ALTERNATIVES_REFRESH_MS,
  });
}

/** What a live trip would cost with other stops. It is asked for again as the car moves on. */
export function useStopsQuote(id: string, stops: Place[] | null): UseQueryResult<StopsQuote> {
  return useQuery({
    ...heldWhileShown,
    queryKey: [...taxiKeys.stopsQuote, id, stops],
    queryFn: stops ? () => api.quoteStops({ id, stops }) : skipToken,
    refetchInterval: STOPS_QUOTE_REFRESH_MS,
  });
}
