-- Up Migration

-- Work that one of the servers does now and then.
CREATE TABLE chores (
  id text PRIMARY KEY,
  due_at timestamptz NOT NULL
);
INSERT INTO chores VALUES ('tidy up', now());

-- Finds old pings at almost no cost to the writing of new ones.
CREATE INDEX pings_by_age ON pings USING brin (at timestamptz_minmax_multi_ops)
  WITH (autosummarize = on);
