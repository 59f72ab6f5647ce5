import type { Correction } from '../../dao/place-dao';
import { toSearchWords } from './search-words';

export interface PlaceQuery {
  /** As it was typed. */
  text: string;
  key: string;
  /** For each word, itself and its joins with a neighbour: "jaya nagar" may mean "jayanagar". */
  spellings: [word: string, ...joins: string[]][];
}

/** Words of an address that are not part of any name, and PIN codes. */
const FILLER = /^(near|opp|opposite|behind|in|at|the|india|\d{6})$/;

/** Further words would narrow nothing, and each one costs time. */
const MAX_WORDS = 8;

export function parsePlaceQuery(text: string): PlaceQuery {
  const allWords = toSearchWords(text);
  const words = [...new Set(allWords)].filter((word) => !FILLER.test(word)).slice(0, MAX_WORDS);
  const joins = words.slice(1).map((word, before) => `${words[before]}${word}`);
  return {
    text,
    key: allWords.join(''),
    spellings: words.map((word, idx) => [word, ...joins.slice(Math.max(idx - 1, 0), idx + 1)]),
  };
}

/** The key of every run of neighbouring words, any of which may be a name within an address. */
export function listPhraseKeys({ spellings }: PlaceQuery): string[] {
  const words = spellings.map(([word]) => word);
  return words.flatMap((_, last) =>
    words.slice(0, last + 1).map((_word, first, upToLast) => upToLast.slice(first).join('')),
  );
}

/** Numbers are never corrected, nor words so short that one edit would make any other. */
export function listCorrectableWords({ spellings, key }: PlaceQuery): string[] {
  const words = new Set([...spellings.map(([word]) => word), key]);
  return [...words].filter((word) => /^\D{4,30}$/.test(word));
}

/** A correction of the whole query, as "indra nagr" to "indiranagar", stands for every word. */
export function addCorrections(query: PlaceQuery, corrections: Correction[]): string[][] {
  return query.spellings.map((spellings) => {
    const own = corrections.filter(({ typed }) => typed === spellings[0] || typed === query.key);
    return [...spellings, ...own.map(({ word }) => word)];
  });
}
