-- A text waits here from the change that caused it until the SMS gateway has taken it.
CREATE TABLE sms_outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- These two are null where the user's own number and language apply.
  phone text,
  language text,
  kind text NOT NULL,
  details jsonb NOT NULL,
  is_emergency boolean NOT NULL,
  -- The text is dropped if the app acknowledges this notification first.
  notification_id uuid UNIQUE,
  send_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sms_outbox_by_send_at ON sms_outbox (send_at);

ALTER TABLE users
  -- This is null until the user has been asked.
  ADD COLUMN allows_calls boolean,
  ADD COLUMN is_woman boolean NOT NULL DEFAULT false;

ALTER TABLE verifications ADD COLUMN record_as_woman boolean NOT NULL DEFAULT false;
ALTER TABLE carpool_rides ADD COLUMN women_only boolean NOT NULL DEFAULT false;
ALTER TABLE ride_alerts ADD COLUMN women_only boolean NOT NULL DEFAULT false;
ALTER TABLE taxi_trips ADD COLUMN woman_driver boolean NOT NULL DEFAULT false;
