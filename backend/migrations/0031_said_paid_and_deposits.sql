-- Up Migration

-- The payer has said that they paid this. It is never cleared, because they can say so only once.
ALTER TABLE payments ADD was_said_paid boolean NOT NULL DEFAULT false;
UPDATE payments SET was_said_paid = true WHERE marked_by = payer_id;

-- The deadline: a due that was paid directly is settled then, unless its receiver has answered.
CREATE INDEX unanswered_dues ON payments (claim_ends_at)
  WHERE status = 'pending' AND (marked_by = payer_id OR collector_id IS NOT NULL);

ALTER TABLE payments DROP CONSTRAINT payments_claim_cause_check,
  ADD CONSTRAINT payments_claim_cause_check
  CHECK (claim_cause IN ('above_estimate', 'not_received', 'says_paid', 'tolls', 'paid_twice'));

-- This much of a payment that went into a wallet has since been sent back the way it came.
ALTER TABLE payments ADD returned_paise integer NOT NULL DEFAULT 0,
  ADD CHECK (returned_paise BETWEEN 0 AND amount_paise);

-- A return sends wallet money back to the card that it came from, so a payment can have several.
ALTER TABLE card_refunds ADD is_return boolean NOT NULL DEFAULT false,
  DROP CONSTRAINT card_refunds_payment_id_key,
  DROP fallback_upi_id;
CREATE UNIQUE INDEX one_card_refund_per_payment ON card_refunds (payment_id) WHERE NOT is_return;
CREATE INDEX card_refunds_by_payment ON card_refunds (payment_id);
