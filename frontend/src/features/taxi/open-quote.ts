import type { Place, TaxiTrip } from '@humraah/contract';

import { navigationRef } from '@/router/navigation-ref';
import { startDraft, type BookingDraft } from '@/store/booking-store';

/** Opens the Quote screen for these stops. By default the pickup is now and the class is Mini. */
export function openQuote(draft: Partial<BookingDraft> & { stops: Place[] }): void {
  startDraft(draft);
  navigationRef.navigate('Quote', undefined, { pop: true });
}

/** Opens the Quote screen to change a scheduled trip instead of booking a new one. */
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

/** Opens the Quote screen with a trip's stops in reverse order. */
export function openQuoteForReturn({ stops, vehicleClass }: TaxiTrip): void {
  openQuote({ stops: [...stops].reverse(), vehicleClass });
}
