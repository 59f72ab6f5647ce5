import { distanceM, type Place } from '@humraah/contract';

import { createRecents } from './create-recents';

const SAME_PLACE_WITHIN_M = 100;

export const {
  useItems: useRecentPlaces,
  remember: rememberPlace,
  forget: forgetRecentPlaces,
} = createRecents({ storageKey: 'recent-places', limit: 8, isSame: isSamePlace });

export function isSamePlace(one: Place, other: Place): boolean {
  return one.label === other.label && distanceM(one, other) < SAME_PLACE_WITHIN_M;
}
