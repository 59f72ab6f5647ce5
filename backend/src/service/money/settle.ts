import type { Payment } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockHold } from '../../dao/earning-hold-dao';
import type { NewPayment, PaymentRow } from '../../dao/payment-dao';
import { lockWallet } from '../../dao/wallet-dao';
import { notify } from '../notifications/notify';
import { listDues, listOpenDues } from './dues';
import { writeOffDebt } from './earlier-debts';
import { creditHeldEarning } from './earning-holds';
import { creditWallet, debitWallet } from './move-wallet-money';
import { overtakeUpi } from './paid-twice';
import { changePayment, createPayment, stateOf, tripOf } from './payment-record';

/** Pays all of it from the payer's wallet, or returns false and changes nothing. */
export async function payFromWallet(ctx: Context, tx: Tx, payment: PaymentRow): Promise<boolean> {
  const wallet = await lockWallet(tx, payment.payerId);
  if (wallet.balancePaise < payment.amountPaise) return false;
  await debitWallet(ctx, tx, wallet, payment);
  await recordCollected(ctx, tx, payment, 'wallet');
  return true;
}

/** Pays what the wallet holds, and returns the rest as a pending payment if there is any. */
export async function payPartFromWallet(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
): Promise<PaymentRow | undefined> {
  if (await payFromWallet(ctx, tx, payment)) return undefined;
  const { balancePaise } = await lockWallet(tx, payment.payerId);
  if (balancePaise === 0) return payment;

  await payFromWallet(
    ctx,
    tx,
    await changePayment(ctx, tx, payment, { amountPaise: balancePaise }),
  );
  return createPayment(ctx, tx, { ...payment, amountPaise: payment.amountPaise - balancePaise });
}

/**
 * Creates a bill and pays it from the payer's wallet, or leaves it as a due if the wallet is short.
 */
export async function billWallet(
  ctx: Context,
  tx: Tx,
  bill: Omit<NewPayment, 'method'>,
): Promise<void> {
  if (bill.amountPaise === 0) return;
  const payment = await createPayment(ctx, tx, { ...bill, method: 'wallet' });
  if (!(await payFromWallet(ctx, tx, payment))) await leaveDue(ctx, tx, payment, 'wallet_short');
}

/** Records that a wallet or a card has paid, and passes the money on unless it is to be held. */
export async function recordCollected(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  method: 'wallet' | 'card',
): Promise<void> {
  await changePayment(ctx, tx, payment, { status: 'succeeded', method });
  if (!payment.isHeld) await creditPayee(ctx, tx, payment, payment.amountPaise);
}

export async function creditPayee(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  amountPaise: number,
): Promise<void> {
  const { payeeId } = payment;
  if (!payeeId) return;

  const isEarning = payment.kind !== 'repayment';
  const hold = await lockHold(tx, payment.id);
  if (hold) {
    await creditHeldEarning(ctx, tx, hold, amountPaise);
  } else {
    await creditWallet(ctx, tx, payeeId, {
      type: isEarning ? 'earning' : 'refund',
      amountPaise,
      earnedPaise: isEarning ? amountPaise : 0,
      paymentId: payment.id,
    });
  }
  await notify(ctx, tx, {
    userId: payeeId,
    kind: isEarning ? 'payment_received' : 'refund_issued',
    aboutUserId: payment.payerId,
    values: { amountPaise },
    trip: tripOf(payment),
  });
  if (isEarning) await payDuesFromEarnings(ctx, tx, payeeId);
}

/**
 * Turns a payment into a due, which the payer, their next trip or their next earnings may settle.
 */
export async function leaveDue(
  ctx: Context,
  tx: Tx,
  payment: PaymentRow,
  shortfall: Payment['shortfall'],
): Promise<void> {
  const wallet = await lockWallet(tx, payment.payerId);
  if (wallet.isClosed) return writeOffDebt(ctx, tx, payment);

  await changePayment(ctx, tx, payment, {
    isDue: true,
    shortfall,
    chargeId: null,
    lockedByTripId: null,
    collectorId: null,
  });
  if (payment.isDue) return;
  await notify(ctx, tx, {
    userId: payment.payerId,
    kind: 'payment_due',
    values: { amountPaise: payment.amountPaise },
    trip: tripOf(payment),
  });
}

/**
 * Takes the dues off the bill of a fare that will not be paid as billed, so that they can be
 * settled in any way again.
 */
export async function freeDuesBilledWith(ctx: Context, tx: Tx, fare: PaymentRow): Promise<void> {
  for (const due of await listDues(tx, fare.payerId)) {
    const isOnThisBill = stateOf(due) === 'with_fare' && due.lockedByTripId === fare.tripRef;
    if (isOnThisBill) await leaveDue(ctx, tx, due, null);
  }
}

/**
 * Pays a user's dues from their earnings, oldest first. Paying one can set off a chain that comes
 * back to this user, so the dues are read again each time.
 */
async function payDuesFromEarnings(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const dues = await listOpenDues(tx, userId);
  if (dues.length === 0) return;
  const { withdrawablePaise } = await lockWallet(tx, userId);
  const due = dues.find(({ amountPaise }) => amountPaise <= withdrawablePaise);
  if (!due) return;

  await payFromWallet(ctx, tx, await changePayment(ctx, tx, due, overtakeUpi(ctx, due)));
  await payDuesFromEarnings(ctx, tx, userId);
}
