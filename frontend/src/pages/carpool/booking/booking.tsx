import type { Booking } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useBooking, useRide, type Journey } from '@/api/carpool';
import { Screen, SkeletonList } from '@/components';
import { QueryView } from '@/features/server-data/query-view';
import { t } from '@/i18n';
import { HandOver } from '@/router/hand-over';
import type { ScreenProps } from '@/router/routes';
import { Completed } from './components/completed';
import { EndedEarly } from './components/ended-early';
import { Live } from './components/live';
import { Upcoming } from './components/upcoming';

export function BookingPage({ route }: ScreenProps<'Booking'>): ReactElement {
  const query = useBooking(route.params.bookingId);
  const booking = query.data;

  if (!booking) return <Loading query={query} />;
  if (booking.journey) return <BookingStage booking={booking} journey={booking.journey} />;

  // Only the passenger is sent the journey. A host sees their bookings on the ride's own screen.
  return (
    <Screen title={t('carpool.booking.title')}>
      <HandOver to={{ name: 'HostedRide', params: { rideId: booking.rideId } }} />
    </Screen>
  );
}

function BookingStage({ booking, journey }: { booking: Booking; journey: Journey }): ReactElement {
  const query = useRide(booking.rideId);
  const ride = query.data;
  if (!ride) return <Loading query={query} />;

  if (booking.reason)
    return <EndedEarly booking={booking} ride={ride} journey={journey} reason={booking.reason} />;
  if (booking.status === 'completed')
    return <Completed booking={booking} ride={ride} journey={journey} />;
  if (booking.status === 'confirmed' && ride.startedAt)
    return <Live booking={booking} ride={ride} />;
  return <Upcoming booking={booking} ride={ride} />;
}

function Loading({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <Screen title={t('carpool.booking.title')}>
      <QueryView query={query}>{() => <SkeletonList />}</QueryView>
    </Screen>
  );
}
