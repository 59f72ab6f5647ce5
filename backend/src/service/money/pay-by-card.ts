import type { PaymentChoice } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { PaymentRow } from '../../dao/payment-dao';
import { chargeDeadline, startCharge, type ChargeHandler } from './card-charges';
import { findCard } from './cards';
import { changePayment } from './payment-record';
import { leaveDue, recordCollected } from './settle';

const billCharges: ChargeHandler = {
  purpose: 'bill',
  onPaid: (ctx, tx, payment) => recordCollected(ctx, tx, payment, 'card'),
  async onDeclined(ctx, tx, payment) {
    // A taxi bill or an earlier due is owed now. Any other payment stays pending, to be tried again.
    const isOwed = payment.isDue || payment.tripKind === 'taxi';
    if (isOwed) await leaveDue(ctx, tx, payment, 'card_declined');
    else await changePayment(ctx, tx, payment, { chargeId: null, shortfall: 'card_declined' });
  },
};

export const billChargeDeadline = chargeDeadline(billCharges);

/** Charges payments that stay owed if the card fails. A removed card counts as declined. */
export async function payByCard(
  ctx: Context,
  tx: Tx,
  payments: PaymentRow[],
  { payerId, cardId }: { payerId: string; cardId: PaymentChoice['cardId'] },
): Promise<void> {
  const card = await findCard(ctx, tx, payerId, cardId);
  if (card) return startCharge(ctx, tx, billCharges, { payerId, card, payments });
  for (const payment of payments) await billCharges.onDeclined(ctx, tx, payment);
}
