import type { Tx } from './db';
import type { UserRow } from './user-dao';

/** Everything that is kept for one user alone. Documents go with their photos. */
export async function deleteBelongings(tx: Tx, userId: string): Promise<void> {
  await tx.run('DELETE FROM sessions WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM photos WHERE owner_id = $1', [userId]);
  await tx.run('DELETE FROM saved_places WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM emergency_contacts WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM notifications WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM taxi_quotes WHERE rider_id = $1', [userId]);
  await tx.run('DELETE FROM idempotency_keys WHERE user_id = $1', [userId]);
}

/** The row stays, since trips and payments refer to it. */
export function anonymiseUser(tx: Tx, id: string, name: string, now: Date): Promise<UserRow> {
  return tx.one(
    `UPDATE users SET name = $2, deleted_at = $3, phone = NULL, photo_id = NULL, upi_id = NULL,
       verification_status = 'none', id_verified = false, is_verifier = false,
       flagged_at = NULL, suspended_reason = NULL
     WHERE id = $1 RETURNING *`,
    [id, name, now],
  );
}
