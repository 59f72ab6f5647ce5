import { decodePolyline, distanceM } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  anApprovedUser,
  anOfferedTrip,
  aRequestedTrip,
  aUser,
  clock,
  hebbal,
  inMinutes,
  koramangala,
  mysuru,
  northOf,
  resetServer,
  whitefield,
} from '../harness';

beforeEach(resetServer);

async function ridersBook(count: number, overrides = {}) {
  for (let booked = 0; booked < count; booked++) await aRequestedTrip(overrides);
}

async function demandAround({ lat, lon } = koramangala) {
  return (await (await anApprovedUser()).listDemand({ lat, lon })).items;
}

describe('demand', () => {
  it('shows where three riders found no driver', async () => {
    await ridersBook(3);
    await clock.advance({ minutes: 5 });

    expect(await demandAround()).toMatchObject([
      { kind: 'no_driver', riders: 3, areaName: 'Koramangala' },
    ]);
  });

  it('shows scheduled pickups by India’s hour', async () => {
    await ridersBook(3, { scheduledAt: '2027-03-09T11:40:00+05:30' });

    expect(await demandAround()).toMatchObject([
      { kind: 'scheduled', hourAt: new Date('2027-03-09T11:00:00+05:30').toISOString() },
    ]);
  });

  it('gives the middle of the area, and no pickup', async () => {
    await ridersBook(3, { scheduledAt: inMinutes(60) });

    expect(await demandAround()).toMatchObject([{ lat: 12.93, lon: 77.63 }]);
  });

  it('counts one rider once, however often they try', async () => {
    const rider = await aUser();
    await ridersBook(1);
    await ridersBook(1, { rider });
    await clock.advance({ minutes: 5 });
    await ridersBook(1, { rider });
    await clock.advance({ minutes: 5 });

    expect(await demandAround()).toEqual([]);
  });

  it.each([
    ['area', () => ({ scheduledAt: inMinutes(60), stops: [whitefield, hebbal] })],
    ['hour', () => ({ scheduledAt: inMinutes(120) })],
  ])('does not make up three with a rider of another %s', async (_, third) => {
    await ridersBook(2, { scheduledAt: inMinutes(60) });
    await ridersBook(1, third());

    expect(await demandAround()).toEqual([]);
  });

  it('does not let a driver make up the three themselves', async () => {
    const driver = await anApprovedUser();
    await ridersBook(2, { scheduledAt: inMinutes(60) });
    await ridersBook(1, { scheduledAt: inMinutes(60), rider: driver });

    expect((await driver.listDemand({ lat: 12.93, lon: 77.63 })).items).toEqual([]);
  });

  it('forgets a search after three hours', async () => {
    await ridersBook(3);
    await clock.advance({ hours: 3 });

    expect(await demandAround()).toEqual([]);
  });

  it('leaves out other cities', async () => {
    await ridersBook(3, { scheduledAt: inMinutes(60) });

    expect(await demandAround(mysuru)).toEqual([]);
  });

  it('is refused to someone who may not drive', async () => {
    const asking = (await aUser()).listDemand({ lat: 12.93, lon: 77.63 });

    await expect(asking).rejects.toMatchObject({ code: 'vehicle_not_approved' });
  });
});

describe('an offer’s routes', () => {
  it('have the trip’s own line', async () => {
    const { driver, trip } = await anOfferedTrip();

    expect((await driver.getOfferRoutes({ id: trip.id })).tripPolyline).toBe(trip.polyline);
  });

  it('lead from the car to the pickup', async () => {
    const { driver, trip } = await anOfferedTrip();

    const { pickupPolyline } = await driver.getOfferRoutes({ id: trip.id });

    const line = decodePolyline(String(pickupPolyline));
    expect(distanceM(line[0], northOf(koramangala, 2000))).toBeLessThan(800);
    expect(distanceM(line[line.length - 1], koramangala)).toBeLessThan(200);
  });

  it('are refused once the offer is declined', async () => {
    const { driver, trip } = await anOfferedTrip();
    await driver.declineOffer({ id: trip.id });

    await expect(driver.getOfferRoutes({ id: trip.id })).rejects.toMatchObject({
      code: 'offer_gone',
    });
  });
});
