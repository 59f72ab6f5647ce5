import { distanceM, type LatLon, type Rules, type SeatVerdict } from '@humraah/contract';
import type { TimedPoint } from '../../dao/ping-dao';
import { cleanTrace, type MeterPing } from '../tracking/clean-trace';
import { reachM } from '../tracking/plausible';

/** A host stops where there is room, which may be some way from the pin. */
const AT_PLACE_M = 250;
/** A car has stopped once it has moved no farther than this in this long. */
const STANDING_M = 30;
const STANDING_MS = 15_000;
/** A first ping this soon after Start shows where the host tapped it. */
const FIRST_PING_MS = 60_000;
/** A car that has gone this far has done more than leave its parking place. */
const LEFT_M = 500;

/**
 * A spot is a pinned place together with the point where the route meets the road beside it. A car
 * at either is at the spot.
 */
export type Spot = [pin: LatLon, roadside: LatLon];

/** This is a booking's match as the trace is checked against it, with a spot at each end. */
export interface BookedMatch {
  boarding: Spot;
  drop: Spot;
  boardAtMs: number;
}

/** This holds a ride's usable pings in time order, from its Start until the moment of judging. */
export interface RideTrace {
  pings: MeterPing[];
  fromMs: number;
  toMs: number;
}

/**
 * Decides from the car's pings whether a passenger was carried. A tap, such as "Reached stop", is
 * no evidence.
 */
export function judgeBooking(
  { carpool }: Rules,
  match: BookedMatch,
  trace: RideTrace,
): SeatVerdict {
  if (wasCarried(match, trace, carpool.leaveEarlyS * 1000)) return 'carried';
  if (stayedAway(match, trace, carpool.neverCameBeyondM)) return 'never_came';
  return 'unknown';
}

/** Tells whether the car has been at the boarding point at all, even without stopping. */
export function hasComeBy({ boarding }: BookedMatch, { pings }: RideTrace): boolean {
  return pings.some((ping) => isAt(boarding, ping));
}

/**
 * Tells whether the car was seen away from where the ride began. That place is `origin` unless an
 * early ping shows otherwise.
 */
export function wasSeenToLeave(origin: LatLon, trace: RideTrace): boolean {
  const start = findPingAtStart(trace) ?? origin;
  return trace.pings.some((ping) => distanceM(start, ping) > LEFT_M);
}

/** Tells whether the car stopped at the boarding point, and has since driven away from it. */
export function hasStoppedAndLeft({ boarding }: BookedMatch, trace: RideTrace): boolean {
  return listPingsAfterStop(boarding, trace).some((ping) => distanceToM(boarding, ping) > LEFT_M);
}

function wasCarried(match: BookedMatch, trace: RideTrace, leaveEarlyMs: number): boolean {
  const aboard = listPingsAfterStop(match.boarding, trace, match.boardAtMs - leaveEarlyMs);
  return aboard.some((ping) => isAt(match.drop, ping));
}

/** Lists the pings since the car first stopped at a spot. There are none if it never did. */
function listPingsAfterStop(spot: Spot, trace: RideTrace, notBeforeMs = 0): TimedPoint[] {
  const pings = cleanTrace(trace.pings);
  // A host whose passengers are already seated taps Start and drives off at once.
  const startMs = findPingAtStart(trace)?.atMs;
  const stoppedIdx = pings.findIndex(
    (ping, idx) =>
      ping.atMs >= notBeforeMs &&
      isAt(spot, ping) &&
      (ping.atMs === startMs || isStanding(ping, pings.slice(0, idx))),
  );
  return stoppedIdx >= 0 ? pings.slice(stoppedIdx + 1) : [];
}

function isStanding(ping: TimedPoint, earlier: TimedPoint[]): boolean {
  const before = earlier.findLast(({ atMs }) => ping.atMs - atMs >= STANDING_MS);
  return before !== undefined && distanceM(before, ping) <= STANDING_M;
}

function stayedAway(
  match: BookedMatch,
  { pings, fromMs, toMs }: RideTrace,
  beyondM: number,
): boolean {
  // A host who forgot to tap Start may have carried the passenger before the trace began.
  const watched = { pings, fromMs: Math.min(fromMs, match.boardAtMs), toMs };
  return [match.boarding, match.drop].every(
    (spot) =>
      pings.every((ping) => distanceToM(spot, ping) > beyondM) && !couldVisitUnseen(spot, watched),
  );
}

/**
 * Tells whether the car had time to visit a spot without a ping showing it. Between two pings it
 * has to get there and back, while before the first or after the last it needs only one way.
 */
function couldVisitUnseen(spot: Spot, { pings, fromMs, toMs }: RideTrace): boolean {
  const [first, last] = [pings[0], pings.at(-1)];
  if (!first || !last) return true;
  if (distanceToM(spot, first) <= reachM({ ...first, atMs: fromMs }, first)) return true;
  if (distanceToM(spot, last) <= reachM(last, { ...last, atMs: toMs })) return true;
  return pings.some((ping, idx) => {
    const before = pings[idx - 1] ?? ping;
    return distanceToM(spot, before) + distanceToM(spot, ping) <= reachM(before, ping);
  });
}

function findPingAtStart({ pings: [first], fromMs }: RideTrace): TimedPoint | undefined {
  return first && first.atMs - fromMs <= FIRST_PING_MS ? first : undefined;
}

function isAt(spot: Spot, position: LatLon): boolean {
  return distanceToM(spot, position) <= AT_PLACE_M;
}

function distanceToM([pin, roadside]: Spot, position: LatLon): number {
  return Math.min(distanceM(pin, position), distanceM(roadside, position));
}
