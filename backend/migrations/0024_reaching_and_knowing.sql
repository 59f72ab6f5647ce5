-- A text waits here from the change that caused it until the SMS gateway has taken it.
CREATE TABLE sms_outbox (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  -- These two are null where the user's own number and language apply.
  phone text,
  language text,
  kind text NOT NULL,
  topic text,
  details jsonb NOT NULL,
  is_emergency boolean NOT NULL,
  -- The text is dropped if the app acknowledges this notification first.
  notification_id uuid,
  -- This is null once the text is sent or dropped. The emptied row stays, to keep out a repeat.
  send_at timestamptz,
  expires_at timestamptz NOT NULL,
  UNIQUE (topic, kind)
);
CREATE INDEX sms_outbox_by_send_at ON sms_outbox (send_at) WHERE send_at IS NOT NULL;
CREATE INDEX sms_outbox_by_user ON sms_outbox (user_id);
CREATE INDEX sms_outbox_by_expiry ON sms_outbox (expires_at);

ALTER TABLE users
  -- This is null until the user has been asked.
  ADD COLUMN allows_calls boolean,
  ADD COLUMN woman_record text NOT NULL DEFAULT 'none'
    CHECK (woman_record IN ('none', 'pending', 'approved', 'rejected')),
  ADD COLUMN is_woman boolean GENERATED ALWAYS AS (woman_record = 'approved') STORED;

ALTER TABLE carpool_rides ADD COLUMN women_only boolean NOT NULL DEFAULT false;
ALTER TABLE ride_alerts ADD COLUMN women_only boolean NOT NULL DEFAULT false;
ALTER TABLE taxi_trips ADD COLUMN woman_driver boolean NOT NULL DEFAULT false;

-- Earlier comments were written for staff alone, so only later ones may go on a host's profile.
ALTER TABLE ratings ADD COLUMN may_be_shown boolean NOT NULL DEFAULT false;
ALTER TABLE ratings ALTER COLUMN may_be_shown SET DEFAULT true;
