import type { LatLon, RouteLine } from '@humraah/contract';
import type { Logger } from 'pino';
import { measureApproaches, type Approach } from './approaches';
import { assembleRoute } from './assemble-route';
import { chooseLegs } from './choose-legs';
import { routeProbe } from './probe';
import { findRoadside, locateStops, type LocatedStop } from './roadside';
import type { Route, RouteOptions, RouteStop, Stretch } from './route';
import { findStoppable, findStoppableAlong } from './stoppable';
import { readStreets, type Street } from './streets/read-streets';
import type { StreetTile } from './streets/tile-grid';
import { openTilesInService } from './tiles-in-service';

export type { Route, RouteLeg, RouteOptions, RouteStop } from './route';

export interface RoadMap {
  /**
   * Finds the route through the stops. It refuses with `outside_service_area`, naming the stop, or
   * with `no_route`.
   */
  route(stops: RouteStop[], options: RouteOptions): Promise<Route>;
  /** Finds the road at each stop. Pass the result to `route`, which then skips that work. */
  locateStops(stops: RouteStop[]): Promise<LocatedStop[]>;
  /** Finds the nearest place where a car may stop, or null if there is none within 2 km. */
  findRoadside(point: LatLon): Promise<LatLon | null>;
  /** Finds the stretches of a stored line on which a car may stop. It is too slow for a request. */
  findStoppableAlong(line: RouteLine): Promise<Stretch[]>;
  /** Whether a car may stop within 2 km. */
  isServed(point: LatLon): Promise<boolean>;
  /** Measures each car's drive to a target. It gives null for no road, or if the router is busy. */
  measureApproaches(cars: LatLon[], target: LatLon, departAt: Date): Promise<(Approach | null)[]>;
  /** Reads the streets that are worth drawing at a tile's zoom. */
  readStreets(tile: StreetTile): Promise<Street[]>;
  /** Names the import that is in service. */
  version(): Promise<string>;
  /** Throws unless the map can route, and its tiles were whole when they were last checked. */
  check(): Promise<void>;
}

/**
 * Opens the map in a folder, and throws if a tile is missing or damaged. Each call looks up the
 * tiles in service, so an import takes effect without a restart.
 */
export async function openRoadMap(mapDir: string, log?: Logger): Promise<RoadMap> {
  const tiles = await openTilesInService(mapDir, log);
  const roadMap: RoadMap = {
    async route(stops: RouteStop[], options: RouteOptions): Promise<Route> {
      const current = await tiles.current();
      const legs = await chooseLegs(current, stops, options);
      const route = assembleRoute(stops, legs, options);
      if (!options.withStoppable) return route;
      return { ...route, stoppable: await findStoppable(current, route, legs) };
    },
    locateStops: async (stops) => locateStops(await tiles.current(), stops),
    async findRoadside(point: LatLon): Promise<LatLon | null> {
      return findRoadside(await tiles.current(), point);
    },
    findStoppableAlong: async (line) => findStoppableAlong(await tiles.current(), line),
    async isServed(point: LatLon): Promise<boolean> {
      return (await roadMap.findRoadside(point)) !== null;
    },
    measureApproaches: async (...args) => measureApproaches((await tiles.current()).dir, ...args),
    readStreets: async (tile) => readStreets((await tiles.current()).dir, tile),
    version: async () => (await tiles.current()).dir,
    async check(): Promise<void> {
      tiles.startCheck();
      await routeProbe((await tiles.current()).dir);
    },
  };
  await roadMap.check();
  return roadMap;
}
