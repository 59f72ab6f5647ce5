import { distance as countEdits } from 'fastest-levenshtein';
import type { AddressCandidate } from '../../../dao/address-dao';
import { groupBy, minBy, sumBy } from '../lists';
import type { Address } from './parse-address';
import { listPhrases, toSound, type Phrase } from './spellings';
import { weighName, type SpeltName } from './spelt-names';

export interface NameMatch {
  place: AddressCandidate;
  /** For each word of the address, this is how closely the name spells it, from 0 to 1. */
  likenesses: number[];
  /** This is how much of the name was typed, with rare words counting for more. */
  shareOfName: number;
}

const MIN_SHARE_OF_NAME = 0.4;
const MIN_LIKENESS = 0.7;
const OTHER_SOUND_PENALTY = 0.12;
/** People seldom get the beginning of a word wrong, so "Range" is not "Orange". */
const OTHER_START_PENALTY = 0.15;
const UNFINISHED_LIKENESS = 0.8;
const VOWEL = /[aeiou]/;

/** Compares the address with the best name of each candidate, and drops those that fit too little. */
export function matchNames(address: Address, candidates: AddressCandidate[]): NameMatch[] {
  const typedBySound = new Map(
    groupBy(address.phrases, ({ sound }) => sound).map((group) => [group[0].sound, group]),
  );
  return candidates.flatMap((place) => {
    const best = minBy(
      place.speltNames.map((name) => matchName(name, address, typedBySound)),
      ({ likenesses, shareOfName }) => -shareOfName * sumBy(likenesses, Number),
    );
    return best && best.shareOfName >= MIN_SHARE_OF_NAME ? { place, ...best } : [];
  });
}

function matchName(
  name: SpeltName,
  address: Address,
  typedBySound: Map<string, Phrase[]>,
): Omit<NameMatch, 'place'> {
  const likenesses = address.words.map(() => 0);
  const nameLikenesses = name.map(() => 0);
  for (const mapped of listPhrases(name.map(([spelling]) => spelling))) {
    for (const typed of typedBySound.get(mapped.sound) ?? []) {
      // Two longer phrases are compared word by word, or one shared word would hide a wrong one.
      if (!isOneWord(mapped) && !isOneWord(typed)) continue;
      const likeness = measureLikeness(address, typed, mapped);
      raise(likenesses, typed, likeness);
      raise(nameLikenesses, mapped, likeness);
    }
  }
  const unfinishedIdx = findUnfinishedWord(name, address);
  if (unfinishedIdx > 0) {
    raise(
      likenesses,
      { start: likenesses.length - 1, end: likenesses.length },
      UNFINISHED_LIKENESS,
    );
    raise(nameLikenesses, { start: unfinishedIdx, end: unfinishedIdx + 1 }, UNFINISHED_LIKENESS);
  }
  const typedWeight = sumBy(name, ([, rarity], idx) => rarity * (nameLikenesses[idx] ?? 0));
  return { likenesses, shareOfName: typedWeight / weighName(name) };
}

/** Finds the word of a name that the user may still be typing, and returns -1 if there is none. */
function findUnfinishedWord(name: SpeltName, { words }: Address): number {
  const last = words.at(-1);
  if (last?.partIdx !== 0) return -1;
  return name.findLastIndex(([spelling]) => spelling.startsWith(last.spelling));
}

function isOneWord({ start, end }: Phrase): boolean {
  return end - start === 1;
}

function measureLikeness(address: Address, { start, end }: Phrase, mapped: Phrase): number {
  // The phrase may be a correction, so the words are read again as they were typed.
  const typed = address.words
    .slice(start, end)
    .map(({ spelling }) => spelling)
    .join('');
  // Initials and codes are read letter by letter, so "BNC" is not "Binika".
  if (VOWEL.test(typed) !== VOWEL.test(mapped.spelling)) return 0;

  const editShare =
    countEdits(typed, mapped.spelling) / Math.max(typed.length, mapped.spelling.length);
  // English vowels seldom survive being written in an Indian script, so edits then count half.
  const likeness =
    1 -
    (address.isTransliterated ? editShare / 2 : editShare) -
    (toSound(typed) === mapped.sound ? 0 : OTHER_SOUND_PENALTY) -
    (firstSoundOf(typed) === firstSoundOf(mapped.spelling) ? 0 : OTHER_START_PENALTY);
  return likeness >= MIN_LIKENESS ? likeness : 0;
}

function firstSoundOf(spelling: string): string {
  return toSound(spelling.charAt(0));
}

function raise(
  values: number[],
  { start, end }: Pick<Phrase, 'start' | 'end'>,
  value: number,
): void {
  for (let idx = start; idx < end; idx++) values[idx] = Math.max(values[idx] ?? 0, value);
}
