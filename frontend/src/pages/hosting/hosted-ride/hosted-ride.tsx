import type { RideStatus } from '@humraah/contract';
import type { ComponentType, ReactElement } from 'react';

import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { Cancelled } from './components/cancelled';
import { Completed } from './components/completed';
import { PassengerSheet } from './components/passenger-sheet';
import { Running } from './components/running';
import { Upcoming } from './components/upcoming';
import { useHostedRide, type StatusViewProps } from './use-hosted-ride';

const VIEWS: Record<RideStatus, ComponentType<StatusViewProps>> = {
  open: Upcoming,
  full: Upcoming,
  started: Running,
  completed: Completed,
  cancelled: Cancelled,
};

/** The ride's status alone picks the view, so the same view opens after a relaunch. */
export function HostedRidePage({ route }: ScreenProps<'HostedRide'>): ReactElement {
  const { ride, bookings, awaitedQuery, actions, openBooking, closePassenger } = useHostedRide(
    route.params.rideId,
  );
  if (!ride || !bookings) {
    return <WaitingScreen title={t('hosting.ride.title')} query={awaitedQuery} />;
  }

  const StatusView = VIEWS[ride.status];
  return (
    <>
      <StatusView key={ride.id} ride={ride} bookings={bookings} {...actions} />
      {openBooking && <PassengerSheet ride={ride} booking={openBooking} onClose={closePassenger} />}
    </>
  );
}
