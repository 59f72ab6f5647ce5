import {
  billKeyOf,
  paymentStateOf,
  type Payment,
  type PaymentFlags,
  type PaymentMark,
  type PaymentMethod,
  type PaymentState,
  type TripLink,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  insertPayment,
  listPaymentsOfTrip,
  lockPayment,
  updatePayment,
  type NewPayment,
  type PaymentRow,
} from '../../dao/payment-dao';
import { insertPaymentMark } from '../../dao/payment-mark-dao';
import { Refusal } from '../../refusal/refusal';

const NEXT_STATUSES: Record<Payment['status'], Payment['status'][]> = {
  pending: ['succeeded', 'failed'],
  // What only its payer marked as paid is pending again if the payee says that it did not come.
  succeeded: ['refunded', 'pending'],
  // A card charge can land after its payment was given up.
  failed: ['refunded'],
  refunded: [],
};

export async function createPayment(ctx: Context, tx: Tx, bill: NewPayment): Promise<PaymentRow> {
  const payment = await insertPayment(tx, bill, ctx.clock.now());
  emitPaymentStatus(ctx, tx, payment);
  return payment;
}

/** Locks a payment that this user has to make. To anyone else it does not exist. */
export async function lockPaymentBy(tx: Tx, payerId: string, id: string): Promise<PaymentRow> {
  const payment = await lockPayment(tx, id);
  if (payment?.payerId !== payerId) throw new Refusal('not_found');
  return payment;
}

/**
 * Changes a payment and returns the new row. The caller must have locked the payer before reading
 * `payment`.
 */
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
  emitPaymentStatus(ctx, tx, payment);
  return updatePayment(tx, { ...payment, ...changes, ...noLongerOwed }, payment.status);
}

/**
 * Closes a payment that nobody has to make any more. A card charge that still succeeds for it is
 * refunded.
 */
export function voidPayment(ctx: Context, tx: Tx, payment: PaymentRow): Promise<PaymentRow> {
  // Money that its payer says they sent to the operator stays in the staff's queue, to be given back.
  const mayBeInBank = !payment.payeeId && stateOf(payment) === 'awaiting_payee';
  return changePayment(ctx, tx, payment, {
    status: 'failed',
    upiOvertakenAt: mayBeInBank ? ctx.clock.now() : null,
    lockedByTripId: null,
    collectorId: null,
  });
}

/** Keeps what someone said about a payment, for staff to read. */
export function recordMark(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  userId: string,
  mark: PaymentMark['mark'],
): Promise<void> {
  return insertPaymentMark(tx, { paymentId: payment.id, userId, mark }, ctx.clock.now());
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

export function emitPaymentStatus(ctx: Context, tx: Tx, payment: PaymentRow): void {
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

/** Adds the one flag that a row does not store, for the contract's rules to read. */
export function withFlags(payment: PaymentRow): PaymentRow & PaymentFlags {
  return { ...payment, isCharging: isCharging(payment) };
}

export function stateOf(payment: PaymentRow): PaymentState {
  return paymentStateOf(withFlags(payment));
}

/** A fare and its tolls are handed over as one sum, so what is said about one holds for both. */
export async function listPaidAsOneSum(tx: Tx, payment: PaymentRow): Promise<PaymentRow[]> {
  if (!payment.tripRef) return [payment];
  return (await listPaymentsOfTrip(tx, payment.tripRef)).filter(
    (other) => billKeyOf(other) === billKeyOf(payment) && stateOf(other) === stateOf(payment),
  );
}

/** Tells whether a payment is owed or paid, and has not been voided or refunded. */
export function isStanding({ status }: PaymentRow): boolean {
  return status === 'pending' || status === 'succeeded';
}

/** Returns the payee of a fare, a fee or a seat payment, which always goes to a person. */
export function payeeOf({ id, payeeId }: PaymentRow): string {
  if (!payeeId) throw new Error(`Payment ${id} goes to the operator`);
  return payeeId;
}

/** Builds a bill that sends money back from a payment's payee to its payer. */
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
