import {
  decodePolyline,
  distanceM,
  isSamePlace,
  locateOnLine,
  measureLine,
  OFF_ROUTE_M,
  type Rules,
} from '@humraah/contract';
import type { TimedPoint } from '../../dao/ping-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { distanceToStopM, type StopPoint } from '../tracking/stop-point';
import { listLastLegPings } from './last-leg';
import { hasArrived, stopPointAt } from './trip-rules';

/** A car stands when it averages no more than a crawl for this long. */
const STAND_MS = 15_000;
const CRAWL_M_PER_S = 1;
/** A parked car's position wanders by less than this. */
const SAME_SPOT_M = 30;
/**
 * A car that halts as briefly as at a red light, stays near and soon comes back was only driving
 * round to the entrance.
 */
const COMING_ROUND = { haltMs: 120_000, awayM: 1500, backMs: 600_000 };
/** The way round from a flyover, or from the far side of a divided road, takes at most this long. */
const LONGEST_WAY_ROUND_MS = 1_200_000;

export type StartedTrip = Pick<
  TaxiTripRow,
  'stops' | 'legs' | 'polyline' | 'stopsReachedAt' | 'stillRidingAt' | 'stopChanges'
>;

interface Visit {
  arrivedAtMs: number;
  /** This is the time of the last ping at the spot where the car stood. */
  stoodUntilMs: number;
  hasLeft: boolean;
}

/** Finds when the car stood at the drop-off after its stops, if it has. */
export function findDropOffVisit(
  rules: Rules,
  trip: StartedTrip,
  trace: TimedPoint[],
): Visit | undefined {
  const [stopBefore, dropOff] = [stopPointAt(trip, -2), stopPointAt(trip, -1)];
  const lastLeg = listLastLegPings(rules, trip, trace);
  // On a very short leg, waiting at the stop before must not pass for standing at the drop-off. A
  // car that was sent back to that stop has no such wait ahead of it.
  const isSentBack = isSamePlace(dropOff.place, stopBefore.place);
  const isThere = (ping: TimedPoint): boolean =>
    hasArrived(rules, dropOff, ping) &&
    (isSentBack || distanceToStopM(dropOff, ping) < distanceToStopM(stopBefore, ping));

  const [first, second] = splitIntoStays(lastLeg, isThere)
    // A tap on "Still riding" rules out the stay during which it came, and all earlier ones.
    .filter((stay) => stay.every(({ atMs }) => atMs > Number(trip.stillRidingAt)))
    .flatMap((stay) => toVisit(dropOff, stay, lastLeg) ?? []);
  if (first && wasHeldUp(trip, lastLeg, first, second)) return second;
  return first && second && wasComingRound(dropOff, lastLeg, first, second) ? second : first;
}

function splitIntoStays(
  trace: TimedPoint[],
  isThere: (ping: TimedPoint) => boolean,
): TimedPoint[][] {
  const stays: TimedPoint[][] = [];
  let stay: TimedPoint[] | undefined;
  for (const ping of trace) {
    if (!isThere(ping)) stay = undefined;
    else if (stay) stay.push(ping);
    else stays.push((stay = [ping]));
  }
  return stays;
}

/** Of several halts in one stay, such as a jam and then the gate, the nearest is the arrival. */
function toVisit(dropOff: StopPoint, stay: TimedPoint[], trace: TimedPoint[]): Visit | undefined {
  const standing = stay.filter((ping) => isStanding(ping, trace));
  const [spot] = standing.toSorted(
    (a, b) => distanceToStopM(dropOff, a) - distanceToStopM(dropOff, b),
  );
  if (!spot) return undefined;

  const isAtSpot = (ping: TimedPoint): boolean => distanceM(ping, spot) <= SAME_SPOT_M;
  return {
    arrivedAtMs: (standing.find(isAtSpot) ?? spot).atMs,
    stoodUntilMs: (stay.findLast(isAtSpot) ?? spot).atMs,
    hasLeft: stay.at(-1) !== trace.at(-1),
  };
}

/** A car is taken to stand where it was last seen, until a later ping shows otherwise. */
function isStanding(ping: TimedPoint, trace: TimedPoint[]): boolean {
  const later = trace.find(({ atMs }) => atMs >= ping.atMs + STAND_MS) ?? trace.at(-1) ?? ping;
  return distanceM(ping, later) <= (CRAWL_M_PER_S * (later.atMs - ping.atMs)) / 1000;
}

/** A car that halts beside the drop-off and then drives on along its route had road left to it. */
function wasHeldUp(trip: StartedTrip, trace: TimedPoint[], first: Visit, second?: Visit): boolean {
  const [halt, ...since] = trace.filter(
    ({ atMs }) => atMs >= first.stoodUntilMs && atMs < (second?.arrivedAtMs ?? Infinity),
  );
  if (!halt || !first.hasLeft || since.length === 0) return false;

  const line = measureLine(decodePolyline(trip.polyline));
  const lastLeg = { fromM: line[trip.legs.at(-2)?.endIdx ?? 0]?.alongM };
  const ahead = { fromM: locateOnLine(line, halt, lastLeg).alongM };
  return since.every(
    (ping) =>
      ping.atMs - halt.atMs <= LONGEST_WAY_ROUND_MS &&
      locateOnLine(line, ping, ahead).offM <= OFF_ROUTE_M,
  );
}

function wasComingRound(
  dropOff: StopPoint,
  trace: TimedPoint[],
  first: Visit,
  second: Visit,
): boolean {
  const between = trace.filter(
    ({ atMs }) => atMs > first.stoodUntilMs && atMs < second.arrivedAtMs,
  );
  return (
    first.stoodUntilMs - first.arrivedAtMs < COMING_ROUND.haltMs &&
    second.arrivedAtMs - first.stoodUntilMs <= COMING_ROUND.backMs &&
    between.every((ping) => distanceToStopM(dropOff, ping) <= COMING_ROUND.awayM)
  );
}
