import type { Rules } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { PaymentViewRow } from '../../dao/payment-view-dao';
import { stateOf } from './payment-record';

/**
 * What it means when this user says that the money of this payment did not come.
 * - `claim`: they are its payee, and the payer is now asked for it.
 * - `objection`: they are asked to repay money that only its sender ever marked as paid.
 */
export function judgeNotReceived(
  rules: Rules,
  payment: PaymentViewRow,
  userId: string,
  now: Date,
): 'claim' | 'objection' | 'too_late' | 'not_payee' | 'not_possible' {
  const state = stateOf(payment);
  if (userId === payment.payerId && payment.repaysUnconfirmedMoney) {
    const isOpen = state === 'unpaid' || state === 'claimed' || state === 'due';
    return isOpen && payment.claimStatus !== 'upheld' ? 'objection' : 'not_possible';
  }
  if (userId !== payment.payeeId) return 'not_payee';

  if (state !== 'unpaid' && state !== 'says_paid') return 'not_possible';
  const closesAt = addSeconds(payment.createdAt, rules.claims.notReceivedWithinS);
  return now > closesAt ? 'too_late' : 'claim';
}
