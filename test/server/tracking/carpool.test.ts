import { decodePolyline, distanceM, measureLine } from '@humraah/contract';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  anOfferedRide,
  aStartedRide,
  aUser,
  bookSeats,
  clock,
  koramangala,
  mandya,
  resetServer,
} from '../harness';
import { along, aPing, driveTo, pingsAlong } from './driving';

beforeEach(resetServer);

/** The passenger boards 30 km into the ride, and leaves at Mandya. */
async function aRideWithRoadsideBoarding({ startM = 0 } = {}) {
  const { host, ride } = await anOfferedRide();
  const passenger = await aUser();
  const booking = await bookSeats(passenger, ride, {
    origin: along(ride, 30_000),
    destination: mandya,
  });
  await clock.advanceTo(ride.departAt);
  await host.startRide({ id: ride.id });
  await driveTo(host, ride, along(ride, startM));
  return { host, ride, passenger, booking };
}

describe('a passenger’s ETA', () => {
  it('is to their own boarding point', async () => {
    const { host, ride, passenger } = await aRideWithRoadsideBoarding();

    const at = await driveTo(host, ride, along(ride, 10_000), 20);

    expect(await passenger.hears('eta', { at })).toMatchObject({
      target: 'pickup',
      distanceM: expect.closeTo(20_000, -2),
    });
  });

  it('does not go by the first stop when the host’s first ping is beyond it', async () => {
    const { passenger } = await aRideWithRoadsideBoarding({ startM: 2000 });

    expect((await passenger.hears('eta')).distanceM).toBeCloseTo(28_000, -2);
  });

  it('says that the car is there while it waits for them', async () => {
    const { host, ride, passenger } = await aRideWithRoadsideBoarding();

    const at = await driveTo(host, ride, along(ride, 30_000), 40);

    expect(await passenger.hears('eta', { at })).toMatchObject({ target: 'pickup', etaS: 0 });
  });

  it('is to their own stop, and no further, once the car has driven on', async () => {
    const { host, ride, passenger } = await aRideWithRoadsideBoarding();
    await driveTo(host, ride, along(ride, 30_000), 40);

    const at = await driveTo(host, ride, along(ride, 31_000));

    expect(await passenger.hears('eta', { at })).toMatchObject({
      target: 'dropoff',
      stops: [{ stopIdx: 1 }],
    });
  });
});

describe('a passenger does not see the car', () => {
  it('before the ride starts', async () => {
    const { host, ride, passenger } = await aBookedSeat();

    await driveTo(host, ride, koramangala);

    expect((await passenger.getTracking({ tripId: ride.id })).location).toBeNull();
  });

  it('once their booking is over', async () => {
    const { host, ride, passenger, booking } = await aStartedRide();
    await host.markNotPickedUp({ id: booking.id });

    await driveTo(host, ride, koramangala);

    expect((await passenger.getTracking({ tripId: ride.id })).location).toBeNull();
    expect(passenger.heard('driver:location')).toEqual([]);
  });

  it('by asking, once it has left them at their stop', async () => {
    const { host, ride, passenger } = await aRideWithRoadsideBoarding();
    await host.reachStop({ tripId: ride.id, stopIdx: 1 });

    await driveTo(host, ride, along(ride, ride.distanceM - 5000), 180);

    expect((await passenger.getTracking({ tripId: ride.id })).location).toBeNull();
  });

  it('drive on from their stop', async () => {
    const { host, ride, passenger } = await aRideWithRoadsideBoarding();
    await host.reachStop({ tripId: ride.id, stopIdx: 1 });

    const at = await driveTo(host, ride, along(ride, ride.distanceM - 5000), 180);

    await passenger.hears('eta', { at });
    expect(passenger.heard('driver:location')).not.toContainEqual(expect.objectContaining({ at }));
  });

  it('beyond their stop, when the pings that passed it come late', async () => {
    const { host, ride, passenger } = await aRideWithRoadsideBoarding();
    await driveTo(host, ride, along(ride, 30_000), 40);
    await clock.advance({ minutes: 140 });
    const beyond = aPing(ride, along(ride, ride.distanceM - 5000));

    await host.sendPings({ pings: [aPing(ride, mandya, 3600), beyond] });

    await passenger.hears('eta', { at: beyond.at });
    expect(passenger.heard('driver:location')).not.toContainEqual(expect.objectContaining(beyond));
  });
});

