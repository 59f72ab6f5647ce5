import {
  computeFare,
  decodePolyline,
  isSamePlace,
  locateOnLine,
  measureLine,
  OFF_ROUTE_M,
  pointAlong,
  type Place,
} from '@humraah/contract';
import { max } from 'date-fns/max';
import type { Context } from '../../context';
import type { Fix } from '../../dao/ping-dao';
import type { StopsPlan } from '../../dao/stop-change-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { findTrackedTrip } from '../../dao/tracked-trip-dao';
import type { RouteStop } from '../../map/route';
import { spliceRoute, type StoredRoute } from '../../map/splice-route';
import { Refusal } from '../../refusal/refusal';
import { requireStopsApart } from '../places/route-trip';
import { findCar } from '../tracking/follow-car';
import { tryRoute } from '../tracking/try-route';
import { carryWaitOver } from './there-and-back';

/**
 * Works out a live trip's route and estimate with other stops. It finds routes, so it must not be
 * called inside a transaction.
 */
export async function planStops(
  ctx: Context,
  trip: TaxiTripRow,
  wanted: Place[],
): Promise<StopsPlan> {
  const fixed = requireFixedStopsKept(trip, wanted);
  const ahead = wanted.slice(fixed.length);
  const stops = [...fixed, ...ahead];
  // A car that has left may be sent back to the stop that it came from.
  requireStopsApart(trip.startedAt ? ahead : stops);

  const { route, carM } = await routeFromCar(ctx, trip, fixed.length - 1, ahead);
  const wait = carryWaitOver(trip, stops);
  const durationS = route.durationS + (wait?.durationS ?? 0);
  const stopIdx = stops.findIndex(
    (stop, idx) => !isSamePlace(stop, trip.stops[idx]) || idx === stops.length - 1,
  );
  return {
    ...route,
    stops,
    wait,
    durationS,
    scheduledAt: trip.scheduledAt,
    fareEstimatePaise: computeFare(trip.rates, route.distanceM, durationS).farePaise,
    branch: { stopIdx, alongM: carM },
  };
}

/** Returns the pickup and the stops that the car has reached, which the new stops must begin with. */
export function requireFixedStopsKept(trip: TaxiTripRow, wanted: Place[]): Place[] {
  const fixed = trip.stops.slice(0, Math.max(1, trip.nextStopIdx));
  const beforeDropOff = wanted.slice(0, -1);
  const lost = fixed.find((stop, idx) => !isSamePlace(stop, beforeDropOff[idx]));
  if (lost === fixed[0]) throw new Refusal('pickup_cannot_change');
  if (lost) throw new Refusal('stop_already_passed', { stop: lost.label });
  return fixed;
}

/**
 * The way that the car has come is taken from the map and not from its meter, so that a driver's
 * detour never becomes part of an estimate that the rider agrees to.
 */
async function routeFromCar(
  ctx: Context,
  trip: TaxiTripRow,
  legIdx: number,
  stopsAhead: Place[],
): Promise<{ route: StoredRoute; carM: number }> {
  const line = measureLine(decodePolyline(trip.polyline));
  const legEndM = (idx: number): number => line[trip.legs[idx]?.endIdx ?? 0]?.alongM ?? 0;
  // The car is known to have been at its last stop, and at the place of any earlier change.
  const knownM = Math.max(legEndM(legIdx - 1), trip.stopChanges.at(-1)?.branch.alongM ?? 0);
  const known: RouteStop = { ...pointAlong(line, knownM), role: 'roadside' };

  const now = ctx.clock.now();
  const departAt = trip.startedAt ? now : max([now, trip.startsAt]);
  const car = await findCarSinceStart(ctx, trip);
  const from: RouteStop = car ? { lat: car.lat, lon: car.lon, role: 'car' } : known;
  const ahead = await ctx.roads.route([from, ...stopsAhead], { departAt, heading: car?.heading });

  const onLeg = locateOnLine(line, from, { fromM: knownM, toM: legEndM(legIdx) });
  if (car && onLeg.offM <= OFF_ROUTE_M) {
    return spliceRoute(trip, { legIdx, keptM: onLeg.alongM, toCar: null, ahead });
  }
  const toCar = car ? await tryRoute(ctx, [known, from], { departAt }) : null;
  return spliceRoute(trip, { legIdx, keptM: knownM, toCar, ahead });
}

async function findCarSinceStart(
  ctx: Context,
  { id, startedAt }: TaxiTripRow,
): Promise<Fix | undefined> {
  const tracked = startedAt && (await findTrackedTrip(ctx.db, id));
  const car = tracked && (await findCar(ctx, tracked));
  return car && car.atMs > Number(startedAt) ? car : undefined;
}
