import { starterPlaces } from '../../../starter-map/places';
import { toSound, toSpellings } from './address/spellings';
import { indexByPosition } from './index-by-position';
import { minBy } from './lists';
import type { PlaceKind, SourcePlace } from './map-place';

const SETTLEMENTS: PlaceKind[] = ['city', 'town', 'locality', 'village', 'neighbourhood'];

/** An extract may have a starter place as one of these kinds. A bus station is a spot there. */
const TWIN_KINDS: Partial<Record<PlaceKind, PlaceKind[]>> = {
  city: SETTLEMENTS,
  town: SETTLEMENTS,
  locality: SETTLEMENTS,
  station: ['station', 'spot'],
};

/** The starter's positions are approximate, and a large place has no one centre. */
const SAME_PLACE_KM: Partial<Record<PlaceKind, number>> = {
  city: 10,
  town: 4,
  airport: 4,
  locality: 2.5,
  street: 2.5,
};
const SAME_SPOT_KM = 1;

/** An extract covers a position if it has at least this many places around it. */
const COVERED_PLACE_COUNT = 20;

/**
 * Gives an extract's places the nicknames, codes and Hindi names that the starter map knows them by.
 * A starter place that the extract lacks is added, if the extract covers its position.
 */
export function addStarterNames(places: SourcePlace[]): SourcePlace[] {
  const findNear = indexByPosition(places);
  const renamed = new Map<SourcePlace, SourcePlace>();
  const missing: SourcePlace[] = [];

  for (const starter of starterPlaces) {
    const nearby = findNear(starter, SAME_PLACE_KM[starter.kind] ?? SAME_SPOT_KM, Infinity);
    const twin = findTwin(starter, nearby);
    if (twin) renamed.set(twin, combine(renamed.get(twin) ?? twin, starter));
    else if (nearby.length >= COVERED_PLACE_COUNT) missing.push(starter);
  }
  return places.map((place) => renamed.get(place) ?? place).concat(missing);
}

function findTwin(starter: SourcePlace, nearby: SourcePlace[]): SourcePlace | undefined {
  const kinds = TWIN_KINDS[starter.kind] ?? [starter.kind];
  // Another name of a locality or a street is often that of its neighbour too.
  const isVague = starter.kind === 'locality' || starter.kind === 'street';
  const sounds = [starter.label, ...(isVague ? [] : starter.otherNames)].map(soundOf);
  const twins = nearby.filter(
    ({ kind, label, otherNames }) =>
      kinds.includes(kind) && [label, ...otherNames].some((name) => sounds.includes(soundOf(name))),
  );
  return minBy(twins, ({ importance }) => -importance);
}

function soundOf(name: string): string {
  return toSound(toSpellings(name.replace(/ Railway Station$/, '')).join(''));
}

function combine(place: SourcePlace, starter: SourcePlace): SourcePlace {
  // Some sources list a town under a name that it gave up long ago.
  const label = starter.kind === 'city' || starter.kind === 'town' ? starter.label : place.label;
  const names = new Set([starter.label, ...starter.otherNames, place.label, ...place.otherNames]);
  names.delete(label);
  const importance = Math.max(place.importance, starter.importance);
  return { ...place, label, otherNames: [...names], importance };
}
