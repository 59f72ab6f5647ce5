import type { DueRow } from '../sweep/deadline';
import type { CommuteRow } from './commute-dao';
import type { LegRow } from './commute-leg-dao';
import type { Db, Tx } from './db';

export interface WalletLeg extends LegRow, Pick<CommuteRow, 'fallback' | 'maxTaxiFarePaise'> {
  /** Each of these two prices is 0 unless the leg holds such a trip and the wallet pays for it. */
  heldSeatPaise: number;
  heldTaxiPaise: number;
  isSeatPaid: boolean;
}

/** Lists the open legs of all the commutes that a user pays for from their wallet. */
export function listWalletLegs(db: Db, userId: string, today: string): Promise<WalletLeg[]> {
  return db.rows(
    `SELECT leg.*, c.fallback, c.max_taxi_fare_paise,
       coalesce(b.amount_paise, 0) AS held_seat_paise,
       coalesce(t.fare_estimate_paise, 0) AS held_taxi_paise,
       coalesce(b.status <> 'requested', false) AS is_seat_paid
     FROM commutes c JOIN commute_legs leg ON leg.commute_id = c.id AND leg.date >= $2::date - 1
       LEFT JOIN bookings b ON b.id = leg.booking_id AND b.payment_method = 'wallet'
       LEFT JOIN taxi_trips t ON t.id = leg.taxi_trip_id AND t.payment_method = 'wallet'
     WHERE c.user_id = $1 AND c.payment_method = 'wallet'
       AND leg.status IN ('looking', 'asking', 'seat', 'taxi')`,
    [userId, today],
  );
}

export async function awaitBalance(db: Db, userId: string, amountPaise: number): Promise<void> {
  await db.run(
    'UPDATE users SET awaited_balance_paise = least(awaited_balance_paise, $2) WHERE id = $1',
    [userId, amountPaise],
  );
}

/** Returns the id of a user whose wallet can now pay for a seat that it could not. */
export function claimRefilledWallet(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT u.id, $1::timestamptz AS due_at FROM users u JOIN commutes c ON c.user_id = u.id
     WHERE wallet_balance_paise >= awaited_balance_paise AND u.id <> ALL($2)
     ORDER BY awaited_balance_paise LIMIT 1 FOR NO KEY UPDATE OF c SKIP LOCKED`,
    [now, skipIds],
  );
}

export async function stopAwaitingBalance(tx: Tx, userId: string): Promise<void> {
  await tx.run('UPDATE users SET awaited_balance_paise = NULL WHERE id = $1', [userId]);
}
