-- Up Migration

ALTER TABLE taxi_offers
  ADD pickup_duration_s integer,
  -- When the offer was taken from a driver who had not answered it.
  ADD lapsed_at timestamptz;

-- Each step of a search has a deadline and an index of its own, so a backlog of one delays no other.
-- `dispatch_at` is now when a scheduled trip's search begins, or when a requested trip's search ends.
CREATE INDEX scheduled_taxi_trips ON taxi_trips (dispatch_at) WHERE status = 'scheduled';
CREATE INDEX searching_taxi_trips ON taxi_trips (search_ends_at) WHERE status = 'requested';
CREATE INDEX open_taxi_offers_by_expiry ON taxi_offers (expires_at)
  WHERE status = 'open' AND expires_at IS NOT NULL;
