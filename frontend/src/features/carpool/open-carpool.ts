import type { MatchedRide } from '@humraah/contract';
import { StackActions } from '@react-navigation/native';

import { setMatchedRide, type Journey, type RideSearch } from '@/api/carpool';
import { navigationRef } from '@/router/navigation-ref';

export function openRide(ride: MatchedRide, { origin, destination }: Journey, seats = 1): void {
  setMatchedRide(ride, { origin, destination });
  navigationRef.navigate('RideDetail', { rideId: ride.id, origin, destination, seats });
}

/** Goes back to the Carpool tab with this search, which defaults to today and one seat. */
export function openRideSearch(search: Partial<RideSearch>): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', { screen: 'Carpool', params: search }));
}
