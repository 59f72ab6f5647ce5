import { toWesternDigits } from './digits';
import { cleanTypedText } from './typed-text';

const CURRENCY = '(₹|₨|rupees?|r[se]|inr|(रु|रू)(पये|पए|पया)?|ರೂ(ಪಾಯಿ)?)\\.?';
const AROUND_AMOUNT = new RegExp(`^${CURRENCY}|(/[-=])?(${CURRENCY})?(/[-=])?(only)?$`, 'gi');

export const indianGrouping = new Intl.NumberFormat('en-IN');

/** Formats an amount like `₹1,250`, and shows paise only when there are some: `₹82.40`. */
export function formatRupees(amountPaise: number): string {
  const sign = amountPaise < 0 ? '−' : '';
  const rupees = indianGrouping.format(Math.trunc(Math.abs(amountPaise) / 100));
  const paise = Math.abs(amountPaise) % 100;
  return `${sign}₹${rupees}${paise === 0 ? '' : `.${String(paise).padStart(2, '0')}`}`;
}

/** Reads an amount as people type it (`₹1,250`, `99.5 rs`, `500/-`), and returns paise or null. */
export function parseRupees(typed: string): number | null {
  const plain = toWesternDigits(cleanTypedText(typed))
    .replace(/\s/g, '')
    .replace(AROUND_AMOUNT, '');
  // A comma counts only where it groups thousands, so that "50,5" is not read as ₹505.
  const match = /^(\d{1,9}|\d{1,3}(?:,\d{2,3}){0,2},\d{3})(?:\.(\d{0,2}))?$/.exec(plain);
  if (!match) return null;
  const [, rupees = '', paise = ''] = match;
  return Number(rupees.replace(/,/g, '')) * 100 + Number(paise.padEnd(2, '0'));
}
