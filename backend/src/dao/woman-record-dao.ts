import type { VerificationStatus } from '@humraah/contract';
import type { Db, Tx } from './db';
import type { UserRow } from './user-dao';

/** Returns SQL that tells whether a verifier has recorded this user as a woman. */
export function isWomanSql(userId: string): string {
  return `(SELECT is_woman FROM users WHERE users.id = ${userId})`;
}

export function saveWomanRecord(
  tx: Tx,
  userId: string,
  status: VerificationStatus,
): Promise<UserRow> {
  return tx.one('UPDATE users SET woman_record = $2 WHERE id = $1 RETURNING *', [userId, status]);
}

/** Tells whether the user has a commute, or an unfinished trip in any role, that is only for women. */
export async function hasWomenOnlyTrip(db: Db, userId: string): Promise<boolean> {
  const trip = await db.row(
    `SELECT FROM carpool_rides WHERE host_id = $1 AND ended_at IS NULL AND women_only
     UNION ALL
     SELECT FROM bookings JOIN carpool_rides ride ON ride.id = ride_id
     WHERE passenger_id = $1 AND bookings.ended_at IS NULL AND ride.women_only
     UNION ALL
     SELECT FROM taxi_trips
     WHERE (rider_id = $1 OR driver_id = $1) AND ended_at IS NULL AND woman_driver
     UNION ALL
     SELECT FROM commutes WHERE user_id = $1 AND stopped_at IS NULL AND women_only
     LIMIT 1`,
    [userId],
  );
  return trip !== undefined;
}

export async function deleteWomenOnlyAlerts(tx: Tx, userId: string): Promise<void> {
  await tx.run('DELETE FROM ride_alerts WHERE user_id = $1 AND women_only', [userId]);
}

/** A deleted user's trips are kept, and these choices on them would still say that she is a woman. */
export async function eraseWomenOnlyChoices(tx: Tx, userId: string): Promise<void> {
  const statements = [
    'UPDATE carpool_rides SET women_only = false WHERE host_id = $1 AND women_only',
    `UPDATE taxi_trips SET woman_driver = false
     WHERE rider_id = $1 AND ended_at IS NOT NULL AND woman_driver`,
  ];
  for (const statement of statements) await tx.run(statement, [userId]);
}
