import type { TaxiOrder, TaxiTrip } from '@humraah/contract';
import { StackActions } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { showFailure } from '@/api/describe-failure';
import { setTaxiTrip } from '@/api/taxi';
import { useAction } from '@/api/use-action';
import { device } from '@/device/current';
import { navigationRef } from '@/router/navigation-ref';
import { useBookingDraft } from '@/store/booking-store';

/** Books an order, or moves the scheduled trip that the draft is changing to it. */
export function useBookTaxi(
  onQuoteExpired: () => void,
): UseMutationResult<TaxiTrip, Error, TaxiOrder> {
  const changingId = useBookingDraft((draft) => draft.changingId);

  function explain(error: Error): void {
    if (isRefusal(error, 'quote_expired')) onQuoteExpired();
    else showFailure(error);
  }

  return useAction(
    (order: TaxiOrder) =>
      changingId ? api.changeTaxiTrip({ ...order, id: changingId }) : api.bookTaxi(order),
    { onSuccess: showBookedTrip, onError: explain },
  );
}

function showBookedTrip(trip: TaxiTrip): void {
  setTaxiTrip(trip);
  device().haptics.play('success');
  // The way back from the trip must not lead into its finished booking.
  navigationRef.dispatch(StackActions.popTo('Tabs'));
  navigationRef.navigate('TaxiTrip', { tripId: trip.id });
}
