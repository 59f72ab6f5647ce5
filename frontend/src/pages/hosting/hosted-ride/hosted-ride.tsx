import type { RideStatus } from '@humraah/contract';
import type { ComponentType, ReactElement } from 'react';

import { useRide, useRideBookings } from '@/api/carpool';
import { WaitingScreen } from '@/features/server-data/waiting-screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/router/routes';
import { Cancelled } from './components/cancelled';
import { Completed } from './components/completed';
import { Running } from './components/running';
import { Upcoming } from './components/upcoming';
import type { RideWithBookings } from './ride-with-bookings';

const VIEWS: Record<RideStatus, ComponentType<RideWithBookings>> = {
  open: Upcoming,
  full: Upcoming,
  started: Running,
  completed: Completed,
  cancelled: Cancelled,
};

/** The ride's status alone picks the view, so the same view opens after a relaunch. */
export function HostedRidePage({ route }: ScreenProps<'HostedRide'>): ReactElement {
  const ride = useRide(route.params.rideId);
  const bookings = useRideBookings(route.params.rideId);
  if (!ride.data || !bookings.data) {
    return <WaitingScreen title={t('hosting.ride.title')} query={ride.data ? bookings : ride} />;
  }

  const StatusView = VIEWS[ride.data.status];
  const inBoardingOrder = [...bookings.data].sort((a, b) => a.boardAt.localeCompare(b.boardAt));
  return <StatusView key={ride.data.id} ride={ride.data} bookings={inBoardingOrder} />;
}
