import { distanceM, type Place } from '@humraah/contract';

import type { RideDraft } from '@/store/stored-shapes';

export function insertStop(
  stops: RideDraft['stops'],
  idx: number,
  place: Place,
): RideDraft['stops'] {
  return [...stops.slice(0, idx), place, ...stops.slice(idx)];
}

/** Returns the index at which a new stop adds the shortest straight-line detour. */
export function findBestStopIdx(stops: Place[], place: Place): number {
  const detoursM = stops.map((to, idx) => {
    const from = stops[idx - 1];
    return from ? distanceM(from, place) + distanceM(place, to) - distanceM(from, to) : Infinity;
  });
  return detoursM.indexOf(Math.min(...detoursM));
}

/** Returns a stop's number on the whole route, on which the start is 0. */
export function numberOfStop(route: Place[], { lat, lon }: Place): number {
  return route.findIndex((stop, idx) => idx > 0 && stop.lat === lat && stop.lon === lon);
}
