-- Up Migration

CREATE TABLE safety_alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  -- This is the person who may need help.
  user_id uuid NOT NULL REFERENCES users,
  role text NOT NULL CHECK (role IN ('rider', 'passenger', 'driver', 'host')),
  trip_ref uuid NOT NULL,
  -- This is the taxi trip or the carpool ride, under which the car's pings are stored.
  driven_id uuid NOT NULL,
  -- These two are copied, because a driver who cancels is taken off the trip.
  driver_id uuid REFERENCES users,
  vehicle_id uuid REFERENCES vehicles,
  causes text[] NOT NULL DEFAULT '{}',
  raised_at timestamptz NOT NULL,
  taken_by uuid REFERENCES users,
  closed_at timestamptz CHECK (closed_at IS NULL OR taken_by IS NOT NULL)
);
CREATE UNIQUE INDEX one_open_safety_alert ON safety_alerts (user_id, trip_ref)
  WHERE closed_at IS NULL;

-- Someone who deletes their account while another person's alert or ride check is open on their trip
-- has a row here until that is closed. Their pings on that trip stay for as long.
CREATE TABLE kept_for_alerts (
  user_id uuid NOT NULL REFERENCES users,
  driven_id uuid NOT NULL,
  name text NOT NULL,
  phone text NOT NULL,
  PRIMARY KEY (user_id, driven_id)
);

CREATE TABLE sos_calls (
  token text PRIMARY KEY,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  trip_ref uuid NOT NULL,
  alert_id uuid NOT NULL REFERENCES safety_alerts,
  texted_phones text[] NOT NULL DEFAULT '{}',
  -- Only the phone's latest position is kept.
  position jsonb,
  started_at timestamptz NOT NULL,
  ends_at timestamptz NOT NULL,
  safe_at timestamptz
);
CREATE INDEX sos_calls_by_user ON sos_calls (user_id, seq);
CREATE INDEX sos_calls_by_age ON sos_calls (ends_at);

ALTER TABLE emergency_contacts
  ADD auto_share text NOT NULL DEFAULT 'never' CHECK (auto_share IN ('never', 'night', 'always'));

-- A rider may already be in the car when its driver cancels, so the offer remembers that car. When
-- the trip is booked again, the new trip gets a declined copy of the offer with these columns.
ALTER TABLE taxi_offers
  ADD given_up_at timestamptz,
  ADD vehicle_id uuid REFERENCES vehicles,
  ADD had_arrived boolean NOT NULL DEFAULT false;
CREATE INDEX given_up_cars_by_driver ON taxi_offers (driver_id) WHERE given_up_at IS NOT NULL;

-- Lists everyone who has had a part in a taxi trip or a carpool ride. The conditions on `ended_at`
-- are always true. They let a lookup by user combine the indexes of open trips and of past ones.
CREATE VIEW trip_parties AS
SELECT id AS driven_id, id AS trip_ref, rider_id AS user_id, 'rider' AS role, starts_at,
  false AS has_left
FROM taxi_trips WHERE ended_at IS NULL OR ended_at IS NOT NULL
UNION ALL
SELECT id, id, driver_id, 'driver', starts_at, false
FROM taxi_trips WHERE driver_id IS NOT NULL AND (ended_at IS NULL OR ended_at IS NOT NULL)
UNION ALL
SELECT trip_id, trip_id, driver_id, 'driver', expires_at, true
FROM taxi_offers WHERE status = 'given_up' OR given_up_at IS NOT NULL
UNION ALL
SELECT id, id, host_id, 'host', depart_at, false FROM carpool_rides
UNION ALL
SELECT ride_id, id, passenger_id, 'passenger', board_at, status IN ('rejected', 'cancelled')
FROM bookings WHERE ended_at IS NULL OR ended_at IS NOT NULL;

ALTER TABLE staff_actions ADD trip_ref uuid;

CREATE INDEX staff_members ON users (created_at) WHERE is_verifier;
CREATE INDEX vehicles_by_plate ON vehicles (plate);
CREATE INDEX failed_taxi_searches ON taxi_trips (ended_at) WHERE status = 'no_driver';
