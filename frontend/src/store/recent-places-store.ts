import { distanceM, type Place } from '@humraah/contract';
import { create } from 'zustand';

import { device } from '../device/current';
import { onSignOut, whileSignedIn } from './session-store';

const STORAGE_KEY = 'recent-places';
const MAX_RECENT_PLACES = 8;
const SAME_PLACE_WITHIN_M = 100;

/** Newest first. They stay on this phone, and go when the account signs out. */
export const useRecentPlaces = create<{ places: Place[] }>(() => ({ places: [] }));

whileSignedIn(() => {
  let isSameSession = true;
  void device()
    .storage.getItem(STORAGE_KEY)
    .then((stored) => {
      if (stored && isSameSession) useRecentPlaces.setState({ places: JSON.parse(stored) });
    });
  return () => {
    isSameSession = false;
  };
});

onSignOut(forgetRecentPlaces);

export function isSamePlace(one: Place, other: Place): boolean {
  return one.label === other.label && distanceM(one, other) < SAME_PLACE_WITHIN_M;
}

export function rememberPlace(place: Place): void {
  const others = useRecentPlaces.getState().places.filter((old) => !isSamePlace(old, place));
  const places = [place, ...others].slice(0, MAX_RECENT_PLACES);
  useRecentPlaces.setState({ places });
  void device().storage.setItem(STORAGE_KEY, JSON.stringify(places));
}

export function forgetRecentPlaces(): Promise<void> {
  useRecentPlaces.setState({ places: [] });
  return device().storage.removeItem(STORAGE_KEY);
}
