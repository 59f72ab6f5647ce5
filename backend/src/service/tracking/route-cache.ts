import type { RouteLine } from '@humraah/contract';
import { LRUCache } from 'lru-cache';
import type { TrackedTrip } from '../../dao/tracked-trip-dao';
import type { LiveRoute } from './live-route';
import type { PlannedRoute } from './planned-route';

/** Each cache holds at most this many routes, and this many points of about 100 bytes each. */
const LIMITS = {
  max: 20_000,
  maxSize: 1_000_000,
  sizeCalculation: ({ line }: { line: RouteLine }): number => line.length,
};

/** One server keeps these between pings. A lost entry is loaded or routed again. */
export interface RouteCache {
  /** Never call this in a transaction: it may wait for a second connection from a full pool. */
  getPlanned(trip: TrackedTrip): Promise<PlannedRoute>;
  /** Holds the route that each car is following, by `routeKeyOf`. */
  live: LRUCache<string, LiveRoute>;
  /** Holds the routing calls in flight, by `routeKeyOf`, so that a car has one at a time. */
  rerouting: Map<string, Promise<unknown>>;
  /** Holds whether little road is left from a position to a trip's pickup. */
  nearPickup: LRUCache<string, boolean>;
}

export function createRouteCache(load: (trip: TrackedTrip) => Promise<PlannedRoute>): RouteCache {
  const planned = new LRUCache<string, PlannedRoute, TrackedTrip>({
    ...LIMITS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: trip }) => load(trip),
  });
  return {
    getPlanned: (trip) => planned.forceFetch(routeKeyOf(trip), { context: trip }),
    live: new LRUCache<string, LiveRoute>(LIMITS),
    rerouting: new Map(),
    nearPickup: new LRUCache({ max: 100_000 }),
  };
}

/** A new route or a new driver makes a new key, so no server has to be told to drop an entry. */
export function routeKeyOf({ tripId, routeVersion, driverId }: TrackedTrip): string {
  return `${tripId}:${routeVersion}:${driverId}`;
}
