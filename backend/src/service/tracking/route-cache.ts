import { LRUCache } from 'lru-cache';
import type { TrackedTrip } from '../../dao/tracked-trip-dao';
import type { LiveRoute } from './live-route';
import type { PlannedRoute } from './planned-route';

const MAX_ROUTES = 20_000;
/** A point takes about 100 bytes. */
const MAX_POINTS = 1_000_000;
/** A server is not told when a trip ends, so it drops a route that has been unused for this long. */
const UNUSED_MS = 300_000;

/** One server keeps these between pings. A lost entry is loaded or routed again. */
export interface RouteCache {
  /** Never call this in a transaction: it may wait for a second connection from a full pool. */
  getPlanned(trip: TrackedTrip): Promise<PlannedRoute>;
  /** Holds the route that each car is following, for as long as its planned route is kept. */
  live: WeakMap<PlannedRoute, LiveRoute>;
  /** Holds the routing calls in flight, so that a car has one at a time. */
  rerouting: Map<PlannedRoute, Promise<unknown>>;
  /** Holds whether little road is left from a position to a trip's pickup. */
  nearPickup: LRUCache<string, boolean>;
  /** Returns whether any route was dropped. */
  dropUnused(): boolean;
}

export function createRouteCache(
  load: (trip: TrackedTrip) => Promise<PlannedRoute>,
  unusedMs: number = UNUSED_MS,
): RouteCache {
  const planned = new LRUCache<string, PlannedRoute, TrackedTrip>({
    max: MAX_ROUTES,
    maxSize: MAX_POINTS,
    sizeCalculation: ({ line }) => line.length,
    ttl: unusedMs,
    updateAgeOnGet: true,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: trip }) => load(trip),
  });
  return {
    getPlanned: (trip) => planned.forceFetch(routeKeyOf(trip), { context: trip }),
    live: new WeakMap(),
    rerouting: new Map(),
    nearPickup: new LRUCache({ max: 100_000 }),
    dropUnused: () => planned.purgeStale(),
  };
}

/** A new route or a new driver makes a new key, so no server has to be told to drop an entry. */
function routeKeyOf({ tripId, routeVersion, driverId }: TrackedTrip): string {
  return `${tripId}:${routeVersion}:${driverId}`;
}
