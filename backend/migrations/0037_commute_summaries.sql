-- Up Migration

-- The day that the latest evening summary was about.
ALTER TABLE commutes ADD summarised_date date;
