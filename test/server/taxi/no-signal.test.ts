import { distanceM } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  airport,
  arabianSea,
  aVerifier,
  clock,
  db,
  hebbal,
  indiranagar,
  inMinutes,
  koramangala,
  mgRoad,
  northOf,
  resetServer,
  whitefield,
} from '../harness';
import { along } from '../tracking/driving';
import { aTripWithCar, rupeesFromEstimate } from './car';

beforeEach(resetServer);

/** The driver's signal goes 340 m into the trip. */
async function aTripWithNoSignal(stops = [koramangala, indiranagar]) {
  const scene = await aTripWithCar({ stops });
  await scene.car.driveRoute(340);
  scene.car.hasSignal = false;
  return scene;
}

describe('an End that the driver’s phone sends late', () => {
  it('stops the meter at the moment of the tap', async () => {
    const { driver, car, trip, id } = await aTripWithNoSignal();
    await car.driveRoute();
    const at = inMinutes(0);
    await car.driveTo(northOf(indiranagar, 2200), 240);
    await car.sendQueue();

    expect(await driver.endTaxiTrip({ id, at })).toMatchObject({
      endedAt: at,
      trackedDistanceM: expect.closeTo(trip.distanceM, -2.5),
    });
  });

  it.each([-60, 60])(
    'counts as now when its moment is %i minutes outside the trip',
    async (minutes) => {
      const { driver, car, id } = await aTripWithCar();
      await car.driveRoute();

      const ended = await driver.endTaxiTrip({ id, at: inMinutes(minutes) });

      expect(ended.endedAt).toBe(inMinutes(0));
    },
  );
});

describe('a rider who ends the trip', () => {
  it('has the driver told who did', async () => {
    const { rider, driver, id } = await aTripWithCar();

    await rider.endTaxiTrip({ id });

    const { values } = await driver.hears('notification', { kind: 'trip_completed' });
    expect(values.endedBy).toBe('rider');
  });

  it('is billed by the trace while the car is heard, whatever place and time they name', async () => {
    const { rider, car, id } = await aTripWithCar();
    await car.driveRoute();

    const ended = await rider.endTaxiTrip({ id, place: koramangala, at: inMinutes(-10) });

    expect(rupeesFromEstimate(ended)).toBeLessThan(3);
  });

  it.each([
    ['straight', [koramangala, indiranagar]],
    ['through its stops', [koramangala, mgRoad, koramangala]],
  ])('is billed by road to the drop-off, %s, when the car is silent', async (_way, stops) => {
    const { rider, car, id } = await aTripWithNoSignal(stops);
    await car.driveRoute();

    expect(rupeesFromEstimate(await rider.endTaxiTrip({ id }))).toBeLessThan(3);
  });

  it('is billed to where they say that they got out', async () => {
    const { rider, car, trip, id } = await aTripWithNoSignal();
    await car.driveRoute(2000);
    const place = along(trip, 2000);

    expect(await rider.endTaxiTrip({ id, place })).toMatchObject({
      trackedDistanceM: expect.closeTo(2000, -2),
      ending: { by: 'rider', reason: 'billed_by_road', place },
    });
  });

  it('pays for no more time than the road takes', async () => {
    const { rider, id } = await aTripWithNoSignal();
    await clock.advance({ hours: 3 });

    expect(rupeesFromEstimate(await rider.endTaxiTrip({ id }))).toBeLessThan(3);
  });

  it('pays for no more distance than the clock allows', async () => {
    const { rider, id } = await aTripWithNoSignal([koramangala, airport]);
    await clock.advance({ minutes: 2 });

    expect((await rider.endTaxiTrip({ id })).trackedDistanceM).toBeLessThan(2500);
  });

  it('is refused a place that no road reaches', async () => {
    const { rider, id } = await aTripWithNoSignal();

    const ending = rider.endTaxiTrip({ id, place: arabianSea });

    await expect(ending).rejects.toMatchObject({ code: 'outside_service_area' });
  });
});

