import type { DrivingStep, Language, LatLon } from '@humraah/contract';
import type { Timeline } from './timeline';

/** The label names the stop in a refusal. */
export type RouteStop = LatLon & { label?: string };

export interface RouteOptions {
  departAt: Date;
  /** The language of the driving steps. Without it a route has none, and costs less. */
  stepsIn?: Language;
  /** Where the car faces at the first stop, in degrees from north. */
  heading?: number | null;
}

export interface RouteLeg {
  distanceM: number;
  durationS: number;
  /** The index, in the route's points, of the stop that ends this leg. */
  endIdx: number;
  /** Where the leg joins the mapped road and leaves it. Absent for a leg that uses none. */
  road?: { from: LatLon; to: LatLon };
}

export interface Route {
  distanceM: number;
  durationS: number;
  /** The points, encoded with precision 5. */
  polyline: string;
  /** From the first stop itself to the last, with the stretches between stops and roads. */
  points: LatLon[];
  legs: RouteLeg[];
  steps: DrivingStep[];
  timeline: Timeline;
}
