import { isUndecidedClaim, type ClaimCause, type Payment } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  findBookedCardId,
  getPaymentRow,
  lockUnansweredClaim,
  type PaymentRow,
} from '../../dao/payment-dao';
import { lockWallet } from '../../dao/wallet-dao';
import { Refusal } from '../../refusal/refusal';
import type { Deadline } from '../../sweep/deadline';
import { openCase } from '../cases/open-case';
import { notifyPayee, notifyPayer } from './notify-sides';
import { payByCard } from './pay-by-card';
import { changePayment, lockPaymentBy, recordMark, stateOf, tripOf } from './payment-record';
import { getPayment } from './payment-view';
import { leaveDue, payFromWallet } from './settle';

/**
 * Makes a pending payment a claim, because it rests on its payee's word. Nothing collects it until
 * the payer accepts it, their time to answer runs out, or staff uphold it.
 */
export async function openClaim(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  claimCause: ClaimCause,
): Promise<void> {
  const claimEndsAt = addSeconds(ctx.clock.now(), ctx.rules.claims.answerWithinS);
  const claim = await changePayment(ctx, tx, payment, {
    claimCause,
    claimStatus: 'open',
    claimEndsAt,
  });
  // A deleted account cannot be asked.
  if ((await lockWallet(tx, claim.payerId)).isClosed) await upholdClaim(ctx, tx, claim);
  else await notifyPayer(ctx, tx, claim, 'payment_claimed', { at: claimEndsAt.toISOString() });
}

/** Makes a claim a due without its payer's consent, and tells them. */
export async function upholdClaim(ctx: Context, tx: Tx, claim: PaymentRow): Promise<void> {
  const upheld = await changePayment(ctx, tx, claim, { claimStatus: 'upheld' });
  // What was collected twice went into this wallet, so it goes back from there without being asked.
  const isRepaid = upheld.claimCause === 'paid_twice' && (await payFromWallet(ctx, tx, upheld));
  if (!isRepaid) await leaveDue(ctx, tx, upheld, null);
}

export const claimDeadline: Deadline = {
  name: 'unanswered claim',
  claim: lockUnansweredClaim,
  async fire(ctx, tx, paymentId) {
    const payment = await getPaymentRow(tx, paymentId);
    if (stateOf(payment) === 'claimed') await upholdClaim(ctx, tx, payment);
  },
};

/** Accepting a claim also withdraws any objection to it. The call is safe to repeat. */
export async function acceptClaim(ctx: Context, userId: string, id: string): Promise<Payment> {
  await ctx.db.transaction(async (tx) => {
    const payment = await lockPaymentBy(tx, userId, id);
    if (isUndecidedClaim(stateOf(payment))) {
      const due = await recordAcceptance(ctx, tx, payment);
      if (due.claimCause === 'tolls') await payTollsAsBooked(ctx, tx, due);
      if (due.claimCause === 'paid_twice') await payFromWallet(ctx, tx, due);
    } else if (payment.claimStatus !== 'upheld') {
      throw new Refusal('claim_not_open');
    }
  });
  return getPayment(ctx, userId, id);
}

/** The driver is out of pocket, so accepted tolls are paid at once by the trip's wallet or card. */
async function payTollsAsBooked(ctx: Context, tx: Tx, tolls: PaymentRow): Promise<void> {
  if (tolls.method === 'card') {
    const cardId = await findBookedCardId(tx, tolls);
    await payByCard(ctx, tx, [tolls], { payerId: tolls.payerId, cardId });
  } else if (tolls.method === 'wallet' && !(await payFromWallet(ctx, tx, tolls))) {
    await leaveDue(ctx, tx, tolls, 'wallet_short');
  }
}

export async function recordAcceptance(
  ctx: Context,
  tx: Tx,
  claim: PaymentRow,
): Promise<PaymentRow> {
  await recordMark(ctx, tx, claim, claim.payerId, 'accepted');
  return changePayment(ctx, tx, claim, { claimStatus: 'upheld', isDue: true });
}

/** The call is safe to repeat. */
export async function objectToClaim(
  ctx: Context,
  userId: string,
  { id, text }: { id: string; text?: string },
): Promise<Payment> {
  await ctx.db.transaction(async (tx) => {
    const payment = await lockPaymentBy(tx, userId, id);
    const state = stateOf(payment);
    if (state === 'claimed') await recordObjection(ctx, tx, payment, text);
    else if (state !== 'disputed') throw new Refusal('claim_not_open');
  });
  return getPayment(ctx, userId, id);
}

/** Hands a claim to staff. It stays uncollected until they uphold or waive it. */
export async function recordObjection(
  ctx: Context,
  tx: Tx,
  claim: PaymentRow,
  text?: string,
): Promise<void> {
  const trip = tripOf(claim);
  if (!trip) throw new Error(`Claim ${claim.id} belongs to no trip`);
  const neverCame = claim.claimCause === 'says_paid';

  // A due that its payer only says they paid goes on counting towards the limit on dues.
  const isDue = claim.isDue && !neverCame;
  await changePayment(ctx, tx, claim, { claimStatus: 'objected', isDue, shortfall: null });
  await recordMark(ctx, tx, claim, claim.payerId, neverCame ? 'not_received' : 'objected');
  await notifyPayee(ctx, tx, claim, 'claim_objected');
  await openCase(ctx, tx, {
    trip,
    userId: claim.payerId,
    cause: neverCame ? 'never_received' : 'claim_objection',
    figures: { billedPaise: claim.amountPaise },
    text,
    paymentId: claim.id,
  });
}
