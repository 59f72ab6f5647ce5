import { distanceM } from '@humraah/contract';
import { groupBy, minBy } from './lists';
import type { PlaceKind, SourcePlace } from './map-place';
import { middleOf } from './middle';
import { toSearchKey } from './search-words';

/** The best known of its duplicates comes first. */
type Duplicates = [SourcePlace, ...SourcePlace[]];

/** Within this distance, something of the same name is the same place. */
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

/** From this importance up, a street is a main road and a spot has grounds of its own. */
const LARGE_IMPORTANCE = 0.35;

/** One place for each that is mapped twice, or in many pieces as a street is. Best known first. */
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

/** A station can be mapped twice, with only one of the two saying that it is the metro's. */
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
  return { ...best, lat, lon, otherNames: [...names], state };
}

function findMiddlePiece(pieces: Duplicates): SourcePlace {
  const middle = middleOf(pieces);
  return minBy(pieces, (piece) => distanceM(piece, middle)) ?? pieces[0];
}
