import { toWesternDigits } from './digits';

const REFERENCE_LENGTH = 8;

/** A receipt names its trip by the start of the trip's id, such as `3F9A1C07`. */
export function formatTripReference(tripId: string): string {
  return tripId.slice(0, REFERENCE_LENGTH).toUpperCase();
}

/**
 * Returns the start of the id that a reference stands for, or null if the text is not one. A whole
 * id is accepted too. A reference has no O, I or L, so those are read as the digits they resemble.
 */
export function normaliseTripReference(typed: string): string | null {
  const plain = toWesternDigits(typed)
    .toLowerCase()
    .replace(/[\s#-]/g, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');
  return /^([\da-f]{8}|[\da-f]{32})$/.test(plain) ? plain.slice(0, REFERENCE_LENGTH) : null;
}
