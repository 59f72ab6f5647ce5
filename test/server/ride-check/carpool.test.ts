import { beforeEach, describe, expect, it } from 'vitest';
import {
  anOfferedRide,
  aStartedRide,
  aUser,
  bookSeats,
  clock,
  driveRide,
  indiranagar,
  koramangala,
  mandya,
  northOf,
  pingFrom,
  resetServer,
  server,
} from '../harness';
import { aCar } from '../taxi/car';
import { along, driveTo } from '../tracking/driving';
import { astray, reasonsAskedOf } from './checks';

beforeEach(resetServer);

/** The passenger got in at the first stop, and the car has driven two kilometres. */
async function aRideOnItsWay(overrides?: Parameters<typeof aStartedRide>[0]) {
  const seat = await aStartedRide(overrides);
  const car = aCar(seat.host, seat.ride);
  await car.driveRoute(2000);
  return { ...seat, car };
}

async function aRideComingToMandya() {
  const { host, ride } = await anOfferedRide();
  const passenger = await aUser();
  const booking = await bookSeats(passenger, ride, { origin: mandya });
  await clock.advanceTo(ride.departAt);
  await host.startRide({ id: ride.id });
  return { host, ride, passenger, booking };
}

async function aRideAtItsLastStop() {
  const scene = await aRideOnItsWay({
    ride: { stops: [koramangala, indiranagar], pricePerSeatPaise: 2000 },
  });
  await scene.car.driveRoute();
  return scene;
}

describe('a passenger is asked', () => {
  it('about their own booking when the car goes astray', async () => {
    const { passenger, booking, car } = await aRideOnItsWay();

    await car.driveTo(astray, 480);

    expect((await passenger.getOpenRideCheck()).check).toMatchObject({
      reason: 'off_route',
      tripRef: booking.id,
    });
  });

  it('when the car drives straight past their stop and on', async () => {
    const { passenger, car } = await aRideAtItsLastStop();

    await car.driveTo(northOf(indiranagar, 4000), 480);

    expect(await reasonsAskedOf(passenger)).toEqual(['off_route']);
  });

  it('when the car stands for half an hour between cities', async () => {
    const { passenger, car } = await aRideOnItsWay();

    await car.stand(1800);

    expect(await reasonsAskedOf(passenger)).toEqual(['long_stop']);
  });

  it('when the host never sends a position', async () => {
    const { passenger } = await aStartedRide();

    await clock.advance({ minutes: 10 });

    expect(await reasonsAskedOf(passenger)).toEqual(['silent']);
  });

  it('when the host goes silent before their boarding point', async () => {
    const { host, ride, passenger, booking } = await aRideComingToMandya();
    await pingFrom(host, ride.stops[0], ride.id);
    await clock.advanceTo(booking.boardAt);

    await clock.advance({ minutes: 10 });

    expect(await reasonsAskedOf(passenger)).toEqual(['silent']);
  });

  it('when the car goes astray, though its first position came from down the road', async () => {
    const { host, ride, passenger } = await aStartedRide();

    await aCar(host, ride, along(ride, 4000)).driveTo(along(ride, 5000), 120);
    await aCar(host, ride, along(ride, 5000)).driveTo(astray, 900);

    expect(await reasonsAskedOf(passenger)).toEqual(['off_route']);
  });

  it.each(['completeRide', 'cancelRide'] as const)('after %s on the way', async (call) => {
    const { passenger, host, ride } = await aRideOnItsWay();

    await host[call]({ id: ride.id, reason: 'Change of plan' });
    await clock.advance({ seconds: 0 });

    expect(await reasonsAskedOf(passenger)).toEqual(['ended_short']);
  });

  it('when the host taps "Reached stop" far from their stop', async () => {
    const { passenger, host, ride } = await aRideOnItsWay({ destination: mandya });

    await host.reachStop({ tripId: ride.id, stopIdx: 1 });
    await clock.advance({ seconds: 0 });

    expect(await reasonsAskedOf(passenger)).toEqual(['ended_short']);
  });

  it('when the server completes a ride that is still on the road', async () => {
    const { passenger, host, ride } = await aRideOnItsWay();
    await driveTo(host, ride, along(ride, 60_000), ride.durationS / 60 + 345);

    await aCar(host, ride, along(ride, 60_000)).driveTo(along(ride, 70_000), 900);

    expect(await reasonsAskedOf(passenger)).toContain('ended_moving');
  });
});

describe('a passenger whom the host marks "Not here"', () => {
  async function aMarkAtTheKerb() {
    const { host, ride, passenger, booking } = await aStartedRide();
    const car = aCar(host, ride);
    await car.stand(60);
    await host.markNotPickedUp({ id: booking.id });
    return { passenger, car };
  }

  it('is asked once when the car that stopped for them drives on', async () => {
    const { passenger, car } = await aMarkAtTheKerb();

    await car.driveRoute(2000);

    expect(await reasonsAskedOf(passenger)).toEqual(['ended_short']);
  });

  it('is not asked while the car is still there', async () => {
    const { passenger, car } = await aMarkAtTheKerb();

    await car.stand(180);

    expect(await reasonsAskedOf(passenger)).toEqual([]);
  });

  it('is not asked if the car never stopped for them', async () => {
    const { host, ride, passenger, booking } = await aRideComingToMandya();
    await host.markNotPickedUp({ id: booking.id });

    await aCar(host, ride).driveRoute(2000);

    expect(await reasonsAskedOf(passenger)).toEqual([]);
  });
});

describe('a passenger is not asked', () => {
  it('on a ride that goes as planned', async () => {
    const { passenger, host, ride } = await aStartedRide();
    await driveRide(server.url, host, ride);

    await host.completeRide({ id: ride.id });
    await clock.advance({ hours: 1 });

    expect(await reasonsAskedOf(passenger)).toEqual([]);
  });

  it('before the car has come for them', async () => {
    const { host, ride, passenger } = await aRideComingToMandya();

    await aCar(host, ride).driveTo(astray, 480);

    expect(await reasonsAskedOf(passenger)).toEqual([]);
  });

  it('after they got out at a middle stop', async () => {
    const { passenger, host, ride } = await aStartedRide({ destination: mandya });
    await driveRide(server.url, host, ride, { untilStopIdx: 1 });

    await driveTo(host, ride, northOf(mandya, 9000), 20);
    await clock.advance({ hours: 1 });

    expect(await reasonsAskedOf(passenger)).toEqual([]);
  });

  it('after they arrived, if the host forgets Complete', async () => {
    const { passenger, host, ride } = await aStartedRide();
    await driveRide(server.url, host, ride);

    await clock.advance({ hours: 7 });

    expect(await reasonsAskedOf(passenger)).toEqual([]);
  });

  it('when the car halts at their stop and then drives on', async () => {
    const { passenger, car } = await aRideAtItsLastStop();
    await car.stand(10);

    await car.driveTo(northOf(indiranagar, 4000), 480);

    expect(await reasonsAskedOf(passenger)).toEqual([]);
  });

  it('when the host bypasses a stop that is not theirs', async () => {
    const { passenger, car, ride } = await aRideOnItsWay();
    await car.driveTo(northOf(mandya, -6000), 3600);

    await car.driveTo(northOf(along(ride, ride.distanceM - 15_000), -6000), 1200);

    expect(await reasonsAskedOf(passenger)).toEqual([]);
  });
});
