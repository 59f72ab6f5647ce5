import type { Payout, PayoutCase, PayoutSource } from '@humraah/contract';
import type { Db, Tx } from './db';

export interface PayoutRow extends Omit<PayoutCase, 'status' | 'createdAt' | 'sources'> {
  seq: number;
  isUserDeleted: boolean;
  createdAt: Date;
  sentAt: Date | null;
}

const PAYOUTS = `SELECT o.id, o.seq, o.user_id, o.amount_paise, o.cause, o.reference, o.created_at,
    o.sent_at, coalesce(o.upi_id, u.upi_id) AS upi_id, u.name AS user_name,
    u.deleted_at IS NOT NULL AS is_user_deleted,
    (SELECT json_build_object('id', id, 'name', name) FROM users WHERE id = o.claimed_by) AS claimed_by,
    (SELECT json_build_object('last4', c.last4, 'processorRef', c.processor_ref)
     FROM payments p JOIN card_charges c ON c.id = p.charge_id
     WHERE p.id = o.payment_id AND o.cause = 'card_refused') AS refusing_card
  FROM payouts o JOIN users u ON u.id = o.user_id`;

interface NewPayout extends Pick<Payout, 'userId' | 'amountPaise' | 'cause'> {
  /**
   * The payout's money comes from this payment. Without one, it comes from the wallet's latest
   * transaction.
   */
  paymentId?: string;
}

/**
 * A payout starts with no UPI ID of its own, and so follows its user's. A deleted user has none to
 * follow, but an unsent payout of theirs may still hold it. Money that a card refused never takes that
 * ID, because whoever gave it may not own the card.
 */
export async function insertPayout(
  tx: Tx,
  { userId, amountPaise, cause, paymentId }: NewPayout,
  now: Date,
): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO payouts (user_id, amount_paise, cause, created_at, payment_id, wallet_txn_seq, upi_id)
     SELECT id, $2, $3::text, $4, $5::uuid,
       (SELECT max(seq) FROM wallet_txns WHERE user_id = $1 AND $5 IS NULL),
       CASE WHEN deleted_at IS NOT NULL AND $3 <> 'card_refused' THEN (
         SELECT upi_id FROM payouts WHERE user_id = $1 AND sent_at IS NULL AND cause <> 'card_refused'
         ORDER BY seq DESC LIMIT 1
       ) END
     FROM users WHERE id = $1 RETURNING id`,
    [userId, amountPaise, cause, now, paymentId],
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

export async function setPayoutClaim(
  tx: Tx,
  { id, upiId }: Pick<PayoutRow, 'id' | 'upiId'>,
  staffId: string,
): Promise<void> {
  await tx.run('UPDATE payouts SET claimed_by = $2, upi_id = $3 WHERE id = $1', [
    id,
    staffId,
    upiId,
  ]);
}

/**
 * Drops any UPI ID that staff set on a user's unclaimed payouts, so that they follow the user's.
 */
export async function resetUnclaimedPayouts(tx: Tx, userId: string): Promise<void> {
  await tx.run(
    'UPDATE payouts SET upi_id = NULL WHERE user_id = $1 AND sent_at IS NULL AND claimed_by IS NULL',
    [userId],
  );
}

/** Leaves a UPI ID only on the payouts that still have to be sent to it. */
export async function keepUpiIdOnUnsentPayouts(
  tx: Tx,
  userId: string,
  upiId: string | null,
): Promise<void> {
  await tx.run(
    `UPDATE payouts SET upi_id = CASE WHEN sent_at IS NULL THEN coalesce(upi_id, $2) END
     WHERE user_id = $1`,
    [userId, upiId],
  );
}

/**
 * Lists the payments whose money is in these payouts, largest first. Earnings leave a wallet oldest
 * first, so a payout holds those that follow what had been spent or paid out before it.
 */
export function listPayoutSources(
  db: Db,
  payoutIds: string[],
): Promise<(PayoutSource & { payoutId: string })[]> {
  return db.rows(
    `SELECT o.id AS payout_id, p.kind, p.method, payer.name AS payer_name,
       payer.id = o.user_id AS is_refund, count(*), sum(part.amount_paise) AS amount_paise
     FROM payouts o
     CROSS JOIN LATERAL (
       SELECT o.payment_id, o.amount_paise
       UNION ALL
       SELECT earning.payment_id,
         least(earning.to_paise, taken.to_paise) - greatest(earning.from_paise, taken.from_paise)
       FROM (
         SELECT payment_id, sum(withdrawable_change_paise) OVER (ORDER BY seq) AS to_paise,
           sum(withdrawable_change_paise) OVER (ORDER BY seq) - withdrawable_change_paise AS from_paise
         FROM wallet_txns
         WHERE user_id = o.user_id AND seq < o.wallet_txn_seq AND withdrawable_change_paise > 0
       ) AS earning, (
         SELECT coalesce(-sum(withdrawable_change_paise), 0) AS to_paise,
           coalesce(-sum(withdrawable_change_paise) FILTER (WHERE seq < o.wallet_txn_seq), 0) AS from_paise
         FROM wallet_txns
         WHERE user_id = o.user_id AND seq <= o.wallet_txn_seq AND withdrawable_change_paise < 0
       ) AS taken
     ) AS part
     JOIN payments p ON p.id = part.payment_id
     JOIN users payer ON payer.id = p.payer_id
     WHERE o.id = ANY($1) AND part.amount_paise > 0
     GROUP BY o.id, p.kind, p.method, payer.id
     ORDER BY sum(part.amount_paise) DESC, payer.name`,
    [payoutIds],
  );
}

/** Returns false when this bank reference has been recorded before. */
export async function insertBankReference(tx: Tx, reference: string): Promise<boolean> {
  const sql = 'INSERT INTO bank_references (reference) VALUES ($1) ON CONFLICT DO NOTHING';
  return (await tx.run(sql, [reference])) > 0;
}

export async function isBankReferenceUsed(db: Db, reference: string): Promise<boolean> {
  return (await db.run('SELECT FROM bank_references WHERE reference = $1', [reference])) > 0;
}
