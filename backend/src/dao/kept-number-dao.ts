import type { Db, Tx } from './db';

interface KeptNumber {
  userId: string;
  phoneHash: Buffer;
  isSuspended: boolean;
  expiresAt: Date;
}

export async function insertKeptNumber(tx: Tx, kept: KeptNumber): Promise<void> {
  await tx.run(
    'INSERT INTO kept_numbers (user_id, phone_hash, is_suspended, expires_at) VALUES ($1, $2, $3, $4)',
    [kept.userId, kept.phoneHash, kept.isSuspended, kept.expiresAt],
  );
}

/**
 * Tells whether a closed wallet left a debt, or a payment that neither its payee nor a bank has
 * confirmed.
 */
export async function mayOweMoney(db: Db, userId: string, since: Date): Promise<boolean> {
  const { mayOwe } = await db.one<{ mayOwe: boolean }>(
    `SELECT EXISTS (SELECT FROM kept_debts WHERE user_id = $1)
       OR EXISTS (
         SELECT FROM payments
         WHERE payer_id = $1 AND status = 'pending'
           AND (created_at >= $2 OR charge_id IS NOT NULL OR claim_status IS NOT NULL OR is_due)
       )
       OR EXISTS (
         SELECT FROM payments WHERE payer_id = $1 AND marked_by = payer_id AND created_at >= $2
       ) AS may_owe`,
    [userId, since],
  );
  return mayOwe;
}

/** Ties a number's deleted accounts to its new one. Returns false when there was nothing to tie. */
export async function setSuccessor(
  tx: Tx,
  phoneHash: Buffer,
  successorId: string,
  now: Date,
): Promise<boolean> {
  const changed = await tx.run(
    `UPDATE kept_numbers SET successor_id = $2
     WHERE phone_hash = $1 AND expires_at > $3 AND successor_id IS DISTINCT FROM $2`,
    [phoneHash, successorId, now],
  );
  return changed > 0;
}

/** Locks the account that a deleted user's number has now, if it has one. */
export async function lockSuccessor(tx: Tx, userId: string): Promise<string | undefined> {
  const successor = await tx.row<{ id: string }>(
    `SELECT id FROM users
     WHERE id = (SELECT successor_id FROM kept_numbers WHERE user_id = $1) AND deleted_at IS NULL
     FOR NO KEY UPDATE`,
    [userId],
  );
  return successor?.id;
}

/**
 * Returns true once for each kept suspension, so that one which staff have since ended stays ended.
 */
export async function takeKeptSuspension(tx: Tx, successorId: string): Promise<boolean> {
  const sql =
    'UPDATE kept_numbers SET is_suspended = false WHERE successor_id = $1 AND is_suspended';
  return (await tx.run(sql, [successorId])) > 0;
}
