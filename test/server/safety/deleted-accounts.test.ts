import { beforeEach, describe, expect, it } from 'vitest';
import {
  aTripInProgress,
  aVerifier,
  clock,
  db,
  koramangala,
  northOf,
  pingFrom,
  resetServer,
} from '../harness';
import { answerOpenCheck } from '../ride-check/checks';
import { anSos, pressSos } from './sos-steps';

beforeEach(resetServer);

const car = northOf(koramangala, 2010);

function listKeptData() {
  return db.rows(`SELECT user_id FROM pings UNION SELECT user_id FROM kept_for_alerts
     UNION SELECT sender_id FROM messages`);
}

async function aVanishedDriver() {
  const scene = await anSos();
  const { driver, trip } = scene;
  await pingFrom(driver, car, trip.id);
  await driver.emit('chat:send', { tripRef: trip.id, text: 'Keep quiet.' });
  await driver.endTaxiTrip({ id: trip.id });
  await driver.deleteMe();
  return scene;
}

describe('a driver who deletes their account during an alert', () => {
  it('is still named on it', async () => {
    const { staff, alert, driver } = await aVanishedDriver();

    expect((await staff.getAlertCase(alert)).trip.people).toContainEqual(
      expect.objectContaining({ name: driver.user.name, accountState: 'deleted', hasPhone: true }),
    );
  });

  it('can still be rung', async () => {
    const { staff, driver, trip } = await aVanishedDriver();

    const { phone } = await staff.viewPhone({ id: driver.id, tripRef: trip.id });

    expect(phone).toBe(driver.user.phone);
  });

  it('leaves the car’s last position on it', async () => {
    const { staff, alert } = await aVanishedDriver();

    expect((await staff.getAlertCase(alert)).trip.car?.lat).toBeCloseTo(car.lat, 4);
  });

  it('leaves the chat for staff', async () => {
    const { staff, driver, trip } = await aVanishedDriver();

    expect((await staff.viewTripChat({ tripRef: trip.id })).items).toMatchObject([
      { senderName: driver.user.name, text: 'Keep quiet.' },
    ]);
  });

  it('leaves no chat for the rider', async () => {
    const { rider, trip } = await aVanishedDriver();

    expect((await rider.listMessages({ tripRef: trip.id })).items).toEqual([]);
  });

  it('is erased when it is closed', async () => {
    const { staff, alert } = await aVanishedDriver();
    await staff.takeAlert(alert);

    await staff.closeAlert({ ...alert, note: 'She is home.' });

    expect(await listKeptData()).toEqual([]);
  });
});

it('keeps the car on a driver’s alert when the rider deletes their account', async () => {
  const { rider, driver, trip } = await aTripInProgress();
  await pingFrom(driver, car, trip.id);
  await pressSos(driver, trip);
  await driver.endTaxiTrip({ id: trip.id });

  await rider.deleteMe();

  const seen = await (await aVerifier()).getStaffTrip({ tripRef: trip.id });
  expect(seen.car?.lat).toBeCloseTo(car.lat, 4);
});

describe('a driver who ends a trip short and deletes their account before any alert', () => {
  async function anAbandonedRider() {
    const taxi = await aTripInProgress();
    await clock.advance({ minutes: 3 });
    await pingFrom(taxi.driver, northOf(koramangala, 500), taxi.trip.id);
    await taxi.driver.endTaxiTrip({ id: taxi.trip.id });
    await clock.advance({ seconds: 10 });
    await taxi.driver.deleteMe();
    return taxi;
  }

  it('can be rung after a later SOS', async () => {
    const { rider, driver, trip } = await anAbandonedRider();
    await clock.advance({ minutes: 50 });
    await pressSos(rider, trip);

    const { phone } = await (await aVerifier()).viewPhone({ id: driver.id, tripRef: trip.id });

    expect(phone).toBe(driver.user.phone);
  });

  it('is erased as soon as she answers "I’m fine"', async () => {
    const { rider } = await anAbandonedRider();

    await answerOpenCheck(rider, 'fine');

    expect(await listKeptData()).toEqual([]);
  });

  it('is erased as soon as she deletes her account too', async () => {
    const { rider } = await anAbandonedRider();

    await rider.deleteMe();

    expect(await listKeptData()).toEqual([]);
  });

  it('is erased within two hours if no alert comes', async () => {
    await anAbandonedRider();
    await db.run("INSERT INTO chores VALUES ('tidy up', $1)", [clock.now()]);

    await clock.advance({ hours: 2 });

    expect(await listKeptData()).toEqual([]);
  });
});
