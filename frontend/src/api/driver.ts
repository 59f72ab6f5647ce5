import {
  billKeyOf,
  istDate,
  paymentStateOf,
  sumPaise,
  type Demand,
  type DriverEarnings,
  type DriverState,
  type EarningsWeek,
  type LatLon,
  type OfferRoutes,
  type Payment,
} from '@humraah/contract';
import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { serverNow } from '@/clock/server-clock';
import { useNow } from '@/hooks/use-now';
import { api } from './api';
import { useMe } from './me';
import { useWallet } from './money';
import { notPersisted } from './query-client';
import { driverKeys } from './query-keys';

/** For this long after a trip, its rider may still be at the car, waiting to pay. */
const COLLECTING_MS = 10 * 60_000;
const DEMAND_REFRESH_MS = 2 * 60_000;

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

export function useEarningsWeek(monday: string): UseQueryResult<EarningsWeek> {
  return useQuery({
    queryKey: [...driverKeys.earnings, 'week', monday],
    queryFn: () => api.getEarningsWeek({ date: monday }),
  });
}

export function useDemand(position: LatLon | null, isWanted: boolean): UseQueryResult<Demand[]> {
  // The reply reaches 20 km, so a rough position does, and saves a call for each move of the car.
  const near = position && { lat: roundDegrees(position.lat), lon: roundDegrees(position.lon) };
  return useQuery({
    ...notPersisted,
    queryKey: [...driverKeys.demand, near],
    queryFn: near ? async () => (await api.listDemand(near)).items : skipToken,
    enabled: isWanted,
    staleTime: DEMAND_REFRESH_MS,
    refetchInterval: DEMAND_REFRESH_MS,
    placeholderData: keepPreviousData,
  });
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * 20) / 20;
}

export function useOfferRoutes(tripId: string): OfferRoutes | undefined {
  return useQuery({
    ...notPersisted,
    queryKey: [...driverKeys.offerRoutes, tripId],
    queryFn: () => api.getOfferRoutes({ id: tripId }),
  }).data;
}

/** The latest cash or UPI fare that nobody has marked as received, with its whole bill's amount. */
export function useFareToCollect(): Payment | undefined {
  const toReceive = useWallet().data?.toReceive ?? [];
  const [fare] = toReceive
    .filter((payment) => payment.kind === 'fare' && paymentStateOf(payment) === 'unpaid')
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
  if (!fare) return undefined;
  const bill = toReceive.filter((payment) => billKeyOf(payment) === billKeyOf(fare));
  return { ...fare, amountPaise: sumPaise(bill) };
}

export function useFareBeingPaid(): Payment | undefined {
  const fare = useFareToCollect();
  const isRecent = fare && serverNow().getTime() - Date.parse(fare.createdAt) < COLLECTING_MS;
  return isRecent ? fare : undefined;
}
