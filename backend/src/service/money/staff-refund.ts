import { isUndecidedClaim, remedyFor } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockPayment } from '../../dao/payment-dao';
import { Refusal } from '../../refusal/refusal';
import { upholdClaim } from './claims';
import { notifyPayee, notifyPayer } from './notify-sides';
import { stateOf } from './payment-record';
import { refundInFull } from './refund-in-full';

/** Returns a fare, fee or seat to the payer's wallet. One that is still unpaid is waived. */
export async function refundPayment(
  ctx: Context,
  tx: Tx,
  paymentId: string,
  reason?: string,
): Promise<void> {
  const payment = await lockPayment(tx, paymentId);
  if (!payment) throw new Refusal('not_found');
  const remedy = remedyFor(payment);
  if (!remedy) throw new Refusal('not_refundable');

  if (remedy === 'waive') await notifyPayer(ctx, tx, payment, 'payment_waived', { reason });
  const kind = remedy === 'waive' ? 'payment_waived' : 'payment_refunded';
  await notifyPayee(ctx, tx, payment, kind, { reason });
  await refundInFull(ctx, tx, payment);
}

/** Turns a claim into a due, because staff have found it to be right. */
export async function upholdClaimAsStaff(
  ctx: Context,
  tx: Tx,
  paymentId: string,
  reason: string,
): Promise<void> {
  const claim = await lockPayment(tx, paymentId);
  if (!claim) throw new Refusal('not_found');
  if (!isUndecidedClaim(stateOf(claim))) throw new Refusal('claim_not_open');

  await upholdClaim(ctx, tx, claim);
  await notifyPayer(ctx, tx, claim, 'claim_upheld', { reason });
  await notifyPayee(ctx, tx, claim, 'claim_upheld', { reason });
}
