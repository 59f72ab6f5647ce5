import type { PaymentMark } from '@humraah/contract';
import type { Db, Tx } from './db';

interface NewMark {
  paymentId: string;
  userId: string;
  mark: PaymentMark['mark'];
}

export interface PaymentMarkRow extends Omit<PaymentMark, 'at'> {
  paymentId: string;
  at: Date | null;
}

export async function insertPaymentMark(tx: Tx, mark: NewMark, now: Date): Promise<void> {
  await tx.run(
    'INSERT INTO payment_marks (payment_id, user_id, mark, at) VALUES ($1, $2, $3, $4)',
    [mark.paymentId, mark.userId, mark.mark, now],
  );
}

/** Lists the marks oldest first. */
export function listPaymentMarks(db: Db, paymentIds: string[]): Promise<PaymentMarkRow[]> {
  return db.rows(
    `SELECT m.payment_id, m.mark, m.at, u.name
     FROM payment_marks m JOIN users u ON u.id = m.user_id
     WHERE m.payment_id = ANY($1) ORDER BY m.seq`,
    [paymentIds],
  );
}
