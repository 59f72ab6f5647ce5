import { unsized, type Db } from './db';
import type { PaymentRow } from './payment-dao';

/** This adds the names and details that are shown beside a payment. */
export interface PaymentViewRow extends PaymentRow {
  payerName: string;
  payeeName: string | null;
  payeeUpiId: string | null;
  isPayeeDeleted: boolean;
  collectorName: string | null;
  collectorUpiId: string | null;
  processorRef: string | null;
  cardLast4: string | null;
  bankUrl: string | null;
  tripDestination: string | null;
  /** It is a repayment of money that only its sender ever marked as paid. */
  repaysUnconfirmedMoney: boolean;
}

const VIEW = `SELECT p.*, payer.name AS payer_name,
    payee.name AS payee_name, payee.upi_id AS payee_upi_id,
    payee.deleted_at IS NOT NULL AS is_payee_deleted,
    collector.name AS collector_name, collector.upi_id AS collector_upi_id,
    c.processor_ref, c.last4 AS card_last4, c.bank_url,
    CASE WHEN p.status = 'pending' OR p.collector_id IS NOT NULL THEN coalesce(
      (SELECT stops -> -1 ->> 'label' FROM taxi_trips WHERE id = p.trip_ref),
      (SELECT drop_stop ->> 'label' FROM bookings WHERE id = p.trip_ref)
    ) END AS trip_destination,
    p.kind = 'repayment' AND (
      SELECT count(*) > 0 FROM payments
      WHERE trip_ref = p.trip_ref AND status = 'refunded' AND marked_by = payer_id
    ) AS repays_unconfirmed_money
  FROM payments p
  JOIN users payer ON payer.id = p.payer_id
  LEFT JOIN users payee ON payee.id = p.payee_id
  LEFT JOIN users collector ON collector.id = p.collector_id
  LEFT JOIN card_charges c ON c.id = p.charge_id`;

export function findPaymentView(
  db: Db,
  id: string,
  viewerId: string,
): Promise<PaymentViewRow | undefined> {
  return db.row(`${VIEW} WHERE p.id = $1 AND $2 IN (p.payer_id, p.payee_id, p.collector_id)`, [
    id,
    viewerId,
  ]);
}

/**
 * Lists each trip's own payments, and then the dues that it collects. Commission is no part of a
 * bill.
 */
export function listPaymentViewsOfTrips(
  db: Db,
  tripRefs: string[],
  viewerId: string,
): Promise<(PaymentViewRow & { shownWith: string })[]> {
  const refs = unsized('$1::uuid[]');
  return db.rows(
    `SELECT v.*, line.shown_with
     FROM (
       SELECT id, trip_ref AS shown_with, false AS is_billed_due FROM payments
       WHERE trip_ref = ANY(${refs}) AND kind <> 'commission'
         AND (kind <> 'repayment' OR status = 'pending')
       UNION ALL
       SELECT id, locked_by_trip_id, true FROM payments
       WHERE locked_by_trip_id = ANY(${refs}) AND collector_id IS NOT NULL
     ) AS line
     JOIN (${VIEW}) AS v USING (id)
     WHERE $2 IN (v.payer_id, v.payee_id, v.collector_id)
     ORDER BY line.is_billed_due, v.seq`,
    [tripRefs, viewerId],
  );
}

/**
 * Lists the fares, tolls, fees and seat payments of these trips, and any repayment that became a claim.
 */
export function listTripCharges(db: Db, tripRefs: string[]): Promise<PaymentViewRow[]> {
  return db.rows(
    `${VIEW} WHERE p.trip_ref = ANY($1)
       AND (p.kind IN ('fare', 'tolls', 'cancellation_fee', 'seat') OR p.claim_cause IS NOT NULL)
     ORDER BY p.seq`,
    [tripRefs],
  );
}

/** Claims that wait for an answer come first, then dues, then the newest. */
export function listPaymentViewsToPay(
  db: Db,
  userId: string,
  limit: number,
): Promise<PaymentViewRow[]> {
  return db.rows(
    `${VIEW} WHERE p.payer_id = $1 AND p.status = 'pending'
     ORDER BY p.claim_status IS DISTINCT FROM 'open', p.is_due DESC, p.seq DESC LIMIT $2`,
    [userId, limit],
  );
}

export function listPaymentViewsToReceive(
  db: Db,
  userId: string,
  limit: number,
): Promise<PaymentViewRow[]> {
  return db.rows(
    `${VIEW} WHERE (p.payee_id = $1 OR p.collector_id = $1) AND p.status = 'pending'
       AND p.kind <> 'topup'
     ORDER BY p.is_due DESC, p.seq DESC LIMIT $2`,
    [userId, limit],
  );
}

/**
 * Returns SQL that selects the ids of what payers may have sent to the operator's UPI ID: dues,
 * top-ups, and dues whose UPI payment was overtaken since the time in `sinceSql`.
 */
export function selectOperatorUpiIds(sinceSql: string): string {
  return `SELECT id FROM payments
    WHERE payee_id IS NULL AND status = 'pending' AND method = 'upi' AND collector_id IS NULL
    UNION ALL
    SELECT id FROM payments WHERE kind = 'topup' AND status = 'pending' AND method = 'upi'
    UNION ALL
    SELECT id FROM payments
    WHERE payee_id IS NULL AND status <> 'pending' AND upi_overtaken_at > ${sinceSql}`;
}

/** Lists those payments, oldest first. */
export function listOperatorUpiViewsAfter(
  db: Db,
  afterSeq: number,
  overtakenSince: Date,
  limit: number,
): Promise<PaymentViewRow[]> {
  return db.rows(
    `${VIEW} WHERE p.id = ANY(ARRAY(${selectOperatorUpiIds('$2')})) AND p.seq > $1
     ORDER BY p.seq LIMIT $3`,
    [afterSeq, overtakenSince, limit],
  );
}
