import type { ReactElement } from 'react';

import { Screen } from '@/components';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import { HandOver } from '@/router/hand-over';
import type { ScreenProps } from '@/router/routes';
import { Completed } from './components/completed';
import { EndedEarly } from './components/ended-early';
import { Live } from './components/live';
import { Upcoming } from './components/upcoming';
import { useBookingPage } from './use-booking';

export function BookingPage({ route }: ScreenProps<'Booking'>): ReactElement {
  const { booking, ride, awaitedQuery, detailsSheet } = useBookingPage(route.params.bookingId);
  const title = t('carpool.booking.title');

  // Only the passenger is sent the journey. A host sees their bookings on the ride's own screen.
  if (booking && !booking.journey) {
    return (
      <Screen title={title}>
        <HandOver to={{ name: 'HostedRide', params: { rideId: booking.rideId } }} />
      </Screen>
    );
  }
  if (!booking?.journey || !ride) return <WaitingScreen title={title} query={awaitedQuery} />;

  const { journey, reason, status } = booking;
  if (reason) return <EndedEarly booking={booking} ride={ride} journey={journey} reason={reason} />;
  if (status === 'completed') return <Completed booking={booking} ride={ride} journey={journey} />;
  if (status === 'confirmed' && ride.startedAt) {
    return <Live booking={booking} ride={ride} detailsSheet={detailsSheet} />;
  }
  return <Upcoming booking={booking} ride={ride} />;
}
