import type { RideCheck } from '@humraah/contract';
import { useQuery } from '@tanstack/react-query';

import { api } from './api';
import { notPersisted, retriedUntilAnswered } from './query-client';
import { rideCheckKeys } from './query-keys';

export function useOpenRideCheck(): RideCheck | null {
  const open = useQuery({
    queryKey: rideCheckKeys.open,
    queryFn: () => api.getOpenRideCheck(),
    ...notPersisted,
    ...retriedUntilAnswered,
  });
  return open.data?.check ?? null;
}
