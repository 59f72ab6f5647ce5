// A phone can die during a trip and come back hours later. These rules keep those hours, and the
// driving that came after the trip, off the rider's bill.
import type { LatLon } from '@humraah/contract';
import type { Context } from '../../context';
import type { TimedPoint } from '../../dao/ping-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import type { Hop } from '../tracking/meter';
import { estimateUnseenPath } from '../tracking/meter-trip';
import { toRouteStop } from '../tracking/stop-point';
import type { PassedStop } from '../tracking/stops-in-gaps';
import { listPassedStops, listUnseenStops } from './passed-stops';
import { measureWaitLeftS } from './there-and-back';
import { startOf, stopPointAt } from './trip-rules';

/** With a jam and a wait, a road may take twice its usual time and an hour more. */
const SLOWEST_SHARE = 2;
const LONGEST_WAIT_S = 3600;

export function startPointOf(trip: TaxiTripRow): TimedPoint {
  return { ...toRouteStop(stopPointAt(trip, 0)), atMs: startOf(trip).getTime() };
}

/** Adds up the seconds that are not billed in the silences over which the car moved. */
export async function sumUnbilledS(
  ctx: Context,
  trip: TaxiTripRow,
  hops: Hop[],
  trace: TimedPoint[],
): Promise<number> {
  let unbilledS = 0;
  for (const { from, via, to } of hops.filter(({ isGap }) => isGap)) {
    // A hop begins where the car last moved, and it may have been seen standing there since.
    const lastSeen = trace.findLast(({ atMs }) => atMs < to.atMs) ?? from;
    unbilledS += await measureUnbilledS(ctx, trip, lastSeen, [...via, to], new Date(to.atMs));
  }
  return unbilledS;
}

/**
 * Returns the seconds that are not billed in a silence whose road led through these places. All of
 * it is billed if the road could have taken that long, and otherwise only the road's usual time.
 * A wait that the rider booked is billed in either case.
 */
export async function measureUnbilledS(
  ctx: Context,
  trip: TaxiTripRow,
  lastSeen: TimedPoint,
  places: LatLon[],
  until: Date,
): Promise<number> {
  const waitS = measureWaitLeftS(trip, lastSeen, places);
  const silentS = (until.getTime() - lastSeen.atMs) / 1000 - waitS;
  if (silentS <= LONGEST_WAIT_S) return 0;
  const { durationS } = await estimateUnseenPath(ctx, lastSeen, places, until);
  const isPlausible = silentS <= durationS * SLOWEST_SHARE + LONGEST_WAIT_S;
  return isPlausible ? 0 : Math.round(silentS - durationS);
}

/**
 * Finds the start of a silence in which the trip must have ended: one that outlasted the rest of
 * the trip, and after which the car was farther away than the rest of the trip would take it.
 */
export async function findSilenceOverEnd(
  ctx: Context,
  trip: TaxiTripRow,
  trace: TimedPoint[],
): Promise<Date | undefined> {
  // A rider who tapped "Still riding" may well have gone beyond the drop-off.
  if (trip.stillRidingAt) return undefined;

  for (const [idx, seenAgain] of trace.entries()) {
    const lastSeen = trace[idx - 1] ?? startPointOf(trip);
    if (seenAgain.atMs - lastSeen.atMs <= LONGEST_WAIT_S * 1000) continue;

    const until = new Date(seenAgain.atMs);
    const stopsLeft = listStopsLeft(trip, listPassedStops(trip, trace.slice(0, idx)), lastSeen);
    if ((await measureUnbilledS(ctx, trip, lastSeen, stopsLeft, until)) === 0) continue;

    const rest = await estimateUnseenPath(ctx, lastSeen, stopsLeft, until);
    const driven = await estimateUnseenPath(ctx, lastSeen, [seenAgain], until);
    const beyondM = driven.distanceM - rest.distanceM;
    if (beyondM > ctx.rules.taxi.arrivalRadiusM) return new Date(lastSeen.atMs);
  }
  return undefined;
}

export function listStopsLeft(
  trip: TaxiTripRow,
  passed: PassedStop[],
  lastSeen: TimedPoint,
): LatLon[] {
  return [
    ...listUnseenStops(trip, passed, lastSeen, 'at_drop_off'),
    toRouteStop(stopPointAt(trip, -1)),
  ];
}
