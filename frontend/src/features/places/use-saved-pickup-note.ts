import { distanceM, type LatLon } from '@humraah/contract';

import { useSavedPlaces } from '@/api/places';

/** A phone that is indoors at a saved place reports a position about this near to it. */
const AT_SAVED_PLACE_M = 50;

/** Returns the flat or gate line of the saved place that a pickup is at, or an empty string. */
export function useSavedPickupNote(pickup: LatLon | undefined): string {
  const saved = useSavedPlaces().data ?? [];
  if (!pickup) return '';

  const [nearest] = saved
    .filter(({ place }) => distanceM(place, pickup) <= AT_SAVED_PLACE_M)
    .sort((a, b) => distanceM(a.place, pickup) - distanceM(b.place, pickup));
  return nearest?.pickupNote ?? '';
}
