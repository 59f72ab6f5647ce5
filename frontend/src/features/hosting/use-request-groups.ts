import type { Booking } from '@humraah/contract';

import { useSeatRequests } from '@/api/hosting';
import { groupBookings, type BookingGroup } from './bookings';

/** Lists the open requests of each passenger who has asked for more than one of the host's rides. */
export function useRequestGroups(): BookingGroup[] {
  const requests = useSeatRequests().data ?? [];
  return groupBookings(requests, ({ passengerId }) => passengerId).filter(
    ({ length }) => length > 1,
  );
}

export function findGroupOf(groups: BookingGroup[], booking: Booking): BookingGroup | undefined {
  return groups.find((group) => group.some(({ id }) => id === booking.id));
}
