import type { LatLon } from '@humraah/contract';
import { findPinCodeCentre, findPlacesBySounds, lookUpSpellings } from '../../dao/address-dao';
import type { Db } from '../../dao/db';
import { findMentions } from '../../map/places/address/find-mentions';
import { applyKnownSpellings, parseAddress } from '../../map/places/address/parse-address';
import { rankMentions, type AddressMatch } from '../../map/places/address/rank-mentions';

/** Ranking compares every pair of candidates, so the phrases share this many between them. */
const MAX_CANDIDATES = 450;
const MAX_CANDIDATES_PER_PHRASE = 50;

/** Finds the places that a text mentions, however they are spelt, and puts the one it means first. */
export async function searchAddress(db: Db, text: string, near: LatLon): Promise<AddressMatch[]> {
  const typed = parseAddress(text);
  if (typed.words.length === 0) return [];

  const known = await lookUpSpellings(
    db,
    typed.words.map(({ spelling }) => spelling),
  );
  const address = applyKnownSpellings(typed, known);
  const pinCodeCentre = address.pinCode ? await findPinCodeCentre(db, address.pinCode) : undefined;
  const limit = Math.min(
    MAX_CANDIDATES_PER_PHRASE,
    Math.floor(MAX_CANDIDATES / address.phrases.length),
  );
  const candidates = await findPlacesBySounds(db, address.phrases, pinCodeCentre ?? near, limit);
  return rankMentions(findMentions(address, candidates), address, { near, pinCodeCentre });
}
