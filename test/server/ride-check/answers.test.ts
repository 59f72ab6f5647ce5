import { advanceClock } from '@humraah/dev-server/client/http';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  aVerifier,
  clock,
  db,
  koramangala,
  mysuru,
  northOf,
  pingFrom,
  resetServer,
  server,
} from '../harness';
import { openAlerts, pressSos, sentTexts } from '../safety/sos-steps';
import { aTripWithCar } from '../taxi/car';
import { answerOpenCheck, astray, reasonsAskedOf } from './checks';

beforeEach(resetServer);

const NIGHT = '2027-03-09T23:00:00+05:30';

/** The car has been silent for ten minutes, and its rider has just been asked. */
async function anAskedRider(overrides?: Parameters<typeof aTripWithCar>[0]) {
  const scene = await aTripWithCar(overrides);
  await clock.advance({ minutes: 10 });
  return scene;
}

function listAlerts() {
  return db.rows('SELECT user_id, trip_ref, causes FROM safety_alerts');
}

describe('a ride check', () => {
  it('reaches the rider as a notification about the trip', async () => {
    const { rider, id } = await anAskedRider();

    expect(await rider.hears('notification', { kind: 'ride_check' })).toMatchObject({
      trip: { kind: 'taxi', id },
    });
  });

  it('is texted to a rider whose app does not acknowledge it', async () => {
    const { rider } = await anAskedRider();

    await clock.advance({ seconds: 20 });

    expect(server.sms.sent).toContainEqual(
      expect.objectContaining({
        phone: rider.user.phone,
        text: expect.stringContaining('Is everything OK'),
      }),
    );
  });

  it('is not texted once it has been answered', async () => {
    const { rider } = await anAskedRider();
    await answerOpenCheck(rider, 'help');

    await clock.advance({ seconds: 20 });

    expect(server.sms.sent).toEqual([]);
  });

  it('is texted although an earlier one is answered meanwhile', async () => {
    const { rider, driver, id } = await anAskedRider();
    const earlier = (await rider.getOpenRideCheck()).check;
    await pingFrom(driver, astray, id);
    await clock.advance({ seconds: 0 });

    await rider.answerRideCheck({ id: String(earlier?.id), answer: 'fine' });
    await clock.advance({ seconds: 20 });

    expect(await sentTexts('ride_check')).toHaveLength(1);
  });

  it('asks the booker about a guest by name', async () => {
    const { rider } = await anAskedRider({ guest: { name: 'Amma', phone: '9845012345' } });

    expect((await rider.getOpenRideCheck()).check?.guestName).toBe('Amma');
  });

  it('changes nothing that the driver can read', async () => {
    const { driver, id } = await aTripWithCar();
    const read = () =>
      Promise.all([
        driver.getTaxiTrip({ id }),
        driver.listNotifications(),
        driver.getOpenRideCheck(),
      ]);
    await clock.advance({ minutes: 9 });
    const before = await read();

    await clock.advance({ minutes: 1 });

    expect(await read()).toEqual(before);
  });

  it('cannot be answered by the driver', async () => {
    const { rider, driver } = await anAskedRider();
    const { check } = await rider.getOpenRideCheck();

    const answering = driver.answerRideCheck({ id: String(check?.id), answer: 'fine' });

    await expect(answering).rejects.toMatchObject({ code: 'not_found' });
  });

  it('is answered together with the earlier ones on its trip', async () => {
    const { rider, car } = await aTripWithCar();
    await car.driveTo(astray, 480);
    await car.stand(720);

    await answerOpenCheck(rider, 'fine');

    expect(await rider.getOpenRideCheck()).toEqual({ check: null });
  });

  it('is no longer shown an hour after its trip ended', async () => {
    const { rider, driver, id } = await anAskedRider();
    await driver.endTaxiTrip({ id });

    await advanceClock(server.url, 3600);

    expect(await rider.getOpenRideCheck()).toEqual({ check: null });
  });

  it('is erased with the account', async () => {
    const { rider, id } = await anAskedRider({ paymentMethod: 'wallet', balancePaise: 50_000 });
    await rider.endTaxiTrip({ id });

    await rider.deleteMe();

    expect(await reasonsAskedOf(rider)).toEqual([]);
  });
});

describe('a late answer', () => {
  async function anUnansweredCheck() {
    await clock.advanceTo(NIGHT);
    const { rider, id } = await anAskedRider();
    await clock.advance({ minutes: 3 });
    const staff = await aVerifier();
    const [alert] = await openAlerts(staff);
    return { rider, id, readAlert: () => staff.getAlertCase({ id: String(alert?.id) }) };
  }

  it.each(['fine', 'help'] as const)('of %s shows on the alert', async (answer) => {
    const { rider, readAlert } = await anUnansweredCheck();
    expect((await readAlert()).checkAnswer).toBe('none');

    await answerOpenCheck(rider, answer);

    expect(await readAlert()).toMatchObject({ checkAnswer: answer, closedAt: null });
  });

  it('no longer shows after an SOS', async () => {
    const { rider, id, readAlert } = await anUnansweredCheck();
    await answerOpenCheck(rider, 'fine');

    await pressSos(rider, { id });

    expect((await readAlert()).checkAnswer).toBeNull();
  });
});

describe('staff', () => {
  it('are alerted after three minutes without an answer at night', async () => {
    await clock.advanceTo(NIGHT);
    const { rider, id } = await anAskedRider();

    await clock.advance({ minutes: 3 });

    expect(await listAlerts()).toEqual([{ userId: rider.id, tripRef: id, causes: ['silent'] }]);
  });

  it('are alerted when one jump of the dev clock passes both the question and its time', async () => {
    await clock.advanceTo(NIGHT);
    await aTripWithCar();

    await advanceClock(server.url, 13 * 60);

    expect(await listAlerts()).toHaveLength(1);
  });

  it('are not alerted after "I’m fine" in the last second', async () => {
    await clock.advanceTo(NIGHT);
    const { rider } = await anAskedRider();
    await clock.advance({ seconds: 179 });

    await answerOpenCheck(rider, 'fine');
    await clock.advance({ minutes: 5 });

    expect(await listAlerts()).toEqual([]);
  });

  it('are still alerted after "Get help"', async () => {
    await clock.advanceTo(NIGHT);
    const { rider } = await anAskedRider();

    await answerOpenCheck(rider, 'help');
    await clock.advance({ minutes: 3 });

    expect(await listAlerts()).toHaveLength(1);
  });

  it('are alerted about a silence that follows a withdrawn question', async () => {
    await clock.advanceTo(NIGHT);
    const { car } = await aTripWithCar();
    car.hasSignal = false;
    await car.driveTo(northOf(koramangala, 2000), 700);
    await car.sendQueue();

    await advanceClock(server.url, 13 * 60);

    expect(await listAlerts()).toMatchObject([{ causes: ['silent'] }]);
  });

  it('are not alerted by day', async () => {
    await anAskedRider();

    await clock.advance({ hours: 14 });

    expect(await listAlerts()).toEqual([]);
  });

  it('are not alerted about silence between cities', async () => {
    await clock.advanceTo(NIGHT);
    await anAskedRider({ stops: [koramangala, mysuru] });

    await clock.advance({ minutes: 30 });

    expect(await listAlerts()).toEqual([]);
  });
});
