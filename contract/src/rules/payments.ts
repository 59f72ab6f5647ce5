import type { DirectMethod, Payment, PaymentMethod } from '../schemas/money';

export function sumPaise(items: { amountPaise: number }[]): number {
  return items.reduce((sum, { amountPaise }) => sum + amountPaise, 0);
}

/** Cash and UPI pass from one person to the other, and move no wallet. */
export function isPaidDirectly(method: PaymentMethod): method is DirectMethod {
  return method === 'cash' || method === 'upi';
}

/** Pending payments with one key are settled together: a fare, and the dues collected with it. */
export function billKeyOf(
  payment: Pick<Payment, 'id' | 'kind' | 'tripRef' | 'lockedByTripId' | 'collectorId'>,
): string {
  const { id, kind, tripRef, lockedByTripId, collectorId } = payment;
  if (lockedByTripId) return collectorId ? lockedByTripId : id;
  return kind === 'fare' && tripRef ? tripRef : id;
}

/** The payer's word settles a UPI fare or seat. Anything else needs the receiver's. */
export function canPayerMark(
  payment: Pick<Payment, 'kind' | 'status' | 'method' | 'isDue'>,
): boolean {
  const { kind, status, method, isDue } = payment;
  return status === 'pending' && method === 'upi' && !isDue && (kind === 'fare' || kind === 'seat');
}
