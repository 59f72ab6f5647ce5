import type { Payment } from '@humraah/contract';
import { secondsInDay } from 'date-fns/constants';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { listPaymentsOfTrip, lockPayment, type PaymentRow } from '../../dao/payment-dao';
import { findPaymentView } from '../../dao/payment-view-dao';
import { Refusal } from '../../refusal/refusal';
import { openClaim, recordObjection } from './claims';
import { judgeNotReceived } from './not-received-rule';
import { changePayment, listPaidAsOneSum, recordMark, stateOf } from './payment-record';
import { getPayment } from './payment-view';
import { reopenDue } from './say-paid';
import { freeDuesBilledWith } from './settle';

/** Records that cash or UPI did not come. Safe to repeat. */
export async function markNotReceived(ctx: Context, userId: string, id: string): Promise<Payment> {
  const paymentId = (await findRepaymentOwedFor(ctx, userId, id))?.id ?? id;

  await ctx.db.transaction(async (tx) => {
    await lockPayment(tx, paymentId);
    const payment = await findPaymentView(tx, paymentId, userId);
    if (!payment) throw new Refusal('not_found');
    if (isAlreadyMarked(payment, userId)) return;

    switch (judgeNotReceived(ctx.rules, payment, userId, ctx.clock.now())) {
      case 'claim':
        for (const line of await listPaidAsOneSum(tx, payment)) {
          await claimAsUnpaid(ctx, tx, line, userId);
        }
        return;
      case 'objection':
        return recordObjection(ctx, tx, { ...payment, claimCause: 'says_paid' });
      case 'too_late':
        throw new Refusal('not_received_too_late', {
          days: Math.ceil(ctx.rules.claims.notReceivedWithinS / secondsInDay),
        });
      case 'not_payee':
        throw new Refusal('only_payee_confirms');
      case 'not_possible':
        throw new Refusal('not_received_not_possible');
    }
  });
  return getPayment(ctx, userId, id);
}

/** Someone who is asked to repay money may name either the repayment or the money itself. */
async function findRepaymentOwedFor(
  ctx: Context,
  userId: string,
  id: string,
): Promise<PaymentRow | undefined> {
  const { status, tripRef } = await getPayment(ctx, userId, id);
  if (status !== 'refunded' || !tripRef) return undefined;
  return (await listPaymentsOfTrip(ctx.db, tripRef)).find(
    (other) => other.kind === 'repayment' && other.status === 'pending' && other.payerId === userId,
  );
}

function isAlreadyMarked(payment: PaymentRow, userId: string): boolean {
  if (userId === payment.payerId) return stateOf(payment) === 'disputed';
  return payment.status === 'pending' && payment.claimCause === 'not_received' && !payment.markedBy;
}

async function claimAsUnpaid(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  payeeId: string,
): Promise<void> {
  await recordMark(ctx, tx, payment, payeeId, 'not_received');
  // An objection becomes a case about a trip, so a due that has no trip cannot be a claim.
  if (!payment.tripRef) return reopenDue(ctx, tx, payment);

  const unpaid = await changePayment(ctx, tx, payment, {
    ...(payment.status === 'succeeded' && { status: 'pending' }),
    markedBy: null,
  });
  await freeDuesBilledWith(ctx, tx, unpaid);
  await openClaim(ctx, tx, unpaid, 'not_received');
}
