import { sumPaise } from '@humraah/contract';
import type { Context } from '../../context';
import {
  claimChargeToAskAbout,
  findUnresolvedCharge,
  insertCharge,
  markChargeSent,
  postponeCharge,
  recordChargeAnswer,
  type ChargePurpose,
} from '../../dao/card-charge-dao';
import type { CardRow } from '../../dao/card-dao';
import type { Tx } from '../../dao/db';
import { listPaymentsOfCharge, type PaymentRow } from '../../dao/payment-dao';
import { lockWallet } from '../../dao/wallet-dao';
import type { CardOutcome } from '../../gateway/card-processor';
import type { Deadline } from '../../sweep/deadline';
import { askProcessor, nextAskAt } from './ask-processor';
import { changePayment, emitPaymentStatus } from './payment-record';
import { refundToCard } from './refunds';

/**
 * A handler says what a card is charged for, and what happens to each payment when the outcome
 * comes.
 */
export interface ChargeHandler {
  purpose: ChargePurpose;
  /** Takes the locks that come before the payer's in the lock order (see `dao/lock-order.ts`). */
  lockFirst?(tx: Tx, chargeId: string): Promise<void>;
  onPaid(ctx: Context, tx: Tx, payment: PaymentRow): Promise<void>;
  onDeclined(ctx: Context, tx: Tx, payment: PaymentRow): Promise<void>;
}

/** Records one charge for all these payments, and sends it once the transaction has committed. */
export async function startCharge(
  ctx: Context,
  tx: Tx,
  handler: ChargeHandler,
  { payerId, card, payments }: { payerId: string; card: CardRow; payments: PaymentRow[] },
): Promise<void> {
  const now = ctx.clock.now();
  const chargeId = await insertCharge(tx, {
    purpose: handler.purpose,
    payerId,
    token: card.token,
    last4: card.last4,
    amountPaise: sumPaise(payments),
    createdAt: now,
    askAt: nextAskAt(now, now),
  });
  for (const payment of payments) {
    await changePayment(ctx, tx, payment, { method: 'card', chargeId, shortfall: null });
  }
  tx.followUp(() => sendCharge(ctx, handler, chargeId));
}

/** Makes a repeated request wait for the processor's first answer, as the original request does. */
export async function awaitFirstAnswer(
  ctx: Context,
  handler: ChargeHandler,
  payment: PaymentRow,
): Promise<void> {
  if (payment.status !== 'pending' || !payment.chargeId) return;
  const charge = await findUnresolvedCharge(ctx.db, payment.chargeId, handler.purpose);
  if (charge && !charge.wasSent) await sendCharge(ctx, handler, charge.id);
}

/**
 * Sends a charge and records the answer. The charge's id is its idempotency key, so a repeated or
 * simultaneous call only asks how the charge stands.
 */
async function sendCharge(ctx: Context, handler: ChargeHandler, chargeId: string): Promise<void> {
  const charge = await findUnresolvedCharge(ctx.db, chargeId, handler.purpose);
  if (!charge) return;
  const { token, amountPaise, payerId } = charge;
  const answer = await askProcessor(ctx, (cards, signal) =>
    cards.charge({ key: chargeId, token, amountPaise }, signal),
  );
  if (!answer) return markChargeSent(ctx.db, chargeId);

  await ctx.db.transaction(async (tx) => {
    await handler.lockFirst?.(tx, chargeId);
    await lockWallet(tx, payerId);
    if (!(await recordChargeAnswer(tx, chargeId, answer))) return;
    for (const payment of await listPaymentsOfCharge(tx, chargeId)) {
      await applyOutcome(ctx, tx, handler, payment, answer.status);
    }
  });
}

/** Asks again about each charge that a crash, a lost answer or the bank's page left open. */
export function chargeDeadline(handler: ChargeHandler): Deadline {
  return {
    name: `${handler.purpose} card charge`,
    claim: (db, now, skipIds) => claimChargeToAskAbout(db, handler.purpose, now, skipIds),
    async fire(ctx, tx, chargeId): Promise<void> {
      const charge = await findUnresolvedCharge(tx, chargeId, handler.purpose);
      if (!charge) return;
      await postponeCharge(tx, chargeId, nextAskAt(charge.createdAt, ctx.clock.now()));
      tx.followUp(() => sendCharge(ctx, handler, chargeId));
    },
  };
}

async function applyOutcome(
  ctx: Context,
  tx: Tx,
  handler: ChargeHandler,
  payment: PaymentRow,
  outcome: CardOutcome,
): Promise<void> {
  // A payment can be cancelled while its charge is open. If the charge succeeds, it is refunded.
  const wasGivenUp = payment.status === 'failed';
  if (outcome === 'pending') emitPaymentStatus(ctx, tx, payment);
  else if (outcome === 'succeeded' && wasGivenUp) await refundToCard(ctx, tx, payment);
  else if (outcome === 'succeeded') await handler.onPaid(ctx, tx, payment);
  else if (!wasGivenUp) await handler.onDeclined(ctx, tx, payment);
}
