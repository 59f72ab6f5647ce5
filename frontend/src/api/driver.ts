import {
  istDate,
  paymentStateOf,
  type DriverEarnings,
  type DriverState,
  type Payment,
} from '@humraah/contract';
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useNow } from '@/hooks/use-now';
import { api } from './api';
import { useMe } from './me';
import { useWallet } from './money';
import { driverKeys } from './query-keys';
import { serverNow } from '@/clock/server-clock';

/** For this long after a trip, its rider may still be at the car, waiting to pay. */
const COLLECTING_MS = 10 * 60_000;

export const driverQuery = queryOptions({
  queryKey: driverKeys.state,
  queryFn: () => api.getDriverState(),
});

/** Nothing is fetched for a user who has never sent a document, since they cannot have driven. */
export function useDriverState(): UseQueryResult<DriverState> {
  const status = useMe().data?.verificationStatus ?? 'none';
  return useQuery({ ...driverQuery, enabled: status !== 'none' });
}

/** The day is in the key, so that yesterday's takings are never shown as today's. */
export function useEarnings(): UseQueryResult<DriverEarnings> {
  const today = istDate(useNow(30_000));
  return useQuery({
    queryKey: [...driverKeys.earnings, today],
    queryFn: () => api.getDriverEarnings(),
  });
}

/** The latest cash or UPI fare that nobody has marked as received. */
export function useFareToCollect(): Payment | undefined {
  const fares = useWallet().data?.toReceive.filter(
    (payment) => payment.kind === 'fare' && paymentStateOf(payment) === 'unpaid',
  );
  return fares?.sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))[0];
}

export function useFareBeingPaid(): Payment | undefined {
  const fare = useFareToCollect();
  const isRecent = fare && serverNow().getTime() - Date.parse(fare.createdAt) < COLLECTING_MS;
  return isRecent ? fare : undefined;
}
