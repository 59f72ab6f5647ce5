import { sumPaise, type DeletionPlan } from '@humraah/contract';
import type { Context } from '../../context';
import { deleteCardsOf } from '../../dao/card-dao';
import type { Db, Tx } from '../../dao/db';
import { listDeposits, type DepositRow } from '../../dao/deposit-dao';
import { copyReturnedDebt } from '../../dao/kept-debt-dao';
import {
  listPendingPaymentsBy,
  sumSeatsHeldFromWallet,
  type PaymentRow,
} from '../../dao/payment-dao';
import { getUser, lockUser } from '../../dao/user-dao';
import { sumEarningsInHeldSeats } from '../../dao/wallet-closing-dao';
import { getWalletRow } from '../../dao/wallet-dao';
import { cameByCard, takeDeposits } from './deposits';
import { isDebt, writeOffDebt } from './earlier-debts';
import { payOutClosedWallet, splitEarnings } from './earning-holds';
import { returnUnspentDeposits } from './move-wallet-money';
import { changePayment, createPayment, voidPayment } from './payment-record';
import { listPendingMoney } from './pending-money';
import { sendRefundAndWaitBriefly } from './refunds';
import { payFromWallet } from './settle';

type WalletClosing = Pick<
  DeletionPlan,
  'pending' | 'duesPaidPaise' | 'duesWrittenOffPaise' | 'cardRefunds' | 'payoutPaise' | 'upiId'
>;

/** Counts the seats that the wallet paid for, since deletion cancels and refunds them first. */
export async function previewWalletClosing(db: Db, userId: string): Promise<WalletClosing> {
  const wallet = await getWalletRow(db, userId);
  const availablePaise = wallet.balancePaise + (await sumSeatsHeldFromWallet(db, userId));
  const earnedPaise = wallet.withdrawablePaise + (await sumEarningsInHeldSeats(db, userId));
  const debts = (await listPendingPaymentsBy(db, userId)).filter(isDebt);
  const duesPaidPaise = Math.min(sumPaise(debts), availablePaise);
  const leftPaise = availablePaise - duesPaidPaise;

  // A repayment comes out of earnings first, and any other debt out of top-ups.
  const repaidPaise = sumPaise(debts.filter(({ kind }) => kind === 'repayment'));
  const earnedLeftPaise = Math.min(leftPaise, Math.max(0, earnedPaise - repaidPaise));
  const unspent = takeDeposits(await listDeposits(db, userId), leftPaise - earnedLeftPaise);
  const cardRefunds = sumByCard(unspent);
  const { heldPaise, heldInWalletPaise } = await splitEarnings(db, wallet);
  const pending = await listPendingMoney(db, userId);
  if (heldPaise > 0) pending.unshift({ kind: 'held', name: '', amountPaise: heldPaise });
  return {
    pending,
    duesPaidPaise,
    duesWrittenOffPaise: sumPaise(debts) - duesPaidPaise,
    cardRefunds,
    payoutPaise: Math.max(0, leftPaise - sumPaise(cardRefunds) - heldInWalletPaise),
    upiId: (await getUser(db, userId)).upiId,
  };
}

/**
 * Pays the user's debts from the balance and writes off the rest, returns unspent deposits, and pays
 * out what is left. It runs after their trips are cancelled and before their UPI ID is erased.
 */
export async function closeWallet(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const user = await lockUser(tx, userId);
  await clearDebts(ctx, tx, userId);
  for (const payment of await listPendingPaymentsBy(tx, userId)) {
    // A UPI top-up has already left the user's bank, so it stays for staff to turn into a payout.
    if (payment.kind === 'topup' && payment.method === 'card') await voidPayment(ctx, tx, payment);
  }
  for (const refundId of await returnUnspentDeposits(ctx, tx, await getWalletRow(tx, userId))) {
    tx.followUp(() => sendRefundAndWaitBriefly(ctx, refundId));
  }
  await payOutClosedWallet(ctx, tx, userId, user.upiId);
  await deleteCardsOf(tx, userId);
}

/** Paying one debt can settle another, so the debts are read again after each payment. */
async function clearDebts(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const debt = (await listPendingPaymentsBy(tx, userId)).find(isDebt);
  if (!debt) return;
  if (!(await payFromWallet(ctx, tx, debt))) await writeOffShortfall(ctx, tx, debt);
  await clearDebts(ctx, tx, userId);
}

/** The wallet pays its part last, because a booking can have only one seat payment that stands. */
async function writeOffShortfall(ctx: Context, tx: Tx, debt: PaymentRow): Promise<void> {
  const { balancePaise } = await getWalletRow(tx, debt.payerId);
  const amountPaise = debt.amountPaise - balancePaise;
  await writeOffDebt(ctx, tx, await changePayment(ctx, tx, debt, { amountPaise }));
  if (balancePaise === 0) return;

  const part = await createPayment(ctx, tx, { ...debt, amountPaise: balancePaise });
  await copyReturnedDebt(tx, debt.id, part.id);
  await payFromWallet(ctx, tx, await changePayment(ctx, tx, part, { isHeld: false }));
}

function sumByCard(deposits: DepositRow[]): DeletionPlan['cardRefunds'] {
  const cards = new Set(deposits.filter(cameByCard).map(({ cardLast4 }) => cardLast4));
  return [...cards].map((cardLast4) => ({
    cardLast4,
    amountPaise: sumPaise(deposits.filter((deposit) => deposit.cardLast4 === cardLast4)),
  }));
}
