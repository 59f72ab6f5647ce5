import { beforeEach, expect, it } from 'vitest';
import { hebbal, indiranagar, koramangala, mgRoad, resetServer } from '../harness';
import { readPdf } from '../receipts/read-files';
import { aTripWithCar } from './car';

beforeEach(resetServer);

async function aTripThatSkippedHebbal() {
  const scene = await aTripWithCar({ stops: [koramangala, hebbal, mgRoad, indiranagar] });
  await scene.car.driveTo(mgRoad, 600);
  await scene.car.driveTo(indiranagar, 600);
  await scene.driver.endTaxiTrip({ id: scene.id });
  return scene;
}

it('leaves a skipped stop off the receipt', async () => {
  const { rider, id } = await aTripThatSkippedHebbal();

  const text = (await readPdf(rider.getReceipt({ tripRef: id }))).join(' ');

  expect(text).toContain('From Koramangala Via MG Road To Indiranagar');
});

it('leaves a skipped stop off the card in Trips', async () => {
  const { rider } = await aTripThatSkippedHebbal();

  const { items } = await rider.listTrips({ when: 'past' });

  expect(items).toMatchObject([{ stops: [koramangala, mgRoad, indiranagar] }]);
});

it('keeps a stop that the car may have made while its phone was silent', async () => {
  const { driver, car, id } = await aTripWithCar({ stops: [koramangala, mgRoad, indiranagar] });
  car.isAppOpen = false;
  await car.driveRoute();
  car.isAppOpen = true;
  await car.stand(20);

  const { ending } = await driver.endTaxiTrip({ id });

  expect(ending).toEqual({ by: 'driver', reason: 'as_asked', place: null });
});
