import type { TaxiTrip } from '@humraah/contract';

import { useRules } from '@/api/config';
import { useIsOnline } from '@/api/connection';
import { useSilenceS } from '@/api/tracking';
import { useNow } from '@/hooks/use-now';

/** Tells whether the driver's phone has stopped sending positions during the ride. */
export function useIsCarSilent(trip: TaxiTrip): boolean {
  const { silentAfterS } = useRules().tracking;
  const riddenS = (useNow(1000).getTime() - Date.parse(trip.startedAt ?? trip.createdAt)) / 1000;
  const silenceS = Math.min(useSilenceS(trip.id) ?? riddenS, riddenS);
  // While the rider's own phone is offline, missing positions say nothing about the driver.
  return useIsOnline() && silenceS >= silentAfterS;
}
