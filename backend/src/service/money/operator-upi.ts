import type { Page, UpiCase } from '@humraah/contract';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockPayment, type PaymentRow } from '../../dao/payment-dao';
import { listOperatorUpiViewsAfter } from '../../dao/payment-view-dao';
import { listPendingClaims, listReferencesOf, type TopUpClaimRow } from '../../dao/upi-top-up-dao';
import { Refusal } from '../../refusal/refusal';
import { readCursor, ROWS_TO_FETCH, toPage } from '../requests/paging';
import { paidTwiceSince } from './paid-twice';
import { changePayment, stateOf } from './payment-record';
import { toPayment } from './payment-view';
import { createTopUp, creditTopUp } from './top-up';

/** Lists the dues and top-ups that payers are sending to the operator's UPI ID, oldest first. */
export async function listCommissionToConfirm(
  ctx: Context,
  cursor?: string,
): Promise<Page<UpiCase>> {
  const afterSeq = readCursor(cursor, z.int()) ?? 0;
  const rows = await listOperatorUpiViewsAfter(
    ctx.db,
    afterSeq,
    paidTwiceSince(ctx),
    ROWS_TO_FETCH,
  );
  const { items, nextCursor } = toPage(rows, ({ seq }) => seq);
  const ids = items.map(({ id }) => id);
  const claims = await listPendingClaims(ctx.db, await listReferencesOf(ctx.db, ids));
  const cases = items.map((row) => ({
    ...toPayment(ctx, row, row.payerId),
    topUp: describeTopUp(row.id, claims),
  }));
  return { items: cases, nextCursor };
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
  if (payment.status !== 'pending' && payment.upiOvertakenAt) {
    return returnSecondPayment(ctx, tx, payment);
  }
  if (payment.status !== 'pending') throw new Refusal('payment_closed');
  if (stateOf(payment) === 'with_fare') throw new Refusal('due_locked');
  if (stateOf(payment) === 'charging') throw new Refusal('card_charge_unresolved');

  await changePayment(ctx, tx, payment, {
    status: 'succeeded',
    method: 'upi',
    markedBy: staffId,
    upiOvertakenAt: null,
  });
}

/** The due has been collected in another way or waived, so the UPI money goes to its payer's wallet. */
async function returnSecondPayment(ctx: Context, tx: Tx, due: PaymentRow): Promise<void> {
  const { payerId, amountPaise } = await changePayment(ctx, tx, due, { upiOvertakenAt: null });
  await creditTopUp(ctx, tx, await createTopUp(ctx, tx, payerId, { amountPaise, method: 'upi' }));
}

function describeTopUp(paymentId: string, claims: TopUpClaimRow[]): UpiCase['topUp'] {
  const own = claims.find(({ id }) => id === paymentId);
  if (!own) return null;
  const rivals = claims
    .filter((claim) => claim !== own && claim.reference === own.reference)
    .map(({ id, payerName, amountPaise, code }) => ({ id, payerName, amountPaise, code }));
  return { code: own.code, reference: own.reference, rivals };
}
