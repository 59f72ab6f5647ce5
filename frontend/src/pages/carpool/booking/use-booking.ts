import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useBooking, useRide } from '@/api/carpool';
import type { BookedRide } from './booked-ride';

/** During the ride, the payment and the stop times are shown in a sheet over the map. */
export interface DetailsSheet {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

interface BookingScreen extends Partial<BookedRide> {
  awaitedQuery: UseQueryResult;
  detailsSheet: DetailsSheet;
}

/** Loads a booking, and then the ride that it is on. */
export function useBookingPage(bookingId: string): BookingScreen {
  const booking = useBooking(bookingId);
  const ride = useRide(booking.data?.rideId);
  const [showsDetails, setShowsDetails] = useState(false);
  return {
    booking: booking.data,
    ride: ride.data,
    awaitedQuery: booking.data ? ride : booking,
    detailsSheet: {
      isOpen: showsDetails,
      open: () => setShowsDetails(true),
      close: () => setShowsDetails(false),
    },
  };
}
