import { wordTripOfDebt, type Payment, type PaymentState } from '@humraah/contract';

import { serverNow } from '@/clock/server-clock';
import { getLanguage, t } from '@/i18n';
import type { Tone } from '@/theme';

export const STATE_TONES: Record<PaymentState, Tone> = {
  unpaid: 'warning',
  charging: 'warning',
  claimed: 'warning',
  disputed: 'danger',
  due: 'warning',
  awaiting_payee: 'info',
  with_fare: 'warning',
  held: 'info',
  says_paid: 'info',
  paid: 'brand',
  waived: 'neutral',
  not_charged: 'neutral',
  refunded: 'info',
  reversed: 'neutral',
};

export function nameKind({ kind, remedy }: Pick<Payment, 'kind' | 'remedy'>): string {
  return t(remedy === 'corrected' ? 'money.takenOffFare' : `money.kind.${kind}`);
}

/** Names the trip that a debt comes from, such as "Trip to Indiranagar, 9 Mar". */
export function nameTripOf(debt: Payment): string | undefined {
  return wordTripOfDebt(getLanguage(), debt, serverNow());
}
