import type { PaymentChoice, Place, TaxiOrder, TaxiTrip, TripSummary } from '@humraah/contract';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { useRules } from '@/api/config';
import { useIsOnline } from '@/api/connection';
import { showFailure } from '@/api/describe-failure';
import { useIsWoman } from '@/api/me';
import { setTaxiTrip } from '@/api/taxi';
import { useTrips } from '@/api/trips';
import { useAction } from '@/api/use-action';
import { serverNow } from '@/clock/server-clock';
import { device } from '@/device/current';
import { usePaymentChoice } from '@/features/money';
import { useSavedPickupNote } from '@/features/places/use-saved-pickup-note';
import { isOwnJourney } from '@/features/trips/own-journey';
import { navigationRef } from '@/router/navigation-ref';
import type { ScreenProps } from '@/router/routes';
import { editDraft, finishDraft, useBookingDraft, type BookingDraft } from '@/store/booking-store';
import { findClash } from './find-clash';
import { useFreshQuote, type FreshQuote } from './use-fresh-quote';

export interface QuoteState extends Omit<FreshQuote, 'renew'> {
  draft: BookingDraft;
  pickupNote: string;
  farePaise: number;
  /** The trip will collect these dues. A guest's trip collects none of `owedPaise`. */
  duesPaise: number;
  owedPaise: number;
  owesTooMuch: boolean;
  canAskForWoman: boolean;
  payment: ReturnType<typeof usePaymentChoice>;
  isOnline: boolean;
  isBooking: boolean;
  /** This is set while the rider is asked whether to book over another trip of theirs. */
  clash: TripSummary | undefined;
  /** The trip that was being changed is no longer scheduled, so the changes were not saved. */
  isTooLateToChange: boolean;
  editDraft: (changes: Partial<BookingDraft>) => void;
  editRoute: () => void;
  editPickup: () => void;
  book: () => void;
  bookDespiteClash: () => void;
  closeClash: () => void;
  openUnchangedTrip: () => void;
}

export function useQuotePage(stops: Place[]): QuoteState {
  const navigation = useNavigation<ScreenProps<'Quote'>['navigation']>();
  const isOnline = useIsOnline();
  const canAskForWoman = useIsWoman();
  const { maxDuesPaise } = useRules().wallet;
  const draft = useBookingDraft();
  const { scheduledAt, vehicleClass, womanDriver, waitS, guest, keepSearching, changingId } = draft;
  const savedNote = useSavedPickupNote(stops[0]);
  const pickupNote = draft.pickupNote ?? savedNote;
  const { query, quote, wasRenewed, renew } = useFreshQuote({ stops, scheduledAt, waitS });
  const farePaise =
    quote?.fares.find((fare) => fare.vehicleClass === vehicleClass)?.fareEstimatePaise ?? 0;
  const owedPaise = quote?.duesPaise ?? 0;
  const duesPaise = guest ? 0 : owedPaise;
  const payment = usePaymentChoice(farePaise, draft.payment ?? undefined, duesPaise, choosePayment);
  const booking = useBookTaxi(renew);
  const upcoming = useTrips({ when: 'upcoming' }).data ?? [];
  const [clash, setClash] = useState<TripSummary>();

  function book(): void {
    if (!quote) return;
    if (!payment.isReady) return payment.open();
    const otherTrips = upcoming.filter(({ id }) => id !== changingId).filter(isOwnJourney);
    const found = !guest && findClash(quote, otherTrips, serverNow());
    if (found) setClash(found);
    else sendOrder();
  }

  function sendOrder(): void {
    setClash(undefined);
    const choices = { vehicleClass, womanDriver, pickupNote, guest, keepSearching };
    if (quote) booking.mutate({ quoteId: quote.id, ...choices, ...payment.choice });
  }

  return {
    query,
    quote,
    wasRenewed,
    draft,
    pickupNote,
    farePaise,
    duesPaise,
    owedPaise,
    owesTooMuch: owedPaise > maxDuesPaise,
    canAskForWoman,
    payment,
    isOnline,
    isBooking: booking.isPending,
    clash,
    isTooLateToChange: isNoLongerScheduled(booking.error),
    editDraft,
    editRoute: () => navigation.navigate('PlaceSearch'),
    editPickup: () => navigation.navigate('PlaceSearch', { focus: 'pickup' }),
    book,
    bookDespiteClash: sendOrder,
    closeClash: () => setClash(undefined),
    openUnchangedTrip: () => changingId && openTripOverTabs(changingId),
  };
}

function choosePayment(payment: PaymentChoice): void {
  editDraft({ payment });
}

/** The server refuses a late change by naming the trip's status, as in `taxi_is_requested`. */
function isNoLongerScheduled(error: Error | null): boolean {
  return isRefusal(error) && error.code.startsWith('taxi_is_');
}

/** Books a new trip or, if the draft came from a scheduled trip, saves the changes to that trip. */
function useBookTaxi(onQuoteExpired: () => void): UseMutationResult<TaxiTrip, Error, TaxiOrder> {
  const changingId = useBookingDraft((draft) => draft.changingId);

  function handleError(error: Error): void {
    if (isRefusal(error, 'quote_expired')) onQuoteExpired();
    else if (!isNoLongerScheduled(error)) showFailure(error);
  }

  return useAction(
    (order: TaxiOrder) =>
      changingId ? api.changeTaxiTrip({ ...order, id: changingId }) : api.bookTaxi(order),
    { onSuccess: showBookedTrip, onError: handleError },
  );
}

function showBookedTrip(trip: TaxiTrip): void {
  setTaxiTrip(trip);
  finishDraft();
  device().haptics.play('success');
  openTripOverTabs(trip.id);
}

function openTripOverTabs(tripId: string): void {
  // The booking screens are removed first, so that Back from the trip goes to the tabs.
  navigationRef.dispatch(StackActions.popTo('Tabs'));
  navigationRef.navigate('TaxiTrip', { tripId });
}
