import type { Place, TaxiOrder, TaxiTrip } from '@humraah/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { useRules } from '@/api/config';
import { useIsOnline } from '@/api/connection';
import { showFailure } from '@/api/describe-failure';
import { setTaxiTrip } from '@/api/taxi';
import { useAction } from '@/api/use-action';
import { device } from '@/device/current';
import { usePaymentChoice } from '@/features/money';
import { navigationRef } from '@/router/navigation-ref';
import type { ScreenProps } from '@/router/routes';
import { editDraft, useBookingDraft, type BookingDraft } from '@/store/booking-store';
import { useFreshQuote, type FreshQuote } from './use-fresh-quote';

export interface QuoteState extends Omit<FreshQuote, 'renew'> {
  draft: BookingDraft;
  farePaise: number;
  duesPaise: number;
  owesTooMuch: boolean;
  payment: ReturnType<typeof usePaymentChoice>;
  isOnline: boolean;
  isBooking: boolean;
  editDraft: (changes: Partial<BookingDraft>) => void;
  editRoute: () => void;
  book: () => void;
}

export function useQuotePage(stops: Place[]): QuoteState {
  const navigation = useNavigation<ScreenProps<'Quote'>['navigation']>();
  const isOnline = useIsOnline();
  const { maxDuesPaise } = useRules().wallet;
  const draft = useBookingDraft();
  const { scheduledAt, vehicleClass, pickupNote } = draft;
  const { query, quote, wasRenewed, renew } = useFreshQuote(stops, scheduledAt);
  const farePaise =
    quote?.fares.find((fare) => fare.vehicleClass === vehicleClass)?.fareEstimatePaise ?? 0;
  const duesPaise = quote?.duesPaise ?? 0;
  const payment = usePaymentChoice(farePaise, draft.payment ?? undefined, duesPaise);
  const booking = useBookTaxi(renew);

  function book(): void {
    if (!quote) return;
    if (!payment.isReady) return payment.open();
    booking.mutate({ quoteId: quote.id, vehicleClass, pickupNote, ...payment.choice });
  }

  return {
    query,
    quote,
    wasRenewed,
    draft,
    farePaise,
    duesPaise,
    owesTooMuch: duesPaise > maxDuesPaise,
    payment,
    isOnline,
    isBooking: booking.isPending,
    editDraft,
    editRoute: () => navigation.popTo('PlaceSearch'),
    book,
  };
}

/** Books a new trip or, if the draft came from a scheduled trip, saves the changes to that trip. */
function useBookTaxi(onQuoteExpired: () => void): UseMutationResult<TaxiTrip, Error, TaxiOrder> {
  const changingId = useBookingDraft((draft) => draft.changingId);

  function handleError(error: Error): void {
    if (isRefusal(error, 'quote_expired')) onQuoteExpired();
    else showFailure(error);
  }

  return useAction(
    (order: TaxiOrder) =>
      changingId ? api.changeTaxiTrip({ ...order, id: changingId }) : api.bookTaxi(order),
    { onSuccess: showBookedTrip, onError: handleError },
  );
}

function showBookedTrip(trip: TaxiTrip): void {
  setTaxiTrip(trip);
  device().haptics.play('success');
  // The booking screens are removed first, so that Back from the trip goes to the tabs.
  navigationRef.dispatch(StackActions.popTo('Tabs'));
  navigationRef.navigate('TaxiTrip', { tripId: trip.id });
}
