import type { Rules } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { PaymentViewRow } from '../../dao/payment-view-dao';
import { stateOf } from './payment-record';

/**
 * Decides what it means when this user says that a payment's money did not come. From the payee it
 * is a `claim`, and the payer is asked for the money. From someone who is asked to repay money that
 * only its sender ever marked as paid, it is an `objection`.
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

  if (payment.kind === 'topup') return 'not_possible';
  if (state === 'awaiting_payee') return 'claim';
  if (state !== 'unpaid' && state !== 'says_paid') return 'not_possible';
  const closesAt = addSeconds(payment.createdAt, rules.claims.notReceivedWithinS);
  return now > closesAt ? 'too_late' : 'claim';
}
