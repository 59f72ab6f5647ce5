import type { SeatSwap, TaxiTrip } from '@humraah/contract';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { api } from './api';
import { notPersisted } from './query-client';
import { carpoolKeys } from './query-keys';

/** The key holds what the seat depends on, so a trip that is changed looks for one again. */
export function useSeatSwap(trip: TaxiTrip): UseQueryResult<SeatSwap> {
  const { id, stops, scheduledAt, fareEstimatePaise, paymentMethod } = trip;
  return useQuery({
    ...notPersisted,
    queryKey: [
      ...carpoolKeys.seatSwap,
      { id, stops, scheduledAt, fareEstimatePaise, paymentMethod },
    ],
    queryFn: () => api.getSeatSwap({ id }),
  });
}
