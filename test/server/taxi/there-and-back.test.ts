import { addSeconds } from 'date-fns/addSeconds';
import { beforeEach, expect, it } from 'vitest';
import {
  anOfferedTrip,
  aScheduledTrip,
  aUser,
  bookTaxi,
  clock,
  cubbonPark,
  hebbal,
  indiranagar,
  inMinutes,
  koramangala,
  mgRoad,
  northOf,
  resetServer,
} from '../harness';
import { at } from '../map/drawn-map';
import { serveDrawnMap } from '../map/serve-drawn-map';
import { aTripWithCar, rupeesFromEstimate } from './car';

beforeEach(resetServer);

const waitS = 3 * 3600;
const stops = [koramangala, indiranagar];

/** The car has just reached Indiranagar, where it is booked to wait for three hours. */
async function aCarAtTheTurn() {
  const scene = await aTripWithCar({ waitS });
  await scene.car.driveRoute(Math.round(scene.trip.distanceM / 2));
  await scene.car.driveTo(indiranagar, 30);
  return scene;
}

it('quotes the way back to the pickup', async () => {
  const quote = await (await aUser()).createQuote({ stops, waitS });

  expect(quote).toMatchObject({
    stops: [koramangala, indiranagar, koramangala],
    wait: { stopIdx: 1, durationS: waitS },
  });
});

it('adds the wait to the estimate at ₹1 a minute', async () => {
  const rider = await aUser();
  const without = await rider.createQuote({ stops: [...stops, koramangala] });

  const quote = await rider.createQuote({ stops, waitS });

  expect(quote.fares[0].fareEstimatePaise).toBe(without.fares[0].fareEstimatePaise + 18_000);
});

it('refuses a route whose three stops leave no room for the return', async () => {
  const full = [koramangala, indiranagar, mgRoad, cubbonPark, hebbal];

  await expect((await aUser()).createQuote({ stops: full, waitS })).rejects.toMatchObject({
    code: 'no_stop_left_for_return',
  });
});

it('tells the driver of the wait in the offer', async () => {
  const { driver } = await anOfferedTrip({ waitS });

  expect((await driver.hears('request:offer')).wait).toEqual({ stopIdx: 1, durationS: waitS });
});

it('expects a scheduled trip back after the wait', async () => {
  const { trip } = await aScheduledTrip({ waitS });

  expect(trip.stopTimes.at(-1)).toBe(addSeconds(inMinutes(60), trip.durationS).toISOString());
});

it('refuses another scheduled taxi during the wait', async () => {
  const { rider } = await aScheduledTrip({ waitS });

  await expect(bookTaxi(rider, { scheduledAt: inMinutes(200) })).rejects.toMatchObject({
    code: 'trips_overlap',
  });
});

it('counts the wait in the ETA of the return', async () => {
  const { rider, car, id } = await aTripWithCar({ waitS });
  await car.stand(10);

  const { eta } = await rider.getTracking({ tripId: id });

  expect(eta?.stops.map(({ etaS }) => etaS > waitS)).toEqual([false, true]);
});

it('counts what is left of the wait in the ETA while the car waits', async () => {
  const { rider, id } = await aCarAtTheTurn();
  await clock.advance({ hours: 1 });

  const { eta } = await rider.getTracking({ tripId: id });

  expect(Math.floor(Number(eta?.etaS) / 3600)).toBe(2);
});

it('leaves the wait out of the ETA once the car has set off early', async () => {
  const { rider, car, id } = await aCarAtTheTurn();
  await car.driveTo(mgRoad, 600);

  const { eta } = await rider.getTracking({ tripId: id });

  expect(eta?.etaS).toBeLessThan(3600);
});

it('does not take a slow start at the pickup for a forgotten End', async () => {
  const { car, read } = await aTripWithCar({ waitS });

  await car.stand(1500);

  expect(await read()).toMatchObject({ status: 'in_progress', meterStop: null });
});

it('bills the estimate when the driver forgets End back at the pickup', async () => {
  const { car, read } = await aCarAtTheTurn();
  await clock.advance({ seconds: waitS });
  await car.driveRoute();
  await car.stand(30);

  await car.driveTo(hebbal, 1800);

  expect(rupeesFromEstimate(await read())).toBeLessThan(10);
});

it('notices a forgotten End after the car turned back a kilometre short', async () => {
  const { car, trip, read } = await aTripWithCar({ waitS });
  await car.driveRoute(trip.distanceM / 2 - 1000);
  await car.driveTo(koramangala, 600);
  await car.stand(30);

  await car.driveTo(northOf(koramangala, -9000), 1800);

  expect((await read()).ending).toMatchObject({ by: 'server', reason: 'left_drop_off' });
});

