// Home stays mounted under every other screen, so its queries run only while `isWanted` is true.
import type {
  LatLon,
  NearbyCar,
  SavedPlace,
  SavedPlaceFare,
  VehicleClass,
} from '@humraah/contract';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { api } from './api';
import { notPersisted } from './query-client';
import { taxiKeys } from './query-keys';

const CARS_REFRESH_MS = 20_000;
const FARES_REFRESH_MS = 5 * 60_000;

export function useNearbyCars(position: LatLon | undefined, isWanted: boolean): NearbyCar[] {
  const { data, isError } = useQuery({
    ...notPersisted,
    queryKey: [...taxiKeys.nearbyCars, position],
    queryFn: position ? () => api.listNearbyCars(position) : skipToken,
    enabled: isWanted,
    staleTime: CARS_REFRESH_MS,
    refetchInterval: CARS_REFRESH_MS,
    placeholderData: keepPreviousData,
  });
  // Cars that cannot be refreshed may have driven off, so they are not shown.
  return data && position && isWanted && !isError ? data.items : [];
}

interface FareInput {
  pickup: LatLon | undefined;
  homeAndWork: SavedPlace[];
  vehicleClass: VehicleClass;
  scheduledAt: string | undefined;
}

export function useSavedPlaceFares(input: FareInput, isWanted: boolean): SavedPlaceFare[] {
  const { pickup, homeAndWork, ...choices } = input;
  const { data, isError } = useQuery({
    ...notPersisted,
    queryKey: [...taxiKeys.savedPlaceFares, input],
    queryFn: pickup ? () => api.listSavedPlaceFares({ ...pickup, ...choices }) : skipToken,
    enabled: isWanted && homeAndWork.length > 0,
    staleTime: FARES_REFRESH_MS,
    refetchInterval: FARES_REFRESH_MS,
  });
  return data && !isError ? data.items : [];
}
