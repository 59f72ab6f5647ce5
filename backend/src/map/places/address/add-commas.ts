import type { NameMatch } from './match-names';
import type { Address } from './parse-address';
import { STREET_AND_AREA_KINDS } from './reach';

const WHOLE_NAME_SHARE = 0.6;

/**
 * Divides an address where its commas were left out. A street or an area that ends a part becomes a
 * part of its own, as in "Lotus Hospital, Old Fort Road, Shanthipura".
 */
export function addCommas(address: Address, matches: NameMatch[]): Address {
  const { words } = address;
  const streetsAndAreas = matches.filter(
    ({ place, shareOfName }) =>
      STREET_AND_AREA_KINDS.includes(place.kind) && shareOfName >= WHOLE_NAME_SHARE,
  );
  const spans = streetsAndAreas.flatMap(({ likenesses }) => {
    const start = likenesses.findIndex(Boolean);
    const end = likenesses.findLastIndex(Boolean) + 1;
    return likenesses.slice(start, end).every(Boolean) ? { start, end } : [];
  });

  const startsPart = words.map(({ partIdx }, idx) => partIdx !== words[idx - 1]?.partIdx);
  for (let end = words.length; end > 0; end--) {
    if (startsPart[end] === false) continue;
    const start = Math.min(...spans.filter((span) => span.end === end).map((span) => span.start));
    if (words[start]?.partIdx === words[end - 1]?.partIdx) startsPart[start] = true;
  }
  const countParts = (idx: number): number => startsPart.slice(1, idx + 1).filter(Boolean).length;
  return { ...address, words: words.map((word, idx) => ({ ...word, partIdx: countParts(idx) })) };
}
