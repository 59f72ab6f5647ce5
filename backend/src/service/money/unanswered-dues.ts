import { getPaymentRow, lockUnansweredDue } from '../../dao/payment-dao';
import type { Deadline } from '../../sweep/deadline';
import { handOver } from './mark-received';
import { changePayment, stateOf } from './payment-record';

/**
 * Settles a due that was paid in cash or by UPI, once its receiver has run out of time to say that
 * the money did not come. The receiver is its payee, or the driver whose fare it was billed with.
 */
export const unansweredDueDeadline: Deadline = {
  name: 'unanswered due',
  claim: lockUnansweredDue,
  async fire(ctx, tx, paymentId) {
    const due = await getPaymentRow(tx, paymentId);
    const state = stateOf(due);
    if (state !== 'awaiting_payee' && state !== 'with_fare') return;

    await changePayment(ctx, tx, due, { status: 'succeeded', upiOvertakenAt: null });
    const { collectorId } = due;
    if (collectorId && collectorId !== due.payeeId) await handOver(ctx, tx, due, collectorId);
  },
};
