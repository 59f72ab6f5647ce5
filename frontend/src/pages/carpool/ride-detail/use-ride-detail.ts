import { istDate, type Booking, type CarpoolRide } from '@humraah/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { isRefusal } from '@/api/api-error';
import { useRide, useRideAlerts, useRideBookings, type Journey } from '@/api/carpool';
import { openRideSearch } from '@/features/carpool/open-carpool';
import { useNow } from '@/hooks/use-now';
import type { ScreenProps } from '@/router/routes';
import { useSession } from '@/store/session-store';
import { isYetToLeave } from './find-obstacle';

/** The passenger chooses a journey and a number of seats. */
export interface BookingInput extends Journey {
  seats: number;
}

interface RideDetail {
  query: UseQueryResult<CarpoolRide>;
  /** This is undefined for a moment when the ride was opened from a link. */
  input: BookingInput | undefined;
  /** This is set when the user has a live booking on the ride, or one that its host rejected. */
  booking: Booking | undefined;
  isGone: boolean;
  findAnother: () => void;
}

export function useRideDetail({ navigation, route }: ScreenProps<'RideDetail'>): RideDetail {
  const { rideId, origin, destination, seats = 1 } = route.params;
  const input = origin && destination && { origin, destination, seats };
  const userId = useSession((session) => session.userId);
  const now = useNow(30_000);
  const query = useRide(rideId, input);
  const ride = query.data;
  const alerts = useRideAlerts(rideId);
  const booking = useRideBookings(rideId)
    .data?.filter(({ passengerId }) => passengerId === userId)
    .filter(({ endedAt, reason }) => !endedAt || reason === 'host_rejected')
    .at(-1);

  // A link names no journey, so it is taken from a matching ride alert, or else is the whole ride.
  const needsJourney = !input && !alerts.isFetching;
  const alert = alerts.data?.[0];
  useEffect(() => {
    if (!needsJourney || !ride) return;
    navigation.setParams({
      origin: alert?.origin ?? ride.stops[0],
      destination: alert?.destination ?? ride.stops.at(-1),
      seats: alert?.seats,
    });
  }, [needsJourney, ride, alert, navigation]);

  const isRefused = isRefusal(query.error, 'ride_gone') || isRefusal(query.error, 'not_found');
  const isOver = ride !== undefined && !isYetToLeave(ride, now) && !ride.hosting && !booking;
  const findAnother = (): void =>
    openRideSearch({ ...input, date: ride && istDate(new Date(ride.departAt)) });
  return { query, input, booking, isGone: isRefused || isOver, findAnother };
}
