import type { CarpoolRide } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { Button, Notice, Screen, Text } from '@/components';
import type { Action } from '@/components/button';
import { HostCard } from '@/features/carpool/host-card';
import { describeRestOfRide } from '@/features/carpool/leg';
import { RouteCard } from '@/features/carpool/route-card';
import { usePaymentChoice } from '@/features/money';
import { t } from '@/i18n';
import { findObstacle } from '../find-obstacle';
import { useBookSeats } from '../use-book-seats';
import type { BookingInput } from '../use-ride-detail';
import { BookingControls } from './booking-controls';
import { JourneyChooser } from './journey-chooser';
import { PriceCard } from './price-card';

interface RideOnOfferProps {
  ride: CarpoolRide;
  input: BookingInput;
  bookingId: string | undefined;
  onChange: (changes: Partial<BookingInput>) => void;
  onFindAnother: () => void;
  onRefresh: () => unknown;
}

export function RideOnOffer({
  ride,
  input,
  bookingId,
  onChange,
  onFindAnother,
  onRefresh,
}: RideOnOfferProps): ReactElement {
  const navigation = useNavigation();
  const me = useMe().data;
  const payment = usePaymentChoice(input.seats * ride.pricePerSeatPaise);
  const booking = useBookSeats(ride);
  const obstacle = bookingId ? 'booked' : findObstacle(ride, me, input.seats);
  const restOfRide = ride.match && describeRestOfRide(ride, ride.match);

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

  function book(): void {
    if (!payment.isReady) return payment.open();
    booking.mutate({
      id: ride.id,
      ...input,
      ...payment.choice,
      expectedAmountPaise: payment.amountPaise,
      expectedBoardAt: ride.match?.boardAt,
    });
  }

  // The socket event for the user's own booking can arrive before the reply, and must not show as
  // an obstacle.
  const alternative = booking.isPending ? null : findAlternative();
  return (
    <Screen
      title={t('carpool.ride.title')}
      onRefresh={onRefresh}
      footer={
        <>
          {obstacle && !booking.isPending && (
            <Notice
              tone={alternative ? 'info' : 'warning'}
              message={t(`carpool.ride.obstacle.${obstacle}`)}
            />
          )}
          {alternative ? (
            <Button {...alternative} />
          ) : (
            <BookingControls
              ride={ride}
              seats={input.seats}
              isBooking={booking.isPending}
              onBook={book}
              payment={payment}
              disabled={obstacle !== null}
              onChangeSeats={(seats) => onChange({ seats })}
            />
          )}
        </>
      }
    >
      <RouteCard ride={ride} leg={ride.match}>
        {restOfRide ? <Text variant="caption">{restOfRide}</Text> : null}
        {!alternative && <JourneyChooser ride={ride} journey={input} onChange={onChange} />}
      </RouteCard>
      <HostCard ride={ride} />
      {!bookingId && (
        <PriceCard ride={ride} seats={input.seats} paymentMethod={payment.choice.paymentMethod} />
      )}
    </Screen>
  );
}
