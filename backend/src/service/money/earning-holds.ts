// An earning is on hold while its payer can still take it back. It can be spent, but not paid out.
import type { Wallet } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db, Tx } from '../../dao/db';
import {
  claimLapsedHold,
  deleteHold,
  keepUpiIdOnHolds,
  recordHeldEarning,
  sumHeldEarnings,
  sumTopUpsRepaidFor,
  type EarningHoldRow,
} from '../../dao/earning-hold-dao';
import { keepUpiIdOnUnsentPayouts } from '../../dao/payout-dao';
import { applyWalletMove, lockWallet, type WalletRow } from '../../dao/wallet-dao';
import type { Deadline } from '../../sweep/deadline';
import { creditWallet, payOut } from './move-wallet-money';

/** Splits a wallet's earnings into those that may leave it now and those on hold. */
export async function splitEarnings(
  db: Db,
  wallet: WalletRow,
): Promise<Pick<Wallet, 'withdrawablePaise' | 'heldPaise'> & { heldInWalletPaise: number }> {
  const { creditedPaise, deferredPaise } = await sumHeldEarnings(db, wallet.userId);
  const heldInWalletPaise = Math.min(creditedPaise, wallet.withdrawablePaise);
  return {
    withdrawablePaise: wallet.withdrawablePaise - heldInWalletPaise,
    heldPaise: heldInWalletPaise + deferredPaise,
    heldInWalletPaise,
  };
}

/**
 * Credits an earning without causing a payout. Even a closed wallet takes it, and an earning that
 * would exceed the cap is deferred.
 */
export async function creditHeldEarning(
  ctx: Context,
  tx: Tx,
  { userId, paymentId }: EarningHoldRow,
  amountPaise: number,
): Promise<void> {
  const { balancePaise } = await lockWallet(tx, userId);
  if (balancePaise + amountPaise > ctx.rules.wallet.capPaise) {
    return recordHeldEarning(tx, paymentId, { creditedPaise: 0, deferredPaise: amountPaise });
  }
  await recordHeldEarning(tx, paymentId, { creditedPaise: amountPaise, deferredPaise: 0 });
  await applyWalletMove(
    tx,
    userId,
    { type: 'earning', amountPaise, withdrawableChangePaise: amountPaise, paymentId },
    ctx.clock.now(),
  );
}

/** Makes the payouts that the hold had kept back. It does nothing for a payment with no hold. */
export async function endHold(ctx: Context, tx: Tx, paymentId: string): Promise<void> {
  const hold = await deleteHold(tx, paymentId);
  if (!hold) return;
  const { userId, deferredPaise: amountPaise, upiId } = hold;

  const { isClosed } = await lockWallet(tx, userId);
  if (amountPaise > 0) {
    // After a refund this only replaces what the refund took, which must not turn top-ups into
    // cash.
    const earnedPaise = amountPaise - (await sumTopUpsRepaidFor(tx, paymentId));
    await creditWallet(ctx, tx, userId, { type: 'earning', amountPaise, earnedPaise, paymentId });
  }
  if (isClosed) await payOutClosedWallet(ctx, tx, userId, upiId);
}

/** Pays a deleted user all that is in their wallet and not on hold, to the UPI ID that they had. */
export async function payOutClosedWallet(
  ctx: Context,
  tx: Tx,
  userId: string,
  upiId: string | null,
): Promise<void> {
  const wallet = await lockWallet(tx, userId);
  const amountPaise = wallet.balancePaise - (await splitEarnings(tx, wallet)).heldInWalletPaise;
  if (amountPaise > 0) await payOut(ctx, tx, wallet, { amountPaise, cause: 'account_deleted' });
  await keepUpiIdOnUnsentPayouts(tx, userId, upiId);
  await keepUpiIdOnHolds(tx, userId, upiId);
}

export const holdDeadline: Deadline = {
  name: 'earning hold',
  claim: claimLapsedHold,
  fire: endHold,
};
