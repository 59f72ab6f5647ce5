import type { LatLon, Place } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import {
  findCorrections,
  findLandmarksByKeys,
  findMapCentre,
  findPlacesByPrefix,
  findPlacesByWords,
  type Candidate,
} from '../../dao/place-dao';
import {
  addCorrections,
  listCorrectableWords,
  listPhraseKeys,
  parsePlaceQuery,
  type PlaceQuery,
} from '../../map/places/place-query';
import { MAX_RESULTS, rankPlaces } from '../../map/places/rank-places';
import { toSearchKey } from '../../map/places/search-words';
import { toPlace } from './to-place';

const WELL_KNOWN_IMPORTANCE = 0.5;
/**
 * A query this long that begins a real name is taken to have no typo. Skipping its corrections
 * measured 3.6 times as fast.
 */
const SURE_PREFIX_LENGTH = 16;

export async function searchPlaces(
  { db }: Context,
  { q, lat, lon }: { q: string } & Partial<LatLon>,
): Promise<Place[]> {
  const near = lat === undefined || lon === undefined ? await findMapCentre(db) : { lat, lon };
  const query = parsePlaceQuery(q);
  if (!near || !query.key) return [];

  return (await findBestPlaces(db, query, near)).map(toPlace);
}

/**
 * Each step matches more loosely and costs more than the last, and runs only if those before it
 * found too little.
 */
async function findBestPlaces(db: Db, query: PlaceQuery, near: LatLon): Promise<Candidate[]> {
  const found = await findPlacesByPrefix(db, query, near);
  if (isEnough(found) || query.spellings.length === 0) return rankPlaces(found, query);

  const isSurePrefix = found.length > 0 && query.key.length >= SURE_PREFIX_LENGTH;
  found.push(...(await findPlacesByWords(db, query.spellings, near)));
  const isSpeltRight =
    isSurePrefix ||
    found.some((place) => isWellKnown(place) && toSearchKey(place.label) === query.key);
  if (isEnough(found) || isSpeltRight) return rankPlaces(found, query);

  const corrections = await findCorrections(db, listCorrectableWords(query));
  const spellings = addCorrections(query, corrections);
  if (corrections.length > 0) found.push(...(await findPlacesByWords(db, spellings, near)));
  if (found.length > 0) return rankPlaces(found, query, corrections);

  // The map has no house numbers, but "42, Rose Villa, Koramangala" still names a locality.
  found.push(...(await findLandmarksByKeys(db, listPhraseKeys(query), near)));
  if (spellings.length > 2) {
    found.push(...(await findPlacesByWords(db, spellings, near, { mayLackOne: true })));
  }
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
