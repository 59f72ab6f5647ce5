import { distanceM } from '@humraah/contract';
import { groupBy } from './group-by';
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
  return groupBy(places.toSorted(byImportance), toMergeKey)
    .flatMap(findDuplicates)
    .map(merge)
    .sort(byImportance);
}

function byImportance(a: SourcePlace, b: SourcePlace): number {
  return b.importance - a.importance || b.otherNames.length - a.otherNames.length;
}

function toMergeKey({ kind, label }: SourcePlace): string {
  const key = toSearchKey(label);
  // Not every source says that a station is the metro's.
  if (kind === 'station') return `station ${key.replace(/(metro|railway)station$/, '')}`;
  return kind === 'street' ? `street ${key}` : key;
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
  return pieces.reduce((a, b) => (distanceM(a, middle) <= distanceM(b, middle) ? a : b));
}
