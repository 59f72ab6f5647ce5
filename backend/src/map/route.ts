import type { DrivingStep, Language, LatLon } from '@humraah/contract';
import type { Timeline } from './timeline';

/**
 * A point to route through. Without a role it is a place that someone chose, and the route calls at
 * its roadside point.
 */
export interface RouteStop extends LatLon {
  /** This is used only to name the stop in a refusal. */
  label?: string;
  /**
   * A `car` is on whatever road is nearest, even a flyover. A `roadside` point was chosen by an
   * earlier route, and keeps its side of the road.
   */
  role?: 'car' | 'roadside';
}

/** A stretch is the part of a route between two distances along it. */
export type Stretch = [fromM: number, toM: number];

export interface RouteOptions {
  departAt: Date;
  /**
   * The language of the driving steps. If it is left out, the route has no steps and is quicker to
   * find.
   */
  stepsIn?: Language;
  /** The direction that the car faces at the first stop, in degrees from north. */
  heading?: number | null;
  /** Whether to work out the route's `stoppable` stretches, which takes longer. */
  withStoppable?: boolean;
}

export interface RouteLeg {
  distanceM: number;
  durationS: number;
  /** The index, in the route's points, of the stop that ends this leg. */
  endIdx: number;
  /**
   * The roadside points at the leg's two ends. Trips that the first release stored have neither
   * this nor `hasTolls`.
   */
  road?: { from: LatLon; to: LatLon };
  hasTolls?: boolean;
}

export interface Route {
  distanceM: number;
  durationS: number;
  /** Traffic delays the car for this many kilometres, which gives its time at any other hour. */
  cityKm: number;
  /** The points as an encoded polyline of precision 5. */
  polyline: string;
  /**
   * The line that the car drives. It calls at each stop's roadside point, and goes on to the stop
   * itself only if that is too far to walk.
   */
  points: LatLon[];
  legs: RouteLeg[];
  steps: DrivingStep[];
  timeline: Timeline;
  /** A car may stop on these stretches. They are in order, and present only if asked for. */
  stoppable?: Stretch[];
}
