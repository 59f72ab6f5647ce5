-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

-- A map import refills these tables together, so nothing may refer to a place's id.
CREATE TABLE places (
  id integer PRIMARY KEY,
  label text NOT NULL,
  other_names text[] NOT NULL,
  area text NOT NULL,
  kind text NOT NULL,
  importance real NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  name_words tsvector NOT NULL,
  name_and_area_words tsvector NOT NULL
);
CREATE INDEX places_by_label ON places (label);
CREATE INDEX places_by_words ON places USING gin (name_words, name_and_area_words);
CREATE INDEX places_by_position ON places USING gist (point(lon, lat));
CREATE INDEX settlements_by_position ON places USING gist (point(lon, lat))
  WHERE kind IN ('city', 'town', 'locality');

-- Every name without its spaces, and each label again from each of its later words.
CREATE TABLE place_keys (
  key text COLLATE "C" NOT NULL,
  is_whole_name boolean NOT NULL,
  place_id integer NOT NULL,
  -- Copied from the place, so that the index alone can rank all that begins with one letter.
  importance real NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL
);
CREATE INDEX place_keys_by_key ON place_keys (key)
  INCLUDE (is_whole_name, place_id, importance, lat, lon);

-- The vocabulary that typos are corrected against.
CREATE TABLE place_words (
  word text COLLATE "C" PRIMARY KEY,
  importance real NOT NULL
);
CREATE INDEX place_words_by_trigrams ON place_words USING gin (word gin_trgm_ops);

-- One row: where the map is busiest. A search that has no position ranks from there.
CREATE TABLE place_centre (
  lat double precision NOT NULL,
  lon double precision NOT NULL
);

-- Down Migration

DROP TABLE place_centre, place_words, place_keys, places;
