import {
  billKeyOf,
  isPaidDirectly,
  isUndecidedClaim,
  sumPaise,
  type Payment,
  type PaymentChoice,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { listPendingPaymentsBy, type PaymentRow } from '../../dao/payment-dao';
import { getUser } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { recordAcceptance } from './claims';
import { overtakeUpi } from './paid-twice';
import { payByCard } from './pay-by-card';
import { checkPaymentChoice } from './payment-choice';
import { changePayment, isCharging, lockPaymentBy, stateOf } from './payment-record';
import { getPayment } from './payment-view';
import { payFromWallet } from './settle';

/** Pays a pending payment's whole bill by wallet or card, or switches it to cash or UPI. */
export async function payNow(
  ctx: Context,
  userId: string,
  id: string,
  choice: PaymentChoice,
): Promise<Payment> {
  await ctx.db.transaction(async (tx) => {
    const payment = await lockPaymentBy(tx, userId, id);
    if (payment.status === 'succeeded') return;

    // To pay a claim is to accept it.
    const bill = isUndecidedClaim(stateOf(payment))
      ? [await recordAcceptance(ctx, tx, payment)]
      : await listPayableBill(tx, payment);
    const payeeId = payment.collectorId ?? payment.payeeId;
    const { paymentMethod: method, cardId } = await checkPaymentChoice(ctx, tx, {
      payerId: userId,
      payeeId,
      amountPaise: sumPaise(bill),
      choice,
    });
    if (method === 'cash') await requireSomeoneToTakeCash(tx, payeeId);

    if (isPaidDirectly(method)) {
      for (const line of bill) await changePayment(ctx, tx, line, { method, shortfall: null });
      return;
    }
    const unmarked = bill.map((line) => withoutPayersMark(ctx, line));
    if (method === 'card') return payByCard(ctx, tx, unmarked, { payerId: userId, cardId });
    for (const line of unmarked) await payFromWallet(ctx, tx, line);
  });
  return getPayment(ctx, userId, id);
}

/** Paying by wallet or card takes back the payer's word that they paid a due directly. */
function withoutPayersMark(ctx: Context, line: PaymentRow): PaymentRow {
  if (stateOf(line) !== 'awaiting_payee') return line;
  return { ...line, markedBy: null, ...overtakeUpi(ctx, line) };
}

/**
 * Lists the pending lines of a locked payment's bill, and refuses if they cannot be settled now.
 */
export async function listPayableBill(tx: Tx, payment: PaymentRow): Promise<PaymentRow[]> {
  if (payment.status === 'failed' || payment.status === 'refunded') {
    throw new Refusal('payment_closed');
  }

  const pending = await listPendingPaymentsBy(tx, payment.payerId);
  const bill = pending.filter((other) => billKeyOf(other) === billKeyOf(payment));
  if (bill.some(isCharging)) throw new Refusal('card_charge_unresolved');
  if (bill.some(({ kind }) => kind === 'topup')) throw new Refusal('top_up_with_staff');
  return bill;
}

async function requireSomeoneToTakeCash(tx: Tx, payeeId: string | null): Promise<void> {
  if (!payeeId || (await getUser(tx, payeeId)).deletedAt) throw new Refusal('cash_not_possible');
}
