import type { Rules } from './rules';

/** The map has no toll prices and misses many toll roads, so any long trip may have tolls too. */
export function mayHaveTolls(
  rules: Rules,
  route: { hasTolls: boolean; distanceM: number },
): boolean {
  return route.hasTolls || route.distanceM > rules.tolls.onAnyTripOverM;
}
