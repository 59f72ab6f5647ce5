import type { DirectMethod, Payment, PaymentMethod } from '../schemas/money';
import { paymentStateOf, type PaymentFlags } from './payment-state';

const TAXI_CHARGES: Payment['kind'][] = ['fare', 'tolls', 'cancellation_fee'];

type BillLine = Pick<
  Payment,
  | 'id'
  | 'kind'
  | 'tripRef'
  | 'lockedByTripId'
  | 'collectorId'
  | 'claimStatus'
  | 'isDue'
  | 'markedBy'
>;

export function sumPaise(items: { amountPaise: number }[]): number {
  return items.reduce((sum, { amountPaise }) => sum + amountPaise, 0);
}

/** Cash and UPI pass from one person to the other, and move no wallet. */
export function isPaidDirectly(method: PaymentMethod): method is DirectMethod {
  return method === 'cash' || method === 'upi';
}

/**
 * Payments with the same key are settled together, such as a fare, its tolls and the dues collected
 * with it. A claim has a key of its own until it is upheld, and so does money that its payer says
 * they have paid.
 */
export function billKeyOf(payment: BillLine): string {
  const { id, kind, tripRef, lockedByTripId, collectorId, claimStatus } = payment;
  if (lockedByTripId && collectorId) return lockedByTripId;
  if (claimStatus === 'open' || claimStatus === 'objected') return id;
  const key = (kind === 'fare' || kind === 'tolls') && tripRef ? tripRef : id;
  return payment.isDue && payment.markedBy ? `${key}, said paid` : key;
}

/**
 * The payer's mark settles a UPI fare, its tolls or a seat. Any other payment needs its receiver to
 * confirm it.
 */
export function canPayerMark(payment: PaymentFlags & Pick<Payment, 'kind'>): boolean {
  const { kind, method } = payment;
  const isForTravel = kind === 'fare' || kind === 'tolls' || kind === 'seat';
  return isForTravel && method === 'upi' && paymentStateOf(payment) === 'unpaid';
}

/** After a cancellation or a claim, the driver is not there to be handed cash. */
export function isPaidByHand(payment: Pick<Payment, 'method' | 'kind' | 'claimCause'>): boolean {
  return payment.method === 'cash' && payment.kind !== 'cancellation_fee' && !payment.claimCause;
}

/** Returns what staff can do to undo a payment, or null if they can do nothing. */
export function remedyFor({
  kind,
  status,
}: Pick<Payment, 'kind' | 'status'>): 'refund' | 'waive' | null {
  const isCharge = TAXI_CHARGES.includes(kind) || kind === 'seat';
  if (status === 'pending') return isCharge || kind === 'repayment' ? 'waive' : null;
  return status === 'succeeded' && isCharge ? 'refund' : null;
}

/** Picks out the earlier debts that a taxi trip collected, which appear on its receipt. */
export function listCollectedDues(tripId: string, payments: Payment[]): Payment[] {
  return payments.filter((payment) => collectingTripOf(payment) === tripId);
}

/**
 * Picks out the charges of a taxi trip that a later trip collected and shows on its own
 * receipt.
 */
export function listCarriedOver(tripId: string, payments: Payment[]): Payment[] {
  return payments.filter(
    (payment) =>
      TAXI_CHARGES.includes(payment.kind) &&
      payment.tripRef === tripId &&
      collectingTripOf(payment),
  );
}

/** A part that staff took off a fare is on nobody's receipt. */
function collectingTripOf({ lockedByTripId, collectorId, remedy }: Payment): string | null {
  return collectorId && remedy !== 'corrected' ? lockedByTripId : null;
}
