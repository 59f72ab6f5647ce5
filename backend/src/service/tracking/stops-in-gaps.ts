import { distanceM, measureLine, type LatLon } from '@humraah/contract';
import type { TimedPoint } from '../../dao/ping-dao';
import { isGap } from './clean-trace';
import { maxUnseenDistanceM } from './plausible';
import { distanceToStopM, toRouteStop, type StopPoint } from './stop-point';

/** A trace that comes this near to a stop already holds the way there. */
const SEEN_M = 200;
/** A driver may tap "Reached stop" just before pulling up. */
const EARLY_TAP_MS = 60_000;

export interface PassedStop extends StopPoint {
  /** The stop was seen or confirmed at this time, which can be long after the car was there. */
  passedAtMs: number;
}

/** Maps the ping that ends a gap to the stops that were made during the gap. */
export type StopsInGaps = Map<TimedPoint, LatLon[]>;

export function isSeenAt(stop: StopPoint, ping: LatLon): boolean {
  return distanceToStopM(stop, ping) <= SEEN_M;
}

export function lengthM(points: LatLon[]): number {
  return measureLine(points).at(-1)?.alongM ?? 0;
}

/**
 * Puts each confirmed stop that no ping shows into the gap that it lengthens least, keeping their
 * order.
 */
export function findStopsInGaps(trace: TimedPoint[], stops: PassedStop[]): StopsInGaps {
  const found: StopsInGaps = new Map();
  let rest = trace;
  for (const stop of stops) {
    const seenIdx = rest.findIndex((ping) => isSeenAt(stop, ping));
    if (seenIdx >= 0) {
      rest = rest.slice(seenIdx);
      continue;
    }
    const [shortest] = listDetours(rest, stop, found).sort((a, b) => a.addedM - b.addedM);
    if (!shortest) continue;
    found.set(shortest.to, shortest.via);
    rest = rest.slice(rest.indexOf(shortest.to) - 1);
  }
  return found;
}

/**
 * Lists the gaps that began before a stop was confirmed, and that lasted long enough to drive
 * through it.
 */
function listDetours(
  trace: TimedPoint[],
  stop: PassedStop,
  found: StopsInGaps,
): { to: TimedPoint; via: LatLon[]; addedM: number }[] {
  return trace.flatMap((to, idx) => {
    const from = trace[idx - 1];
    if (!from || !isGap(from, to) || from.atMs > stop.passedAtMs + EARLY_TAP_MS) return [];

    const earlier = found.get(to) ?? [];
    const via = [...earlier, toRouteStop(stop)];
    const throughM = lengthM([from, ...via, to]);
    if (throughM > maxUnseenDistanceM((to.atMs - from.atMs) / 1000, distanceM(from, to))) return [];
    return [{ to, via, addedM: throughM - lengthM([from, ...earlier, to]) }];
  });
}
