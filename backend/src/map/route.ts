import type { DrivingStep, Language, LatLon } from '@humraah/contract';
import type { Timeline } from './timeline';

/** A stop to route through. Its label is used only to name it in a refusal. */
export type RouteStop = LatLon & { label?: string };

export interface RouteOptions {
  departAt: Date;
  /**
   * The language of the driving steps. If it is left out, the route has no steps and is quicker to
   * find.
   */
  stepsIn?: Language;
  /** The direction that the car faces at the first stop, in degrees from north. */
  heading?: number | null;
}

export interface RouteLeg {
  distanceM: number;
  durationS: number;
  /** The index, in the route's points, of the stop that ends this leg. */
  endIdx: number;
  /**
   * The points where the leg joins and leaves the mapped road. This is absent if the leg uses no
   * road.
   */
  road?: { from: LatLon; to: LatLon };
}

export interface Route {
  distanceM: number;
  durationS: number;
  /** The points as an encoded polyline of precision 5. */
  polyline: string;
  /**
   * The line from the exact first stop to the last, including the stretches between stops and
   * roads.
   */
  points: LatLon[];
  legs: RouteLeg[];
  steps: DrivingStep[];
  timeline: Timeline;
}
