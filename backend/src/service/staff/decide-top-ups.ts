import { readyTopUpReasons, type ParsedInputOf } from '@humraah/contract';

import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { getPaymentRow, type PaymentRow } from '../../dao/payment-dao';
import { insertBankReference } from '../../dao/payout-dao';
import {
  listPendingClaims,
  listReferencesOf,
  lockClaimants,
  saveRejection,
} from '../../dao/upi-top-up-dao';
import { getUser, lockUser } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { voidPayment } from '../money/payment-record';
import { creditTopUp } from '../money/top-up';
import { notify } from '../notifications/notify';
import { logAction } from './log-action';

export function confirmUpiTopUp(ctx: Context, staffId: string, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { payment, reference } = await lockPendingTopUp(tx, id);
    const userId = payment.payerId;
    await logAction(ctx, tx, { staffId, action: 'confirm_top_up', userId, subjectId: id });
    if (!(await insertBankReference(tx, reference))) throw new Refusal('reference_used');

    await creditTopUp(ctx, tx, payment);
    for (const rival of await listPendingClaims(tx, [reference])) {
      const { language } = await lockUser(tx, rival.payerId);
      await reject(ctx, tx, await getPaymentRow(tx, rival.id), readyTopUpReasons.taken[language]);
    }
  });
}

export function rejectUpiTopUp(
  ctx: Context,
  staffId: string,
  { id, reason }: ParsedInputOf<'rejectUpiTopUp'>,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { payment } = await lockPendingTopUp(tx, id);
    const userId = payment.payerId;
    await logAction(ctx, tx, { staffId, action: 'reject_top_up', userId, subjectId: id });
    await reject(ctx, tx, payment, reason);
  });
}

async function lockPendingTopUp(
  tx: Tx,
  id: string,
): Promise<{ payment: PaymentRow; reference: string }> {
  const [reference] = await listReferencesOf(tx, [id]);
  if (!reference) throw new Refusal('not_found');
  await lockClaimants(tx, reference);
  const payment = await getPaymentRow(tx, id);
  if (payment.status !== 'pending') throw new Refusal('already_decided');
  return { payment, reference };
}

async function reject(ctx: Context, tx: Tx, payment: PaymentRow, reason: string): Promise<void> {
  const { payerId: userId, amountPaise } = payment;
  await voidPayment(ctx, tx, payment);
  // Nothing that staff write about a deleted user is kept.
  if ((await getUser(tx, userId)).deletedAt) return;
  await saveRejection(tx, payment.id, reason, ctx.clock.now());
  await notify(ctx, tx, { userId, kind: 'topup_rejected', values: { amountPaise, reason } });
}
