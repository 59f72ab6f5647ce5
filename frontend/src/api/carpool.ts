import type {
  Booking,
  CarpoolRide,
  LiveSeatVerdict,
  MatchedRide,
  Place,
  Quote,
  RideAlert,
} from '@humraah/contract';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { pagedQuery, type PagedList } from './paged-query';
import { LIVE_TRIP_POLL_MS, notPersisted, queryClient } from './query-client';

/** Where a passenger is going, which may be only a part of a ride. */
export interface Journey {
  origin: Place;
  destination: Place;
}

export interface RideSearch extends Journey {
  /** A day in India, such as `2027-03-12`. */
  date: string;
  seats: number;
}

type JourneyQuery = Record<'fromLat' | 'fromLon' | 'toLat' | 'toLon', number>;

function toQuery({ origin, destination }: Journey): JourneyQuery {
  return {
    fromLat: origin.lat,
    fromLon: origin.lon,
    toLat: destination.lat,
    toLon: destination.lon,
  };
}

export function useRideSearch(search: RideSearch): PagedList<MatchedRide> {
  const query = { ...toQuery(search), date: search.date, seats: search.seats };
  return useInfiniteQuery({
    ...pagedQuery(['ride-search', query], (cursor) => api.searchRides({ ...query, cursor })),
    ...notPersisted,
  });
}

/** Seats that pass at about this time, the nearest to it first. Null is now. */
export function useSeatSuggestions(journey: Journey, at: string | null): MatchedRide[] {
  const query = { ...toQuery(journey), at: at ?? undefined };
  const suggestions = useQuery({
    ...notPersisted,
    queryKey: ['seat-suggestions', query],
    queryFn: () => api.suggestSeats(query),
  });
  return suggestions.data?.items ?? [];
}

/** With a journey, the ride comes with how that journey fits it. */
export function useRide(id: string, journey?: Journey): UseQueryResult<CarpoolRide> {
  const query = { id, ...(journey && toQuery(journey)) };
  return useQuery({
    ...(journey && notPersisted),
    queryKey: ['ride', query],
    queryFn: () => api.getRide(query),
  });
}

/** Lets a ride from a list open at once. */
export function setMatchedRide(ride: MatchedRide, journey: Journey): void {
  queryClient.setQueryData(['ride', { id: ride.id, ...toQuery(journey) }], ride);
}

/** Every booking on a ride for its host, and their own for anyone else. */
export function useRideBookings(id: string): UseQueryResult<Booking[]> {
  return useQuery({
    queryKey: ['ride-bookings', id],
    queryFn: () => api.listRideBookings({ id }),
    select: (page) => page.items,
  });
}

/** What the car's trace says so far about each live booking. */
export function useSeatVerdicts(
  rideId: string,
  beforeAsking?: () => Promise<void>,
): UseQueryResult<LiveSeatVerdict[]> {
  return useQuery({
    ...notPersisted,
    // An answer from a few kilometres back would name the wrong people.
    gcTime: 0,
    // No event says that the car has come by, so ask again until it has.
    refetchInterval: ({ state }) =>
      state.data?.items.every(({ hasComeBy }) => hasComeBy) ? false : LIVE_TRIP_POLL_MS,
    queryKey: ['seat-verdicts', rideId],
    queryFn: async () => {
      await beforeAsking?.();
      return api.listSeatVerdicts({ id: rideId });
    },
    select: (page) => page.items,
  });
}

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({ queryKey: ['booking', id], queryFn: () => api.getBooking({ id }) });
}

/** Shows a booking that the server has just made, without waiting for a refetch. */
export function setBooking(booking: Booking, ride: CarpoolRide): void {
  queryClient.setQueryData(['booking', booking.id], booking);
  queryClient.setQueryData(['ride', { id: ride.id }], ride);
}

/** With a ride, only the alerts that it fits. */
export function useRideAlerts(rideId?: string): UseQueryResult<RideAlert[]> {
  return useQuery({
    queryKey: ['ride-alerts', { rideId }],
    queryFn: () => api.listRideAlerts({ rideId }),
    select: (page) => page.items,
  });
}

/** What a taxi would cost instead. The Quote screen asks again before anything is booked. */
export function useTaxiFares(
  { origin, destination }: Journey,
  scheduledAt: string | null,
): Quote['fares'] {
  const stops = [origin, destination];
  const quote = useQuery({
    ...notPersisted,
    staleTime: 'static',
    queryKey: ['taxi-fares', stops, scheduledAt],
    queryFn: () => api.createQuote({ stops, scheduledAt }),
  });
  return quote.data?.fares ?? [];
}
