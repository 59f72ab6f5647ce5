-- Up Migration

-- Servers cache a trip's route by this number, so whatever rewrites a route must raise it.
ALTER TABLE taxi_trips ADD route_version integer NOT NULL DEFAULT 1;
ALTER TABLE carpool_rides ADD route_version integer NOT NULL DEFAULT 1;

CREATE OR REPLACE VIEW drives AS
SELECT id AS trip_id, 'taxi' AS kind, driver_id, next_stop_idx, 0 AS passed_m,
  (extract(epoch FROM started_at) * 1000)::bigint AS started_at_ms,
  waiting_since IS NOT NULL AS is_at_pickup, json_build_array(rider_id) AS watcher_ids,
  route_version
FROM taxi_trips
WHERE ended_at IS NULL AND status NOT IN ('scheduled', 'requested')
UNION ALL
SELECT id, 'ride', host_id, next_stop_idx, passed_m,
  (extract(epoch FROM started_at) * 1000)::bigint, false,
  to_json(ARRAY(SELECT passenger_id FROM bookings WHERE ride_id = ride.id AND status = 'confirmed')),
  route_version
FROM carpool_rides ride
WHERE status = 'started';
