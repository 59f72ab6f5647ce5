import type { Place, TaxiTrip } from '@humraah/contract';

import { navigationRef } from '@/router/navigation-ref';
import { startDraft, type BookingDraft } from '@/store/booking-store';

/** Opens Quote for these stops: for now and in a Mini, unless told. */
export function openQuote(draft: Partial<BookingDraft> & { stops: Place[] }): void {
  startDraft(draft);
  navigationRef.navigate('Quote', undefined, { pop: true });
}

/** Opens Quote on a scheduled trip, whose button then changes that trip instead of booking one. */
export function openQuoteToChange(trip: TaxiTrip): void {
  const { stops, scheduledAt, vehicleClass, pickupNote, paymentMethod, cardId } = trip;
  openQuote({
    stops,
    scheduledAt,
    vehicleClass,
    pickupNote,
    payment: { paymentMethod, cardId },
    changingId: trip.id,
  });
}
