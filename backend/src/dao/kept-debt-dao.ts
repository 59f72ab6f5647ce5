import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';
import type { PaymentRow } from './payment-dao';

type KeptDebt = Pick<PaymentRow, 'payeeId' | 'amountPaise'>;

/** Keeps a debt's amount and payee. A debt that was itself inherited keeps its original payee. */
export async function insertKeptDebt(tx: Tx, debt: PaymentRow, expiresAt: Date): Promise<void> {
  await tx.run(
    `INSERT INTO kept_debts (user_id, payee_id, amount_paise, expires_at)
     VALUES ($2, coalesce($3, (SELECT payee_id FROM returned_debts WHERE payment_id = $1)), $4, $5)`,
    [debt.id, debt.payerId, debt.payeeId, debt.amountPaise, expiresAt],
  );
}

/** Removes what the earlier accounts of this user's number left unpaid, and returns it by payee. */
export function takeKeptDebts(tx: Tx, successorId: string, now: Date): Promise<KeptDebt[]> {
  return tx.rows(
    `WITH taken AS (
       DELETE FROM kept_debts WHERE user_id IN (
         SELECT user_id FROM kept_numbers WHERE successor_id = $1 AND expires_at > $2
       ) RETURNING payee_id, amount_paise
     )
     SELECT payee_id, sum(amount_paise) AS amount_paise FROM taken GROUP BY payee_id`,
    [successorId, now],
  );
}

export async function insertReturnedDebt(
  tx: Tx,
  paymentId: string,
  payeeId: string,
): Promise<void> {
  await tx.run('INSERT INTO returned_debts (payment_id, payee_id) VALUES ($1, $2)', [
    paymentId,
    payeeId,
  ]);
}

/** When a returned debt is paid in part, both parts are owed to the same person. */
export async function copyReturnedDebt(tx: Tx, paymentId: string, partId: string): Promise<void> {
  await tx.run(
    `INSERT INTO returned_debts (payment_id, payee_id)
     SELECT $2, payee_id FROM returned_debts WHERE payment_id = $1 ON CONFLICT DO NOTHING`,
    [paymentId, partId],
  );
}

export function claimDebtToPassOn(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT p.id, $1::timestamptz AS due_at
     FROM returned_debts debt JOIN payments p ON p.id = debt.payment_id
     WHERE NOT debt.is_passed_on AND p.status = 'succeeded' AND p.id <> ALL($2)
     LIMIT 1 FOR UPDATE OF debt SKIP LOCKED`,
    [now, skipIds],
  );
}

export function markDebtPassedOn(
  tx: Tx,
  paymentId: string,
): Promise<{ payeeId: string; amountPaise: number }> {
  return tx.one(
    `UPDATE returned_debts debt SET is_passed_on = true FROM payments p
     WHERE debt.payment_id = $1 AND p.id = $1 RETURNING debt.payee_id, p.amount_paise`,
    [paymentId],
  );
}
