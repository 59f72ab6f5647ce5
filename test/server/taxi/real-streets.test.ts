import type { Place } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  anAssignedTrip,
  anOnlineDriver,
  aRequestedTrip,
  aUser,
  clock,
  pingFrom,
  resetServer,
} from '../harness';
import { at, dividedRoadWith, metresOf } from '../map/drawn-map';
import { serveDrawnMap } from '../map/serve-drawn-map';
import { aCar, aTripWithCar } from './car';

const inThePark = at(0, -300);
const byThePark = at(0, -8);
const [west, east] = [at(-2500, -40), at(2500, -40)];

beforeEach(resetServer);
beforeEach(() => serveDrawnMap(dividedRoadWith({ bridge: 'yes' })));

describe('a quote', () => {
  it('gives a roadside point for each stop', async () => {
    const rider = await aUser();

    const quote = await rider.createQuote({ stops: [east, inThePark, west] });

    expect(quote.roadsidePoints.map(metresOf)).toEqual([
      [2500, -8],
      [0, -8],
      [-2500, -8],
    ]);
  });

  it('measures its driver to the side of a divided road that the route starts on', async () => {
    await anOnlineDriver({ at: at(-2500, 400) });
    const rider = await aUser();

    const { fares } = await rider.createQuote({ stops: [at(-1500, 3), west] });

    // The nearer side is 1 km ahead of the car, but the westbound one is beyond the U-turn.
    expect(fares[0].nearestDriver?.distanceM).toBeGreaterThan(9000);
  });

  it.each([
    ['yes', true],
    ['no', false],
  ])('on a road with toll=%s has tolls: %s', async (toll, hasTolls) => {
    await serveDrawnMap([{ through: [east, west], tags: { highway: 'trunk', toll } }]);
    const rider = await aUser();

    expect(await rider.createQuote({ stops: [east, west] })).toMatchObject({ hasTolls });
  });
});

it('counts the unmapped lane to a far-off pickup in the distance that it offers', async () => {
  const driver = await anOnlineDriver({ at: at(1000, -8) });

  await aRequestedTrip({ stops: [at(0, -808), west] });

  expect((await driver.getDriverState()).offer?.pickupDistanceM).toBeCloseTo(1800, -2);
});

describe('a car on its way to the pickup', () => {
  async function aCarAt(position: Place, pickup: Place) {
    const { rider, driver, trip } = await anAssignedTrip({ stops: [pickup, at(2500, 40)] });
    await clock.advance({ minutes: 5 });
    await pingFrom(driver, position, trip.id);
    const read = () => rider.getTaxiTrip({ id: trip.id });
    return { rider, driver, id: trip.id, car: aCar(driver, trip, position), read };
  }

  it.each([
    { where: 'at the roadside, 300 m from the pin', car: byThePark, pickup: inThePark },
    { where: 'at a pin that is off the mapped roads', car: at(0, -280), pickup: inThePark },
    { where: 'with 150 m of road left', car: at(150, -8), pickup: inThePark },
    { where: 'just past the pickup on a one-way road', car: at(-50, -8), pickup: inThePark },
  ])('has arrived $where', async ({ car, pickup }) => {
    const { read } = await aCarAt(car, pickup);

    expect(await read()).toMatchObject({ status: 'arriving', isDriverAtPickup: true });
  });

  it.each([
    { where: 'on the flyover beside it', car: at(-100, 40) },
    { where: 'on the far side of a divided road', car: at(100, -8) },
  ])('has not arrived $where', async ({ car }) => {
    const { read } = await aCarAt(car, at(0, 15));

    expect(await read()).toMatchObject({ status: 'assigned', isDriverAtPickup: false });
  });

  it('earns no no-show fee while it is held on the flyover', async () => {
    const { driver, id, car } = await aCarAt(at(-100, 40), at(0, 15));
    await car.stand(360);

    const reporting = driver.cancelTaxiTrip({ id, reason: 'rider_no_show' });

    await expect(reporting).rejects.toMatchObject({ code: 'no_show_too_early' });
  });

  it('is directed to the roadside point', async () => {
    const { driver, id } = await aCarAt(at(1000, -8), inThePark);
    const { lat, lon } = at(1000, -8);

    const { distanceM } = await driver.getDirections({ tripId: id, lat, lon });

    expect(distanceM).toBeCloseTo(1000, -1);
  });

  it('is not at the pickup after “I’ve arrived” from afar', async () => {
    const { driver, id, read } = await aCarAt(at(2000, -8), inThePark);

    await driver.arriveAtPickup({ id });

    expect(await read()).toMatchObject({ status: 'arriving', isDriverAtPickup: false });
  });

  it('is not announced to the rider on “I’ve arrived” from afar', async () => {
    const { rider, driver, id } = await aCarAt(at(2000, -8), inThePark);

    await driver.arriveAtPickup({ id });

    expect(await rider.notificationKinds()).toEqual(['driver_assigned']);
  });

  it('is announced when it does come after that tap', async () => {
    const { rider, driver, id, car } = await aCarAt(at(2000, -8), inThePark);
    await driver.arriveAtPickup({ id });

    await car.driveTo(byThePark, 200);

    expect(await rider.notificationKinds()).toEqual(['driver_arriving', 'driver_assigned']);
  });

  it('is no longer at the pickup once it has driven off', async () => {
    const { car, read } = await aCarAt(byThePark, inThePark);

    await car.driveTo(at(-800, -8), 80);

    expect(await read()).toMatchObject({ status: 'arriving', isDriverAtPickup: false });
  });
});

