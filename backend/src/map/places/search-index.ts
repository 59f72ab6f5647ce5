import type { LatLon } from '@humraah/contract';
import { groupBy, minBy } from './lists';
import type { MapPlace } from './map-place';
import { middleOf } from './middle';
import { toKeysFromEachWord, toSearchKey, toSearchWords } from './search-words';

interface IndexedPlace extends Omit<MapPlace, 'otherAreaNames'> {
  id: number;
  nameWords: string[];
  areaWords: string[];
}

interface IndexedKey extends LatLon {
  key: string;
  isWholeName: boolean;
  placeId: number;
  importance: number;
}

export interface SearchIndex {
  places: IndexedPlace[];
  keys: IndexedKey[];
  words: { word: string; importance: number }[];
  centre: LatLon;
}

/**
 * At or above this importance, a name is so familiar that people run its words together, as in
 * "electroniccity".
 */
const HOUSEHOLD_NAME_IMPORTANCE = 0.6;

/** Builds the rows of the tables that place search reads. */
export function buildSearchIndex(mapPlaces: MapPlace[]): SearchIndex {
  const places = groupBy(mapPlaces, toAreaText)
    .flatMap((neighbours) => {
      const areaWords = [...new Set(toSearchWords(toAreaText(neighbours[0])))];
      return neighbours.map(({ otherAreaNames, ...place }) => ({ ...place, areaWords }));
    })
    .map((place, id) => ({ ...place, id, nameWords: listNameWords(place) }));
  return {
    places,
    keys: places.flatMap(listKeys),
    words: listVocabulary(places),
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

function listKeys({ id, label, otherNames, importance, lat, lon }: IndexedPlace): IndexedKey[] {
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
