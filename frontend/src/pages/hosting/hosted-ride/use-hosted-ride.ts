import type { Booking, RideStatus } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useRide, useRideBookings } from '@/api/carpool';
import type { RideWithBookings } from './ride-with-bookings';

interface RideActions {
  onEdit: () => void;
  onOpenPassenger: (booking: Booking) => void;
}

export type StatusViewProps = RideWithBookings & RideActions;

interface HostedRideScreen extends Partial<RideWithBookings> {
  awaitedQuery: UseQueryResult;
  actions: RideActions;
  /** The passenger sheet is open on this booking. */
  openBooking: Booking | undefined;
  closePassenger: () => void;
}

/** Loads a ride and its bookings, which are sorted by boarding time. */
export function useHostedRide(rideId: string): HostedRideScreen {
  const navigation = useNavigation();
  const ride = useRide(rideId);
  const bookings = useRideBookings(rideId);
  const [opened, setOpened] = useState<{ bookingId: string; stage?: RideStatus }>();
  // The passenger sheet closes when the ride starts or ends, but not when its last seat is taken.
  const stage = ride.data?.status === 'full' ? 'open' : ride.data?.status;
  const openId = opened?.stage === stage ? opened?.bookingId : undefined;

  return {
    ride: ride.data,
    bookings:
      bookings.data && [...bookings.data].sort((a, b) => a.boardAt.localeCompare(b.boardAt)),
    awaitedQuery: ride.data ? bookings : ride,
    actions: {
      onEdit: () => navigation.navigate('OfferRide', { rideId }),
      onOpenPassenger: ({ id }) => setOpened({ bookingId: id, stage }),
    },
    openBooking: bookings.data?.find(({ id }) => id === openId),
    closePassenger: () => setOpened(undefined),
  };
}
