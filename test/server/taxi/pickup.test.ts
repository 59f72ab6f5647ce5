import type { TaxiTrip } from '@humraah/contract';
import type { Person } from '@humraah/dev-server/client/person';
import { beforeEach, expect, it } from 'vitest';
import {
  anArrivingTrip,
  anAssignedTrip,
  clock,
  koramangala,
  northOf,
  pingFrom,
  resetServer,
  startTrip,
  wrongPinFor,
} from '../harness';

beforeEach(resetServer);

function guessWrongly(driver: Person, trip: TaxiTrip, times: number) {
  const guess = () => driver.startTaxiTrip({ id: trip.id, pin: wrongPinFor(trip) });
  return Promise.allSettled(Array.from({ length: times }, guess));
}

it.each([
  [190, 'arriving'],
  [210, 'assigned'],
])('takes a car %i m from the pickup as %s', async (metres, status) => {
  const { rider, driver, trip } = await anAssignedTrip();
  await clock.advance({ minutes: 5 });

  await pingFrom(driver, northOf(koramangala, metres), trip.id);

  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status });
});

it('tells the rider once that the driver is arriving', async () => {
  const { rider, driver, trip } = await anArrivingTrip();

  await driver.arriveAtPickup({ id: trip.id });

  expect(await rider.notificationKinds()).toEqual(['driver_arriving', 'driver_assigned']);
});

it('never sends the PIN to the driver', async () => {
  const { driver, trip } = await anAssignedTrip();

  const replies = [
    await driver.hears('request:offer'),
    await driver.getTaxiTrip({ id: trip.id }),
    await driver.arriveAtPickup({ id: trip.id }),
    await driver.cancelTaxiTrip({ id: trip.id }),
  ];

  expect(JSON.stringify(replies)).not.toContain('"pin"');
});

it('starts the trip on the right PIN', async () => {
  const { driver, trip } = await anArrivingTrip();

  expect(await startTrip(driver, trip)).toMatchObject({ status: 'in_progress', nextStopIdx: 1 });
});

it('stays arriving on a wrong PIN', async () => {
  const { rider, driver, trip } = await anArrivingTrip();

  await guessWrongly(driver, trip, 1);

  expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'arriving' });
});

it('says how many tries are left', async () => {
  const { driver, trip } = await anArrivingTrip();

  const guessing = driver.startTaxiTrip({ id: trip.id, pin: wrongPinFor(trip) });

  await expect(guessing).rejects.toMatchObject({
    code: 'wrong_pin',
    message: expect.stringContaining('That PIN is incorrect. Tries left: 4.'),
  });
});

it('takes the right PIN after four misses', async () => {
  const { driver, trip } = await anArrivingTrip();
  await guessWrongly(driver, trip, 4);

  expect(await startTrip(driver, trip)).toMatchObject({ status: 'in_progress' });
});

it('refuses even the right PIN for two minutes after five misses', async () => {
  const { driver, trip } = await anArrivingTrip();
  await guessWrongly(driver, trip, 5);
  await clock.advance({ minutes: 1, seconds: 59 });

  await expect(startTrip(driver, trip)).rejects.toMatchObject({ code: 'pin_locked' });
});

it('takes the PIN again once the two minutes are over', async () => {
  const { driver, trip } = await anArrivingTrip();
  await guessWrongly(driver, trip, 5);
  await clock.advance({ minutes: 2 });

  expect(await startTrip(driver, trip)).toMatchObject({ status: 'in_progress' });
});

it('tells the rider once when the PIN is locked', async () => {
  const { rider, driver, trip } = await anArrivingTrip();

  await guessWrongly(driver, trip, 12);

  expect(await rider.notificationKinds()).toEqual([
    'pin_locked',
    'driver_arriving',
    'driver_assigned',
  ]);
});
