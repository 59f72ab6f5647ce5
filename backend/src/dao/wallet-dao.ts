import type { WalletTxn } from '@humraah/contract';
import type { Db, Tx } from './db';
import type { PaymentRow } from './payment-dao';
import { OWN_TOP_UPS } from './upi-top-up-dao';

export interface WalletRow {
  userId: string;
  balancePaise: number;
  withdrawablePaise: number;
  isClosed: boolean;
}

export interface WalletMove {
  type: WalletTxn['type'];
  amountPaise: number;
  withdrawableChangePaise: number;
  paymentId: string | null;
}

export interface WalletTxnRow
  extends Omit<WalletTxn, 'trip' | 'createdAt'>, Pick<PaymentRow, 'tripKind' | 'tripRef'> {
  seq: number;
  createdAt: Date;
}

const WALLET = `id AS user_id, wallet_balance_paise AS balance_paise, withdrawable_paise,
  deleted_at IS NOT NULL AS is_closed`;

export function getWalletRow(db: Db, userId: string): Promise<WalletRow> {
  return db.one(`SELECT ${WALLET} FROM users WHERE id = $1`, [userId]);
}

/**
 * Returns the wallet, and whether any payment by, to or through its owner is pending or on hold.
 * A wallet with none needs no further query, which measured 4 to 7 times as fast.
 */
export function getWalletSummary(
  db: Db,
  userId: string,
  topUpsSince: Date,
): Promise<WalletRow & { hasPending: boolean }> {
  const isPendingFor = (column: string): string =>
    `EXISTS (SELECT FROM payments WHERE ${column} = $1 AND status = 'pending')`;
  const hasPending = [
    ...['payer_id', 'payee_id', 'collector_id'].map(isPendingFor),
    'EXISTS (SELECT FROM earning_holds WHERE user_id = $1)',
    'EXISTS (SELECT FROM started_top_ups WHERE user_id = $1 AND started_at > $2)',
    `EXISTS (SELECT FROM ${OWN_TOP_UPS} AND t.rejected_at > $2)`,
  ].join(' OR ');
  return db.one(`SELECT ${WALLET}, ${hasPending} AS has_pending FROM users WHERE id = $1`, [
    userId,
    topUpsSince,
  ]);
}

export function lockWallet(tx: Tx, userId: string): Promise<WalletRow> {
  return tx.one(`SELECT ${WALLET} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [userId]);
}

/** This is the only statement that changes a balance, and it records the wallet transaction too. */
export function applyWalletMove(
  tx: Tx,
  userId: string,
  move: WalletMove,
  now: Date,
): Promise<WalletRow> {
  return tx.one(
    `WITH wallet AS (
       UPDATE users SET wallet_balance_paise = wallet_balance_paise + $3,
         withdrawable_paise = withdrawable_paise + $4
       WHERE id = $1 RETURNING ${WALLET}
     ), txn AS (
       INSERT INTO wallet_txns (user_id, type, amount_paise, withdrawable_change_paise,
         payment_id, created_at, balance_after_paise)
       SELECT $1, $2, $3, $4, $5, $6, balance_paise FROM wallet
     )
     SELECT * FROM wallet`,
    [userId, move.type, move.amountPaise, move.withdrawableChangePaise, move.paymentId, now],
  );
}

/** Returns how much of a payment the payer's wallet took from their earnings. */
export async function sumEarningsSpentOn(db: Db, paymentId: string): Promise<number> {
  const { spentPaise } = await db.one<{ spentPaise: number }>(
    `SELECT coalesce(-sum(withdrawable_change_paise), 0) AS spent_paise FROM wallet_txns
     WHERE payment_id = $1 AND type = 'trip_debit'`,
    [paymentId],
  );
  return spentPaise;
}

export function listWalletTxnsBefore(
  db: Db,
  userId: string,
  beforeSeq: number,
  limit: number,
): Promise<WalletTxnRow[]> {
  return db.rows(
    `SELECT t.id, t.seq, t.user_id, t.type, t.amount_paise, t.balance_after_paise, t.created_at,
       p.kind AS payment_kind, p.trip_kind, p.trip_ref
     FROM wallet_txns t LEFT JOIN payments p ON p.id = t.payment_id
     WHERE t.user_id = $1 AND t.seq < $2 ORDER BY t.seq DESC LIMIT $3`,
    [userId, beforeSeq, limit],
  );
}
