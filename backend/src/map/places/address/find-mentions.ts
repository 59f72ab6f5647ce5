import { sumBy } from '../lists';
import type { NameMatch } from './match-names';
import type { Address } from './parse-address';
import { AREA_KINDS } from './reach';

/** A mention is a place whose name, or most of it, appears in an address. */
export interface Mention extends NameMatch {
  /** For each word of the address, this is how well the name accounts for it, from 0 to 1. */
  fits: number[];
}

/** A road is often named after a place that is far from most of it, as Mysore Road is. */
const ROAD_MIX_UP_LIKENESS = 0.75;

export function findMentions(address: Address, matches: NameMatch[]): Mention[] {
  return matches.map((match) => {
    const likenesses = match.likenesses.map((likeness, idx) =>
      likeness > 0 && isRoadMixUp(address, match, idx) ? likeness * ROAD_MIX_UP_LIKENESS : likeness,
    );
    return { ...match, likenesses, fits: measureFits(address, { ...match, likenesses }) };
  });
}

/** Tells whether the word was typed as a road and the place is an area, or the other way round. */
function isRoadMixUp({ words }: Address, { place, likenesses }: NameMatch, idx: number): boolean {
  const afterName = likenesses.indexOf(0, idx);
  const isTypedAsRoad = words
    .slice(idx, afterName < 0 ? undefined : afterName + 1)
    .some(({ spelling, partIdx }) => spelling === 'road' && partIdx === words[idx]?.partIdx);
  return isTypedAsRoad
    ? AREA_KINDS.includes(place.kind)
    : place.kind === 'street' && /^\D+ Road$/.test(place.label);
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
    // Names that each have words of their own, like "Rose Clinic" and "Rose Villa", are two places.
    const conflict = (1 - shareOfName) * (1 - shareOfPart);
    return likeness * shareOfName ** 0.5 * shareOfPart ** 0.4 * (1 - conflict);
  });
}
