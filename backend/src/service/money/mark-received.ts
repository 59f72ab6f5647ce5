import { canPayerMark, type DirectMethod, type Payment } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockPayment, type PaymentRow } from '../../dao/payment-dao';
import { Refusal } from '../../refusal/refusal';
import { listPayableBill } from './pay-now';
import { changePayment } from './payment-record';
import { getPayment } from './payment-view';
import { billWallet } from './settle';

/** Records that cash or UPI has passed. The receiver's word settles the whole bill. */
export async function markReceived(
  ctx: Context,
  userId: string,
  { id, method }: { id: string; method?: DirectMethod },
): Promise<Payment> {
  await ctx.db.transaction(async (tx) => {
    const payment = await lockPayment(tx, id);
    if (!payment || ![payment.payerId, payment.payeeId, payment.collectorId].includes(userId)) {
      throw new Refusal('not_found');
    }
    const isReceiver = userId === (payment.collectorId ?? payment.payeeId);

    if (isReceiver) {
      const receivedAs = method ?? (payment.method === 'upi' ? 'upi' : 'cash');
      for (const line of await listPayableBill(tx, payment)) {
        await changePayment(ctx, tx, line, {
          status: 'succeeded',
          method: receivedAs,
          markedBy: userId,
        });
        if (line.payeeId !== userId) await handOver(ctx, tx, line, userId);
      }
    } else if (payment.status !== 'succeeded') {
      if (userId !== payment.payerId) throw new Refusal('due_locked');
      if (!canPayerMark(payment)) throw new Refusal('only_payee_confirms');
      await changePayment(ctx, tx, payment, { status: 'succeeded', markedBy: userId });
    }
  });
  return getPayment(ctx, userId, id);
}

/** A driver who was handed someone else's due now owes it to them. */
function handOver(ctx: Context, tx: Tx, due: PaymentRow, driverId: string): Promise<void> {
  return billWallet(ctx, tx, {
    kind: 'handover',
    tripKind: null,
    tripRef: null,
    payerId: driverId,
    payeeId: due.payeeId,
    amountPaise: due.amountPaise,
  });
}
