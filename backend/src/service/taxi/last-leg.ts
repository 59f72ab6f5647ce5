import type { Rules } from '@humraah/contract';
import type { TimedPoint } from '../../dao/ping-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { distanceToStopM } from '../tracking/stop-point';
import { listPassedStops } from './passed-stops';
import { stopPointAt, stopSetAtMs } from './trip-rules';

type RoutedTrip = Pick<TaxiTripRow, 'stops' | 'legs' | 'stopsReachedAt' | 'stopChanges'>;

/** Lists the pings since the car has had only its drop-off ahead. There are none until then. */
export function listLastLegPings(
  rules: Rules,
  trip: RoutedTrip,
  trace: TimedPoint[],
): TimedPoint[] {
  const stopsDoneAtMs = findStopsDoneAtMs(trip, trace);
  const afterStops = trace.filter(({ atMs }) => atMs >= stopsDoneAtMs);

  // A halt at a place before it became the drop-off is no arrival. Only where the car was at that
  // moment counts, since its phone may send nothing more from there.
  const setAtMs = stopSetAtMs(trip, trip.stops.length - 1);
  const since = afterStops.filter(({ atMs }) => atMs >= setAtMs);
  const before = afterStops.findLast(({ atMs }) => atMs < setAtMs);
  const isRecent = before && setAtMs - before.atMs < rules.tracking.silentAfterS * 1000;
  return isRecent ? [{ ...before, atMs: setAtMs }, ...since] : since;
}

/**
 * Returns when the car was done with its middle stops, or Infinity. A rider may turn back short of a
 * stop, so one that the car missed counts from when it was nearer to that stop than to the drop-off.
 */
function findStopsDoneAtMs(trip: RoutedTrip, trace: TimedPoint[]): number {
  const passed = listPassedStops(trip, trace);
  const dropOff = stopPointAt(trip, -1);
  let doneAtMs = passed.at(-1)?.passedAtMs ?? 0;

  for (let stopIdx = passed.length + 1; stopIdx < trip.stops.length - 1; stopIdx++) {
    const stop = stopPointAt(trip, stopIdx);
    const fromMs = Math.max(doneAtMs, stopSetAtMs(trip, stopIdx));
    const cameNear = trace.find(
      (ping) => ping.atMs >= fromMs && distanceToStopM(stop, ping) < distanceToStopM(dropOff, ping),
    );
    doneAtMs = cameNear?.atMs ?? Infinity;
  }
  return doneAtMs;
}
