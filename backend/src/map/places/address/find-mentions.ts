import { distance as countEdits } from 'fastest-levenshtein';
import type { AddressCandidate } from '../../../dao/address-dao';
import { groupBy, minBy, sumBy } from '../lists';
import type { Address } from './parse-address';
import { listPhrases, toSound, type Phrase } from './spellings';
import { weighName, type SpeltName } from './spelt-names';

/** A mention is a place whose name, or most of it, appears in an address. */
export interface Mention extends NameMatch {
  place: AddressCandidate;
  /** For each word of the address, this is how well the name accounts for it, from 0 to 1. */
  fits: number[];
}

interface NameMatch {
  /** For each word of the address, this is how closely the name spells it, from 0 to 1. */
  likenesses: number[];
  /** This is how much of the name was typed, with rare words counting for more. */
  shareOfName: number;
}

const MIN_SHARE_OF_NAME = 0.4;
const MIN_LIKENESS = 0.7;
const OTHER_SOUND_PENALTY = 0.12;

export function findMentions(address: Address, candidates: AddressCandidate[]): Mention[] {
  const typedBySound = new Map(
    groupBy(address.phrases, ({ sound }) => sound).map((group) => [group[0].sound, group]),
  );
  return candidates.flatMap((place) => {
    const best = minBy(
      place.speltNames.map((name) => matchName(name, address, typedBySound)),
      ({ likenesses, shareOfName }) => -shareOfName * sumBy(likenesses, Number),
    );
    if (!best || best.shareOfName < MIN_SHARE_OF_NAME) return [];
    return { place, ...best, fits: measureFits(address, best) };
  });
}

function matchName(
  name: SpeltName,
  address: Address,
  typedBySound: Map<string, Phrase[]>,
): NameMatch {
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
  const typedWeight = sumBy(name, ([, rarity], idx) => rarity * (nameLikenesses[idx] ?? 0));
  return { likenesses, shareOfName: typedWeight / weighName(name) };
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
  const editShare =
    countEdits(typed, mapped.spelling) / Math.max(typed.length, mapped.spelling.length);
  // English vowels seldom survive being written in an Indian script, so edits then count half.
  const editPenalty = address.isTransliterated ? editShare / 2 : editShare;
  const likeness = 1 - editPenalty - (toSound(typed) === mapped.sound ? 0 : OTHER_SOUND_PENALTY);
  return likeness >= MIN_LIKENESS ? likeness : 0;
}

function raise(values: number[], { start, end }: Phrase, value: number): void {
  for (let idx = start; idx < end; idx++) values[idx] = Math.max(values[idx] ?? 0, value);
}

/** A word fits best if the whole name was typed, and the name fills that part of the address. */
function measureFits({ words }: Address, { likenesses, shareOfName }: NameMatch): number[] {
  return likenesses.map((likeness, wordIdx) => {
    if (likeness === 0) return 0;
    const partWeights = words.map(({ partIdx, weight }) =>
      partIdx === words[wordIdx]?.partIdx ? weight : 0,
    );
    const shareOfPart =
      sumBy(partWeights, (weight, idx) => (likenesses[idx] ? weight : 0)) /
      sumBy(partWeights, Number);
    return likeness * shareOfName ** 0.5 * shareOfPart ** 0.4;
  });
}
