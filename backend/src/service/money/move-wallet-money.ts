import type { Payout } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { PaymentRow } from '../../dao/payment-dao';
import { insertPayout } from '../../dao/payout-dao';
import { applyWalletMove, lockWallet, type WalletMove, type WalletRow } from '../../dao/wallet-dao';
import { notify } from '../notifications/notify';

interface Credit {
  type: 'topup' | 'earning' | 'refund';
  amountPaise: number;
  /** This much of the amount may be withdrawn. */
  earnedPaise: number;
  paymentId: string;
}

/** Adds money to a wallet. What does not fit under the cap becomes a payout. */
export async function creditWallet(
  ctx: Context,
  tx: Tx,
  userId: string,
  credit: Credit,
): Promise<void> {
  const { type, amountPaise, earnedPaise, paymentId } = credit;
  const wallet = await lockWallet(tx, userId);
  if (wallet.isClosed) {
    await insertPayout(
      tx,
      { userId, amountPaise, cause: 'account_deleted', paymentId },
      ctx.clock.now(),
    );
    return;
  }

  const excessPaise = clamp(
    wallet.balancePaise + amountPaise - ctx.rules.wallet.capPaise,
    amountPaise,
  );
  if (excessPaise > 0) {
    await insertPayout(
      tx,
      { userId, amountPaise: excessPaise, cause: 'over_cap', paymentId },
      ctx.clock.now(),
    );
    await notify(ctx, tx, { userId, kind: 'payout_created', values: { amountPaise: excessPaise } });
  }

  // The payout leaves first, so the list shows the whole credit and never a balance above the cap.
  // Only what exceeds even an empty wallet goes straight to the payout.
  const roomMadePaise = Math.min(excessPaise, wallet.balancePaise);
  const roomier = await moveWalletMoney(ctx, tx, wallet, {
    type: 'payout',
    amountPaise: -roomMadePaise,
    withdrawableChangePaise: -roomMadePaise,
    paymentId: null,
  });
  const withdrawableAfterPaise = wallet.withdrawablePaise + earnedPaise - excessPaise;
  await moveWalletMoney(ctx, tx, roomier, {
    type,
    amountPaise: amountPaise - excessPaise + roomMadePaise,
    withdrawableChangePaise: withdrawableAfterPaise - roomier.withdrawablePaise,
    paymentId,
  });
}

/** Top-ups are spent before earnings, except that a repayment gives earnings back. */
export async function debitWallet(
  ctx: Context,
  tx: Tx,
  wallet: WalletRow,
  payment: PaymentRow,
): Promise<void> {
  await moveWalletMoney(ctx, tx, wallet, {
    type: 'trip_debit',
    amountPaise: -payment.amountPaise,
    withdrawableChangePaise: payment.kind === 'repayment' ? -payment.amountPaise : 0,
    paymentId: payment.id,
  });
}

/** Turns part of a balance into a payout, and returns its id. */
export async function payOut(
  ctx: Context,
  tx: Tx,
  wallet: WalletRow,
  { amountPaise, cause }: Pick<Payout, 'amountPaise' | 'cause'>,
): Promise<string> {
  await moveWalletMoney(ctx, tx, wallet, {
    type: 'payout',
    amountPaise: -amountPaise,
    withdrawableChangePaise: -amountPaise,
    paymentId: null,
  });
  return insertPayout(tx, { userId: wallet.userId, amountPaise, cause }, ctx.clock.now());
}

/** Takes out the part of a top-up that is going back to its card. */
export async function debitReturnedTopUp(
  ctx: Context,
  tx: Tx,
  topUp: PaymentRow,
  amountPaise: number,
): Promise<void> {
  await moveWalletMoney(ctx, tx, await lockWallet(tx, topUp.payerId), {
    type: 'payout',
    amountPaise: -amountPaise,
    withdrawableChangePaise: 0,
    paymentId: topUp.id,
  });
}

/**
 * Changes a locked wallet's balance, and keeps the withdrawable part between zero and the balance.
 */
async function moveWalletMoney(
  ctx: Context,
  tx: Tx,
  wallet: WalletRow,
  move: WalletMove,
): Promise<WalletRow> {
  if (move.amountPaise === 0) return wallet;
  const withdrawablePaise = clamp(
    wallet.withdrawablePaise + move.withdrawableChangePaise,
    wallet.balancePaise + move.amountPaise,
  );
  const withdrawableChangePaise = withdrawablePaise - wallet.withdrawablePaise;
  return applyWalletMove(tx, wallet.userId, { ...move, withdrawableChangePaise }, ctx.clock.now());
}

function clamp(paise: number, maxPaise: number): number {
  return Math.max(0, Math.min(paise, maxPaise));
}
