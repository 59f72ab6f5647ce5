import { billKeyOf, sumPaise, type Payment } from '@humraah/contract';

import { nameOf } from '../trips/names';

/** Pending payments that are settled in one go: mostly one, or a fare with earlier dues. */
export interface Bill {
  /** The payment that stands for them all. */
  lead: Payment;
  payments: Payment[];
  totalPaise: number;
  duesPaise: number;
  payerName: string;
  /** Who takes the money, as the payer knows them. */
  receiverName: string;
}

export function groupIntoBills(pending: Payment[]): Bill[] {
  const faresFirst = [
    ...pending.filter(({ collectorId }) => !collectorId),
    ...pending.filter(({ collectorId }) => collectorId),
  ];
  const bills = new Map<string, Bill>();
  for (const lead of faresFirst) {
    const key = billKeyOf(lead);
    if (bills.has(key)) continue;
    const payments = faresFirst.filter((payment) => billKeyOf(payment) === key);
    const totalPaise = sumPaise(payments);
    bills.set(key, {
      lead,
      payments,
      totalPaise,
      duesPaise: totalPaise - lead.amountPaise,
      payerName: nameOf({ name: lead.payerName }),
      receiverName: nameOf({ name: lead.collectorName ?? lead.payeeName }),
    });
  }
  return [...bills.values()];
}

/**
 * A due that a taxi trip has locked is paid with that trip's fare. Once the rider has marked that
 * fare, the due only waits for the driver's word, and the rider must not be asked for it again.
 */
export function canSettle({ lead }: Bill, userId: string | null): boolean {
  return !lead.lockedByTripId || lead.collectorId === userId;
}
