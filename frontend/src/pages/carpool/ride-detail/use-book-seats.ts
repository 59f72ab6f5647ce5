import type { Booking, CarpoolRide, SeatRequest } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { setBooking } from '@/api/carpool';
import { showFailure } from '@/api/describe-failure';
import { useMe } from '@/api/me';
import { useAction } from '@/api/use-action';
import type { Action } from '@/components/button';
import { device } from '@/device/current';
import { openRideSearch } from '@/features/carpool/open-carpool';
import type { PaymentPicker } from '@/features/money/use-payment-choice';
import { t } from '@/i18n';
import { navigationRef } from '@/router/navigation-ref';
import { forgetSeatPayment } from '@/store/seat-payment-store';
import { findObstacle, type Obstacle } from './find-obstacle';
import type { BookingInput } from './use-ride-detail';
import { useSeatPaymentPicker } from './use-seat-payment-picker';

interface BookSeatsOptions {
  ride: CarpoolRide;
  input: BookingInput;
  ownBooking: Booking | undefined;
  onFindAnother: () => void;
}

/** The passenger is asked again when the host has changed the route or the time meanwhile. */
export interface ChangeQuestion {
  message: string;
  /** The passenger first saw this boarding time. */
  seenBoardAt: string | undefined;
  onConfirm: () => void;
  onCancel: () => void;
}

interface BookingForm {
  payment: PaymentPicker;
  obstacle: Obstacle | 'booked' | 'rejected' | null;
  alternative: Action | null;
  isBooking: boolean;
  book: () => void;
  changeQuestion: ChangeQuestion | null;
}

/** Holds the part of the screen's state that needs the ride to have loaded. */
export function useBookSeats({
  ride,
  input,
  ownBooking,
  onFindAnother,
}: BookSeatsOptions): BookingForm {
  const navigation = useNavigation();
  const me = useMe().data;
  const payment = useSeatPaymentPicker(ride, input.seats);
  // A refetch can change the ride unnoticed, so it is booked as the passenger first saw it.
  const [seenRide, setSeenRide] = useState(ride);
  const bookSeats = useAction(api.bookSeats, { onSuccess: showBooking, onError: showError });
  const ownObstacle = ownBooking?.endedAt ? 'rejected' : 'booked';
  const obstacle = ownBooking ? ownObstacle : findObstacle(ride, me, input.seats);

  /** Returns the button that leads elsewhere when nothing on this screen can clear the obstacle. */
  function findAlternative(): Action | null {
    if (ownBooking && obstacle === 'booked')
      return {
        label: t('carpool.ride.viewBooking'),
        onPress: () => navigation.navigate('Booking', { bookingId: ownBooking.id }),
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
    if (obstacle === 'full' || obstacle === 'rejected')
      return { label: t('carpool.ride.findAnother'), onPress: onFindAnother };
    return null;
  }

  function showBooking(booking: Booking): void {
    setBooking(booking, ride);
    forgetSeatPayment();
    device().haptics.play('success');
    // The way back from the booking must not lead into the finished search or a taxi's quote.
    openRideSearch({});
    navigationRef.navigate('Booking', { bookingId: booking.id });
  }

  function showError(error: Error): void {
    // The ride is refetched, and the screen then says what the host changed.
    if (!isRefusal(error, 'price_changed', 'route_changed', 'time_changed')) showFailure(error);
  }

  function book(seen: CarpoolRide): void {
    if (!payment.isReady) return payment.open();
    bookSeats.mutate({
      id: ride.id,
      ...input,
      ...payment.choice,
      ...toExpectedMatch(seen),
      expectedAmountPaise: payment.amountPaise,
    });
  }

  function findChangeQuestion(): ChangeQuestion | null {
    if (!isRefusal(bookSeats.error, 'route_changed', 'time_changed')) return null;
    return {
      message: bookSeats.error.message,
      seenBoardAt: seenRide.match?.boardAt,
      onConfirm() {
        setSeenRide(ride);
        bookSeats.reset();
        book(ride);
      },
      onCancel: bookSeats.reset,
    };
  }

  // The socket event for the user's own booking can arrive before the reply, and must not show as
  // an obstacle.
  const alternative = bookSeats.isPending ? null : findAlternative();
  return {
    payment,
    obstacle,
    alternative,
    isBooking: bookSeats.isPending,
    book: () => book(seenRide),
    changeQuestion: findChangeQuestion(),
  };
}

function toExpectedMatch({
  match,
  stops,
}: CarpoolRide): Pick<SeatRequest, 'expectedBoardAt' | 'expectedEnds'> {
  const dropStop = match && stops[match.dropIdx];
  if (!match || !dropStop) return {};
  const { boardAt, boardingPoint } = match;
  return { expectedBoardAt: boardAt, expectedEnds: { boardingPoint, dropStop } };
}
