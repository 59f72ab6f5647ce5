import { toQuoteRoute, type Guest, type Place, type TaxiTrip } from '@humraah/contract';

import { navigationRef } from '@/router/navigation-ref';
import { startDraft, type BookingDraft } from '@/store/booking-store';

/** Opens the Quote screen for these stops. By default the pickup is now and the class is Mini. */
export function openQuote(draft: Partial<BookingDraft> & { stops: Place[] }): void {
  startDraft(draft);
  navigationRef.navigate('Quote', undefined, { pop: true });
}

/** Opens the Quote screen with all that a trip was booked with, apart from its time. */
export function openQuoteLike(trip: TaxiTrip, changes: Partial<BookingDraft> = {}): void {
  const { vehicleClass, womanDriver, pickupNote, paymentMethod, cardId } = trip;
  const payment = { paymentMethod, cardId };
  const choices = {
    vehicleClass,
    womanDriver,
    pickupNote,
    payment,
    guest: guestOf(trip),
    ...changes,
  };
  openQuote({ ...choices, ...toQuoteRoute(trip) });
}

/** Opens the Quote screen to change a scheduled trip instead of booking a new one. */
export function openQuoteToChange(trip: TaxiTrip): void {
  const { id, scheduledAt, keepSearching } = trip;
  openQuoteLike(trip, { scheduledAt, keepSearching, changingId: id });
}

/** Opens the Quote screen with a trip's stops in reverse order. */
export function openQuoteForReturn(trip: TaxiTrip): void {
  const { stops, vehicleClass, womanDriver } = trip;
  openQuote({ stops: [...stops].reverse(), vehicleClass, womanDriver, guest: guestOf(trip) });
}

function guestOf({ guest }: TaxiTrip): Guest | null {
  return guest?.phone ? { name: guest.name, phone: guest.phone } : null;
}
