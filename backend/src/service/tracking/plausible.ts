import { distanceM } from '@humraah/contract';
import type { TimedPoint } from '../../dao/ping-dao';

/** How far a phone's idea of the server's time may run ahead of it. */
export const CLOCK_SLACK_MS = 10_000;
/** About 160 km/h. */
const TOP_SPEED_M_PER_S = 45;
/** About 60 km/h, which is a good average through any town. */
const BRISK_M_PER_S = 17;
/** How much farther than expected a car may get in a given time, on a faster road. */
const BRISK_SHARE = 1.5;
/** The map follows a car through any error short of this, since the next ping puts it right. */
const STRAY_M = 5000;

/** The farthest that a car can go between two pings. */
export function reachM(from: TimedPoint, to: TimedPoint): number {
  return (TOP_SPEED_M_PER_S * (to.atMs - from.atMs)) / 1000;
}

/** The most that a car is billed for on someone's word, in a time that should have taken it `expectedM`. */
export function maxUnseenDistanceM(elapsedS: number, expectedM: number): number {
  return Math.max(BRISK_M_PER_S * elapsedS, BRISK_SHARE * expectedM);
}

/** Whether a ping is wildly far from both of the two before it. A second one there is believed. */
export function isStray(ping: TimedPoint, earlier: TimedPoint[]): boolean {
  const isFarFrom = (other: TimedPoint): boolean =>
    distanceM(other, ping) > reachM(other, ping) + STRAY_M;
  return earlier.length > 0 && earlier.slice(-2).every(isFarFrom);
}
