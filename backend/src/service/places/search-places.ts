import type { LatLon, Place } from '@humraah/contract';
import type { Db } from '../../dao/db';
import {
  findCorrections,
  findLandmarksByKeys,
  findPlacesByPrefix,
  findPlacesByWords,
  type Candidate,
  type Correction,
} from '../../dao/place-dao';
import { listPhraseKeys, parsePlaceQuery, type PlaceQuery } from '../../map/places/place-query';
import { MAX_RESULTS, rankPlaces } from '../../map/places/rank-places';
import { toSearchKey } from '../../map/places/search-words';
import type { Context } from '../../context';
import { toPlace } from './to-place';

const WELL_KNOWN_IMPORTANCE = 0.5;
const CORRECTABLE_WORD = /^\D{4,30}$/;

export async function searchPlaces(
  { db }: Context,
  { q, lat, lon }: { q: string } & Partial<LatLon>,
): Promise<Place[]> {
  const near = lat === undefined || lon === undefined ? undefined : { lat, lon };
  const query = parsePlaceQuery(q);
  if (!query.key) return [];

  const found = await findPlacesByPrefix(db, query, near);
  if (isTooLittle(found) && query.spellings.length > 0) {
    found.push(...(await findPlacesByWords(db, query.spellings, near)));
  }
  if (!isTooLittle(found) || found.some((place) => isWellKnownAs(place, query))) {
    return rankPlaces(found, query).map(toPlace);
  }

  const { places, corrections } = await findDespiteTypos(db, query, near);
  found.push(...places);
  if (found.length > 0) return rankPlaces(found, query, corrections).map(toPlace);

  // The map has no house numbers, but "42, Rose Villa, Koramangala" still names a locality.
  return rankPlaces(await findLandmarksByKeys(db, listPhraseKeys(query), near), query).map(toPlace);
}

function isWellKnown({ importance }: Candidate): boolean {
  return importance >= WELL_KNOWN_IMPORTANCE;
}

function isWellKnownAs(place: Candidate, { key }: PlaceQuery): boolean {
  return isWellKnown(place) && toSearchKey(place.label) === key;
}

/** A few shops that spell it "Banglore" on their signs must not hide the city. */
function isTooLittle(found: Candidate[]): boolean {
  const count = new Set(found.map(({ id }) => id)).size;
  return count < (found.some(isWellKnown) ? 1 : 3) * MAX_RESULTS;
}

async function findDespiteTypos(
  db: Db,
  query: PlaceQuery,
  near: LatLon | undefined,
): Promise<{ places: Candidate[]; corrections: Correction[] }> {
  const typedWords = new Set([...query.spellings.map(([word]) => word), query.key]);
  const corrections = await findCorrections(
    db,
    [...typedWords].filter((word) => CORRECTABLE_WORD.test(word)),
  );
  if (corrections.length === 0 || query.spellings.length === 0) return { places: [], corrections };

  const corrected = query.spellings.map((spellings) => {
    const own = corrections.filter(({ typed }) => typed === spellings[0] || typed === query.key);
    return [...spellings, ...own.map(({ word }) => word)];
  });
  return { places: await findPlacesByWords(db, corrected, near), corrections };
}
