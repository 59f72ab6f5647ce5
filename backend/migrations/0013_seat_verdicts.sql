-- Up Migration

ALTER TABLE bookings
  -- The rate when it was booked. An older live booking has none, and takes the rate at completion.
  ADD commission_percent integer CHECK (commission_percent >= 0),
  ADD verdict text CHECK (verdict IN ('carried', 'never_came', 'unknown')),
  -- When to look again whether the car has brought this passenger to their middle stop.
  ADD judge_at timestamptz,
  -- Where the car was when the ride was cancelled with this passenger in it.
  ADD stranded_place jsonb,
  -- When the passenger said "I didn't ride".
  ADD denied_at timestamptz;
CREATE INDEX bookings_to_judge ON bookings (judge_at) WHERE judge_at IS NOT NULL;
CREATE INDEX denied_bookings ON bookings (passenger_id, denied_at) WHERE denied_at IS NOT NULL;

-- A commission was rounded down, so rounding up gives back the rate that it was charged at.
UPDATE bookings SET commission_percent = ceil(100.0 * charged.paise / amount_paise)
FROM (
  SELECT trip_ref, sum(amount_paise) AS paise FROM payments WHERE kind = 'commission' GROUP BY 1
) AS charged
WHERE charged.trip_ref = bookings.id;
UPDATE bookings SET commission_percent = 0 WHERE status = 'completed' AND commission_percent IS NULL;

-- While its payer can still take a payment back, what it earned may not leave the payee's wallet.
CREATE TABLE earning_holds (
  payment_id uuid PRIMARY KEY REFERENCES payments,
  user_id uuid NOT NULL REFERENCES users,
  credited_paise integer NOT NULL DEFAULT 0,
  -- An earning that would overflow the wallet stays with the operator until the hold ends.
  deferred_paise integer NOT NULL DEFAULT 0,
  -- Where the money goes if its payee has deleted their account by then.
  upi_id text,
  release_at timestamptz NOT NULL
);
CREATE INDEX earning_holds_by_user ON earning_holds (user_id);
CREATE INDEX earning_holds_by_deadline ON earning_holds (release_at);