describe('the driven line that a passenger gets', () => {
  it('runs from their boarding point to their stop, and no further', async () => {
    const { host, ride, passenger, booking } = await aRideWithRoadsideBoarding();
    await driveTo(host, ride, booking.boardingPoint, 40);
    await driveTo(host, ride, mandya, 90);
    await driveTo(host, ride, along(ride, ride.distanceM), 60);
    await host.completeRide({ id: ride.id });

    const { drivenPolyline } = await passenger.getRide({ id: ride.id });

    const lengthM = measureLine(decodePolyline(drivenPolyline ?? '')).at(-1)?.alongM;
    expect(lengthM).toBeCloseTo(distanceM(booking.boardingPoint, mandya), -2);
  });

  it('is missing when the car was only seen after their stop', async () => {
    const { host, ride, passenger } = await aStartedRide({ destination: mandya });
    await driveTo(host, ride, along(ride, ride.distanceM - 9000), 1);
    await driveTo(host, ride, along(ride, ride.distanceM - 5000));
    await driveTo(host, ride, along(ride, ride.distanceM));
    const hostsView = await host.completeRide({ id: ride.id });

    const { drivenPolyline } = await passenger.getRide({ id: ride.id });

    expect(hostsView.drivenPolyline).not.toBeNull();
    expect(drivenPolyline).toBeNull();
  });
});

describe('a host', () => {
  it('is on duty from Start', async () => {
    const { host, ride } = await aStartedRide();

    expect(await host.getDuty()).toEqual({ isOnDuty: true, tripId: ride.id });
  });

  it('is guided to a boarding point that comes before the next stop', async () => {
    const { host, ride, booking } = await aRideWithRoadsideBoarding();

    const { stop } = await host.getDirections({ tripId: ride.id, ...koramangala });

    expect(stop).toEqual(booking.boardingPoint);
  });

  it('is not guided to a passenger who is no longer coming', async () => {
    const { host, ride, booking } = await aRideWithRoadsideBoarding();
    await host.markNotPickedUp({ id: booking.id });

    expect((await host.getDirections({ tripId: ride.id, ...koramangala })).stop).toEqual(mandya);
  });

  it('who taps Start on the road is not sent back to the first stop', async () => {
    const { host, ride } = await aStartedRide();

    const { stop } = await host.getDirections({ tripId: ride.id, ...along(ride, 30_000) });

    expect(stop).toEqual(mandya);
  });

  it('who is parked just along the route is sent to a passenger at the first stop', async () => {
    const { host, ride } = await aStartedRide();

    const { stop } = await host.getDirections({ tripId: ride.id, ...along(ride, 1000) });

    expect(stop).toEqual(koramangala);
  });

  it('has passed every stop that they are seen driving on from', async () => {
    const { host, ride } = await aStartedRide();
    await driveTo(host, ride, along(ride, ride.distanceM - 20_000));

    await driveTo(host, ride, along(ride, ride.distanceM - 19_000));

    expect(await host.getRide({ id: ride.id })).toMatchObject({ nextStopIdx: 2 });
  });

  it('has not passed the first stop while driving back along the route to it', async () => {
    const { host, ride } = await aStartedRide();
    await driveTo(host, ride, along(ride, 5000));

    await driveTo(host, ride, along(ride, 4000));

    expect(await host.getRide({ id: ride.id })).toMatchObject({ nextStopIdx: 0 });
  });

  it('cannot go back to an earlier stop by calling it reached', async () => {
    const { host, ride } = await aStartedRide();
    await host.reachStop({ tripId: ride.id, stopIdx: 1 });

    await host.reachStop({ tripId: ride.id, stopIdx: 0 });

    expect(await host.getRide({ id: ride.id })).toMatchObject({ nextStopIdx: 2 });
  });

  it('leaves the line that they drove on the completed ride', async () => {
    const { host, ride } = await aStartedRide();
    await host.sendPings({ pings: await pingsAlong(ride, 101) });

    const { drivenPolyline } = await host.completeRide({ id: ride.id });

    expect(measureLine(decodePolyline(drivenPolyline ?? '')).at(-1)?.alongM).toBeCloseTo(5000, -3);
  });
});
