import { distanceM, type LatLon, type Place } from '@humraah/contract';
import type { RouteLeg } from '../../map/road-map';

/**
 * A stop's pin can lie in a park or a campus, so a car is also at it where its route meets the
 * road.
 */
export interface StopPoint {
  place: Place;
  roadside?: LatLon;
}

export function toStopPoints({ stops, legs }: { stops: Place[]; legs: RouteLeg[] }): StopPoint[] {
  return stops.map((place, idx) => ({
    place,
    roadside: idx === 0 ? legs[0]?.road?.from : legs[idx - 1]?.road?.to,
  }));
}

export function distanceToStopM({ place, roadside }: StopPoint, position: LatLon): number {
  return Math.min(distanceM(position, place), roadside ? distanceM(position, roadside) : Infinity);
}
