import type { TripSummary } from '@humraah/contract';

/** Tells whether the user is in the car, as they are on every trip but one booked for a guest. */
export function isOwnJourney({ role, guestName }: TripSummary): boolean {
  return role !== 'rider' || !guestName;
}
