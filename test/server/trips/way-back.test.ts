import { distanceM } from '@humraah/contract';
import { beforeEach, expect, it } from 'vitest';
import { aCompletedTrip, airport, koramangala, resetServer } from '../harness';

beforeEach(resetServer);

const home = { ...koramangala, label: 'Flat 12, Asha’s home' };

async function aWayBack() {
  const { driver, trip } = await aCompletedTrip({ stops: [home, airport] });
  return driver.getWayBack({ id: trip.id });
}

it('leads from near the drop-off to near the pickup', async () => {
  const { stops } = await aWayBack();

  expect(Math.max(distanceM(stops[0], airport), distanceM(stops[1], home))).toBeLessThan(1500);
});

it('gives away neither the name nor the spot of the rider’s address', async () => {
  const { stops } = await aWayBack();

  expect(stops[1].label).not.toBe(home.label);
  expect(distanceM(stops[1], home)).toBeGreaterThan(150);
});

it('is not offered after a trip of under 30 km', async () => {
  const { driver, trip } = await aCompletedTrip();

  await expect(driver.getWayBack({ id: trip.id })).rejects.toMatchObject({ code: 'no_way_back' });
});
