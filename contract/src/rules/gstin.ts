import { toWesternDigits } from './digits';

/** A GSTIN is a state's number, the holder's PAN or TAN, two more characters and a check character. */
const GSTIN = /^\d{2}[A-Z]{4}[A-Z\d]\d{4}[A-Z][A-Z\d]{3}$/;

/** Removes the label, the spaces and the small letters that come with a typed or pasted GSTIN. */
export function tidyGstin(typed: string): string {
  return toWesternDigits(typed)
    .toUpperCase()
    .replace(/[\s.:–-]/g, '')
    .replace(/^GST(IN)?(NO)?(?=\d)/, '');
}

/** The check character follows Luhn's rule in base 36, so any one mistyped character is caught. */
export function isGstin(text: string): boolean {
  if (!GSTIN.test(text)) return false;
  const weighted = [...text].map((character, idx) => parseInt(character, 36) * (1 + (idx % 2)));
  return weighted.reduce((sum, value) => sum + Math.floor(value / 36) + (value % 36), 0) % 36 === 0;
}
