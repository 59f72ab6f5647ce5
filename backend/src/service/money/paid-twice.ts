// A payer who sends a due by UPI may forget to say so. A later trip or their earnings then collect
// it a second time. We call such a UPI payment "overtaken", and note when it happened so that the
// payer can claim the money back.
import { subSeconds } from 'date-fns/subSeconds';

import type { Context } from '../../context';
import type { PaymentRow } from '../../dao/payment-dao';

/** Returns the change to make to a due that is being collected without its payer asking. */
export function overtakeUpi(ctx: Context, due: PaymentRow): Pick<PaymentRow, 'upiOvertakenAt'> {
  const mayHaveBeenSent = due.method === 'upi' || due.upiOvertakenAt !== null;
  return { upiOvertakenAt: mayHaveBeenSent ? ctx.clock.now() : null };
}

/**
 * A due that was overtaken since this moment can still be claimed back. The payer gets as long as a
 * payee has to say that money did not come.
 */
export function paidTwiceSince(ctx: Context): Date {
  return subSeconds(ctx.clock.now(), ctx.rules.claims.notReceivedWithinS);
}
