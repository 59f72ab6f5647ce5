-- Up Migration

-- `trip_id` is a taxi trip's or a carpool ride's. A ping is stored only while its sender drives that
-- trip, so no foreign key is needed. The primary key makes a ping that is sent again count once.
CREATE TABLE pings (
  user_id uuid NOT NULL,
  trip_id uuid NOT NULL,
  at timestamptz NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  -- Zero when the phone did not say.
  accuracy_m integer NOT NULL,
  heading smallint,
  mocked boolean NOT NULL,
  PRIMARY KEY (user_id, trip_id, at)
);

-- How far along the route lies the last stop or boarding point that the car has been to.
ALTER TABLE carpool_rides ADD passed_m integer NOT NULL DEFAULT 0;

-- Every car that is on a trip now, with the people who may watch it.
CREATE VIEW drives AS
SELECT id AS trip_id, 'taxi' AS kind, driver_id, next_stop_idx, 0 AS passed_m,
  (extract(epoch FROM started_at) * 1000)::bigint AS started_at_ms,
  waiting_since IS NOT NULL AS is_at_pickup, json_build_array(rider_id) AS watcher_ids
FROM taxi_trips
WHERE ended_at IS NULL AND status NOT IN ('scheduled', 'requested')
UNION ALL
SELECT id, 'ride', host_id, next_stop_idx, passed_m,
  (extract(epoch FROM started_at) * 1000)::bigint, false,
  to_json(ARRAY(SELECT passenger_id FROM bookings WHERE ride_id = ride.id AND status = 'confirmed'))
FROM carpool_rides ride
WHERE status = 'started';
