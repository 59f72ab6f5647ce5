import type { LatLon } from '@humraah/contract';
import {
  findPinCodeArea,
  findPlacesBySounds,
  findPlacesBySoundsAround,
  lookUpSpellings,
  type AddressCandidate,
} from '../../dao/address-dao';
import type { Db } from '../../dao/db';
import { addCommas } from '../../map/places/address/add-commas';
import { findMentions } from '../../map/places/address/find-mentions';
import { matchNames, type NameMatch } from '../../map/places/address/match-names';
import { applyKnownSpellings, parseAddress } from '../../map/places/address/parse-address';
import { rankMentions, type AddressMatch } from '../../map/places/address/rank-mentions';
import { discountBorrowedNames } from '../../map/places/address/typed-localities';

/** Ranking compares every pair of candidates, so the phrases share this many between them. */
const MAX_CANDIDATES = 450;
const MAX_CANDIDATES_PER_PHRASE = 50;
const SECOND_LOOK_PLACES = 10;
const SECOND_LOOK_CANDIDATES_PER_PHRASE = 12;

/** Finds the places that a text mentions, however they are spelt, and puts the one it means first. */
export async function searchAddress(db: Db, text: string, near: LatLon): Promise<AddressMatch[]> {
  const typed = parseAddress(text);
  const pinCodeArea = typed.pinCode ? await findPinCodeArea(db, typed.pinCode) : undefined;
  if (typed.words.length === 0)
    return pinCodeArea ? [{ ...pinCodeArea, score: 1, isApproximate: true }] : [];

  const known = await lookUpSpellings(
    db,
    typed.words.map(({ spelling }) => spelling),
  );
  const address = applyKnownSpellings(typed, known);
  const limit = Math.min(
    MAX_CANDIDATES_PER_PHRASE,
    Math.floor(MAX_CANDIDATES / address.phrases.length),
  );
  const candidates = await findPlacesBySounds(db, address.phrases, pinCodeArea ?? near, limit);
  const matches = matchNames(address, candidates);
  const isNew = ({ id }: AddressCandidate): boolean =>
    !matches.some(({ place }) => place.id === id);
  // No word names this area, so it comes first only if the words find nothing near it.
  if (pinCodeArea && isNew(pinCodeArea)) {
    matches.push({ place: pinCodeArea, likenesses: address.words.map(() => 0), shareOfName: 0 });
  }

  const divided = addCommas(address, matches);
  const rank = (all: NameMatch[]): AddressMatch[] =>
    rankMentions(discountBorrowedNames(findMentions(divided, all), near), divided, {
      near,
      pinCodeCentre: pinCodeArea,
    });
  const ranked = rank(matches);
  if (divided.words.at(-1)?.partIdx === 0) return ranked;

  // A city has hundreds of streets named "5th Cross", and only now is it known where to look.
  const likeliest = ranked.slice(0, SECOND_LOOK_PLACES);
  const around = await findPlacesBySoundsAround(
    db,
    address.phrases,
    likeliest,
    SECOND_LOOK_CANDIDATES_PER_PHRASE,
  );
  const missed = matchNames(address, around.filter(isNew));
  return missed.length > 0 ? rank([...matches, ...missed]) : ranked;
}
