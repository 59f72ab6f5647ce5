-- Up Migration

CREATE TABLE photos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('portrait', 'document')),
  jpeg bytea NOT NULL
);
-- A JPEG is compressed already.
ALTER TABLE photos ALTER jpeg SET STORAGE EXTERNAL;
CREATE INDEX photos_by_owner ON photos (owner_id);

-- The latest of each document. It goes when its photo does.
CREATE TABLE verifications (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  doc_type text NOT NULL CHECK (doc_type IN ('id', 'licence', 'vehicle_rc')),
  vehicle_id uuid UNIQUE REFERENCES vehicles,
  photo_id uuid NOT NULL UNIQUE REFERENCES photos ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'approved', 'rejected')),
  reason text,
  reviewed_by uuid REFERENCES users CHECK (reviewed_by <> user_id),
  created_at timestamptz NOT NULL,
  CHECK ((vehicle_id IS NOT NULL) = (doc_type = 'vehicle_rc')),
  CHECK ((reason IS NOT NULL) = (status = 'rejected'))
);
CREATE INDEX verifications_by_user ON verifications (user_id);
CREATE UNIQUE INDEX one_id_and_one_licence ON verifications (user_id, doc_type)
  WHERE vehicle_id IS NULL;
CREATE INDEX pending_verifications ON verifications (seq) WHERE status = 'pending';

CREATE TABLE saved_places (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('home', 'work', 'other')),
  name text NOT NULL CHECK ((name <> '') = (kind = 'other')),
  place jsonb NOT NULL,
  UNIQUE (user_id, kind, name)
);

CREATE TABLE emergency_contacts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  phone text NOT NULL,
  UNIQUE (user_id, phone)
);
