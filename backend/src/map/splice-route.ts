import {
  decodePolyline,
  encodePolyline,
  measureLine,
  pointAlong,
  type LatLon,
} from '@humraah/contract';
import type { Route, RouteLeg } from './route';
import { secondsAt, type Timeline } from './timeline';

export type StoredRoute = Pick<Route, 'distanceM' | 'durationS' | 'polyline' | 'legs' | 'timeline'>;

interface Splice {
  /** The old route is kept up to `keptM`, which lies on this leg. */
  legIdx: number;
  keptM: number;
  /** This leads from there to a car that has left the old route. */
  toCar: Route | null;
  /** This leads from the car through the stops ahead. */
  ahead: Route;
}

/** The car has covered this much of the leg that it is on. */
interface CoveredPart extends Pick<RouteLeg, 'distanceM' | 'durationS' | 'hasTolls'> {
  from?: LatLon;
}

/**
 * Joins the part of a route that a car has covered to a new route from the car. Also returns how
 * far along the whole the car is.
 */
export function spliceRoute(
  old: StoredRoute,
  splice: Splice,
): { route: StoredRoute; carM: number } {
  const { legIdx, keptM, toCar, ahead } = splice;
  const behind = [...keepPoints(old, splice), ...(toCar?.points ?? [])];
  const points = [...behind, ...ahead.points];
  const carM = Math.round(measureLine(points)[behind.length]?.alongM ?? 0);
  const carS = secondsAt(old.timeline, keptM) + (toCar?.durationS ?? 0);

  const finishedLegs = old.legs.slice(0, legIdx);
  const sumFinished = (field: 'distanceM' | 'durationS'): number =>
    finishedLegs.reduce((sum, leg) => sum + leg[field], 0);
  const covered = {
    // A leg that the first release stored has no roadside point, and begins at its stop.
    from: old.legs[legIdx]?.road?.from ?? points[finishedLegs.at(-1)?.endIdx ?? 0],
    hasTolls: old.legs[legIdx]?.hasTolls,
    distanceM: carM - sumFinished('distanceM'),
    durationS: carS - sumFinished('durationS'),
  };
  const legsAhead = ahead.legs.map((leg, idx) => ({
    ...(idx === 0 ? prependToLeg(covered, leg) : leg),
    endIdx: behind.length + leg.endIdx,
  }));
  const timelineAhead: Timeline = ahead.timeline.map(([m, s]) => [carM + m, carS + s]);

  const route = {
    distanceM: carM + ahead.distanceM,
    durationS: carS + ahead.durationS,
    polyline: encodePolyline(points),
    legs: [...finishedLegs, ...legsAhead],
    timeline: [...old.timeline.filter(([alongM]) => alongM < keptM), ...timelineAhead],
  };
  return { route, carM };
}

/** The points of the finished legs all stay, so that those legs' `endIdx` still holds. */
function keepPoints(old: StoredRoute, { legIdx, keptM }: Splice): LatLon[] {
  const line = measureLine(decodePolyline(old.polyline));
  const legStartIdx = old.legs[legIdx - 1]?.endIdx ?? 0;
  const kept = line.filter(({ alongM }, idx) => idx <= legStartIdx || alongM < keptM);
  return [...kept, pointAlong(line, keptM)].map(({ lat, lon }) => ({ lat, lon }));
}

/** The car is not a stop, so the leg that it is on still begins at the stop behind it. */
function prependToLeg(covered: CoveredPart, leg: RouteLeg): RouteLeg {
  return {
    ...leg,
    distanceM: covered.distanceM + leg.distanceM,
    durationS: covered.durationS + leg.durationS,
    road: leg.road && { from: covered.from ?? leg.road.from, to: leg.road.to },
    hasTolls: leg.hasTolls || (covered.distanceM > 0 && covered.hasTolls),
  };
}
