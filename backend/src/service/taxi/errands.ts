// A driver may use a booked wait for errands of their own. Their rider is away and cannot object, so
// these rules keep that driving off the bill.
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import type { Hop } from '../tracking/meter';
import { isSeenAt, type PassedStop } from '../tracking/stops-in-gaps';
import { isNearWait } from './there-and-back';

/** A car that takes this long over one hop has halted, or has gone silent. */
const HALT_MS = 30_000;

export function leaveOutErrands(trip: TaxiTripRow, hops: Hop[], passed: PassedStop[]): Hop[] {
  let billed = hops;
  for (const outing of listOutings(trip, hops, passed)) {
    // A long U-turn looks the same, but the quote has it, so it adds nothing to the quoted distance.
    const isErrand = sumDistanceM(billed) - trip.distanceM > sumDistanceM(outing) / 2;
    const outingHops = new Set(outing);
    if (isErrand) billed = billed.filter((hop) => !outingHops.has(hop));
  }
  return billed;
}

/**
 * An outing leaves the stop during the booked wait, goes farther than it takes to park, and comes
 * back without calling at another of the rider's stops.
 */
function listOutings(trip: TaxiTripRow, hops: Hop[], passed: PassedStop[]): Hop[][] {
  const stop = trip.wait && passed[trip.wait.stopIdx - 1];
  if (!trip.wait || !stop) return [];
  const waitEndsAtMs = stop.passedAtMs + trip.wait.durationS * 1000;
  const nextStopAtMs = passed[trip.wait.stopIdx]?.passedAtMs ?? Infinity;

  const outings: Hop[][] = [];
  let sinceHalt: Hop[] | undefined;
  for (const hop of hops.filter(({ to }) => to.atMs > stop.passedAtMs && to.atMs <= nextStopAtMs)) {
    const isHaltAtStop = isSeenAt(stop, hop.from) && hop.to.atMs - hop.from.atMs >= HALT_MS;
    if (isHaltAtStop) {
      if (sinceHalt?.some(({ to }) => !isNearWait(trip, to))) outings.push(sinceHalt);
      sinceHalt = hop.to.atMs < waitEndsAtMs ? [] : undefined;
    }
    sinceHalt?.push(hop);
  }
  return outings;
}

function sumDistanceM(hops: Hop[]): number {
  return hops.reduce((sumM, { distanceM }) => sumM + distanceM, 0);
}
