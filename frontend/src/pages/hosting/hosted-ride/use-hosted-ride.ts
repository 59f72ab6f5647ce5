import type { UseQueryResult } from '@tanstack/react-query';

import { useRide, useRideBookings } from '@/api/carpool';
import type { RideWithBookings } from './ride-with-bookings';

interface HostedRideScreen extends Partial<RideWithBookings> {
  awaitedQuery: UseQueryResult;
}

/** Loads a ride and its bookings, which are sorted by boarding time. */
export function useHostedRide(rideId: string): HostedRideScreen {
  const ride = useRide(rideId);
  const bookings = useRideBookings(rideId);
  return {
    ride: ride.data,
    bookings:
      bookings.data && [...bookings.data].sort((a, b) => a.boardAt.localeCompare(b.boardAt)),
    awaitedQuery: ride.data ? bookings : ride,
  };
}
