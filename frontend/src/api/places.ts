import {
  distanceM,
  type LatLon,
  type Place,
  type PlaceMatch,
  type SavedPlace,
} from '@humraah/contract';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { notPersisted } from './query-client';
import { placeKeys } from './query-keys';

/** Within this distance of the last named position, its name is shown while the new one loads. */
const SAME_NAME_WITHIN_M = 100;

export interface NamedPosition {
  place: Place;
  isServed: boolean;
}

/** Each text is a query of its own, so a slow answer to an earlier one can never replace a later. */
export function usePlaceMatches(q: string, near?: LatLon): UseQueryResult<PlaceMatch[]> {
  const input = { q, lat: near?.lat, lon: near?.lon };
  return useQuery({
    ...notPersisted,
    queryKey: [...placeKeys.matches, input],
    queryFn: async () => (await api.searchPlaces(input)).items,
    staleTime: 'static',
    placeholderData: keepPreviousData,
  });
}

export function useNamedPosition(position: LatLon | undefined): UseQueryResult<NamedPosition> {
  return useQuery<NamedPosition>({
    ...notPersisted,
    queryKey: [...placeKeys.atPosition, position],
    queryFn: position ? () => namePosition(position) : skipToken,
    staleTime: 'static',
    placeholderData: (last) =>
      last && position && distanceM(last.place, position) < SAME_NAME_WITHIN_M
        ? { ...last, place: { ...last.place, lat: position.lat, lon: position.lon } }
        : undefined,
  });
}

export function useSavedPlaces(): UseQueryResult<SavedPlace[]> {
  return useQuery({
    queryKey: placeKeys.saved,
    queryFn: async () => (await api.listSavedPlaces()).items,
  });
}

async function namePosition({ lat, lon }: LatLon): Promise<NamedPosition> {
  const { isServed, ...place } = await api.reversePlace({ lat, lon });
  return { place, isServed };
}
