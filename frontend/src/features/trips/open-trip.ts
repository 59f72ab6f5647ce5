import type { TripRole, TripSummary } from '@humraah/contract';
import { CommonActions } from '@react-navigation/native';

import type { Destination } from '@/router/destination';
import { navigationRef } from '@/router/navigation-ref';

/** Returns the screen on which someone in this role follows a live taxi trip or any carpool. */
export function tripScreenFor(role: TripRole, id: string): Destination {
  switch (role) {
    case 'rider':
      return { name: 'TaxiTrip', params: { tripId: id } };
    case 'driver':
      return { name: 'DriverTrip', params: { tripId: id } };
    case 'passenger':
      return { name: 'Booking', params: { bookingId: id } };
    case 'host':
      return { name: 'HostedRide', params: { rideId: id } };
  }
}

export function openTrip(trip: TripSummary): void {
  const { kind, id, role, isLive, giveUpReason } = trip;
  if (giveUpReason) return navigationRef.navigate('GivenUpTrip', { trip });
  if (kind === 'taxi' && !isLive) return navigationRef.navigate('TripDetail', { kind, id });
  openTripScreen(role, id);
}

export function openTripScreen(role: TripRole, id: string): void {
  const { name, params } = tripScreenFor(role, id);
  navigationRef.dispatch(CommonActions.navigate(name, params));
}
