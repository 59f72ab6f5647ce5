import { sumPaise, type Page, type Wallet, type WalletTxn } from '@humraah/contract';
import { subDays } from 'date-fns/subDays';
import type { Context } from '../../context';
import { listPaymentViewsToPay, listPaymentViewsToReceive } from '../../dao/payment-view-dao';
import { listOpenTopUps } from '../../dao/upi-top-up-dao';
import { getWalletSummary, listWalletTxnsBefore, type WalletTxnRow } from '../../dao/wallet-dao';
import { readSeqCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { listDues } from './dues';
import { splitEarnings } from './earning-holds';
import { tripOf } from './payment-record';
import { toPayment } from './payment-view';

/**
 * The list is limited because cash fares that nobody marks stay pending for ever. Older ones are
 * still shown on their trips.
 */
const MAX_PENDING_SHOWN = 50;
/** A UPI top-up that was started or rejected is shown for this long, for its user to finish. */
const OPEN_TOP_UP_DAYS = 3;

export async function getWallet(ctx: Context, userId: string): Promise<Wallet> {
  const topUpsSince = subDays(ctx.clock.now(), OPEN_TOP_UP_DAYS);
  const wallet = await getWalletSummary(ctx.db, userId, topUpsSince);
  const { balancePaise, withdrawablePaise, hasPending } = wallet;
  if (!hasPending)
    return {
      balancePaise,
      withdrawablePaise,
      heldPaise: 0,
      duesPaise: 0,
      toPay: [],
      toReceive: [],
      upiTopUps: [],
    };

  const [earnings, dues, toPay, toReceive, upiTopUps] = await Promise.all([
    splitEarnings(ctx.db, wallet),
    listDues(ctx.db, userId),
    listPaymentViewsToPay(ctx.db, userId, MAX_PENDING_SHOWN),
    listPaymentViewsToReceive(ctx.db, userId, MAX_PENDING_SHOWN),
    listOpenTopUps(ctx.db, userId, topUpsSince),
  ]);
  return {
    balancePaise,
    withdrawablePaise: earnings.withdrawablePaise,
    heldPaise: earnings.heldPaise,
    duesPaise: sumPaise(dues),
    toPay: toPay.map((row) => toPayment(ctx, row, userId)),
    toReceive: toReceive.map((row) => toPayment(ctx, row, userId)),
    upiTopUps,
  };
}

export async function listTransactions(
  ctx: Context,
  userId: string,
  cursor?: string,
): Promise<Page<WalletTxn>> {
  const rows = await listWalletTxnsBefore(ctx.db, userId, readSeqCursor(cursor), ROWS_TO_FETCH);
  const { items, nextCursor } = toPage(rows, ({ seq }) => seq);
  return { items: items.map(toWalletTxn), nextCursor };
}

function toWalletTxn({ seq, tripKind, tripRef, createdAt, ...txn }: WalletTxnRow): WalletTxn {
  return { ...txn, trip: tripOf({ tripKind, tripRef }), createdAt: createdAt.toISOString() };
}