it('bills the whole trip of a rider who first went back for a bag', async () => {
  const { driver, car, trip, id } = await aTripWithCar({ waitS });
  await car.driveRoute(trip.distanceM / 2 - 1000);
  await car.driveTo(koramangala, 600);
  await car.stand(120);
  await car.driveTo(indiranagar, 600);
  await car.driveTo(koramangala, 600);

  expect((await driver.endTaxiTrip({ id })).ending).toMatchObject({ reason: 'as_asked' });
});

it('bills the booked wait of a driver whose phone was off until they were back', async () => {
  const { driver, car, id } = await aCarAtTheTurn();
  car.isAppOpen = false;
  await clock.advance({ seconds: waitS });
  await car.driveRoute();
  car.isAppOpen = true;
  await car.stand(20);

  expect(rupeesFromEstimate(await driver.endTaxiTrip({ id }))).toBeLessThan(10);
});

it('bills the booked wait of a driver who parked 600 m away with no signal', async () => {
  const { driver, car, id } = await aCarAtTheTurn();
  await car.driveTo(northOf(indiranagar, 600), 120);
  car.isAppOpen = false;
  await clock.advance({ seconds: waitS });
  await car.driveRoute();
  car.isAppOpen = true;
  await car.stand(20);

  expect((await driver.endTaxiTrip({ id })).trackedDurationS).toBeGreaterThan(waitS);
});

it('bills the booked wait to a rider who leaves a silent car on the way back', async () => {
  const { rider, id } = await aCarAtTheTurn();
  await clock.advance({ hours: 4 });

  const ended = await rider.endTaxiTrip({ id, place: northOf(koramangala, 1000) });

  expect(ended.trackedDurationS).toBeGreaterThan(waitS);
});

it('bills no wait to a rider who left a silent car at the turn', async () => {
  const { rider, id } = await aCarAtTheTurn();
  await clock.advance({ hours: 4 });

  const ended = await rider.endTaxiTrip({ id, place: indiranagar });

  expect(ended.trackedDurationS).toBeLessThan(3600);
});

it('bills no more than the booked wait for a phone that died at the turn', async () => {
  const { rider, id } = await aCarAtTheTurn();
  await clock.advance({ hours: 12 });

  expect(rupeesFromEstimate(await rider.endTaxiTrip({ id }))).toBeLessThan(10);
});

it('bills no distance for the driver’s errand during the wait', async () => {
  const { driver, car, id } = await aCarAtTheTurn();
  await car.stand(60);
  await car.driveTo(hebbal, 1800);
  await car.driveTo(indiranagar, 1800);
  await clock.advance({ seconds: waitS - 3660 });
  await car.driveRoute();

  expect(rupeesFromEstimate(await driver.endTaxiTrip({ id }))).toBeLessThan(10);
});

it('bills an outing to a stop that the rider added during the wait', async () => {
  const { rider, driver, car, trip, id } = await aCarAtTheTurn();
  await car.stand(60);
  await rider.changeStops({ id, stops: [...stops, northOf(indiranagar, 2000), koramangala] });
  await car.driveTo(northOf(indiranagar, 2000), 400);
  await car.driveTo(indiranagar, 400);
  await car.stand(60);
  await car.driveRoute();

  const ended = await driver.endTaxiTrip({ id });

  expect(ended.trackedDistanceM).toBeGreaterThan(trip.distanceM + 3000);
});

it('bills a return to the turn after the booked wait', async () => {
  const { driver, car, trip, id } = await aCarAtTheTurn();
  await clock.advance({ seconds: waitS });
  await car.driveTo(northOf(indiranagar, 2000), 400);
  await car.driveTo(indiranagar, 400);
  await car.stand(60);
  await car.driveRoute();

  const ended = await driver.endTaxiTrip({ id });

  expect(ended.trackedDistanceM).toBeGreaterThan(trip.distanceM + 3000);
});

it('bills a long U-turn that follows a jam across the road from the turn', async () => {
  const through = [at(0, 0), at(5000, 0), at(5000, 150), at(0, 150), at(0, 0)];
  await serveDrawnMap([{ through, tags: { highway: 'primary', oneway: 'yes' } }]);
  const scene = await aTripWithCar({ stops: [at(500, 0), at(3000, 150)], waitS });
  await scene.car.driveRoute(2500);
  await scene.car.stand(60);
  await scene.car.driveRoute(6650);
  await clock.advance({ seconds: waitS });
  await scene.car.driveRoute();

  expect(rupeesFromEstimate(await scene.driver.endTaxiTrip({ id: scene.id }))).toBeLessThan(10);
});

it('moves the wait to a place that replaces the turn', async () => {
  const { rider, id } = await aTripWithCar({ waitS });

  const changed = await rider.changeStops({
    id,
    stops: [koramangala, cubbonPark, mgRoad, koramangala],
  });

  expect(changed.wait).toEqual({ stopIdx: 2, durationS: waitS });
});

it('drops the wait when the rider gives up the way back', async () => {
  const { rider, id } = await aTripWithCar({ waitS });

  expect((await rider.changeStops({ id, stops })).wait).toBeNull();
});
