import type { Context } from '../../context';
import {
  claimRefundToAskAbout,
  findUnresolvedRefund,
  insertCardRefund,
  postponeRefund,
  recordRefundOutcome,
} from '../../dao/card-refund-dao';
import type { Tx } from '../../dao/db';
import { lockPayment, type PaymentRow } from '../../dao/payment-dao';
import { sumEarningsSpentOn } from '../../dao/wallet-dao';
import type { Deadline } from '../../sweep/deadline';
import { notify } from '../notifications/notify';
import { askProcessor, nextAskAt } from './ask-processor';
import { creditWallet } from './move-wallet-money';
import { changePayment, markRefunded, tripOf } from './payment-record';

/** Returns money that the operator holds. Earnings that paid for it can be withdrawn again. */
export async function returnToWallet(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  amountPaise: number,
): Promise<void> {
  await creditWallet(ctx, tx, payment.payerId, {
    type: 'refund',
    amountPaise,
    earnedPaise: Math.min(amountPaise, await sumEarningsSpentOn(tx, payment.id)),
    paymentId: payment.id,
  });
}

export async function refundToWallet(ctx: Context, tx: Tx, payment: PaymentRow): Promise<void> {
  await markRefunded(ctx, tx, payment, 'wallet');
  await returnToWallet(ctx, tx, payment, payment.amountPaise);
  await notifyOfRefund(ctx, tx, payment, payment.amountPaise);
}

export async function refundToCard(ctx: Context, tx: Tx, payment: PaymentRow): Promise<void> {
  const now = ctx.clock.now();
  await markRefunded(ctx, tx, payment, 'card');
  await notifyOfRefund(ctx, tx, payment, payment.amountPaise);
  const refundId = await insertCardRefund(tx, payment.id, now, nextAskAt(now, now));
  tx.afterCommit(() => sendRefund(ctx, refundId));
}

export function notifyOfRefund(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  amountPaise: number,
): Promise<void> {
  return notify(ctx, tx, {
    userId: payment.payerId,
    kind: 'refund_issued',
    values: { amountPaise },
    trip: tripOf(payment),
  });
}

export const cardRefundDeadline: Deadline = {
  name: 'card refund',
  claim: claimRefundToAskAbout,
  async fire(ctx, tx, refundId) {
    const refund = await findUnresolvedRefund(tx, refundId);
    if (!refund) return;
    await postponeRefund(tx, refundId, nextAskAt(refund.createdAt, ctx.clock.now()));
    tx.afterCommit(() => sendRefund(ctx, refundId));
  },
};

/** The wallet steps in only on a definite failure: after a timeout the card may have it already. */
async function sendRefund(ctx: Context, refundId: string): Promise<void> {
  const refund = await findUnresolvedRefund(ctx.db, refundId);
  if (!refund) return;
  const { processorRef, amountPaise, paymentId } = refund;
  const outcome = await askProcessor(ctx, (cards, signal) =>
    cards.refund({ key: refundId, processorRef, amountPaise }, signal),
  );
  if (!outcome || outcome === 'pending') return;

  await ctx.db.transaction(async (tx) => {
    const payment = await lockPayment(tx, paymentId);
    const isNews = await recordRefundOutcome(tx, refundId, outcome);
    if (payment && isNews && outcome === 'failed') {
      await changePayment(ctx, tx, payment, { refundedTo: 'wallet' });
      await returnToWallet(ctx, tx, payment, amountPaise);
    }
  });
}
