// These rules work out which middle stops a car has passed, with pings or without them.
import {
  decodePolyline,
  locateOnLine,
  measureLine,
  OFF_ROUTE_M,
  type LatLon,
} from '@humraah/contract';
import type { TimedPoint } from '../../dao/ping-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { distanceToStopM, toRouteStop, toStopPoints } from '../tracking/stop-point';
import { findStopsInGaps, isSeenAt, type PassedStop } from '../tracking/stops-in-gaps';
import { stopSetAtMs } from './trip-rules';

/** A car may set its rider down this far short of a stop. */
const SET_DOWN_WITHIN_M = 400;

/**
 * Lists the middle stops that the trace shows or the driver confirmed, up to the first that is
 * neither.
 */
export function listPassedStops(
  trip: Pick<TaxiTripRow, 'stops' | 'legs' | 'stopsReachedAt' | 'stopChanges'>,
  trace: TimedPoint[],
): PassedStop[] {
  const passed: PassedStop[] = [];
  for (const stop of toStopPoints(trip).slice(1, -1)) {
    const stopIdx = passed.length + 1;
    const afterMs = Math.max(passed.at(-1)?.passedAtMs ?? 0, stopSetAtMs(trip, stopIdx));
    const seen = trace.find((ping) => ping.atMs >= afterMs && isSeenAt(stop, ping));
    const confirmedAt = trip.stopsReachedAt[stopIdx];
    const passedAtMs = Math.min(
      seen?.atMs ?? Infinity,
      confirmedAt ? Date.parse(confirmedAt) : Infinity,
    );
    if (passedAtMs === Infinity) break;
    passed.push({ ...stop, passedAtMs });
  }
  return passed;
}

/**
 * Lists the middle stops that the car cannot have made. Nobody confirmed them, no ping came near,
 * and no silence was long enough to get there.
 */
export function listSkippedStopIdxs(trip: TaxiTripRow, trace: TimedPoint[]): number[] {
  return toStopPoints(trip).flatMap((stop, stopIdx) => {
    if (stopIdx < trip.nextStopIdx || stopIdx === trip.stops.length - 1) return [];
    const cameNear = trace.some((ping) => distanceToStopM(stop, ping) <= SET_DOWN_WITHIN_M);
    const fitsInSilence = findStopsInGaps(trace, [{ ...stop, passedAtMs: Infinity }]).size > 0;
    return cameNear || fitsInSilence ? [] : stopIdx;
  });
}

/**
 * Lists the middle stops that a car made after its last ping: those that the driver confirmed, and
 * those that the booked route passes before the place where the rider got out.
 */
export function listUnseenStops(
  trip: TaxiTripRow,
  passed: PassedStop[],
  lastSeen: TimedPoint,
  gotOut?: LatLon | 'at_drop_off',
): LatLon[] {
  const line = measureLine(decodePolyline(trip.polyline));
  const middleStops = toStopPoints(trip).slice(1, -1).map(toRouteStop);

  return middleStops.filter((_, idx) => {
    const stopM = line[trip.legs[idx]?.endIdx ?? 0]?.alongM;
    const isBeyondStop = (position: LatLon): boolean =>
      locateOnLine(line, position, { fromM: stopM }).offM + OFF_ROUTE_M <
      locateOnLine(line, position, { toM: stopM }).offM;

    if (isBeyondStop(lastSeen)) return false;
    const passedAtMs = passed[idx]?.passedAtMs;
    if (passedAtMs !== undefined) return passedAtMs > lastSeen.atMs;
    return gotOut === 'at_drop_off' || (gotOut !== undefined && isBeyondStop(gotOut));
  });
}
