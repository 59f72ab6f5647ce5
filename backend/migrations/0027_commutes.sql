-- Up Migration

CREATE TABLE commutes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  origin jsonb NOT NULL,
  destination jsonb NOT NULL,
  -- 0 is Sunday.
  weekdays integer[] NOT NULL,
  -- These are times of day in India, like 08:30.
  leave_at text NOT NULL,
  return_at text,
  max_seat_price_paise integer NOT NULL,
  payment_method text NOT NULL CHECK (payment_method IN ('cash', 'card', 'upi', 'wallet')),
  card_id uuid,
  fallback text NOT NULL CHECK (fallback IN ('ask', 'taxi')),
  max_taxi_fare_paise integer,
  women_only boolean NOT NULL DEFAULT false,

  pause jsonb,
  missed_in_a_row integer NOT NULL DEFAULT 0,
  stopped_at timestamptz,
  -- When the next leg comes within the days that are kept booked.
  plan_at timestamptz,
  summary_at timestamptz
);
CREATE INDEX commutes_by_user ON commutes (user_id);
CREATE INDEX commutes_to_plan ON commutes (plan_at) WHERE plan_at IS NOT NULL;
CREATE INDEX commutes_to_summarise ON commutes (summary_at) WHERE summary_at IS NOT NULL;

CREATE TABLE commute_legs (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  commute_id uuid NOT NULL REFERENCES commutes ON DELETE CASCADE,
  -- A return after midnight has the date of its outward leg.
  date date NOT NULL,
  direction text NOT NULL CHECK (direction IN ('outward', 'return')),
  at timestamptz NOT NULL,
  origin jsonb NOT NULL,
  destination jsonb NOT NULL,
  origin_point point GENERATED ALWAYS AS
    (point((origin -> 'lon')::float8, (origin -> 'lat')::float8)) STORED,
  destination_point point GENERATED ALWAYS AS
    (point((destination -> 'lon')::float8, (destination -> 'lat')::float8)) STORED,

  status text NOT NULL CHECK (status IN (
    'looking', 'asking', 'seat', 'taxi', 'skipped', 'paused', 'travelled', 'missed', 'lapsed'
  )),
  booking_id uuid REFERENCES bookings CHECK ((booking_id IS NOT NULL) = (status = 'seat')),
  taxi_trip_id uuid REFERENCES taxi_trips CHECK ((taxi_trip_id IS NOT NULL) = (status = 'taxi')),
  question text,
  obstacle text,
  -- What the seat costs that the wallet could not pay for.
  wanted_seat_paise integer,
  taxi_fare_paise integer NOT NULL DEFAULT 0,
  review_at timestamptz,
  -- Every change raises this, so that a review can tell whether what it read still holds.
  version integer NOT NULL DEFAULT 0,
  UNIQUE (commute_id, date, direction)
);
CREATE INDEX legs_to_review ON commute_legs (review_at) WHERE review_at IS NOT NULL;
CREATE INDEX legs_without_a_seat ON commute_legs USING gist (destination_point, origin_point, at)
  WHERE status IN ('looking', 'asking');

-- Carpools, taxis and wallets know nothing of commutes. A commute notes on their rows what it last
-- saw, and a partial index holds just the rows that have changed since.
ALTER TABLE bookings
  -- It was made for the passenger and not by them, so they are not notified of each answer to it.
  ADD is_automatic boolean NOT NULL DEFAULT false,
  ADD leg_id uuid REFERENCES commute_legs ON DELETE SET NULL,
  ADD status_seen_by_leg text;
CREATE INDEX bookings_by_leg ON bookings (leg_id) WHERE leg_id IS NOT NULL;
CREATE UNIQUE INDEX one_live_booking_per_leg ON bookings (leg_id)
  WHERE leg_id IS NOT NULL AND ended_at IS NULL;
CREATE INDEX bookings_changed_for_leg ON bookings (seq)
  WHERE leg_id IS NOT NULL AND status <> status_seen_by_leg;

ALTER TABLE taxi_trips
  ADD collects_dues boolean NOT NULL DEFAULT true,
  ADD leg_id uuid REFERENCES commute_legs ON DELETE SET NULL,
  ADD is_held_by_leg boolean NOT NULL DEFAULT false;
CREATE INDEX taxi_trips_by_leg ON taxi_trips (leg_id) WHERE leg_id IS NOT NULL;
CREATE UNIQUE INDEX one_live_taxi_per_leg ON taxi_trips (leg_id)
  WHERE leg_id IS NOT NULL AND ended_at IS NULL;
CREATE INDEX taxi_trips_ended_for_leg ON taxi_trips (seq)
  WHERE leg_id IS NOT NULL AND is_held_by_leg AND ended_at IS NOT NULL;

ALTER TABLE users ADD awaited_balance_paise integer;
CREATE INDEX wallets_refilled_for_leg ON users (awaited_balance_paise)
  WHERE wallet_balance_paise >= awaited_balance_paise;

-- A row says that a ride may suit people whom it did not before: it was published or changed, or a
-- seat came free. The sweeper offers it to the waiting legs, a batch at a time.
CREATE TABLE ride_openings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  ride_id uuid NOT NULL REFERENCES carpool_rides,
  after_leg_seq bigint NOT NULL DEFAULT 0,
  due_at timestamptz NOT NULL
);
CREATE INDEX ride_openings_by_deadline ON ride_openings (due_at);
