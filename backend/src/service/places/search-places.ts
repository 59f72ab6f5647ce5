import type { LatLon, Place } from '@humraah/contract';
import type { Db } from '../../dao/db';
import {
  findCorrections,
  findPlacesByPrefix,
  findPlacesByWords,
  type Candidate,
  type Correction,
} from '../../dao/place-dao';
import { parsePlaceQuery, type PlaceQuery } from '../../map/places/place-query';
import { MAX_RESULTS, rankPlaces } from '../../map/places/rank-places';
import type { Context } from '../context';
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
  if (!isTooLittle(found)) return rankPlaces(found, query).map(toPlace);

  const { places, corrections } = await findDespiteTypos(db, query, near);
  return rankPlaces([...found, ...places], query, corrections).map(toPlace);
}

/** A few shops that spell it "Banglore" on their signs must not hide the city. */
function isTooLittle(found: Candidate[]): boolean {
  const count = new Set(found.map(({ id }) => id)).size;
  const hasWellKnown = found.some(({ importance }) => importance >= WELL_KNOWN_IMPORTANCE);
  return count < (hasWellKnown ? 1 : 3) * MAX_RESULTS;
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
