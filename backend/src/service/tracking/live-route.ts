import {
  distanceM,
  followLine,
  OFF_ROUTE_M,
  type LatLon,
  type LinePosition,
  type RouteLine,
} from '@humraah/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import type { TrackedTrip } from '../../dao/tracked-trip-dao';
import type { Fix } from '../../dao/ping-dao';
import type { Timeline } from '../../map/timeline';
import { lineOf, toCourse } from '../../map/course';
import { ROUTE_CACHE_LIMITS, type PlannedRoute, type Waypoint } from './planned-route';
import { tryRoute } from './try-route';
import { legTo, nextWaypoint } from './waypoints';

/** A car in a lane that the map lacks is off every route. It gets a new one only this often. */
const REROUTE_EVERY_M = 150;

/** A stretch of a line that ends at the car's next waypoint. */
interface Stretch {
  line: RouteLine;
  timeline: Timeline;
  fromM: number;
  toM: number;
}

export interface LiveRoute extends Stretch {
  target: Waypoint;
  position: LinePosition;
  /** Where the car was when it last needed a new route. */
  reroutedAt?: LatLon;
}

/** Losing one of these costs a single routing call. */
const ways = new LRUCache<string, LiveRoute>({
  ...ROUTE_CACHE_LIMITS,
  sizeCalculation: ({ line }) => line.length,
});
const rerouting = new Map<string, Promise<unknown>>();

/** Places the car on the way that it was taking, or else on the planned route, or on a new one. */
export async function findLiveRoute(
  ctx: Context,
  trip: TrackedTrip,
  planned: PlannedRoute,
  car: Fix,
): Promise<LiveRoute> {
  const key = trip.tripId + trip.driverId;
  while (rerouting.has(key)) await rerouting.get(key);

  const target = nextWaypoint(planned, trip);
  let live = followKnownWay(planned, target, ways.get(key), car);
  const hasJustTried = live.reroutedAt && distanceM(live.reroutedAt, car) < REROUTE_EVERY_M;

  if (!isOn(live, car) && !hasJustTried) {
    const routed = routeTo(ctx, target, car);
    rerouting.set(key, routed);
    try {
      live = { ...placeOn((await routed) ?? live, target, car), reroutedAt: car };
    } finally {
      rerouting.delete(key);
    }
  }
  ways.set(key, live);
  return live;
}

function followKnownWay(
  planned: PlannedRoute,
  target: Waypoint,
  last: LiveRoute | undefined,
  car: Fix,
): LiveRoute {
  const followed = last?.target.alongM === target.alongM && {
    ...last,
    position: followLine(last.line, car, last.position.alongM, last),
  };
  if (followed && isOn(followed, car)) return followed;

  const { line, timeline } = planned;
  const onPlanned = placeOn({ line, timeline, ...legTo(planned, target) }, target, car);
  return followed && !isOn(onPlanned, car) ? followed : onPlanned;
}

function placeOn(stretch: Stretch, target: Waypoint, car: Fix): LiveRoute {
  return { ...stretch, target, position: followLine(stretch.line, car, stretch.fromM, stretch) };
}

function isOn({ position }: LiveRoute, car: Fix): boolean {
  return position.offM <= Math.max(OFF_ROUTE_M, car.accuracyM);
}

async function routeTo(ctx: Context, target: Waypoint, car: Fix): Promise<Stretch | null> {
  const options = { departAt: ctx.clock.now(), heading: car.heading };
  const route = await tryRoute(ctx, [car, target.place], options);
  if (!route) return null;
  const line = lineOf(toCourse(route));
  return { line, timeline: route.timeline, fromM: 0, toM: route.distanceM };
}
