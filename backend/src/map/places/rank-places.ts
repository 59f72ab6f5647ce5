import type { Candidate, Correction } from '../../dao/place-dao';
import type { PlaceQuery } from './place-query';
import { toKeysFromEachWord, toSearchWords } from './search-words';

export const MAX_RESULTS = 8;

const PENALTY_PER_EDIT = 0.17;
/** Capitals show that "MAS" is a whole code, and not the beginning of a word. */
const CODE_IN_CAPITALS_SCORE = 1.15;
const CODE_SCORE = 0.8;

/**
 * Returns the best candidates, ranked by how well they match, how important they are and how near
 * they are.
 */
export function rankPlaces(
  candidates: Candidate[],
  query: PlaceQuery,
  corrections: Correction[] = [],
): Candidate[] {
  const ranked = [...new Map(candidates.map((place) => [place.id, place])).values()]
    .map((place) => ({ place, score: place.appeal + scoreMatch(place, query, corrections) }))
    .sort((a, b) => b.score - a.score || a.place.id - b.place.id)
    .map(({ place }) => place);

  // A place whose label was typed exactly stays on the list, however small or far away it is.
  const best = ranked.slice(0, MAX_RESULTS);
  const exact = ranked.find(({ label }) => label === query.text);
  return exact && !best.includes(exact) ? best.with(-1, exact) : best;
}

function scoreMatch(place: Candidate, query: PlaceQuery, corrections: Correction[]): number {
  const code = query.key.toUpperCase();
  if (hasCode(place, code)) return query.text === code ? CODE_IN_CAPITALS_SCORE : CODE_SCORE;

  const scoreName = (name: string): number =>
    Math.max(scorePhrase(name, query.key), scoreWords(name, query, corrections));
  // Other names are not shown, so a partial match on one looks puzzling in the results. Squaring
  // the score makes such a match count for much less.
  const otherScores = place.otherNames.map((name) => 0.95 * scoreName(name) ** 2);
  return Math.max(scoreName(place.label), ...otherScores);
}

function hasCode({ kind, otherNames }: Candidate, code: string): boolean {
  return (
    ['station', 'airport'].includes(kind) && /^[A-Z]+$/.test(code) && otherNames.includes(code)
  );
}

/**
 * Scores 1 if the whole name was typed, less for its beginning, and less again for the beginning of
 * a later word.
 */
function scorePhrase(name: string, typedKey: string): number {
  const [key = '', ...laterKeys] = toKeysFromEachWord(name);
  if (key === typedKey) return 1;

  const typedShare = typedKey.length / key.length;
  if (key.startsWith(typedKey)) return 0.6 + 0.3 * typedShare;
  return laterKeys.some((later) => later.startsWith(typedKey)) ? 0.5 + 0.3 * typedShare : 0;
}

/**
 * Scores a name by the words of it that were typed, in any order and among other words. The highest
 * score is 0.8.
 */
function scoreWords(name: string, query: PlaceQuery, corrections: Correction[]): number {
  const words = toSearchWords(name);
  const key = words.join('');
  const spellings = [...query.spellings.flat().map((word) => ({ word, edits: 0 })), ...corrections];
  const parts = spellings.some(({ word }) => word === key) ? [key] : words;
  const matches = parts.flatMap(
    (part) => spellings.find(({ word }) => part.startsWith(word)) ?? [],
  );
  if (matches.length === 0) return 0;

  const typedShare = matches.reduce((sum, { word }) => sum + word.length, 0) / key.length;
  const edits = Math.max(...matches.map((match) => match.edits));
  return 0.3 + 0.5 * typedShare - PENALTY_PER_EDIT * edits;
}
