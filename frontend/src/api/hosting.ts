import type {
  Booking,
  CarpoolRide,
  FollowingRides,
  InputOf,
  Place,
  PublicUser,
  RidePlan,
  RideSeries,
  WayBack,
} from '@humraah/contract';
import {
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import { api } from './api';
import { pagedQuery, type PagedList } from './paged-query';
import { notPersisted, queryClient } from './query-client';
import { carpoolKeys, hostingKeys } from './query-keys';

export type RidesWhen = InputOf<'listOfferedRides'>['when'];

export function useOfferedRides(when: RidesWhen): PagedList<CarpoolRide> {
  return useInfiniteQuery(
    pagedQuery([...hostingKeys.offeredRides, when], (cursor) =>
      api.listOfferedRides({ when, cursor }),
    ),
  );
}

export function useRideSeries(): UseQueryResult<RideSeries[]> {
  return useQuery({
    queryKey: hostingKeys.series,
    queryFn: () => api.listRideSeries(),
    select: (page) => page.items,
  });
}

/** Counts what follows a ride in its series. A single ride asks for nothing. */
export function useFollowingRides(ride: CarpoolRide | undefined): UseQueryResult<FollowingRides> {
  return useQuery({
    ...notPersisted,
    queryKey: [...hostingKeys.followingRides, ride?.id],
    queryFn: ride?.seriesId ? () => api.countFollowingRides({ id: ride.id }) : skipToken,
  });
}

export function useSeatRequests(): UseQueryResult<Booking[]> {
  return useQuery({
    queryKey: hostingKeys.seatRequests,
    queryFn: () => api.listSeatRequests(),
    select: (page) => page.items,
  });
}

export function useRegulars(): UseQueryResult<PublicUser[]> {
  return useQuery({
    queryKey: hostingKeys.regulars,
    queryFn: () => api.listRegulars(),
    select: (page) => page.items,
  });
}

export function useWayBack(tripId: string): UseQueryResult<WayBack> {
  return useQuery({
    ...notPersisted,
    staleTime: 'static',
    queryKey: [...hostingKeys.wayBack, tripId],
    queryFn: () => api.getWayBack({ id: tripId }),
  });
}

interface DraftRoute {
  stops: (Place | null)[];
  departAt: string;
}

function planKey({ stops, departAt }: DraftRoute): QueryKey {
  return [...hostingKeys.plan, stops, departAt];
}

/** Waits until every stop is chosen. The last plan stands in while the next one loads. */
export function useRidePlan(
  route: DraftRoute,
  { isWanted = true }: { isWanted?: boolean } = {},
): UseQueryResult<RidePlan> {
  const stops = route.stops.filter((stop) => stop !== null);
  return useQuery({
    ...notPersisted,
    staleTime: 'static',
    enabled: isWanted && !route.stops.includes(null),
    placeholderData: keepPreviousData,
    queryKey: planKey(route),
    queryFn: () => api.planRide({ stops, departAt: route.departAt }),
  });
}

/** The plan of exactly this route, if it has loaded. */
export function readRidePlan(route: DraftRoute): RidePlan | undefined {
  return queryClient.getQueryData(planKey(route));
}

/** Shows a ride that is already at hand, without waiting for a refetch. */
export function setHostedRide(ride: CarpoolRide): void {
  queryClient.setQueryData([...carpoolKeys.ride, { id: ride.id }], ride);
}
