import { beforeEach, describe, expect, it } from 'vitest';
import { db, koramangala, northOf, pingFrom, resetServer } from '../harness';
import { anSos } from './sos-steps';

beforeEach(resetServer);

const car = northOf(koramangala, 2010);

async function aVanishedDriver() {
  const scene = await anSos();
  const { driver, trip } = scene;
  await pingFrom(driver, car, trip.id);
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

  it('is erased when it is closed', async () => {
    const { staff, alert } = await aVanishedDriver();
    await staff.takeAlert(alert);

    await staff.closeAlert({ ...alert, note: 'She is home.' });

    const sql = 'SELECT user_id FROM pings UNION SELECT user_id FROM kept_for_alerts';
    expect(await db.rows(sql)).toEqual([]);
  });
});
