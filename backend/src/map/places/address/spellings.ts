// Address search compares words at two levels. A "spelling" evens out the usual ways to write one
// Indian name in Latin letters, so that Shanthi and Shanti are both "santi". A "sound" keeps only
// the consonants of a spelling. Sounds find the candidates, and spellings tell how close each is.
import { toLatin } from '../indian-scripts';
import { toSearchWords } from '../search-words';

const SAME_WORDS = new Map(
  Object.entries({
    '1': ['first', 'ist'],
    '2': ['second', 'ii', 'iind'],
    '3': ['third', 'iii', 'iiird'],
    '4': ['fourth', 'iv'],
    '5': ['fifth'],
    '6': ['sixth'],
    '7': ['seventh'],
    '8': ['eighth'],
    '9': ['ninth'],
    apartments: ['apt', 'appt', 'appartment', 'appartments'],
    bangalore: ['blore', 'blr'],
    cantonment: ['cantt'],
    centre: ['center'],
    extension: ['ext'],
    government: ['govt'],
    industrial: ['indl'],
    st: ['saint', 'sent'],
    station: ['stand'],
    temple: ['mandir'],
  }).flatMap(([word, others]) => others.map((other) => [other, word])),
);

/** These words say nothing about which place is meant. Indian scripts write "of" as "oph". */
const FILLER =
  /^(near|opp|opposite|behind|beside|next|adjacent|off|to|in|at|of|oph|aph|the|and|no|pvt|ltd|post|hobli|taluk|district|arrivals?|departures?)$/;

/** "Care24" is also written "Care 24". */
const BEFORE_JOINED_NUMBER = /(?<=[a-z]{3})(?=\d)/g;
const UNITS = 'cross|main|block|stage|phase|sector|feet|gate|terminal|floor';
/** A letter may follow the number, as in "5th A Cross", and so may Kannada's ordinal "ne". */
const NUMBER_BEFORE_UNIT = new RegExp(`\\b(\\d+) ?(?:[a-z]|ne)? ?(${UNITS})\\b`, 'g');
const NUMBER_AFTER_UNIT = /\b(block|stage|phase|sector|gate|terminal) ?(\d{1,2})\b/g;
/** People write "Hosur Road" for "Hosur Main Road", and "5th Cross" for "5th Cross Road". */
const OPTIONAL_ROAD_WORD = /(?<=\w) main(?= road\b)|(?<=\d(cross|main|feet)) road\b/g;

const RESPELLINGS: [RegExp, string][] = [
  [/tion/g, 'shan'],
  [/igh/g, 'ai'],
  [/ture/g, 'char'],
  [/sch/g, 'sk'],
  [/tch/g, 'ch'],
  [/dge/g, 'j'],
  [/(?<=[tw]a)lk/g, 'k'],
  [/(?<=te)ch|ch(?=r)/g, 'k'],
  [/qu(?=[aeio].|a)/g, 'kv'],
  [/c(?=[eiy])/g, 's'],
  [/c(?!c?h)|q/g, 'k'],
  [/x/g, 'ks'],
  [/ph/g, 'f'],
  [/z/g, 'j'],
  [/(?<=[bcdgjkstw])h+/g, ''],
  [/(?<=[aeo])w(?![aeiou])/g, 'u'],
  [/w/g, 'v'],
  [/ee|y/g, 'i'],
  [/oo/g, 'u'],
  [/(.)\1+/g, '$1'],
  // A last short vowel comes and goes, as in Hebbal and Hebbala.
  [/(?<=.{3})[aeu]$/, ''],
];

/**
 * Splits a name or a part of an address into spellings. A number is joined to its unit, so that
 * "5th Cross" cannot match the 5 of "5th Main", and "Phase II" is the same as "2nd Phase".
 */
export function toSpellings(text: string): string[] {
  return toSearchWords(toLatin(text))
    .filter((word) => !FILLER.test(word))
    .map((word) => SAME_WORDS.get(word) ?? word)
    .join(' ')
    .replace(BEFORE_JOINED_NUMBER, ' ')
    .replace(NUMBER_BEFORE_UNIT, '$1$2')
    .replace(NUMBER_AFTER_UNIT, '$2$1')
    .replace(OPTIONAL_ROAD_WORD, '')
    .split(' ')
    .filter(Boolean)
    .map(respell);
}

function respell(word: string): string {
  if (/\d/.test(word)) return word;
  return RESPELLINGS.reduce((spelling, [from, to]) => spelling.replace(from, to), word);
}

/** G and j count as one sound, because English writes both with a g. A plural's s is dropped. */
export function toSound(spelling: string): string {
  return spelling
    .replace(/[aeiouh]/g, '')
    .replaceAll('j', 'g')
    .replace(/(\D)\1+/g, '$1')
    .replace(/(?<=..)s$/, '');
}

/** A phrase is the adjacent words from `start` up to `end`, run together. */
export interface Phrase {
  start: number;
  end: number;
  spelling: string;
  sound: string;
}

const MAX_PHRASE_WORDS = 3;

/** Names are compared as phrases, because "Vijaya Nagar" and "Vijayanagar" are the same name. */
export function listPhrases(spellings: string[]): Phrase[] {
  const phrases: Phrase[] = [];
  for (let start = 0; start < spellings.length; start++) {
    const lastEnd = Math.min(start + MAX_PHRASE_WORDS, spellings.length);
    for (let end = start + 1; end <= lastEnd; end++) {
      const spelling = spellings.slice(start, end).join('');
      phrases.push({ start, end, spelling, sound: toSound(spelling) });
    }
  }
  return phrases;
}
