import { toWesternDigits } from './digits';

const WITH_SEPARATORS = /^(\d{1,2})[\s./-]+(\d{1,2})[\s./-]+(\d{4})$/;
/** An iPhone's number pad has no separators. */
const DIGITS_ONLY = /^(\d{2})(\d{2})(\d{4})$/;

/**
 * Rewrites a date that is typed day first, as Indian documents print it, like `2030-03-31`. Any
 * other text is only trimmed.
 */
export function toIsoDate(typed: string): string {
  const plain = toWesternDigits(typed).trim();
  const [, day, month, year] = WITH_SEPARATORS.exec(plain) ?? DIGITS_ONLY.exec(plain) ?? [];
  return day && month ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : plain;
}
