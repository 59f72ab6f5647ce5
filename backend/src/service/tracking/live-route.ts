import {
  distanceM,
  followLine,
  headingDeg,
  isSameDirection,
  OFF_ROUTE_M,
  TURNED_BACK_M,
  type LatLon,
  type LinePosition,
  type RouteLine,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Fix } from '../../dao/ping-dao';
import type { TrackedTrip } from '../../dao/tracked-trip-dao';
import { lineOf, toCourse } from '../../map/course';
import type { Timeline } from '../../map/timeline';
import type { PlannedRoute, Waypoint } from './planned-route';
import { toRouteStop } from './stop-point';
import { tryRoute } from './try-route';
import { legTo, nextWaypoint } from './waypoints';

/**
 * A car in a lane that the map lacks is off every route, so it is rerouted only once in this
 * distance.
 */
const REROUTE_EVERY_M = 150;
/**
 * A step along the route within these limits shows that the car stands or drives on, whatever its
 * heading says.
 */
const STEADY_STEP_M = { min: -10, max: 300 };

interface RouteToTarget {
  line: RouteLine;
  timeline: Timeline;
  /** Only the part of the line from `fromM` to `toM` is in use. */
  fromM: number;
  toM: number;
  target: Waypoint;
}

/** A live route leads a car to its next waypoint, along the planned line or a newly routed one. */
export interface LiveRoute extends RouteToTarget {
  position: LinePosition;
  /** The car's last move took it this far along the line. It is negative if the car went back. */
  stepM: number;
  /** This is the farthest along the line that the car has been. */
  farthestM: number;
  /** The car was here when it last needed a new route. */
  reroutedAt: LatLon | null;
}

/**
 * Places the car on the route that it was following, or else on the planned route, or on a new one.
 */
export async function findLiveRoute(
  ctx: Context,
  trip: TrackedTrip,
  planned: PlannedRoute,
  car: Fix,
): Promise<LiveRoute> {
  const { rerouting } = ctx.routes;
  while (rerouting.has(planned)) await rerouting.get(planned);

  let live = followKnownRoute(
    planned,
    nextWaypoint(planned, trip),
    ctx.routes.live.get(planned),
    car,
  );
  const hasJustTried = live.reroutedAt && distanceM(live.reroutedAt, car) < REROUTE_EVERY_M;
  const backDeg = isOn(live, car) ? findHeadingBack(live, car) : null;
  if ((!isOn(live, car) || backDeg !== null) && !hasJustTried) {
    const routing = reroute(ctx, live, { ...car, heading: backDeg ?? car.heading });
    rerouting.set(planned, routing);
    try {
      live = { ...(await routing), reroutedAt: car };
    } finally {
      rerouting.delete(planned);
    }
  }
  ctx.routes.live.set(planned, live);
  return live;
}

function followKnownRoute(
  planned: PlannedRoute,
  target: Waypoint,
  last: LiveRoute | undefined,
  car: Fix,
): LiveRoute {
  const followed = last?.target.alongM === target.alongM && moveAlong(last, car);
  if (followed && isOn(followed, car)) return followed;

  const { line, timeline } = planned;
  const onPlanned = placeOn({ line, timeline, target, ...legTo(planned, target) }, car);
  return followed && !isOn(onPlanned, car) ? followed : onPlanned;
}

/** Keeps the old line where the map has no road from the car to its target. */
async function reroute(ctx: Context, old: LiveRoute, car: Fix): Promise<LiveRoute> {
  const { target } = old;
  const options = { departAt: ctx.clock.now(), heading: car.heading };
  const route = await tryRoute(ctx, [car, toRouteStop(target)], options);
  if (!route) return placeOn(old, car);
  const line = lineOf(toCourse(route));
  return placeOn({ line, timeline: route.timeline, target, fromM: 0, toM: route.distanceM }, car);
}

/** This and `moveAlong` name every field, because spreading them made a ping 1% slower. */
function placeOn({ line, timeline, fromM, toM, target }: RouteToTarget, car: Fix): LiveRoute {
  const position = followLine(line, car, fromM, { fromM, toM });
  const [stepM, farthestM] = [position.alongM - fromM, position.alongM];
  return { line, timeline, fromM, toM, target, position, stepM, farthestM, reroutedAt: null };
}

function moveAlong(last: LiveRoute, car: Fix): LiveRoute {
  const { line, timeline, fromM, toM, target, reroutedAt } = last;
  const position = followLine(line, car, last.position.alongM, { fromM, toM });
  const stepM = position.alongM - last.position.alongM;
  const farthestM = Math.max(last.farthestM, position.alongM);
  return { line, timeline, fromM, toM, target, position, stepM, farthestM, reroutedAt };
}

/** Returns the direction of a car that is going back along its route, and otherwise null. */
function findHeadingBack({ line, position, stepM, farthestM }: LiveRoute, car: Fix): number | null {
  const [behind, ahead] = [line[position.pointIdx], line[position.pointIdx + 1]];
  if (!behind || !ahead) return null;
  const backDeg = headingDeg(ahead, behind);
  if (farthestM - position.alongM > Math.max(TURNED_BACK_M, car.accuracyM)) return backDeg;

  const isSteady = stepM >= STEADY_STEP_M.min && stepM <= STEADY_STEP_M.max;
  // Android reports a heading of 0 when it has none.
  return !isSteady && car.heading && isSameDirection(car.heading, backDeg) ? backDeg : null;
}

function isOn({ position }: LiveRoute, car: Fix): boolean {
  return position.offM <= Math.max(OFF_ROUTE_M, car.accuracyM);
}
