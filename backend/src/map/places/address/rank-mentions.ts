// An address names several places that lie together: a shop, its street, a landmark, a locality.
// Each mention is scored by the words that its own name explains, and by those that the other
// mentions around it explain. The right "5th Cross" is the one inside the locality that was typed.
import { distanceM, type LatLon } from '@humraah/contract';
import type { AddressCandidate } from '../../../dao/address-dao';
import { minBy, sumBy } from '../lists';
import type { PlaceKind } from '../map-place';
import type { Mention } from './find-mentions';
import type { Address } from './parse-address';

export interface AddressMatch extends AddressCandidate {
  score: number;
  isApproximate: boolean;
}

interface Surroundings {
  /** This is the position of the person who searches. */
  near: LatLon;
  pinCodeCentre?: LatLon;
}

/** People give a place as part of their address up to about this far from it. */
const REACH_KM: Record<PlaceKind, number> = {
  city: 25,
  town: 3.5,
  locality: 2.5,
  airport: 2,
  village: 1.2,
  neighbourhood: 1,
  station: 0.7,
  'bus-stop': 0.6,
  spot: 0.5,
  street: 0.35,
};
const PIN_CODE_REACH_KM = 2.5;
const SAME_SPOT_KM = 1;
const KM_PER_DEGREE = 110;

const WIDE_AREA_KINDS: PlaceKind[] = ['city', 'town', 'locality', 'village'];
const AREA_KINDS: PlaceKind[] = [...WIDE_AREA_KINDS, 'neighbourhood'];
const APPROXIMATE_KINDS: PlaceKind[] = [...AREA_KINDS, 'street'];

const AREA_EXTRA_WEIGHT = 2;
/** A locality is surely part of the address if its name fits a word at least this well. */
const SURE_FIT = 0.85;
/** A locality explains its word this well for a place at the edge of its reach. */
const EDGE_FIT = 0.5;
/** The map lacks most homes, so a namesake outside the typed locality loses this share of its score. */
const OUTSIDE_LOCALITY_LOSS = 0.7;
const PIN_CODE_WEIGHT = 0.6;
/** A word counts for a little less if a neighbour explains it, so the place named wins a tie. */
const NEIGHBOUR_DISCOUNT = 0.95;
/** A place that scores this little, or this much below the best, is there by coincidence. */
const MIN_SCORE = 0.15;
const MAX_SCORE_GAP = 0.3;

export function rankMentions(
  mentions: Mention[],
  address: Address,
  { near, pinCodeCentre }: Surroundings,
): AddressMatch[] {
  const weights = weighWords(address, mentions);
  const totalWeight = sumBy(weights, Number);
  const toShare = (fits: number[]): number =>
    sumBy(weights, (weight, idx) => weight * (fits[idx] ?? 0)) / totalWeight;
  const localityIdxs = findLocalityWords(address, mentions);

  function scoreAt(point: LatLon, mention: Mention): number {
    const pinCodeFit = pinCodeCentre ? closeness(point, [pinCodeCentre], PIN_CODE_REACH_KM) : 0;
    const fits = addNeighbours(mention.fits, point, mentions);
    const firstPartShare = toShare(fits.filter((_, idx) => address.words[idx]?.partIdx === 0));
    return (
      toShare(fits) -
      OUTSIDE_LOCALITY_LOSS * firstPartShare * measureOutside(fits, localityIdxs) +
      (PIN_CODE_WEIGHT * pinCodeFit) / totalWeight +
      scoreAppeal(mention.place.importance, toShare(mention.fits), distanceM(near, point))
    );
  }

  const placed = mentions.flatMap((mention) => {
    const scored = listPoints(mention.place).map((point) => ({
      mention,
      point,
      score: scoreAt(point, mention),
    }));
    return minBy(scored, ({ score }) => -score) ?? [];
  });
  const best = minBy(placed, ({ score }) => -score);
  if (!best) return [];

  const wideAreaSureness = measureSureness(WIDE_AREA_KINDS, address, mentions);
  return placed
    .filter(({ score }) => score >= Math.max(MIN_SCORE, best.score - MAX_SCORE_GAP))
    .map(({ mention, point: { lat, lon }, score }) => {
      const lead = scoreLead(mention, wideAreaSureness);
      return {
        ...mention.place,
        lat,
        lon,
        score: score + lead * closeness({ lat, lon }, [best.point], SAME_SPOT_KM),
        isApproximate: isApproximate(mention, address),
      };
    })
    .sort((a, b) => b.score - a.score || a.id - b.id);
}

