import { beforeEach, describe, expect, it } from 'vitest';
import {
  acceptTrip,
  anArrivingTrip,
  anAssignedTrip,
  anOnlineDriver,
  aScheduledTrip,
  clock,
  inMinutes,
  koramangala,
  northOf,
  pingFrom,
  resetServer,
} from '../harness';
import { aCar } from './car';

beforeEach(resetServer);

const twoKmAway = northOf(koramangala, 2000);

/** Accepted fourteen minutes before its booked time. */
async function anAcceptedScheduledTrip(at = twoKmAway) {
  const { rider, trip } = await aScheduledTrip({ scheduledAt: inMinutes(15) });
  const driver = await anOnlineDriver({ at });
  await clock.advance({ minutes: 1 });
  await acceptTrip(driver, trip);
  return { rider, driver, trip };
}

describe('a driver on the way to the pickup', () => {
  it.each([
    [599, 'assigned'],
    [600, 'requested'],
  ])('who is silent for %i seconds leaves the trip %s', async (seconds, status) => {
    const { rider, trip } = await anAssignedTrip();

    await clock.advance({ seconds });

    expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status });
  });

  it('who accepts beside it and is never heard from again loses the trip', async () => {
    const { driver } = await anAcceptedScheduledTrip(northOf(koramangala, 100));

    await clock.advance({ minutes: 10 });

    expect(await driver.notificationKinds()).toEqual(['trip_taken_away']);
  });

  it('who never moves loses the trip, so that the rider leaves free', async () => {
    const { rider, driver, trip } = await anAcceptedScheduledTrip();
    await aCar(driver, trip, twoKmAway).stand(17 * 60);

    expect(await rider.cancelTaxiTrip({ id: trip.id })).toMatchObject({
      cancellation: { feePaise: 0 },
      lostDrivers: [{ reason: 'driver_not_coming' }],
    });
  });

  it('keeps the trip while standing still before the booked time', async () => {
    const { rider, driver, trip } = await anAcceptedScheduledTrip(northOf(koramangala, 500));

    await aCar(driver, trip, northOf(koramangala, 500)).stand(13 * 60);

    expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'assigned' });
  });

  it('keeps the trip while late but still crawling closer', async () => {
    const { rider, driver, trip } = await anAssignedTrip();

    await aCar(driver, trip, twoKmAway).driveTo(northOf(koramangala, 1000), 40 * 60);

    expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'assigned' });
  });

  it('cannot keep the trip by saying “I’ve arrived” from afar', async () => {
    const { driver, trip } = await anAssignedTrip();
    await driver.arriveAtPickup({ id: trip.id });

    await clock.advance({ minutes: 10 });

    expect(await driver.notificationKinds()).toEqual(['trip_taken_away']);
  });

  it('keeps the trip through a silence once the car is at the pickup', async () => {
    const { rider, trip } = await anArrivingTrip();

    await clock.advance({ minutes: 30 });

    expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ status: 'arriving' });
  });
});

describe('a no-show', () => {
  const refusal = { code: 'no_show_too_early' };

  async function aWaitingCar() {
    const { driver, trip } = await anArrivingTrip({
      paymentMethod: 'wallet',
      balancePaise: 50_000,
    });
    const report = () => driver.cancelTaxiTrip({ id: trip.id, reason: 'rider_no_show' });
    return { driver, trip, car: aCar(driver, trip), report };
  }

  it('earns the driver the fee after five minutes at the pickup', async () => {
    const { driver, car, report } = await aWaitingCar();
    await car.stand(300);

    await report();

    expect(await driver.balancePaise()).toBe(3000);
  });

  it('is refused a second sooner', async () => {
    const { car, report } = await aWaitingCar();
    await car.stand(299);

    await expect(report()).rejects.toMatchObject(refusal);
  });

  it('is refused without a fresh position', async () => {
    const { car, report } = await aWaitingCar();
    await car.stand(300);
    await clock.advance({ seconds: 61 });

    await expect(report()).rejects.toMatchObject(refusal);
  });

  it('is refused once the driver has driven off', async () => {
    const { car, report } = await aWaitingCar();
    await car.stand(300);
    await car.driveTo(northOf(koramangala, 800), 60);

    await expect(report()).rejects.toMatchObject(refusal);
  });

  it('starts the wait again for a driver who drove off and came back', async () => {
    const { car, report } = await aWaitingCar();
    await car.stand(240);
    await car.driveTo(northOf(koramangala, 800), 60);
    await car.driveTo(koramangala, 60);

    await expect(report()).rejects.toMatchObject(refusal);
  });

  it('does not count minutes with the location off', async () => {
    const { driver, trip } = await aWaitingCar();
    await clock.advance({ minutes: 6 });

    await pingFrom(driver, koramangala, trip.id);

    expect((await driver.getTaxiTrip({ id: trip.id })).noShowFrom).toBe(inMinutes(5));
  });

  it('counts a wait whose pings come every two minutes, each a moment late', async () => {
    const { driver, trip, report } = await aWaitingCar();
    await pingFrom(driver, koramangala, trip.id);
    for (const seconds of [121, 122, 121]) {
      await clock.advance({ seconds });
      await pingFrom(driver, koramangala, trip.id);
    }

    expect(await report()).toMatchObject({ status: 'cancelled' });
  });

  it.each([220, 3000])('counts the wait through one stray fix %i m off', async (metres) => {
    const { car, report } = await aWaitingCar();
    await car.stand(276);
    await car.driveTo(northOf(koramangala, metres), 5);
    await car.driveTo(koramangala, 5);
    await car.stand(14);

    expect(await report()).toMatchObject({ status: 'cancelled' });
  });

  it('counts a wait whose pings are sent later', async () => {
    const { car, report } = await aWaitingCar();
    car.hasSignal = false;
    await car.stand(360);
    await car.sendQueue();

    expect(await report()).toMatchObject({ status: 'cancelled' });
  });

  it('does not count minutes spent “arrived” two kilometres away', async () => {
    const { driver, trip } = await anAssignedTrip();
    await driver.arriveAtPickup({ id: trip.id });
    await clock.advance({ minutes: 6 });
    await pingFrom(driver, koramangala, trip.id);

    const reporting = driver.cancelTaxiTrip({ id: trip.id, reason: 'rider_no_show' });

    await expect(reporting).rejects.toMatchObject(refusal);
  });

  it('counts from the scheduled time for a driver who came early', async () => {
    const { driver, trip } = await anAcceptedScheduledTrip(koramangala);

    const arrived = await driver.arriveAtPickup({ id: trip.id });

    expect(arrived.noShowFrom).toBe(inMinutes(19));
  });
});
