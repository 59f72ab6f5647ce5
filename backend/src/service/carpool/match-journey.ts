import {
  computeFare,
  distanceM,
  locateOnLine,
  type LatLon,
  type LinePoint,
  type Place,
  type RideMatch,
  type RouteLine,
  type Rules,
} from '@humraah/contract';
import type { RideTerms } from '../../dao/ride-dao';
import { lineOf } from '../../map/course';
import { secondsAt } from '../../map/timeline';
import { timeAt } from './ride-times';

/** Points this close are one spot: the two sides of a road, or a stop and the kerb beside it. */
const SAME_SPOT_M = 100;
/** A car that is at one spot again after this far has been away and come back. */
const SIDE_TRIP_M = 1000;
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

  const line = lineOf(ride.course);
  const nearest = locateOnLine(line, origin, { toM: dropM });
  if (nearest.offM > rules.carpool.matchRadiusM) return null;
  // This also turns away a ride that would carry the passenger backwards.
  if (nearest.offM + fromDropM >= distanceM(origin, destination)) return null;

  const { boardingPoint, boardM } = chooseBoarding(ride, line, nearest, dropIdx);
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

/**
 * A stop at this spot comes first, since both sides know it by name. Otherwise, a car that comes
 * back past the spot is boarded then, which spares the passenger its side trip.
 */
function chooseBoarding(
  { stops, course }: MatchableRide,
  line: RouteLine,
  spot: LinePoint,
  dropIdx: number,
): { boardingPoint: Place; boardM: number } {
  const stopIdx = stops
    .slice(0, dropIdx)
    .findLastIndex((stop) => distanceM(stop, spot) <= SAME_SPOT_M);
  const stop = stops[stopIdx];
  if (stop) return { boardingPoint: stop, boardM: course.stopsAlongM[stopIdx] ?? 0 };

  const rest = { fromM: spot.alongM + SIDE_TRIP_M, toM: course.stopsAlongM[dropIdx] ?? 0 };
  const again = locateOnLine(line, spot, rest);
  const comesBack = again.offM <= SAME_SPOT_M && again.alongM < rest.toM;
  const { lat, lon, alongM } = comesBack ? again : spot;
  return { boardingPoint: { label: '', lat, lon }, boardM: Math.round(alongM) };
}

function walkM({ toBoardingM, fromDropM }: RideMatch): number {
  return toBoardingM + fromDropM;
}
