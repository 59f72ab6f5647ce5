import { beforeEach, expect, it, onTestFinished } from 'vitest';
import {
  acceptTrip,
  anOfferedTrip,
  anOnlineDriver,
  anOrder,
  aTripInProgress,
  aUser,
  db,
  resetServer,
  server,
} from '../harness';

beforeEach(resetServer);

it(
  'ends cancelled, free of charge and with the driver free when cancel and accept race',
  { timeout: 120_000 },
  async () => {
    const driver = await anOnlineDriver();
    const rider = await aUser();
    const order = await anOrder(rider);
    const outcomes = [];

    for (let round = 0; round < 100; round++) {
      const { id } = await rider.bookTaxi(order);
      await Promise.allSettled([rider.cancelTaxiTrip({ id }), acceptTrip(driver, { id })]);
      const { status, payments } = await rider.getTaxiTrip({ id });
      const { offer, tripId } = await driver.getDriverState();
      outcomes.push({ status, payments, offer, tripId });
    }

    expect(outcomes).toEqual(
      Array(100).fill({ status: 'cancelled', payments: [], offer: null, tripId: null }),
    );
  },
);

it('shares three drivers among eight riders who book at once, one trip each', async () => {
  const drivers = await Promise.all(Array.from({ length: 3 }, () => anOnlineDriver()));
  const riders = await Promise.all(Array.from({ length: 8 }, () => aUser()));
  const orders = await Promise.all(
    riders.map(async (rider) => ({ rider, order: await anOrder(rider) })),
  );

  const trips = await Promise.all(orders.map(({ rider, order }) => rider.bookTaxi(order)));

  const askingIds = trips.filter(({ search }) => search?.isAskingDriver).map(({ id }) => id);
  const offers = await Promise.all(drivers.map((driver) => driver.hears('request:offer')));
  expect(offers.map(({ tripId }) => tripId).sort()).toEqual(askingIds.sort());
});

it('assigns once when an accept is sent twice', async () => {
  const { rider, driver, trip } = await anOfferedTrip();

  await Promise.all([acceptTrip(driver, trip), acceptTrip(driver, trip)]);

  expect(await rider.notificationKinds()).toEqual(['driver_assigned']);
});

it('pays the driver once when End is sent five times at once', async () => {
  const { driver, trip } = await aTripInProgress({ paymentMethod: 'wallet', balancePaise: 50_000 });

  await Promise.all(Array.from({ length: 5 }, () => driver.endTaxiTrip({ id: trip.id })));

  expect(await driver.balancePaise()).toBe(4000);
});

/** An End whose last write, the rider's notification, is refused by the database. */
async function aTripWhoseEndFailed() {
  const started = await aTripInProgress({ paymentMethod: 'wallet', balancePaise: 50_000 });
  const { level } = server.ctx.log;
  server.ctx.log.level = 'silent';
  onTestFinished(() => void (server.ctx.log.level = level));

  await db.run("ALTER TABLE notifications ADD CONSTRAINT broken CHECK (kind <> 'trip_completed')");
  const ending = started.driver
    .endTaxiTrip({ id: started.trip.id })
    .finally(() => db.run('ALTER TABLE notifications DROP CONSTRAINT broken'));
  await expect(ending).rejects.toMatchObject({ status: 500, code: 'server_error' });
  return started;
}

it('rolls everything back when End fails halfway', async () => {
  const { rider, trip } = await aTripWhoseEndFailed();

  expect(await rider.getTaxiTrip({ id: trip.id })).toEqual(trip);
  expect(await rider.balancePaise()).toBe(50_000);
});

it('completes once when a failed End is tried again', async () => {
  const { driver, trip } = await aTripWhoseEndFailed();

  const ended = await driver.endTaxiTrip({ id: trip.id });

  expect(ended).toMatchObject({ status: 'completed', payments: [{ status: 'succeeded' }] });
});
