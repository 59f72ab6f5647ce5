import { useEffect } from 'react';

import { useIsAppInFront } from '@/api/connection';
import { device } from '@/device/current';
import { clearOfferFromTray } from '@/features/tracking/engine/receive-offer';

/** Rings and vibrates for an offer. In the background, the offer's notification does the ringing. */
export function useRinging(isUnanswered: boolean): void {
  const isAppInFront = useIsAppInFront();

  useEffect(
    () => (isUnanswered ? device().haptics.startOfferVibration() : undefined),
    [isUnanswered],
  );

  useEffect(() => {
    if (!isUnanswered || !isAppInFront) return undefined;
    void clearOfferFromTray();
    return device().startOfferRing();
  }, [isUnanswered, isAppInFront]);
}
