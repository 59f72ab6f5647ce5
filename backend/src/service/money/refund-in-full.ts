import { isPaidDirectly } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  lockBookingPayment,
  lockPayment,
  recordOperatorCover,
  type PaymentRow,
} from '../../dao/payment-dao';
import {
  changePayment,
  createPayment,
  isStanding,
  markRefunded,
  repaymentOf,
  stateOf,
  voidPayment,
} from './payment-record';
import { askPayeeToRepay, refundToWallet } from './refunds';
import { freeDuesBilledWith, leaveDue, payPartFromWallet } from './settle';

/**
 * Takes back a locked payment that still stands. An unpaid one is waived, and a paid one reaches
 * the payer's wallet in full at once. The caller tells the payee why.
 */
export async function refundInFull(ctx: Context, tx: Tx, standing: PaymentRow): Promise<void> {
  // The payer says that the payee has this money, so waiving it would give them nothing back.
  if (stateOf(standing) === 'awaiting_payee' && standing.payeeId) {
    return reverse(ctx, tx, await changePayment(ctx, tx, standing, { status: 'succeeded' }));
  }

  const isUnpaid = standing.status === 'pending';
  const remedy = standing.remedy ?? (isUnpaid ? 'waived' : 'refunded');
  const payment = await changePayment(ctx, tx, standing, { remedy });

  if (isUnpaid) {
    await voidPayment(ctx, tx, payment);
    await returnCommission(ctx, tx, payment);
    // After a correction, or without its tolls, the fare still stands and collects the dues.
    if (remedy === 'waived' && payment.kind !== 'tolls') await freeDuesBilledWith(ctx, tx, payment);
  } else if (stateOf(payment) === 'held') {
    await refundToWallet(ctx, tx, payment);
  } else {
    await advanceRefund(ctx, tx, payment);
  }
}

/**
 * Refunds a payment on nothing but its payer's word. The operator advances no cash or UPI, which
 * two friends could invent between them: the payee is asked to repay it.
 */
export async function refundOnPayersWord(ctx: Context, tx: Tx, paymentId: string): Promise<void> {
  const payment = await lockPayment(tx, paymentId);
  if (!payment || !isStanding(payment)) return;
  const wentToPayee = payment.status === 'succeeded' && isPaidDirectly(payment.method);
  return wentToPayee ? reverse(ctx, tx, payment) : refundInFull(ctx, tx, payment);
}

/** Undoes a cash or UPI payment by billing its payee for it. */
async function reverse(ctx: Context, tx: Tx, payment: PaymentRow): Promise<void> {
  await returnCommission(ctx, tx, payment);
  await askPayeeToRepay(ctx, tx, payment);
}

/** The operator pays the refund, gives up its commission, and recovers the rest from the payee. */
async function advanceRefund(ctx: Context, tx: Tx, payment: PaymentRow): Promise<void> {
  const commission = await dropCommission(ctx, tx, payment);
  if (commission) await markRefunded(ctx, tx, commission, 'wallet');
  await refundToWallet(ctx, tx, payment);

  const payeeSharePaise = payment.amountPaise - (commission?.amountPaise ?? 0);
  if (payeeSharePaise === 0) return;
  await recordOperatorCover(tx, payment.id, payeeSharePaise);
  const repayment = await createPayment(ctx, tx, {
    ...repaymentOf(payment, payeeSharePaise),
    payeeId: null,
    method: 'wallet',
  });
  const remainder = await payPartFromWallet(ctx, tx, repayment);
  if (remainder) await leaveDue(ctx, tx, remainder, 'wallet_short');
}

/** A host owes no commission on a seat that brought them nothing. */
async function returnCommission(ctx: Context, tx: Tx, payment: PaymentRow): Promise<void> {
  const commission = await dropCommission(ctx, tx, payment);
  if (commission) await refundToWallet(ctx, tx, commission);
}

/**
 * Waives a seat payment's commission if it is unpaid. A paid commission is returned, for the caller
 * to refund.
 */
async function dropCommission(
  ctx: Context,
  tx: Tx,
  { kind, tripRef }: PaymentRow,
): Promise<PaymentRow | undefined> {
  if (kind !== 'seat' || !tripRef) return undefined;
  const commission = await lockBookingPayment(tx, tripRef, 'commission');
  if (commission?.status === 'pending') await voidPayment(ctx, tx, commission);
  return commission?.status === 'succeeded' ? commission : undefined;
}
