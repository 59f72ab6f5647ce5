import {
  computeFare,
  distanceM,
  locateOnLine,
  type LatLon,
  type RideMatch,
  type Rules,
} from '@humraah/contract';
import type { RideTerms } from '../../dao/ride-dao';
import { secondsAt } from '../../map/timeline';
import { lineOf, timeAt } from './course';

/** A boarding point this close to a stop is that stop, which both sides know by name. */
const AT_STOP_M = 30;

export interface Journey {
  origin: LatLon;
  destination: LatLon;
}

export type MatchableRide = Pick<RideTerms, 'stops' | 'departAt' | 'course'>;

/**
 * The one rule for search, booking and alerts: how a journey fits a ride with the least walking,
 * or null. A boarding point between stops has no label yet; `nameBoardingPoints` gives it one.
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

  const nearest = locateOnLine(lineOf(ride.course), origin, { toM: dropM });
  if (nearest.offM > rules.carpool.matchRadiusM) return null;
  // This also turns away a ride that would carry the passenger backwards.
  if (nearest.offM + fromDropM >= distanceM(origin, destination)) return null;

  const pickupIdx = stopsAlongM.findLastIndex((stopM) => stopM <= nearest.alongM + AT_STOP_M);
  if (pickupIdx >= dropIdx) return null;

  const pickupM = stopsAlongM[pickupIdx] ?? 0;
  const stop = nearest.alongM - pickupM <= AT_STOP_M ? ride.stops[pickupIdx] : undefined;
  const boardM = stop ? pickupM : Math.round(nearest.alongM);
  const boardingPoint = stop ?? { label: '', lat: nearest.lat, lon: nearest.lon };
  const ridingS = secondsAt(timeline, dropM) - secondsAt(timeline, boardM);

  return {
    pickupIdx,
    dropIdx,
    boardingPoint,
    boardAt: timeAt(ride, boardM),
    dropAt: timeAt(ride, dropM),
    toBoardingM: Math.round(distanceM(origin, boardingPoint)),
    fromDropM: Math.round(fromDropM),
    taxiFarePaise: computeFare(rules.fares.mini, dropM - boardM, ridingS).farePaise,
  };
}

function walkM({ toBoardingM, fromDropM }: RideMatch): number {
  return toBoardingM + fromDropM;
}
