import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';

export interface UnresolvedRefund {
  paymentId: string;
  processorRef: string;
  amountPaise: number;
  /** A return sends a deposit from a wallet back to its card, and does not undo its payment. */
  isReturn: boolean;
  createdAt: Date;
}

type NewRefund = Pick<UnresolvedRefund, 'paymentId' | 'amountPaise' | 'isReturn'>;

export async function insertCardRefund(
  tx: Tx,
  { paymentId, amountPaise, isReturn }: NewRefund,
  now: Date,
  askAt: Date,
): Promise<string> {
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO card_refunds (payment_id, charge_id, amount_paise, created_at, ask_at, is_return)
     SELECT id, charge_id, $2, $3, $4, $5 FROM payments WHERE id = $1
     RETURNING id`,
    [paymentId, amountPaise, now, askAt, isReturn],
  );
  return id;
}

export function findUnresolvedRefund(db: Db, id: string): Promise<UnresolvedRefund | undefined> {
  return db.row(
    `SELECT r.payment_id, c.processor_ref, r.amount_paise, r.is_return, r.created_at
     FROM card_refunds r JOIN card_charges c ON c.id = r.charge_id
     WHERE r.id = $1 AND r.status = 'pending'`,
    [id],
  );
}

/** Returns false when the refund already had its outcome. */
export async function recordRefundOutcome(
  tx: Tx,
  id: string,
  status: 'succeeded' | 'failed',
): Promise<boolean> {
  const changed = await tx.run(
    "UPDATE card_refunds SET status = $2, ask_at = NULL WHERE id = $1 AND status = 'pending'",
    [id, status],
  );
  return changed > 0;
}

export async function countRefusedRefunds(db: Db, paymentId: string): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    "SELECT count(*) FROM card_refunds WHERE payment_id = $1 AND status = 'failed'",
    [paymentId],
  );
  return count;
}

export function claimRefundToAskAbout(
  db: Db,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, ask_at AS due_at FROM card_refunds WHERE ask_at <= $1 AND id <> ALL($2)
     ORDER BY ask_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

export async function postponeRefund(tx: Tx, id: string, askAt: Date): Promise<void> {
  await tx.run('UPDATE card_refunds SET ask_at = $2 WHERE id = $1', [id, askAt]);
}
