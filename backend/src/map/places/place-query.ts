import type { Correction } from '../../dao/place-dao';
import { hasIndianScript } from './indian-scripts';
import { toSearchWords } from './search-words';

export interface PlaceQuery {
  /** The query exactly as it was typed. */
  text: string;
  key: string;
  /**
   * Each word, followed by that word joined to its neighbours, because "jaya nagar" may mean
   * "jayanagar".
   */
  spellings: [word: string, ...joins: string[]][];
}

/** Matches PIN codes, and the words of an address that are not part of any name. */
const FILLER = /^(near|opp|opposite|behind|in|at|the|india|arrivals?|departures?|\d{6})$/;

/**
 * Words beyond this many are ignored. They would not narrow the results, and each one costs time.
 */
const MAX_WORDS = 8;

/** No name is this long, and PostgreSQL refuses to search for a word of over 2 kB. */
const MAX_WORD_LENGTH = 100;

export function parsePlaceQuery(text: string): PlaceQuery {
  const allWords = toSearchWords(text).map((word) => word.slice(0, MAX_WORD_LENGTH));
  const words = [...new Set(allWords)].filter((word) => !FILLER.test(word)).slice(0, MAX_WORDS);
  const joins = words.slice(1).map((word, before) => `${words[before]}${word}`);
  return {
    text,
    key: allWords.join(''),
    spellings: words.map((word, idx) => [word, ...joins.slice(Math.max(idx - 1, 0), idx + 1)]),
  };
}

/**
 * Lists the words in which typos may be corrected. Numbers and codes without a vowel are left out,
 * and so are words so short that one edit would turn them into many others.
 */
export function listCorrectableWords({ text, spellings, key }: PlaceQuery): string[] {
  // Address search is better at these, because it weighs each word and compares it by sound.
  if (text.includes(',') || spellings.length === MAX_WORDS || hasIndianScript(text)) return [];

  const words = new Set([...spellings.map(([word]) => word), key]);
  return [...words].filter((word) => /^\D{4,30}$/.test(word) && /[aeiouy]/.test(word));
}

/**
 * Adds the corrections to each word's spellings. A correction of the whole query, such as "indra
 * nagr" to "indiranagar", is added to every word.
 */
export function addCorrections(query: PlaceQuery, corrections: Correction[]): string[][] {
  return query.spellings.map((spellings) => {
    const own = corrections.filter(({ typed }) => typed === spellings[0] || typed === query.key);
    return [...spellings, ...own.map(({ word }) => word)];
  });
}
