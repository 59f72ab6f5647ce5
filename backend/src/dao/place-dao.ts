import type { LatLon, PlaceCategory } from '@humraah/contract';
import type { MapPlace } from '../map/places/map-place';
import type { PlaceQuery } from '../map/places/place-query';
import type { Db } from './db';

export type StoredPlace = Omit<MapPlace, 'otherAreaNames' | 'category' | 'pinCode' | 'points'>;

export type Neighbour = Omit<StoredPlace, 'otherNames'>;

export interface Candidate extends StoredPlace {
  id: number;
  category: PlaceCategory | null;
  /** This is the place's importance, less a share for its distance from the person who searches. */
  appeal: number;
}

export interface Correction {
  typed: string;
  word: string;
  edits: number;
}

/** Each step of a search hands over this many places for ranking. */
const CANDIDATE_LIMIT = 40;

/** A single letter is too little to suggest a lesser place by. */
const LANDMARK_IMPORTANCE = 0.41;

/** Numbers and these common words are matched whole, so that "5" does not find "50". */
const FINISHED_WORD = /^(\d+|road|main|cross|nagar|layout|railway|station|stop)$/;

const LAST_CHARACTER = 'chr(1114111)';

const COLUMNS = 'label, other_names, area, kind, importance, lat, lon';

/** $1 and $2 are the searcher's position. */
const KM_AWAY = '110 * (point(lon, lat) <-> point($2, $1))';

/** A distance of 2 km lowers a place's appeal by 0.09, 20 km by 0.24, and 2,000 km by 0.6. */
export const APPEAL = `importance - 0.08 * ln(1 + ${KM_AWAY})`;

/** Beyond a city's 45 km, each doubling of the distance costs 0.2 more. */
const LOCAL_APPEAL = `${APPEAL} - 0.3 * ln(greatest(1, ${KM_AWAY} / 45))`;

const KIND_WORDS = ['airport', 'international', 'railway', 'station'];

/** Someone who types only "airport" or "railway station" means one near them. */
function appealFor(spellingsOfEachWord: string[][]): string {
  const isOnlyAKind =
    spellingsOfEachWord.length > 0 &&
    spellingsOfEachWord.every((spellings) => spellings.some(beginsKindWord));
  return isOnlyAKind ? LOCAL_APPEAL : APPEAL;
}

function beginsKindWord(typed: string): boolean {
  return typed.length > 3 && KIND_WORDS.some((word) => word.startsWith(typed));
}

/** Returns undefined until a map has been imported. */
export function findMapCentre(db: Db): Promise<LatLon | undefined> {
  return db.row<LatLon>('SELECT lat, lon FROM place_centre');
}

/** Finds places that have a name, or a word in their label, that begins with the key. */
export function findPlacesByPrefix(
  db: Db,
  { text, key, spellings }: PlaceQuery,
  near: LatLon,
): Promise<Candidate[]> {
  const appeal = appealFor(spellings);
  return db.rows<Candidate>(
    `SELECT id, category, ${COLUMNS}, ${appeal} AS appeal FROM places
     WHERE id IN (
       (SELECT place_id FROM place_keys
        WHERE key >= $3 AND key < $3 || ${LAST_CHARACTER} AND importance >= $5
        ORDER BY ${appeal}
          + CASE WHEN NOT is_whole_name THEN 0 WHEN key = $3 THEN 0.4 ELSE 0.1::float8 END DESC
        LIMIT ${CANDIDATE_LIMIT})
       UNION ALL
       (SELECT id FROM places WHERE label = $4 ORDER BY ${APPEAL} DESC LIMIT 1))`,
    [near.lat, near.lon, key, text, key.length > 1 ? 0 : LANDMARK_IMPORTANCE],
  );
}

/**
 * Finds places that match a spelling of every word, with the first or the last word in their own
 * name.
 */
