import { computeFare, distanceM, type LatLon, type RideMatch, type Rules } from '@humraah/contract';
import type { RideTerms } from '../../dao/ride-dao';
import { secondsAt } from '../../map/timeline';
import { chooseBoarding } from './choose-boarding';
import { timeAt } from './ride-times';

/**
 * A taxi takes none of the host's detours, and its road is seldom longer than this many straight
 * lines.
 */
const TAXI_ROAD_FACTOR = 1.4;

export interface Journey {
  origin: LatLon;
  destination: LatLon;
}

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
): RideMatch | null {
  let best: RideMatch | null = null;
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
): RideMatch | null {
  const { stopsAlongM, timeline } = ride.course;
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

  const ridingM = dropM - boardM;
  const ridingS = secondsAt(timeline, dropM) - secondsAt(timeline, boardM);
  const taxiM = Math.min(ridingM, Math.round(distanceM(origin, destination) * TAXI_ROAD_FACTOR));
  const taxiS = Math.round((ridingS * taxiM) / ridingM);

  return {
    pickupIdx,
    dropIdx,
    boardingPoint,
    boardAt: timeAt(ride, boardM),
    dropAt: timeAt(ride, dropM),
    toBoardingM: Math.round(distanceM(origin, boardingPoint)),
    fromDropM: Math.round(fromDropM),
    taxiFarePaise: computeFare(rules.fares.mini, taxiM, taxiS).farePaise,
  };
}

function walkM({ toBoardingM, fromDropM }: RideMatch): number {
  return toBoardingM + fromDropM;
}
