// An address names several places that lie together: a shop, its street, a landmark, a locality.
// Each mention is scored by the words that its own name explains, and by those that the other
// mentions around it explain. The right "5th Cross" is the one inside the locality that was typed.
import { distanceM, type LatLon } from '@humraah/contract';
import type { AddressCandidate } from '../../../dao/address-dao';
import { minBy, sumBy } from '../lists';
import type { PlaceKind } from '../map-place';
import type { Mention } from './find-mentions';
import { addNeighbours, toNeighbour } from './neighbours';
import type { Address } from './parse-address';
import { AREA_KINDS, closeness, listPoints, STREET_AND_AREA_KINDS, WIDE_AREA_KINDS } from './reach';
import { findTypedLocalities, measureOutside } from './typed-localities';

export interface AddressMatch extends AddressCandidate {
  score: number;
  isApproximate: boolean;
}

interface Surroundings {
  /** This is the position of the person who searches. */
  near: LatLon;
  pinCodeCentre?: LatLon;
}

const PIN_CODE_REACH_KM = 2.5;
const SAME_SPOT_KM = 1;

const AREA_EXTRA_WEIGHT = 2;
/** The cap keeps a landmark or an area from counting for more just because its name is long. */
const MAX_PART_WEIGHT = 1.2;
/** The map lacks most homes, so a namesake outside the typed locality loses this share of its score. */
const OUTSIDE_LOCALITY_LOSS = 0.7;
const PIN_CODE_WEIGHT = 1.2;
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
  const localities = findTypedLocalities(mentions, near);
  const neighbours = mentions.map(toNeighbour);

  function scoreAt(point: LatLon, mention: Mention): number {
    const pinCodeFit = pinCodeCentre ? closeness(point, [pinCodeCentre], PIN_CODE_REACH_KM) : 0;
    const fits = addNeighbours(mention.fits, point, neighbours);
    const firstPartShare = toShare(fits.filter((_, idx) => address.words[idx]?.partIdx === 0));
    return (
      toShare(fits) -
      OUTSIDE_LOCALITY_LOSS * firstPartShare * measureOutside(fits, localities) +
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
  const areaSureness = measureSureness(AREA_KINDS, address, mentions);
  return placed
    .filter(({ score }) => score >= Math.max(MIN_SCORE, best.score - MAX_SCORE_GAP))
    .map(({ mention, point: { lat, lon }, score }) => {
      const lead = scoreLead(mention, wideAreaSureness);
      return {
        ...mention.place,
        lat,
        lon,
        score: score + lead * closeness({ lat, lon }, [best.point], SAME_SPOT_KM),
        isApproximate: isApproximate(mention, address, areaSureness),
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
  return address.words.map(({ weight, partIdx }, idx) => {
    const partWeight = sumBy(address.words, (word) => (word.partIdx === partIdx ? word.weight : 0));
    const scale = partIdx === 0 ? 1 : Math.min(1, MAX_PART_WEIGHT / partWeight);
    return weight * scale * (1 + AREA_EXTRA_WEIGHT * (sureness[idx] ?? 0) ** 2);
  });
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
  if (place.kind === 'bus-stop') return 0.1 * firstFit ** 2 + 0.04 * detailFit ** 2;
  return (0.1 + 0.25 * Math.min(place.importance, 0.4)) * firstFit ** 2 + 0.08 * detailFit ** 2;
}

/**
 * A street or an area is not the place itself if more than its name was typed. Nor is a bus stop
 * that stands in for one, or a shop of whose name only the area was typed.
 */
function isApproximate(
  { place, fits }: Mention,
  { words, hasHouseNumber }: Address,
  areaSureness: number[],
): boolean {
  const isStandIn = place.kind === 'bus-stop' && !words.some(({ spelling }) => spelling === 'bus');
  const isOnlyAreaTyped = fits.every((fit, idx) => fit === 0 || (areaSureness[idx] ?? 0) > 0.9);
  const isVague = isStandIn || isOnlyAreaTyped || STREET_AND_AREA_KINDS.includes(place.kind);
  return isVague && (hasHouseNumber || fits.includes(0));
}
