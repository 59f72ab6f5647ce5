-- Up Migration

-- The part of the balance that was earned. Top-ups cannot be withdrawn.
ALTER TABLE users ADD withdrawable_paise integer NOT NULL DEFAULT 0,
  ADD CHECK (withdrawable_paise BETWEEN 0 AND wallet_balance_paise);

CREATE TABLE cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  token text NOT NULL,
  brand text NOT NULL,
  last4 text NOT NULL,
  -- While no card is chosen, the oldest is the default.
  is_chosen boolean NOT NULL DEFAULT false,
  UNIQUE (user_id, token)
);

-- One attempt to charge a card. Its id is the processor's idempotency key.
CREATE TABLE card_charges (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  purpose text NOT NULL CHECK (purpose IN ('topup', 'bill', 'seat')),
  payer_id uuid NOT NULL REFERENCES users,
  token text,
  last4 text NOT NULL,
  amount_paise integer NOT NULL CHECK (amount_paise > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
  was_sent boolean NOT NULL DEFAULT false,
  processor_ref text,
  bank_url text,
  created_at timestamptz NOT NULL,
  ask_at timestamptz,
  CHECK ((status = 'pending') = (ask_at IS NOT NULL)),
  CHECK ((status = 'pending') = (token IS NOT NULL))
);
CREATE INDEX unresolved_card_charges ON card_charges (purpose, ask_at) WHERE ask_at IS NOT NULL;

CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  kind text NOT NULL CHECK (
    kind IN ('fare', 'cancellation_fee', 'seat', 'commission', 'handover', 'repayment', 'topup')
  ),
  trip_kind text CHECK (trip_kind IN ('taxi', 'booking')),
  trip_ref uuid,
  payer_id uuid NOT NULL REFERENCES users,
  -- Null when the operator is paid.
  payee_id uuid REFERENCES users,
  amount_paise integer NOT NULL CHECK (amount_paise > 0),
  method text NOT NULL CHECK (method IN ('cash', 'card', 'upi', 'wallet')),
  status text NOT NULL DEFAULT 'pending'
    CHECK (status IN ('pending', 'succeeded', 'failed', 'refunded')),
  charge_id uuid REFERENCES card_charges,
  shortfall text CHECK (shortfall IN ('wallet_short', 'card_declined')),
  is_due boolean NOT NULL DEFAULT false,
  locked_by_trip_id uuid,
  -- That trip's driver, once it has ended.
  collector_id uuid REFERENCES users,
  -- A seat whose ride is not complete: what wallet or card pays stays with the operator.
  is_held boolean NOT NULL DEFAULT false,
  marked_by uuid REFERENCES users,
  refunded_paise integer NOT NULL DEFAULT 0,
  -- The part of the refund that the operator paid for a payee who had deleted their account.
  covered_paise integer NOT NULL DEFAULT 0 CHECK (covered_paise BETWEEN 0 AND refunded_paise),
  refunded_to text CHECK (refunded_to IN ('cash', 'card', 'upi', 'wallet')),
  created_at timestamptz NOT NULL,
  CHECK ((trip_kind IS NULL) = (trip_ref IS NULL)),
  CHECK (refunded_paise BETWEEN 0 AND amount_paise),
  CHECK (status = 'pending' OR NOT is_due),
  CHECK (collector_id IS NULL OR locked_by_trip_id IS NOT NULL)
);
CREATE INDEX payments_by_trip ON payments (trip_ref);
CREATE INDEX payments_by_charge ON payments (charge_id) WHERE charge_id IS NOT NULL;
CREATE INDEX payments_by_payee ON payments (payee_id, created_at);
CREATE INDEX pending_payments_by_payer ON payments (payer_id) WHERE status = 'pending';
CREATE INDEX pending_payments_by_payee ON payments (payee_id) WHERE status = 'pending';
CREATE INDEX pending_payments_by_collector ON payments (collector_id) WHERE status = 'pending';
CREATE INDEX pending_payments_by_lock ON payments (locked_by_trip_id) WHERE status = 'pending';
CREATE INDEX held_payments_by_payer ON payments (payer_id) WHERE is_held AND status = 'succeeded';
CREATE UNIQUE INDEX one_seat_payment_per_booking ON payments (trip_ref)
  WHERE kind = 'seat' AND status <> 'failed';

-- The dues on a taxi trip's bill. One that stays unpaid is billed again by the next trip.
CREATE TABLE billed_dues (
  trip_id uuid NOT NULL,
  payment_id uuid NOT NULL REFERENCES payments,
  PRIMARY KEY (trip_id, payment_id)
);

-- Its id is the processor's idempotency key.
CREATE TABLE card_refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id uuid NOT NULL UNIQUE REFERENCES payments,
  charge_id uuid NOT NULL REFERENCES card_charges,
  amount_paise integer NOT NULL CHECK (amount_paise > 0),
  status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'succeeded', 'failed')),
  created_at timestamptz NOT NULL,
  ask_at timestamptz,
  CHECK ((status = 'pending') = (ask_at IS NOT NULL))
);
CREATE INDEX unresolved_card_refunds ON card_refunds (ask_at) WHERE ask_at IS NOT NULL;

CREATE TABLE payouts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  amount_paise integer NOT NULL CHECK (amount_paise > 0),
  cause text NOT NULL CHECK (cause IN ('withdrawal', 'over_cap', 'account_deleted')),
  -- An unsent payout without one goes to the UPI ID that its user gives next.
  upi_id text,
  -- Who of the staff is making the transfer.
  claimed_by uuid REFERENCES users,
  reference text,
  created_at timestamptz NOT NULL,
  sent_at timestamptz,
  CHECK ((sent_at IS NULL) = (reference IS NULL))
);
CREATE INDEX payouts_by_user ON payouts (user_id, seq);
CREATE INDEX unsent_payouts ON payouts (seq) WHERE sent_at IS NULL;

CREATE TABLE wallet_txns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seq bigint GENERATED ALWAYS AS IDENTITY,
  user_id uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('topup', 'trip_debit', 'earning', 'refund', 'payout')),
  amount_paise integer NOT NULL CHECK (amount_paise <> 0),
  balance_after_paise integer NOT NULL CHECK (balance_after_paise BETWEEN 0 AND 2000000),
  -- What this added to, or took from, the withdrawable part.
  withdrawable_change_paise integer NOT NULL,
  payment_id uuid REFERENCES payments,
  created_at timestamptz NOT NULL,
  CHECK ((amount_paise < 0) = (type IN ('trip_debit', 'payout'))),
  -- No payment moves a wallet twice in the same way.
  UNIQUE (payment_id, user_id, type)
);
CREATE INDEX wallet_txns_by_user ON wallet_txns (user_id, seq);
