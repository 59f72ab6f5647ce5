import { distanceM, meetingPoint, type LatLon, type Place } from '@humraah/contract';
import type { RouteLeg, RouteStop } from '../../map/road-map';

/** A stop's pin can lie in a park or a campus, so a car is also at it at its roadside point. */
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

/** A trip that the first release stored has no roadside points, so its pins stand in for them. */
export function listRoadsidePoints(trip: { stops: Place[]; legs: RouteLeg[] }): LatLon[] {
  return toStopPoints(trip).map(({ place: { lat, lon }, roadside }) => roadside ?? { lat, lon });
}

/** Returns the point to which a car is routed for a stop. */
export function toRouteStop({ place, roadside }: StopPoint): RouteStop {
  const { lat, lon } = meetingPoint(place, roadside);
  return { lat, lon, role: 'roadside' };
}
