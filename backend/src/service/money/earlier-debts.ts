// A debt outlives its account: it is written off at deletion, and returns if the number does.
import { sumPaise } from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  claimDebtToPassOn,
  insertKeptDebt,
  insertReturnedDebt,
  markDebtPassedOn,
  takeKeptDebts,
} from '../../dao/kept-debt-dao';
import { lockSuccessor } from '../../dao/kept-number-dao';
import { listPendingPaymentsBy, type PaymentRow } from '../../dao/payment-dao';
import { Refusal } from '../../refusal/refusal';
import type { Deadline } from '../../sweep/deadline';
import { notify } from '../notifications/notify';
import { creditWallet } from './move-wallet-money';
import {
  changePayment,
  createPayment,
  isCharging,
  stateOf,
  tripOf,
  voidPayment,
} from './payment-record';

/**
 * Tells whether deleting the account settles this payment at once, as it does a claim that the user
 * can no longer answer. Cash or UPI that may have been paid waits for its payee, an objection for
 * staff, and a card charge for its bank.
 */
export function isDebt(payment: PaymentRow): boolean {
  const state = stateOf(payment);
  if (state === 'unpaid') return payment.kind === 'repayment';
  return state === 'due' || state === 'with_fare' || state === 'claimed';
}

/** Returns when a record that is kept now about a deleted account must be erased. */
export function keptUntil(ctx: Context): Date {
  return addHours(ctx.clock.now(), 24 * ctx.rules.deletion.keptForDays);
}

/** Closes what a deleted user owes, keeps its amount, and tells the payee. */
export async function writeOffDebt(ctx: Context, tx: Tx, debt: PaymentRow): Promise<void> {
  const { payerId, payeeId, amountPaise } = debt;
  await voidPayment(ctx, tx, debt);
  await insertKeptDebt(tx, debt, keptUntil(ctx));
  if (payeeId) {
    const values = { amountPaise };
    await notify(ctx, tx, { userId: payeeId, kind: 'payer_left', values, trip: tripOf(debt) });
  }

  // A card can be declined, or a payee can speak up, after the number has signed up again.
  const successorId = await lockSuccessor(tx, payerId);
  if (successorId) await returnDebts(ctx, tx, successorId);
}

/** The number may have a new owner, so its debts return as dues to the operator, with no trip. */
export async function returnDebts(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const debts = await takeKeptDebts(tx, userId, ctx.clock.now());
  if (debts.length === 0) return;

  for (const { payeeId, amountPaise } of debts) {
    const due = await createPayment(ctx, tx, {
      kind: 'earlier_debt',
      tripKind: null,
      tripRef: null,
      payerId: userId,
      payeeId: null,
      amountPaise,
      method: 'wallet',
    });
    await changePayment(ctx, tx, due, { isDue: true });
    if (payeeId) await insertReturnedDebt(tx, due.id, payeeId);
  }
  await notify(ctx, tx, {
    userId,
    kind: 'debt_returned',
    values: { amountPaise: sumPaise(debts) },
  });
}

/** Writes off for good the debts that a locked user inherited with their number. */
export async function waiveEarlierDebts(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const pending = await listPendingPaymentsBy(tx, userId);
  const debts = pending.filter(({ kind }) => kind === 'earlier_debt');
  if (debts.length === 0) throw new Refusal('already_decided');
  if (debts.some(isCharging)) throw new Refusal('card_charge_unresolved');

  for (const debt of debts) await voidPayment(ctx, tx, debt);
  await notify(ctx, tx, { userId, kind: 'debt_cleared', values: { amountPaise: sumPaise(debts) } });
}

/**
 * Once an inherited debt has been paid to the operator, this credits it to its original payee as
 * earnings.
 */
export const repaidDebtDeadline: Deadline = {
  name: 'repaid debt',
  claim: claimDebtToPassOn,
  async fire(ctx, tx, paymentId) {
    const { payeeId: userId, amountPaise } = await markDebtPassedOn(tx, paymentId);
    await creditWallet(ctx, tx, userId, {
      type: 'earning',
      amountPaise,
      earnedPaise: amountPaise,
      paymentId,
    });
    await notify(ctx, tx, { userId, kind: 'debt_repaid', values: { amountPaise } });
  },
};
