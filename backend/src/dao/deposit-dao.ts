import type { Db, Tx } from './db';

/** A deposit is money that came into a wallet from outside, and was not earned. */
export interface DepositRow {
  paymentId: string;
  /** This much of the deposit has not been sent back. */
  amountPaise: number;
  /** It is null unless the money came from the user's own card. */
  cardLast4: string | null;
  hasCardRefused: boolean;
}

/** Lists a user's deposits newest first, beginning with a payment that is about to be credited. */
export function listDeposits(
  db: Db,
  userId: string,
  incomingPaymentId?: string,
): Promise<DepositRow[]> {
  return db.rows(
    `SELECT p.id AS payment_id, p.amount_paise - p.returned_paise AS amount_paise,
       c.last4 AS card_last4,
       EXISTS (SELECT FROM card_refunds WHERE payment_id = p.id AND status = 'failed') AS has_card_refused
     FROM (
       SELECT payment_id, seq FROM wallet_txns WHERE user_id = $1 AND type IN ('topup', 'refund')
       UNION ALL
       SELECT $2::uuid, NULL
     ) AS credit
     JOIN payments p ON p.id = credit.payment_id
     LEFT JOIN card_charges c ON c.id = p.charge_id AND c.payer_id = $1
     -- The refund of what this wallet paid only brings earlier deposits back.
     WHERE NOT (p.method = 'wallet' AND p.payer_id = $1)
     ORDER BY credit.seq DESC NULLS FIRST`,
    [userId, incomingPaymentId],
  );
}

/** A negative amount records that a card has refused money that was sent back to it. */
export async function addReturnedPaise(
  tx: Tx,
  paymentId: string,
  amountPaise: number,
): Promise<void> {
  await tx.run('UPDATE payments SET returned_paise = returned_paise + $2 WHERE id = $1', [
    paymentId,
    amountPaise,
  ]);
}
