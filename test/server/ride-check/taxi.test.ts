import { beforeEach, describe, expect, it } from 'vitest';
import {
  clock,
  db,
  hebbal,
  indiranagar,
  inMinutes,
  koramangala,
  mgRoad,
  mysuru,
  northOf,
  pingFrom,
  resetServer,
} from '../harness';
import { aTripWithCar } from '../taxi/car';
import { along, aPing, driveTo } from '../tracking/driving';
import { astray, reasonsAskedOf } from './checks';

beforeEach(resetServer);

async function aTripOnItsWay(overrides?: Parameters<typeof aTripWithCar>[0]) {
  const scene = await aTripWithCar(overrides);
  await scene.car.driveRoute(2000);
  return scene;
}

describe('a taxi off its route', () => {
  it('asks once, however far it gets from the drop-off', async () => {
    const { rider, car } = await aTripWithCar();

    await car.driveTo(northOf(koramangala, -11_700), 1200);

    expect(await reasonsAskedOf(rider)).toEqual(['off_route']);
  });

  it('asks after a single ping that the car had time to send from there', async () => {
    const { rider, driver, trip } = await aTripOnItsWay();

    await driveTo(driver, trip, astray);
    await clock.advance({ seconds: 0 });

    expect(await reasonsAskedOf(rider)).toEqual(['off_route']);
  });

  it('asks when its first ping comes from far the wrong way', async () => {
    const { rider, driver, trip } = await aTripWithCar();

    await driveTo(driver, trip, astray);
    await clock.advance({ seconds: 0 });

    expect(await reasonsAskedOf(rider)).toEqual(['off_route']);
  });

  it('asks within minutes when the car drives back along the route', async () => {
    const { rider, car, trip } = await aTripWithCar({ stops: [koramangala, mysuru] });
    await car.driveTo(along(trip, 60_000), 3000);

    await car.driveTo(along(trip, 55_000), 240);

    expect(await reasonsAskedOf(rider)).toEqual(['off_route']);
  });

  it('asks nothing on another road that leads to the drop-off', async () => {
    const { rider, car } = await aTripWithCar({ stops: [koramangala, hebbal] });

    await car.driveTo({ lat: 12.99, lon: 77.66 }, 900);
    await car.driveTo(hebbal, 900);

    expect(await reasonsAskedOf(rider)).toEqual([]);
  });

  it('asks nothing on a round trip that comes back by another road', async () => {
    const { rider, car } = await aTripWithCar({ stops: [koramangala, hebbal, koramangala] });
    await car.driveTo(hebbal, 900);

    await car.driveTo({ lat: 12.99, lon: 77.66 }, 900);

    expect(await reasonsAskedOf(rider)).toEqual([]);
  });

  it('asks nothing about a jump of the GPS', async () => {
    const { rider, car } = await aTripOnItsWay();

    await car.driveTo(northOf(koramangala, -2500), 5);

    expect(await reasonsAskedOf(rider)).toEqual([]);
  });
});

describe('a taxi that stands', () => {
  it('asks after ten minutes', async () => {
    const { rider, car } = await aTripOnItsWay();

    await car.stand(600);

    expect(await reasonsAskedOf(rider)).toEqual(['long_stop']);
  });

  it('asks when its pings are five minutes apart', async () => {
    const { rider, driver, trip } = await aTripOnItsWay();

    await driveTo(driver, trip, along(trip, 2000));
    await driveTo(driver, trip, along(trip, 2000));
    await clock.advance({ seconds: 0 });

    expect(await reasonsAskedOf(rider)).toEqual(['long_stop']);
  });

  it('asks in time when each ping comes a second late', async () => {
    const { rider, driver, trip } = await aTripOnItsWay();
    await clock.advance({ seconds: 1 });

    for (let minute = 0; minute < 11; minute++) {
      await clock.advance({ minutes: 1 });
      await driver.sendPings({ pings: [aPing(trip, along(trip, 2000), 1)] });
      await clock.advance({ seconds: 0 });
    }

    expect(await reasonsAskedOf(rider)).toEqual(['long_stop']);
  });

  it('asks although its GPS jumped in between', async () => {
    const { rider, car, trip } = await aTripOnItsWay();
    await car.stand(300);
    await car.driveTo(along(trip, 2400), 5);
    await car.driveTo(along(trip, 2000), 5);

    await car.stand(320);

    expect(await reasonsAskedOf(rider)).toEqual(['long_stop']);
  });

  it('has its trace read only once in ten minutes after it has asked', async () => {
    const { car } = await aTripOnItsWay();

    await car.stand(720);

    const { lookAt } = await db.one<{ lookAt: Date }>('SELECT look_at FROM trip_watches');
    expect(lookAt.toISOString()).toBe(inMinutes(10));
  });

  it('asks nothing about nine minutes in a jam', async () => {
    const { rider, car } = await aTripOnItsWay();
    await car.stand(540);

    await car.driveRoute(4000);

    expect(await reasonsAskedOf(rider)).toEqual([]);
  });

  it('asks nothing while it crawls 70 m in ten minutes', async () => {
    const { rider, car, trip } = await aTripOnItsWay();

    await car.driveTo(northOf(along(trip, 2000), 210), 1800);

    expect(await reasonsAskedOf(rider)).toEqual([]);
  });

  it('asks nothing at one of the trip’s stops', async () => {
    const { rider, car } = await aTripWithCar({ stops: [koramangala, mgRoad, indiranagar] });
    await car.driveTo(mgRoad, 600);

    await car.stand(1500);

    expect(await reasonsAskedOf(rider)).toEqual([]);
  });

  it.each([
    [29, []],
    [31, ['long_stop']],
  ])('for %i minutes between cities asks %j', async (minutes, reasons) => {
    const { rider, car } = await aTripOnItsWay({ stops: [koramangala, mysuru] });

    await car.stand(minutes * 60);

    expect(await reasonsAskedOf(rider)).toEqual(reasons);
  });
});

