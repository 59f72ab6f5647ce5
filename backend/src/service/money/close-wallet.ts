import { sumPaise, type DeletionPlan } from '@humraah/contract';
import type { Context } from '../../context';
import { deleteCardsOf } from '../../dao/card-dao';
import type { Db, Tx } from '../../dao/db';
import {
  listPendingPaymentsBy,
  sumSeatsHeldFromWallet,
  type PaymentRow,
} from '../../dao/payment-dao';
import { keepUpiIdOnUnsentPayouts } from '../../dao/payout-dao';
import { getUser, lockUser } from '../../dao/user-dao';
import { getWalletRow } from '../../dao/wallet-dao';
import { payOut } from './move-wallet-money';
import { isCharging, voidPayment } from './payment-record';
import { payPartFromWallet } from './settle';

type WalletClosing = Pick<
  DeletionPlan,
  'duesPaidPaise' | 'duesWrittenOffPaise' | 'payoutPaise' | 'upiId'
>;

/** Counts the seats that the wallet paid for, since deletion cancels and refunds them first. */
export async function previewWalletClosing(db: Db, userId: string): Promise<WalletClosing> {
  const user = await getUser(db, userId);
  const availablePaise = user.walletBalancePaise + (await sumSeatsHeldFromWallet(db, userId));
  const owedPaise = sumPaise((await listPendingPaymentsBy(db, userId)).filter(isDebt));
  const duesPaidPaise = Math.min(owedPaise, availablePaise);
  return {
    duesPaidPaise,
    duesWrittenOffPaise: owedPaise - duesPaidPaise,
    payoutPaise: availablePaise - duesPaidPaise,
    upiId: user.upiId,
  };
}

/**
 * Pays the user's debts from the balance, writes off the rest, and pays out what is left. It
 * runs after their trips are cancelled and before their UPI ID is erased.
 */
export async function closeWallet(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const user = await lockUser(tx, userId);
  await clearDebts(ctx, tx, userId);
  for (const payment of await listPendingPaymentsBy(tx, userId)) {
    if (payment.kind === 'topup') await voidPayment(ctx, tx, payment);
  }

  const wallet = await getWalletRow(tx, userId);
  if (wallet.balancePaise > 0) {
    await payOut(ctx, tx, wallet, { amountPaise: wallet.balancePaise, cause: 'account_deleted' });
  }
  await keepUpiIdOnUnsentPayouts(tx, userId, user.upiId);
  await deleteCardsOf(tx, userId);
}

/** Paying one debt can settle another, so each turn reads afresh. */
async function clearDebts(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const debt = (await listPendingPaymentsBy(tx, userId)).find(isDebt);
  if (!debt) return;
  const remainder = await payPartFromWallet(ctx, tx, debt);
  if (remainder) await voidPayment(ctx, tx, remainder);
  await clearDebts(ctx, tx, userId);
}

/** An unmarked cash or UPI fare is no debt, and what a card is paying waits for its outcome. */
function isDebt(payment: PaymentRow): boolean {
  return (payment.isDue || payment.kind === 'repayment') && !isCharging(payment);
}
