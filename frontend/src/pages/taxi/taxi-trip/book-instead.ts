import type { TaxiTrip, VehicleClass } from '@humraah/contract';
import { StackActions } from '@react-navigation/native';

import { openQuote } from '@/features/taxi/open-quote';
import { navigationRef } from '@/router/navigation-ref';

/** Leaves a trip that came to nothing for a fresh quote of the same stops. */
export function bookInstead(trip: TaxiTrip, vehicleClass: VehicleClass = trip.vehicleClass): void {
  const { stops, pickupNote, paymentMethod, cardId } = trip;
  navigationRef.dispatch(StackActions.popTo('Tabs'));
  openQuote({ stops, pickupNote, vehicleClass, payment: { paymentMethod, cardId } });
}
