import { computeFare, standardRules } from '@humraah/contract';
import { apiAt } from '@humraah/dev-server/client/http';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  aCompletedTrip,
  anAssignedTrip,
  aRequestedTrip,
  aTripInProgress,
  clock,
  cubbonPark,
  hebbal,
  indiranagar,
  koramangala,
  mgRoad,
  northOf,
  pingFrom,
  resetServer,
  startOtherServer,
} from '../harness';
import { aTripWithCar } from './car';

const other = await startOtherServer();

beforeEach(resetServer);
afterAll(() => other.close());

const toMgRoad = [koramangala, mgRoad];

describe('the new estimate', () => {
  it('is what the same stops would be quoted, before the pickup', async () => {
    const { rider, trip } = await anAssignedTrip();
    const { fares } = await rider.createQuote({ stops: toMgRoad });

    const changed = await rider.changeStops({ id: trip.id, stops: toMgRoad });

    expect(changed).toMatchObject({
      stops: toMgRoad,
      fareEstimatePaise: fares[0].fareEstimatePaise,
    });
  });

  it('can be seen without changing the trip', async () => {
    const { rider, trip } = await anAssignedTrip();

    await rider.quoteStops({ id: trip.id, stops: toMgRoad });

    expect(await rider.getTaxiTrip({ id: trip.id })).toEqual(trip);
  });

  it('includes the way that the car has already come', async () => {
    const { rider, car, id } = await aTripWithCar();
    await car.driveRoute(3000);

    const quote = await rider.quoteStops({ id, stops: [koramangala, koramangala] });

    expect(quote.distanceM).toBeGreaterThan(5900);
  });

  it('leaves out a detour that the driver made', async () => {
    const { rider, car, id } = await aTripWithCar();
    const before = await rider.quoteStops({ id, stops: toMgRoad });
    await car.driveTo(northOf(koramangala, -3000), 300);
    await car.driveTo(koramangala, 300);

    const after = await rider.quoteStops({ id, stops: toMgRoad });

    expect(after.distanceM).toBeLessThan(before.distanceM + 500);
  });

  it('follows the fare formula', async () => {
    const { rider, car, id } = await aTripWithCar();
    await car.driveRoute(2000);

    const { distanceM, durationS, fareEstimatePaise } = await rider.changeStops({
      id,
      stops: toMgRoad,
    });

    expect(fareEstimatePaise).toBe(
      computeFare(standardRules.fares.mini, distanceM, durationS).farePaise,
    );
  });

  it('must be covered by the wallet', async () => {
    const { rider, trip } = await aTripInProgress({
      paymentMethod: 'wallet',
      balancePaise: 15_000,
    });

    await expect(
      rider.changeStops({ id: trip.id, stops: [koramangala, hebbal] }),
    ).rejects.toMatchObject({ code: 'wallet_short' });
  });
});

describe('a change is refused', () => {
  it('while no driver has accepted', async () => {
    const { rider, trip } = await aRequestedTrip();

    await expect(rider.changeStops({ id: trip.id, stops: toMgRoad })).rejects.toMatchObject({
      code: 'taxi_is_requested',
    });
  });

  it('after the end', async () => {
    const { rider, trip } = await aCompletedTrip();

    await expect(rider.changeStops({ id: trip.id, stops: toMgRoad })).rejects.toMatchObject({
      code: 'taxi_is_completed',
    });
  });

  it('to the driver', async () => {
    const { driver, trip } = await aTripInProgress();

    await expect(driver.changeStops({ id: trip.id, stops: toMgRoad })).rejects.toMatchObject({
      code: 'rider_only',
    });
  });

  it('if it moves the pickup', async () => {
    const { rider, trip } = await anAssignedTrip();

    await expect(
      rider.changeStops({ id: trip.id, stops: [mgRoad, indiranagar] }),
    ).rejects.toMatchObject({ code: 'pickup_cannot_change' });
  });

  it('if it drops a stop that the car has reached', async () => {
    const { rider, driver, trip } = await aTripInProgress({
      stops: [koramangala, indiranagar, mgRoad],
    });
    await driver.reachStop({ tripId: trip.id, stopIdx: 1 });

    await expect(rider.changeStops({ id: trip.id, stops: toMgRoad })).rejects.toMatchObject({
      code: 'stop_already_passed',
    });
  });
});

describe('the driver', () => {
  it('is told of a change that another server took', async () => {
    const { rider, driver, trip } = await aTripInProgress();

    await apiAt(other.url, rider.token).changeStops({ id: trip.id, stops: toMgRoad });

    expect(await driver.hears('notification', { kind: 'stops_changed' })).toMatchObject({
      values: { place: 'MG Road' },
    });
  });

  it('is guided to the new drop-off by a server that had cached the old route', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    const car = { tripId: trip.id, lat: koramangala.lat, lon: koramangala.lon };
    await driver.getDirections(car);

    await apiAt(other.url, rider.token).changeStops({ id: trip.id, stops: toMgRoad });

    expect((await driver.getDirections(car)).stop).toEqual(mgRoad);
  });

  it('learns of it from the reply to a ping, when their phone has no socket', async () => {
    const { rider, driver, trip } = await aTripInProgress();
    await rider.changeStops({ id: trip.id, stops: toMgRoad });

    const reply = await pingFrom(driver, koramangala, trip.id);

    expect(reply.notification).toMatchObject({ kind: 'stops_changed' });
  });

  it('cannot pass a new stop with pings from before it was added', async () => {
    const { rider, car, id, read } = await aTripWithCar();
    car.hasSignal = false;
    await car.driveTo(mgRoad, 900);
    await car.driveTo(indiranagar, 600);
    await rider.changeStops({ id, stops: [koramangala, mgRoad, indiranagar] });

    await car.sendQueue();

    expect((await read()).nextStopIdx).toBe(1);
  });

  it('cannot pass a new stop with a tap that was meant for the old one', async () => {
    const { rider, driver, trip } = await aTripInProgress({
      stops: [koramangala, indiranagar, mgRoad],
    });
    const tap = { tripId: trip.id, stopIdx: 1, at: clock.now().toISOString() };
    await clock.advance({ minutes: 1 });
    await rider.changeStops({ id: trip.id, stops: [koramangala, cubbonPark, mgRoad] });

    await expect(driver.reachStop(tap)).rejects.toMatchObject({ code: 'stops_have_changed' });
  });
});

it('keeps the roadside point at which the rider was told to wait', async () => {
  const { rider, trip } = await anAssignedTrip({ stops: [cubbonPark, indiranagar] });

  const changed = await rider.changeStops({ id: trip.id, stops: [cubbonPark, hebbal] });

  expect(changed.roadsidePoints[0]).toEqual(trip.roadsidePoints[0]);
});

it('makes one change of two that are sent together', async () => {
  const { rider, trip } = await aTripInProgress();
  const change = () => rider.changeStops({ id: trip.id, stops: toMgRoad });

  const [, changed] = await Promise.all([change(), change()]);

  expect(changed.stopChanges).toHaveLength(1);
});

it('shows the new drop-off on a link that was shared before', async () => {
  const { rider, trip } = await aTripInProgress();
  const { url } = await rider.createShareLink({ tripRef: trip.id });

  await rider.changeStops({
    id: trip.id,
    stops: [koramangala, { ...mgRoad, label: 'Amma’s flat' }],
  });

  expect(await (await fetch(url)).text()).toContain('Amma’s flat');
});
