import type { LatLon } from '@humraah/contract';
import { Refusal } from '../refusal/refusal';
import { measureApproaches, type Approach } from './approaches';
import { assembleRoute } from './assemble-route';
import { findTilesInService } from './map-dir';
import { routeProbe } from './probe';
import type { Route, RouteOptions, RouteStop } from './route';
import { findLegs, findRoadNear } from './valhalla';

export type { Route, RouteLeg, RouteOptions, RouteStop } from './route';

export interface RoadMap {
  /**
   * Finds the route through the stops. It refuses with `outside_service_area`, naming the stop, or
   * with `no_route`.
   */
  route(stops: RouteStop[], options: RouteOptions): Promise<Route>;
  /** Whether a road lies within 2 km. */
  isServed(point: LatLon): Promise<boolean>;
  /** Measures each car's drive to a target. It gives null for no road, or if the router is busy. */
  measureApproaches(cars: LatLon[], target: LatLon, departAt: Date): Promise<(Approach | null)[]>;
  /** Throws unless the map can route. */
  check(): Promise<void>;
}

/**
 * Opens the map in a folder. Each call looks up the tiles in service, so an import takes effect
 * without a restart.
 */
export async function openRoadMap(mapDir: string): Promise<RoadMap> {
  const roadMap: RoadMap = {
    async route(stops: RouteStop[], options: RouteOptions): Promise<Route> {
      const legs = await findLegs(findTilesInService(mapDir), stops, options);
      if (!legs) throw await explainNoRoute(roadMap, stops);
      return assembleRoute(stops, legs, options);
    },
    async isServed(point: LatLon): Promise<boolean> {
      return (await findRoadNear(findTilesInService(mapDir), point)) !== null;
    },
    measureApproaches: (...args) => measureApproaches(findTilesInService(mapDir), ...args),
    async check(): Promise<void> {
      await routeProbe(findTilesInService(mapDir));
    },
  };
  await roadMap.check();
  return roadMap;
}

async function explainNoRoute(roadMap: RoadMap, stops: RouteStop[]): Promise<Refusal> {
  for (const stop of stops) {
    if (await roadMap.isServed(stop)) continue;
    const label = stop.label || `${stop.lat.toFixed(4)}, ${stop.lon.toFixed(4)}`;
    return new Refusal('outside_service_area', { stop: label });
  }
  return new Refusal('no_route');
}
