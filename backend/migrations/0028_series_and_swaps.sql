-- Up Migration

CREATE TABLE ride_series (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users,
  -- The weekdays, and how many weeks are published at a time.
  repeat jsonb NOT NULL,
  -- The outward ride and its return, as they would be on the first day that is not yet published.
  next_offer jsonb NOT NULL,
  -- From this time the series is about to end. It is null once the host has cancelled the rest.
  ending_from timestamptz,
  is_host_told boolean NOT NULL DEFAULT false
);
CREATE INDEX ride_series_by_host ON ride_series (host_id);
CREATE INDEX ride_series_to_remind ON ride_series (ending_from)
  WHERE ending_from IS NOT NULL AND NOT is_host_told;

ALTER TABLE carpool_rides
  ADD series_id uuid REFERENCES ride_series ON DELETE SET NULL,
  ADD is_return boolean NOT NULL DEFAULT false;
CREATE INDEX rides_by_series ON carpool_rides (series_id, depart_at) WHERE series_id IS NOT NULL;

CREATE TABLE regulars (
  host_id uuid NOT NULL REFERENCES users,
  passenger_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (host_id, passenger_id)
);
CREATE INDEX regulars_by_passenger ON regulars (passenger_id);

ALTER TABLE taxi_trips
  -- The route_version at which the trip last looked for a seat. Null makes it look again.
  ADD seat_search_version integer,
  ADD is_told_of_seat boolean NOT NULL DEFAULT false;
CREATE INDEX taxi_trips_to_find_seats ON taxi_trips (seq)
  WHERE status = 'scheduled' AND NOT is_told_of_seat
    AND seat_search_version IS DISTINCT FROM route_version;
CREATE INDEX taxi_trips_awaiting_seats ON taxi_trips (scheduled_at)
  WHERE status = 'scheduled' AND NOT is_told_of_seat AND scheduled_at IS NOT NULL;

-- This is to scheduled taxis what ride_openings is to commutes.
CREATE TABLE ride_openings_for_taxis (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ride_id uuid NOT NULL REFERENCES carpool_rides,
  due_at timestamptz NOT NULL
);
CREATE INDEX ride_openings_for_taxis_by_deadline ON ride_openings_for_taxis (due_at);

ALTER TABLE bookings
  ADD replaces_trip_id uuid REFERENCES taxi_trips,
  -- That trip's route_version when the swap was asked for. It is null once the swap is settled.
  ADD open_swap_version integer;
CREATE UNIQUE INDEX one_open_swap_per_trip ON bookings (replaces_trip_id)
  WHERE open_swap_version IS NOT NULL AND ended_at IS NULL;
