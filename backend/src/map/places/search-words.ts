import { toWesternDigits } from '@humraah/contract';

const ABBREVIATIONS = new Map([
  ['apts', 'apartments'],
  ['blk', 'block'],
  ['extn', 'extension'],
  ['ft', 'feet'],
  ['hwy', 'highway'],
  ['intl', 'international'],
  ['jn', 'junction'],
  ['ngr', 'nagar'],
  ['rd', 'road'],
  ['rly', 'railway'],
  ['stn', 'station'],
]);

const DEVANAGARI_START = 0x900;
const SCRIPT_BLOCK_SIZE = 0x80;
const BENGALI_TO_MALAYALAM = /[\u0980-\u0d7f]/g;
const NUKTA_OR_VIRAMA = /\u093c|\u094d/g;
/**
 * Matches the short e and o of the southern scripts. The long form of each is the next code point.
 */
const SHORT_VOWEL = /\u090e|\u0912|\u0946|\u094a/g;

/**
 * Unicode lays India's scripts out in parallel, so one shift turns them all into Devanagari.
 * A name typed in Hindi then finds a place that the map names only in Kannada.
 */
function foldIndianScripts(text: string): string {
  const { fromCharCode } = String;
  return text
    .replace(BENGALI_TO_MALAYALAM, (letter) =>
      fromCharCode(DEVANAGARI_START + (letter.charCodeAt(0) % SCRIPT_BLOCK_SIZE)),
    )
    .replace(NUKTA_OR_VIRAMA, '')
    .replace(SHORT_VOWEL, (vowel) => fromCharCode(vowel.charCodeAt(0) + 1));
}

function removeAccents(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}

/**
 * Splits a name or query into normalised words, so that "M.G. Rd" and "mg road" give the same ones.
 * The words hold only letters and digits, so they contain nothing that is special to LIKE or to a
 * tsquery.
 */
export function toSearchWords(text: string): string[] {
  const plain = foldIndianScripts(removeAccents(toWesternDigits(text)))
    .toLowerCase()
    .replace(/['‘’`\p{Cf}]/gu, '')
    .replaceAll('&', ' and ');
  const words = plain.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return joinInitials(words)
    .map((word) => word.replace(/^(\d+)(st|nd|rd|th)$/, '$1'))
    .map((word) => ABBREVIATIONS.get(word) ?? word);
}

function joinInitials(words: string[]): string[] {
  return words
    .join(' ')
    .replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, '')
    .split(' ')
    .filter(Boolean);
}

/**
 * Returns a name without its spacing, so that "Indira Nagar" and "Indiranagar" have the same key.
 */
export function toSearchKey(text: string): string {
  return toSearchWords(text).join('');
}

/**
 * Returns one key starting at each word of a name, such as "mgroadmetro", "roadmetro" and "metro".
 */
export function toKeysFromEachWord(name: string): string[] {
  return toSearchWords(name).map((_, start, words) => words.slice(start).join(''));
}
