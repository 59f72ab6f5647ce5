import type { LatLon } from '@humraah/contract';
import { BENGALURU_LAYOUTS } from './bengaluru-layouts';
import { BENGALURU_ROADS } from './bengaluru-roads';
import { HIGHWAYS } from './highways';
import { JUNCTIONS } from './junctions';
import { OTHER_CITY_ROADS } from './other-city-roads';
import type { Layout, RoadKind, RoadsByKind } from './road-source';

export interface StarterRoad {
  name: string;
  kind: RoadKind;
  points: LatLon[];
}

const POINTS_PER_BEND = 4;
/** A block is about 220 m long. */
const BLOCK_DEG = 0.002;

/**
 * Returns the starter map's roads. They are a rough sketch, meant for trying the app and not for
 * driving.
 */
export function starterRoads(): StarterRoad[] {
  return [
    ...[BENGALURU_ROADS, HIGHWAYS, OTHER_CITY_ROADS].flatMap(readRoads),
    ...Object.entries(BENGALURU_LAYOUTS).flatMap(([area, layout]) => layOutStreets(area, layout)),
  ];
}

function readRoads(source: RoadsByKind): StarterRoad[] {
  return Object.entries(source).flatMap(([kind, courses]) =>
    Object.entries(courses).map(([name, course]) => ({
      name,
      kind: kind as RoadKind,
      points: curveThrough(course.split(/\s+/).map(readPoint)),
    })),
  );
}

function readPoint(word: string): LatLon {
  const [lat, lon] = (JUNCTIONS[word] ?? word).split(',').map(Number);
  if (!lat || !lon)
    throw new Error(`The starter map's "${word}" is neither a junction nor lat,lon.`);
  return { lat, lon };
}

/** Rounds a road's corners, and keeps it on every given point so that junctions stay joined. */
function curveThrough(points: LatLon[]): LatLon[] {
  return points.flatMap((from, idx) => {
    const to = points[idx + 1];
    if (!to) return [from];
    const reachDeg = spanDeg(from, to) / 4;
    const leave = stepAlong(from, points[idx - 1] ?? from, to, reachDeg);
    const approach = stepAlong(to, points[idx + 2] ?? to, from, reachDeg);
    return Array.from({ length: POINTS_PER_BEND }, (_, step) => {
      const t = step / POINTS_PER_BEND;
      const bezier = (axis: keyof LatLon): number =>
        (1 - t) ** 3 * from[axis] +
        3 * t * (1 - t) * ((1 - t) * leave[axis] + t * approach[axis]) +
        t ** 3 * to[axis];
      return { lat: bezier('lat'), lon: bezier('lon') };
    });
  });
}

/** Moves a point in the direction that leads from `tail` to `head`. */
function stepAlong(point: LatLon, tail: LatLon, head: LatLon, reachDeg: number): LatLon {
  const scale = reachDeg / spanDeg(tail, head);
  return {
    lat: point.lat + (head.lat - tail.lat) * scale,
    lon: point.lon + (head.lon - tail.lon) * scale,
  };
}

function spanDeg(from: LatLon, to: LatLon): number {
  return Math.hypot(to.lat - from.lat, to.lon - from.lon);
}

function layOutStreets(area: string, [centreWord, mains, crosses, tiltDeg]: Layout): StarterRoad[] {
  const centre = readPoint(centreWord);
  const [sin, cos] = [Math.sin((tiltDeg * Math.PI) / 180), Math.cos((tiltDeg * Math.PI) / 180)];
  const corner = (main: number, cross: number): LatLon => {
    const east = (main - (mains - 1) / 2) * BLOCK_DEG;
    const north = ((crosses - 1) / 2 - cross) * BLOCK_DEG;
    return {
      lat: centre.lat + north * cos - east * sin,
      lon: centre.lon + east * cos + north * sin,
    };
  };
  const street = (idx: number, type: string, points: LatLon[]): StarterRoad => ({
    name: `${area} ${['1st', '2nd', '3rd'][idx] ?? `${idx + 1}th`} ${type}`,
    kind: 'residential',
    points,
  });
  const mainIdxs = [...Array(mains).keys()];
  const crossIdxs = [...Array(crosses).keys()];

  return [
    ...mainIdxs.map((main) =>
      street(
        main,
        'Main',
        crossIdxs.map((cross) => corner(main, cross)),
      ),
    ),
    ...crossIdxs.map((cross) =>
      street(
        cross,
        'Cross',
        mainIdxs.map((main) => corner(main, cross)),
      ),
    ),
  ];
}
