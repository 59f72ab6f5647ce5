import { beforeEach, expect, it } from 'vitest';
import { clock, indiranagar, koramangala, mgRoad, northOf, resetServer } from '../harness';
import { aCar, aTripWithCar } from './car';

beforeEach(resetServer);

/** The car is booked to wait for an hour, and has parked 700 m from the stop. */
async function aParkedCar() {
  const scene = await aTripWithCar({ waitS: 3600 });
  await scene.car.driveRoute(scene.trip.distanceM / 2);
  await scene.car.driveTo(northOf(indiranagar, 700), 120);
  return scene;
}

it('asks nothing about a car that stands nearby during a booked wait', async () => {
  const { rider, car } = await aParkedCar();

  await car.stand(1800);

  expect(await rider.notificationKinds()).not.toContain('ride_check');
});

it('asks nothing about a phone that is silent during a booked wait', async () => {
  const { rider } = await aParkedCar();

  await clock.advance({ minutes: 55 });

  expect(await rider.notificationKinds()).not.toContain('ride_check');
});

it('expects the wait of a car that stopped 350 m short of the turn', async () => {
  const { rider, car, trip } = await aTripWithCar({ waitS: 3600 });
  await car.driveRoute(trip.distanceM / 2 - 350);

  await clock.advance({ minutes: 55 });

  expect(await rider.notificationKinds()).not.toContain('ride_check');
});

it('asks about a silence that outlasts the booked wait by ten minutes', async () => {
  const { rider } = await aParkedCar();
  await clock.advance({ minutes: 55 });

  await clock.advance({ minutes: 15 });

  expect(await rider.notificationKinds()).toContain('ride_check');
});

it('asks nothing about a car that follows the changed route', async () => {
  const { rider, driver, id } = await aTripWithCar();
  const changed = await rider.changeStops({
    id,
    stops: [koramangala, northOf(koramangala, -4000)],
  });

  await aCar(driver, changed).driveRoute();

  expect(await rider.notificationKinds()).not.toContain('ride_check');
});

it('asks about a car that keeps to the old route', async () => {
  const { rider, car, id } = await aTripWithCar();
  await rider.changeStops({ id, stops: [koramangala, northOf(koramangala, -4000)] });

  await car.driveRoute();

  expect(await rider.notificationKinds()).toContain('ride_check');
});

it('asks nothing about another road back to a place that the car had passed', async () => {
  const { rider, car, id } = await aTripWithCar();
  await car.driveRoute();
  await rider.changeStops({ id, stops: [koramangala, koramangala] });

  await car.driveTo(northOf(mgRoad, -1500), 1200);

  expect(await rider.notificationKinds()).not.toContain('ride_check');
});

it('asks the booker about a guest’s trip', async () => {
  const { rider } = await aTripWithCar({ guest: { name: 'Kamala Rao', phone: '9845012345' } });

  await clock.advance({ minutes: 11 });

  expect(await rider.notificationKinds()).toContain('ride_check');
});
