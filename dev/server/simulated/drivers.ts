import type { TaxiTripRow } from '@humraah/backend/dao/taxi-trip-dao';
import { max } from 'date-fns/max';
import { driveOn } from './drive';
import type { Turn } from './turn';
import type { World } from './world';

const ACCEPT_AFTER_S = 4;
/** From the last 200 m of the approach, so that the rider has time to see the car and the PIN. */
const BOARDING_S = 60;
const LONGEST_SILENCE_MS = 300_000;

export async function acceptOffers({ ctx, ids, phoneOf }: World, turn: Turn): Promise<void> {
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
    // One long skip would look like the silence that costs a driver the trip.
    if (!startedAt) turn.comeBackAt(turn.now.getTime() + LONGEST_SILENCE_MS);
    if ((await driveOn(world, turn, driver, trip)) === 'driving') return;

    if (startedAt) await driver.endTaxiTrip({ id });
    else if (!arrivedAt) await driver.arriveAtPickup({ id });
    else if (turn.isTime(max([arrivedAt, startsAt]), BOARDING_S))
      await driver.startTaxiTrip({ id, pin });
    else return;
    // The next stretch begins now, and not when the car pulled up.
    world.cars.delete(driver.id);
    turn.comeBackSoon();
  });
}
