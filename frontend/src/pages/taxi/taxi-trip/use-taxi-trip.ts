import type { TaxiStatus, TaxiTrip, VehicleClass } from '@humraah/contract';
import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { api } from '@/api/api';
import { useTaxiTrip } from '@/api/taxi';
import { useAction } from '@/api/use-action';
import { openQuoteLike, openQuoteToChange } from '@/features/taxi/open-quote';
import { navigationRef } from '@/router/navigation-ref';
import type { ScreenProps } from '@/router/routes';
import type { BookingDraft } from '@/store/booking-store';

const CANCELLABLE: TaxiStatus[] = ['scheduled', 'requested', 'assigned', 'arriving'];

export interface TaxiTripState {
  query: UseQueryResult<TaxiTrip>;
  isCancelling: boolean;
  askToCancel: () => void;
  stopCancelling: () => void;
  isSwitchingClass: boolean;
  /** Cancels the search for a driver, and opens a quote in another class. */
  switchClass: (vehicleClass: VehicleClass) => void;
  /** Leaves this trip for a new quote with the same stops and choices. */
  bookAgain: (vehicleClass?: VehicleClass) => void;
  /** Does the same without asking for a woman driver. */
  bookAnyDriver: () => void;
  changeScheduled: () => void;
  close: () => void;
}

export function useTaxiTripPage(id: string): TaxiTripState {
  const navigation = useNavigation<ScreenProps<'TaxiTrip'>['navigation']>();
  const query = useTaxiTrip(id);
  const trip = query.data;
  const [wantsToCancel, setWantsToCancel] = useState(false);

  // The receipt waits for focus, so that it does not interrupt a rider who is in the chat.
  const shouldOpenReceipt = useIsFocused() && trip?.status === 'completed';
  useEffect(() => {
    if (shouldOpenReceipt) navigation.replace('Receipt', { tripId: id });
  }, [shouldOpenReceipt, navigation, id]);

  // A search that keeps going does so as a new trip, which takes this one's place on the screen.
  const rebookedAsId = trip?.rebookedAsId;
  useEffect(() => {
    if (rebookedAsId) navigation.setParams({ tripId: rebookedAsId });
  }, [rebookedAsId, navigation]);

  function bookAgain(otherClass?: VehicleClass, changes?: Partial<BookingDraft>): void {
    if (!trip) return;
    navigationRef.dispatch(StackActions.popTo('Tabs'));
    openQuoteLike(trip, { vehicleClass: otherClass ?? trip.vehicleClass, ...changes });
  }

  const switchClass = useAction<VehicleClass>(
    () => api.cancelTaxiTrip({ id, reason: 'wait_too_long', acceptedFeePaise: 0 }),
    { onSuccess: (_, other) => bookAgain(other) },
  );

  return {
    query,
    isCancelling: wantsToCancel && trip !== undefined && CANCELLABLE.includes(trip.status),
    askToCancel: () => setWantsToCancel(true),
    stopCancelling: () => setWantsToCancel(false),
    isSwitchingClass: switchClass.isPending,
    switchClass: switchClass.mutate,
    bookAgain,
    bookAnyDriver: () => bookAgain(undefined, { womanDriver: false }),
    changeScheduled: () => trip && openQuoteToChange(trip),
    close: () => navigation.goBack(),
  };
}
