import type { Payment, PaymentState } from '../schemas/money';

export type PaymentFlags = Pick<
  Payment,
  | 'status'
  | 'method'
  | 'payerId'
  | 'isDue'
  | 'isHeld'
  | 'isCharging'
  | 'collectorId'
  | 'markedBy'
  | 'claimStatus'
  | 'refundedTo'
  | 'remedy'
>;

/** Returns a payment's state. The server and the app branch on this, and not on the flags. */
export function paymentStateOf(payment: PaymentFlags): PaymentState {
  const { status, method, refundedTo } = payment;
  switch (status) {
    case 'pending':
      return pendingStateOf(payment);
    case 'succeeded':
      if (payment.markedBy === payment.payerId) return 'says_paid';
      return payment.isHeld && (method === 'wallet' || method === 'card') ? 'held' : 'paid';
    case 'failed':
      return payment.remedy ? 'waived' : 'not_charged';
    case 'refunded':
      return refundedTo === 'cash' || refundedTo === 'upi' ? 'reversed' : 'refunded';
  }
}

/** Tells whether the payment is a claim that has been neither upheld nor dropped. */
export function isUndecidedClaim(state: PaymentState): boolean {
  return state === 'claimed' || state === 'disputed';
}

function pendingStateOf(payment: PaymentFlags): PaymentState {
  if (payment.isCharging) return 'charging';
  if (payment.claimStatus === 'open') return 'claimed';
  if (payment.claimStatus === 'objected') return 'disputed';
  if (payment.markedBy === payment.payerId) return 'awaiting_payee';
  if (payment.collectorId) return 'with_fare';
  return payment.isDue ? 'due' : 'unpaid';
}
