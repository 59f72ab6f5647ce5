// A trip there and back is an ordinary trip whose drop-off is its pickup, with a wait at one stop.
import {
  isSamePlace,
  MAX_STOPS_BETWEEN,
  returnsToPickup,
  WAITING_WITHIN_M,
  type LatLon,
  type Place,
  type Wait,
} from '@humraah/contract';
import type { TimedPoint } from '../../dao/ping-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { distanceToStopM } from '../tracking/stop-point';
import { isSeenAt } from '../tracking/stops-in-gaps';
import { pickupOf, stopPointAt } from './trip-rules';

/** A driver who has to wait may park this far away, even in a basement with no signal. */
const PARKED_WITHIN_M = 1000;

export function addWayBack(stops: Place[], waitS: number): { stops: Place[]; wait: Wait } {
  const stopIdx = stops.length - 1;
  if (stopIdx > MAX_STOPS_BETWEEN) throw new Refusal('no_stop_left_for_return');
  return { stops: [...stops, pickupOf({ stops })], wait: { stopIdx, durationS: waitS } };
}

/**
 * Returns a trip's wait after a change of stops. It stays with its stop. If that stop is gone and
 * the trip still returns, it moves to the last stop before the return.
 */
export function carryWaitOver(trip: TaxiTripRow, stops: Place[]): Wait | null {
  const { wait, nextStopIdx } = trip;
  if (!wait || wait.stopIdx < nextStopIdx) return wait;

  const waitPlace = trip.stops[wait.stopIdx];
  const keptIdx = stops.slice(0, -1).findLastIndex((stop) => isSamePlace(stop, waitPlace));
  const stopIdx = keptIdx < 0 && returnsToPickup(stops) ? stops.length - 2 : keptIdx;
  return stopIdx >= Math.max(1, nextStopIdx) ? { ...wait, stopIdx } : null;
}

/** Returns how much of the booked wait lay ahead of a car that went on through these places. */
export function measureWaitLeftS(
  trip: TaxiTripRow,
  lastSeen: TimedPoint,
  places: LatLon[],
): number {
  if (!trip.wait) return 0;
  const { stopIdx, durationS } = trip.wait;
  const isStopAhead = places.some((place) => isSeenAt(stopPointAt(trip, stopIdx), place));
  if (!isStopAhead && !isNearWait(trip, lastSeen)) return 0;

  const reachedAt = trip.stopsReachedAt[stopIdx];
  const waitedS = reachedAt ? Math.max(0, lastSeen.atMs - Date.parse(reachedAt)) / 1000 : 0;
  return Math.max(0, durationS - waitedS);
}

/** Returns when the booked wait ends, if the car was last seen where it may be waiting. */
export function findWaitEndMs(trip: TaxiTripRow, trace: TimedPoint[]): number | undefined {
  const car = trace.at(-1);
  if (!trip.wait || !car || !isNearWait(trip, car)) return undefined;
  const reachedAt = trip.stopsReachedAt[trip.wait.stopIdx];
  const cameNear = trace.find((ping) => isNearWait(trip, ping)) ?? car;
  return (reachedAt ? Date.parse(reachedAt) : cameNear.atMs) + trip.wait.durationS * 1000;
}

/** A car may set its rider down a little short of the stop, or go farther to park once it has. */
export function isNearWait(trip: TaxiTripRow, position: LatLon): boolean {
  if (!trip.wait) return false;
  const { stopIdx } = trip.wait;
  const withinM = trip.stopsReachedAt[stopIdx] ? PARKED_WITHIN_M : WAITING_WITHIN_M;
  return distanceToStopM(stopPointAt(trip, stopIdx), position) <= withinM;
}
