import { distanceM, isNightInIndia } from '@humraah/contract';
import type { Context } from '../../../context';
import type { Tx } from '../../../dao/db';
import { isFitToShow, type Fix, type TimedPoint } from '../../../dao/ping-dao';
import { findTaxiTrip, type TaxiTripRow } from '../../../dao/taxi-trip-dao';
import type { TrackedTrip } from '../../../dao/tracked-trip-dao';
import type { TripWatch } from '../../../dao/trip-watch-dao';
import { findDropOffVisit } from '../../taxi/drop-off-visit';
import { toTaxiRoute } from '../../taxi/load-route';
import { findWaitEndMs } from '../../taxi/there-and-back';
import { requireTrip } from '../../taxi/trip-access';
import { listRidePings } from '../../taxi/trip-pings';
import { dropOffOf, pickupOf, startOf, stopPointAt, stopSetAtMs } from '../../taxi/trip-rules';
import { cleanTrace, isGap } from '../../tracking/clean-trace';
import { distanceToStopM } from '../../tracking/stop-point';
import { isBetweenCities } from './judge-journey';
import { describeRoute, type Traveller } from './traveller';

/** A trip that ends this soon, before the car has moved this far, was called off at the kerb. */
const CALLED_OFF = { withinMs: 60_000, movedM: 50 };

export async function readRider(
  ctx: Context,
  tx: Tx,
  { tripId, endedBy }: TripWatch,
  tracked: TrackedTrip | undefined,
): Promise<Traveller> {
  const now = ctx.clock.now();
  const trip = requireTrip(await findTaxiTrip(tx, tripId));
  const trace = (await listRidePings(tx, trip, now)).filter(isFitToShow);
  const rider: Traveller = {
    userId: trip.riderId,
    trip: { kind: 'taxi', id: tripId },
    dropOffLabel: dropOffOf(trip).label,
    isBetweenCities: isBetweenCities(ctx.rules, trip.stops),
    trace,
  };

  if (endedBy) {
    const atMs = (trip.endAskedAt ?? now).getTime();
    const shortM = wasCalledOff(trip, trace, atMs) ? 0 : measureShortM(trip, trace);
    return { ...rider, end: { by: endedBy, atMs, trace, shortM } };
  }
  // A car that has stood at the drop-off is most likely empty, and the rider is asked "Is the trip
  // over?" instead. If they answer "Still riding", that visit no longer counts.
  if (!tracked || findDropOffVisit(ctx.rules, trip, cleanTrace(trace))) return rider;

  const route = describeRoute(toTaxiRoute(trip), tracked, trip.riderId);
  const boardedAtMs = startOf(trip).getTime();
  return {
    ...rider,
    journey: {
      ...route,
      nextStopSetAtMs: stopSetAtMs(trip, trip.nextStopIdx),
      waitsUntilMs: findWaitEndMs(trip, trace),
      boardedAtMs,
      trace: beginAtPickup(trip, trace),
      isBetweenCities: rider.isBetweenCities,
    },
  };
}

/** A car that is first seen long after the PIN was at the pickup then, and may have strayed since. */
function beginAtPickup(trip: TaxiTripRow, trace: Fix[]): TimedPoint[] {
  const pickup = { ...pickupOf(trip), atMs: startOf(trip).getTime() };
  return trace[0] && isGap(pickup, trace[0]) ? [pickup, ...trace] : trace;
}

function wasCalledOff(trip: TaxiTripRow, trace: Fix[], endedAtMs: number): boolean {
  // Ending at once is also how a driver could take a rider away untracked, so at night we ask.
  if (isNightInIndia(new Date(endedAtMs))) return false;
  const hasMoved = trace.some((ping) => distanceM(trace[0] ?? ping, ping) > CALLED_OFF.movedM);
  return !hasMoved && endedAtMs - startOf(trip).getTime() < CALLED_OFF.withinMs;
}

function measureShortM(trip: TaxiTripRow, trace: Fix[]): number {
  // A metered trip's ending names a place only if that is not the drop-off.
  const leftAt =
    trip.distanceSource === 'meter'
      ? (trip.ending?.place ?? dropOffOf(trip))
      : (trace.at(-1) ?? pickupOf(trip));
  return distanceToStopM(stopPointAt(trip, -1), leftAt);
}
