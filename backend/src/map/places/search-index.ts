import type { LatLon } from '@humraah/contract';
import {
  listNameSounds,
  measureRarities,
  spellNames,
  type NameSound,
  type SpeltName,
} from './address/spelt-names';
import { groupBy, minBy } from './lists';
import type { MapPlace } from './map-place';
import { middleOf } from './middle';
import { toKeysFromEachWord, toSearchKey, toSearchWords } from './search-words';

interface IndexedPlace extends Omit<MapPlace, 'otherAreaNames'> {
  id: number;
  nameWords: string[];
  areaWords: string[];
  speltNames: SpeltName[];
}

/** These fields are copied from a place, so that its keys and sounds can be ranked without it. */
interface PlaceRef extends LatLon {
  placeId: number;
  importance: number;
}

export interface SearchIndex {
  places: IndexedPlace[];
  keys: (PlaceRef & { key: string; isWholeName: boolean })[];
  sounds: (PlaceRef & NameSound)[];
  words: { word: string; importance: number }[];
  spellings: { spelling: string; rarity: number }[];
  centre: LatLon;
}

/**
 * At or above this importance, a name is so familiar that people run its words together, as in
 * "electroniccity".
 */
const HOUSEHOLD_NAME_IMPORTANCE = 0.6;

/** Builds the rows of the tables that place search reads. */
export function buildSearchIndex(mapPlaces: MapPlace[]): SearchIndex {
  const named = groupBy(mapPlaces, toAreaText).flatMap((neighbours) => {
    const areaWords = [...new Set(toSearchWords(toAreaText(neighbours[0])))];
    return neighbours.map(({ otherAreaNames, ...place }) => ({
      ...place,
      areaWords,
      names: spellNames(place),
    }));
  });
  const rarities = measureRarities(named.map(({ names }) => names));
  const addRarities = (name: string[]): SpeltName =>
    name.map((spelling) => [spelling, rarities.get(spelling) ?? 1]);
  const places = named.map(({ names, ...place }, id) => ({
    ...place,
    id,
    nameWords: listNameWords(place),
    speltNames: names.map(addRarities),
  }));
  return {
    places,
    // Sorted rows are quicker to insert, and those that one search reads then lie together.
    keys: places.flatMap(listKeys).sort((a, b) => (a.key < b.key ? -1 : 1)),
    sounds: places.flatMap(listSounds).sort((a, b) => (a.sound < b.sound ? -1 : 1)),
    words: listVocabulary(places),
    spellings: Array.from(rarities, ([spelling, rarity]) => ({ spelling, rarity })),
    centre: findBusiestPoint(places),
  };
}

function toAreaText({ area, otherAreaNames }: MapPlace): string {
  return [area, ...otherAreaNames].join(', ');
}

function listNameWords({
  label,
  otherNames,
  importance,
}: Omit<MapPlace, 'otherAreaNames'>): string[] {
  const words = new Set([label, ...otherNames].flatMap(toSearchWords));
  if (importance >= HOUSEHOLD_NAME_IMPORTANCE) words.add(toSearchKey(label));
  return [...words];
}

function listKeys({
  id,
  label,
  otherNames,
  importance,
  lat,
  lon,
}: IndexedPlace): SearchIndex['keys'] {
  const wholeNames = [label, ...otherNames].map(toSearchKey);
  return [...new Set([...wholeNames, ...toKeysFromEachWord(label)])].map((key) => ({
    key,
    isWholeName: wholeNames.includes(key),
    placeId: id,
    importance,
    lat,
    lon,
  }));
}

function listSounds({ id, speltNames, importance, lat, lon }: IndexedPlace): SearchIndex['sounds'] {
  return listNameSounds(speltNames).map((sound) => ({
    placeId: id,
    importance,
    lat,
    lon,
    ...sound,
  }));
}

function listVocabulary(places: IndexedPlace[]): SearchIndex['words'] {
  const importanceByWord = new Map<string, number>();
  for (const { nameWords, importance } of places) {
    for (const word of nameWords) {
      importanceByWord.set(word, Math.max(importance, importanceByWord.get(word) ?? 0));
    }
  }
  return Array.from(importanceByWord, ([word, importance]) => ({ word, importance }));
}

/**
 * Divides the map into squares a tenth of a degree wide, and returns the middle of the one with the
 * most places.
 */
function findBusiestPoint(places: LatLon[]): LatLon {
  const squares = groupBy(places, ({ lat, lon }) => `${lat.toFixed(1)} ${lon.toFixed(1)}`);
  return middleOf(minBy(squares, (square) => -square.length) ?? places);
}
