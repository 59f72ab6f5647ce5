import { lockRide } from '@humraah/backend/dao/ride-dao';
import { holdOffOffers } from '@humraah/backend/dao/taxi-offer-dao';
import { beforeEach, expect, it } from 'vitest';
import {
  aBookedSeat,
  anOnlineDriver,
  aRequestedTrip,
  clock,
  db,
  inMinutes,
  offerRide,
  resetServer,
} from '../harness';
import { untilSomeoneWaitsFor } from './until-waiting';

beforeEach(resetServer);

it('leaves the wallet unlocked while a seat’s card outcome waits for its ride', async () => {
  const { ride, passenger } = await aBookedSeat({ paymentMethod: 'card', card: 'tok_times_out' });

  const { sweeping, unlocked } = await db.transaction(async (tx) => {
    await lockRide(tx, ride.id);
    const sweeping = clock.advance({ seconds: 5 });
    await untilSomeoneWaitsFor(tx);
    return {
      sweeping,
      unlocked: await tx.rows('SELECT id FROM users FOR NO KEY UPDATE SKIP LOCKED'),
    };
  });
  await sweeping;

  expect(unlocked).toContainEqual({ id: passenger.id });
});

it('offers no trip to a driver whose ride starts at the same moment', async () => {
  const driver = await anOnlineDriver();
  await offerRide(driver, { departAt: inMinutes(20) });

  const { booking } = await db.transaction(async (tx) => {
    await tx.run("UPDATE carpool_rides SET status = 'started'");
    await holdOffOffers(tx, driver.id);
    const booking = aRequestedTrip();
    await untilSomeoneWaitsFor(tx);
    return { booking };
  });
  await booking;

  expect(await driver.getDriverState()).toMatchObject({ offer: null });
});
