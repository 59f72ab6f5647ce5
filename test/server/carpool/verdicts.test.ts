import { distanceM } from '@humraah/contract';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aCompletedRide,
  anUntrackedRide,
  aStartedRide,
  clock,
  driveRide,
  expectMoneyToAddUp,
  koramangala,
  mandya,
  pingFrom,
  resetServer,
  server,
  type SeatOverrides,
} from '../harness';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

/** A ₹300 wallet seat from Mandya, whose host has tapped Start and is at home. */
async function aHostAtHome() {
  const seat = await aStartedRide({ origin: mandya, paymentMethod: 'wallet' });
  await pingFrom(seat.host, koramangala, seat.ride.id);
  return seat;
}

/** A ₹300 wallet seat on a ride that has been driven as far as its middle stop. */
async function aCarAtMandya(overrides: SeatOverrides = {}) {
  const seat = await aStartedRide({ paymentMethod: 'wallet', ...overrides });
  await driveRide(server.url, seat.host, seat.ride, { untilStopIdx: 1 });
  return seat;
}

describe('at completion', () => {
  it('a carried seat pays the host, who can withdraw it at once', async () => {
    const { host, booking } = await aCompletedRide({ origin: mandya, paymentMethod: 'wallet' });

    expect(booking).toMatchObject({ status: 'completed', verdict: 'carried' });
    expect(await host.getWallet()).toMatchObject({ withdrawablePaise: 27_000, heldPaise: 0 });
  });

  it('a seat that the car never came for is refunded', async () => {
    const { host, passenger, ride, booking } = await aHostAtHome();

    await host.completeRide({ id: ride.id });

    expect([await passenger.balancePaise(), await host.balancePaise()]).toEqual([100_000, 0]);
    expect(await passenger.getBooking({ id: booking.id })).toMatchObject({
      status: 'cancelled',
      reason: 'never_came',
      verdict: 'never_came',
    });
  });

  it('"Reached stop" tapped at home is no evidence', async () => {
    const { host, passenger, ride } = await aHostAtHome();
    await host.reachStop({ tripId: ride.id, stopIdx: 1 });

    await host.completeRide({ id: ride.id });

    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('the passenger of an unknown seat is asked', async () => {
    const { passenger, booking } = await anUntrackedRide();

    expect(booking).toMatchObject({ status: 'completed', verdict: 'unknown' });
    expect(await passenger.notificationKinds()).toContain('seat_unconfirmed');
  });
});

describe('before completion', () => {
  it('the host can see how each seat would be judged', async () => {
    const { host, ride, booking } = await aHostAtHome();

    expect((await host.listSeatVerdicts({ id: ride.id })).items).toEqual([
      { bookingId: booking.id, verdict: 'never_came', hasComeBy: false },
    ]);
  });
});

describe('a ride that completes itself', () => {
  it('refunds an unknown seat if the car was never seen to leave', async () => {
    const { host, passenger, ride } = await aStartedRide({ paymentMethod: 'wallet' });
    await pingFrom(host, koramangala, ride.id);

    await clock.advance({ hours: 6, seconds: ride.durationS });

    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('pays for an unknown seat if the car left before its phone fell silent', async () => {
    const { host, ride } = await aCarAtMandya();

    await clock.advance({ hours: 6, seconds: ride.durationS });

    expect(await host.getWallet()).toMatchObject({ balancePaise: 27_000, heldPaise: 27_000 });
  });
});

describe('a passenger who was carried to a middle stop', () => {
  it('has their receipt within a minute, while the ride goes on', async () => {
    const { passenger, booking } = await aCarAtMandya({ destination: mandya });

    await clock.advance({ minutes: 1 });

    expect(await passenger.getBooking({ id: booking.id })).toMatchObject({ status: 'completed' });
  });

  it('still pays a host who then cancels, less commission', async () => {
    const { host, ride } = await aCarAtMandya({ destination: mandya });

    const { hosting } = await host.cancelRide({ id: ride.id });

    expect(hosting).toMatchObject({ commissionPaise: 3000, earningsPaise: 27_000 });
    expect(await host.balancePaise()).toBe(27_000);
  });

  it('can rate a host who then cancels', async () => {
    const { host, passenger, ride, booking } = await aCarAtMandya({ destination: mandya });
    await host.cancelRide({ id: ride.id });

    await passenger.rateTrip({ tripRef: booking.id, stars: 4 });

    expect(await host.getMe()).toMatchObject({ ratingAvg: 4 });
  });

  it('cannot be marked as not picked up', async () => {
    const { host, booking } = await aCarAtMandya({ destination: mandya });

    await expect(host.markNotPickedUp({ id: booking.id })).rejects.toMatchObject({
      code: 'passenger_was_carried',
    });
    expect(await host.getBooking({ id: booking.id })).toMatchObject({ status: 'completed' });
  });
});

describe('a host who cancels on the way', () => {
  it('refunds a passenger who is still in the car', async () => {
    const { host, passenger, ride } = await aCarAtMandya();

    await host.cancelRide({ id: ride.id });

    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('leaves that passenger stranded where the car is', async () => {
    const { host, passenger, ride, booking } = await aCarAtMandya();

    await host.cancelRide({ id: ride.id });

    const { strandedPlace } = await passenger.getBooking({ id: booking.id });
    expect(distanceM(strandedPlace, mandya)).toBeLessThan(500);
  });

  it('does not show where the car is to a passenger whom it never fetched', async () => {
    const { host, passenger, ride, booking } = await aHostAtHome();

    await host.cancelRide({ id: ride.id });

    expect(await passenger.getBooking({ id: booking.id })).toMatchObject({ strandedPlace: null });
  });
});

describe('after Start, a passenger', () => {
  it('can cancel for a full refund once the host is 15 minutes late', async () => {
    const { passenger, booking } = await aHostAtHome();
    await clock.advanceTo(booking.boardAt);
    await clock.advance({ minutes: 15 });

    const cancelled = await passenger.cancelBooking({ id: booking.id });

    expect(cancelled).toMatchObject({ status: 'cancelled', reason: 'host_late' });
    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('cannot cancel while the host is 14 minutes late', async () => {
    const { passenger, booking } = await aHostAtHome();
    await clock.advanceTo(booking.boardAt);
    await clock.advance({ minutes: 14 });

    await expect(passenger.cancelBooking({ id: booking.id })).rejects.toMatchObject({
      code: 'ride_has_left',
    });
  });

  it('cannot cancel once the car has come by', async () => {
    const { passenger, booking } = await aCarAtMandya();

    await expect(passenger.cancelBooking({ id: booking.id })).rejects.toMatchObject({
      code: 'ride_has_left',
    });
  });
});
