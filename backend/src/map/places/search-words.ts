import { toWesternDigits } from '@humraah/contract';
import { foldIndianScripts } from './indian-scripts';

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
  ['t1', 'terminal 1'],
  ['t2', 'terminal 2'],
  ['t3', 'terminal 3'],
]);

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
    .flatMap((word) => ABBREVIATIONS.get(word)?.split(' ') ?? word);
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
