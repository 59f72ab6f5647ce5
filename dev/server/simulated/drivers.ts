import type { TaxiTripRow } from '@humraah/backend/dao/taxi-trip-dao';
import { tollsLimitPaise } from '@humraah/backend/service/taxi/tolls';
import {
  decodePolyline,
  MAX_PINGS_PER_BATCH,
  measureLine,
  pointAlong,
  type Ping,
} from '@humraah/contract';
import { max } from 'date-fns/max';
import { FIX_EVERY_MS } from '../client/car';
import { driveOn } from './drive';
import type { Turn } from './turn';
import type { World } from './world';

const ACCEPT_AFTER_S = 4;
/**
 * The driver starts the trip this long after coming within 200 m, so that the rider has time to see
 * the car and the PIN.
 */
const BOARDING_S = 60;

export async function acceptOffers(
  { ctx, ids, phoneOf, taxiDrivers }: World,
  turn: Turn,
): Promise<void> {
  if (taxiDrivers.mishap === 'ignores_offers') return;
  const offers = await ctx.db.rows<{ tripId: string; driverId: string; offeredAt: Date }>(
    `SELECT trip_id, driver_id, expires_at - make_interval(secs => $2) AS offered_at
     FROM taxi_offers WHERE status = 'open' AND driver_id = ANY($1)`,
    [ids.drivers, ctx.rules.taxi.offerWindowS],
  );
  await turn.forEach(offers, async ({ tripId, driverId, offeredAt }) => {
    if (!turn.isTime(offeredAt, ACCEPT_AFTER_S)) return;
    await (await phoneOf(driverId)).emit('request:accept', { tripId });
  });
}

export async function driveTaxis(world: World, turn: Turn): Promise<void> {
  const trips = await world.ctx.db.rows<TaxiTripRow & { driverId: string }>(
    'SELECT * FROM taxi_trips WHERE ended_at IS NULL AND driver_id = ANY($1)',
    [world.ids.drivers],
  );
  await turn.forEach(trips, async (trip) => {
    const { id, pin, startedAt, arrivedAt, startsAt } = trip;
    const driver = await world.phoneOf(trip.driverId);
    const { mishap } = world.taxiDrivers;
    if (mishap === (startedAt ? 'loses_signal' : 'never_comes')) return;
    if (mishap === 'arrives_early' && !arrivedAt) await driver.arriveAtPickup({ id });
    const mayGoAstray = startedAt !== null;
    if ((await driveOn(world, turn, driver, trip, { mayGoAstray })) === 'driving') return;
    if (startedAt && mishap === 'forgets_end') return;

    if (startedAt) await driver.endTaxiTrip({ id, tollsPaise: tollsPaidOn(world, trip) });
    else if (!arrivedAt) await driver.arriveAtPickup({ id });
    else if (turn.isTime(max([trip.waitingSince ?? arrivedAt, startsAt]), BOARDING_S))
      await driver.startTaxiTrip({ id, pin });
    else return;
    // The car is started afresh, so that the next leg begins now and not when the car pulled up.
    world.cars.delete(driver.id);
    turn.comeBackSoon();
  });
}

/** Where tolls can be added, they come to about half of the limit, in steps of ₹5. */
function tollsPaidOn({ ctx }: World, trip: TaxiTripRow): number {
  return Math.floor(tollsLimitPaise(ctx.rules, trip) / 2 / 500) * 500;
}

/** Has a driver who lost their signal send their queued pings once the trip has been ended. */
export async function regainSignal(
  { ctx, ids, phoneOf, taxiDrivers }: World,
  turn: Turn,
): Promise<void> {
  if (taxiDrivers.mishap !== 'loses_signal') return;
  const trips = await ctx.db.rows<
    TaxiTripRow & { driverId: string; startedAt: Date; endAskedAt: Date }
  >(
    `SELECT * FROM taxi_trips
     WHERE driver_id = ANY($1) AND ending ->> 'reason' = 'billed_by_road' AND NOT EXISTS (
       SELECT FROM pings WHERE user_id = driver_id AND trip_id = id AND at > started_at
     )`,
    [ids.drivers],
  );
  await turn.forEach(trips, async (trip) => {
    const line = measureLine(decodePolyline(trip.polyline));
    const [startMs, routeMs] = [trip.startedAt.getTime(), trip.durationS * 1000];
    const untilMs = Math.min(trip.endAskedAt.getTime(), startMs + routeMs);

    const pings: Ping[] = [];
    for (let atMs = startMs; atMs <= untilMs; atMs += FIX_EVERY_MS) {
      const { lat, lon } = pointAlong(line, (trip.distanceM * (atMs - startMs)) / routeMs);
      pings.push({ tripId: trip.id, lat, lon, heading: null, at: new Date(atMs).toISOString() });
    }
    const driver = await phoneOf(trip.driverId);
    while (pings.length > 0)
      await driver.sendPings({ pings: pings.splice(0, MAX_PINGS_PER_BATCH) });
  });
}
