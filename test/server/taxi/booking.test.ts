import { beforeEach, expect, it } from 'vitest';
import {
  anAssignedTrip,
  anOrder,
  aRequestedTrip,
  aUser,
  bookTaxi,
  clock,
  refusalCodesOf,
  resetServer,
  topUp,
} from '../harness';

beforeEach(resetServer);

it('starts searching as soon as a taxi is booked for now', async () => {
  const rider = await aUser();

  const trip = await bookTaxi(rider);

  expect(trip).toMatchObject({ status: 'requested', pin: expect.stringMatching(/^\d{4}$/) });
});

it('holds a quote for ten minutes', async () => {
  const rider = await aUser();
  const order = await anOrder(rider);
  await clock.advance({ minutes: 10 });

  expect(await rider.bookTaxi(order)).toMatchObject({ status: 'requested' });
});

it('refuses a quote older than ten minutes', async () => {
  const rider = await aUser();
  const order = await anOrder(rider);
  await clock.advance({ minutes: 10, seconds: 1 });

  await expect(rider.bookTaxi(order)).rejects.toMatchObject({ code: 'quote_expired' });
});

it('refuses someone else’s quote', async () => {
  const order = await anOrder(await aUser());
  const stranger = await aUser();

  await expect(stranger.bookTaxi(order)).rejects.toMatchObject({ code: 'quote_expired' });
});

it('refuses a second taxi for now while one is live', async () => {
  const { rider } = await aRequestedTrip();

  await expect(bookTaxi(rider)).rejects.toMatchObject({ code: 'already_on_trip' });
});

it('books one taxi when five orders arrive at once', async () => {
  const rider = await aUser();
  const order = await anOrder(rider);

  const answers = await Promise.allSettled(Array.from({ length: 5 }, () => rider.bookTaxi(order)));

  expect(refusalCodesOf(answers)).toEqual(Array(4).fill('already_on_trip'));
});

it('gives the same trip to an order sent twice with one key', async () => {
  const rider = await aUser();
  const order = await anOrder(rider);
  const book = () => rider.bookTaxi(order, { idempotencyKey: 'once' });

  const [first, second] = await Promise.all([book(), book()]);

  expect(second).toEqual(first);
});

it('refuses the wallet when it holds less than the estimate', async () => {
  const rider = await aUser();
  await topUp(rider, 5000);

  await expect(bookTaxi(rider, { paymentMethod: 'wallet' })).rejects.toMatchObject({
    code: 'wallet_short',
  });
});

it('shows the driver the rider’s note', async () => {
  const { driver, trip } = await anAssignedTrip({ pickupNote: ' Gate 2 ' });

  expect(await driver.getTaxiTrip({ id: trip.id })).toMatchObject({ pickupNote: 'Gate 2' });
});

it.each([
  'getTaxiTrip',
  'arriveAtPickup',
  'startTaxiTrip',
  'endTaxiTrip',
  'cancelTaxiTrip',
] as const)('answers a stranger’s %s as if there were no such trip', async (call) => {
  const { trip } = await anAssignedTrip();
  const stranger = await aUser();

  await expect(stranger[call]({ id: trip.id, pin: '0000' })).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
  });
});
