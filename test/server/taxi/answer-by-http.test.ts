import { beforeEach, expect, it } from 'vitest';
import { anOfferedTrip, anOnlineDriver, clock, resetServer } from '../harness';

beforeEach(resetServer);

it('assigns a driver who accepts with no socket', async () => {
  const { rider, driver, trip } = await anOfferedTrip();
  driver.socket.close();

  await driver.acceptOffer({ id: trip.id });

  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ driverId: driver.id });
});

it('assigns once when the accept is sent again', async () => {
  const { rider, driver, trip } = await anOfferedTrip();
  await driver.acceptOffer({ id: trip.id });

  await driver.acceptOffer({ id: trip.id });

  expect(await rider.notificationKinds()).toEqual(['driver_assigned']);
});

it('has asked the next driver by the time that a decline is answered', async () => {
  const { driver, trip } = await anOfferedTrip();
  const next = await anOnlineDriver();

  await driver.declineOffer({ id: trip.id });

  expect((await next.getDriverState()).offer?.tripId).toBe(trip.id);
});

it.each(['acceptOffer', 'declineOffer'] as const)('refuses %s once it has lapsed', async (call) => {
  const { driver, trip } = await anOfferedTrip();
  await clock.advance({ seconds: 21 });

  await expect(driver[call]({ id: trip.id })).rejects.toMatchObject({ code: 'offer_gone' });
});
