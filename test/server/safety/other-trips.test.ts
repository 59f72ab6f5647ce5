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
  type TestPerson,
} from '../harness';
import { aRiderWithContact, pressSos, sentTexts } from './sos-steps';

beforeEach(resetServer);

describe('an account that books, sends an SOS and cancels, over and over,', () => {
  async function aRiderWithFiveContacts() {
    const { rider } = await aRiderWithContact();
    for (const digit of [1, 2, 3, 4]) {
      await rider.addContact({ name: 'Stranger', phone: `984501234${digit}` });
    }
    return rider;
  }

  async function sendSosOnTrips(rider: TestPerson, tripCount: number) {
    for (let count = 0; count < tripCount; count++) {
      const { trip } = await aRequestedTrip({ rider });
      await pressSos(rider, trip);
      await rider.cancelTaxiTrip({ id: trip.id });
    }
  }

  it('has the first SOS of each trip texted, beyond the limit on repeats', async () => {
    await sendSosOnTrips(await aRiderWithFiveContacts(), 6);

    expect(await sentTexts('sos')).toHaveLength(6 * 5);
  });

  it('gets 100 texts in a day', async () => {
    await sendSosOnTrips(await aRiderWithFiveContacts(), 21);

    expect(await sentTexts('sos')).toHaveLength(100);
  });

  it('alerts staff every time', async () => {
    await sendSosOnTrips(await aRiderWithFiveContacts(), 21);

    expect(await sentTexts('staff_alert')).toHaveLength(21);
  });
});

describe('a search that goes on as a new trip after its driver cancelled', () => {
  async function aRebookedTrip() {
    const { rider, trip } = await aScheduledTrip({
      scheduledAt: inMinutes(20),
      keepSearching: true,
    });
    await clock.advance({ minutes: 4, seconds: 50 });
    const driver = await anOnlineDriver({ isVerifier: true });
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

  it('hides her report from that driver, who is on the staff', async () => {
    const { rider, driver, id } = await aRebookedTrip();

    await rider.reportProblem({ tripRef: id, topic: 'safety', text: 'He threatened me.' });

    expect((await driver.listOpenReports()).items).toEqual([]);
  });

  it('still lets staff ring that driver', async () => {
    const { driver, id } = await aRebookedTrip();

    const { phone } = await (await aVerifier()).viewPhone({ id: driver.id, tripRef: id });

    expect(phone).toBe(driver.user.phone);
  });
});
