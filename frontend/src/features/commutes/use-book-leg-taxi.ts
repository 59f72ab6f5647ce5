import type { Commute } from '@humraah/contract';
import type { UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { device } from '@/device/current';
import { openTripScreen } from '@/features/trips/open-trip';

/** Books a Mini for a leg, and opens that trip. */
export function useBookLegTaxi(
  legId: string,
  onBooked?: () => void,
): UseMutationResult<Commute, Error, void> {
  return useAction(() => api.bookLegTaxi({ id: legId }), {
    onSuccess: ({ legs }) => {
      const tripId = legs.find(({ id }) => id === legId)?.taxiTripId;
      device().haptics.play('success');
      onBooked?.();
      if (tripId) openTripScreen('rider', tripId);
    },
  });
}
