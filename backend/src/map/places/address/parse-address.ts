import { toWesternDigits } from '@humraah/contract';
import type { KnownSpelling } from '../../../dao/address-dao';
import { hasIndianScript } from '../indian-scripts';
import { listPhrases, toSound, toSpellings, type Phrase } from './spellings';

export interface Address {
  words: AddressWord[];
  /** These are the runs of words that may be a name. None crosses from one part to the next. */
  phrases: Phrase[];
  pinCode?: string;
  hasHouseNumber: boolean;
  isTransliterated: boolean;
}

interface AddressWord {
  spelling: string;
  /** Commas, brackets and words like "near" divide an address into parts. */
  partIdx: number;
  /** This is how much the word says about which place is meant. */
  weight: number;
}

const PART_BREAK = /[,;()\n]| - |\b(?=near|opp|behind|beside|next to)/i;
const PIN_CODE = /\b[1-9]\d\d ?\d{3}\b/g;
const FLOOR = /\b(ground|first|second|third|fourth|fifth|sixth|\d{1,2}(st|nd|rd|th)?) ?floor\b/gi;
const WORD_BEFORE_HOUSE_NUMBER = /\b(flat|shop|plot|door|house|site|survey|sy)\W{0,3}(?=no\b|\d)/gi;
const COUNTRY = /(?<=[,\d]) ?india\.?$/i;
/** The map has no house numbers. A number that is joined to its unit, like "5cross", is not one. */
const HOUSE_NUMBER = /^([a-z]{0,2}\d+[a-z]{0,2}|[a-z])$/;

/** Each word costs time. The middle of a longer address is dropped, since its ends say the most. */
const MAX_WORDS = 24;
const MAX_WORD_LENGTH = 40;

/** People begin with the place itself, and go on to what is around it. */
const FIRST_PART_WEIGHT = 1.3;
const UNKNOWN_WORD_RARITY = 0.9;
/** There is a "Gate 2" everywhere, even if the map names few of them. */
const MAX_NUMBERED_RARITY = 0.5;

export function parseAddress(typed: string): Address {
  const text = toWesternDigits(typed);
  const parts = [COUNTRY, PIN_CODE, FLOOR, WORD_BEFORE_HOUSE_NUMBER]
    .reduce((rest, pattern) => rest.replace(pattern, ' '), text)
    .split(PART_BREAK)
    .map(toSpellings);
  const allWords = parts
    .map((part) => part.filter(mayBeInName))
    .filter((part) => part.length > 0)
    .flatMap((part, partIdx) =>
      part.map((spelling) => ({
        spelling,
        partIdx,
        weight: partIdx === 0 ? FIRST_PART_WEIGHT : 1,
      })),
    );
  const words = allWords.toSpliced(MAX_WORDS / 2, Math.max(allWords.length - MAX_WORDS, 0));
  return {
    words,
    phrases: listPhrases(words.map(({ spelling }) => spelling)).filter(
      ({ start, end }) => words[start]?.partIdx === words[end - 1]?.partIdx,
    ),
    pinCode: text.match(PIN_CODE)?.at(-1)?.replace(' ', ''),
    hasHouseNumber: parts.some((part) => part.some(isHouseNumber)),
    isTransliterated: hasIndianScript(text),
  };
}

function mayBeInName(spelling: string, idx: number, part: string[]): boolean {
  return spelling.length <= MAX_WORD_LENGTH && !isHouseNumber(spelling, idx, part);
}

/** A number between two words, as in "Care 24 Hospital", belongs to the name. */
function isHouseNumber(spelling: string, idx: number, part: string[]): boolean {
  const isWord = (other?: string): boolean => other !== undefined && /^\D\D/.test(other);
  return HOUSE_NUMBER.test(spelling) && !(isWord(part[idx - 1]) && isWord(part[idx + 1]));
}

/** Weighs each word by its rarity on the map, and adds its corrections to the phrases. */
export function applyKnownSpellings(address: Address, known: KnownSpelling[]): Address {
  const words = address.words.map((word, idx) => {
    const rarity = known[idx]?.rarity ?? UNKNOWN_WORD_RARITY;
    const maxRarity = /^\d/.test(word.spelling) ? MAX_NUMBERED_RARITY : 1;
    return { ...word, weight: word.weight * Math.min(rarity, maxRarity) };
  });
  const corrected = known.flatMap(({ corrections }, start) =>
    corrections.map((spelling) => ({ start, end: start + 1, spelling, sound: toSound(spelling) })),
  );
  return { ...address, words, phrases: [...address.phrases, ...corrected] };
}
