-- Up Migration

-- While this booking's card is being charged, its passenger keeps the seat that it is to replace.
ALTER TABLE bookings ADD replaces_booking_id uuid REFERENCES bookings;
CREATE UNIQUE INDEX one_open_swap_per_booking ON bookings (replaces_booking_id)
  WHERE replaces_booking_id IS NOT NULL AND ended_at IS NULL;

ALTER TABLE payouts DROP CONSTRAINT payouts_cause_check,
  ADD CONSTRAINT payouts_cause_check
  CHECK (cause IN ('withdrawal', 'over_cap', 'account_deleted', 'card_refused'));
