-- Up Migration

CREATE INDEX flagged_users ON users (flagged_at, id) WHERE flagged_at IS NOT NULL;
CREATE INDEX suspended_users ON users (created_at, id) WHERE suspended_reason IS NOT NULL;

-- Each row commits together with the change that it records.
CREATE TABLE staff_actions (
  seq bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- Null for a command that was run on the server.
  staff_id uuid REFERENCES users,
  action text NOT NULL,
  -- Whose case it was.
  user_id uuid NOT NULL REFERENCES users CHECK (user_id <> staff_id),
  -- The document, report, trip, payment or payout.
  subject_id uuid,
  note text,
  created_at timestamptz NOT NULL
);
CREATE INDEX staff_actions_by_user ON staff_actions (user_id);
