import {
  distanceM,
  hasReachedDrop,
  headingDeg,
  locateOnLine,
  OFF_ROUTE_M,
  pointAlong,
  type LatLon,
} from '@humraah/contract';
import type { Progress, TrackedTrip } from '../../dao/tracked-trip-dao';
import type { PlannedRoute, Waypoint } from './planned-route';
import { distanceToStopM } from './stop-point';

/** Wide enough that a car at highway speed leaves a ping inside it. */
const REACHED_M = 100;
/** Nearer than this, a host may still be circling the block to get there. */
const LEFT_BEHIND_M = 300;
/** More than a parked car's position wanders. */
const MOVED_M = 25;
/** A host who stands this near to where a passenger boards may be about to fetch them. */
const FETCHING_M = 3000;

type Pose = LatLon & { heading?: number | null };

export function isAhead(waypoint: Waypoint, trip: TrackedTrip): boolean {
  const { stopIdx, alongM, passengerId } = waypoint;
  if (stopIdx < trip.nextStopIdx) return false;
  return !passengerId || (alongM > trip.passedM && trip.watcherIds.includes(passengerId));
}

/** Where a host drives on to, such as their home, is not for a passenger who has got out. */
export function hasGotOut(planned: PlannedRoute, trip: TrackedTrip, userId: string): boolean {
  const passenger = planned.passengers.get(userId);
  return passenger !== undefined && hasReachedDrop(trip, passenger);
}

export function isAt(waypoint: Waypoint, position: LatLon): boolean {
  return distanceToStopM(waypoint, position) <= REACHED_M;
}

export function nextWaypoint(planned: PlannedRoute, trip: TrackedTrip): Waypoint {
  return planned.waypoints.find((waypoint) => isAhead(waypoint, trip)) ?? planned.destination;
}

/** The stretch of the planned route that leads from the stop before a waypoint to it. */
export function legTo(
  planned: PlannedRoute,
  { stopIdx, alongM }: Waypoint,
): { fromM: number; toM: number } {
  return { fromM: planned.stops[stopIdx - 1]?.alongM ?? 0, toM: alongM };
}

/** With everything up to here done. The last stop stays ahead until the trip is ended. */
export function progressAt(planned: PlannedRoute, passedM: number): Progress {
  const nextStop = planned.stops.find(({ alongM }) => alongM > passedM) ?? planned.destination;
  return { nextStopIdx: nextStop.stopIdx, passedM };
}

/** The progress of a car that was last at `before` and has since made these moves. */
export function advance(
  planned: PlannedRoute,
  trip: TrackedTrip,
  before: LatLon | undefined,
  moves: LatLon[],
): Progress {
  let moved = trip;
  moves.forEach((position, idx) => {
    // Two pings back, so that a crawl in traffic still shows as movement.
    const from = moves[idx - 2] ?? before ?? moves[0] ?? position;
    moved = passWaypoints(
      planned,
      moved,
      (waypoint) =>
        isAt(waypoint, position) ||
        (planned.canSkipWaypoints && isDrivingOnFrom(planned, waypoint, from, position)),
    );
  });
  return moved;
}

/**
 * What one position suggests, for a host who taps Start on the road and has yet to be seen moving.
 * It is good for directions and ETAs, but too weak to store.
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

/** Ticks off one waypoint after another, for as long as they count as passed. */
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

/** How far along the route a position is, if it is on the route only well beyond a waypoint. */
function locateBeyond(planned: PlannedRoute, waypoint: Waypoint, position: LatLon): number | null {
  if (locateOnLine(planned.line, position, legTo(planned, waypoint)).offM <= OFF_ROUTE_M)
    return null;
  const beyond = locateOnLine(planned.line, position, { fromM: waypoint.alongM + LEFT_BEHIND_M });
  return beyond.offM <= OFF_ROUTE_M ? beyond.alongM : null;
}

/** A host who crosses the route, or drives back along it to fetch someone, has passed nothing. */
function isDrivingOnFrom(
  planned: PlannedRoute,
  waypoint: Waypoint,
  from: LatLon,
  to: LatLon,
): boolean {
  if (distanceM(to, waypoint.place) <= distanceM(from, waypoint.place)) return false;
  const toM = locateBeyond(planned, waypoint, to);
  return toM !== null && toM - locateOnLine(planned.line, from).alongM >= MOVED_M;
}

function isFacingOnwards({ line }: PlannedRoute, alongM: number, heading: number): boolean {
  const onwardDeg = headingDeg(pointAlong(line, alongM - 20), pointAlong(line, alongM));
  return Math.abs(((heading - onwardDeg + 540) % 360) - 180) < 60;
}
