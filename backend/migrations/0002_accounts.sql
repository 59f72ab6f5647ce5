-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Null once the account is deleted, which frees the number.
  phone text UNIQUE,
  name text NOT NULL DEFAULT '',
  photo_id uuid,
  upi_id text,
  default_payment_method text NOT NULL DEFAULT 'cash'
    CHECK (default_payment_method IN ('cash', 'card', 'upi', 'wallet')),
  wallet_balance_paise integer NOT NULL DEFAULT 0
    CHECK (wallet_balance_paise BETWEEN 0 AND 2000000),
  verification_status text NOT NULL DEFAULT 'none'
    CHECK (verification_status IN ('none', 'pending', 'approved', 'rejected')),
  id_verified boolean NOT NULL DEFAULT false,
  is_verifier boolean NOT NULL DEFAULT false,
  -- A sum and a count keep the average exact.
  rating_sum integer NOT NULL DEFAULT 0,
  rating_count integer NOT NULL DEFAULT 0,
  flagged_at timestamptz,
  suspended_reason text,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  CHECK ((phone IS NULL) = (deleted_at IS NOT NULL))
);

CREATE TABLE sign_in_codes (
  phone text PRIMARY KEY,
  code_hash bytea NOT NULL,
  attempts_left integer NOT NULL CHECK (attempts_left >= 0),
  resend_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  token_hash bytea NOT NULL UNIQUE,
  user_id uuid NOT NULL REFERENCES users,
  push_token text UNIQUE,
  expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  owner_id uuid NOT NULL REFERENCES users,
  make text NOT NULL,
  model text NOT NULL,
  plate text NOT NULL,
  colour text NOT NULL,
  seats integer NOT NULL CHECK (seats BETWEEN 2 AND 8),
  class text NOT NULL CHECK (class IN ('mini', 'sedan', 'suv')),
  status text NOT NULL DEFAULT 'none' CHECK (status IN ('none', 'pending', 'approved', 'rejected')),
  created_at timestamptz NOT NULL,
  -- Past trips still show a vehicle that was removed.
  removed_at timestamptz
);
CREATE UNIQUE INDEX vehicles_by_owner ON vehicles (owner_id, plate) WHERE removed_at IS NULL;
-- Only an approved RC claims a plate, so typing in a stranger's cannot shut them out.
CREATE UNIQUE INDEX one_owner_per_plate ON vehicles (plate)
  WHERE removed_at IS NULL AND status = 'approved';

CREATE TABLE notifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL,
  -- A name is never copied into details, so deleting an account leaves none behind.
  about_user_id uuid REFERENCES users,
  details jsonb NOT NULL,
  trip jsonb,
  created_at timestamptz NOT NULL,
  read_at timestamptz
);
CREATE INDEX notifications_by_user ON notifications (user_id, seq);
CREATE INDEX unread_notifications ON notifications (user_id) WHERE read_at IS NULL;

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key text NOT NULL,
  request_hash bytea NOT NULL,
  created_id uuid,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, key)
);

-- The next two tables have the shapes that rate-limiter-flexible and Socket.IO's adapter expect.
CREATE UNLOGGED TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
