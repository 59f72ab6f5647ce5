// These functions measure what the ride check's rules need to know about a trace.
import { distanceM } from '@humraah/contract';
import type { TimedPoint } from '../../../dao/ping-dao';
import { isGap } from '../../tracking/clean-trace';
import { distanceToStopM, type StopPoint } from '../../tracking/stop-point';

/** A driver stops where there is room, which may be some way from the pin. */
const AT_STOP_M = 300;
const STANDING_M = 50;
const WALKING_M_PER_S = 2;
const SHORTEST_HALT_MS = 30_000;
/** Fewer pings in a row than this may all be wrong. */
export const BELIEVED_PINGS = 3;
/** A ping this close in time to the last one may stand in for it, in case the last one is wrong. */
const LATEST_MS = 15_000;

interface Stand {
  spot: TimedPoint;
  durationMs: number;
}

export function isAtStop(stop: StopPoint, ping: TimedPoint): boolean {
  return distanceToStopM(stop, ping) <= AT_STOP_M;
}

/** Tells whether the car was at this stop, unless its pings show that it drove straight past. */
export function mayHaveHaltedAt(stop: StopPoint, trace: TimedPoint[]): boolean {
  return trace.some((ping, idx) => {
    if (!isAtStop(stop, ping)) return false;
    const next = trace[idx + 1];
    if (!next || next.atMs - ping.atMs > SHORTEST_HALT_MS) return true;
    return distanceM(ping, next) <= (WALKING_M_PER_S * (next.atMs - ping.atMs)) / 1000;
  });
}

/** Returns the trace from the ping that came nearest to a stop. */
export function sinceNearest(stop: StopPoint, trace: TimedPoint[]): TimedPoint[] {
  let nearest = { idx: 0, awayM: Infinity };
  for (const [idx, ping] of trace.entries()) {
    const awayM = distanceToStopM(stop, ping);
    if (awayM < nearest.awayM) nearest = { idx, awayM };
  }
  return trace.slice(nearest.idx);
}

/** Returns how near the car has come to a stop, which is Infinity if it was never seen. */
export function nearestApproachM(stop: StopPoint, trace: TimedPoint[]): number {
  const [nearest] = sinceNearest(stop, trace);
  return nearest ? distanceToStopM(stop, nearest) : Infinity;
}

/** Tells whether the pings run through a moment with no gap. */
export function wasTrackedAt(trace: TimedPoint[], momentMs: number): boolean {
  const before = trace.findLast(({ atMs }) => atMs < momentMs);
  const after = trace.find(({ atMs }) => atMs >= momentMs);
  return before !== undefined && after !== undefined && !isGap(before, after);
}

/** Finds for how long the car has been within 50 m of where it was last seen. */
export function findLastStand(trace: TimedPoint[]): Stand | undefined {
  const lastMs = trace.at(-1)?.atMs ?? 0;
  const [longest] = trace
    .slice(-BELIEVED_PINGS)
    .filter(({ atMs }) => lastMs - atMs <= LATEST_MS)
    .map((spot) => ({ spot, durationMs: spot.atMs - findArrivalMs(spot, trace) }))
    .sort((a, b) => b.durationMs - a.durationMs);
  return longest;
}

/** A parked car's position jumps now and then, so one or two pings elsewhere do not end a stand. */
function findArrivalMs(spot: TimedPoint, trace: TimedPoint[]): number {
  let arrivalMs = spot.atMs;
  let pingsElsewhere = 0;
  for (const ping of trace.slice(0, trace.lastIndexOf(spot)).reverse()) {
    if (distanceM(ping, spot) < STANDING_M) {
      arrivalMs = ping.atMs;
      pingsElsewhere = 0;
    } else if (++pingsElsewhere === BELIEVED_PINGS) {
      break;
    }
  }
  return arrivalMs;
}
