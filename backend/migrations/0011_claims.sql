-- Up Migration

ALTER TABLE payments
  -- A claim is money that rests on its payee's word. It is not a due until it is upheld.
  ADD claim_cause text CHECK (claim_cause IN ('above_estimate', 'not_received', 'says_paid')),
  ADD claim_status text CHECK (claim_status IN ('open', 'objected', 'upheld')),
  -- The deadline: an open claim is upheld then.
  ADD claim_ends_at timestamptz,
  -- How a payment was taken back. `corrected` is the part that staff took off a fare.
  ADD remedy text CHECK (remedy IN ('waived', 'refunded', 'corrected')),
  ADD CHECK ((claim_cause IS NULL) = (claim_status IS NULL));
CREATE INDEX open_claims ON payments (claim_ends_at)
  WHERE status = 'pending' AND claim_status = 'open';

UPDATE payments SET remedy = 'waived'
WHERE status = 'failed'
  AND id IN (SELECT subject_id FROM staff_actions WHERE action = 'refund_payment');

-- A due now joins a trip only when that trip ends, and leaves it again if nobody has to pay it.
UPDATE payments SET locked_by_trip_id = NULL, collector_id = NULL
WHERE locked_by_trip_id IS NOT NULL AND (collector_id IS NULL OR status = 'failed');

-- A receipt finds its dues through this index. Nothing reads billed_dues or taxi_trips.dues_paise
-- any more, but they stay as the record of what the first release's receipts said.
CREATE INDEX payments_by_collecting_trip ON payments (locked_by_trip_id)
  WHERE locked_by_trip_id IS NOT NULL;
DROP INDEX pending_payments_by_lock;

-- What each side has said about a payment, for staff to read.
CREATE TABLE payment_marks (
  payment_id uuid NOT NULL REFERENCES payments,
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  mark text NOT NULL CHECK (mark IN ('paid', 'received', 'not_received', 'accepted', 'objected')),
  -- Null for the first release's marks, which were stored without a time.
  at timestamptz,
  PRIMARY KEY (payment_id, seq)
);
INSERT INTO payment_marks (payment_id, user_id, mark)
SELECT id, marked_by, CASE WHEN marked_by = payer_id THEN 'paid' ELSE 'received' END
FROM payments WHERE marked_by IS NOT NULL;

-- A case that the server opens is a report with a cause, which the app words from its figures.
ALTER TABLE reports
  ADD cause text,
  ADD figures jsonb,
  ADD payment_id uuid REFERENCES payments,
  ADD CHECK ((cause IS NULL) = (figures IS NULL));
CREATE UNIQUE INDEX one_open_case_per_cause ON reports (cause, coalesce(payment_id, trip_ref))
  WHERE answered_at IS NULL;
