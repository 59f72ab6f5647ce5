import { randomInt } from 'node:crypto';
import type { LatLon, Place, Rules } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { max } from 'date-fns/max';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { distanceToStopM, toStopPoints, type StopPoint } from '../tracking/stop-point';

export function pickupOf({ stops }: { stops: Place[] }): Place {
  return stopAt(stops, 0);
}

export function dropOffOf({ stops }: { stops: Place[] }): Place {
  return stopAt(stops, -1);
}

export function driverOf({ driverId }: TaxiTripRow): string {
  if (!driverId) throw new Error('The trip has no driver');
  return driverId;
}

export function startOf({ startedAt }: TaxiTripRow): Date {
  if (!startedAt) throw new Error('The trip has not started');
  return startedAt;
}

/** Whether this driver is on the way to the trip's pickup, or waiting there. */
export function isFetchedBy(trip: TaxiTripRow, driverId: string): boolean {
  return trip.driverId === driverId && !trip.startedAt && !trip.endedAt;
}

/** A negative index counts from the end, so the drop-off is -1. */
export function stopPointAt(trip: Pick<TaxiTripRow, 'stops' | 'legs'>, idx: number): StopPoint {
  return stopAt(toStopPoints(trip), idx);
}

/** A request is void once the trip is over or the driver who was asked has left it. */
export function stopRequestOf(trip: TaxiTripRow): TaxiTripRow['stopRequest'] {
  return !trip.endedAt && trip.stopRequest?.driverId === trip.driverId ? trip.stopRequest : null;
}

/** Returns when a change of stops gave a stop its place in the route, or 0 if it was booked there. */
export function stopSetAtMs(trip: Pick<TaxiTripRow, 'stopChanges'>, stopIdx: number): number {
  const change = trip.stopChanges.findLast(({ branch }) => branch.stopIdx <= stopIdx);
  return change ? Date.parse(change.at) : 0;
}

export function hasArrived(rules: Rules, stop: StopPoint, position: LatLon): boolean {
  return distanceToStopM(stop, position) <= rules.taxi.arrivalRadiusM;
}

/** The new PIN always differs from the previous one, which an earlier driver may have been told. */
export function generatePin(previous?: string): string {
  const pin = String(randomInt(10_000)).padStart(4, '0');
  return pin === previous ? generatePin(previous) : pin;
}

export function freeCancelUntil(rules: Rules, { assignedAt }: TaxiTripRow): Date | null {
  return assignedAt && addSeconds(assignedAt, rules.taxi.freeCancelS);
}

/** Cancelling stays free until the last free second has fully passed. */
export function cancelFeePaise(rules: Rules, trip: TaxiTripRow, now: Date): number {
  const freeUntil = freeCancelUntil(rules, trip);
  return freeUntil && differenceInSeconds(now, freeUntil) > 0 ? rules.taxi.cancelFeePaise : 0;
}

/** Waiting before the time that the rider asked for does not count. */
export function noShowFrom(
  rules: Rules,
  { waitingSince, startsAt }: Pick<TaxiTripRow, 'waitingSince' | 'startsAt'>,
): Date | null {
  return waitingSince && addSeconds(max([waitingSince, startsAt]), rules.taxi.noShowWaitS);
}

function stopAt<Stop>(stops: Stop[], idx: number): Stop {
  const stop = stops.at(idx);
  if (!stop) throw new Error('A trip has a pickup and a drop-off');
  return stop;
}
