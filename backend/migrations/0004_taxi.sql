-- Up Migration

-- A quote lives for minutes and can be asked for again, so it does not wait for the disk.
CREATE UNLOGGED TABLE taxi_quotes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  rider_id uuid NOT NULL,
  stops jsonb NOT NULL,
  scheduled_at timestamptz,
  distance_m integer NOT NULL,
  duration_s integer NOT NULL,
  polyline text NOT NULL,
  legs jsonb NOT NULL,
  timeline jsonb NOT NULL,
  -- Each class's rates at the time of the quote.
  rates jsonb NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX taxi_quotes_by_expiry ON taxi_quotes (expires_at);

CREATE TABLE taxi_trips (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  status text NOT NULL CHECK (status IN (
    'requested', 'scheduled', 'assigned', 'arriving', 'in_progress',
    'completed', 'cancelled', 'no_driver'
  )),
  rider_id uuid NOT NULL REFERENCES users,
  driver_id uuid REFERENCES users CHECK (driver_id <> rider_id),
  vehicle_id uuid REFERENCES vehicles,

  -- What was ordered.
  vehicle_class text NOT NULL CHECK (vehicle_class IN ('mini', 'sedan', 'suv')),
  stops jsonb NOT NULL,
  pickup_note text NOT NULL DEFAULT '',
  scheduled_at timestamptz,
  distance_m integer NOT NULL,
  duration_s integer NOT NULL,
  polyline text NOT NULL,
  legs jsonb NOT NULL,
  timeline jsonb NOT NULL,
  rates jsonb NOT NULL,
  fare_estimate_paise integer NOT NULL,
  payment_method text NOT NULL CHECK (payment_method IN ('cash', 'card', 'upi', 'wallet')),
  card_id uuid,
  -- Earlier dues that this trip collects with its fare.
  dues_paise integer NOT NULL DEFAULT 0,

  -- The deadline: when the search begins, its offer lapses, or it looks again for a driver.
  dispatch_at timestamptz,
  search_ends_at timestamptz,

  pin text NOT NULL CHECK (pin ~ '^\d{4}$'),
  pin_misses integer NOT NULL DEFAULT 0,
  pin_locked_until timestamptz,
  next_stop_idx integer NOT NULL DEFAULT 0,
  -- When the car came to each stop on the way, by the stop's index.
  stops_reached_at jsonb NOT NULL DEFAULT '{}',

  created_at timestamptz NOT NULL,
  starts_at timestamptz NOT NULL GENERATED ALWAYS AS (coalesce(scheduled_at, created_at)) STORED,
  assigned_at timestamptz,
  arrived_at timestamptz,
  -- Since when the car has been seen at the pickup. Saying "I've arrived" from afar does not set it.
  waiting_since timestamptz,
  started_at timestamptz,
  ended_at timestamptz,

  cancellation jsonb,
  final_fare_paise integer,
  tracked_distance_m integer,
  tracked_duration_s integer,
  distance_source text CHECK (distance_source IN ('meter', 'quote')),
  driven_polyline text,

  CHECK ((dispatch_at IS NOT NULL) = (status IN ('scheduled', 'requested'))),
  CHECK ((ended_at IS NOT NULL) = (status IN ('completed', 'cancelled', 'no_driver'))),
  CHECK ((final_fare_paise IS NOT NULL) = (status = 'completed')),
  CHECK (driver_id IS NOT NULL OR status IN ('scheduled', 'requested', 'cancelled', 'no_driver'))
);
CREATE INDEX taxi_trips_to_dispatch ON taxi_trips (dispatch_at) WHERE dispatch_at IS NOT NULL;
-- An index of live rows names its own column in its condition, so that only lookups by that column
-- can use it. Otherwise, after statistics taken on a quiet night, PostgreSQL reads all of it for any.
CREATE INDEX open_taxi_trips_by_rider ON taxi_trips (rider_id)
  WHERE ended_at IS NULL AND rider_id IS NOT NULL;
CREATE UNIQUE INDEX one_live_trip_per_driver ON taxi_trips (driver_id)
  WHERE ended_at IS NULL AND driver_id IS NOT NULL;
CREATE INDEX completed_taxi_trips_by_driver ON taxi_trips (driver_id, ended_at)
  WHERE status = 'completed';

CREATE TABLE taxi_offers (
  seq bigint GENERATED ALWAYS AS IDENTITY,
  trip_id uuid NOT NULL REFERENCES taxi_trips,
  driver_id uuid NOT NULL REFERENCES users,
  -- `given_up`: the driver accepted and then cancelled. `closed`: the trip is over.
  status text NOT NULL DEFAULT 'open'
    CHECK (status IN ('open', 'accepted', 'declined', 'lapsed', 'given_up', 'closed')),
  give_up_reason text,
  pickup_distance_m integer NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (trip_id, seq)
);
CREATE UNIQUE INDEX one_offer_or_trip_per_driver ON taxi_offers (driver_id)
  WHERE status IN ('open', 'accepted') AND driver_id IS NOT NULL;
CREATE UNIQUE INDEX one_driver_per_trip ON taxi_offers (trip_id)
  WHERE status IN ('open', 'accepted') AND trip_id IS NOT NULL;

-- Half-empty pages let a ping rewrite its row in place, without touching the index.
CREATE TABLE drivers (
  user_id uuid PRIMARY KEY REFERENCES users,
  online boolean NOT NULL,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  vehicle_class text NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  -- A square of 0.01°, about 1.1 km. Most pings stay within one.
  cell integer NOT NULL GENERATED ALWAYS AS (floor(lat * 100) * 100000 + floor(lon * 100)) STORED,
  heard_at timestamptz NOT NULL
) WITH (fillfactor = 50);
CREATE INDEX online_drivers_by_cell ON drivers (vehicle_class, cell) WHERE online;
