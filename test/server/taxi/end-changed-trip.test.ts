import { beforeEach, describe, expect, it } from 'vitest';
import {
  aTripInProgress,
  clock,
  hebbal,
  indiranagar,
  koramangala,
  mgRoad,
  northOf,
  resetServer,
} from '../harness';
import { aCar, aTripWithCar, rupeesFromEstimate } from './car';

beforeEach(resetServer);

const toMgRoad = [koramangala, mgRoad];

describe('the bill', () => {
  /** A wallet trip of under a kilometre is changed to go to Indiranagar, and is driven there. */
  async function aLengthenedTrip() {
    const { rider, driver, trip } = await aTripInProgress({
      stops: [koramangala, northOf(koramangala, 300)],
      paymentMethod: 'wallet',
      balancePaise: 100_000,
    });
    const changed = await rider.changeStops({ id: trip.id, stops: [koramangala, indiranagar] });
    await aCar(driver, changed).driveRoute();
    return { booked: trip, ended: await driver.endTaxiTrip({ id: trip.id }) };
  }

  it('has no note for a fare that is close to the new estimate', async () => {
    const { ended } = await aLengthenedTrip();

    expect(ended.bill?.difference).toBeNull();
  });

  it('makes no claim of a fare that is over twice the first estimate', async () => {
    const { booked, ended } = await aLengthenedTrip();

    expect(ended.finalFarePaise).toBeGreaterThan(2 * booked.fareEstimatePaise);
    expect(ended.payments).toMatchObject([{ status: 'succeeded' }]);
  });

  it('shows the change', async () => {
    const { booked, ended } = await aLengthenedTrip();

    expect(ended.stopChanges).toMatchObject([
      { previousStops: booked.stops, previousEstimatePaise: booked.fareEstimatePaise },
    ]);
  });
});

describe('a forgotten End', () => {
  it('is noticed at the new drop-off', async () => {
    const { rider, driver, id, read } = await aTripWithCar();
    const car = aCar(driver, await rider.changeStops({ id, stops: toMgRoad }));
    await car.driveRoute();
    await car.stand(60);

    await car.driveTo(hebbal, 1800);

    expect(rupeesFromEstimate(await read())).toBeLessThan(3);
  });

  it('is noticed when the new drop-off is where the car already stands', async () => {
    const { rider, car, id, read } = await aTripWithCar();
    await car.driveTo(mgRoad, 900);
    await rider.changeStops({ id, stops: toMgRoad });

    await car.stand(420);

    expect((await read()).meterStop).toMatchObject({ reason: 'stayed_at_drop_off' });
  });

  it('is noticed when the car sends nothing more from where it stood at the change', async () => {
    const { rider, car, id, read } = await aTripWithCar();
    await car.driveTo(mgRoad, 900);
    await clock.advance({ seconds: 3 });
    await rider.changeStops({ id, stops: toMgRoad });

    await clock.advance({ hours: 8 });

    expect((await read()).ending).toMatchObject({ by: 'server', reason: 'stayed_at_drop_off' });
  });

  it('is noticed when the car was sent back to the pickup', async () => {
    const { rider, car, id, read } = await aTripWithCar();
    await car.driveRoute(2000);
    await rider.changeStops({ id, stops: [koramangala, koramangala] });
    await car.driveTo(koramangala, 400);

    await car.stand(420);

    expect((await read()).meterStop).toMatchObject({ reason: 'stayed_at_drop_off' });
  });

  it('is not assumed from a halt at a place that only later became the drop-off', async () => {
    const { rider, car, id, read } = await aTripWithCar();
    await car.driveTo(mgRoad, 900);
    await car.stand(60);
    await car.driveTo(northOf(mgRoad, 1500), 360);
    await rider.changeStops({ id, stops: toMgRoad });

    await car.stand(10);

    expect((await read()).meterStop).toBeNull();
  });

  it('is not assumed from having passed a place that only later became a stop', async () => {
    const { rider, car, id, read } = await aTripWithCar();
    await car.driveTo(mgRoad, 900);
    await car.driveTo(indiranagar, 600);
    await rider.changeStops({ id, stops: [koramangala, mgRoad, indiranagar] });

    await car.stand(420);

    expect(await read()).toMatchObject({ stopChanges: [{}], meterStop: null });
  });

  it('no longer stops the meter once the rider has chosen to go further', async () => {
    const { rider, car, id, read } = await aTripWithCar();
    await car.driveRoute();
    await car.stand(360);

    await rider.changeStops({ id, stops: toMgRoad });
    await car.stand(1200);

    expect(await read()).toMatchObject({ status: 'in_progress', meterStop: null });
  });
});
