import type { TripSummary } from '@humraah/contract';

import { t } from '@/i18n';

/** Tells whether the user is in the car, as they are on every trip but one booked for a guest. */
export function isOwnJourney({ role, guestName }: TripSummary): boolean {
  return role !== 'rider' || !guestName;
}

/** Adds whom a trip is for to a line about it, if the user booked it for a guest. */
export function withGuestName(line: string, trip: TripSummary): string {
  if (isOwnJourney(trip)) return line;
  return `${t('taxiOptions.guest.for', { name: trip.guestName ?? '' })} · ${line}`;
}
