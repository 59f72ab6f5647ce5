import { toWesternDigits } from './digits';

// The look-ahead keeps a half-typed "KA 12" from passing as district 1, number 2.
const STATE_PLATE = /^([A-Z]{2}) ?(\d{1,2})(?=\D|\d{4}$) ?((?:[A-Z] ?){0,3})(\d{1,4})$/;
const BHARAT_PLATE = /^(\d{2}) ?BH ?(\d{4}) ?([A-Z]{1,2})$/;

/**
 * Returns a number plate in one spelling (`DL03CAB1234`), so that duplicates can be found. It
 * returns null if the text is not a plate.
 */
export function normalisePlate(typed: string): string | null {
  const spaced = toWesternDigits(typed)
    .toUpperCase()
    .replace(/[\s./–-]+/g, ' ')
    .trim();
  if (BHARAT_PLATE.test(spaced)) return spaced.replace(/ /g, '');

  const [, state, district = '', series = '', number = ''] = STATE_PLATE.exec(spaced) ?? [];
  if (!state || Number(number) === 0) return null;
  return state + district.padStart(2, '0') + series.replace(/ /g, '') + number.padStart(4, '0');
}

/** Formats a plate as it appears on the car: `KA 01 AB 1234`, or in Delhi `DL 3C AB 1234`. */
export function formatPlate(plate: string): string {
  const delhi = /^(DL)0?(\d{1,2}[A-Z])([A-Z]+)(\d{4})$/.exec(plate)?.slice(1);
  return (delhi ?? plate.match(/[A-Z]+|\d{2}(?=\d{4}$)|\d+/g) ?? []).join(' ');
}
