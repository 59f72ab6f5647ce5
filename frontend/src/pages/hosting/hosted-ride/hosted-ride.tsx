import type { RideStatus } from '@humraah/contract';
import type { ComponentType, ReactElement } from 'react';

import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { Cancelled } from './components/cancelled';
import { Completed } from './components/completed';
import { Running } from './components/running';
import { Upcoming } from './components/upcoming';
import type { RideWithBookings } from './ride-with-bookings';
import { useHostedRide } from './use-hosted-ride';

const VIEWS: Record<RideStatus, ComponentType<RideWithBookings>> = {
  open: Upcoming,
  full: Upcoming,
  started: Running,
  completed: Completed,
  cancelled: Cancelled,
};

/** The ride's status alone picks the view, so the same view opens after a relaunch. */
export function HostedRidePage({ route }: ScreenProps<'HostedRide'>): ReactElement {
  const { ride, bookings, awaitedQuery } = useHostedRide(route.params.rideId);
  if (!ride || !bookings) {
    return <WaitingScreen title={t('hosting.ride.title')} query={awaitedQuery} />;
  }

  const StatusView = VIEWS[ride.status];
  return <StatusView key={ride.id} ride={ride} bookings={bookings} />;
}
