import type { Db, Tx } from './db';

export interface IdempotencyKey {
  userId: string;
  key: string;
  requestHash: Buffer;
}

export interface ClaimedKey {
  requestHash: Buffer;
  /** This is null for the first caller. */
  createdId: string | null;
}

/** Waits while another transaction holds the same key, then sees what that one made. */
export function claimKey(
  tx: Tx,
  { userId, key, requestHash }: IdempotencyKey,
  now: Date,
): Promise<ClaimedKey> {
  return tx.one(
    `INSERT INTO idempotency_keys (user_id, key, request_hash, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (user_id, key) DO UPDATE SET created_id = idempotency_keys.created_id
     RETURNING request_hash, created_id`,
    [userId, key, requestHash, now],
  );
}

export async function recordCreatedId(
  tx: Tx,
  { userId, key }: IdempotencyKey,
  createdId: string,
): Promise<void> {
  await tx.run('UPDATE idempotency_keys SET created_id = $3 WHERE user_id = $1 AND key = $2', [
    userId,
    key,
    createdId,
  ]);
}

export async function findCreatedId(db: Db, userId: string, key: string): Promise<string | null> {
  const row = await db.row<Pick<ClaimedKey, 'createdId'>>(
    'SELECT created_id FROM idempotency_keys WHERE user_id = $1 AND key = $2',
    [userId, key],
  );
  return row?.createdId ?? null;
}
