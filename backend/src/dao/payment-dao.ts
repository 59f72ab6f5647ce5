import type { Payment, PaymentMethod } from '@humraah/contract';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';

export interface PaymentRow {
  id: string;
  seq: number;
  kind: Payment['kind'];
  tripKind: 'taxi' | 'booking' | null;
  tripRef: string | null;
  payerId: string;
  payeeId: string | null;
  amountPaise: number;
  method: PaymentMethod;
  status: Payment['status'];
  /** This card charge paid it or, while the payment is pending, is still waiting for an outcome. */
  chargeId: string | null;
  shortfall: Payment['shortfall'];
  isDue: boolean;
  lockedByTripId: string | null;
  collectorId: string | null;
  isHeld: boolean;
  markedBy: string | null;
  /** The payer has said that they paid it, which they can do only once. */
  wasSaidPaid: boolean;
  /** A due was collected or waived at this time, although its payer may have sent it by UPI. */
  upiOvertakenAt: Date | null;
  claimCause: Payment['claimCause'];
  claimStatus: Payment['claimStatus'];
  claimEndsAt: Date | null;
  remedy: Payment['remedy'];
  refundedPaise: number;
  refundedTo: PaymentMethod | null;
  createdAt: Date;
}

export type NewPayment = Pick<
  PaymentRow,
  'kind' | 'tripKind' | 'tripRef' | 'payerId' | 'payeeId' | 'amountPaise' | 'method'
>;

export function insertPayment(tx: Tx, payment: NewPayment, now: Date): Promise<PaymentRow> {
  const { kind, tripKind, tripRef, payerId, payeeId, amountPaise, method } = payment;
  return tx.one(
    `INSERT INTO payments
       (kind, trip_kind, trip_ref, payer_id, payee_id, amount_paise, method, is_held, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $1 = 'seat', $8) RETURNING *`,
    [kind, tripKind, tripRef, payerId, payeeId, amountPaise, method, now],
  );
}

/** Fails if the payment has left `fromStatus` since it was read, so none is settled twice. */
export function updatePayment(
  tx: Tx,
  payment: PaymentRow,
  fromStatus: Payment['status'],
): Promise<PaymentRow> {
  return tx.one(
    `UPDATE payments SET amount_paise = $3, method = $4, status = $5, charge_id = $6,
       shortfall = $7, is_due = $8, locked_by_trip_id = $9, collector_id = $10, is_held = $11,
       marked_by = $12, refunded_paise = $13, refunded_to = $14, claim_cause = $15,
       claim_status = $16, claim_ends_at = $17, remedy = $18, upi_overtaken_at = $19,
       was_said_paid = $20
     WHERE id = $1 AND status = $2 RETURNING *`,
    [
      payment.id,
      fromStatus,
      payment.amountPaise,
      payment.method,
      payment.status,
      payment.chargeId,
      payment.shortfall,
      payment.isDue,
      payment.lockedByTripId,
      payment.collectorId,
      payment.isHeld,
      payment.markedBy,
      payment.refundedPaise,
      payment.refundedTo,
      payment.claimCause,
      payment.claimStatus,
      payment.claimEndsAt,
      payment.remedy,
      payment.upiOvertakenAt,
      payment.wasSaidPaid,
    ],
  );
}

/** Moves part of a payment's amount to a new payment in the same state, and returns the new one. */
export function splitPayment(tx: Tx, id: string, partPaise: number): Promise<PaymentRow> {
  const copied = `kind, trip_kind, trip_ref, payer_id, payee_id, method, status, charge_id, is_due,
    locked_by_trip_id, collector_id, marked_by, created_at`;
  return tx.one(
    `WITH rest AS (
       UPDATE payments SET amount_paise = amount_paise - $2 WHERE id = $1 RETURNING ${copied}
     )
     INSERT INTO payments (amount_paise, ${copied}) SELECT $2, ${copied} FROM rest RETURNING *`,
    [id, partPaise],
  );
}

/** Records the part of a refund that the operator advanced for its payee. */
export async function recordOperatorCover(tx: Tx, id: string, amountPaise: number): Promise<void> {
  await tx.run('UPDATE payments SET covered_paise = $2 WHERE id = $1', [id, amountPaise]);
}

export function getPaymentRow(db: Db, id: string): Promise<PaymentRow> {
  return db.one('SELECT * FROM payments WHERE id = $1', [id]);
}

/** A payer's row is the lock on all their payments: take it before changing any of them. */
export async function lockPayment(tx: Tx, id: string): Promise<PaymentRow | undefined> {
  await tx.run(
    'SELECT FROM users WHERE id = (SELECT payer_id FROM payments WHERE id = $1) FOR NO KEY UPDATE',
    [id],
  );
  return tx.row('SELECT * FROM payments WHERE id = $1', [id]);
}

