import type { LatLon } from '@humraah/contract';
import type { Mention } from './find-mentions';
import { closeness, ROUGH_KM_PER_DEGREE, listPoints, reachKm } from './reach';

/** This is a mention, prepared for being compared with every other one. */
interface Neighbour {
  points: LatLon[];
  withinKm: number;
  words: { idx: number; fit: number }[];
  /** The mention says nothing about a place outside this box, so most pairs are skipped cheaply. */
  south: number;
  north: number;
  west: number;
  east: number;
}

/** A word counts for a little less if a neighbour explains it, so the place named wins a tie. */
const NEIGHBOUR_DISCOUNT = 0.95;
/** Closeness has fallen to a fiftieth at this many times a place's reach. */
const MAX_REACHES = 3.6;

export function toNeighbour({ place, fits }: Mention): Neighbour {
  const points = listPoints(place).map(({ lat, lon }) => ({ lat, lon }));
  const withinKm = reachKm(place);
  const margin = (MAX_REACHES * withinKm) / ROUGH_KM_PER_DEGREE;
  const lats = points.map(({ lat }) => lat);
  const lons = points.map(({ lon }) => lon);
  return {
    points,
    withinKm,
    words: fits.map((fit, idx) => ({ idx, fit })).filter(({ fit }) => fit > 0),
    south: Math.min(...lats) - margin,
    north: Math.max(...lats) + margin,
    west: Math.min(...lons) - margin,
    east: Math.max(...lons) + margin,
  };
}

/** Raises the fit of each word that a mention around the point explains better. */
export function addNeighbours(ownFits: number[], point: LatLon, neighbours: Neighbour[]): number[] {
  const { lat, lon } = point;
  const best = [...ownFits];
  for (const { points, withinKm, words, south, north, west, east } of neighbours) {
    if (lat < south || lat > north || lon < west || lon > east) continue;
    const trust = NEIGHBOUR_DISCOUNT * closeness(point, points, withinKm);
    for (const { idx, fit } of words) best[idx] = Math.max(best[idx] ?? 0, trust * fit);
  }
  return best;
}
