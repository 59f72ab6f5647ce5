import type { LatLon } from '@humraah/contract';
import type { Db } from '../../dao/db';
import {
  findCorrections,
  findPlacesByPrefix,
  findPlacesByWords,
  type Candidate,
} from '../../dao/place-dao';
import {
  addCorrections,
  listCorrectableWords,
  parsePlaceQuery,
} from '../../map/places/place-query';
import { MAX_RESULTS, rankPlaces } from '../../map/places/rank-places';
import { toSearchKey } from '../../map/places/search-words';

const WELL_KNOWN_IMPORTANCE = 0.5;
/**
 * A query this long that begins a real name is taken to have no typo. Skipping its corrections
 * measured 3.6 times as fast.
 */
const SURE_PREFIX_LENGTH = 16;

/**
 * Finds the places that have every typed word. Each step matches more loosely and costs more than
 * the last, and runs only if those before it found too little.
 */
export async function searchName(db: Db, text: string, near: LatLon): Promise<Candidate[]> {
  const query = parsePlaceQuery(text);
  if (!query.key) return [];

  const found = await findPlacesByPrefix(db, query, near);
  if (isEnough(found) || query.spellings.length === 0) return rankPlaces(found, query);

  const isSurePrefix = found.length > 0 && query.key.length >= SURE_PREFIX_LENGTH;
  found.push(...(await findPlacesByWords(db, query.spellings, near)));
  const isSpeltRight =
    isSurePrefix ||
    found.some((place) => isWellKnown(place) && toSearchKey(place.label) === query.key);
  const correctable = listCorrectableWords(query);
  if (isEnough(found) || isSpeltRight || correctable.length === 0) return rankPlaces(found, query);

  const corrections = await findCorrections(db, correctable);
  const spellings = addCorrections(query, corrections);
  if (corrections.length > 0) found.push(...(await findPlacesByWords(db, spellings, near)));
  return rankPlaces(found, query, corrections);
}

function isWellKnown({ importance }: Candidate): boolean {
  return importance >= WELL_KNOWN_IMPORTANCE;
}

/**
 * More results are wanted while none is well known, so that shops which spell it "Banglore" cannot
 * hide the city.
 */
function isEnough(found: Candidate[]): boolean {
  const count = new Set(found.map(({ id }) => id)).size;
  return count >= (found.some(isWellKnown) ? MAX_RESULTS : 3 * MAX_RESULTS);
}