describe('pings that arrive after the end', () => {
  async function listCases() {
    return (await (await aVerifier()).listOpenReports()).items;
  }

  it('open no case when they bear the bill out', async () => {
    const { rider, car, id } = await aTripWithNoSignal();
    await car.driveRoute();
    await rider.endTaxiTrip({ id });

    await car.sendQueue();

    expect(await listCases()).toEqual([]);
  });

  it('give staff one case with both figures when they are over 20% from the bill', async () => {
    const { rider, car, trip, id } = await aTripWithNoSignal();
    await car.driveRoute();
    const ended = await rider.endTaxiTrip({ id, place: along(trip, 500) });

    await car.sendQueue();

    const meteredPaise = expect.closeTo(trip.fareEstimatePaise, -3);
    expect(await listCases()).toMatchObject([
      { cause: 'late_pings', figures: { billedPaise: ended.finalFarePaise, meteredPaise } },
    ]);
  });

  it('do not bring back the trace of a rider who has deleted their account', async () => {
    const { rider, car, id } = await aTripWithNoSignal();
    await car.driveRoute();
    await rider.endTaxiTrip({ id });
    await rider.deleteMe();

    await car.sendQueue();

    expect(await db.rows('SELECT FROM pings')).toEqual([]);
  });

  it('show up a rider who ended the trip early and rode on', async () => {
    const { rider, car, trip, id } = await aTripWithNoSignal();
    await car.driveRoute(1000);
    await rider.endTaxiTrip({ id, place: along(trip, 1000) });
    await car.driveRoute();

    await car.sendQueue();

    expect(await listCases()).toMatchObject([{ cause: 'late_pings' }]);
  });
});

describe('a gap in the pings', () => {
  it('is bridged through the stops that the driver confirms afterwards', async () => {
    const stops = [koramangala, indiranagar, mgRoad, hebbal];
    const { driver, car, trip, id } = await aTripWithCar({ stops });
    await car.driveRoute(1000);
    car.isAppOpen = false;
    await car.driveRoute(trip.distanceM - 2000);
    car.isAppOpen = true;
    await car.driveRoute();
    await driver.reachStop({ tripId: id, stopIdx: 1 });
    await driver.reachStop({ tripId: id, stopIdx: 2 });

    const ended = await driver.endTaxiTrip({ id });

    expect(ended.trackedDistanceM).toBeCloseTo(trip.distanceM, -2.5);
  });

  it('is not bridged through a stop that there was no time to reach', async () => {
    const { driver, car, id } = await aTripWithCar({ stops: [koramangala, whitefield, hebbal] });
    await car.driveRoute(1000);
    car.isAppOpen = false;
    await car.driveRoute(1600);
    car.isAppOpen = true;
    await car.driveRoute(2000);
    await driver.reachStop({ tripId: id, stopIdx: 1 });

    expect((await driver.endTaxiTrip({ id })).trackedDistanceM).toBeCloseTo(2000, -2.5);
  });
});

describe('a trip that is ended short of its drop-off', () => {
  async function anAirportTripEndedEarly() {
    const { rider, driver, car, id } = await aTripWithCar({ stops: [koramangala, airport] });
    await car.driveRoute(6000);
    return { rider, trip: await driver.endTaxiTrip({ id }) };
  }

  it('records where it really ended', async () => {
    const { trip } = await anAirportTripEndedEarly();

    expect(distanceM(trip.ending.place, along(trip, 6000))).toBeLessThan(50);
  });

  it('gives no time for the drop-off', async () => {
    const { trip } = await anAirportTripEndedEarly();

    expect(trip.stopTimes.at(-1)).toBeNull();
  });

  it('is listed with that place as its last stop', async () => {
    const { rider, trip } = await anAirportTripEndedEarly();

    const { items } = await rider.listTrips({ when: 'past' });

    expect(items[0].stops).toEqual([koramangala, trip.ending.place]);
  });
});
