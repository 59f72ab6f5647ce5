import type { Place } from '@humraah/contract';
import { useEffect } from 'react';

import { useCurrentLocation } from '@/features/places/use-current-location';
import { isSameNamedPlace } from '@/store/recent-places-store';
import type { SearchForm } from './use-carpool-search';

interface SearchOrigin {
  origin: Place | undefined;
  isLocating: boolean;
}

/**
 * Starts the journey at the phone's position unless the user has chosen a start. It is kept apart
 * from the screen's hook so that the phone is not located while results are shown.
 */
export function useSearchOrigin(form: SearchForm): SearchOrigin {
  const { status, place: here } = useCurrentLocation();
  const { destination, change } = form;
  // After a swap, the phone's position is the journey's end and no longer its start.
  const isGoingHere = here && destination && isSameNamedPlace(here, destination);
  const origin = form.origin ?? (isGoingHere ? undefined : here);

  // The position may be found only after the destination has been chosen.
  useEffect(() => {
    if (origin && destination) change({ origin });
  }, [origin, destination, change]);

  return { origin, isLocating: status === 'locating' };
}
