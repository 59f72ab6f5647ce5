import { beforeEach, describe, expect, it } from 'vitest';
import { clock, hebbal, resetServer } from '../harness';
import { aTripWithCar, rupeesFromEstimate } from './car';

beforeEach(resetServer);

/** The phone dies 2 km into the trip, and the car drives on to the drop-off. */
async function aTripWhosePhoneDied() {
  const scene = await aTripWithCar();
  await scene.car.driveRoute(2000);
  scene.car.isAppOpen = false;
  await scene.car.driveRoute();
  return scene;
}

describe('a driver who taps End three hours after their phone died', () => {
  it('is paid for the time that the rest of the road takes', async () => {
    const { driver, trip, id } = await aTripWhosePhoneDied();
    await clock.advance({ hours: 3 });

    expect((await driver.endTaxiTrip({ id })).trackedDurationS).toBeCloseTo(trip.durationS, -2.3);
  });

  it('is paid about the estimate if the phone comes back at the drop-off', async () => {
    const { driver, car, id } = await aTripWhosePhoneDied();
    await clock.advance({ hours: 3 });
    car.isAppOpen = true;
    await car.stand(10);

    expect(rupeesFromEstimate(await driver.endTaxiTrip({ id }))).toBeLessThan(3);
  });

  it('is not paid for the drive home if the phone comes back there', async () => {
    const { driver, car, id } = await aTripWhosePhoneDied();
    await clock.advance({ hours: 2 });
    await car.driveTo(hebbal, 3600);
    car.isAppOpen = true;
    await car.stand(10);

    expect(rupeesFromEstimate(await driver.endTaxiTrip({ id }))).toBeLessThan(3);
  });

  it('is paid about the estimate if the trip had no pings at all', async () => {
    const { driver, id } = await aTripWithCar();
    await clock.advance({ hours: 3 });

    expect(rupeesFromEstimate(await driver.endTaxiTrip({ id }))).toBeLessThan(3);
  });
});

describe('time that is billed in full', () => {
  it('includes an hour in a jam with no pings', async () => {
    const { driver, id } = await aTripWithCar();
    await clock.advance({ hours: 1 });

    expect((await driver.endTaxiTrip({ id })).trackedDurationS).toBe(3600);
  });

  it('includes a long wait that was seen just before a short silence', async () => {
    const { driver, car, trip, id } = await aTripWithCar();
    await car.driveRoute(2000);
    await car.stand(4000);
    car.isAppOpen = false;
    await car.driveRoute(3000);
    car.isAppOpen = true;
    await car.driveRoute();

    const { trackedDurationS } = await driver.endTaxiTrip({ id });

    expect(trackedDurationS).toBeCloseTo(trip.durationS + 4000, -1);
  });
});
