-- Up Migration

ALTER TABLE taxi_trips
  -- The deadline at which the trace is next read, for a driver who is not coming or forgot End.
  ADD check_at timestamptz,
  -- Set while the meter has stopped by itself and the phones ask whether the trip is over.
  ADD meter_stop jsonb,
  ADD still_riding_at timestamptz,
  -- Who ended the trip, why the meter stopped where it did, and where that was.
  ADD ending jsonb,
  -- When the end was asked for. `ended_at` is when the meter stopped, which can be earlier.
  ADD end_asked_at timestamptz,
  -- The fare that the trace gives once the pings that came after the end are counted.
  ADD late_fare_paise integer;
CREATE INDEX taxi_trips_to_check ON taxi_trips (check_at) WHERE check_at IS NOT NULL;

UPDATE taxi_trips SET check_at = now() WHERE ended_at IS NULL AND driver_id IS NOT NULL;

-- The one session of a driver or host whose pings count. It is null once that session has ended.
-- A user has no row until they next go on duty, and until then all their sessions count.
CREATE TABLE duty_sessions (
  user_id uuid PRIMARY KEY REFERENCES users,
  session_id uuid UNIQUE REFERENCES sessions ON DELETE SET NULL,
  taken_at timestamptz NOT NULL,
  -- This session may still deliver the pings that it queued before `taken_at`.
  previous_session_id uuid
);
