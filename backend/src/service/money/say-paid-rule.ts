import { isPaidByHand } from '@humraah/contract';
import type { Context } from '../../context';
import type { PaymentViewRow } from '../../dao/payment-view-dao';
import { paidTwiceSince } from './paid-twice';
import { stateOf } from './payment-record';

/**
 * Decides what it means when a payer says that they paid a due in cash or by UPI. An open due is
 * `set_aside` until its payee answers, and one that has been collected since was `paid_twice`. A
 * payer can say it only once, or they could put a due off for ever.
 */
export function judgeSayPaid(
  ctx: Context,
  due: PaymentViewRow,
): 'set_aside' | 'paid_twice' | 'not_possible' {
  if (due.wasSaidPaid || due.isPayeeDeleted) return 'not_possible';
  if (stateOf(due) === 'due') return canReachPayee(due) ? 'set_aside' : 'not_possible';

  const wasOvertaken = due.upiOvertakenAt !== null && due.upiOvertakenAt > paidTwiceSince(ctx);
  // A claim needs a person to ask, and a trip for staff to look at if that person objects.
  const canBeClaimed = due.status === 'succeeded' && due.payeeId !== null && due.tripRef !== null;
  return wasOvertaken && canBeClaimed ? 'paid_twice' : 'not_possible';
}

function canReachPayee(due: PaymentViewRow): boolean {
  if (due.payeeId === null) return due.method === 'upi';
  return due.method === 'upi' ? due.payeeUpiId !== null : isPaidByHand(due);
}
