import { distanceM, type Place } from '@humraah/contract';

import { accountStorage } from './storage';
import { createStoredValue, useStoredValue } from './stored-value';

const MAX_PLACES = 8;
const SAME_PLACE_WITHIN_M = 100;

/** Holds the places that the user chose lately, newest first. */
export const recentPlaces = createStoredValue(accountStorage, 'recent-places', []);

export function useRecentPlaces(): Place[] {
  return useStoredValue(recentPlaces);
}

export function rememberPlace(place: Place): void {
  const others = recentPlaces.get().filter((other) => !isSameNamedPlace(other, place));
  void recentPlaces.set([place, ...others].slice(0, MAX_PLACES));
}

export function forgetRecentPlaces(): Promise<void> {
  return recentPlaces.reset();
}

export function isSameNamedPlace(one: Place, other: Place): boolean {
  return one.label === other.label && distanceM(one, other) < SAME_PLACE_WITHIN_M;
}
