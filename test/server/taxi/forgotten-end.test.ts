import { beforeEach, describe, expect, it } from 'vitest';
import {
  airport,
  clock,
  db,
  indiranagar,
  inMinutes,
  koramangala,
  mgRoad,
  northOf,
  resetServer,
} from '../harness';
import { aTripWithCar, rupeesFromEstimate } from './car';

beforeEach(resetServer);

/** The car has stood at the drop-off for a minute. */
async function aTripAtItsDropOff() {
  const scene = await aTripWithCar();
  await scene.car.driveRoute();
  await scene.car.stand(60);
  return scene;
}

async function aStoppedMeter() {
  const scene = await aTripAtItsDropOff();
  await scene.car.stand(240);
  return scene;
}

describe('the meter', () => {
  it('stops when the car left the drop-off, if End never came', async () => {
    const { car, trip, read } = await aTripAtItsDropOff();

    await car.driveTo(northOf(indiranagar, 9000), 1800);

    expect(await read()).toMatchObject({
      trackedDurationS: expect.closeTo(trip.durationS + 60, -1.5),
      trackedDistanceM: expect.closeTo(trip.distanceM, -2.5),
      ending: { by: 'server', reason: 'left_drop_off', place: null },
    });
  });

  it('stops five minutes after the arrival of a car that stays', async () => {
    const { trip, read } = await aTripAtItsDropOff();

    await clock.advance({ hours: 8 });

    expect(await read()).toMatchObject({
      trackedDurationS: expect.closeTo(trip.durationS + 300, -1.5),
      ending: { by: 'server', reason: 'stayed_at_drop_off' },
    });
  });

  it('runs to an End that comes within five minutes', async () => {
    const { car, driver, trip, id } = await aTripAtItsDropOff();
    await car.driveTo(northOf(indiranagar, 1000), 230);

    const ended = await driver.endTaxiTrip({ id });

    expect(ended.trackedDurationS).toBe(trip.durationS + 290);
  });

  it('stays stopped for a driver who taps End later', async () => {
    const { car, driver, id } = await aTripAtItsDropOff();
    await car.driveTo(northOf(indiranagar, 4000), 600);

    expect(rupeesFromEstimate(await driver.endTaxiTrip({ id }))).toBeLessThan(3);
  });

  it('runs on while the car drives past the drop-off without standing', async () => {
    const { car, read } = await aTripWithCar();
    await car.driveRoute();

    await car.driveTo(northOf(indiranagar, 4000), 600);

    expect((await read()).meterStop).toBeNull();
  });

  it('counts the way round when the car halts opposite the drop-off and comes back to it', async () => {
    const { car, driver, trip, id } = await aTripAtItsDropOff();
    await car.driveTo(northOf(indiranagar, 800), 200);
    await car.driveTo(indiranagar, 200);

    const ended = await driver.endTaxiTrip({ id });

    expect(ended.trackedDistanceM).toBeCloseTo(trip.distanceM + 1600, -2.5);
  });

  it('runs on while a round trip waits at its pickup', async () => {
    const { car, read } = await aTripWithCar({ stops: [koramangala, mgRoad, koramangala] });

    await car.stand(600);

    expect((await read()).meterStop).toBeNull();
  });

  it('stops where the route meets the road, for a drop-off that lies far from it', async () => {
    const { car, trip, read } = await aTripWithCar({ stops: [mgRoad, northOf(airport, 900)] });
    await car.driveRoute(trip.distanceM - 900);

    await car.stand(300);

    expect((await read()).meterStop).toMatchObject({ reason: 'stayed_at_drop_off' });
  });

  it('stops on a trip that has no check planned', async () => {
    const { car, read } = await aTripWithCar();
    await db.run('UPDATE taxi_trips SET check_at = NULL');
    await car.driveRoute();

    await car.stand(300);

    expect((await read()).meterStop).not.toBeNull();
  });
});

describe('a meter that has stopped', () => {
  it('shows when the trip will end', async () => {
    const { read } = await aStoppedMeter();

    expect((await read()).meterStop).toMatchObject({ endsAt: inMinutes(15) });
  });

  it('asks both people once', async () => {
    const { rider, driver, car } = await aStoppedMeter();

    await car.driveTo(northOf(indiranagar, 1000), 120);

    const kinds = [...(await rider.notificationKinds()), ...(await driver.notificationKinds())];
    expect(kinds.filter((kind) => kind === 'meter_stopped')).toHaveLength(2);
  });

  it.each([
    [899, 'in_progress'],
    [900, 'completed'],
  ])('leaves the trip, after %i seconds with no answer, %s', async (seconds, status) => {
    const { read } = await aStoppedMeter();

    await clock.advance({ seconds });

    expect(await read()).toMatchObject({ status });
  });

  it('runs on, with nothing left out, once the rider says that they are still riding', async () => {
    const { rider, driver, car, trip, id } = await aStoppedMeter();

    await rider.keepRiding({ id });

    await car.stand(60);
    await car.driveTo(northOf(indiranagar, 6000), 1500);
    expect((await driver.endTaxiTrip({ id })).trackedDurationS).toBe(trip.durationS + 1860);
  });

  it('cannot be started again by the driver', async () => {
    const { driver, id } = await aStoppedMeter();

    await expect(driver.keepRiding({ id })).rejects.toMatchObject({ code: 'rider_only' });
  });
});
