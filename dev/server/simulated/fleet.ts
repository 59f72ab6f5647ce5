import { routeTrip } from '@humraah/backend/service/places/route-trip';
import {
  measureLine,
  pointAlong,
  type LatLon,
  type Place,
  type VehicleClass,
} from '@humraah/contract';
import { subSeconds } from 'date-fns/subSeconds';
import { logFailure, type Turn } from './turn';
import type { World } from './world';

const NEAREST_M = 700;
const SPACING_M = 180;
/** An idle driver parks on the way to a point this far off, which is about a kilometre. */
const PARKING_REACH_DEG = 0.009;

export interface RealDriverOnline extends LatLon {
  userId: string;
  vehicleClass: VehicleClass;
  isFree: boolean;
}

/** Lists the online drivers who are not simulated. */
export function listRealDriversOnline({ ctx, ids }: World): Promise<RealDriverOnline[]> {
  return ctx.db.rows(
    `SELECT user_id, vehicle_class, lat, lon, NOT EXISTS (
       SELECT FROM taxi_offers WHERE driver_id = user_id AND status IN ('open', 'accepted')
     ) AS is_free
     FROM drivers WHERE online AND heard_at >= $1 AND user_id <> ALL($2)`,
    [subSeconds(ctx.clock.now(), ctx.rules.tracking.silentAfterS), ids.drivers],
  );
}

/**
 * Brings the free simulated drivers online, on a road that leads to the pickup. They send no pings
 * while they wait, so if nobody books they drop out by themselves.
 */
export async function bringFleetOnline(world: World, stops: Place[]): Promise<void> {
  const { ctx, ids } = world;
  if ((await listRealDriversOnline(world)).length > 0) return takeFleetOffline(world);

  const free = await ctx.db.rows<{ ownerId: string; id: string }>(
    `SELECT owner_id, id FROM vehicles WHERE owner_id = ANY($1) AND NOT EXISTS (
       SELECT FROM taxi_offers WHERE driver_id = owner_id AND status IN ('open', 'accepted')
     )`,
    [ids.drivers],
  );
  const wayIn = await routeTrip(ctx, stops.slice(0, 2).toReversed(), ctx.clock.now());
  const line = measureLine(wayIn.points.toReversed());
  await Promise.all(
    free.map(async ({ ownerId, id: vehicleId }) => {
      const { lat, lon } = pointAlong(line, NEAREST_M + SPACING_M * ids.drivers.indexOf(ownerId));
      const driver = await world.phoneOf(ownerId);
      await driver.emit('driver:online', { online: true, vehicleId, lat, lon });
    }),
  );
}

/**
 * Parks the simulated drivers on roads in every direction. One who was heard from lately stays put,
 * since they may be waiting for a booking somewhere else.
 */
export async function parkFleetAround(world: World, centre: LatLon): Promise<void> {
  const { ctx, ids } = world;
  if ((await listRealDriversOnline(world)).length > 0) return takeFleetOffline(world);

  const idle = await ctx.db.rows<{ ownerId: string; id: string }>(
    `SELECT owner_id, id FROM vehicles WHERE owner_id = ANY($1) AND NOT EXISTS (
       SELECT FROM taxi_offers WHERE driver_id = owner_id AND status IN ('open', 'accepted')
       UNION ALL SELECT FROM drivers WHERE user_id = owner_id AND online AND heard_at > $2
     )`,
    [ids.drivers, subSeconds(ctx.clock.now(), ctx.rules.tracking.silentAfterS - 1)],
  );
  for (const { ownerId, id: vehicleId } of idle) {
    const angle = (2 * Math.PI * ids.drivers.indexOf(ownerId)) / ids.drivers.length;
    const farEnd = {
      lat: centre.lat + PARKING_REACH_DEG * Math.sin(angle),
      lon: centre.lon + PARKING_REACH_DEG * Math.cos(angle),
    };
    const stops = [centre, farEnd].map((point) => ({ ...point, label: '' }));
    const wayOut = await routeTrip(ctx, stops, ctx.clock.now()).catch((error) =>
      logFailure(ctx, error),
    );
    if (!wayOut) continue;
    const { lat, lon } = pointAlong(measureLine(wayOut.points), NEAREST_M);
    const driver = await world.phoneOf(ownerId);
    await driver.emit('driver:online', { online: true, vehicleId, lat, lon });
  }
}

/**
 * Brings simulated drivers online for a search that has nobody to ask, such as a scheduled trip or
 * one booked from an old quote.
 */
export async function answerSearches(world: World, turn: Turn): Promise<void> {
  const searches = await world.ctx.db.rows<{ stops: Place[]; beginsAt: Date }>(
    `SELECT stops, CASE status WHEN 'scheduled' THEN dispatch_at ELSE created_at END AS begins_at
     FROM taxi_trips WHERE dispatch_at IS NOT NULL AND rider_id <> ALL($1)
       AND NOT EXISTS (SELECT FROM taxi_offers WHERE trip_id = id AND status = 'open')`,
    [world.ids.travellers],
  );
  await turn.forEach(searches, async ({ stops, beginsAt }) => {
    if (turn.isTime(beginsAt, 0)) await bringFleetOnline(world, stops);
  });
}

/** Takes the simulated drivers offline. A trip that one of them is driving carries on. */
export async function takeFleetOffline({ ctx, ids, phoneOf }: World): Promise<void> {
  const online = await ctx.db.rows<{ userId: string }>(
    'SELECT user_id FROM drivers WHERE online AND user_id = ANY($1)',
    [ids.drivers],
  );
  for (const { userId } of online) {
    await (await phoneOf(userId)).emit('driver:online', { online: false });
  }
}
