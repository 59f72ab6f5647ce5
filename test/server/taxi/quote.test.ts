import { decodePolyline, locateOnLine, measureLine } from '@humraah/contract';
import { beforeEach, expect, it } from 'vitest';
import {
  airport,
  anAssignedTrip,
  anOnlineDriver,
  arabianSea,
  aUser,
  hebbal,
  indiranagar,
  inMinutes,
  koramangala,
  resetServer,
} from '../harness';

beforeEach(resetServer);

const stops = [koramangala, indiranagar];

it.each([
  ['mini', 40, 10],
  ['sedan', 60, 14],
  ['suv', 90, 20],
])(
  'prices a %s at ₹%i, ₹%i a km and ₹1 a minute, rounded up',
  async (vehicleClass, base, perKm) => {
    const rider = await aUser();

    const { fares, distanceM, durationS } = await rider.createQuote({ stops });

    const rupees = Math.ceil(base + (perKm * distanceM) / 1000 + durationS / 60);
    expect(fares).toContainEqual(
      expect.objectContaining({ vehicleClass, fareEstimatePaise: rupees * 100 }),
    );
  },
);

it('routes through a stop on the way', async () => {
  const rider = await aUser();

  const { polyline } = await rider.createQuote({
    stops: [koramangala, indiranagar, hebbal, airport],
  });

  expect(locateOnLine(measureLine(decodePolyline(polyline)), indiranagar).offM).toBeLessThan(20);
});

it('says how far the nearest driver of each class is by road', async () => {
  await anOnlineDriver({ vehicleClass: 'sedan' });
  const rider = await aUser();

  const { fares } = await rider.createQuote({ stops });

  expect(fares.map(({ nearestDriver }) => nearestDriver?.distanceM)).toEqual([
    undefined,
    3200,
    undefined,
  ]);
});

it('shows on a held quote a driver who has since come near', async () => {
  const rider = await aUser();
  const { id, fares } = await rider.createQuote({ stops });
  await anOnlineDriver();

  const held = await rider.getQuote({ id });

  expect(held.fares[0]).toMatchObject({ ...fares[0], nearestDriver: { distanceM: 3200 } });
});

it('does not count a driver who is on a trip as near', async () => {
  await anAssignedTrip();
  const rider = await aUser();

  const { fares } = await rider.createQuote({ stops });

  expect(fares[0]?.nearestDriver).toBeNull();
});

it('times a later trip for its own hour', async () => {
  const rider = await aUser();
  const inRushHour = await rider.createQuote({ stops });

  const atNight = await rider.createQuote({ stops, scheduledAt: '2027-03-10T03:00:00+05:30' });

  expect(atNight.durationS).toBeLessThan(inRushHour.durationS);
});

it.each([
  [-5, 'pickup_too_soon'],
  [10, 'pickup_too_soon'],
  [14.9, 'pickup_too_soon'],
  [7 * 24 * 60 + 1, 'pickup_too_far'],
])('refuses a pickup %d minutes ahead as %s', async (minutes, code) => {
  const rider = await aUser();

  const quoting = rider.createQuote({ stops, scheduledAt: inMinutes(minutes) });

  await expect(quoting).rejects.toMatchObject({ status: 422, code });
});

it.each([14.99, 15, 7 * 24 * 60])(
  'quotes a pickup %d minutes ahead, to the second',
  async (minutes) => {
    const rider = await aUser();

    const quote = await rider.createQuote({ stops, scheduledAt: inMinutes(minutes) });

    expect(quote.scheduledAt).toBe(inMinutes(minutes));
  },
);

it.each([arabianSea, { label: 'North Pole', lat: 89.9, lon: 0 }])(
  'names $label as a pickup outside the service area',
  async (pickup) => {
    const rider = await aUser();

    await expect(rider.createQuote({ stops: [pickup, koramangala] })).rejects.toMatchObject({
      code: 'outside_service_area',
      message: expect.stringContaining(pickup.label),
    });
  },
);
