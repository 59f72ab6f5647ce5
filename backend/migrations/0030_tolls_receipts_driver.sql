-- Up Migration

ALTER TABLE payments
  DROP CONSTRAINT payments_kind_check,
  ADD CONSTRAINT payments_kind_check CHECK (kind IN (
    'fare', 'tolls', 'cancellation_fee', 'seat', 'commission', 'handover', 'repayment', 'topup',
    'earlier_debt'
  )),
  DROP CONSTRAINT payments_claim_cause_check,
  ADD CONSTRAINT payments_claim_cause_check CHECK (
    claim_cause IN ('above_estimate', 'not_received', 'says_paid', 'tolls')
  );
CREATE UNIQUE INDEX one_tolls_payment_per_trip ON payments (trip_ref) WHERE kind = 'tolls';

-- The traveller's business tag, with its note. It is null on a personal trip.
ALTER TABLE taxi_trips ADD business jsonb;
ALTER TABLE bookings ADD business jsonb;

-- The company that a user wants named on their receipts.
CREATE TABLE companies (
  user_id uuid PRIMARY KEY REFERENCES users,
  name text NOT NULL,
  gstin text NOT NULL
);

-- Demand is counted in fixed squares of 0.02°, about 2.2 km. This numbers the pickup's square.
CREATE FUNCTION pickup_area(stops jsonb) RETURNS integer LANGUAGE sql IMMUTABLE
RETURN floor((stops -> 0 -> 'lat')::float8 * 50) * 100000 + floor((stops -> 0 -> 'lon')::float8 * 50);
CREATE INDEX taxi_demand_by_area ON taxi_trips (pickup_area(stops), starts_at)
  WHERE status IN ('scheduled', 'no_driver') AND pickup_area(stops) IS NOT NULL;

-- A shift is a time in which a driver was online and their phone kept sending positions.
CREATE TABLE shifts (
  driver_id uuid NOT NULL REFERENCES drivers ON DELETE CASCADE,
  started_at timestamptz NOT NULL,
  -- While this is null, the shift lasts until the driver's `heard_at`.
  ended_at timestamptz
);
CREATE INDEX shifts_by_driver ON shifts (driver_id, ended_at);

-- Triggers keep the shifts, so that an ordinary ping costs one comparison and no extra write.
CREATE FUNCTION change_shift() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE shifts SET ended_at = OLD.heard_at WHERE driver_id = NEW.user_id AND ended_at IS NULL;
  IF NEW.online THEN
    INSERT INTO shifts (driver_id, started_at) VALUES (NEW.user_id, NEW.heard_at);
  END IF;
  RETURN NULL;
END $$;
CREATE TRIGGER first_shift AFTER INSERT ON drivers FOR EACH ROW
  WHEN (NEW.online) EXECUTE FUNCTION change_shift();
CREATE TRIGGER next_shift AFTER UPDATE ON drivers FOR EACH ROW
  WHEN (OLD.online <> NEW.online OR NEW.heard_at > OLD.heard_at + interval '5 minutes')
  EXECUTE FUNCTION change_shift();

INSERT INTO shifts (driver_id, started_at) SELECT user_id, heard_at FROM drivers WHERE online;
