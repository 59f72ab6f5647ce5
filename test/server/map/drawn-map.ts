import path from 'node:path';
import { buildRoads } from '@humraah/backend/map/build-roads';
import type { OsmElement, OsmTags } from '@humraah/backend/map/places/osm-file';
import { openRoadMap } from '@humraah/backend/map/road-map';
import { lonScaleAt, METRES_PER_DEGREE, type LatLon, type Place } from '@humraah/contract';
import { koramangala } from '../../places';
import { aFileOf, encodeExtract } from '../places/write-extract';

const M_PER_DEG = { lat: METRES_PER_DEGREE, lon: METRES_PER_DEGREE * lonScaleAt(koramangala.lat) };

export interface DrawnRoad {
  /** Roads join where they share a point. */
  through: Place[];
  tags: OsmTags;
}

/** Returns the place that is this many metres east and north of Koramangala. */
export function at(eastM: number, northM: number): Place {
  return {
    label: `${eastM}, ${northM}`,
    lat: koramangala.lat + northM / M_PER_DEG.lat,
    lon: koramangala.lon + eastM / M_PER_DEG.lon,
  };
}

/** This is the reverse of `at`. */
export function metresOf({ lat, lon }: LatLon) {
  const offsets = [
    (lon - koramangala.lon) * M_PER_DEG.lon,
    (lat - koramangala.lat) * M_PER_DEG.lat,
  ];
  return offsets.map((metres) => Math.round(metres) || 0);
}

/**
 * Draws a divided road of 6 km, eastbound 8 m north of its middle and westbound 8 m south, with a
 * U-turn at each end. A second eastbound road with the given tags runs beside its middle 2 km.
 */
export function dividedRoadWith(tags: OsmTags = { bridge: 'yes' }): DrawnRoad[] {
  const oneWay = { highway: 'primary', oneway: 'yes' };
  return [
    { through: [at(-3000, 8), at(-1000, 8), at(1000, 8), at(3000, 8)], tags: oneWay },
    { through: [at(3000, 8), at(3000, -8)], tags: oneWay },
    { through: [at(3000, -8), at(-3000, -8)], tags: oneWay },
    { through: [at(-3000, -8), at(-3000, 8)], tags: oneWay },
    {
      through: [at(-1000, 8), at(-900, 40), at(900, 40), at(1000, 8)],
      tags: { ...oneWay, ...tags },
    },
  ];
}

/** Builds roads into a map folder that lasts as long as the test. */
export async function aDrawnMapDir(roads: DrawnRoad[]) {
  const points = new Map(roads.flatMap(({ through }) => through.map((p) => [p.label, p] as const)));
  const idOf = ({ label }: Place) => [...points.keys()].indexOf(label) + 1;
  const nodes = [...points.values()].map((p): OsmElement => ({ type: 'node', id: idOf(p), ...p }));
  const ways = roads.map(({ through, tags }, idx): OsmElement => {
    return { type: 'way', id: idx + 1, refs: through.map(idOf), tags };
  });
  const file = await aFileOf(encodeExtract([...nodes, ...ways]));
  await buildRoads({ file, mapDir: path.dirname(file) });
  return path.dirname(file);
}

export async function aDrawnMap(roads: DrawnRoad[]) {
  return openRoadMap(await aDrawnMapDir(roads));
}
