import { distanceM } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  anAssignedTrip,
  anOnlineDriver,
  arabianSea,
  aUser,
  clock,
  hebbal,
  indiranagar,
  inMinutes,
  koramangala,
  northOf,
  pingFrom,
  resetServer,
} from '../harness';

beforeEach(resetServer);

const here = { lat: koramangala.lat, lon: koramangala.lon };

describe('nearby cars', () => {
  const parkedAt = { lat: 12.9402, lon: 77.6252 };
  const acrossTheSquare = { lat: 12.9423, lon: 77.6273 };

  it('shows a free car within 400 m of where it is', async () => {
    await anOnlineDriver({ at: parkedAt });

    const { items } = await (await aUser()).listNearbyCars(here);

    expect(items.map((car) => distanceM(car, parkedAt) < 400)).toEqual([true]);
  });

  it('gives the same answer wherever in its square the car is', async () => {
    const [rider, driver] = [await aUser(), await anOnlineDriver({ at: parkedAt })];
    const before = await rider.listNearbyCars(here);
    await clock.advance({ seconds: 40 });

    await pingFrom(driver, acrossTheSquare);

    expect(await rider.listNearbyCars(here)).toEqual(before);
  });

  it('gives the same answer to someone else who asks from elsewhere', async () => {
    await anOnlineDriver({ at: parkedAt });
    const first = await (await aUser()).listNearbyCars(here);

    const second = await (await aUser()).listNearbyCars(acrossTheSquare);

    expect(second).toEqual(first);
  });

  it('shows one car for two that share a square', async () => {
    await anOnlineDriver({ at: parkedAt });
    await anOnlineDriver({ at: acrossTheSquare, vehicleClass: 'suv' });

    expect((await (await aUser()).listNearbyCars(here)).items).toHaveLength(1);
  });

  it('leaves out a car that is on a trip', async () => {
    await anAssignedTrip();

    expect((await (await aUser()).listNearbyCars(northOf(here, 2000))).items).toEqual([]);
  });

  it('leaves out a car that has gone silent', async () => {
    await anOnlineDriver({ at: parkedAt });

    await clock.advance({ seconds: 61 });

    expect((await (await aUser()).listNearbyCars(here)).items).toEqual([]);
  });

  it('leaves out a car that is 3 km away', async () => {
    await anOnlineDriver({ at: northOf(koramangala, 3000) });

    expect((await (await aUser()).listNearbyCars(here)).items).toEqual([]);
  });

  it('leaves out the user’s own car', async () => {
    const driver = await anOnlineDriver({ at: parkedAt });

    expect((await driver.listNearbyCars(here)).items).toEqual([]);
  });
});

describe('a quote’s nearest driver', () => {
  const southWestCorner = { lat: 12.9402, lon: 77.6252 };
  const northEastCorner = { lat: 12.9423, lon: 77.6273 };

  it.each([
    ['nearby', koramangala],
    ['beside the car', { ...southWestCorner, label: 'Here' }],
    ['at the edge of the search', { ...northOf(southWestCorner, 5060), label: 'Far' }],
  ])('is the same wherever in its square the car is, for a pickup %s', async (_, pickup) => {
    const [rider, driver] = [await aUser(), await anOnlineDriver({ at: southWestCorner })];
    const { id, fares } = await rider.createQuote({ stops: [pickup, hebbal] });
    await clock.advance({ seconds: 40 });

    await pingFrom(driver, northEastCorner);

    expect(fares[0]?.nearestDriver).not.toBeNull();
    expect((await rider.getQuote({ id })).fares).toEqual(fares);
  });
});

describe('fares to saved places', () => {
  it('equal the quote for the same class and time', async () => {
    const rider = await aUser();
    const work = await rider.savePlace({ kind: 'work', place: hebbal });
    const scheduledAt = inMinutes(600);
    const { durationS, fares } = await rider.createQuote({
      stops: [koramangala, hebbal],
      scheduledAt,
    });

    const { items } = await rider.listSavedPlaceFares({
      ...here,
      vehicleClass: 'sedan',
      scheduledAt,
    });

    expect(items).toEqual([
      { savedPlaceId: work.id, durationS, fareEstimatePaise: fares[1]?.fareEstimatePaise },
    ]);
  });

  it.each([
    ['the rider is already there', koramangala],
    ['no road leads there', arabianSea],
  ])('leave out Home when %s', async (_, place) => {
    const rider = await aUser();
    await rider.savePlace({ kind: 'home', place });
    const work = await rider.savePlace({ kind: 'work', place: indiranagar });

    expect((await rider.listSavedPlaceFares(here)).items).toMatchObject([
      { savedPlaceId: work.id },
    ]);
  });
});
