import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { toWesternDigits } from './digits';
import { cleanTypedText } from './typed-text';

/** Returns an Indian mobile number in E.164 however it was typed, or null if it is not one. */
export function normalisePhone(typed: string): string | null {
  // The library refuses a copied link, brackets around the country code, and narrow spaces.
  const plain = toWesternDigits(cleanTypedText(typed)).replace(/^tel:|[()[\]\s]/gi, '');
  const parsed = parsePhoneNumberFromString(plain, { defaultCountry: 'IN', extract: false });
  return parsed && /^\+91[6-9]\d{9}$/.test(parsed.number) ? parsed.number : null;
}

/** Formats a number like `+91 91234 56789`. */
export function formatPhone(phone: string): string {
  return `${phone.slice(0, 3)} ${phone.slice(3, 8)} ${phone.slice(8)}`;
}
