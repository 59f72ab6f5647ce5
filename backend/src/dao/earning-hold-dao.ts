import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';

export interface EarningHoldRow {
  paymentId: string;
  userId: string;
  /** The payment has put this much into the wallet. */
  creditedPaise: number;
  /** This much did not fit under the wallet's cap, and is credited when the hold ends. */
  deferredPaise: number;
  upiId: string | null;
  releaseAt: Date;
}

type HeldEarnings = Pick<EarningHoldRow, 'creditedPaise' | 'deferredPaise'>;

export async function insertHold(
  tx: Tx,
  { paymentId, userId, releaseAt }: Pick<EarningHoldRow, 'paymentId' | 'userId' | 'releaseAt'>,
): Promise<void> {
  await tx.run('INSERT INTO earning_holds (payment_id, user_id, release_at) VALUES ($1, $2, $3)', [
    paymentId,
    userId,
    releaseAt,
  ]);
}

/** Locks the user whose earning is held, since a user's row guards their holds. */
export async function lockHold(tx: Tx, paymentId: string): Promise<EarningHoldRow | undefined> {
  await tx.run(
    `SELECT FROM users WHERE id = (SELECT user_id FROM earning_holds WHERE payment_id = $1)
     FOR NO KEY UPDATE`,
    [paymentId],
  );
  return tx.row('SELECT * FROM earning_holds WHERE payment_id = $1', [paymentId]);
}

export async function recordHeldEarning(
  tx: Tx,
  paymentId: string,
  { creditedPaise, deferredPaise }: HeldEarnings,
): Promise<void> {
  await tx.run(
    'UPDATE earning_holds SET credited_paise = $2, deferred_paise = $3 WHERE payment_id = $1',
    [paymentId, creditedPaise, deferredPaise],
  );
}

/** A payment that staff have refunded has left the wallet again, so it no longer counts. */
export function sumHeldEarnings(db: Db, userId: string): Promise<HeldEarnings> {
  return db.one(
    `SELECT coalesce(sum(credited_paise), 0) AS credited_paise,
       coalesce(sum(deferred_paise), 0) AS deferred_paise
     FROM earning_holds hold JOIN payments p ON p.id = hold.payment_id
     WHERE hold.user_id = $1 AND p.status = 'succeeded'`,
    [userId],
  );
}

/**
 * Returns how much of a payment's refund came out of its payee's top-ups because their earnings
 * fell short.
 */
export async function sumTopUpsRepaidFor(db: Db, paymentId: string): Promise<number> {
  const { paise } = await db.one<{ paise: number }>(
    `SELECT coalesce(sum(t.withdrawable_change_paise - t.amount_paise), 0) AS paise
     FROM payments refunded
     JOIN payments repayment USING (trip_ref)
     JOIN wallet_txns t ON t.payment_id = repayment.id AND t.type = 'trip_debit'
     WHERE refunded.id = $1 AND repayment.kind = 'repayment'`,
    [paymentId],
  );
  return paise;
}

export async function keepUpiIdOnHolds(
  tx: Tx,
  userId: string,
  upiId: string | null,
): Promise<void> {
  await tx.run('UPDATE earning_holds SET upi_id = $2 WHERE user_id = $1', [userId, upiId]);
}

export function deleteHold(tx: Tx, paymentId: string): Promise<EarningHoldRow | undefined> {
  return tx.row('DELETE FROM earning_holds WHERE payment_id = $1 RETURNING *', [paymentId]);
}

export function claimLapsedHold(db: Db, now: Date, skipIds: string[]): Promise<DueRow | undefined> {
  return db.row(
    `SELECT payment_id AS id, release_at AS due_at
     FROM earning_holds hold JOIN users ON users.id = hold.user_id
     WHERE release_at <= $1 AND payment_id <> ALL($2)
     ORDER BY release_at LIMIT 1 FOR NO KEY UPDATE OF users, hold SKIP LOCKED`,
    [now, skipIds],
  );
}
