import { measureLine, type LinePoint, type RouteLine } from '@humraah/contract';
import simplify from 'simplify-js';
import { fromSteps, toSteps } from './line-steps';
import type { Route, Stretch } from './route';
import type { Timeline } from './timeline';

/** This is about ten metres, which is negligible beside the 2 km within which rides match. */
const TOLERANCE_DEG = 0.0001;

/** A course is a route simplified and packed, so that a carpool search can read dozens of them. */
export interface Course {
  /** This is the line, as `toSteps` packs it. */
  steps: number[];
  stopsAlongM: number[];
  timeline: Timeline;
  /** A passenger can board on these stretches. A map import adds them to rides that lack them. */
  stoppable?: Stretch[];
}

export function toCourse({
  points,
  legs,
  timeline,
  stoppable,
}: Pick<Route, 'points' | 'legs' | 'timeline' | 'stoppable'>): Course {
  const measured = measureLine(points);
  const stopIdxs = [0, ...legs.map(({ endIdx }) => endIdx)];

  // Each leg is simplified by itself, so that every stop stays on the line.
  const kept: LinePoint[] = measured.slice(0, 1);
  legs.forEach(({ endIdx }, legIdx) => {
    kept.push(...keepCorners(measured.slice(stopIdxs[legIdx], endIdx + 1)).slice(1));
  });

  return {
    steps: toSteps(kept),
    stopsAlongM: stopIdxs.map((idx) => Math.round(measured[idx]?.alongM ?? 0)),
    timeline,
    stoppable,
  };
}

function keepCorners(line: RouteLine): LinePoint[] {
  const onPlane = line.map((point) => ({ x: point.lon, y: point.lat, point }));
  return (simplify(onPlane, TOLERANCE_DEG, true) as typeof onPlane).map(({ point }) => point);
}

export function lineOf(course: Course): RouteLine {
  return fromSteps(course.steps);
}