/** Finds a booking's seat payment or commission, unless it has failed. */
export function findBookingPayment(
  db: Db,
  bookingId: string,
  kind: 'seat' | 'commission',
): Promise<PaymentRow | undefined> {
  return db.row("SELECT * FROM payments WHERE trip_ref = $1 AND kind = $2 AND status <> 'failed'", [
    bookingId,
    kind,
  ]);
}

export async function lockBookingPayment(
  tx: Tx,
  bookingId: string,
  kind: 'seat' | 'commission',
): Promise<PaymentRow | undefined> {
  const payment = await findBookingPayment(tx, bookingId, kind);
  return payment && lockPayment(tx, payment.id);
}

export function listPaymentsOfCharge(db: Db, chargeId: string): Promise<PaymentRow[]> {
  return db.rows('SELECT * FROM payments WHERE charge_id = $1 ORDER BY seq', [chargeId]);
}

/** Lists the payments oldest first. */
export function listPendingPaymentsBy(db: Db, payerId: string): Promise<PaymentRow[]> {
  return db.rows("SELECT * FROM payments WHERE payer_id = $1 AND status = 'pending' ORDER BY seq", [
    payerId,
  ]);
}

/** Lists a trip's own payments, oldest first, without the dues that it collects. */
export function listPaymentsOfTrip(db: Db, tripRef: string): Promise<PaymentRow[]> {
  return db.rows('SELECT * FROM payments WHERE trip_ref = $1 ORDER BY seq', [tripRef]);
}

/** Returns the card that was chosen when a payment's taxi trip was booked. */
export async function findBookedCardId(db: Db, { tripRef }: PaymentRow): Promise<string | null> {
  const trip = await db.one<{ cardId: string | null }>(
    'SELECT card_id FROM taxi_trips WHERE id = $1',
    [tripRef],
  );
  return trip.cardId;
}

/** Returns the claim whose time to answer ran out first, and locks its payer. */
export function lockUnansweredClaim(
  tx: Tx,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return tx.row(selectFirstUnanswered(`p.claim_status = 'open'`), [now, skipIds]);
}

/** Returns the due whose receiver's time to answer ran out first, and locks its payer. */
export function lockUnansweredDue(
  tx: Tx,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  const awaitsReceiver = '(p.marked_by = p.payer_id OR p.collector_id IS NOT NULL)';
  return tx.row(selectFirstUnanswered(awaitsReceiver), [now, skipIds]);
}

function selectFirstUnanswered(condition: string): string {
  return `SELECT p.id, p.claim_ends_at AS due_at FROM payments p JOIN users payer ON payer.id = p.payer_id
     WHERE p.status = 'pending' AND ${condition} AND p.charge_id IS NULL
       AND p.claim_ends_at <= $1 AND p.id <> ALL($2)
     ORDER BY p.claim_ends_at LIMIT 1 FOR NO KEY UPDATE OF payer SKIP LOCKED`;
}

export async function sumSeatsHeldFromWallet(db: Db, payerId: string): Promise<number> {
  const { heldPaise } = await db.one<{ heldPaise: number }>(
    `SELECT coalesce(sum(amount_paise), 0) AS held_paise FROM payments
     WHERE payer_id = $1 AND is_held AND status = 'succeeded' AND method = 'wallet'`,
    [payerId],
  );
  return heldPaise;
}

export interface TakingsRow extends Record<PaymentMethod, number> {
  trips: number;
}

/**
 * This SQL gives what a payment adds to its payee's takings. A cash or UPI fare counts even while
 * unmarked, since the driver was handed it on the spot.
 */
export const TAKEN_PAISE = `CASE
  WHEN status = 'succeeded' THEN amount_paise
  WHEN status = 'pending' AND NOT is_due AND claim_status IS NULL
    AND method IN ('cash', 'upi') THEN amount_paise
END`;

export function sumTaxiPaymentsTo(db: Db, payeeId: string, since: Date): Promise<TakingsRow> {
  return db.one(
    `SELECT count(DISTINCT trip_ref) FILTER (WHERE kind = 'fare') AS trips,
       coalesce(sum(taken_paise) FILTER (WHERE method = 'cash'), 0) AS cash,
       coalesce(sum(taken_paise) FILTER (WHERE method = 'card'), 0) AS card,
       coalesce(sum(taken_paise) FILTER (WHERE method = 'upi'), 0) AS upi,
       coalesce(sum(taken_paise) FILTER (WHERE method = 'wallet'), 0) AS wallet
     FROM (
       SELECT kind, trip_ref, method, ${TAKEN_PAISE} AS taken_paise
       FROM payments
       WHERE payee_id = $1 AND created_at >= $2 AND kind IN ('fare', 'cancellation_fee')
     ) AS takings`,
    [payeeId, since],
  );
}
