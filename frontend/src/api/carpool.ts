import {
  MAX_TAXI_FARE_TIMES,
  type Booking,
  type CarpoolRide,
  type HostProfile,
  type InputOf,
  type LiveSeatVerdict,
  type MatchedRide,
  type OtherRideDays,
  type Place,
  type Quote,
  type RideAlert,
} from '@humraah/contract';
import {
  partialMatchKey,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './api';
import { CARPOOL_KEYS } from './key-groups';
import { pagedQuery, type PagedList } from './paged-query';
import { LIVE_TRIP_POLL_MS, notPersisted, queryClient, refreshKeys } from './query-client';
import { carpoolKeys } from './query-keys';

/** Where a passenger is going, which may be only a part of a ride. */
export interface Journey {
  origin: Place;
  destination: Place;
}

export interface RideSearch extends Journey {
  /** A day in India, such as `2027-03-12`. */
  date: string;
  seats: number;
  womenOnly?: boolean;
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

function toSearchQuery(search: RideSearch): InputOf<'searchOtherDays'> {
  const { date, seats, womenOnly } = search;
  return { ...toQuery(search), date, seats, only: womenOnly ? 'women' : undefined };
}

/** The rides come with no taxi fare, so that they show sooner. `useWithTaxiFares` adds it. */
export function useRideSearch(search: RideSearch): PagedList<MatchedRide> {
  const query = toSearchQuery(search);
  return useInfiniteQuery({
    ...pagedQuery([...carpoolKeys.search, query], (cursor) =>
      api.searchRides({ ...query, cursor, taxiFares: 'skip' }),
    ),
    ...notPersisted,
  });
}

/** Loads a Mini's fare at each ride's boarding time, and returns a function that adds it to a ride. */
export function useWithTaxiFares(
  { origin, destination }: Journey,
  rides: MatchedRide[],
): (ride: MatchedRide) => MatchedRide {
  const times = [...new Set(rides.map(({ match }) => match.boardAt))].slice(-MAX_TAXI_FARE_TIMES);
  const journeyKey = [...carpoolKeys.taxiComparison, toQuery({ origin, destination })];
  const fares = useQuery({
    ...notPersisted,
    staleTime: 'static',
    enabled: times.length > 0,
    queryKey: [...journeyKey, times],
    queryFn: () => api.compareTaxi({ origin, destination, times }),
    // The fares on screen stay while those of the next page load, but not for another journey.
    placeholderData: (previous, query) =>
      query && partialMatchKey(query.queryKey, journeyKey) ? previous : undefined,
  });
  return (ride) => {
    const fare = fares.data?.items.find(({ at }) => at === ride.match.boardAt);
    return fare ? { ...ride, match: { ...ride.match, taxiFarePaise: fare.taxiFarePaise } } : ride;
  };
}

export function useOtherRideDays(search: RideSearch): UseQueryResult<OtherRideDays> {
  const query = toSearchQuery(search);
  return useQuery({
    ...notPersisted,
    queryKey: [...carpoolKeys.otherDays, query],
    queryFn: () => api.searchOtherDays(query),
  });
}

/** Lists rides that pass at about the time `at`, the closest first. A null time means now. */
export function useSeatSuggestions(journey: Journey, at: string | null): MatchedRide[] {
  const query = { ...toQuery(journey), at: at ?? undefined };
  const suggestions = useQuery({
    ...notPersisted,
    queryKey: [...carpoolKeys.suggestions, query],
    queryFn: () => api.suggestSeats(query),
  });
  return suggestions.data?.items ?? [];
}

/** Given a journey, the reply also says where that journey joins and leaves the ride. */
export function useRide(id: string | undefined, journey?: Journey): UseQueryResult<CarpoolRide> {
  const query = journey && toQuery(journey);
  return useQuery({
    ...(journey && notPersisted),
    queryKey: [...carpoolKeys.ride, { id, ...query }],
    queryFn: id === undefined ? skipToken : () => api.getRide({ id, ...query }),
  });
}

export function useHostProfile(rideId: string): UseQueryResult<HostProfile> {
  return useQuery({
    ...notPersisted,
    queryKey: [...carpoolKeys.hostProfile, rideId],
    queryFn: () => api.getHostProfile({ id: rideId }),
  });
}

/** Caches a ride from the search results, so that its screen opens without loading. */
export function setMatchedRide(ride: MatchedRide, journey: Journey): void {
  queryClient.setQueryData([...carpoolKeys.ride, { id: ride.id, ...toQuery(journey) }], ride);
}

/** The host gets every booking on the ride. Anyone else gets only their own. */
export function useRideBookings(id: string): UseQueryResult<Booking[]> {
  return useQuery({
    queryKey: [...carpoolKeys.rideBookings, id],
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
    queryKey: [...carpoolKeys.seatVerdicts, rideId],
    queryFn: async () => {
      await beforeAsking?.();
      return api.listSeatVerdicts({ id: rideId });
    },
    select: (page) => page.items,
  });
}

export function refreshCarpool(): Promise<void> {
  return refreshKeys(CARPOOL_KEYS);
}

export function useBooking(id: string): UseQueryResult<Booking> {
  return useQuery({
    queryKey: [...carpoolKeys.booking, id],
    queryFn: () => api.getBooking({ id }),
  });
}

/** Shows a booking that the server has just made, without waiting for a refetch. */
export function setBooking(booking: Booking, ride: CarpoolRide): void {
  queryClient.setQueryData([...carpoolKeys.booking, booking.id], booking);
  queryClient.setQueryData([...carpoolKeys.ride, { id: ride.id }], ride);
}

/** Given a ride, this lists only the alerts that the ride matches. */
export function useRideAlerts(rideId?: string): UseQueryResult<RideAlert[]> {
  return useQuery({
    queryKey: [...carpoolKeys.alerts, { rideId }],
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
    queryKey: [...carpoolKeys.taxiFares, stops, scheduledAt],
    queryFn: () => api.createQuote({ stops, scheduledAt }),
  });
  return quote.data?.fares ?? [];
}
