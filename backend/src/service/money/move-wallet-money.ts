import { sumPaise, type Payout } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { addReturnedPaise, listDeposits } from '../../dao/deposit-dao';
import { sumHeldEarnings } from '../../dao/earning-hold-dao';
import type { PaymentRow } from '../../dao/payment-dao';
import { insertPayout } from '../../dao/payout-dao';
import { applyWalletMove, lockWallet, type WalletMove, type WalletRow } from '../../dao/wallet-dao';
import { notify } from '../notifications/notify';
import { cameByCard, returnDeposits, takeDeposits } from './deposits';

interface Credit {
  type: 'topup' | 'earning' | 'refund';
  amountPaise: number;
  /** This much of the amount may be withdrawn. */
  earnedPaise: number;
  paymentId: string;
}

/** Adds money to a wallet, and sends out as much as the wallet cannot hold. */
export async function creditWallet(
  ctx: Context,
  tx: Tx,
  userId: string,
  credit: Credit,
): Promise<void> {
  const { type, amountPaise, earnedPaise, paymentId } = credit;
  const wallet = await lockWallet(tx, userId);
  const excessPaise = amountPaise - roomFor(ctx, wallet, amountPaise);
  if (excessPaise === 0) {
    const move = { type, amountPaise, withdrawableChangePaise: earnedPaise, paymentId };
    await moveWalletMoney(ctx, tx, wallet, move);
    return;
  }

  const sent = await sendOutExcess(ctx, tx, wallet, credit, excessPaise);
  if (wallet.isClosed) return;

  // The excess leaves first, so the list shows the whole credit and never a balance above the cap.
  // Only what exceeds even an empty wallet is left off the list.
  const exits = [
    { kind: 'payout_created', paise: excessPaise - sent.toCardsPaise, paymentId: null },
    { kind: 'returned_to_card', paise: sent.toCardsPaise, paymentId },
  ] as const;
  let roomier = wallet;
  for (const exit of exits.filter(({ paise }) => paise > 0)) {
    await notify(ctx, tx, { userId, kind: exit.kind, values: { amountPaise: exit.paise } });
    roomier = await moveWalletMoney(ctx, tx, roomier, {
      type: 'payout',
      amountPaise: -Math.min(exit.paise, roomier.balancePaise),
      withdrawableChangePaise: exit.kind === 'payout_created' ? -sent.earningsPaise : 0,
      paymentId: exit.paymentId,
    });
  }
  const withdrawableAfterPaise = wallet.withdrawablePaise + earnedPaise - sent.earningsPaise;
  await moveWalletMoney(ctx, tx, roomier, {
    type,
    amountPaise: wallet.balancePaise + amountPaise - excessPaise - roomier.balancePaise,
    withdrawableChangePaise: withdrawableAfterPaise - roomier.withdrawablePaise,
    paymentId,
  });
}

/** Pays out earnings that are not on hold, and then returns deposits the way they came. */
async function sendOutExcess(
  ctx: Context,
  tx: Tx,
  wallet: WalletRow,
  credit: Credit,
  excessPaise: number,
): Promise<{ earningsPaise: number; toCardsPaise: number }> {
  const { userId, balancePaise, withdrawablePaise } = wallet;
  const { type, amountPaise, earnedPaise, paymentId } = credit;
  const { creditedPaise: heldPaise } = await sumHeldEarnings(tx, userId);
  const freePaise = Math.max(0, withdrawablePaise - heldPaise);
  const earningsPaise = Math.min(excessPaise, earnedPaise + freePaise);

  const unspent = takeDeposits(
    await listDeposits(tx, userId, type === 'earning' ? undefined : paymentId),
    balancePaise - withdrawablePaise + amountPaise - earnedPaise,
  );
  const refusedLast = [
    ...unspent.filter(({ hasCardRefused }) => !hasCardRefused),
    ...unspent.filter(({ hasCardRefused }) => hasCardRefused),
  ];
  const deposits = takeDeposits(refusedLast, excessPaise - earningsPaise);

  const cause = wallet.isClosed ? 'account_deleted' : 'over_cap';
  await returnDeposits(ctx, tx, deposits, { userId, cause });
  const restPaise = excessPaise - sumPaise(deposits);
  if (restPaise > 0) {
    await insertPayout(tx, { userId, amountPaise: restPaise, cause, paymentId }, ctx.clock.now());
  }
  return { earningsPaise, toCardsPaise: sumPaise(deposits.filter(cameByCard)) };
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

/** Sends a locked wallet's unspent deposits back, and returns the ids of the card refunds. */
export async function returnUnspentDeposits(
  ctx: Context,
  tx: Tx,
  wallet: WalletRow,
): Promise<string[]> {
  const { userId, balancePaise, withdrawablePaise } = wallet;
  const unspent = takeDeposits(await listDeposits(tx, userId), balancePaise - withdrawablePaise);
  await moveWalletMoney(ctx, tx, wallet, {
    type: 'payout',
    amountPaise: -sumPaise(unspent),
    withdrawableChangePaise: 0,
    paymentId: null,
  });
  return returnDeposits(ctx, tx, unspent, { userId, cause: 'account_deleted' });
}

/** Puts a deposit that its card has refused back in the wallet, and returns how much of it fitted. */
export async function takeBackDeposit(
  ctx: Context,
  tx: Tx,
  deposit: PaymentRow,
  refusedPaise: number,
): Promise<number> {
  const wallet = await lockWallet(tx, deposit.payerId);
  const amountPaise = roomFor(ctx, wallet, refusedPaise);
  await addReturnedPaise(tx, deposit.id, -amountPaise);
  await moveWalletMoney(ctx, tx, wallet, {
    type: 'refund',
    amountPaise,
    withdrawableChangePaise: 0,
    paymentId: null,
  });
  return amountPaise;
}

/** Returns how much of this amount a wallet can take. */
function roomFor(ctx: Context, wallet: WalletRow, amountPaise: number): number {
  return wallet.isClosed ? 0 : clamp(ctx.rules.wallet.capPaise - wallet.balancePaise, amountPaise);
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
