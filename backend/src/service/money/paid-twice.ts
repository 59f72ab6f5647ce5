// A due that its payer sends by UPI stays open until its payee confirms it. Meanwhile a later trip
// or the payer's earnings may collect it, which overtakes the UPI payment.
import { subSeconds } from 'date-fns/subSeconds';

import type { Context } from '../../context';
import type { PaymentRow } from '../../dao/payment-dao';

/** Returns the change to make to a due that is being collected without its payer asking. */
export function overtakeUpi(ctx: Context, due: PaymentRow): Pick<PaymentRow, 'upiOvertakenAt'> {
  const mayHaveBeenSent = due.method === 'upi' || due.upiOvertakenAt !== null;
  return { upiOvertakenAt: mayHaveBeenSent ? ctx.clock.now() : null };
}

/** A payee is asked whether UPI came too for as long as they could say that it did not come. */
export function paidTwiceSince(ctx: Context): Date {
  return subSeconds(ctx.clock.now(), ctx.rules.claims.notReceivedWithinS);
}

export function canSayPaidTwice(ctx: Context, due: PaymentRow, userId: string): boolean {
  const isRecent = due.upiOvertakenAt !== null && due.upiOvertakenAt > paidTwiceSince(ctx);
  return isRecent && due.status === 'succeeded' && due.payeeId === userId;
}
