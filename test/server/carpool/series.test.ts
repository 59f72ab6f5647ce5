import { istDate, istParts, type CarpoolRide } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  anOfferedRide,
  aPassenger,
  bookSeats,
  clock,
  db,
  koramangala,
  offerRide,
  resetServer,
  whitefield,
  type RideOverrides,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

const inTown = { stops: [koramangala, whitefield], pricePerSeatPaise: 6000 };
const withReturn = { returnAt: '2027-03-09T18:00:00+05:30' };

async function ridesOf(host: TestPerson) {
  return (await host.listOfferedRides({ when: 'upcoming' })).items;
}

async function daysOf(host: TestPerson) {
  return (await ridesOf(host)).map(({ departAt }) => istParts(new Date(departAt)).day);
}

async function pricesOf(host: TestPerson) {
  return (await ridesOf(host)).map(({ pricePerSeatPaise }) => pricePerSeatPaise);
}

/** The rides leave at noon on 9, 11 and 15 March. */
async function aSeries(overrides: RideOverrides = {}) {
  const repeat = { weekdays: [1, 2, 4], weeks: 1 };
  const { host, ride } = await anOfferedRide({ ...inTown, repeat, ...overrides });
  return { host, rides: await ridesOf(host), id: String(ride.seriesId) };
}

function at(time: string, { departAt }: CarpoolRide) {
  return new Date(`${istDate(new Date(departAt))}T${time}:00+05:30`).toISOString();
}

describe('a series', () => {
  it('holds the repeated rides and their returns', async () => {
    const { rides, id } = await aSeries(withReturn);

    expect(rides.map(({ seriesId }) => seriesId)).toEqual(Array(6).fill(id));
  });

  it('is not made for a single ride', async () => {
    expect((await anOfferedRide()).ride.seriesId).toBeNull();
  });

  it('is erased with its host’s account', async () => {
    const { host } = await aSeries();

    await host.deleteMe();

    expect(await db.rows('SELECT id FROM ride_series')).toEqual([]);
  });
});

describe('editing', () => {
  it('changes one ride alone', async () => {
    const { host, rides } = await aSeries();

    await host.changeRide({ ...rides[1], pricePerSeatPaise: 5000 });

    expect(await pricesOf(host)).toEqual([6000, 5000, 6000]);
  });

  it('changes this and the following rides', async () => {
    const { host, rides } = await aSeries();

    await host.changeFollowingRides({ ...rides[1], pricePerSeatPaise: 5000 });

    expect(await pricesOf(host)).toEqual([6000, 5000, 5000]);
  });

  it('moves each following ride to the new time on its own day', async () => {
    const { host, rides } = await aSeries();

    await host.changeFollowingRides({ ...rides[0], departAt: at('13:15', rides[0]) });

    expect(await ridesOf(host)).toMatchObject(
      rides.map((ride) => ({ departAt: at('13:15', ride) })),
    );
  });

  it('leaves the rides in the other direction alone', async () => {
    const { host, rides } = await aSeries(withReturn);

    await host.changeFollowingRides({ ...rides[0], pricePerSeatPaise: 5000 });

    expect(await pricesOf(host)).toEqual([5000, 6000, 5000, 6000, 5000, 6000]);
  });

  it('keeps a following ride’s own edit of something else', async () => {
    const { host, rides } = await aSeries();
    await host.changeRide({ ...rides[2], note: 'Leaving from the back gate' });

    await host.changeFollowingRides({ ...rides[0], seatsTotal: 2 });

    expect((await ridesOf(host))[2]).toMatchObject({
      note: 'Leaving from the back gate',
      seatsTotal: 2,
    });
  });

  it('passes over a following ride whose passenger has agreed to its price, and names it', async () => {
    const { host, rides } = await aSeries();
    await bookSeats(await aPassenger(), rides[1]);

    const edit = await host.changeFollowingRides({ ...rides[0], pricePerSeatPaise: 5000 });

    expect(edit.unchangedDepartures).toEqual([rides[1].departAt]);
    expect(await pricesOf(host)).toEqual([5000, 6000, 5000]);
  });

  it('changes nothing if one ride would overlap another', async () => {
    const { host, rides } = await aSeries();
    await offerRide(host, { ...inTown, departAt: at('15:00', rides[2]) });

    const moving = host.changeFollowingRides({ ...rides[0], departAt: at('15:00', rides[0]) });

    await expect(moving).rejects.toMatchObject({ code: 'ride_overlaps' });
    expect((await ridesOf(host))[0].departAt).toBe(rides[0].departAt);
  });

  it('refuses to move the following rides to other days', async () => {
    const { host, rides } = await aSeries();

    const moving = host.changeFollowingRides({
      ...rides[0],
      departAt: '2027-03-10T12:00:00+05:30',
    });

    await expect(moving).rejects.toMatchObject({ code: 'series_date_fixed' });
  });
});

