import { beforeEach, describe, expect, it } from 'vitest';
import {
  acceptTrip,
  anOnlineDriver,
  aRequestedTrip,
  aScheduledTrip,
  aVerifier,
  clock,
  inMinutes,
  resetServer,
} from '../harness';
import { aRiderWithContact, pressSos, sentTexts } from './sos-steps';

beforeEach(resetServer);

it('texts the first SOS of every trip, however many came before it', async () => {
  const { rider } = await aRiderWithContact();
  for (const digit of [1, 2, 3, 4]) {
    await rider.addContact({ name: 'Stranger', phone: `984501234${digit}` });
  }

  for (let count = 0; count < 6; count++) {
    const { trip } = await aRequestedTrip({ rider });
    await pressSos(rider, trip);
    await rider.cancelTaxiTrip({ id: trip.id });
  }

  expect(await sentTexts('sos')).toHaveLength(6 * 5);
});

describe('a search that goes on as a new trip after its driver cancelled', () => {
  async function aRebookedTrip() {
    const { rider, trip } = await aScheduledTrip({
      scheduledAt: inMinutes(20),
      keepSearching: true,
    });
    await clock.advance({ minutes: 4, seconds: 50 });
    const driver = await anOnlineDriver();
    await clock.advance({ seconds: 10 });
    await acceptTrip(driver, trip);
    await driver.cancelTaxiTrip({ id: trip.id });
    await clock.advance({ minutes: 5 });
    const { rebookedAsId } = await rider.getTaxiTrip({ id: trip.id });
    return { rider, driver, id: String(rebookedAsId) };
  }

  it('still says that it lost a driver, so that the app offers Safety', async () => {
    const { rider, id } = await aRebookedTrip();

    expect((await rider.getTaxiTrip({ id })).search?.hasLostDriver).toBe(true);
  });

  it('still names that car on Safety', async () => {
    const { rider, driver, id } = await aRebookedTrip();

    expect((await rider.getTripSafety({ tripRef: id })).vehicle?.plate).toBe(driver.vehicle?.plate);
  });

  it('still lets staff ring that driver', async () => {
    const { driver, id } = await aRebookedTrip();

    const { phone } = await (await aVerifier()).viewPhone({ id: driver.id, tripRef: id });

    expect(phone).toBe(driver.user.phone);
  });
});
