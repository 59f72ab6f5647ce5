import { beforeEach, expect, it } from 'vitest';
import {
  acceptTrip,
  anOnlineDriver,
  anOrder,
  aRequestedTrip,
  clock,
  inMinutes,
  koramangala,
  northOf,
  resetServer,
  type TaxiOverrides,
} from '../harness';
import { aWoman } from './women';

beforeEach(resetServer);

async function askForAWoman(overrides: TaxiOverrides = {}) {
  return aRequestedTrip({ rider: await aWoman(), womanDriver: true, ...overrides });
}

it('is refused to a rider with no record', async () => {
  await expect(aRequestedTrip({ womanDriver: true })).rejects.toMatchObject({
    code: 'woman_record_needed',
  });
});

it('passes over a nearer man', async () => {
  await anOnlineDriver({ at: northOf(koramangala, 200) });
  const woman = await anOnlineDriver({ isWoman: true });

  const { trip } = await askForAWoman();

  expect((await woman.getDriverState()).offer?.tripId).toBe(trip.id);
});

it('finds a woman who comes online during the search', async () => {
  const { trip } = await askForAWoman();
  const woman = await anOnlineDriver({ isWoman: true });

  await clock.advance({ seconds: 1 });

  expect((await woman.getDriverState()).offer?.tripId).toBe(trip.id);
});

it('does not fall back to a man as the search runs out', async () => {
  await askForAWoman();
  await clock.advance({ minutes: 4, seconds: 50 });
  const man = await anOnlineDriver();

  await clock.advance({ seconds: 1 });

  expect((await man.getDriverState()).offer).toBeNull();
});

it('does not fall back to a man when the woman gives the trip up', async () => {
  const [man, woman] = [await anOnlineDriver(), await anOnlineDriver({ isWoman: true })];
  const { trip } = await askForAWoman();
  await acceptTrip(woman, trip);

  await woman.cancelTaxiTrip({ id: trip.id });

  expect((await man.getDriverState()).offer).toBeNull();
});

it('does not fall back to a man while it keeps searching', async () => {
  await askForAWoman({ scheduledAt: inMinutes(20), keepSearching: true });
  await clock.advance({ minutes: 5 });
  await clock.advance({ minutes: 5 });
  await anOnlineDriver({ at: northOf(koramangala, 200) });
  const woman = await anOnlineDriver({ isWoman: true });

  await clock.advance({ seconds: 1 });

  expect((await woman.getDriverState()).offer).not.toBeNull();
});

it('cannot be accepted by a driver who has removed her record', async () => {
  const driver = await anOnlineDriver({ isWoman: true });
  const { trip } = await askForAWoman();
  await driver.removeWomanRecord();

  await expect(acceptTrip(driver, trip)).rejects.toMatchObject({ code: 'offer_gone' });
});

it('survives a change to a scheduled trip that does not mention it', async () => {
  const { rider, trip } = await askForAWoman({ scheduledAt: inMinutes(60) });
  const later = await anOrder(rider, { scheduledAt: inMinutes(90) });

  const changed = await rider.changeTaxiTrip({ ...later, id: trip.id });

  expect(changed.womanDriver).toBe(true);
});

it('is not shown to the driver', async () => {
  const driver = await anOnlineDriver({ isWoman: true });
  const { trip } = await askForAWoman();

  await acceptTrip(driver, trip);

  expect((await driver.getTaxiTrip({ id: trip.id })).womanDriver).toBe(false);
});
