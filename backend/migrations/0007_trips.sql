-- Up Migration

-- Each holds a history's whole sort key. PostgreSQL then reads one page from the index alone, where
-- it would otherwise expect a short history, and fetch and sort all of a long one.
CREATE INDEX past_taxi_trips_by_rider ON taxi_trips (rider_id, starts_at, seq, id)
  WHERE ended_at IS NOT NULL;
CREATE INDEX past_taxi_trips_by_driver ON taxi_trips (driver_id, starts_at, seq, id)
  WHERE ended_at IS NOT NULL;
CREATE INDEX past_bookings_by_passenger ON bookings (passenger_id, board_at, seq, id)
  WHERE ended_at IS NOT NULL;
CREATE INDEX past_rides_by_host ON carpool_rides (host_id, depart_at, id)
  WHERE ended_at IS NOT NULL;
CREATE INDEX open_bookings_by_passenger ON bookings (passenger_id) WHERE ended_at IS NULL;

-- A trip goes on without a driver who cancels. In their history it is dated by its offer.
CREATE VIEW given_up_trips AS
SELECT trip_id AS id, seq, driver_id, expires_at AS starts_at, expires_at AS ended_at, give_up_reason
FROM taxi_offers WHERE status = 'given_up';
CREATE INDEX given_up_trips_by_driver ON taxi_offers (driver_id, expires_at, seq, trip_id)
  WHERE status = 'given_up';

CREATE TABLE ratings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  trip_ref uuid NOT NULL,
  rater_id uuid NOT NULL REFERENCES users,
  ratee_id uuid NOT NULL REFERENCES users CHECK (ratee_id <> rater_id),
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text,
  created_at timestamptz NOT NULL,
  CONSTRAINT one_rating_per_side UNIQUE (trip_ref, rater_id)
);
CREATE INDEX ratings_by_ratee ON ratings (ratee_id, seq);
CREATE INDEX comments_by_rater ON ratings (rater_id) WHERE comment IS NOT NULL;

-- A thread is a trip's messages between two people, so a replacement driver starts a new one.
CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  trip_ref uuid NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  recipient_id uuid NOT NULL REFERENCES users,
  client_id text,
  text text NOT NULL,
  sent_at timestamptz NOT NULL,
  is_read boolean NOT NULL DEFAULT false,
  CONSTRAINT one_message_per_client_id UNIQUE (sender_id, trip_ref, client_id)
);
CREATE INDEX messages_by_trip ON messages (trip_ref, seq);
CREATE INDEX messages_by_recipient ON messages (recipient_id, trip_ref);
CREATE INDEX message_notifications ON notifications (user_id) WHERE kind = 'new_message';

CREATE TABLE share_links (
  token text PRIMARY KEY,
  trip_ref uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  UNIQUE (user_id, trip_ref)
);

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  trip_kind text NOT NULL CHECK (trip_kind IN ('taxi', 'booking', 'ride')),
  trip_ref uuid NOT NULL,
  reporter_id uuid NOT NULL REFERENCES users,
  topic text NOT NULL CHECK (topic IN ('safety', 'fare', 'payment', 'lost_item')),
  text text NOT NULL,
  answer text,
  created_at timestamptz NOT NULL,
  answered_at timestamptz,
  CHECK ((answer IS NULL) = (answered_at IS NULL))
);
CREATE INDEX reports_by_reporter ON reports (reporter_id, trip_ref);
CREATE INDEX open_reports ON reports (seq) WHERE answered_at IS NULL;
