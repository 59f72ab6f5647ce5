-- Up Migration

-- Where a payout's money came from: one payment that did not fit in the wallet, or the wallet
-- transaction that took it out.
ALTER TABLE payouts ADD payment_id uuid REFERENCES payments, ADD wallet_txn_seq bigint;
UPDATE payouts o SET wallet_txn_seq = (
  SELECT max(seq) FROM wallet_txns t
  WHERE t.user_id = o.user_id AND t.type = 'payout' AND t.amount_paise = -o.amount_paise
    AND t.created_at BETWEEN o.created_at - interval '1 second' AND o.created_at
) WHERE sent_at IS NULL AND cause <> 'over_cap';

-- A payout with no UPI ID of its own follows its user's. A claim fixes the ID, so it needs one.
UPDATE payouts o SET upi_id = NULL FROM users u
WHERE u.id = o.user_id AND u.deleted_at IS NULL AND o.sent_at IS NULL AND o.claimed_by IS NULL
  AND NOT EXISTS (
    SELECT FROM staff_actions WHERE user_id = u.id AND subject_id = o.id AND action = 'redirect_payout'
  );
UPDATE payouts o SET upi_id = u.upi_id, claimed_by = CASE WHEN u.upi_id IS NOT NULL THEN claimed_by END
FROM users u
WHERE u.id = o.user_id AND o.sent_at IS NULL AND o.claimed_by IS NOT NULL AND o.upi_id IS NULL;

-- The first release left a staff refund waiting for its payee to repay it. The operator now
-- advances what is missing, and the repayment is owed to the operator. A wallet that is closed, or
-- has no room under the highest cap, gets a payout instead.
DO $$
DECLARE
  repayment payments;
  refund_id uuid;
  payer users;
BEGIN
  FOR repayment IN
    SELECT * FROM payments WHERE kind = 'repayment' AND status <> 'succeeded'
    ORDER BY amount_paise DESC
  LOOP
    SELECT id INTO refund_id FROM payments
    WHERE trip_ref = repayment.trip_ref AND payer_id = repayment.payee_id AND refunded_to = 'wallet'
      AND covered_paise = 0 AND refunded_paise >= repayment.amount_paise
    ORDER BY refunded_paise LIMIT 1;
    CONTINUE WHEN refund_id IS NULL;

    UPDATE payments SET covered_paise = repayment.amount_paise WHERE id = refund_id;
    UPDATE payments SET payee_id = NULL,
      method = CASE WHEN charge_id IS NULL AND collector_id IS NULL THEN 'wallet' ELSE method END
    WHERE id = repayment.id;

    UPDATE users SET wallet_balance_paise = wallet_balance_paise + repayment.amount_paise
    WHERE id = repayment.payee_id AND deleted_at IS NULL
      AND wallet_balance_paise + repayment.amount_paise <= 2000000
    RETURNING * INTO payer;
    IF FOUND THEN
      -- It names the repayment, since a seat's commission has already come back under the seat.
      INSERT INTO wallet_txns (user_id, type, amount_paise, balance_after_paise,
        withdrawable_change_paise, payment_id, created_at)
      VALUES (payer.id, 'refund', repayment.amount_paise, payer.wallet_balance_paise,
        0, repayment.id, now());
    ELSE
      INSERT INTO payouts (user_id, amount_paise, cause, payment_id, created_at)
      SELECT id, repayment.amount_paise,
        CASE WHEN deleted_at IS NULL THEN 'over_cap' ELSE 'account_deleted' END,
        refund_id, repayment.created_at
      FROM users WHERE id = repayment.payee_id;
    END IF;
  END LOOP;
END $$;

-- Every bank reference that has been recorded. Older payouts may share one, so their own column
-- cannot be unique.
CREATE TABLE bank_references (reference text PRIMARY KEY);
INSERT INTO bank_references
SELECT DISTINCT upper(regexp_replace(reference, '[\s-]', '', 'g')) FROM payouts
WHERE reference IS NOT NULL;

-- Where a deleted user's money goes if the card refuses it. It is erased with the card's answer.
ALTER TABLE card_refunds ADD fallback_upi_id text;

-- The number of a deleted account that was suspended, left a debt, or may yet turn out to have.
CREATE TABLE kept_numbers (
  user_id uuid PRIMARY KEY REFERENCES users,
  phone_hash bytea NOT NULL,
  is_suspended boolean NOT NULL,
  -- The account that the number has opened since.
  successor_id uuid REFERENCES users,
  expires_at timestamptz NOT NULL
);
CREATE INDEX kept_numbers_by_hash ON kept_numbers (phone_hash);
CREATE INDEX kept_numbers_by_successor ON kept_numbers (successor_id);

-- What a deleted account left unpaid, until its number returns.
CREATE TABLE kept_debts (
  user_id uuid NOT NULL REFERENCES users,
  -- Null when the operator was owed.
  payee_id uuid REFERENCES users,
  amount_paise integer NOT NULL CHECK (amount_paise > 0),
  expires_at timestamptz NOT NULL
);
CREATE INDEX kept_debts_by_user ON kept_debts (user_id);

-- A debt returns as a due to the operator, so that neither side learns who the other is. This is
-- whom the operator passes the money on to.
CREATE TABLE returned_debts (
  payment_id uuid PRIMARY KEY REFERENCES payments,
  payee_id uuid NOT NULL REFERENCES users,
  is_passed_on boolean NOT NULL DEFAULT false
);
CREATE INDEX debts_to_pass_on ON returned_debts (payment_id) WHERE NOT is_passed_on;

ALTER TABLE payments DROP CONSTRAINT payments_kind_check, ADD CONSTRAINT payments_kind_check CHECK (
  kind IN (
    'fare', 'cancellation_fee', 'seat', 'commission', 'handover', 'repayment', 'topup', 'earlier_debt'
  )
);
CREATE INDEX unpaid_earlier_debts ON payments (payer_id)
  WHERE kind = 'earlier_debt' AND status = 'pending';
CREATE INDEX payments_marked_by_payer ON payments (payer_id, created_at) WHERE marked_by = payer_id;

-- These find the driven lines that have outlived their pings.
CREATE INDEX taxi_lines_by_age ON taxi_trips (ended_at) WHERE driven_polyline IS NOT NULL;
CREATE INDEX ride_lines_by_age ON carpool_rides (ended_at) WHERE driven_polyline IS NOT NULL;

-- Accounts that are deleted already lose their lines too.
DELETE FROM pings USING taxi_trips t JOIN users rider ON rider.id = t.rider_id
WHERE rider.deleted_at IS NOT NULL AND pings.user_id = t.driver_id AND pings.trip_id = t.id;
UPDATE taxi_trips SET driven_polyline = NULL
WHERE driven_polyline IS NOT NULL AND (
  rider_id IN (SELECT id FROM users WHERE deleted_at IS NOT NULL)
  OR driver_id IN (SELECT id FROM users WHERE deleted_at IS NOT NULL)
);
UPDATE carpool_rides SET driven_polyline = NULL
WHERE driven_polyline IS NOT NULL AND host_id IN (SELECT id FROM users WHERE deleted_at IS NOT NULL);

-- A rejected ID stops driving and hosting.
WITH stopped AS (
  UPDATE users SET verification_status = 'rejected'
  WHERE verification_status = 'approved'
    AND id IN (SELECT user_id FROM verifications WHERE doc_type = 'id' AND status = 'rejected')
  RETURNING id
)
UPDATE drivers SET online = false WHERE user_id IN (SELECT id FROM stopped);