/**
 * Adds weight to a word that names an area. So many shops carry their area's name that it is not
 * rare, yet a place in another area is certainly the wrong one.
 */
function weighWords(address: Address, mentions: Mention[]): number[] {
  const sureness = measureSureness(AREA_KINDS, address, mentions);
  return address.words.map(
    ({ weight }, idx) => weight * (1 + AREA_EXTRA_WEIGHT * (sureness[idx] ?? 0) ** 2),
  );
}

/** For each word, says how surely it names a place of one of the kinds, from 0 to 1. */
function measureSureness(kinds: PlaceKind[], { words }: Address, mentions: Mention[]): number[] {
  const ofKinds = mentions.filter(({ place }) => kinds.includes(place.kind));
  return words.map((_, idx) =>
    Math.max(
      0,
      ...ofKinds.map(({ likenesses, shareOfName }) => (likenesses[idx] ?? 0) * shareOfName),
    ),
  );
}

/** Finds the words that name a locality. One that begins the address may be part of a shop's name. */
function findLocalityWords({ words }: Address, mentions: Mention[]): number[] {
  const localities = mentions.filter(({ place, fits }) => place.kind === 'locality' && !fits[0]);
  return [...words.keys()].filter((idx) =>
    localities.some(({ fits }) => (fits[idx] ?? 0) >= SURE_FIT),
  );
}

/** Returns 0 for a place in any typed locality, rising to 1 for a place that is far from them all. */
function measureOutside(fits: number[], localityIdxs: number[]): number {
  if (localityIdxs.length === 0) return 0;
  return Math.max(0, 1 - Math.max(...localityIdxs.map((idx) => fits[idx] ?? 0)) / EDGE_FIT);
}

function addNeighbours(ownFits: number[], point: LatLon, mentions: Mention[]): number[] {
  const best = [...ownFits];
  for (const { place, fits } of mentions) {
    const trust = NEIGHBOUR_DISCOUNT * closeness(point, listPoints(place), REACH_KM[place.kind]);
    if (trust < 0.02) continue;
    fits.forEach((fit, idx) => (best[idx] = Math.max(best[idx] ?? 0, trust * fit)));
  }
  return best;
}

function listPoints(place: AddressCandidate): LatLon[] {
  return place.points.length > 0 ? place.points : [place];
}

/**
 * Returns 1 at any of the other points, falling to a half at the reach. It runs for every pair of
 * mentions, so it treats the earth as flat.
 */
function closeness({ lat, lon }: LatLon, others: LatLon[], reachKm: number): number {
  let leastSquare = Infinity;
  for (const other of others) {
    leastSquare = Math.min(leastSquare, (other.lat - lat) ** 2 + (other.lon - lon) ** 2);
  }
  const reaches = (KM_PER_DEGREE * Math.sqrt(leastSquare)) / reachKm;
  return 1 / (1 + reaches * reaches * reaches);
}

/** Prefers what is near and well known. Distance hardly counts against a city typed by itself. */
function scoreAppeal(importance: number, ownShare: number, awayM: number): number {
  const fame = importance * ownShare ** 2;
  return 0.05 * importance + 0.1 * fame - 0.05 * (1 - 0.8 * fame) * Math.log(1 + awayM / 15_000);
}

/**
 * A hospital, its road, its bus stop and its locality explain each other, and so score alike. Around
 * the best spot, this puts ahead what was named first, and then what says more than the locality.
 */
function scoreLead({ place, fits }: Mention, wideAreaSureness: number[]): number {
  const [firstFit = 0] = fits;
  const detailFit = Math.max(...fits.map((fit, idx) => fit * (1 - (wideAreaSureness[idx] ?? 0))));
  // A bus stop only borrows the name of the place beside it.
  const standing = place.kind === 'bus-stop' ? 0 : Math.min(place.importance, 0.4);
  return (0.1 + 0.25 * standing) * firstFit ** 2 + 0.08 * detailFit ** 2;
}

/** A street or an area is not the place itself if more than its name was typed. */
function isApproximate({ place, fits }: Mention, { hasHouseNumber }: Address): boolean {
  return APPROXIMATE_KINDS.includes(place.kind) && (hasHouseNumber || fits.includes(0));
}
