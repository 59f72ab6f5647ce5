import { formatRupees, type PaymentChoice, type PaymentMethod } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { getUser } from '../../dao/user-dao';
import { getWalletRow } from '../../dao/wallet-dao';
import { Refusal } from '../../refusal/refusal';
import { requireCard } from './cards';

interface Purchase {
  payerId: string;
  /** This is left out while nobody knows who will be paid. */
  payeeId?: string | null;
  amountPaise: number;
  choice: PaymentChoice;
}

/**
 * Refuses a payment choice that cannot work. Otherwise returns it, with the default card resolved
 * to its id.
 */
export async function checkPaymentChoice(
  ctx: Context,
  db: Db,
  { payerId, payeeId, amountPaise, choice }: Purchase,
): Promise<{ paymentMethod: PaymentMethod; cardId: string | null }> {
  const { paymentMethod } = choice;
  if (paymentMethod === 'card') {
    const card = await requireCard(ctx, db, payerId, choice.cardId);
    return { paymentMethod, cardId: card.id };
  }
  if (paymentMethod === 'wallet') {
    const shortPaise = amountPaise - (await getWalletRow(db, payerId)).balancePaise;
    if (shortPaise > 0) throw new Refusal('wallet_short', { short: formatRupees(shortPaise) });
  }
  if (paymentMethod === 'upi' && payeeId) {
    const payee = await getUser(db, payeeId);
    if (!payee.upiId) throw new Refusal('payee_has_no_upi_id');
  }
  return { paymentMethod, cardId: null };
}
