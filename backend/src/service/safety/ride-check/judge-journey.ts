// These are the ride check's five rules. They decide from the trace and the clock alone.
import {
  distanceM,
  locateOnLine,
  type LatLon,
  type RideCheckReason,
  type RouteLine,
  type Rules,
  type TripEnding,
} from '@humraah/contract';
import type { TimedPoint } from '../../../dao/ping-dao';
import { isGap, isJump } from '../../tracking/clean-trace';
import type { Waypoint } from '../../tracking/planned-route';
import { distanceToStopM, type StopPoint } from '../../tracking/stop-point';
import {
  BELIEVED_PINGS,
  findLastStand,
  isAtStop,
  nearestApproachM,
  sinceNearest,
} from './read-trace';

/** A ring road or a bypass leads away from a distant stop by up to this share of the distance. */
const DETOUR = { share: 0.2, maxM: 2500 };
/** A car that has stood for less than this may only be at a red light. */
const RED_LIGHT_MS = 180_000;

/** A journey is one traveller's time in the car, from getting in until now. */
export interface Journey {
  boardedAtMs: number;
  /** These are the car's usable pings since then, in time order. */
  trace: TimedPoint[];
  isBetweenCities: boolean;
  /** The car may wait at these for any length of time. */
  stops: StopPoint[];
  line: RouteLine;
  lastStop: Waypoint;
  nextStop: Waypoint;
  /** A carpool passenger gets out here. Their host may bypass the stops before it. */
  ownStop?: Waypoint;
  /** The rider chose the next stop at this time, so earlier pings say nothing about the way there. */
  nextStopSetAtMs?: number;
  /** The car is near a stop where it is booked to wait until this time. */
  waitsUntilMs?: number;
}

export interface JourneyEnd {
  by: TripEnding['by'];
  atMs: number;
  trace: TimedPoint[];
  /** The traveller was left this far from their drop-off, as far as the trace shows. */
  shortM: number;
}

export function judgeJourney(rules: Rules, journey: Journey, nowMs: number): RideCheckReason[] {
  const reasons: RideCheckReason[] = [];
  if (isOffRoute(rules, journey)) reasons.push('off_route');
  if (timeToLongStopMs(rules, journey) <= 0) reasons.push('long_stop');
  if (silentFromMs(rules, journey) <= nowMs) reasons.push('silent');
  return reasons;
}

/** A rider who ends the trip knows where they are, and is not asked. */
export function judgeJourneyEnd(rules: Rules, end: JourneyEnd): RideCheckReason | null {
  if (end.by === 'rider') return null;
  if (end.by === 'server') return isMoving(rules, end) ? 'ended_moving' : null;
  return end.shortM > rules.rideCheck.endedShortM ? 'ended_short' : null;
}

/**
 * Returns the first moment at which a long stop or a silence could be complete. It is null for a
 * car that is already silent, whose next ping will cause a look.
 */
export function findNextLookMs(rules: Rules, journey: Journey, nowMs: number): number | null {
  const silentMs = silentFromMs(rules, journey);
  if (silentMs <= nowMs) return null;

  const car = journey.trace.at(-1);
  const leftMs = timeToLongStopMs(rules, journey);
  if (!car || leftMs <= 0 || isGap(car, { ...car, atMs: nowMs })) return silentMs;
  // Only a ping can show that the car still stands, so the look may have to wait for the next one.
  const nextPingMs = nowMs + Math.max(1, rules.tracking.pingEveryS) * 1000;
  return Math.min(silentMs, Math.max(car.atMs + leftMs, nextPingMs));
}

export function isBetweenCities({ rideCheck }: Rules, [first, ...others]: LatLon[]): boolean {
  return others.some((stop) => first && distanceM(first, stop) > rideCheck.betweenCitiesM);
}

function isOffRoute(rules: Rules, journey: Journey): boolean {
  const { trace, line, lastStop, nextStop, nextStopSetAtMs = 0 } = journey;
  const leg = sinceNearest(lastStop, trace).filter(({ atMs }) => atMs >= nextStopSetAtMs);
  const [furthestOn] = sinceNearest(nextStop, leg);
  if (!furthestOn || !hasMovedAway(rules, nextStop, leg)) return false;
  if (isHeadingForOwnStop(rules, journey, sinceNearest(nextStop, leg))) return false;

  // The part already driven is left out, so that a car that goes back along it is off the route.
  const plannedLeg = { fromM: lastStop.alongM, toM: nextStop.alongM };
  const ahead = { fromM: locateOnLine(line, furthestOn, plannedLeg).alongM };
  const latest = leg.slice(-BELIEVED_PINGS);
  const offRoute = latest.filter(
    (ping) => locateOnLine(line, ping, ahead).offM > rules.rideCheck.offRouteM,
  );
  // One ping is enough if the car had time to get there, since pings may be minutes apart.
  const hasJumped = latest.some((ping, idx) => isJump(latest[idx - 1] ?? ping, ping));
  return hasJumped ? offRoute.length === BELIEVED_PINGS : offRoute.at(-1) === latest.at(-1);
}

function hasMovedAway({ rideCheck }: Rules, stop: StopPoint, leg: TimedPoint[]): boolean {
  const nearestM = nearestApproachM(stop, leg);
  const allowedM = Math.max(rideCheck.furtherM, Math.min(nearestM * DETOUR.share, DETOUR.maxM));
  const car = leg.at(-1);
  return car !== undefined && distanceToStopM(stop, car) > nearestM + allowedM;
}

/** Tells whether at least half of a move has brought the car nearer to the passenger's own stop. */
function isHeadingForOwnStop(rules: Rules, { ownStop }: Journey, move: TimedPoint[]): boolean {
  const [from, to] = [move[0], move.at(-1)];
  if (!ownStop || !from || !to || hasMovedAway(rules, ownStop, move)) return false;
  return distanceToStopM(ownStop, from) - distanceToStopM(ownStop, to) >= distanceM(from, to) / 2;
}

/** Returns how much longer the car must stand, after its last ping, to have made a long stop. */
function timeToLongStopMs({ rideCheck }: Rules, journey: Journey): number {
  const limitS = journey.isBetweenCities ? rideCheck.longStopBetweenCitiesS : rideCheck.longStopS;
  const stand = findLastStand(journey.trace);
  const isAwayFromStops = stand && !journey.stops.some((stop) => isAtStop(stop, stand.spot));
  if (!isAwayFromStops) return limitS * 1000;
  const sinceWaitMs = stand.spot.atMs - (journey.waitsUntilMs ?? 0);
  return limitS * 1000 - Math.max(0, Math.min(stand.durationMs, sinceWaitMs));
}

function silentFromMs({ rideCheck }: Rules, journey: Journey): number {
  const { trace, boardedAtMs, waitsUntilMs = 0 } = journey;
  return Math.max(trace.at(-1)?.atMs ?? boardedAtMs, waitsUntilMs) + rideCheck.silenceS * 1000;
}

function isMoving({ rideCheck }: Rules, { trace, atMs }: JourneyEnd): boolean {
  const stand = findLastStand(trace);
  const wasSeenLately = stand !== undefined && atMs - stand.spot.atMs < rideCheck.silenceS * 1000;
  return wasSeenLately && stand.durationMs < RED_LIGHT_MS;
}
