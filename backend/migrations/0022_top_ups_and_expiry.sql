-- Up Migration

-- A push is worded in the language of its session's phone, and any other message in the language
-- that the user chose last. A session has none until its phone names one.
ALTER TABLE users ADD language text NOT NULL DEFAULT 'en';
ALTER TABLE sessions ADD language text;

-- A user has been shown the link for this top-up, and has not yet entered its reference.
CREATE TABLE started_top_ups (
  user_id uuid PRIMARY KEY REFERENCES users,
  code text NOT NULL,
  amount_paise integer NOT NULL CHECK (amount_paise > 0),
  started_at timestamptz NOT NULL
);

-- Staff match these against the bank. Several may claim one reference, and bank_references lets
-- only one of them be credited.
CREATE TABLE upi_top_ups (
  payment_id uuid PRIMARY KEY REFERENCES payments,
  code text NOT NULL,
  reference text NOT NULL,
  rejection_reason text,
  rejected_at timestamptz
);
CREATE INDEX upi_top_ups_by_reference ON upi_top_ups (reference);
CREATE INDEX upi_top_ups_by_payer ON payments (payer_id) WHERE kind = 'topup' AND method = 'upi';
CREATE INDEX pending_upi_top_ups ON payments (seq)
  WHERE kind = 'topup' AND method = 'upi' AND status = 'pending';

-- A due was collected in another way at this time, while its payer had chosen to send it by UPI. It
-- may therefore have been paid twice. It is cleared once the payee confirms the UPI money.
ALTER TABLE payments ADD upi_overtaken_at timestamptz;
CREATE INDEX overtaken_upi_by_payee ON payments (payee_id, upi_overtaken_at)
  WHERE upi_overtaken_at IS NOT NULL;

ALTER TABLE verifications
  -- A document is valid until the end of this day in India.
  ADD expires_on date,
  -- The deadline: an approved document's owner is reminded then, or the document expires.
  ADD expiry_check_at timestamptz,
  DROP CONSTRAINT verifications_vehicle_id_key;
CREATE INDEX expiring_documents ON verifications (expiry_check_at) WHERE status = 'approved';

-- An approved document stays in force while its renewal waits beside it.
DROP INDEX one_id_and_one_licence;
CREATE UNIQUE INDEX one_id_and_one_licence ON verifications (user_id, doc_type, (status = 'approved'))
  WHERE vehicle_id IS NULL;
CREATE UNIQUE INDEX one_rc_per_vehicle ON verifications (vehicle_id, (status = 'approved'));
