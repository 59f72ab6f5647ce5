import type { TaxiTrip } from '@humraah/contract';

import { useRules } from '@/api/config';
import { useIsOnline } from '@/api/connection';
import { useSilenceS } from '@/api/tracking';
import { useNow } from '@/hooks/use-now';

/** Whether the driver's phone has gone quiet during the ride. */
export function useIsCarSilent(trip: TaxiTrip): boolean {
  const { silentAfterS } = useRules().tracking;
  const riddenS = (useNow(1000).getTime() - Date.parse(trip.startedAt ?? trip.createdAt)) / 1000;
  const silenceS = Math.min(useSilenceS(trip.id) ?? riddenS, riddenS);
  // With no signal of our own, the silence says nothing about the driver.
  return useIsOnline() && silenceS >= silentAfterS;
}
