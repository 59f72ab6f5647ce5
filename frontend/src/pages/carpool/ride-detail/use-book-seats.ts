import type { Booking, CarpoolRide } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { setBooking } from '@/api/carpool';
import { showFailure } from '@/api/describe-failure';
import { useMe } from '@/api/me';
import { useAction } from '@/api/use-action';
import type { Action } from '@/components/button';
import { device } from '@/device/current';
import { openRideSearch } from '@/features/carpool/open-carpool';
import { usePaymentChoice } from '@/features/money';
import type { PaymentPicker } from '@/features/money/use-payment-choice';
import { t } from '@/i18n';
import { navigationRef } from '@/router/navigation-ref';
import { findObstacle, type Obstacle } from './find-obstacle';
import type { BookingInput } from './use-ride-detail';

interface BookSeatsOptions {
  ride: CarpoolRide;
  input: BookingInput;
  bookingId: string | undefined;
  onFindAnother: () => void;
}

interface BookingForm {
  payment: PaymentPicker;
  obstacle: Obstacle | 'booked' | null;
  alternative: Action | null;
  isBooking: boolean;
  book: () => void;
}

/** Holds the part of the screen's state that needs the ride to have loaded. */
export function useBookSeats({
  ride,
  input,
  bookingId,
  onFindAnother,
}: BookSeatsOptions): BookingForm {
  const navigation = useNavigation();
  const me = useMe().data;
  const payment = usePaymentChoice(input.seats * ride.pricePerSeatPaise);
  const bookSeats = useAction(api.bookSeats, { onSuccess: showBooking, onError: showError });
  const obstacle = bookingId ? 'booked' : findObstacle(ride, me, input.seats);

  /** Returns the button that leads elsewhere when nothing on this screen can clear the obstacle. */
  function findAlternative(): Action | null {
    if (bookingId)
      return {
        label: t('carpool.ride.viewBooking'),
        onPress: () => navigation.navigate('Booking', { bookingId }),
      };
    if (obstacle === 'own')
      return {
        label: t('carpool.ride.manage'),
        onPress: () => navigation.navigate('HostedRide', { rideId: ride.id }),
      };
    if (obstacle === 'id_needed')
      return {
        label: t('carpool.ride.verify'),
        onPress: () => navigation.navigate('Verification'),
      };
    if (obstacle === 'full')
      return { label: t('carpool.ride.findAnother'), onPress: onFindAnother };
    return null;
  }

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

  function book(): void {
    if (!payment.isReady) return payment.open();
    bookSeats.mutate({
      id: ride.id,
      ...input,
      ...payment.choice,
      expectedAmountPaise: payment.amountPaise,
      expectedBoardAt: ride.match?.boardAt,
    });
  }

  // The socket event for the user's own booking can arrive before the reply, and must not show as
  // an obstacle.
  const alternative = bookSeats.isPending ? null : findAlternative();
  return { payment, obstacle, alternative, isBooking: bookSeats.isPending, book };
}
