import { distanceM, type LatLon, type RideMatch, type Rules } from '@humraah/contract';
import type { RideTerms } from '../../dao/ride-dao';
import { chooseBoarding } from './choose-boarding';
import { timeAt } from './ride-times';

export interface Journey {
  origin: LatLon;
  destination: LatLon;
}

/** Matching leaves out the taxi's fare, because that takes routing. */
export type JourneyMatch = Omit<RideMatch, 'taxiFarePaise'>;

export type MatchableRide = Pick<RideTerms, 'stops' | 'departAt' | 'course'>;

/**
 * Finds how a journey fits a ride with the least walking, or returns null. Search, booking and
 * alerts all use this rule. A boarding point between stops has no label until `nameBoardingPoints`
 * gives it one.
 */
export function matchJourney(
  rules: Rules,
  ride: MatchableRide,
  journey: Journey,
): JourneyMatch | null {
  let best: JourneyMatch | null = null;
  for (let dropIdx = 1; dropIdx < ride.stops.length; dropIdx++) {
    const match = matchLeavingAt(rules, ride, journey, dropIdx);
    if (match && (!best || walkM(match) < walkM(best))) best = match;
  }
  return best;
}

function matchLeavingAt(
  rules: Rules,
  ride: MatchableRide,
  { origin, destination }: Journey,
  dropIdx: number,
): JourneyMatch | null {
  const { stopsAlongM } = ride.course;
  const dropStop = ride.stops[dropIdx];
  const dropM = stopsAlongM[dropIdx] ?? 0;
  const fromDropM = dropStop ? distanceM(dropStop, destination) : Infinity;
  if (fromDropM > rules.carpool.matchRadiusM) return null;

  const { boardingPoint, boardM, offM } = chooseBoarding(ride, origin, dropIdx);
  if (offM > rules.carpool.matchRadiusM) return null;
  // This also turns away a ride that would carry the passenger backwards.
  if (offM + fromDropM >= distanceM(origin, destination)) return null;

  const pickupIdx = stopsAlongM.findLastIndex((stopM) => stopM <= boardM);
  if (pickupIdx >= dropIdx) return null;

  return {
    pickupIdx,
    dropIdx,
    boardingPoint,
    boardAt: timeAt(ride, boardM),
    dropAt: timeAt(ride, dropM),
    toBoardingM: Math.round(distanceM(origin, boardingPoint)),
    fromDropM: Math.round(fromDropM),
  };
}

function walkM({ toBoardingM, fromDropM }: JourneyMatch): number {
  return toBoardingM + fromDropM;
}
