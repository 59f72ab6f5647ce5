import { toWesternDigits } from './digits';

/** Banks print these words before a UPI transfer's number, and people copy them with it. */
const LABEL = /^(UPI|UTR|RRN|REFERENCE|REF|NUMBER|NO)+(?=\d{12}$)/;
/** UPI and IMPS give 12 digits. NEFT and RTGS begin with a letter and run to 22 characters. */
const UTR = /^(\d{12}|[A-Z][A-Z\d]{5,15}\d{6})$/;

/**
 * Returns a transfer's UTR (its bank reference) in one spelling, or null if the text is not one.
 */
export function normaliseBankReference(typed: string): string | null {
  const reference = toWesternDigits(typed)
    .toUpperCase()
    .replace(/[\s.:#-]/g, '')
    .replace(LABEL, '');
  return UTR.test(reference) ? reference : null;
}

/** Returns a UPI transfer's 12-digit reference, or null if the text is not one. */
export function normaliseUpiReference(typed: string): string | null {
  const reference = normaliseBankReference(typed);
  return reference && /^\d{12}$/.test(reference) ? reference : null;
}
