import type { Payment, UpiTopUp } from '@humraah/contract';

import type { Db, Tx } from './db';

type StartedTopUp = Pick<UpiTopUp, 'code' | 'amountPaise'>;

/** A claim is a top-up with a reference. Its id is its payment's. */
export interface TopUpClaimRow extends Pick<
  Payment,
  'id' | 'payerId' | 'payerName' | 'amountPaise'
> {
  code: string;
  reference: string;
}

/** This selects the UPI top-ups of the user in $1. */
export const OWN_TOP_UPS = `payments p JOIN upi_top_ups t ON t.payment_id = p.id
  WHERE p.payer_id = $1 AND p.kind = 'topup' AND p.method = 'upi'`;

/** Starting again keeps the first code, since the user may already have paid with it. */
export function saveStartedTopUp(
  tx: Tx,
  userId: string,
  { code, amountPaise }: StartedTopUp,
  now: Date,
): Promise<StartedTopUp> {
  return tx.one(
    `INSERT INTO started_top_ups (user_id, code, amount_paise, started_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id) DO UPDATE SET amount_paise = $3, started_at = $4
     RETURNING code, amount_paise`,
    [userId, code, amountPaise, now],
  );
}

export function deleteStartedTopUp(tx: Tx, userId: string): Promise<StartedTopUp | undefined> {
  return tx.row('DELETE FROM started_top_ups WHERE user_id = $1 RETURNING code, amount_paise', [
    userId,
  ]);
}

export async function insertTopUpClaim(
  tx: Tx,
  { id, code, reference }: Pick<TopUpClaimRow, 'id' | 'code' | 'reference'>,
): Promise<void> {
  await tx.run('INSERT INTO upi_top_ups (payment_id, code, reference) VALUES ($1, $2, $3)', [
    id,
    code,
    reference,
  ]);
}

/** Returns the user's latest claim under this code. */
export function findClaimByCode(
  db: Db,
  userId: string,
  code: string,
): Promise<Pick<Payment, 'amountPaise' | 'status'> | undefined> {
  return db.row(
    `SELECT p.amount_paise, p.status FROM ${OWN_TOP_UPS} AND t.code = $2
     ORDER BY p.seq DESC LIMIT 1`,
    [userId, code],
  );
}

/**
 * Lists a user's pending top-ups and those that were started or rejected since this time, newest
 * first. A top-up that was sent again replaces the rejected one.
 */
export function listOpenTopUps(db: Db, userId: string, since: Date): Promise<UpiTopUp[]> {
  return db.rows(
    `SELECT code, amount_paise, status, reference, rejection_reason FROM (
       SELECT code, amount_paise, 'started' AS status, NULL AS reference,
         NULL AS rejection_reason, started_at AS changed_at, true AS is_latest
       FROM started_top_ups WHERE user_id = $1
       UNION ALL
       SELECT t.code, p.amount_paise, CASE p.status WHEN 'failed' THEN 'rejected' ELSE p.status END,
         t.reference, t.rejection_reason, coalesce(t.rejected_at, p.created_at),
         p.seq = max(p.seq) OVER (PARTITION BY t.code)
       FROM ${OWN_TOP_UPS}
     ) AS top_ups
     WHERE status = 'pending'
       OR (status IN ('started', 'rejected') AND is_latest AND changed_at > $2)
     ORDER BY changed_at DESC`,
    [userId, since],
  );
}

/** Lists the pending claims to these references, oldest first. */
export function listPendingClaims(db: Db, references: string[]): Promise<TopUpClaimRow[]> {
  return db.rows(
    `SELECT p.id, p.payer_id, payer.name AS payer_name, p.amount_paise, t.code, t.reference
     FROM upi_top_ups t JOIN payments p ON p.id = t.payment_id
     JOIN users payer ON payer.id = p.payer_id
     WHERE t.reference = ANY($1) AND p.status = 'pending' ORDER BY p.seq`,
    [references],
  );
}

/** Tells whether a pending or credited top-up has this reference. */
export async function isTopUpReference(db: Db, reference: string): Promise<boolean> {
  const topUps = await db.rows(
    `SELECT FROM upi_top_ups t JOIN payments p ON p.id = t.payment_id
     WHERE t.reference = $1 AND p.status <> 'failed'`,
    [reference],
  );
  return topUps.length > 0;
}

/** Lists the references of those of these payments that are UPI top-ups. */
export async function listReferencesOf(db: Db, paymentIds: string[]): Promise<string[]> {
  const rows = await db.rows<{ reference: string }>(
    'SELECT reference FROM upi_top_ups WHERE payment_id = ANY($1)',
    [paymentIds],
  );
  return rows.map(({ reference }) => reference);
}

/** The users are locked in one order, so that staff who confirm rival claims cannot deadlock. */
export async function lockClaimants(tx: Tx, reference: string): Promise<void> {
  await tx.run(
    `SELECT FROM users WHERE id IN (
       SELECT p.payer_id FROM upi_top_ups t JOIN payments p ON p.id = t.payment_id
       WHERE t.reference = $1
     ) ORDER BY id FOR NO KEY UPDATE`,
    [reference],
  );
}

export async function saveRejection(tx: Tx, id: string, reason: string, now: Date): Promise<void> {
  await tx.run(
    'UPDATE upi_top_ups SET rejection_reason = $2, rejected_at = $3 WHERE payment_id = $1',
    [id, reason, now],
  );
}
