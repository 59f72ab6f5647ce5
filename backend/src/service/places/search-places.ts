import type { LatLon, PlaceCategory, PlaceMatch } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { findMapCentre, type Candidate } from '../../dao/place-dao';
import type { AddressMatch } from '../../map/places/address/rank-mentions';
import { hasIndianScript, toLatin, translateKinds } from '../../map/places/indian-scripts';
import type { PlaceKind } from '../../map/places/map-place';
import { findPastedPosition, replaceLinksWithNames } from '../../map/places/pasted-position';
import { MAX_RESULTS } from '../../map/places/rank-places';
import { findPlaceName } from './reverse-place';
import { searchAddress } from './search-address';
import { searchName } from './search-name';
import { toPlace } from './to-place';

type Found = Candidate | AddressMatch;

const USUAL_CATEGORY: Record<PlaceKind, PlaceCategory> = {
  city: 'town',
  town: 'town',
  locality: 'area',
  village: 'area',
  neighbourhood: 'area',
  airport: 'airport',
  station: 'railway',
  'bus-stop': 'bus',
  street: 'street',
  spot: 'other',
};

export async function searchPlaces(
  { db }: Pick<Context, 'db'>,
  { q, lat, lon }: { q: string } & Partial<LatLon>,
): Promise<PlaceMatch[]> {
  const pasted = findPastedPosition(q);
  if (pasted)
    return [{ ...(await findPlaceName(db, pasted)), category: 'other', isApproximate: false }];

  const near = lat === undefined || lon === undefined ? await findMapCentre(db) : { lat, lon };
  if (!near) return [];

  const text = replaceLinksWithNames(q);
  // A search that is only a kind of place, such as "एयरपोर्ट", is the same as its English.
  const translated = translateKinds(text);
  const found = hasIndianScript(translated)
    ? await searchIndianScript(db, text, near)
    : await searchLatin(db, translated, near);
  return found.slice(0, MAX_RESULTS).map(toPlaceMatch);
}

async function searchLatin(db: Db, text: string, near: LatLon): Promise<Found[]> {
  const byName = await searchName(db, text, near);
  return byName.length > 0 ? byName : searchAddress(db, text, near);
}

/** Few places have a name in an Indian script, so those that sound the same always follow them. */
async function searchIndianScript(db: Db, text: string, near: LatLon): Promise<Found[]> {
  const byName = await searchName(db, text, near);
  if (byName.length >= MAX_RESULTS) return byName;

  const bySound = await searchAddress(db, text, near);
  const found = [
    ...byName,
    ...bySound.filter(({ id }) => !byName.some((place) => place.id === id)),
  ];
  // Sounds match only whole words, but a half-typed word may begin a name in Latin letters.
  return found.length > 0 ? found : searchName(db, toLatin(text), near);
}

function toPlaceMatch(found: Found): PlaceMatch {
  return {
    ...toPlace(found),
    category: found.category ?? USUAL_CATEGORY[found.kind],
    isApproximate: 'isApproximate' in found && found.isApproximate,
  };
}
