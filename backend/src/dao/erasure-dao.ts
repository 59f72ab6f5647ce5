import type { Tx } from './db';
import type { UserRow } from './user-dao';

/**
 * Deletes everything that is kept for this user alone. Deleting their photos also deletes their
 * documents.
 */
export async function deletePersonalData(tx: Tx, userId: string): Promise<void> {
  await tx.run('DELETE FROM duty_sessions WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM sessions WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM photos WHERE owner_id = $1', [userId]);
  await tx.run('DELETE FROM commutes WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM saved_places WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM companies WHERE user_id = $1', [userId]);
  await tx.run(
    `UPDATE taxi_trips SET business = NULL
     WHERE rider_id = $1 AND ended_at IS NOT NULL AND business IS NOT NULL`,
    [userId],
  );
  await tx.run(
    `UPDATE bookings SET business = NULL
     WHERE passenger_id = $1 AND ended_at IS NOT NULL AND business IS NOT NULL`,
    [userId],
  );
  await tx.run('DELETE FROM emergency_contacts WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM sos_calls WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM notifications WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM sms_outbox WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM taxi_quotes WHERE rider_id = $1', [userId]);
  await tx.run('DELETE FROM ride_checks WHERE user_id = $1', [userId]);
  await tx.run('DELETE FROM ride_series WHERE host_id = $1', [userId]);
  await tx.run('DELETE FROM regulars WHERE host_id = $1 OR passenger_id = $1', [userId]);
  await tx.run('DELETE FROM started_top_ups WHERE user_id = $1', [userId]);
  await tx.run(
    `UPDATE upi_top_ups SET rejection_reason = NULL FROM payments p
     WHERE p.id = payment_id AND p.payer_id = $1 AND p.kind = 'topup' AND p.method = 'upi'`,
    [userId],
  );
  await tx.run('DELETE FROM idempotency_keys WHERE user_id = $1', [userId]);
}

/** A taxi's driven line is erased with either side's account, as its pings are. */
export async function eraseDrivenLines(tx: Tx, userId: string): Promise<void> {
  const statements = [
    `UPDATE taxi_trips SET driven_polyline = NULL
     WHERE (rider_id = $1 OR driver_id = $1) AND ended_at IS NOT NULL`,
    'UPDATE carpool_rides SET driven_polyline = NULL WHERE host_id = $1',
  ];
  for (const statement of statements) await tx.run(statement, [userId]);
}

/** The row stays, since trips and payments refer to it. */
export function anonymiseUser(tx: Tx, id: string, name: string, now: Date): Promise<UserRow> {
  return tx.one(
    `UPDATE users SET name = $2, deleted_at = $3, phone = NULL, photo_id = NULL, upi_id = NULL,
       verification_status = 'none', id_verified = false, is_verifier = false,
       flagged_at = NULL, suspended_reason = NULL, allows_calls = NULL, woman_record = 'none'
     WHERE id = $1 RETURNING *`,
    [id, name, now],
  );
}
