import {
  locateOnLine,
  pointAlong,
  type LatLon,
  type LinePoint,
  type LinePosition,
  type Place,
  type RouteLine,
} from '@humraah/contract';
import type { RideTerms } from '../../dao/ride-dao';
import { lineOf } from '../../map/course';
import type { Stretch } from '../../map/route';

export interface StoppableLine {
  line: RouteLine;
  /** If this is left out, a car may stop anywhere on the line. */
  stoppable?: Stretch[];
}

/** Pairs each of a ride's stops with the point at which its route calls there. */
export function listRideStopPoints(
  { stops, course }: Pick<RideTerms, 'stops' | 'course'>,
  line: RouteLine = lineOf(course),
): { place: Place; roadside: LinePoint }[] {
  return stops.map((place, idx) => ({
    place,
    roadside: pointAlong(line, course.stopsAlongM[idx] ?? 0),
  }));
}

/** Finds the nearest point at which a car may stop, on a route or on a part of it. */
export function locateStoppable(
  { line, stoppable = [[0, Infinity]] }: StoppableLine,
  position: LatLon,
  { fromM = 0, toM = Infinity }: { fromM?: number; toM?: number } = {},
): LinePosition | undefined {
  let nearest: LinePosition | undefined;
  for (const [startM, endM] of stoppable) {
    const part = { fromM: Math.max(fromM, startM), toM: Math.min(toM, endM) };
    if (part.fromM > part.toM) continue;
    const found = locateOnLine(line, position, part);
    if (!nearest || found.offM < nearest.offM) nearest = found;
  }
  return nearest;
}
