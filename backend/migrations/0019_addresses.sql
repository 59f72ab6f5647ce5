-- Up Migration

-- The next map import fills these columns and tables.
ALTER TABLE places
  ADD COLUMN category text,
  ADD COLUMN pin_code text,
  -- For a street, these are points along it. Other places have none.
  ADD COLUMN points json NOT NULL DEFAULT '[]',
  -- Each name is a list of [spelling, rarity] pairs, one for each word.
  ADD COLUMN spelt_names json NOT NULL DEFAULT '[]';
CREATE INDEX places_by_pin_code ON places (pin_code) INCLUDE (lat, lon) WHERE pin_code IS NOT NULL;

-- This holds the sound of each name, and of each part of a name that is enough to know it by.
CREATE TABLE place_sounds (
  sound text COLLATE "C" NOT NULL,
  spelling text NOT NULL,
  share_of_name real NOT NULL,
  place_id integer NOT NULL,
  importance real NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL
);
CREATE INDEX place_sounds_by_sound ON place_sounds (sound);

CREATE TABLE place_spellings (
  spelling text COLLATE "C" PRIMARY KEY,
  rarity real NOT NULL
);
CREATE INDEX place_spellings_by_trigrams ON place_spellings USING gin (spelling gin_trgm_ops);

ALTER TABLE saved_places ADD COLUMN pickup_note text NOT NULL DEFAULT '';

-- Down Migration

ALTER TABLE saved_places DROP COLUMN pickup_note;
DROP TABLE place_spellings, place_sounds;
ALTER TABLE places
  DROP COLUMN category, DROP COLUMN pin_code, DROP COLUMN points, DROP COLUMN spelt_names;
