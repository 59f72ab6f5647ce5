import { toWesternDigits } from './digits';

/** The words that banks print before a UPI transfer's number, which get copied with it. */
const LABEL = /^(UPI|UTR|RRN|REFERENCE|REF|NUMBER|NO)+(?=\d{12}$)/;
/** UPI and IMPS give 12 digits. NEFT and RTGS begin with a letter and run to 22 characters. */
const UTR = /^(\d{12}|[A-Z][A-Z\d]{5,15}\d{6})$/;

/** Gives a transfer's UTR in one spelling, or null if the text is not one. */
export function normaliseBankReference(typed: string): string | null {
  const reference = toWesternDigits(typed)
    .toUpperCase()
    .replace(/[\s.:#-]/g, '')
    .replace(LABEL, '');
  return UTR.test(reference) ? reference : null;
}
