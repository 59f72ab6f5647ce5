// A deposit is money that came into a wallet from outside and was not earned: a top-up, or the refund
// of a card, UPI or cash payment. It leaves only the way it came, so that no card money becomes cash.
import type { Payout } from '@humraah/contract';
import type { Context } from '../../context';
import { insertCardRefund } from '../../dao/card-refund-dao';
import type { Tx } from '../../dao/db';
import { addReturnedPaise, type DepositRow } from '../../dao/deposit-dao';
import { insertPayout } from '../../dao/payout-dao';

/**
 * Takes this amount from the deposits in their order. The oldest count as spent first, so a wallet's
 * unspent deposits are taken from the newest.
 */
export function takeDeposits(deposits: DepositRow[], amountPaise: number): DepositRow[] {
  const taken: DepositRow[] = [];
  let leftPaise = amountPaise;
  for (const deposit of deposits) {
    const partPaise = Math.min(leftPaise, deposit.amountPaise);
    if (partPaise > 0) taken.push({ ...deposit, amountPaise: partPaise });
    leftPaise -= partPaise;
  }
  return taken;
}

export function cameByCard(deposit: DepositRow): deposit is DepositRow & { cardLast4: string } {
  return deposit.cardLast4 !== null;
}

/**
 * Sends each deposit to its card, or else pays it out. The caller takes the money from the wallet.
 * Returns the ids of the card refunds, which the sweep sends unless the caller does so first.
 */
export async function returnDeposits(
  ctx: Context,
  tx: Tx,
  deposits: DepositRow[],
  payout: Pick<Payout, 'userId' | 'cause'>,
): Promise<string[]> {
  const now = ctx.clock.now();
  const refundIds: string[] = [];
  for (const deposit of deposits) {
    const { paymentId, amountPaise } = deposit;
    await addReturnedPaise(tx, paymentId, amountPaise);
    if (cameByCard(deposit)) {
      refundIds.push(await insertCardRefund(tx, { ...deposit, isReturn: true }, now, now));
    } else {
      await insertPayout(tx, { ...payout, amountPaise, paymentId }, now);
    }
  }
  return refundIds;
}
