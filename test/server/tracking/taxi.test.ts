import { decodePolyline, distanceM } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  aCompletedTrip,
  anAssignedTrip,
  anOnlineDriver,
  arabianSea,
  aTripInProgress,
  aUser,
  hebbal,
  indiranagar,
  koramangala,
  mgRoad,
  northOf,
  resetServer,
} from '../harness';
import { along, driveTo } from './driving';

beforeEach(resetServer);

const stops = [koramangala, indiranagar, hebbal];

describe('a rider’s ETA', () => {
  it('comes with the car’s position as soon as the driver accepts', async () => {
    const { rider } = await anAssignedTrip();

    const [car, eta] = await Promise.all([rider.hears('driver:location'), rider.hears('eta')]);

    expect(car.lat).toBe(northOf(koramangala, 2000).lat);
    expect(eta).toMatchObject({ target: 'pickup', etaS: expect.toSatisfy((s) => s > 120) });
  });

  it('gives each stop after the pickup its quoted time', async () => {
    const { rider, trip } = await anAssignedTrip({ stops });

    const eta = await rider.hears('eta');

    expect(eta.stops.at(-1)).toEqual({ stopIdx: 2, etaS: eta.etaS + trip.durationS });
  });

  it('follows the car along the quoted route', async () => {
    const { rider, driver, trip } = await aTripInProgress();

    const at = await driveTo(driver, trip, along(trip, 1500));

    expect(await rider.hears('eta', { at })).toMatchObject({
      target: 'dropoff',
      distanceM: expect.closeTo(trip.distanceM - 1500, -2),
    });
  });

  it('takes a new route once the car has left the old one', async () => {
    const { rider, driver, trip } = await aTripInProgress();

    const at = await driveTo(driver, trip, mgRoad);

    const fromThere = await rider.createQuote({ stops: [mgRoad, indiranagar] });
    expect((await rider.hears('eta', { at })).etaS).toBeCloseTo(fromThere.durationS, -2);
  });

  it('still comes when the car is where the map has no roads', async () => {
    const { rider, driver, trip } = await aTripInProgress();

    const at = await driveTo(driver, trip, arabianSea, 600);

    expect((await rider.hears('eta', { at })).distanceM).toBeGreaterThan(500_000);
  });
});

describe('tracking', () => {
  it('draws the way only as far as the pickup until the trip starts', async () => {
    const { rider, trip } = await anAssignedTrip();

    const { polyline } = await rider.getTracking({ tripId: trip.id });

    const [end = arabianSea] = decodePolyline(polyline ?? '').slice(-1);
    expect(distanceM(end, koramangala)).toBeLessThan(5);
  });

  it('shows nothing once the trip has ended', async () => {
    const { rider, trip } = await aCompletedTrip();

    expect((await rider.getTracking({ tripId: trip.id })).location).toBeNull();
  });

  it('shows nothing of a driver who cancelled', async () => {
    const { rider, driver, trip } = await anAssignedTrip();

    await driver.cancelTaxiTrip({ id: trip.id });

    expect((await rider.getTracking({ tripId: trip.id })).location).toBeNull();
  });

  it('does not exist for a stranger', async () => {
    const { trip } = await anAssignedTrip();

    const asking = (await aUser()).getTracking({ tripId: trip.id });

    await expect(asking).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('a stop', () => {
  it('is reached when the car comes close', async () => {
    const { rider, driver, trip } = await aTripInProgress({ stops });

    await driveTo(driver, trip, northOf(indiranagar, 60));

    expect(await rider.getTaxiTrip({ id: trip.id })).toMatchObject({ nextStopIdx: 2 });
  });

  it('is reached when the driver says so, once however often they say it', async () => {
    const { driver, trip } = await aTripInProgress({ stops: [...stops, mgRoad] });

    await driver.reachStop({ tripId: trip.id, stopIdx: 1 });
    await driver.reachStop({ tripId: trip.id, stopIdx: 1 });

    expect(await driver.getTaxiTrip({ id: trip.id })).toMatchObject({ nextStopIdx: 2 });
  });

  it('is not reached by passing it on the way to the pickup', async () => {
    const { driver, trip } = await anAssignedTrip({ stops });

    await driveTo(driver, trip, indiranagar);

    expect(await driver.getTaxiTrip({ id: trip.id })).toMatchObject({ nextStopIdx: 0 });
  });

  it('is not skipped when a round trip starts at its own drop-off', async () => {
    const { driver, trip } = await aTripInProgress({ stops: [koramangala, mgRoad, koramangala] });

    await driveTo(driver, trip, koramangala);

    expect(await driver.getTaxiTrip({ id: trip.id })).toMatchObject({ nextStopIdx: 1 });
  });

  it('cannot be called reached before the PIN', async () => {
    const { driver, trip } = await anAssignedTrip({ stops });

    const saying = driver.reachStop({ tripId: trip.id, stopIdx: 1 });

    await expect(saying).rejects.toMatchObject({ code: 'pin_comes_first' });
  });

  it('cannot be called reached by the rider', async () => {
    const { rider, trip } = await aTripInProgress({ stops });

    const saying = rider.reachStop({ tripId: trip.id, stopIdx: 1 });

    await expect(saying).rejects.toMatchObject({ code: 'not_found' });
  });
});

describe('directions', () => {
  it('lead to the pickup before the PIN', async () => {
    const { driver, trip } = await anAssignedTrip();

    const directions = await driver.getDirections({ tripId: trip.id, ...mgRoad });

    expect(directions).toMatchObject({ stopIdx: 0, stop: koramangala });
  });

  it('lead to the next stop after it', async () => {
    const { driver, trip } = await aTripInProgress({ stops });

    const directions = await driver.getDirections({ tripId: trip.id, ...koramangala });

    expect(directions).toMatchObject({ stopIdx: 1, stop: indiranagar });
  });

  it('point to the maps app where we have no roads', async () => {
    const { driver, trip } = await aTripInProgress();

    const asking = driver.getDirections({ tripId: trip.id, ...arabianSea });

    await expect(asking).rejects.toMatchObject({ code: 'no_directions' });
  });
});

describe('a user is on duty', () => {
  it('while online', async () => {
    expect(await (await anOnlineDriver()).getDuty()).toEqual({ isOnDuty: true, tripId: null });
  });

  it('until the end of a trip that they went offline during', async () => {
    const { driver, trip } = await aTripInProgress();

    await driver.emit('driver:online', { online: false });

    expect(await driver.getDuty()).toEqual({ isOnDuty: true, tripId: trip.id });
  });

  it('never as a rider', async () => {
    const { rider } = await aTripInProgress();

    expect(await rider.getDuty()).toEqual({ isOnDuty: false, tripId: null });
  });
});
