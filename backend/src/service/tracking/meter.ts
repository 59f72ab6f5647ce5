import { distanceM, type LatLon } from '@humraah/contract';
import type { TimedPoint } from '../../dao/ping-dao';
import { cleanTrace, isGap, isJump, type MeterPing } from './clean-trace';
import { findStopsInGaps, lengthM, type PassedStop, type StopsInGaps } from './stops-in-gaps';

/** A parked car's position wanders, but by less than this. */
const MOVEMENT_M = 50;

/** A hop is one movement that the meter bills. */
export interface Hop {
  from: TimedPoint;
  to: TimedPoint;
  /** The car made these stops during a gap in its pings. */
  via: LatLon[];
  /** The distance is measured in straight lines. */
  distanceM: number;
  /** No ping came on the way, so the car's path is unknown. */
  isGap: boolean;
}

/**
 * Finds the hops in a trip's pings, which may be in any order, or returns null if the pings tell
 * nothing about the trip. `start` says where and when the trip began, in case the phone was silent
 * at first.
 */
export function readMeter(
  pings: MeterPing[],
  tripMs: number,
  start?: TimedPoint,
  stops: PassedStop[] = [],
): Hop[] | null {
  const trace = cleanTrace(pings);
  const [first, last] = [trace[0], trace.at(-1)];
  if (!first || !last || first === last) return null;

  const origin = start && isGap(start, first) ? start : first;
  const hops = findHops(origin, trace, findStopsInGaps([origin, ...trace], stops));
  // A few pings at the kerb, and then silence, do not show that the car stayed there.
  const isGlimpse = !isGap(first, last) && last.atMs - first.atMs < tripMs / 2;
  return hops.length === 0 && isGlimpse ? null : hops;
}

function findHops(first: TimedPoint, trace: TimedPoint[], stopsInGaps: StopsInGaps): Hop[] {
  const hops: Hop[] = [];
  let [counted, previous] = [first, first];

  function countUpTo(to: TimedPoint, overGap = false, via: LatLon[] = []): void {
    const hopM = lengthM([counted, ...via, to]);
    if (hopM > 0) hops.push({ from: counted, to, via, distanceM: hopM, isGap: overGap });
    counted = to;
  }

  for (const ping of trace) {
    if (isJump(previous, ping)) counted = ping;
    else if (stopsInGaps.has(ping)) countUpTo(ping, true, stopsInGaps.get(ping));
    else if (distanceM(counted, ping) >= MOVEMENT_M) countUpTo(ping, isGap(previous, ping));
    previous = ping;
  }
  if (hops.length > 0) countUpTo(previous);
  return hops;
}
