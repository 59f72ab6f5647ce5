import { beforeEach, describe, expect, it } from 'vitest';
import { commuteTerms, offerCommuteRide } from '../../steps/commutes';
import {
  anApprovedUser,
  aRequestedSeat,
  aUser,
  bookSeats,
  clock,
  expectMoneyToAddUp,
  inMinutes,
  offerRide,
  resetServer,
  topUp,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

/** A commute has asked for a ₹60 seat on each of a host's three rides. */
async function aWeekOfRequests() {
  const [host, passenger] = [await anApprovedUser(), await aUser()];
  const departAt = inMinutes(600);
  await offerCommuteRide(host, {
    departAt,
    instantBook: false,
    repeat: { weekdays: [2, 3, 4], weeks: 1 },
  });
  await topUp(passenger, 100_000);
  await passenger.createCommute(commuteTerms(departAt, { paymentMethod: 'wallet' }));
  const ids = (await host.listSeatRequests()).items.map(({ id }) => id);
  return { host, passenger, ids };
}

async function statusesOf(passenger: TestPerson, ids: string[]) {
  const bookings = await Promise.all(ids.map((id) => passenger.getBooking({ id })));
  return bookings.map(({ status }) => status);
}

/** The host has a regular, and a later ride that is booked by request. */
async function aRegular() {
  const { host, passenger } = await aRequestedSeat();
  await host.addRegular({ id: passenger.id });
  const ride = await offerRide(host, { departAt: inMinutes(1440), instantBook: false });
  return { host, passenger, ride };
}

describe('a week of requests', () => {
  it('reaches the host as one notification', async () => {
    const { host } = await aWeekOfRequests();

    expect(await host.notificationKinds()).toEqual(['seat_requested']);
  });

  it('expires with one notification', async () => {
    const { host } = await aWeekOfRequests();

    await clock.advance({ hours: 2 });

    expect(await host.notificationKinds()).toEqual(['request_expired', 'seat_requested']);
  });

  it('is accepted together', async () => {
    const { host, passenger, ids } = await aWeekOfRequests();

    await host.answerSeatRequests({ ids, answer: 'accept' });

    expect(await statusesOf(passenger, ids)).toEqual(['confirmed', 'confirmed', 'confirmed']);
  });

  it('is rejected only on the days that the host names', async () => {
    const { host, passenger, ids } = await aWeekOfRequests();

    await host.answerSeatRequests({ ids: ids.slice(1), answer: 'reject' });

    expect(await statusesOf(passenger, ids)).toEqual(['requested', 'rejected', 'rejected']);
  });

  it('is still accepted when one day was withdrawn meanwhile', async () => {
    const { host, passenger, ids } = await aWeekOfRequests();
    await passenger.cancelBooking({ id: ids[1] });

    await host.answerSeatRequests({ ids, answer: 'accept' });

    expect(await statusesOf(passenger, ids)).toEqual(['confirmed', 'cancelled', 'confirmed']);
  });

  it('is charged once when the host accepts twice at the same moment', async () => {
    const { host, passenger, ids } = await aWeekOfRequests();

    await Promise.all([1, 2].map(() => host.answerSeatRequests({ ids, answer: 'accept' })));

    expect(await passenger.balancePaise()).toBe(82_000);
    await expectMoneyToAddUp();
  });
});

describe('a regular', () => {
  it('has their waiting requests accepted when they are marked', async () => {
    const { host, passenger, ids } = await aWeekOfRequests();

    await host.addRegular({ id: passenger.id });

    expect(await statusesOf(passenger, ids)).toEqual(['confirmed', 'confirmed', 'confirmed']);
  });

  it.each(['cash', 'wallet', 'card'] as const)(
    'is confirmed at once, paying by %s',
    async (paymentMethod) => {
      const { passenger, ride } = await aRegular();

      expect(await bookSeats(passenger, ride, { paymentMethod })).toMatchObject({
        status: 'confirmed',
      });
    },
  );

  it('is announced to the host as a new passenger', async () => {
    const { host, passenger, ride } = await aRegular();

    await bookSeats(passenger, ride);

    expect((await host.notificationKinds())[0]).toBe('seat_booked');
  });

  it('must still ask another host', async () => {
    const { passenger } = await aRegular();
    const ride = await offerRide(await anApprovedUser(), {
      departAt: inMinutes(1440),
      instantBook: false,
    });

    expect(await bookSeats(passenger, ride)).toMatchObject({ status: 'requested' });
  });

  it('must ask again once they are removed', async () => {
    const { host, passenger, ride } = await aRegular();

    await host.removeRegular({ id: passenger.id });

    expect(await bookSeats(passenger, ride)).toMatchObject({ status: 'requested' });
  });

  it('leaves the host’s list when they delete their account', async () => {
    const { host, passenger } = await aRegular();

    await passenger.deleteMe();

    expect((await host.listRegulars()).items).toEqual([]);
  });
});
