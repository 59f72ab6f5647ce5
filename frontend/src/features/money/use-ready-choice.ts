import type { PaymentChoice } from '@humraah/contract';

import { useMe } from '@/api/me';
import { useCanUseCards, useCards } from '@/api/money';
import type { Bill } from './bills';

/**
 * Suggests a way to pay that can settle the bill now: the wallet, then the default card unless a
 * card was declined, then UPI. It never suggests cash, because the payee may have left.
 */
export function useReadyChoice({ lead, totalPaise }: Bill): PaymentChoice {
  const balancePaise = useMe().data?.walletBalancePaise ?? 0;
  const canUseCards = useCanUseCards();
  const cards = useCards().data ?? [];
  if (balancePaise >= totalPaise) return { paymentMethod: 'wallet' };

  const canTryCard = canUseCards && cards.length > 0 && lead.shortfall !== 'card_declined';
  if (canTryCard) return { paymentMethod: 'card' };

  const canSwitchToUpi = lead.payeeUpiId !== null && lead.method !== 'upi';
  return { paymentMethod: canSwitchToUpi ? 'upi' : 'wallet' };
}
