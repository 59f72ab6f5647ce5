import { locateOnLine, type RideMatch, type RouteLine, type Wait } from '@humraah/contract';
import { lineOf, type Course } from '../../map/course';
import type { Timeline } from '../../map/timeline';
import { distanceToStopM, type StopPoint } from './stop-point';

/** A waypoint is a place where the car must call: a stop, or a boarding point between two stops. */
export interface Waypoint extends StopPoint {
  alongM: number;
  /** A boarding point has the index of the stop that follows it. */
  stopIdx: number;
  /** This passenger boards here. It is set only on a boarding point between stops. */
  passengerId?: string;
  /** The car is booked to wait here for this long. */
  waitS?: number;
  /** The stop was put into the route at this time, so earlier pings do not count as calling there. */
  setAtMs?: number;
}

/**
 * A planned route is a trip's booked line with its waypoints. It does not depend on where the car
 * is.
 */
export interface PlannedRoute {
  line: RouteLine;
  timeline: Timeline;
  origin: Waypoint;
  destination: Waypoint;
  stops: Waypoint[];
  /** These are the stops and boarding points, in the order that the car passes them. */
  waypoints: Waypoint[];
  /**
   * Holds where each passenger boards and gets out. Anyone else travels from the first stop to the
   * last.
   */
  passengers: Map<string, { boarding: Waypoint; dropIdx: number }>;
  /** If true, a waypoint also counts as passed when the car drives on beyond it without calling. */
  canSkipWaypoints: boolean;
}

interface BookedRoute {
  stopPoints: (StopPoint & Pick<Waypoint, 'setAtMs'>)[];
  course: Course;
  bookings: { passengerId: string; match: RideMatch }[];
  wait?: Wait | null;
  canSkipWaypoints: boolean;
}

export function toPlannedRoute(booked: BookedRoute): PlannedRoute {
  const { stopPoints, course, bookings, wait, canSkipWaypoints } = booked;
  const line = lineOf(course);
  const stops = stopPoints.map((stop, stopIdx): Waypoint => {
    const waitS = wait?.stopIdx === stopIdx ? wait.durationS : undefined;
    // The spread comes last, or V8 gives each stop a shape of its own and a ping takes 3% longer.
    return { stopIdx, alongM: course.stopsAlongM[stopIdx] ?? 0, waitS, ...stop };
  });

  function stopAt(stopIdx: number): Waypoint {
    const stop = stops.at(stopIdx);
    if (!stop) throw new Error(`The trip has no stop ${stopIdx}`);
    return stop;
  }

  function findBoarding(passengerId: string, { boardingPoint, pickupIdx }: RideMatch): Waypoint {
    const [before, after] = [stopAt(pickupIdx), stopAt(pickupIdx + 1)];
    if (distanceToStopM(before, boardingPoint) === 0) return before;
    const leg = { fromM: before.alongM, toM: after.alongM };
    const alongM = Math.round(locateOnLine(line, boardingPoint, leg).alongM);
    return { place: boardingPoint, alongM, stopIdx: after.stopIdx, passengerId };
  }

  const passengers: PlannedRoute['passengers'] = new Map();
  const waypoints = new Set(stops);
  for (const { passengerId, match } of bookings) {
    const boarding = findBoarding(passengerId, match);
    passengers.set(passengerId, { boarding, dropIdx: match.dropIdx });
    waypoints.add(boarding);
  }

  return {
    line,
    timeline: course.timeline,
    origin: stopAt(0),
    destination: stopAt(-1),
    stops,
    waypoints: [...waypoints].sort((a, b) => a.alongM - b.alongM),
    passengers,
    canSkipWaypoints,
  };
}
