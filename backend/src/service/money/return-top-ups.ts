import type { Context } from '../../context';
import type { Db, Tx } from '../../dao/db';
import { listCardTopUps, type TopUpRow } from '../../dao/wallet-closing-dao';
import { getWalletRow } from '../../dao/wallet-dao';
import { debitReturnedTopUp } from './move-wallet-money';
import { changePayment, markRefunded } from './payment-record';
import { startCardRefund } from './refunds';

export interface TopUpReturn {
  topUp: TopUpRow;
  amountPaise: number;
}

/** The oldest top-ups count as spent first, so what is unspent belongs to the newest. */
export async function planTopUpReturns(
  db: Db,
  userId: string,
  unspentPaise: number,
): Promise<TopUpReturn[]> {
  const returns: TopUpReturn[] = [];
  let leftPaise = unspentPaise;
  for (const topUp of await listCardTopUps(db, userId)) {
    const amountPaise = Math.min(leftPaise, topUp.amountPaise);
    if (amountPaise > 0) returns.push({ topUp, amountPaise });
    leftPaise -= amountPaise;
  }
  return returns;
}

/** Sends a locked wallet's unspent top-ups back to their cards, so that none becomes cash. */
export async function returnTopUps(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const { balancePaise, withdrawablePaise } = await getWalletRow(tx, userId);
  const returns = await planTopUpReturns(tx, userId, balancePaise - withdrawablePaise);
  for (const { topUp, amountPaise } of returns) {
    await debitReturnedTopUp(ctx, tx, topUp, amountPaise);
    if (amountPaise === topUp.amountPaise) await markRefunded(ctx, tx, topUp, 'card');
    else await changePayment(ctx, tx, topUp, { refundedPaise: amountPaise, refundedTo: 'card' });
    await startCardRefund(ctx, tx, topUp.id, amountPaise);
  }
}
