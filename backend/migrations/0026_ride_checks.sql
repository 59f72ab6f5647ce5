-- Up Migration

-- A started taxi trip or carpool ride has a row here until its ending has been judged. It is a
-- table of its own, so that reading a trace for ride checks never locks the trip.
CREATE TABLE trip_watches (
  trip_id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('taxi', 'ride')),
  -- The deadline at which the trace is next read. It is null while only a ping can change anything.
  look_at timestamptz,
  ended_by text CHECK (ended_by IN ('driver', 'rider', 'staff', 'server'))
);
CREATE INDEX trip_watches_by_deadline ON trip_watches (look_at) WHERE look_at IS NOT NULL;

INSERT INTO trip_watches (trip_id, kind, look_at)
SELECT trip_id, kind, now() FROM drives WHERE started_at_ms IS NOT NULL;

CREATE TABLE ride_checks (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  -- This is a taxi trip's or a booking's id.
  trip_ref uuid NOT NULL,
  reason text NOT NULL
    CHECK (reason IN ('off_route', 'long_stop', 'silent', 'ended_short', 'ended_moving')),
  asked_at timestamptz NOT NULL,
  answer text CHECK (answer IN ('fine', 'help')),
  -- From this moment the question is no longer shown, even without an answer.
  closes_at timestamptz,
  -- The deadline for "I'm fine" at night. It keeps its value after it has fired.
  alerts_staff_at timestamptz,
  has_alerted_staff boolean NOT NULL DEFAULT false,
  CONSTRAINT each_rule_asks_once UNIQUE (trip_ref, reason)
);
CREATE INDEX ride_checks_by_user ON ride_checks (user_id, seq);
CREATE INDEX ride_checks_by_age ON ride_checks (asked_at);
CREATE INDEX ride_checks_by_deadline ON ride_checks (alerts_staff_at)
  WHERE alerts_staff_at IS NOT NULL AND NOT has_alerted_staff;
