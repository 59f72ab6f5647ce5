import {
  distanceM,
  hasReachedDrop,
  headingDeg,
  locateOnLine,
  OFF_ROUTE_M,
  pointAlong,
  type LatLon,
} from '@humraah/contract';
import type { Drive, Progress } from '../../dao/tracked-trip-dao';
import type { Plan, Waypoint } from './planned-route';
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

export function isAhead(waypoint: Waypoint, drive: Drive): boolean {
  const { stopIdx, alongM, passengerId } = waypoint;
  if (stopIdx < drive.nextStopIdx) return false;
  return !passengerId || (alongM > drive.passedM && drive.watcherIds.includes(passengerId));
}

/** Where a host drives on to, such as their home, is not for a passenger who has got out. */
export function hasGotOut(plan: Plan, drive: Drive, userId: string): boolean {
  const seat = plan.seats.get(userId);
  return seat !== undefined && hasReachedDrop(drive, seat);
}

export function isAt(waypoint: Waypoint, position: LatLon): boolean {
  return distanceToStopM(waypoint, position) <= REACHED_M;
}

export function nextWaypoint(plan: Plan, drive: Drive): Waypoint {
  return plan.waypoints.find((waypoint) => isAhead(waypoint, drive)) ?? plan.destination;
}

/** The stretch of the planned route that leads from the stop before a waypoint to it. */
export function legTo(plan: Plan, { stopIdx, alongM }: Waypoint): { fromM: number; toM: number } {
  return { fromM: plan.stops[stopIdx - 1]?.alongM ?? 0, toM: alongM };
}

/** With everything up to here done. The last stop stays ahead until the trip is ended. */
export function progressAt(plan: Plan, passedM: number): Progress {
  const nextStop = plan.stops.find(({ alongM }) => alongM > passedM) ?? plan.destination;
  return { nextStopIdx: nextStop.stopIdx, passedM };
}

/** The progress of a car that was last at `before` and has since made these moves. */
export function advance(
  plan: Plan,
  drive: Drive,
  before: LatLon | undefined,
  moves: LatLon[],
): Progress {
  let moved = drive;
  moves.forEach((position, idx) => {
    // Two pings back, so that a crawl in traffic still shows as movement.
    const from = moves[idx - 2] ?? before ?? moves[0] ?? position;
    moved = passWaypoints(
      plan,
      moved,
      (waypoint) =>
        isAt(waypoint, position) ||
        (drive.kind === 'ride' && isDrivingOnFrom(plan, waypoint, from, position)),
    );
  });
  return moved;
}

/**
 * What one position suggests, for a host who taps Start on the road and has yet to be seen moving.
 * It is good for directions and ETAs, but too weak to store.
 */
export function presumeProgress(plan: Plan, drive: Drive, car: Pose): Drive {
  if (drive.kind === 'taxi') return drive;
  return passWaypoints(plan, drive, (waypoint) => {
    const alongM = locateBeyond(plan, waypoint, car);
    if (alongM === null) return false;
    if (typeof car.heading === 'number') return isFacingOnwards(plan, alongM, car.heading);
    const isAwaited = drive.watcherIds.some((id) => plan.seats.get(id)?.boarding === waypoint);
    return !isAwaited || alongM - waypoint.alongM > FETCHING_M;
  });
}

/** Ticks off one waypoint after another, for as long as they count as passed. */
function passWaypoints(plan: Plan, drive: Drive, isPassed: (waypoint: Waypoint) => boolean): Drive {
  let moved = drive;
  for (const waypoint of plan.waypoints) {
    if (!isAhead(waypoint, moved)) continue;
    if (waypoint === plan.destination || !isPassed(waypoint)) break;
    moved = { ...moved, ...progressAt(plan, waypoint.alongM) };
  }
  return moved;
}

/** How far along the route a position is, if it is on the route only well beyond a waypoint. */
function locateBeyond(plan: Plan, waypoint: Waypoint, position: LatLon): number | null {
  if (locateOnLine(plan.line, position, legTo(plan, waypoint)).offM <= OFF_ROUTE_M) return null;
  const beyond = locateOnLine(plan.line, position, { fromM: waypoint.alongM + LEFT_BEHIND_M });
  return beyond.offM <= OFF_ROUTE_M ? beyond.alongM : null;
}

/** A host who crosses the route, or drives back along it to fetch someone, has passed nothing. */
function isDrivingOnFrom(plan: Plan, waypoint: Waypoint, from: LatLon, to: LatLon): boolean {
  if (distanceM(to, waypoint.place) <= distanceM(from, waypoint.place)) return false;
  const toM = locateBeyond(plan, waypoint, to);
  return toM !== null && toM - locateOnLine(plan.line, from).alongM >= MOVED_M;
}

function isFacingOnwards({ line }: Plan, alongM: number, heading: number): boolean {
  const onwardDeg = headingDeg(pointAlong(line, alongM - 20), pointAlong(line, alongM));
  return Math.abs(((heading - onwardDeg + 540) % 360) - 180) < 60;
}
