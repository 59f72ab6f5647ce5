import {
  billKeyOf,
  paymentStateOf,
  sumPaise,
  type Payment,
  type TripLink,
  type Wallet,
} from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { refreshWallet, usePayment, usePayments, useWallet } from '@/api/money';
import { isUnsettled } from '@/features/money/bills';
import { useSession } from '@/store/session-store';

interface Pay {
  paymentQuery: UseQueryResult<Payment>;
  walletQuery: UseQueryResult<Wallet>;
  /** The payment that the screen was opened for, and the others on the same bill. */
  payments: Payment[];
  totalPaise: number;
  trip: TripLink | undefined;
  isPayer: boolean;
  isPaid: boolean;
  isSettled: boolean;
  refresh(): Promise<void>;
}

export function usePay(paymentId: string): Pay {
  const paymentQuery = usePayment(paymentId);
  const walletQuery = useWallet();
  const payment = paymentQuery.data;
  const isPayer = useSession((session) => session.userId === payment?.payerId);
  const payments = useWholeBill(payment, walletQuery.data);

  return {
    paymentQuery,
    walletQuery,
    payments,
    totalPaise: sumPaise(payments),
    trip: payment && findTrip(payment),
    isPayer,
    isPaid: payments.every((line) =>
      isPayer ? line.status === 'succeeded' : paymentStateOf(line) === 'paid',
    ),
    isSettled: payment !== undefined && !isUnsettled(payment),
    refresh: refreshWallet,
  };
}

/** The wallet lists a bill's payments only while they are pending, so their ids are remembered. */
function useWholeBill(payment: Payment | undefined, wallet: Wallet | undefined): Payment[] {
  const [seenIds, setSeenIds] = useState<string[]>([]);
  const seen = usePayments(seenIds);
  if (!payment || !wallet) return [];

  const pending = [...wallet.toPay, ...wallet.toReceive].filter(
    (other) => other.id !== payment.id && billKeyOf(other) === billKeyOf(payment),
  );
  const pendingIds = pending.map(({ id }) => id);
  if (pendingIds.some((id) => !seenIds.includes(id))) setSeenIds(pendingIds);
  return [payment, ...pending, ...seen.filter(({ id }) => !pendingIds.includes(id))];
}

/** A driver who collects an earlier due may not see its trip, so they get their own trip instead. */
function findTrip({ trip, lockedByTripId }: Payment): TripLink | undefined {
  return trip ?? (lockedByTripId ? { kind: 'taxi', id: lockedByTripId } : undefined);
}
