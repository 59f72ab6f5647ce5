import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  aCompletedRide,
  anOfferedRide,
  aPassenger,
  aRequestedSeat,
  aStartedRide,
  aUser,
  bookSeats,
  clock,
  expectMoneyToAddUp,
  inMinutes,
  mandya,
  resetServer,
} from '../harness';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

describe('starting', () => {
  it('opens 30 minutes before departure', async () => {
    const { host, ride } = await anOfferedRide({ departAt: inMinutes(30) });

    expect(await host.startRide({ id: ride.id })).toMatchObject({ status: 'started' });
  });

  it('is refused 31 minutes before departure', async () => {
    const { host, ride } = await anOfferedRide({ departAt: inMinutes(31) });

    await expect(host.startRide({ id: ride.id })).rejects.toMatchObject({
      code: 'too_early_to_start',
    });
  });

  it('rejects open requests', async () => {
    const { host, ride, booking } = await aRequestedSeat({ ride: { departAt: inMinutes(20) } });

    await host.startRide({ id: ride.id });

    expect(await host.getBooking({ id: booking.id })).toMatchObject({
      status: 'rejected',
      reason: 'ride_started',
    });
  });

  it('makes a cash seat payable', async () => {
    const { host, booking } = await aStartedRide();

    expect((await host.getBooking({ id: booking.id })).payments).toMatchObject([
      { method: 'cash', status: 'pending' },
    ]);
  });

  it('hides the ride from those who did not book', async () => {
    const { ride } = await aStartedRide();

    await expect((await aUser()).getRide({ id: ride.id })).rejects.toMatchObject({
      status: 404,
      code: 'ride_gone',
    });
  });
});

describe('a passenger who is not picked up', () => {
  it('is refunded', async () => {
    const { host, passenger, booking } = await aStartedRide({ paymentMethod: 'wallet' });

    await host.markNotPickedUp({ id: booking.id });

    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('cannot be marked before the start', async () => {
    const { host, booking } = await aBookedSeat();

    await expect(host.markNotPickedUp({ id: booking.id })).rejects.toMatchObject({
      code: 'ride_not_started',
    });
  });
});

describe('completing', () => {
  it('is refused before the start', async () => {
    const { host, ride } = await aBookedSeat();

    await expect(host.completeRide({ id: ride.id })).rejects.toMatchObject({
      code: 'ride_not_started',
    });
  });

  it('pays the host nothing until then', async () => {
    const { host } = await aStartedRide({ paymentMethod: 'wallet' });

    expect(await host.balancePaise()).toBe(0);
  });

  it('gives the host ₹540 of two ₹300 seats, however often it is sent', async () => {
    const { host, ride } = await aCompletedRide({ seats: 2, paymentMethod: 'wallet' });

    await host.completeRide({ id: ride.id });

    expect(await host.balancePaise()).toBe(54_000);
  });

  it('shows the host the earnings with their commission', async () => {
    const { ride } = await aCompletedRide({ seats: 2 });

    expect(ride.hosting).toMatchObject({
      grossPaise: 60_000,
      commissionPaise: 6000,
      earningsPaise: 54_000,
    });
  });

  it('leaves the commission on cash seats as a due', async () => {
    const { host } = await aCompletedRide({ seats: 2 });

    expect(await host.getWallet()).toMatchObject({ duesPaise: 6000 });
  });

  it('takes the commission on a cash seat out of what wallet and card seats earned', async () => {
    const { host, ride } = await aBookedSeat({ ride: { departAt: inMinutes(20) } });
    await bookSeats(await aPassenger(), ride, { paymentMethod: 'wallet', origin: mandya });
    await bookSeats(await aPassenger(), ride, { paymentMethod: 'card', destination: mandya });
    await host.startRide({ id: ride.id });

    await host.completeRide({ id: ride.id });

    expect(await host.getWallet()).toMatchObject({ balancePaise: 51_000, duesPaise: 0 });
  });
});

describe('a forgotten ride', () => {
  it('is refunded two hours after a departure that never came', async () => {
    const { passenger, ride } = await aBookedSeat({ paymentMethod: 'wallet' });
    await clock.advanceTo(ride.departAt);

    await clock.advance({ hours: 2 });

    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('completes itself six hours after its expected arrival', async () => {
    const { host, ride } = await aStartedRide();

    await clock.advance({ hours: 6, seconds: ride.durationS });

    expect(await host.getRide({ id: ride.id })).toMatchObject({ status: 'completed' });
  });
});
