import { beforeEach, describe, expect, it } from 'vitest';
import { runUpFee } from '../../steps/money';
import {
  aCompletedTrip,
  anApprovedUser,
  anOnlineDriver,
  aTripInProgress,
  aUser,
  clock,
  koramangala,
  mandya,
  pingFrom,
  resetServer,
  server,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);

const TUESDAY = { date: '2027-03-09' };

describe('a week’s earnings', () => {
  it('put each trip under its day, from Monday', async () => {
    const { driver, trip } = await aCompletedTrip();

    const { days } = await driver.getEarningsWeek({ date: '2027-03-14' });

    expect(days.map(({ earnedPaise }) => earnedPaise)).toEqual([
      0,
      trip.finalFarePaise,
      0,
      0,
      0,
      0,
      0,
    ]);
  });

  it('keep their trips and distance weeks later', async () => {
    const { driver, trip } = await aCompletedTrip();
    await clock.advance({ weeks: 3 });
    await aCompletedTrip({ driver });

    const { days } = await driver.getEarningsWeek(TUESDAY);

    expect(days.flatMap(({ trips }) => trips)).toMatchObject([
      { id: trip.id, destination: 'Indiranagar', distanceM: trip.trackedDistanceM },
    ]);
  });

  it('agree with the console', async () => {
    const { driver } = await aCompletedTrip({ paymentMethod: 'wallet', balancePaise: 50_000 });
    await aCompletedTrip({ driver });

    const { earnedPaise, tripCount } = await driver.getEarningsWeek(TUESDAY);

    expect((await driver.getDriverEarnings()).week).toMatchObject({
      totalPaise: earnedPaise,
      trips: tripCount,
    });
  });

  it('count unmarked cash as still to collect', async () => {
    const { driver, trip } = await aCompletedTrip();

    expect(await driver.getEarningsWeek(TUESDAY)).toMatchObject({
      cashPaise: 0,
      toCollectPaise: trip.finalFarePaise,
    });
  });

  it('count tolls as cash in hand, and not as earned', async () => {
    const { driver, trip } = await aTripInProgress({ stops: [koramangala, mandya] });
    const [fare] = (await driver.endTaxiTrip({ id: trip.id, tollsPaise: 12_000 })).payments;
    await driver.markReceived({ id: fare.id });

    expect(await driver.getEarningsWeek(TUESDAY)).toMatchObject({
      earnedPaise: fare.amountPaise,
      cashPaise: fare.amountPaise + 12_000,
    });
  });

  it('count a due in cash for the driver who was handed it', async () => {
    const [rider, owed] = [await aUser(), await anApprovedUser()];
    await runUpFee(server.url, rider, owed);
    await owed.emit('driver:online', { online: false });
    const { driver, trip } = await aCompletedTrip({ rider });

    await driver.markReceived({ id: trip.payments[0].id });

    expect((await driver.getEarningsWeek(TUESDAY)).cashPaise).toBe(trip.bill?.totalPaise);
    expect(await owed.getEarningsWeek(TUESDAY)).toMatchObject({ earnedPaise: 3000, cashPaise: 0 });
  });
});

describe('time online', () => {
  async function pingAfter(driver: TestPerson, ...gapsInMinutes: number[]) {
    for (const minutes of gapsInMinutes) {
      await clock.advance({ minutes });
      await pingFrom(driver, koramangala);
    }
  }

  async function minutesByDay(driver: TestPerson) {
    return (await driver.getEarningsWeek(TUESDAY)).days.map(({ onlineS }) => onlineS / 60);
  }

  it('leaves out a silence of over five minutes', async () => {
    const driver = await anOnlineDriver();

    await pingAfter(driver, 4, 60, 3);

    expect(await minutesByDay(driver)).toEqual([0, 7, 0, 0, 0, 0, 0]);
  });

  it('stops when the driver goes offline', async () => {
    const driver = await anOnlineDriver();
    await pingAfter(driver, 4);
    await driver.emit('driver:online', { online: false });

    await pingAfter(driver, 3);

    expect(await minutesByDay(driver)).toEqual([0, 4, 0, 0, 0, 0, 0]);
  });

  it('is divided at India’s midnight', async () => {
    await clock.advanceTo('2027-03-09T23:57:00+05:30');
    const driver = await anOnlineDriver();

    await pingAfter(driver, 4);

    expect(await minutesByDay(driver)).toEqual([0, 3, 1, 0, 0, 0, 0]);
  });

  it('counts a trip once and whole, even if the signal was lost on it', async () => {
    const { driver, trip } = await aTripInProgress();
    await pingAfter(driver, 4);
    await clock.advance({ minutes: 16 });

    await driver.endTaxiTrip({ id: trip.id });

    expect(await minutesByDay(driver)).toEqual([0, 20, 0, 0, 0, 0, 0]);
  });
});
