import type { Place } from '@humraah/contract';

import { createRecents } from './create-recents';
import { isSamePlace } from './recent-places-store';

type Journey = Record<'origin' | 'destination', Place>;

export function isSameJourney(one: Journey, other: Journey): boolean {
  return isSamePlace(one.origin, other.origin) && isSamePlace(one.destination, other.destination);
}

/** Kept without their dates, so that yesterday's search is today's commute. */
export const {
  useItems: useRecentSearches,
  remember: rememberSearch,
  forget: forgetRecentSearches,
} = createRecents<Journey & { seats: number }>({
  storageKey: 'recent-carpool-searches',
  limit: 4,
  isSame: isSameJourney,
});
