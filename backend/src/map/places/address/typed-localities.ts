import { distanceM, type LatLon } from '@humraah/contract';
import type { Mention } from './find-mentions';
import { AREA_KINDS, closeness, isLargeCity, isLocalitySized, listPoints, reachKm } from './reach';

/** These are the positions in the address of the words that name one locality. */
type TypedLocality = number[];

/** A locality is surely part of the address if its name fits a word at least this well. */
const SURE_FIT = 0.8;
/** A locality explains its words this well for a place at the edge of its reach. */
const EDGE_FIT = 0.5;
/** The name of a town further off than this is as likely to be part of a shop's name. */
const SAME_REGION_M = 60_000;

/** Finds the localities that an address names, or failing those its smaller areas. */
export function findTypedLocalities(mentions: Mention[], near: LatLon): TypedLocality[] {
  const areas = mentions
    .filter(isSureArea)
    .filter(({ place }) => !isLargeCity(place) && distanceM(place, near) < SAME_REGION_M);
  const localities = areas.filter(({ place }) => isLocalitySized(place));
  return (localities.length > 0 ? localities : areas).map(({ fits }) =>
    fits.flatMap((fit, idx) => (fit >= SURE_FIT ? idx : [])),
  );
}

/**
 * Returns 0 for a place in any typed locality, rising to 1 for a place that is far from them all.
 * Every word of the locality must be explained, since some "Nagar" is near wherever one looks.
 */
export function measureOutside(fits: number[], localities: TypedLocality[]): number {
  if (localities.length === 0) return 0;
  const localityFits = localities.map((idxs) => Math.min(...idxs.map((idx) => fits[idx] ?? 0)));
  return Math.max(0, 1 - Math.max(...localityFits) / EDGE_FIT);
}

/**
 * Keeps a shop or a street from explaining a typed locality or city that it is far from. Mysore
 * Hospital in Bengaluru has nothing to do with "Lotus Hospital, Mysore".
 */
export function discountBorrowedNames(mentions: Mention[], near: LatLon): Mention[] {
  const areas = mentions.filter(isSureArea);
  const wideAreas = areas.filter(
    ({ place }) =>
      isLargeCity(place) || (isLocalitySized(place) && distanceM(place, near) < SAME_REGION_M),
  );

  return mentions.map((mention) => {
    const { place, fits } = mention;
    const isWhatWasTyped = (fits[0] ?? 0) >= SURE_FIT;
    if (isWhatWasTyped || !['spot', 'street'].includes(place.kind)) return mention;

    const discounted = fits.map((fit, idx) => {
      const hasWord = (area: Mention): boolean => (area.fits[idx] ?? 0) >= SURE_FIT;
      if (fit === 0 || !wideAreas.some(hasWord)) return fit;
      const closenesses = areas
        .filter(hasWord)
        .map((area) => closeness(area.place, listPoints(place), 2 * reachKm(area.place)));
      return fit * Math.max(...closenesses);
    });
    return { ...mention, fits: discounted };
  });
}

/** An area's name that begins the address may be part of a shop's name. */
function isSureArea({ place, fits }: Mention): boolean {
  return AREA_KINDS.includes(place.kind) && !fits[0] && Math.max(...fits) >= SURE_FIT;
}
