import type { Booking, CarpoolRide, InputOf } from '@humraah/contract';
import type { UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { setBooking } from '@/api/carpool';
import { showFailure } from '@/api/describe-failure';
import { useAction } from '@/api/use-action';
import { openRideSearch } from '@/features/carpool/open-carpool';
import { device } from '@/device/current';
import { navigationRef } from '@/router/navigation-ref';

export function useBookSeats(
  ride: CarpoolRide,
): UseMutationResult<Booking, Error, InputOf<'bookSeats'>> {
  function showBooking(booking: Booking): void {
    setBooking(booking, ride);
    device().haptics.play('success');
    // The way back from the booking must not lead into the finished search or a taxi's quote.
    openRideSearch({});
    navigationRef.navigate('Booking', { bookingId: booking.id });
  }

  function showError(error: Error): void {
    // The ride is refetched, and its footer then shows the old price and the new.
    if (!isRefusal(error, 'price_changed')) showFailure(error);
  }

  return useAction(api.bookSeats, { onSuccess: showBooking, onError: showError });
}
