import { isPaidDirectly, type Payment } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  lockBookingPayment,
  lockPayment,
  recordOperatorCover,
  type PaymentRow,
} from '../../dao/payment-dao';
import { lockWallet } from '../../dao/wallet-dao';
import { Refusal } from '../../refusal/refusal';
import { lockDuesOfTrip } from './dues';
import { isCharging, markRefunded, payeeOf, repaymentOf, voidPayment } from './payment-record';
import { notifyOfRefund, refundToWallet, returnToWallet } from './refunds';
import { billWallet, leaveDue } from './settle';

const REFUNDABLE_KINDS: Payment['kind'][] = ['fare', 'cancellation_fee', 'seat'];

/** Returns a fare, fee or seat to the payer's wallet. One that is still unpaid is waived. */
export async function refundPayment(ctx: Context, tx: Tx, paymentId: string): Promise<void> {
  const payment = await lockPayment(tx, paymentId);
  if (!payment) throw new Refusal('not_found');
  const isStanding = payment.status === 'pending' || payment.status === 'succeeded';
  if (!isStanding || !REFUNDABLE_KINDS.includes(payment.kind)) throw new Refusal('not_refundable');

  const paidCommission = await dropCommission(ctx, tx, payment);
  if (payment.status === 'pending') {
    await voidPayment(ctx, tx, payment);
    await freeDuesBilledWith(ctx, tx, payment);
    if (paidCommission) await refundToWallet(ctx, tx, paidCommission);
  } else if (payment.isHeld && !isPaidDirectly(payment.method)) {
    await refundToWallet(ctx, tx, payment);
  } else {
    await takeBackShares(ctx, tx, payment, paidCommission);
  }
}

/** Waives a seat's commission if it is unpaid, and otherwise gives it to be returned. */
async function dropCommission(
  ctx: Context,
  tx: Tx,
  { tripRef }: PaymentRow,
): Promise<PaymentRow | undefined> {
  const commission = tripRef ? await lockBookingPayment(tx, tripRef, 'commission') : undefined;
  if (commission?.status === 'pending') await voidPayment(ctx, tx, commission);
  return commission?.status === 'succeeded' ? commission : undefined;
}

/** The dues that were to be paid with a waived fare can be settled in any way again. */
async function freeDuesBilledWith(ctx: Context, tx: Tx, fare: PaymentRow): Promise<void> {
  if (!fare.tripRef || isCharging(fare)) return;
  for (const due of await lockDuesOfTrip(tx, fare.payerId, fare.tripRef)) {
    await leaveDue(ctx, tx, due, null);
  }
}

/** The operator returns the commission that it was paid, and the payee all the rest. */
async function takeBackShares(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  commission?: PaymentRow,
): Promise<void> {
  const payeeSharePaise = payment.amountPaise - (commission?.amountPaise ?? 0);
  const isPayeeGone = (await lockWallet(tx, payeeOf(payment))).isClosed;
  if (commission) await markRefunded(ctx, tx, commission, 'wallet');

  if (isPayeeGone) {
    await refundToWallet(ctx, tx, payment);
    await recordOperatorCover(tx, payment.id, payeeSharePaise);
    return;
  }

  await markRefunded(ctx, tx, payment, 'wallet');
  if (commission) {
    await returnToWallet(ctx, tx, payment, commission.amountPaise);
    await notifyOfRefund(ctx, tx, payment, commission.amountPaise);
  }
  await billWallet(ctx, tx, repaymentOf(payment, payeeSharePaise));
}