export function findPlacesByWords(
  db: Db,
  spellingsOfEachWord: string[][],
  near: LatLon,
): Promise<Candidate[]> {
  const terms = spellingsOfEachWord.map((spellings) => `(${spellings.map(toTerm).join(' | ')})`);
  // A last word that is barely begun is in too many names to be worth looking up by itself. IS TRUE
  // keeps it out of the index scan, which takes the query from about 5 ms to under 1 ms.
  const [lastWord = ''] = spellingsOfEachWord.at(-1) ?? [];
  const isBarelyBegun = terms.length > 1 && lastWord.length <= 2;
  const lookedUp = isBarelyBegun && !FINISHED_WORD.test(lastWord) ? terms.slice(0, -1) : terms;
  const inName = isBarelyBegun ? terms.at(0) : `${terms.at(0)} | ${terms.at(-1)}`;
  return db.rows<Candidate>(
    `SELECT id, category, ${COLUMNS}, ${appealFor(spellingsOfEachWord)} AS appeal FROM places
     WHERE name_and_area_words @@ $3::tsquery AND name_words @@ $4::tsquery
       AND (name_and_area_words @@ $5::tsquery) IS TRUE
     ORDER BY appeal DESC
     LIMIT ${CANDIDATE_LIMIT}`,
    [near.lat, near.lon, lookedUp.join(' & '), inName, terms.join(' & ')],
  );
}

function toTerm(word: string): string {
  return FINISHED_WORD.test(word) ? `'${word}'` : `'${word}':*`;
}

/**
 * Finds known words that are, or begin with, something one or two edits from a typed word. One typo
 * can spoil most trigrams of a short word, and thousands of words share the rest. So a short word is
 * looked up by its first letter, and swapped letters are looked up directly.
 */
export function findCorrections(db: Db, typedWords: string[]): Promise<Correction[]> {
  return db.rows<Correction>(
    `SELECT typed, word, edits FROM unnest($1::text[]) AS typed, LATERAL (
       SELECT word, min(edits) AS edits FROM (
         SELECT word, importance, least(
           levenshtein(typed, word), levenshtein(typed, left(word, length(typed)))) AS edits
         FROM place_words WHERE length(typed) > 5 AND word % typed
         UNION ALL
         SELECT word, importance, levenshtein(typed, word) FROM place_words
         WHERE length(typed) <= 5 AND abs(length(word) - length(typed)) <= 1
           AND word >= left(typed, 1) AND word < left(typed, 1) || ${LAST_CHARACTER}
         UNION ALL
         SELECT word, importance, 1 FROM place_words WHERE word = ANY (ARRAY(
           SELECT overlay(typed PLACING reverse(substr(typed, i, 2)) FROM i)
           FROM generate_series(1, length(typed) - 1) AS i))
       ) AS similar_words
       GROUP BY word, importance
       HAVING min(edits) = 1
           OR min(edits) = 2 AND length(typed) >= 6 AND ascii(word) = ascii(typed)
       ORDER BY min(edits) - 2 * importance, word
       LIMIT 5
     ) AS corrections`,
    [typedWords],
  );
}

/** Finds the places nearest to each of the points. */
export async function findNearestPlaces(
  db: Db,
  points: LatLon[],
  limit: number,
): Promise<Neighbour[][]> {
  const found = await db.rows<{ places: Neighbour[] | null }>(
    `SELECT (
       SELECT json_agg(nearest) FROM (
         SELECT label, area, kind, importance, lat, lon FROM places
         ORDER BY point(lon, lat) <-> point(spot.lon, spot.lat) LIMIT ${limit}
       ) AS nearest
     ) AS places
     FROM json_to_recordset($1) AS spot (lat float8, lon float8)`,
    [JSON.stringify(points, ['lat', 'lon'])],
  );
  return found.map(({ places }) => places ?? []);
}

/** Finds the cities, towns and localities within about ten kilometres of any of the points. */
export function findSettlementsAround(db: Db, points: LatLon[]): Promise<StoredPlace[]> {
  return db.rows<StoredPlace>(
    `SELECT DISTINCT ${COLUMNS}
     FROM unnest($1::float8[], $2::float8[]) AS around (y, x)
     JOIN places ON point(lon, lat) <@ box(point(x - 0.1, y - 0.1), point(x + 0.1, y + 0.1))
     WHERE kind IN ('city', 'town', 'locality')`,
    [points.map(({ lat }) => lat), points.map(({ lon }) => lon)],
  );
}
