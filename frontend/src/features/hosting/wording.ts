import { formatRupees, type Booking, type RidePlan } from '@humraah/contract';

import { firstNameOf, nameOf } from '@/features/trips/names';
import { t } from '@/i18n';
import { formatDistance, formatDuration } from '@/i18n/format';

/** Returns text such as "146 km · 2 h 40 min". */
export function describeLength({
  distanceM,
  durationS,
}: Pick<RidePlan, 'distanceM' | 'durationS'>): string {
  return `${formatDistance(distanceM)} · ${formatDuration(durationS)}`;
}

/** Returns text such as "2 seats · ₹600 · Cash". */
export function describeBooking({ seats, amountPaise, paymentMethod, payments }: Booking): string {
  // A passenger may have switched method since booking.
  const paid = payments.find(({ kind, status }) => kind === 'seat' && status !== 'failed');
  const method = t(`common.paymentMethod.${paid?.method ?? paymentMethod}`);
  return [t('common.seats', { count: seats }), formatRupees(amountPaise), method].join(' · ');
}

/** Returns text such as "Asha, Imran". */
export function namePassengers(...bookings: Booking[]): string {
  return bookings
    .map(({ passenger }) => firstNameOf(passenger.name) || nameOf(passenger))
    .join(', ');
}
