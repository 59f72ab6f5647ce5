import { afterEach, beforeEach, expect, it } from 'vitest';
import { runUpFare, runUpFee } from '../../steps/money';
import {
  aCard,
  anApprovedUser,
  aScheduledTrip,
  aTripInProgress,
  aUser,
  expectMoneyToAddUp,
  indiranagar,
  resetServer,
  server,
  type TaxiOverrides,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

async function oweAFee(rider: TestPerson) {
  return runUpFee(server.url, rider, await anApprovedUser());
}

/** Takes a trip of ₹40, and gives a way to read it. */
async function ride(rider: TestPerson, overrides?: TaxiOverrides) {
  const { tripRef } = await runUpFare(rider, await anApprovedUser(), overrides);
  return () => rider.getTaxiTrip({ id: String(tripRef) });
}

it('does not collect a due that its payee confirms while the next trip is under way', async () => {
  const rider = await aUser();
  const firstDriver = await anApprovedUser();
  const fee = await runUpFee(server.url, rider, firstDriver);
  const { driver, trip } = await aTripInProgress({ rider });

  await firstDriver.markReceived({ id: fee.id, method: 'upi' });

  expect((await driver.endTaxiTrip({ id: trip.id })).bill).toMatchObject({ duesPaise: 0 });
});

it('lets a due be paid while a trip is booked', async () => {
  const rider = await aUser();
  const { id } = await oweAFee(rider);
  await aScheduledTrip({ rider, balancePaise: 5000 });

  expect(await rider.payNow({ id, paymentMethod: 'wallet' })).toMatchObject({
    status: 'succeeded',
  });
});

it('collects a due with the next trip ridden, and not the next one booked', async () => {
  const rider = await aUser();
  await oweAFee(rider);
  await aScheduledTrip({ rider });

  const read = await ride(rider);

  expect((await read()).bill).toMatchObject({ duesPaise: 3000, totalPaise: 7000 });
});

it('leaves a due that a declined card did not pay off the receipt', async () => {
  const rider = await aUser();
  await aCard(rider, 'tok_declines');
  await oweAFee(rider);

  const read = await ride(rider, { paymentMethod: 'card' });

  expect((await read()).bill).toMatchObject({ duesPaise: 0, totalPaise: 4000 });
});

it('counts a declined fare only on the receipt of the trip that collected it', async () => {
  const rider = await aUser();
  await aCard(rider, 'tok_declines');
  await oweAFee(rider);
  const declined = await ride(rider, { paymentMethod: 'card' });

  const inCash = await ride(rider);

  expect([(await declined()).bill, (await inCash()).bill]).toMatchObject([
    { farePaise: 4000, duesPaise: 0, carriedOverPaise: 4000, totalPaise: 0 },
    { farePaise: 4000, duesPaise: 7000, carriedOverPaise: 0, totalPaise: 11_000 },
  ]);
});

it('names the trip that an earlier debt comes from', async () => {
  const rider = await aUser();
  const fee = await oweAFee(rider);

  const read = await ride(rider);

  expect((await read()).payments[1]).toMatchObject({
    tripRef: fee.tripRef,
    tripDestination: indiranagar.label,
  });
});
