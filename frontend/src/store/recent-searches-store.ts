import { isSameNamedPlace } from './recent-places-store';
import { accountStorage } from './storage';
import type { RecentSearch } from './stored-shapes';
import { createStoredValue, useStoredValue } from './stored-value';

const MAX_SEARCHES = 4;

type Journey = Pick<RecentSearch, 'origin' | 'destination'>;

/** Carpool searches are kept without their dates, so that yesterday's can be repeated today. */
export const recentSearches = createStoredValue(accountStorage, 'recent-carpool-searches', []);

export function useRecentSearches(): RecentSearch[] {
  return useStoredValue(recentSearches);
}

export function rememberSearch(search: RecentSearch): void {
  const others = recentSearches.get().filter((other) => !isSameJourney(other, search));
  void recentSearches.set([search, ...others].slice(0, MAX_SEARCHES));
}

export function forgetRecentSearches(): Promise<void> {
  return recentSearches.reset();
}

export function isSameJourney(one: Journey, other: Journey): boolean {
  return (
    isSameNamedPlace(one.origin, other.origin) &&
    isSameNamedPlace(one.destination, other.destination)
  );
}
