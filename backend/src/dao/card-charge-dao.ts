import type { ChargeAnswer } from '../gateway/card-processor';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';

export type ChargePurpose = 'topup' | 'bill' | 'seat';

export interface UnresolvedCharge {
  id: string;
  purpose: ChargePurpose;
  payerId: string;
  token: string;
  last4: string;
  amountPaise: number;
  /** A call to the processor has ended, with or without an answer. */
  wasSent: boolean;
  createdAt: Date;
  askAt: Date;
}

export async function insertCharge(
  tx: Tx,
  charge: Omit<UnresolvedCharge, 'id' | 'wasSent'>,
): Promise<string> {
  const { purpose, payerId, token, last4, amountPaise, createdAt, askAt } = charge;
  const { id } = await tx.one<{ id: string }>(
    `INSERT INTO card_charges (purpose, payer_id, token, last4, amount_paise, created_at, ask_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [purpose, payerId, token, last4, amountPaise, createdAt, askAt],
  );
  return id;
}

export function findUnresolvedCharge(
  db: Db,
  id: string,
  purpose: ChargePurpose,
): Promise<UnresolvedCharge | undefined> {
  return db.row(
    "SELECT * FROM card_charges WHERE id = $1 AND purpose = $2 AND status = 'pending'",
    [id, purpose],
  );
}

/** Returns false when the charge already had its outcome, or the answer holds nothing new. */
export async function recordChargeAnswer(
  tx: Tx,
  id: string,
  { status, processorRef, bankUrl }: ChargeAnswer,
): Promise<boolean> {
  const changed = await tx.run(
    `UPDATE card_charges SET status = $2, processor_ref = $3, was_sent = true,
       bank_url = CASE WHEN $2 = 'pending' THEN $4 END,
       token = CASE WHEN $2 = 'pending' THEN token END,
       ask_at = CASE WHEN $2 = 'pending' THEN ask_at END
     WHERE id = $1 AND status = 'pending' AND (status, bank_url) IS DISTINCT FROM ($2, $4)`,
    [id, status, processorRef, bankUrl],
  );
  return changed > 0;
}

export function claimChargeToAskAbout(
  db: Db,
  purpose: ChargePurpose,
  now: Date,
  skipIds: string[],
): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, ask_at AS due_at FROM card_charges
     WHERE purpose = $1 AND ask_at <= $2 AND id <> ALL($3)
     ORDER BY ask_at LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED`,
    [purpose, now, skipIds],
  );
}

export async function postponeCharge(tx: Tx, id: string, askAt: Date): Promise<void> {
  await tx.run('UPDATE card_charges SET ask_at = $2 WHERE id = $1', [id, askAt]);
}

export async function markChargeSent(db: Db, id: string): Promise<void> {
  await db.run('UPDATE card_charges SET was_sent = true WHERE id = $1', [id]);
}
