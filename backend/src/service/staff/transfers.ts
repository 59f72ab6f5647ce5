import type { ParsedInputOf, Payout } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockPayment } from '../../dao/payment-dao';
import { insertBankReference } from '../../dao/payout-dao';
import { eraseStaffNotesAbout } from '../../dao/staff-action-dao';
import { isTopUpReference } from '../../dao/upi-top-up-dao';
import { getUser } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { confirmOperatorUpiPayment } from '../money/operator-upi';
import { stateOf } from '../money/payment-record';
import { assignPayout, recordPayoutSent, changePayoutUpiId } from '../money/payouts';
import { reopenDue } from '../money/say-paid';
import { logAction } from './log-action';

export function claimPayout(
  ctx: Context,
  staffId: string,
  input: ParsedInputOf<'claimPayout'>,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { id: subjectId, userId } = await assignPayout(ctx, tx, staffId, input);
    await logAction(ctx, tx, { staffId, action: 'claim_payout', userId, subjectId });
  });
}

export function markPayoutSent(
  ctx: Context,
  staffId: string,
  input: ParsedInputOf<'markPayoutSent'>,
): Promise<Payout> {
  return ctx.db.transaction(async (tx) => {
    const payout = await recordPayoutSent(ctx, tx, staffId, input);
    const { id: subjectId, userId } = payout;
    await logAction(ctx, tx, { staffId, action: 'send_payout', userId, subjectId });
    // The log holds any UPI ID that a deleted user gave to support for this transfer.
    if ((await getUser(tx, userId)).deletedAt) await eraseStaffNotesAbout(tx, userId);
    return payout;
  });
}

export function redirectPayout(
  ctx: Context,
  staffId: string,
  input: ParsedInputOf<'redirectPayout'>,
): Promise<Payout> {
  return ctx.db.transaction(async (tx) => {
    const payout = await changePayoutUpiId(tx, staffId, input);
    const { id: subjectId, userId, upiId: note } = payout;
    await logAction(ctx, tx, { staffId, action: 'redirect_payout', userId, subjectId, note });
    return payout;
  });
}

export function confirmCommission(
  ctx: Context,
  staffId: string,
  { id, reference }: ParsedInputOf<'confirmCommission'>,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const payment = await lockPayment(tx, id);
    if (!payment) throw new Refusal('not_found');

    const userId = payment.payerId;
    await logAction(ctx, tx, { staffId, action: 'confirm_commission', userId, subjectId: id });
    await confirmOperatorUpiPayment(ctx, tx, id, staffId);
    if (reference) await recordReference(tx, reference);
  });
}

export function rejectCommission(ctx: Context, staffId: string, id: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const due = await lockPayment(tx, id);
    if (!due || due.payeeId) throw new Refusal('not_found');
    if (stateOf(due) !== 'awaiting_payee') throw new Refusal('already_decided');

    const userId = due.payerId;
    await logAction(ctx, tx, { staffId, action: 'reject_commission', userId, subjectId: id });
    await reopenDue(ctx, tx, due);
  });
}

/** One transfer may cover several dues, but must never count as a top-up too. */
async function recordReference(tx: Tx, reference: string): Promise<void> {
  if (await isTopUpReference(tx, reference)) throw new Refusal('reference_used');
  await insertBankReference(tx, reference);
}
