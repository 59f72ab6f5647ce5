import type { PendingMoney } from '@humraah/contract';
import type { Db } from './db';

/** Adds up the earnings that paid for seats on rides that are still to come. */
export async function sumEarningsInHeldSeats(db: Db, userId: string): Promise<number> {
  const { earnedPaise } = await db.one<{ earnedPaise: number }>(
    `SELECT coalesce(-sum(t.withdrawable_change_paise), 0) AS earned_paise
     FROM payments p JOIN wallet_txns t ON t.payment_id = p.id AND t.type = 'trip_debit'
     WHERE p.payer_id = $1 AND p.is_held AND p.status = 'succeeded'`,
    [userId],
  );
  return earnedPaise;
}

/**
 * Lists what others have yet to pay the user, by person, and then the payouts that staff have yet
 * to send.
 */
export function listMoneyToCome(db: Db, userId: string): Promise<PendingMoney[]> {
  return db.rows(
    `SELECT 'to_receive' AS kind, payer.name, sum(p.amount_paise) AS amount_paise
     FROM payments p JOIN users payer ON payer.id = p.payer_id
     WHERE p.payee_id = $1 AND p.status = 'pending' AND p.kind <> 'topup' AND NOT p.is_held
     GROUP BY payer.id
     UNION ALL
     SELECT 'payout', '', sum(amount_paise) FROM payouts
     WHERE user_id = $1 AND sent_at IS NULL GROUP BY user_id
     ORDER BY kind DESC, amount_paise DESC`,
    [userId],
  );
}
