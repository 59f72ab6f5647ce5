import type { Page, Payment } from '@humraah/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockPayment } from '../../dao/payment-dao';
import { listOperatorUpiViewsAfter } from '../../dao/payment-view-dao';
import { Refusal } from '../../refusal/refusal';
import { readCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { changePayment, stateOf } from './payment-record';
import { toPayment } from './payment-view';

/** Lists what payers owe the operator and have chosen to send to its UPI ID, oldest first. */
export async function listCommissionToConfirm(
  ctx: Context,
  cursor?: string,
): Promise<Page<Payment>> {
  const afterSeq = readCursor(cursor, z.int()) ?? 0;
  const rows = await listOperatorUpiViewsAfter(ctx.db, afterSeq, ROWS_TO_FETCH);
  const { items, nextCursor } = toPage(rows, ({ seq }) => seq);
  return { items: items.map((row) => toPayment(ctx, row, row.payerId)), nextCursor };
}

/** Records that staff have seen the money arrive. */
export async function confirmOperatorUpiPayment(
  ctx: Context,
  tx: Tx,
  paymentId: string,
  staffId: string,
): Promise<void> {
  const payment = await lockPayment(tx, paymentId);
  if (!payment || payment.payeeId) throw new Refusal('not_found');
  if (payment.payerId === staffId) throw new Refusal('only_payee_confirms');
  if (payment.status !== 'pending') throw new Refusal('payment_closed');
  if (stateOf(payment) === 'with_fare') throw new Refusal('due_locked');
  if (stateOf(payment) === 'charging') throw new Refusal('card_charge_unresolved');

  await changePayment(ctx, tx, payment, {
    status: 'succeeded',
    method: 'upi',
    markedBy: staffId,
  });
}
