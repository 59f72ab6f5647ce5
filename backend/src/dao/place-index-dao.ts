import type { SearchIndex } from '../map/places/search-index';
import type { Db } from './db';

const TABLES = ['places', 'place_keys', 'place_words', 'place_sounds', 'place_spellings'];

/** A whole country's rows would not fit in one JSON string. */
const ROWS_PER_INSERT = 10_000;

export async function replaceSearchIndex(db: Db, index: SearchIndex): Promise<void> {
  async function insert(rows: object[], sql: string): Promise<void> {
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      await db.run(sql, [JSON.stringify(rows.slice(start, start + ROWS_PER_INSERT))]);
    }
  }

  // This lock holds back a second import, but no reader. TRUNCATE would hold back both.
  await db.run('LOCK TABLE places IN EXCLUSIVE MODE');
  for (const table of [...TABLES, 'place_centre']) await db.run(`DELETE FROM ${table}`);
  await db.run('INSERT INTO place_centre VALUES ($1, $2)', [index.centre.lat, index.centre.lon]);
  await insert(
    index.places,
    `INSERT INTO places (
       id, label, other_names, area, kind, category, importance, lat, lon, pin_code, points,
       spelt_names, name_words, name_and_area_words)
     SELECT id, label, "otherNames", area, kind, category, importance, lat, lon, "pinCode",
            coalesce(points, '[]'), "speltNames",
            array_to_tsvector("nameWords"), array_to_tsvector("nameWords" || "areaWords")
     FROM json_to_recordset($1) AS place (
       id int, label text, "otherNames" text[], area text, kind text, category text,
       importance real, lat float8, lon float8, "pinCode" text, points json, "speltNames" json,
       "nameWords" text[], "areaWords" text[])`,
  );
  await insert(
    index.keys,
    `INSERT INTO place_keys (key, is_whole_name, place_id, importance, lat, lon)
     SELECT * FROM json_to_recordset($1) AS entry (
       key text, "isWholeName" boolean, "placeId" int, importance real, lat float8, lon float8)`,
  );
  await insert(
    index.words,
    `INSERT INTO place_words (word, importance)
     SELECT * FROM json_to_recordset($1) AS entry (word text, importance real)`,
  );
  await insert(
    index.sounds,
    `INSERT INTO place_sounds (sound, spelling, share_of_name, place_id, importance, lat, lon)
     SELECT * FROM json_to_recordset($1) AS entry (
       sound text, spelling text, "shareOfName" real, "placeId" int, importance real,
       lat float8, lon float8)`,
  );
  await insert(
    index.spellings,
    `INSERT INTO place_spellings (spelling, rarity)
     SELECT * FROM json_to_recordset($1) AS entry (spelling text, rarity real)`,
  );
}

/** Until this has run, searches are planned for the old map and cannot use an index alone. */
export async function vacuumPlaces(db: Db): Promise<void> {
  // Giving space back to the disk would need a lock that holds back searches.
  await db.run(`VACUUM (ANALYZE, TRUNCATE false) ${TABLES.join(', ')}`);
}
