import { locateOnLine, type RouteLine } from '@humraah/contract';
import type { StoredPlace } from '../../dao/place-dao';
import type { Stretch } from '../../map/route';
import { locateStoppable } from './where-to-stop';

export interface Stop extends StoredPlace {
  alongM: number;
  offM: number;
  /** If false, the stop is at the town's centre, and the car has to leave its route for it. */
  isOnRoute: boolean;
}

const MAX_STOPS = 8;
export const CITY_ROUTE_M = 60_000;
const MIN_GAP_M = 1500;

/**
 * Returns how far from a place a route may be and still count as passing it. Cities and towns get
 * more room, because highways bypass them.
 */
function maxOffRouteM({ kind }: StoredPlace, routeM: number): number {
  if (routeM <= CITY_ROUTE_M || kind === 'locality') return 1200;
  return kind === 'city' ? 6000 : 3000;
}

/**
 * Chooses the best-known settlements that a route passes, spaced apart from each other and from the
 * route's ends.
 */
export function chooseStops(
  line: RouteLine,
  settlements: StoredPlace[],
  stoppable?: Stretch[],
): Stop[] {
  const routeM = line.at(-1)?.alongM ?? 0;
  const gapM = Math.max(MIN_GAP_M, routeM / (MAX_STOPS * 2));

  const passed = settlements
    .map((place) => placeStop(line, place, stoppable))
    .filter((stop) => stop.offM <= maxOffRouteM(stop, routeM))
    .filter(({ isOnRoute, kind }) => isOnRoute || (kind !== 'locality' && routeM > CITY_ROUTE_M))
    .filter(({ alongM }) => alongM >= gapM && alongM <= routeM - gapM)
    // A ride across town is inside the city throughout, so the city is not offered as a stop.
    .filter(({ kind }) => kind !== 'city' || routeM > CITY_ROUTE_M)
    .sort((a, b) => scoreStop(b, routeM) - scoreStop(a, routeM));

  const stops: Stop[] = [];
  for (const stop of passed) {
    if (stops.every(({ alongM }) => Math.abs(alongM - stop.alongM) >= gapM)) stops.push(stop);
  }
  return stops.slice(0, MAX_STOPS).sort((a, b) => a.alongM - b.alongM);
}

/** Puts a stop on the route itself, so that it needs no detour, if a car may stop near enough. */
function placeStop(line: RouteLine, place: StoredPlace, stoppable?: Stretch[]): Stop {
  const kerb = locateStoppable({ line, stoppable }, place);
  return kerb && kerb.offM <= maxOffRouteM(place, line.at(-1)?.alongM ?? 0)
    ? { ...place, ...kerb, isOnRoute: true }
    : { ...locateOnLine(line, place), ...place, isOnRoute: false };
}

/**
 * Scores a stop by its importance, with ties going to the one nearer the route. On a route between
 * cities, any town beats a locality.
 */
function scoreStop(stop: Stop, routeM: number): number {
  const isSecondChoice = stop.kind === 'locality' && routeM > CITY_ROUTE_M;
  return (isSecondChoice ? 0 : stop.importance) - (0.05 * stop.offM) / maxOffRouteM(stop, routeM);
}
