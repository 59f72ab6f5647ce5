import type { Place, SavedPlace } from '@humraah/contract';

import { useSavedPlaces } from '@/api/places';
import { isSameNamedPlace, useRecentPlaces } from '@/store/recent-places-store';

/** Returns the saved places, and the recent ones that are not among them. */
export function useKnownPlaces(): { saved: SavedPlace[]; recent: Place[] } {
  const saved = useSavedPlaces().data ?? [];
  const recent = useRecentPlaces().filter(
    (visited) => !saved.some(({ place }) => isSameNamedPlace(place, visited)),
  );
  return { saved, recent };
}
