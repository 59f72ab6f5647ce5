import {
  hasReachedDrop,
  headingDeg,
  isSameDirection,
  locateOnLine,
  OFF_ROUTE_M,
  pointAlong,
  type LatLon,
} from '@humraah/contract';
import type { TimedPoint } from '../../dao/ping-dao';
import type { Progress, TrackedTrip } from '../../dao/tracked-trip-dao';
import type { PlannedRoute, Waypoint } from './planned-route';
import { distanceToStopM } from './stop-point';

/** The circle is wide enough that a car at highway speed leaves a ping inside it. */
const REACHED_M = 100;
/** A driver who is nearer than this may still be circling the block to get there. */
const LEFT_BEHIND_M = 300;
/** A parked car's position wanders by less than this. */
const MOVED_M = 25;
/** A driver who stands this near to a boarding point may be about to fetch its passenger. */
const FETCHING_M = 3000;

type Pose = LatLon & { heading?: number | null };

export function isAhead(waypoint: Waypoint, trip: TrackedTrip): boolean {
  const { stopIdx, alongM, passengerId } = waypoint;
  if (stopIdx < trip.nextStopIdx) return false;
  return !passengerId || (alongM > trip.passedM && trip.watcherIds.includes(passengerId));
}

/**
 * A passenger who has got out must not see where the car goes next, which may be the driver's home.
 */
export function hasGotOut(planned: PlannedRoute, trip: TrackedTrip, userId: string): boolean {
  const passenger = planned.passengers.get(userId);
  return passenger !== undefined && hasReachedDrop(trip, passenger);
}

export function isCallingAt(waypoint: Waypoint, ping: TimedPoint): boolean {
  return ping.atMs >= (waypoint.setAtMs ?? 0) && distanceToStopM(waypoint, ping) <= REACHED_M;
}

export function nextWaypoint(planned: PlannedRoute, trip: TrackedTrip): Waypoint {
  return planned.waypoints.find((waypoint) => isAhead(waypoint, trip)) ?? planned.destination;
}

/** Returns the part of the planned route that leads to a waypoint from the stop before it. */
export function legTo(
  planned: PlannedRoute,
  { stopIdx, alongM }: Waypoint,
): { fromM: number; toM: number } {
  return { fromM: planned.stops[stopIdx - 1]?.alongM ?? 0, toM: alongM };
}

/**
 * Returns the progress of a car that has come this far. The last stop stays ahead until the trip is
 * ended.
 */
export function progressAt(planned: PlannedRoute, passedM: number): Progress {
  const nextStop = planned.stops.find(({ alongM }) => alongM > passedM) ?? planned.destination;
  return { nextStopIdx: nextStop.stopIdx, passedM };
}

/** Returns the progress of a car that was last at `before` and has since made these moves. */
export function advance(
  planned: PlannedRoute,
  trip: TrackedTrip,
  before: LatLon | undefined,
  moves: TimedPoint[],
): Progress {
  let moved = trip;
  moves.forEach((position, idx) => {
    // Comparing with two pings back lets a crawl in traffic still show as movement.
    const from = (idx < 2 ? before : moves[idx - 2]) ?? moves[0] ?? position;
    moved = passWaypoints(
      planned,
      moved,
      (waypoint) =>
        isCallingAt(waypoint, position) ||
        (planned.canSkipWaypoints && isDrivingOnFrom(planned, waypoint, from, position)),
    );
  });
  return moved;
}

/**
 * Guesses the progress from a single position, for a driver who taps Start on the road and has not
 * yet been seen moving. The guess serves directions and ETAs, but is too weak to store.
 */
export function presumeProgress(planned: PlannedRoute, trip: TrackedTrip, car: Pose): TrackedTrip {
  if (!planned.canSkipWaypoints) return trip;
  return passWaypoints(planned, trip, (waypoint) => {
    const alongM = locateBeyond(planned, waypoint, car);
    if (alongM === null) return false;
    if (typeof car.heading === 'number') return isFacingOnwards(planned, alongM, car.heading);
    const isAwaited = trip.watcherIds.some(
      (id) => planned.passengers.get(id)?.boarding === waypoint,
    );
    return !isAwaited || alongM - waypoint.alongM > FETCHING_M;
  });
}

/** Marks waypoints as passed in order, and stops at the first one that is not. */
function passWaypoints(
  planned: PlannedRoute,
  trip: TrackedTrip,
  isPassed: (waypoint: Waypoint) => boolean,
): TrackedTrip {
  let moved = trip;
  for (const waypoint of planned.waypoints) {
    if (!isAhead(waypoint, moved)) continue;
    if (waypoint === planned.destination || !isPassed(waypoint)) break;
    moved = { ...moved, ...progressAt(planned, waypoint.alongM) };
  }
  return moved;
}

/**
 * Returns how far along the route a position is, or null unless it lies only on the part well
 * beyond the waypoint.
 */
function locateBeyond(planned: PlannedRoute, waypoint: Waypoint, position: LatLon): number | null {
  if (locateOnLine(planned.line, position, legTo(planned, waypoint)).offM <= OFF_ROUTE_M)
    return null;
  const beyond = locateOnLine(planned.line, position, { fromM: waypoint.alongM + LEFT_BEHIND_M });
  return beyond.offM <= OFF_ROUTE_M ? beyond.alongM : null;
}

/** A driver who crosses the route, or drives back along it to fetch someone, has passed nothing. */
function isDrivingOnFrom(
  planned: PlannedRoute,
  waypoint: Waypoint,
  from: LatLon,
  to: LatLon,
): boolean {
  if (distanceToStopM(waypoint, to) <= distanceToStopM(waypoint, from)) return false;
  const toM = locateBeyond(planned, waypoint, to);
  return toM !== null && toM - locateOnLine(planned.line, from).alongM >= MOVED_M;
}

function isFacingOnwards({ line }: PlannedRoute, alongM: number, heading: number): boolean {
  const onwardDeg = headingDeg(pointAlong(line, alongM - 20), pointAlong(line, alongM));
  return isSameDirection(heading, onwardDeg);
}
