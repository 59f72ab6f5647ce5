import type { CarpoolRide, InputOf, Place, RidePlan } from '@humraah/contract';
import {
  keepPreviousData,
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

interface DraftRoute {
  stops: (Place | null)[];
  departAt: string;
}

function planKey({ stops, departAt }: DraftRoute): QueryKey {
  return [...hostingKeys.plan, stops, departAt];
}

/** Waits until every stop is chosen. The last plan stands in while the next one loads. */
export function useRidePlan(route: DraftRoute): UseQueryResult<RidePlan> {
  const stops = route.stops.filter((stop) => stop !== null);
  return useQuery({
    ...notPersisted,
    staleTime: 'static',
    enabled: !route.stops.includes(null),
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
