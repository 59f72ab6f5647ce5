import type { Payment, PaymentMethod, TripLink } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  insertPayment,
  updatePayment,
  type NewPayment,
  type PaymentRow,
} from '../../dao/payment-dao';

const NEXT_STATUSES: Record<Payment['status'], Payment['status'][]> = {
  pending: ['succeeded', 'failed'],
  succeeded: ['refunded'],
  // A card charge can land after its payment was given up.
  failed: ['refunded'],
  refunded: [],
};

export async function createPayment(ctx: Context, tx: Tx, bill: NewPayment): Promise<PaymentRow> {
  const payment = await insertPayment(tx, bill, ctx.clock.now());
  announcePayment(ctx, tx, payment);
  return payment;
}

/** The caller holds the payer's lock, and read `payment` after taking it. */
export function changePayment(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  changes: Partial<PaymentRow>,
): Promise<PaymentRow> {
  if (changes.status && !NEXT_STATUSES[payment.status].includes(changes.status)) {
    throw new Error(`Payment ${payment.id} cannot go from ${payment.status} to ${changes.status}`);
  }
  const noLongerOwed = changes.status && { isDue: false, shortfall: null };
  announcePayment(ctx, tx, payment);
  return updatePayment(tx, { ...payment, ...changes, ...noLongerOwed }, payment.status);
}

/** Nobody has to pay it any more. A card charge that still lands on it is refunded. */
export async function voidPayment(ctx: Context, tx: Tx, payment: PaymentRow): Promise<void> {
  await changePayment(ctx, tx, payment, { status: 'failed' });
}

export function markRefunded(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  refundedTo: PaymentMethod,
): Promise<PaymentRow> {
  return changePayment(ctx, tx, payment, {
    status: 'refunded',
    refundedPaise: payment.amountPaise,
    refundedTo,
  });
}

export function announcePayment(ctx: Context, tx: Tx, payment: PaymentRow): void {
  tx.afterCommit(() => {
    for (const userId of new Set([payment.payerId, payment.payeeId, payment.collectorId])) {
      if (userId) ctx.events.emit(userId, 'payment:status', { paymentId: payment.id });
    }
  });
}

export function tripOf({
  tripKind,
  tripRef,
}: Pick<PaymentRow, 'tripKind' | 'tripRef'>): TripLink | null {
  return tripKind && tripRef ? { kind: tripKind, id: tripRef } : null;
}

export function isCharging(payment: PaymentRow): boolean {
  return payment.status === 'pending' && payment.chargeId !== null;
}

/** For a fare, a fee or a seat, which a person always receives. */
export function payeeOf({ id, payeeId }: PaymentRow): string {
  if (!payeeId) throw new Error(`Payment ${id} goes to the operator`);
  return payeeId;
}

/** A bill that sends money back from a payment's payee to its payer. */
export function repaymentOf(payment: PaymentRow, amountPaise: number): NewPayment {
  const { tripKind, tripRef, payerId, method } = payment;
  return {
    kind: 'repayment',
    tripKind,
    tripRef,
    payerId: payeeOf(payment),
    payeeId: payerId,
    amountPaise,
    method,
  };
}
