-- Up Migration

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TABLE carpool_rides (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid NOT NULL REFERENCES users,
  vehicle_id uuid NOT NULL REFERENCES vehicles,
  status text NOT NULL CHECK (status IN ('open', 'full', 'started', 'completed', 'cancelled')),
  seats_total integer NOT NULL CHECK (seats_total BETWEEN 1 AND 6),
  seats_left integer NOT NULL CHECK (seats_left BETWEEN 0 AND seats_total),
  price_per_seat_paise integer NOT NULL CHECK (price_per_seat_paise > 0),
  instant_book boolean NOT NULL,
  verified_only boolean NOT NULL,
  note text NOT NULL,

  stops jsonb NOT NULL,
  depart_at timestamptz NOT NULL,
  arrive_at timestamptz NOT NULL,
  distance_m integer NOT NULL,
  polyline text NOT NULL,
  -- The route as matching needs it: a simplified line, where its stops lie, and its timeline.
  course json NOT NULL,

  next_stop_idx integer NOT NULL DEFAULT 0,
  driven_polyline text,
  cancellation jsonb,
  created_at timestamptz NOT NULL,
  started_at timestamptz,
  ended_at timestamptz,
  -- When the ride cancels itself if it has not started, or completes itself if it has.
  due_at timestamptz,

  CHECK (status <> 'open' OR seats_left > 0),
  CHECK (status <> 'full' OR seats_left = 0),
  CHECK ((ended_at IS NOT NULL) = (status IN ('completed', 'cancelled'))),
  CHECK ((ended_at IS NULL) = (due_at IS NOT NULL)),
  CONSTRAINT rides_of_a_host_do_not_overlap
    EXCLUDE USING gist (host_id WITH =, tstzrange(depart_at, arrive_at) WITH &&)
    WHERE (ended_at IS NULL)
);
CREATE INDEX rides_by_host ON carpool_rides (host_id, (ended_at IS NULL), depart_at, id);
CREATE INDEX rides_by_deadline ON carpool_rides (due_at) WHERE due_at IS NOT NULL;
CREATE UNIQUE INDEX one_started_ride_per_host ON carpool_rides (host_id)
  WHERE status = 'started' AND host_id IS NOT NULL;

-- Search's index: a row for each stop where a passenger could leave a ride that has yet to start.
CREATE TABLE ride_exits (
  ride_id uuid NOT NULL REFERENCES carpool_rides,
  day date NOT NULL,
  depart_at timestamptz NOT NULL,
  stop point NOT NULL,
  -- Encloses the route from its start to this stop.
  approach box NOT NULL
);
CREATE INDEX ride_exits_by_ride ON ride_exits (ride_id);
CREATE INDEX ride_exits_by_place ON ride_exits USING gist (day, stop, approach)
  INCLUDE (depart_at, ride_id);

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  ride_id uuid NOT NULL REFERENCES carpool_rides,
  passenger_id uuid NOT NULL REFERENCES users,
  status text NOT NULL DEFAULT 'requested'
    CHECK (status IN ('requested', 'confirmed', 'rejected', 'cancelled', 'completed')),
  reason text,
  seats integer NOT NULL CHECK (seats BETWEEN 1 AND 6),
  -- Where the passenger wants to go from and to, and how that fits the ride.
  journey jsonb NOT NULL,
  match jsonb NOT NULL,
  board_at timestamptz NOT NULL,
  -- Kept here because the host may change the route once this booking is over.
  drop_stop jsonb NOT NULL,
  amount_paise integer NOT NULL CHECK (amount_paise > 0),
  payment_method text NOT NULL CHECK (payment_method IN ('cash', 'card', 'upi', 'wallet')),
  card_id uuid,
  is_charging boolean NOT NULL DEFAULT false CHECK (status = 'requested' OR NOT is_charging),
  created_at timestamptz NOT NULL,
  expires_at timestamptz CHECK ((expires_at IS NOT NULL) = (status = 'requested')),
  ended_at timestamptz CHECK ((ended_at IS NULL) = (status IN ('requested', 'confirmed')))
);
CREATE INDEX bookings_by_ride ON bookings (ride_id);
CREATE INDEX bookings_by_deadline ON bookings (expires_at) WHERE expires_at IS NOT NULL;
CREATE UNIQUE INDEX one_live_booking_per_ride ON bookings (ride_id, passenger_id)
  WHERE ended_at IS NULL;

CREATE TABLE ride_alerts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  origin jsonb NOT NULL,
  destination jsonb NOT NULL,
  date date NOT NULL,
  seats integer NOT NULL,
  destination_point point GENERATED ALWAYS AS
    (point((destination -> 'lon')::float8, (destination -> 'lat')::float8)) STORED
);
CREATE INDEX ride_alerts_by_user ON ride_alerts (user_id);
CREATE INDEX ride_alerts_by_place ON ride_alerts USING gist (date, destination_point);