describe('cancelling this and the following', () => {
  it('counts the rides and bookings beforehand', async () => {
    const { host, rides } = await aSeries(withReturn);
    await bookSeats(await aPassenger(), rides[4]);

    expect(await host.countFollowingRides({ id: rides[2].id })).toEqual({
      ridesToEdit: 1,
      ridesToCancel: 3,
      bookingsToCancel: 1,
    });
  });

  it('takes the returns with the outward rides', async () => {
    const { host, rides } = await aSeries(withReturn);

    await host.cancelFollowingRides({ id: rides[2].id });

    expect(await daysOf(host)).toEqual([9, 9]);
  });

  it('leaves the outward rides when it begins at a return', async () => {
    const { host, rides } = await aSeries(withReturn);

    await host.cancelFollowingRides({ id: rides[1].id });

    expect(await daysOf(host)).toEqual([9, 11, 15]);
  });

  it('refunds the passengers of the following rides', async () => {
    const { host, rides } = await aSeries();
    const passenger = await aPassenger();
    await bookSeats(passenger, rides[2], { paymentMethod: 'wallet' });

    await host.cancelFollowingRides({ id: rides[0].id });

    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('is followed by no reminder to extend', async () => {
    const { host, rides } = await aSeries({ repeat: { weekdays: [0, 1, 2], weeks: 1 } });
    await host.cancelFollowingRides({ id: rides[2].id });

    await clock.advanceTo('2027-03-12T12:00:00+05:30');

    expect(await host.notificationKinds()).not.toContain('series_ending');
  });
});

describe('extending', () => {
  it('is not suggested until three days before the last ride', async () => {
    const { host } = await aSeries();

    await clock.advanceTo('2027-03-12T11:59:00+05:30');

    expect((await host.listRideSeries()).items).toMatchObject([{ isAboutToEnd: false }]);
  });

  it('is suggested once', async () => {
    const { host } = await aSeries();
    await clock.advanceTo('2027-03-12T12:00:00+05:30');

    await clock.advance({ days: 1 });

    expect(
      (await host.notificationKinds()).filter((kind) => kind === 'series_ending'),
    ).toHaveLength(1);
  });

  it('adds as many weeks again, with their returns', async () => {
    const { host, id } = await aSeries(withReturn);

    await host.extendRideSeries({ id });

    expect((await daysOf(host)).slice(6)).toEqual([16, 16, 18, 18, 22, 22]);
  });

  it('carries on an edit of the following rides, and not an edit of one', async () => {
    const { host, rides, id } = await aSeries();
    await host.changeFollowingRides({ ...rides[1], pricePerSeatPaise: 5000 });
    await host.changeRide({ ...rides[2], pricePerSeatPaise: 4000 });

    await host.extendRideSeries({ id });

    expect((await pricesOf(host)).slice(3)).toEqual([5000, 5000, 5000]);
  });

  it('leaves out a day on which the host has another ride at that time', async () => {
    const { host, id } = await aSeries();
    await offerRide(host, { ...inTown, departAt: '2027-03-18T12:10:00+05:30' });

    await host.extendRideSeries({ id });

    expect(await daysOf(host)).toEqual([9, 11, 15, 16, 18, 22]);
  });

  it('begins from today when the series has run out', async () => {
    const { host, id } = await aSeries();
    await clock.advanceTo('2027-03-17T09:00:00+05:30');

    await host.extendRideSeries({ id });

    expect(await daysOf(host)).toEqual([18, 22, 23]);
  });

  it('is refused once the rest of the series was cancelled', async () => {
    const { host, rides, id } = await aSeries();
    await host.cancelFollowingRides({ id: rides[1].id });

    await expect(host.extendRideSeries({ id })).rejects.toMatchObject({ code: 'series_cancelled' });
  });
});
