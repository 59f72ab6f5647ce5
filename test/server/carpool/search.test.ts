import type { RideRow } from '@humraah/backend/dao/ride-dao';
import { matchJourney } from '@humraah/backend/service/carpool/match-journey';
import { istDate, standardRules, type InputOf } from '@humraah/contract';
import {
  assert,
  asyncProperty,
  constantFrom,
  integer,
  record,
  sample,
  shuffledSubarray,
} from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  anOfferedRide,
  aRequestedSeat,
  aUser,
  clock,
  db,
  hebbal,
  indiranagar,
  inMinutes,
  journey,
  koramangala,
  mandya,
  mgRoad,
  mysuru,
  northOf,
  resetServer,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

const toMysuruToday = { ...journey(koramangala, mysuru), date: '2027-03-09' };

async function search(query: Partial<InputOf<'searchRides'>> = {}) {
  return (await (await aUser()).searchRides({ ...toMysuruToday, ...query })).items;
}

describe('searching', () => {
  it('gives the time at the passenger’s own stop', async () => {
    const { ride } = await anOfferedRide();

    expect(await search(journey(mandya, mysuru))).toMatchObject([
      { match: { pickupIdx: 1, boardAt: ride.stopTimes[1] } },
    ]);
  });

  it('names a boarding point between stops', async () => {
    await anOfferedRide({ stops: [koramangala, mysuru] });

    const [{ match }] = await search(journey(mandya, mysuru));

    expect(match.boardingPoint.label).toContain('Mandya');
  });

  it('leaves out a ride with too few seats', async () => {
    await aBookedSeat({ seats: 2 });

    expect(await search({ seats: 2 })).toEqual([]);
  });

  it('leaves out the searcher’s own ride', async () => {
    const { host } = await anOfferedRide();

    expect((await host.searchRides(toMysuruToday)).items).toEqual([]);
  });

  it('leaves out a ride whose time has passed', async () => {
    const { ride } = await anOfferedRide();
    await clock.advanceTo(ride.departAt);

    expect(await search()).toEqual([]);
  });

  it('leaves out a ride that started early', async () => {
    const { host, ride } = await anOfferedRide({ departAt: inMinutes(20) });
    await host.startRide({ id: ride.id });

    expect(await search()).toEqual([]);
  });

  it('takes the date as India’s', async () => {
    const times = ['10T00:00', '10T00:30', '10T23:59', '11T00:00'].map((time) =>
      new Date(`2027-03-${time}+05:30`).toISOString(),
    );
    await Promise.all(times.map((departAt) => anOfferedRide({ departAt })));

    const rides = await search({ date: '2027-03-10' });

    expect(rides.map(({ departAt }) => departAt)).toEqual(times.slice(0, 3));
  });

  it('puts the nearer of two rides that leave together first', async () => {
    const farther = await anOfferedRide({ stops: [koramangala, mysuru] });
    const nearer = await anOfferedRide({ stops: [northOf(koramangala, 900), mysuru] });

    expect(await search(journey(northOf(koramangala, 900), mysuru))).toMatchObject([
      { id: nearer.ride.id },
      { id: farther.ride.id },
    ]);
  });
});

describe('the search index', () => {
  const corners = [koramangala, indiranagar, mgRoad, hebbal];
  const anyRide = record({
    stops: shuffledSubarray(corners, { minLength: 3 }),
    departAt: constantFrom('09T10', '09T11', '09T12', '09T23', '10T00').map(
      (hour) => `2027-03-${hour}:00:00+05:30`,
    ),
    seatsTotal: integer({ min: 1, max: 6 }),
  });
  const offsetDeg = integer({ min: -200, max: 200 }).map((step) => step / 10_000);
  const anyPoint = record({
    near: constantFrom(...corners),
    north: offsetDeg,
    east: offsetDeg,
  }).map(({ near, north, east }) => ({ lat: near.lat + north, lon: near.lon + east }));
  const anyJourney = record({
    origin: anyPoint,
    destination: anyPoint,
    seats: integer({ min: 1, max: 3 }),
  });

  async function idsOnAllPages(
    passenger: TestPerson,
    query: InputOf<'searchRides'>,
  ): Promise<string[]> {
    const { items, nextCursor } = await passenger.searchRides(query);
    const later = nextCursor
      ? await idsOnAllPages(passenger, { ...query, cursor: nextCursor })
      : [];
    return [...items.map(({ id }) => id), ...later];
  }

  it('gives exactly what applying the rule to every ride would, in order, across pages', async () => {
    for (const overrides of sample(anyRide, { seed: 7, numRuns: 150 }))
      await anOfferedRide({ ...overrides, pricePerSeatPaise: 4000 });
    const rides = await db.rows<RideRow>('SELECT * FROM carpool_rides');
    const passenger = await aUser();
    let mostFound = 0;

    await assert(
      asyncProperty(anyJourney, async ({ origin, destination, seats }) => {
        const expected = rides
          .filter((ride) => istDate(ride.departAt) === '2027-03-09' && ride.seatsLeft >= seats)
          .map((ride) => ({
            ...ride,
            match: matchJourney(standardRules, ride, { origin, destination }),
          }))
          .filter(({ match }) => match)
          .sort(
            (a, b) =>
              +a.departAt - +b.departAt ||
              a.match.toBoardingM - b.match.toBoardingM ||
              a.id.localeCompare(b.id),
          );

        const found = await idsOnAllPages(passenger, {
          ...journey(origin, destination),
          date: '2027-03-09',
          seats,
        });

        expect(found).toEqual(expected.map(({ id }) => id));
        mostFound = Math.max(mostFound, found.length);
      }),
      { seed: 7, numRuns: 150 },
    );
    expect(mostFound, 'some journey must reach a third page').toBeGreaterThan(40);
  });
});

describe('seats beside a taxi quote', () => {
  it('suggests the seat nearest to the wanted time first', async () => {
    const early = await anOfferedRide({ departAt: inMinutes(140) });
    const near = await anOfferedRide({ departAt: inMinutes(190) });
    await anOfferedRide({ departAt: inMinutes(300) });

    const { items } = await (
      await aUser()
    ).suggestSeats({ ...journey(koramangala, mysuru), at: inMinutes(180) });

    expect(items).toMatchObject([{ id: near.ride.id }, { id: early.ride.id }]);
  });

  it('finds the nearest seat behind a crowd of earlier ones', async () => {
    await Promise.all(
      Array.from({ length: 35 }, () => anOfferedRide({ departAt: inMinutes(130) })),
    );
    const near = await anOfferedRide({ departAt: inMinutes(175) });
    const rider = await aUser();

    const { items } = await rider.suggestSeats({
      ...journey(koramangala, mysuru),
      at: inMinutes(180),
    });

    expect(items[0]).toMatchObject({ id: near.ride.id });
  });
});

describe('a ride that the searcher has asked for', () => {
  it.each([
    ['confirmed', aBookedSeat],
    ['requested', aRequestedSeat],
  ])('is marked as %s', async (ownBooking, arrange) => {
    const { passenger } = await arrange();

    expect((await passenger.searchRides(toMysuruToday)).items).toMatchObject([{ ownBooking }]);
  });

  it('is not marked for anyone else', async () => {
    await aBookedSeat();

    expect(await search()).toMatchObject([{ ownBooking: null }]);
  });

  it('is not suggested beside a taxi quote', async () => {
    const { passenger, ride } = await aBookedSeat();

    const { items } = await passenger.suggestSeats({
      ...journey(koramangala, mysuru),
      at: ride.departAt,
    });

    expect(items).toEqual([]);
  });
});
