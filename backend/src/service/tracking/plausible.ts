import { distanceM, type LatLon } from '@humraah/contract';
import type { TimedPoint } from '../../dao/ping-dao';

/** A phone's estimate of the server's time may run this far ahead. */
export const CLOCK_SLACK_MS = 10_000;
/** This is about 160 km/h. */
const TOP_SPEED_M_PER_S = 45;
/** This is about 60 km/h, which is a good average through any town. */
const BRISK_M_PER_S = 17;
/** On a faster road, a car may get this many times as far as expected. */
const BRISK_SHARE = 1.5;
/** The map follows a car through any error short of this, since the next ping puts it right. */
const STRAY_M = 5000;

/** Returns the farthest that a car can go between two pings. */
export function reachM(from: TimedPoint, to: TimedPoint): number {
  return (TOP_SPEED_M_PER_S * (to.atMs - from.atMs)) / 1000;
}

/**
 * Limits the distance that is billed without pings, for a time in which the car was expected to
 * cover `expectedM`.
 */
export function maxUnseenDistanceM(elapsedS: number, expectedM: number): number {
  return Math.max(BRISK_M_PER_S * elapsedS, BRISK_SHARE * expectedM);
}

/**
 * Tells whether a ping is impossibly far from both of the two before it. A second ping at the same
 * place is believed.
 */
export function isStray(ping: TimedPoint, earlier: TimedPoint[]): boolean {
  if (earlier.length === 0) return false;
  return earlier.slice(-2).every((other) => distanceM(other, ping) > reachM(other, ping) + STRAY_M);
}

/** A receiver that has no position reports (0, 0), which is open sea. */
export function hasFix({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) > 0.001 || Math.abs(lon) > 0.001;
}
