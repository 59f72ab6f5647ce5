import { distanceM, type Demand, type LatLon } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';

import { useDemand } from '@/api/driver';
import { useOwnPosition } from '@/features/tracking';
import { useIsInFront } from '@/hooks/use-is-in-front';

export interface NearbyDemand extends Demand {
  awayM: number;
}

export interface DemandAroundCar {
  query: UseQueryResult<Demand[]>;
  position: LatLon | null;
  /** The nearest area comes first. */
  demand: NearbyDemand[];
}

export function useNearbyDemand(): DemandAroundCar {
  const position = useOwnPosition();
  const query = useDemand(position, useIsInFront());
  const demand = (query.data ?? [])
    .map((area) => ({ ...area, awayM: distanceM(position ?? area, area) }))
    .sort((a, b) => a.awayM - b.awayM);
  return { query, position, demand };
}
