import { formatRupees, sumPaise, type Payment } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { getPaymentRow, listPendingPaymentsBy, type PaymentRow } from '../../dao/payment-dao';
import { getUser, type UserRow } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { notify } from '../notifications/notify';
import { createOnce, type IdempotencyKey } from '../requests/create-once';
import { lockExistingUser } from '../user/standing';
import { awaitFirstAnswer, chargeDeadline, startCharge, type ChargeHandler } from './card-charges';
import { requireCard } from './cards';
import { creditWallet } from './move-wallet-money';
import { changePayment, createPayment, voidPayment } from './payment-record';
import { getPayment } from './payment-view';

const topUpCharges: ChargeHandler = {
  purpose: 'topup',
  onPaid: creditTopUp,
  async onDeclined(ctx, tx, payment) {
    const { payerId: userId, amountPaise } = payment;
    await voidPayment(ctx, tx, payment);
    await notify(ctx, tx, { userId, kind: 'topup_failed', values: { amountPaise } });
  },
};

export const topUpChargeDeadline = chargeDeadline(topUpCharges);

export async function topUp(
  ctx: Context,
  userId: string,
  { amountPaise, cardId }: { amountPaise: number; cardId: string },
  key?: IdempotencyKey,
): Promise<Payment> {
  const id = await createOnce(ctx, key, async (tx) => {
    await requireRoomFor(ctx, tx, await lockExistingUser(tx, userId), amountPaise);
    const card = await requireCard(ctx, tx, userId, cardId);
    const payment = await createTopUp(ctx, tx, userId, { amountPaise, method: 'card' });
    await startCharge(ctx, tx, topUpCharges, { payerId: userId, card, payments: [payment] });
    return payment.id;
  });
  await awaitFirstAnswer(ctx, topUpCharges, await getPaymentRow(ctx.db, id));
  return getPayment(ctx, userId, id);
}

export function createTopUp(
  ctx: Context,
  tx: Tx,
  userId: string,
  { amountPaise, method }: Pick<Payment, 'amountPaise' | 'method'>,
): Promise<PaymentRow> {
  return createPayment(ctx, tx, {
    kind: 'topup',
    tripKind: null,
    tripRef: null,
    payerId: userId,
    payeeId: userId,
    amountPaise,
    method,
  });
}

/** Adds a top-up whose money has arrived to its user's wallet. */
export async function creditTopUp(ctx: Context, tx: Tx, payment: PaymentRow): Promise<void> {
  const { id: paymentId, payerId: userId, amountPaise } = payment;
  await changePayment(ctx, tx, payment, { status: 'succeeded' });
  await creditWallet(ctx, tx, userId, { type: 'topup', amountPaise, earnedPaise: 0, paymentId });
  if ((await getUser(tx, userId)).deletedAt) return;
  await notify(ctx, tx, { userId, kind: 'topup_succeeded', values: { amountPaise } });
}

export async function requireRoomFor(
  ctx: Context,
  tx: Tx,
  user: UserRow,
  amountPaise: number,
): Promise<void> {
  const { minTopUpPaise, maxTopUpPaise, capPaise } = ctx.rules.wallet;
  if (amountPaise < minTopUpPaise || amountPaise > maxTopUpPaise) {
    throw new Refusal('top_up_out_of_range', {
      min: formatRupees(minTopUpPaise),
      max: formatRupees(maxTopUpPaise),
    });
  }

  const pending = await listPendingPaymentsBy(tx, user.id);
  const onItsWayPaise = sumPaise(pending.filter(({ kind }) => kind === 'topup'));
  const roomPaise = Math.max(0, capPaise - user.walletBalancePaise - onItsWayPaise);
  if (amountPaise > roomPaise) {
    throw new Refusal('wallet_cap_reached', {
      cap: formatRupees(capPaise),
      room: formatRupees(roomPaise),
    });
  }
}
