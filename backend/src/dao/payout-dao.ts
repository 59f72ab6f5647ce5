import type { Payout, PayoutCase } from '@humraah/contract';
import type { Db, Tx } from './db';

export interface PayoutRow extends Omit<PayoutCase, 'status' | 'createdAt'> {
  seq: number;
  isUserDeleted: boolean;
  createdAt: Date;
  sentAt: Date | null;
}

const PAYOUTS = `SELECT o.id, o.seq, o.user_id, o.amount_paise, o.cause, o.reference, o.created_at,
    o.sent_at, coalesce(o.upi_id, u.upi_id) AS upi_id, u.name AS user_name,
    u.deleted_at IS NOT NULL AS is_user_deleted,
    (SELECT json_build_object('id', id, 'name', name) FROM users WHERE id = o.claimed_by) AS claimed_by
  FROM payouts o JOIN users u ON u.id = o.user_id`;

/** A deleted user has no UPI ID, but an unsent payout of theirs may still hold it. */
export async function insertPayout(
  tx: Tx,
  { userId, amountPaise, cause }: Pick<Payout, 'userId' | 'amountPaise' | 'cause'>,
  now: Date,
): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO payouts (user_id, amount_paise, cause, created_at, upi_id)
     SELECT id, $2, $3, $4, CASE WHEN deleted_at IS NULL THEN upi_id ELSE (
       SELECT upi_id FROM payouts WHERE user_id = $1 AND sent_at IS NULL ORDER BY seq DESC LIMIT 1
     ) END
     FROM users WHERE id = $1 RETURNING id`,
    [userId, amountPaise, cause, now],
  );
  return id;
}

export function getPayout(db: Db, id: string): Promise<PayoutRow> {
  return db.one(`${PAYOUTS} WHERE o.id = $1`, [id]);
}

/** Like a payment, a payout is locked by its user's row. */
export async function lockPayout(tx: Tx, id: string): Promise<PayoutRow | undefined> {
  await tx.run(
    'SELECT FROM users WHERE id = (SELECT user_id FROM payouts WHERE id = $1) FOR NO KEY UPDATE',
    [id],
  );
  return tx.row(`${PAYOUTS} WHERE o.id = $1`, [id]);
}

export function listPayoutsBefore(
  db: Db,
  userId: string,
  beforeSeq: number,
  limit: number,
): Promise<PayoutRow[]> {
  return db.rows(`${PAYOUTS} WHERE o.user_id = $1 AND o.seq < $2 ORDER BY o.seq DESC LIMIT $3`, [
    userId,
    beforeSeq,
    limit,
  ]);
}

export function listUnsentPayoutsAfter(
  db: Db,
  afterSeq: number,
  limit: number,
): Promise<PayoutRow[]> {
  return db.rows(`${PAYOUTS} WHERE o.sent_at IS NULL AND o.seq > $1 ORDER BY o.seq LIMIT $2`, [
    afterSeq,
    limit,
  ]);
}

export async function updatePayout(
  tx: Tx,
  { id, upiId, reference, sentAt }: Pick<PayoutRow, 'id' | 'upiId' | 'reference' | 'sentAt'>,
): Promise<void> {
  await tx.run('UPDATE payouts SET upi_id = $2, reference = $3, sent_at = $4 WHERE id = $1', [
    id,
    upiId,
    reference,
    sentAt,
  ]);
}

export async function setPayoutClaim(tx: Tx, id: string, staffId: string): Promise<void> {
  await tx.run('UPDATE payouts SET claimed_by = $2 WHERE id = $1', [id, staffId]);
}

/** Leaves a UPI ID only on the payouts that still have to be sent to it. */
export async function keepUpiIdOnUnsentPayouts(
  tx: Tx,
  userId: string,
  upiId: string | null,
): Promise<void> {
  await tx.run(
    `UPDATE payouts SET upi_id = CASE WHEN sent_at IS NULL THEN coalesce($2, upi_id) END
     WHERE user_id = $1`,
    [userId, upiId],
  );
}
