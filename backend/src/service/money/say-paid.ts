import { sumPaise, type Payment } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { PaymentRow } from '../../dao/payment-dao';
import { findPaymentView } from '../../dao/payment-view-dao';
import { Refusal } from '../../refusal/refusal';
import { openClaim } from './claims';
import { notifyPayee, notifyPayer } from './notify-sides';
import {
  changePayment,
  createPayment,
  listPaidAsOneSum,
  lockPaymentBy,
  recordMark,
  repaymentOf,
  stateOf,
} from './payment-record';
import { getPayment } from './payment-view';
import { judgeSayPaid } from './say-paid-rule';
import { leaveDue } from './settle';

/** Records a payer's word that they paid a due in cash or by UPI. The call is safe to repeat. */
export async function sayDuePaid(ctx: Context, userId: string, id: string): Promise<Payment> {
  await ctx.db.transaction(async (tx) => {
    await lockPaymentBy(tx, userId, id);
    const due = await findPaymentView(tx, id, userId);
    if (!due || isAlreadySaid(due)) return;

    switch (judgeSayPaid(ctx, due)) {
      case 'set_aside':
        return setAside(ctx, tx, due);
      case 'paid_twice':
        return claimBack(ctx, tx, due);
      case 'not_possible':
        throw new Refusal('only_payee_confirms');
    }
  });
  return getPayment(ctx, userId, id);
}

function isAlreadySaid(due: PaymentRow): boolean {
  return stateOf(due) === 'awaiting_payee' || (due.wasSaidPaid && due.status === 'succeeded');
}

/** The due still counts towards the limit on dues, but nothing collects it. */
async function setAside(ctx: Context, tx: Tx, due: PaymentRow): Promise<void> {
  // Staff answer for the operator from their queue, so their silence settles nothing.
  const claimEndsAt = due.payeeId
    ? addSeconds(ctx.clock.now(), ctx.rules.claims.notReceivedWithinS)
    : null;
  const lines = (await listPaidAsOneSum(tx, due)).filter(({ wasSaidPaid }) => !wasSaidPaid);
  const said = { method: due.method, markedBy: due.payerId, wasSaidPaid: true, claimEndsAt };
  for (const line of lines) {
    await changePayment(ctx, tx, line, { ...said, shortfall: null });
    await recordMark(ctx, tx, line, due.payerId, 'paid');
  }
  const values = { amountPaise: sumPaise(lines), at: claimEndsAt?.toISOString() };
  await notifyPayee(ctx, tx, due, 'due_said_paid', values);
}

async function claimBack(ctx: Context, tx: Tx, due: PaymentRow): Promise<void> {
  await changePayment(ctx, tx, due, { wasSaidPaid: true });
  await recordMark(ctx, tx, due, due.payerId, 'paid');
  const repayment = await createPayment(ctx, tx, {
    ...repaymentOf(due, due.amountPaise),
    method: 'wallet',
  });
  await openClaim(ctx, tx, repayment, 'paid_twice');
}

/** Opens a due again because the money that its payer spoke of did not come, and tells them. */
export async function reopenDue(ctx: Context, tx: Tx, due: PaymentRow): Promise<void> {
  await leaveDue(ctx, tx, { ...due, markedBy: null, method: 'wallet' }, null);
  await notifyPayer(ctx, tx, due, 'due_not_received');
}