describe('a car on a trip', () => {
  it('passes a stop at its roadside point', async () => {
    const { car, read } = await aTripWithCar({ stops: [east, inThePark, west] });

    await car.driveTo(byThePark, 300);

    expect(await read()).toMatchObject({ nextStopIdx: 2 });
  });

  it('has its meter stopped at the roadside point of the drop-off', async () => {
    const { car, read } = await aTripWithCar({ stops: [east, inThePark] });
    await car.driveTo(byThePark, 300);

    await car.stand(1800);

    expect(await read()).toMatchObject({ ending: { by: 'server', place: null } });
  });

  /** The route passes the drop-off on the far side, and comes back by a U-turn 1 km on. */
  async function aCarHaltedOpposite() {
    const trip = await aTripWithCar({ stops: [at(-2500, 40), at(2000, -40)] });
    await trip.car.driveRoute(4500);
    await trip.car.stand(180);
    return trip;
  }

  it('keeps its meter running through a jam beside the drop-off, with road left', async () => {
    const { driver, id, car } = await aCarHaltedOpposite();
    await car.driveRoute();

    const ended = await driver.endTaxiTrip({ id });

    expect(ended.ending).toMatchObject({ reason: 'as_asked' });
  });

  it('has its meter stopped opposite the drop-off if it then leaves its route', async () => {
    const { driver, id, car } = await aCarHaltedOpposite();
    await car.driveTo(at(2000, 1800), 300);

    const ended = await driver.endTaxiTrip({ id });

    expect(ended.ending).toMatchObject({ reason: 'left_drop_off' });
  });

  it('gets a new route when it goes back along the old one', async () => {
    const { rider, id, car } = await aTripWithCar({ stops: [east, west] });
    await car.driveTo(at(1500, -8), 100);
    await rider.getTracking({ tripId: id });

    await car.driveTo(at(2000, 8), 60);

    // It drives 1 km on to the U-turn, and 5.5 km from there.
    expect((await rider.getTracking({ tripId: id })).eta.distanceM).toBeCloseTo(6500, -2);
  });

  it('gets a new route when it is next seen facing the wrong way', async () => {
    const { rider, driver, id } = await aTripWithCar({ stops: [east, west] });
    await clock.advance({ minutes: 3 });
    const { lat, lon } = at(2000, 8);

    await driver.sendPings({
      pings: [{ tripId: id, lat, lon, heading: 90, at: clock.now().toISOString() }],
    });

    expect((await rider.getTracking({ tripId: id })).eta.distanceM).toBeCloseTo(6500, -2);
  });
});
