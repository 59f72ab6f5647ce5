import { distanceM, type LatLon } from '@humraah/contract';
import type { Context } from '../../context';
import type { Fix } from '../../dao/ping-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { distanceToStopM, toRouteStop, type StopPoint } from '../tracking/stop-point';
import { tryRoute } from '../tracking/try-route';
import { listApproachPings } from './trip-pings';
import { hasArrived, stopPointAt } from './trip-rules';

/** A parked car's position wanders by less than this, sometimes onto the next road. */
const PARKED_M = 30;
/** GPS cannot tell a car this near to the pickup from one that is at it. */
const ALONGSIDE_M = 10;
/** A car this far from every mapped road is on one that the map lacks. */
const OFF_MAP_M = 50;
/** Streets wind, so the road that is left may be this many times the arrival radius. */
const ROAD_PER_RADIUS = 2;
/** On a one-way street, a rider walks this far after a car that has just passed them. */
const OVERSHOOT_M = 100;

export interface ApproachPing extends Fix {
  /** Whether the car was inside the pickup's circle, with little road left to it. */
  isAtPickup: boolean;
}

/**
 * Reads the driver's trace on the way to the pickup. It may have to find routes, so it must not be
 * called inside a transaction.
 */
export async function readApproach(ctx: Context, trip: TaxiTripRow): Promise<ApproachPing[]> {
  const pickup = stopPointAt(trip, 0);
  let provenAt: LatLon | undefined;

  async function isAtPickup(car: LatLon): Promise<boolean> {
    if (!hasArrived(ctx.rules, pickup, car)) return false;
    if (provenAt && distanceM(provenAt, car) <= PARKED_M) return true;

    const key = `${trip.id}:${car.lat},${car.lon}`;
    const isNear = ctx.routes.nearPickup.get(key) ?? (await isNearByRoad(ctx, pickup, car));
    ctx.routes.nearPickup.set(key, isNear);
    if (isNear) provenAt = car;
    return isNear;
  }

  const trace: ApproachPing[] = [];
  for (const ping of await listApproachPings(ctx.db, trip, ctx.clock.now())) {
    trace.push({ ...ping, isAtPickup: await isAtPickup(ping) });
  }
  return trace;
}

/** Where the map cannot tell, being inside the pickup's circle is enough. */
async function isNearByRoad(ctx: Context, pickup: StopPoint, car: LatLon): Promise<boolean> {
  if (distanceToStopM(pickup, car) <= ALONGSIDE_M) return true;
  const [kerb, options] = [toRouteStop(pickup), { departAt: ctx.clock.now() }];

  const ahead = await tryRoute(ctx, [car, kerb], options);
  if (!ahead || distanceM(car, ahead.legs[0]?.road?.from ?? car) > OFF_MAP_M) return true;
  if (ahead.distanceM <= ROAD_PER_RADIUS * ctx.rules.taxi.arrivalRadiusM) return true;

  const behind = await tryRoute(ctx, [kerb, car], options);
  return behind !== null && behind.distanceM <= OVERSHOOT_M;
}
