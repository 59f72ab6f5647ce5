import {
  billKeyOf,
  formatRupees,
  paymentStateOf,
  sumPaise,
  type Payment,
  type PaymentState,
} from '@humraah/contract';

import { nameOf } from '@/features/trips/names';
import { t } from '@/i18n';

/** Unsettled payments that are settled in one go: mostly one, or a fare with its tolls and dues. */
export interface Bill {
  /** The bill's main payment, such as the fare. A call about the bill names this one. */
  lead: Payment;
  /** The state of the main payment. */
  state: PaymentState;
  payments: Payment[];
  totalPaise: number;
  duesPaise: number;
  payerName: string;
  /** Who takes the money, as the payer knows them. */
  receiverName: string;
}

export interface BillProps {
  bill: Bill;
  /** The look of the button that settles the bill. */
  variant: 'primary' | 'tonal';
}

/** A payment is unsettled while it is unpaid, or while its payee can still say that it never came. */
export function isUnsettled({ status, canSayNotReceived }: Payment): boolean {
  return status === 'pending' || canSayNotReceived;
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
      state: paymentStateOf(lead),
      payments,
      totalPaise,
      duesPaise: sumPaise(payments.filter((payment) => payment !== lead && payment.collectorId)),
      payerName: nameOf({ name: lead.payerName }),
      receiverName: nameOf({ name: lead.collectorName ?? lead.payeeName }),
    });
  }
  return [...bills.values()];
}

/** Says what a bill is for or, if it holds more than its fare, what else is in it. */
export function describeBill({ lead, payments, duesPaise }: Bill): string {
  const tolls = payments.find(
    (line) => line !== lead && line.kind === 'tolls' && !line.collectorId,
  );
  const extras = [
    tolls && t('tolls.included', { amount: formatRupees(tolls.amountPaise) }),
    duesPaise > 0 && t('money.pay.includesDues', { amount: formatRupees(duesPaise) }),
  ];
  return extras.filter(Boolean).join('\n') || t(`money.kind.${lead.kind}`);
}

/**
 * A due that a taxi trip is collecting is paid with that trip's fare. Once the rider has marked that
 * fare, the due only waits for the driver's word, and the rider must not be asked for it again.
 */
export function canSettle({ lead }: Bill, userId: string | null): boolean {
  return !lead.collectorId || lead.payerId !== userId;
}
