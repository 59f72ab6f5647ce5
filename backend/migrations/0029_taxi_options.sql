-- Up Migration

-- The stop at which a trip there and back turns round, and how long the car waits there.
ALTER TABLE taxi_quotes ADD wait jsonb;

ALTER TABLE taxi_trips
  ADD wait jsonb,
  -- The name and number of the person who travels, when that is not the rider who booked.
  ADD guest jsonb,
  -- The trip counts towards this day's limit of trips for guests.
  ADD guest_booked_at timestamptz,
  ADD keep_searching boolean NOT NULL DEFAULT false,
  -- The trip that took this one's place when its search found nobody.
  ADD rebooked_as_id uuid REFERENCES taxi_trips,
  ADD stop_changes jsonb NOT NULL DEFAULT '[]',
  -- The latest change of stops that needed the driver's yes and has not had it.
  ADD stop_request jsonb,
  -- The deadline for the driver's answer. It is set only while the request is open.
  ADD stop_request_ends_at timestamptz;

CREATE INDEX guest_taxi_trips_by_rider ON taxi_trips (rider_id, guest_booked_at)
  WHERE guest_booked_at IS NOT NULL;
CREATE INDEX rebooked_taxi_trips ON taxi_trips (rebooked_as_id) WHERE rebooked_as_id IS NOT NULL;
CREATE INDEX open_stop_requests ON taxi_trips (stop_request_ends_at)
  WHERE stop_request_ends_at IS NOT NULL;
