import type { LatLon } from '@humraah/contract';
import type { SpeltName } from '../map/places/address/spelt-names';
import type { Db } from './db';
import { APPEAL, type Candidate } from './place-dao';

export interface AddressCandidate extends Omit<Candidate, 'otherNames' | 'appeal'> {
  points: LatLon[];
  speltNames: SpeltName[];
}

export interface KnownSpelling {
  /** This is null if no place has the word. */
  rarity: number | null;
  corrections: string[];
}

/** A word this rare may be a typo even though the map has it, since mappers make typos too. */
const MAYBE_TYPO_RARITY = 0.9;

const COLUMNS = 'id, label, area, kind, category, importance, lat, lon, points, spelt_names';

/** Looks up each spelling, in order. One that may be a typo also gets the known ones nearest to it. */
export function lookUpSpellings(db: Db, spellings: string[]): Promise<KnownSpelling[]> {
  return db.rows<KnownSpelling>(
    `SELECT known.rarity, ARRAY(
       SELECT spelling FROM place_spellings
       WHERE coalesce(known.rarity, 1) > $2 AND typed ~ '^[a-z]{4,30}$' AND typed ~ '[aeiou]'
         AND spelling % typed AND levenshtein(typed, spelling) <= 1 + length(typed) / 9
       ORDER BY levenshtein(typed, spelling), rarity
       LIMIT 4) AS corrections
     FROM unnest($1::text[]) WITH ORDINALITY AS word (typed, position)
     LEFT JOIN place_spellings AS known ON known.spelling = typed
     ORDER BY position`,
    [spellings, MAYBE_TYPO_RARITY],
  );
}

/** Finds, for each phrase, the best few places that have its sound in a name. */
export function findPlacesBySounds(
  db: Db,
  phrases: { sound: string; spelling: string }[],
  near: LatLon,
  limitPerPhrase: number,
): Promise<AddressCandidate[]> {
  return db.rows<AddressCandidate>(
    `SELECT ${COLUMNS} FROM places
     WHERE id = ANY (ARRAY(
       SELECT place_id FROM json_to_recordset($3) AS typed (sound text, spelling text), LATERAL (
         SELECT place_id FROM place_sounds
         WHERE sound = typed.sound
         ORDER BY ${APPEAL} + share_of_name - 0.3 * levenshtein(spelling, typed.spelling) DESC
         LIMIT $4) AS best))`,
    [near.lat, near.lon, JSON.stringify(phrases), limitPerPhrase],
  );
}

/**
 * Like `findPlacesBySounds`, but looks only within about 3 km of any of the points, and prefers
 * near places to well-known ones.
 */
export function findPlacesBySoundsAround(
  db: Db,
  phrases: { sound: string; spelling: string }[],
  points: LatLon[],
  limitPerPhrase: number,
): Promise<AddressCandidate[]> {
  const centres = points.map(({ lat, lon }) => `(${lon},${lat})`);
  return db.rows<AddressCandidate>(
    `SELECT ${COLUMNS} FROM places
     WHERE id = ANY (ARRAY(
       SELECT place_id FROM json_to_recordset($1) AS typed (sound text, spelling text), LATERAL (
         SELECT place_id FROM place_sounds, LATERAL (
           SELECT 110 * min(point(lon, lat) <-> centre) AS km FROM unnest($2::point[]) AS centre
         ) AS nearest
         WHERE sound = typed.sound AND point(lon, lat) <@ ANY ($4::circle[])
         ORDER BY share_of_name - 0.3 * levenshtein(spelling, typed.spelling) - 0.2 * km DESC
         LIMIT $3) AS best))`,
    [
      JSON.stringify(phrases),
      centres,
      limitPerPhrase,
      centres.map((centre) => `<${centre},0.027>`),
    ],
  );
}

/**
 * Finds the town or locality of a PIN code, placed at the middle of the places that have the code.
 * The median ignores a mistyped code.
 */
export async function findPinCodeArea(
  db: Db,
  pinCode: string,
): Promise<AddressCandidate | undefined> {
  const centre = await db.row<LatLon>(
    `SELECT percentile_cont(0.5) WITHIN GROUP (ORDER BY lat) AS lat,
            percentile_cont(0.5) WITHIN GROUP (ORDER BY lon) AS lon
     FROM places WHERE pin_code = $1 HAVING count(*) > 0`,
    [pinCode],
  );
  if (!centre) return undefined;

  const area = await db.row<AddressCandidate>(
    `SELECT ${COLUMNS} FROM places WHERE kind IN ('city', 'town', 'locality')
     ORDER BY point(lon, lat) <-> point($2, $1) LIMIT 1`,
    [centre.lat, centre.lon],
  );
  return area && { ...area, ...centre };
}
