import { distanceM, lonScaleAt, type LatLon } from './geo';

/** `alongM` says how far along the route this point lies. */
export interface LinePoint extends LatLon {
  alongM: number;
}

export type RouteLine = readonly LinePoint[];

/** Describes the point of a route that is nearest to some position. */
export interface LinePosition extends LinePoint {
  /** The position is this far from the route. */
  offM: number;
  /** This is the index of the route's last point before it. */
  pointIdx: number;
}

export function measureLine(points: readonly LatLon[]): RouteLine {
  let alongM = 0;
  return points.map((point, idx) => {
    alongM += distanceM(points[idx - 1] ?? point, point);
    return { lat: point.lat, lon: point.lon, alongM };
  });
}

/** Returns the point this far along a route, but never one beyond either end. */
export function pointAlong(line: RouteLine, alongM: number): LinePoint {
  let from = startOf(line);
  for (const to of line) {
    if (to.alongM > Math.max(alongM, 0)) {
      return between(from, to, (alongM - from.alongM) / (to.alongM - from.alongM));
    }
    from = to;
  }
  return from;
}

/**
 * Finds the route's nearest point to a position. A route can pass a place twice, so the caller may
 * narrow the search to a part of it.
 */
export function locateOnLine(
  line: RouteLine,
  position: LatLon,
  { fromM = 0, toM = Infinity }: { fromM?: number; toM?: number } = {},
): LinePosition {
  // Flat geometry picks the same segment as spherical does at these sizes, at a fraction of the cost.
  const lonScale = lonScaleAt(position.lat);
  let nearest = { point: pointAlong(line, fromM), pointIdx: 0, gap: Infinity };

  for (let idx = 1; idx < line.length; idx++) {
    const from = line[idx - 1];
    const to = line[idx];
    if (!from || !to || from.alongM > toM) break;
    if (to.alongM < fromM || to.alongM === from.alongM) continue;

    const east = (to.lon - from.lon) * lonScale;
    const north = to.lat - from.lat;
    const positionEast = (position.lon - from.lon) * lonScale;
    const positionNorth = position.lat - from.lat;
    const lengthM = to.alongM - from.alongM;
    const share = clamp(
      (positionEast * east + positionNorth * north) / (east * east + north * north),
      Math.max(0, (fromM - from.alongM) / lengthM),
      Math.min(1, (toM - from.alongM) / lengthM),
    );
    const gap = (positionEast - share * east) ** 2 + (positionNorth - share * north) ** 2;
    if (gap < nearest.gap) nearest = { point: between(from, to, share), pointIdx: idx - 1, gap };
  }
  const { lat, lon, alongM } = nearest.point;
  return { lat, lon, alongM, pointIdx: nearest.pointIdx, offM: distanceM(position, nearest.point) };
}

/** A car farther than this from a route has left it. */
export const OFF_ROUTE_M = 75;
/** A car that has gone back this far along a route has turned round, and needs a new one. */
export const TURNED_BACK_M = 75;
const LOOK_BEHIND_M = 30;
const LOOK_AHEAD_M = 200;

/**
 * Finds where a car that was last `lastM` along a route is now. It looks just ahead first, so that
 * the far side of a divided road, which the route takes after a U-turn, is not mistaken for this
 * side.
 */
export function followLine(
  line: RouteLine,
  position: LatLon,
  lastM: number,
  { fromM = 0, toM = Infinity }: { fromM?: number; toM?: number } = {},
): LinePosition {
  const horizonM = lastM + LOOK_AHEAD_M;
  const near = locateOnLine(line, position, {
    fromM: Math.max(fromM, lastM - LOOK_BEHIND_M),
    toM: Math.min(toM, horizonM),
  });
  const isThere = near.offM <= OFF_ROUTE_M && near.alongM < horizonM - 1;
  return isThere ? near : locateOnLine(line, position, { fromM, toM });
}

/** Returns the part of a route between two distances along it. */
export function sliceLine(line: RouteLine, fromM: number, toM: number): RouteLine {
  const within = line.filter(({ alongM }) => alongM > fromM && alongM < toM);
  return [pointAlong(line, fromM), ...within, pointAlong(line, toM)];
}

function startOf([start]: RouteLine): LinePoint {
  if (!start) throw new Error('A route has at least one point');
  return start;
}

function between(from: LinePoint, to: LinePoint, share: number): LinePoint {
  const part = clamp(share, 0, 1);
  return {
    lat: from.lat + (to.lat - from.lat) * part,
    lon: from.lon + (to.lon - from.lon) * part,
    alongM: from.alongM + (to.alongM - from.alongM) * part,
  };
}

function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