describe('a silent taxi', () => {
  it.each([
    [599, []],
    [600, ['silent']],
    [36_000, ['silent']],
  ])('after %i seconds asks %j', async (seconds, reasons) => {
    const { rider } = await aTripOnItsWay();

    await clock.advance({ seconds });

    expect(await reasonsAskedOf(rider)).toEqual(reasons);
  });

  it('has its question withdrawn once the missing pings arrive', async () => {
    const { rider, car } = await aTripOnItsWay();
    car.hasSignal = false;
    await car.driveTo(indiranagar, 700);

    await car.sendQueue();

    expect(await rider.getOpenRideCheck()).toEqual({ check: null });
  });

  it('has its question withdrawn if the missing pings follow a new one', async () => {
    const { rider, driver, car, id } = await aTripOnItsWay();
    car.hasSignal = false;
    await car.driveTo(indiranagar, 700);
    await pingFrom(driver, indiranagar, id);
    await driveTo(driver, { id }, indiranagar, 1);
    await clock.advance({ seconds: 0 });

    await car.sendQueue();

    expect(await rider.getOpenRideCheck()).toEqual({ check: null });
  });

  it('keeps its question if nothing shows where it was', async () => {
    const { rider, driver, trip } = await aTripOnItsWay();

    await driveTo(driver, trip, along(trip, 3000), 11);
    await clock.advance({ seconds: 5 });

    expect((await rider.getOpenRideCheck()).check?.reason).toBe('silent');
  });

  it('is checked again once its pings return', async () => {
    const { rider, driver, id } = await aTripOnItsWay();
    await clock.advance({ minutes: 20 });

    await pingFrom(driver, astray, id);
    await clock.advance({ seconds: 0 });

    expect(await reasonsAskedOf(rider)).toEqual(['silent', 'off_route']);
  });
});

describe('a taxi trip that ends', () => {
  it.each([
    ['driver', ['ended_short']],
    ['rider', []],
  ] as const)('far from the drop-off by its %s asks %j', async (side, reasons) => {
    const scene = await aTripOnItsWay();

    await scene[side].endTaxiTrip({ id: scene.id });
    await clock.advance({ seconds: 0 });

    expect(await reasonsAskedOf(scene.rider)).toEqual(reasons);
  });

  it('500 m before the drop-off asks nothing', async () => {
    const { rider, driver, car, trip, id } = await aTripWithCar();
    await car.driveRoute(trip.distanceM - 500);

    await driver.endTaxiTrip({ id });
    await clock.advance({ hours: 1 });

    expect(await reasonsAskedOf(rider)).toEqual([]);
  });

  it('at once, before the car has moved, asks nothing by day', async () => {
    const { rider, driver, id } = await aTripWithCar();

    await driver.endTaxiTrip({ id });
    await clock.advance({ seconds: 0 });

    expect(await reasonsAskedOf(rider)).toEqual([]);
  });

  it('at once asks at night', async () => {
    await clock.advanceTo('2027-03-09T23:00:00+05:30');
    const { rider, driver, id } = await aTripWithCar();

    await driver.endTaxiTrip({ id });
    await clock.advance({ seconds: 0 });

    expect(await reasonsAskedOf(rider)).toEqual(['ended_short']);
  });

  it('by itself while the car moves asks about that alone', async () => {
    const { rider, car } = await aTripWithCar();
    await car.driveRoute();
    await car.stand(60);

    await car.driveTo(northOf(indiranagar, 9000), 1800);

    expect(await reasonsAskedOf(rider)).toEqual(['ended_moving']);
  });

  it('by itself while the car stands at the drop-off asks nothing', async () => {
    const { rider, car } = await aTripWithCar();
    await car.driveRoute();

    await car.stand(1800);

    expect(await reasonsAskedOf(rider)).toEqual([]);
  });

  it('is checked again after "Still riding"', async () => {
    const { rider, car, id } = await aTripWithCar();
    await car.driveRoute();
    await car.stand(360);
    await rider.keepRiding({ id });

    await car.driveTo(northOf(indiranagar, 4000), 480);

    expect(await reasonsAskedOf(rider)).toEqual(['off_route']);
  });
});
