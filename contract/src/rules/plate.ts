import { toWesternDigits } from './digits';

// The look-ahead keeps a half-typed "KA 12" from passing as district 1, number 2.
const STATE_PLATE = /^([A-Z]{2}) ?(\d{1,2})(?=\D|\d{4}$) ?((?:[A-Z] ?){0,3})(\d{1,4})$/;
const BHARAT_PLATE = /^(\d{2}) ?BH ?(\d{4}) ?([A-Z]{1,2})$/;
/** A small l belongs to the number if capitals or a space set it apart from the series. */
const SMALL_L_FOR_ONE = /([A-Z]\W*|[a-z]\W+)l\d{1,3}$/;

/** These include the former codes that are still on the road, such as OR and UA. */
const STATE_CODES = (
  'AN AP AR AS BR CG CH DD DL DN GA GJ HP HR JH JK KA KL LA LD ' +
  'MH ML MN MP MZ NL OD OR PB PY RJ SK TG TN TR TS UA UK UP WB'
).split(' ');

/**
 * Returns a number plate in one spelling (`DL03CAB1234`), so that duplicates can be found. It
 * returns null if the text is not a plate.
 */
export function normalisePlate(typed: string): string | null {
  const spaced = toWesternDigits(typed)
    .toUpperCase()
    .replace(/[\s./\p{Dash}]+/gu, ' ')
    .trim()
    // High-security plates have these letters at their edge.
    .replace(/^IND ?/, '');
  if (BHARAT_PLATE.test(spaced)) return spaced.replace(/ /g, '');

  const [, state, district = '', series = '', number = ''] = STATE_PLATE.exec(spaced) ?? [];
  if (!state || Number(number) === 0) return null;
  return state + district.padStart(2, '0') + series.replace(/ /g, '') + number.padStart(4, '0');
}

/** A Bharat plate has no state, and begins with its year. */
export function hasKnownState(plate: string): boolean {
  return /^\d/.test(plate) || STATE_CODES.includes(plate.slice(0, 2));
}

/** Tells whether the letter O, I or l was typed where the plate has the digit 0 or 1. */
export function hasLetterForDigit(typed: string): boolean {
  if (SMALL_L_FOR_ONE.test(typed)) return true;

  // A series may end in either letter, but then all four digits of the number follow it.
  const isPlateAsTyped = normalisePlate(typed) !== null && !/[OI]\W*\d{1,3}$/i.test(typed);
  const withDigits = typed.slice(0, 2) + typed.slice(2).replace(/O/gi, '0').replace(/I/gi, '1');
  return !isPlateAsTyped && normalisePlate(withDigits) !== null;
}

/** Formats a plate as it appears on the car: `KA 01 AB 1234`, or in Delhi `DL 3C AB 1234`. */
export function formatPlate(plate: string): string {
  const delhi = /^(DL)0?(\d{1,2}[A-Z])([A-Z]+)(\d{4})$/.exec(plate)?.slice(1);
  return (delhi ?? plate.match(/[A-Z]+|\d{2}(?=\d{4}$)|\d+/g) ?? []).join(' ');
}
