import { distanceM, type LatLon } from '@humraah/contract';
import { groupBy, minBy } from './lists';
import type { PlaceKind, SourcePlace } from './map-place';
import { middleOf } from './middle';
import { toSearchKey } from './search-words';

/** The entries that are all the same place, with the most important one first. */
type Duplicates = [SourcePlace, ...SourcePlace[]];

/** Two entries with the same name are one place if they are within this distance of each other. */
const SAME_PLACE_M: Record<Exclude<PlaceKind, 'street' | 'spot'>, number> = {
  city: 10_000,
  town: 4000,
  airport: 4000,
  locality: 2500,
  village: 1000,
  neighbourhood: 800,
  station: 600,
  'bus-stop': 600,
};

/**
 * At or above this importance, a street is taken to be a main road, and a spot to have large
 * grounds.
 */
const LARGE_IMPORTANCE = 0.35;

const STREET_POINTS_APART_M = 300;

/**
 * Merges each place that is mapped twice, or in many pieces as a street is, into one. The result is
 * sorted with the most important place first.
 */
export function mergeDuplicates(places: SourcePlace[]): SourcePlace[] {
  const stations = places.filter(({ kind }) => kind === 'station');
  const others = places.filter(({ kind }) => kind !== 'station');
  return mergeBy(others.concat(mergeBy(stations, toStationKey)), toLabelKey).sort(byImportance);
}

function mergeBy(places: SourcePlace[], keyOf: (place: SourcePlace) => string): SourcePlace[] {
  return groupBy(places.toSorted(byImportance), keyOf).flatMap(findDuplicates).map(merge);
}

function byImportance(a: SourcePlace, b: SourcePlace): number {
  return b.importance - a.importance || b.otherNames.length - a.otherNames.length;
}

/**
 * Leaves "metro station" or "railway station" out of the key, because a station can be mapped twice
 * with only one entry tagged as a metro station.
 */
function toStationKey({ label }: SourcePlace): string {
  return toSearchKey(label).replace(/(metro|railway)station$/, '');
}

function toLabelKey({ kind, label }: SourcePlace): string {
  return kind === 'street' ? `street ${toSearchKey(label)}` : toSearchKey(label);
}

function samePlaceM({ kind, importance }: SourcePlace): number {
  const isLarge = importance >= LARGE_IMPORTANCE;
  if (kind === 'street') return isLarge ? 3000 : 800;
  if (kind === 'spot') return isLarge ? 500 : 200;
  return SAME_PLACE_M[kind];
}

function findDuplicates(namesakes: SourcePlace[]): Duplicates[] {
  const found: Duplicates[] = [];
  for (const place of namesakes) {
    const same = found.find(([best]) => distanceM(best, place) <= samePlaceM(best));
    if (same) same.push(place);
    else found.push([place]);
  }
  return found;
}

function merge(duplicates: Duplicates): SourcePlace {
  const [best] = duplicates;
  const { lat, lon } = best.kind === 'street' ? findMiddlePiece(duplicates) : best;
  const names = new Set(duplicates.flatMap(({ otherNames }) => otherNames));
  names.delete(best.label);
  const state = duplicates.find((place) => place.state)?.state;
  const pinCode = duplicates.find((place) => place.pinCode)?.pinCode;
  const points = best.kind === 'street' ? listSpacedPoints(duplicates) : undefined;
  return { ...best, lat, lon, otherNames: [...names], state, pinCode, points };
}

function listSpacedPoints(pieces: Duplicates): LatLon[] {
  const points: LatLon[] = [];
  for (const { lat, lon } of [...pieces, ...pieces.flatMap((piece) => piece.points ?? [])]) {
    const isApart = points.every((point) => distanceM(point, { lat, lon }) > STREET_POINTS_APART_M);
    if (isApart) points.push({ lat, lon });
  }
  return points;
}

function findMiddlePiece(pieces: Duplicates): SourcePlace {
  const middle = middleOf(pieces);
  return minBy(pieces, (piece) => distanceM(piece, middle)) ?? pieces[0];
}
