-- Past trips are listed by when they ended, since a cancelled trip may have been booked for later.
DROP INDEX past_taxi_trips_by_rider, past_taxi_trips_by_driver, past_bookings_by_passenger,
  past_rides_by_host;
CREATE INDEX past_taxi_trips_by_rider ON taxi_trips (rider_id, ended_at, seq, id)
  WHERE ended_at IS NOT NULL;
CREATE INDEX past_taxi_trips_by_driver ON taxi_trips (driver_id, ended_at, seq, id)
  WHERE ended_at IS NOT NULL;
CREATE INDEX past_bookings_by_passenger ON bookings (passenger_id, ended_at, seq, id)
  WHERE ended_at IS NOT NULL;
CREATE INDEX past_rides_by_host ON carpool_rides (host_id, ended_at, id)
  WHERE ended_at IS NOT NULL;

-- An answer to a driver who had given the trip up named no trip, so a tap could not open it.
UPDATE notifications n SET trip = jsonb_build_object('kind', r.trip_kind, 'id', r.trip_ref)
FROM reports r
WHERE n.kind = 'report_answered' AND n.trip IS NULL
  AND r.reporter_id = n.user_id AND r.answer = n.details ->> 'reason';
