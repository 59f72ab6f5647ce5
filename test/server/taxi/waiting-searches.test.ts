import { beforeEach, expect, it } from 'vitest';
import {
  anOfferedTrip,
  anOnlineDriver,
  aRequestedTrip,
  clock,
  db,
  koramangala,
  northOf,
  pingFrom,
  resetServer,
} from '../harness';

beforeEach(resetServer);

async function countConnectionsTaken(act: () => Promise<unknown>) {
  let count = 0;
  const countOne = () => count++;
  db.pool.on('acquire', countOne);
  await act();
  db.pool.off('acquire', countOne);
  return count;
}

it('adds no query to a sweep for each rider who has nobody near', async () => {
  const sweep = () => clock.advance({ seconds: 1 });
  await sweep();
  const whenIdle = await countConnectionsTaken(sweep);
  await Promise.all(Array.from({ length: 10 }, () => aRequestedTrip()));

  expect(await countConnectionsTaken(sweep)).toBeLessThan(whenIdle + 5);
});

it.each([
  ['north', northOf(koramangala, 4990)],
  ['south', northOf(koramangala, -4990)],
  ['east', { ...koramangala, lon: koramangala.lon + 0.046 }],
  ['west', { ...koramangala, lon: koramangala.lon - 0.046 }],
])('asks a driver who comes just within 5 km to the %s', async (_, place) => {
  const driver = await anOnlineDriver({ at: northOf(koramangala, 5100) });
  const { trip } = await aRequestedTrip();
  await clock.advance({ seconds: 30 });
  await pingFrom(driver, place);

  await clock.advance({ seconds: 1 });

  expect((await driver.getDriverState()).offer?.tripId).toBe(trip.id);
});

it('gives a driver who comes online to the rider who has waited longest', async () => {
  const { trip } = await aRequestedTrip();
  await aRequestedTrip();
  await aRequestedTrip();
  const driver = await anOnlineDriver();

  await clock.advance({ seconds: 1 });

  expect((await driver.getDriverState()).offer?.tripId).toBe(trip.id);
});

it('gives a driver who declined the oldest search to the next one', async () => {
  const { driver, trip: oldest } = await anOfferedTrip();
  const { trip } = await aRequestedTrip();
  await driver.declineOffer({ id: oldest.id });

  await clock.advance({ seconds: 1 });

  expect((await driver.getDriverState()).offer?.tripId).toBe(trip.id);
});
