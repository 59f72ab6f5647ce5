import { setTimeout } from 'node:timers/promises';
import { addHours } from 'date-fns/addHours';
import type { Context } from '../../context';
import {
  claimRefundToAskAbout,
  countRefusedRefunds,
  findUnresolvedRefund,
  insertCardRefund,
  postponeRefund,
  recordRefundOutcome,
} from '../../dao/card-refund-dao';
import type { Tx } from '../../dao/db';
import { lockPayment, type PaymentRow } from '../../dao/payment-dao';
import { insertPayout } from '../../dao/payout-dao';
import { getWalletRow, sumEarningsSpentOn } from '../../dao/wallet-dao';
import type { Deadline } from '../../sweep/deadline';
import { askProcessor, nextAskAt } from './ask-processor';
import { creditWallet, takeBackDeposit } from './move-wallet-money';
import { notifyPayer } from './notify-sides';
import { changePayment, createPayment, markRefunded, repaymentOf } from './payment-record';

const MAX_REFUND_WAIT_MS = 1000;
const RETRY_REFUSED_AFTER_HOURS = 24;
const REFUSALS_BEFORE_STAFF = 7;

/** Returns money that the operator holds. Earnings that paid for it can be withdrawn again. */
async function returnToWallet(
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
  await notifyPayer(ctx, tx, payment, 'refund_issued');
}

export async function refundToCard(ctx: Context, tx: Tx, payment: PaymentRow): Promise<void> {
  await markRefunded(ctx, tx, payment, 'card');
  await notifyPayer(ctx, tx, payment, 'refund_issued');
  const now = ctx.clock.now();
  const refund = { paymentId: payment.id, amountPaise: payment.amountPaise, isReturn: false };
  const refundId = await insertCardRefund(tx, refund, now, nextAskAt(now, now));
  tx.followUp(() => sendRefundAndWaitBriefly(ctx, refundId));
}

/**
 * A quick answer is awaited, so that the reply can say where the money went. A slow one is recorded
 * when it comes, and the sweep asks again if it never does.
 */
export async function sendRefundAndWaitBriefly(ctx: Context, refundId: string): Promise<void> {
  const sending = sendRefund(ctx, refundId).catch((error: unknown) =>
    ctx.log.error({ err: error, refundId }, 'a card refund was not settled; will ask again'),
  );
  await Promise.race([sending, setTimeout(MAX_REFUND_WAIT_MS, undefined, { ref: false })]);
}

/** Cash and UPI never passed through the operator, so their payee is billed to send them back. */
export async function askPayeeToRepay(ctx: Context, tx: Tx, payment: PaymentRow): Promise<void> {
  await markRefunded(ctx, tx, payment, payment.method);
  const repayment = await createPayment(ctx, tx, repaymentOf(payment, payment.amountPaise));
  await notifyPayer(ctx, tx, repayment, 'repayment_owed');
}

export const cardRefundDeadline: Deadline = {
  name: 'card refund',
  claim: claimRefundToAskAbout,
  async fire(ctx, tx, refundId) {
    const refund = await findUnresolvedRefund(tx, refundId);
    if (!refund) return;
    await postponeRefund(tx, refundId, nextAskAt(refund.createdAt, ctx.clock.now()));
    tx.followUp(() => sendRefund(ctx, refundId));
  },
};

/**
 * Sends a refund to the card. The wallet is credited instead only on a definite failure, since
 * after a timeout the card may already have the money.
 */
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
    const isFirstAnswer = await recordRefundOutcome(tx, refundId, outcome);
    if (!payment || !isFirstAnswer || outcome !== 'failed') return;
    if (refund.isReturn) return keepRefusedDeposit(ctx, tx, payment, amountPaise);

    await changePayment(ctx, tx, payment, { refundedTo: 'wallet' });
    await returnToWallet(ctx, tx, payment, amountPaise);
  });
}

/**
 * What the wallet cannot take back stays owed, and is offered to the card and then to the wallet again
 * every day. A closed wallet will never have room, so after a week its money is handed to staff.
 */
async function keepRefusedDeposit(
  ctx: Context,
  tx: Tx,
  deposit: PaymentRow,
  refusedPaise: number,
): Promise<void> {
  const takenPaise = await takeBackDeposit(ctx, tx, deposit, refusedPaise);
  if (takenPaise > 0) {
    await notifyPayer(ctx, tx, deposit, 'card_refused_return', { amountPaise: takenPaise });
  }
  if (takenPaise === refusedPaise) return;

  const now = ctx.clock.now();
  const rest = { paymentId: deposit.id, amountPaise: refusedPaise - takenPaise };
  const { userId, isClosed } = await getWalletRow(tx, deposit.payerId);
  if (isClosed && (await countRefusedRefunds(tx, deposit.id)) >= REFUSALS_BEFORE_STAFF) {
    await insertPayout(tx, { ...rest, userId, cause: 'card_refused' }, now);
    return;
  }
  await insertCardRefund(
    tx,
    { ...rest, isReturn: true },
    now,
    addHours(now, RETRY_REFUSED_AFTER_HOURS),
  );
  ctx.log.warn(rest, 'a card refused money that no wallet can take; will try again');
}
