import { distanceM, type LatLon } from '@humraah/contract';
import type { TimedPoint } from '../../dao/ping-dao';
import { cleanTrace, isGap, isJump, type MeterPing } from './clean-trace';
import { findStopsInGaps, lengthM, type PassedStop, type StopsInGaps } from './stops-in-gaps';

/** A parked car's position wanders, but by less than this. */
const MOVEMENT_M = 50;

/** A movement that is billed. */
export interface Hop {
  from: TimedPoint;
  to: TimedPoint;
  /** The stops that the car made unseen, in a gap. */
  via: LatLon[];
  /** In straight lines. */
  distanceM: number;
  /** No ping came on the way, so the car's path is unknown. */
  isGap: boolean;
}

/**
 * The movements in a trip's pings, given in any order. Null when they tell nothing of the trip.
 * `start` is where and when it began, for a phone that was silent at first.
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
