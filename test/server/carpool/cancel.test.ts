import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  aCompletedRide,
  aStartedRide,
  expectMoneyToAddUp,
  resetServer,
} from '../harness';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

describe('the passenger cancels', () => {
  it('gets a full refund', async () => {
    const { passenger, booking } = await aBookedSeat({ paymentMethod: 'wallet' });

    await passenger.cancelBooking({ id: booking.id });

    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('reopens a full ride', async () => {
    const { passenger, ride, booking } = await aBookedSeat({ seats: 3 });

    await passenger.cancelBooking({ id: booking.id });

    expect(await passenger.getRide({ id: ride.id })).toMatchObject({
      status: 'open',
      seatsLeft: 3,
    });
  });

  it('tells the host', async () => {
    const { host, passenger, booking } = await aBookedSeat();

    await passenger.cancelBooking({ id: booking.id });

    expect(await host.notificationKinds()).toContain('passenger_cancelled');
  });

  it('is refused after the start', async () => {
    const { passenger, booking } = await aStartedRide();

    await expect(passenger.cancelBooking({ id: booking.id })).rejects.toMatchObject({
      code: 'ride_has_left',
    });
  });
});

describe('the host cancels', () => {
  it.each([
    ['wallet', 'tok_succeeds', 'wallet'],
    ['card', 'tok_succeeds', 'card'],
    ['card', 'tok_refund_fails', 'wallet'],
  ] as const)('refunds a %s seat (%s) to the %s', async (paymentMethod, card, refundedTo) => {
    const { host, passenger, ride, booking } = await aBookedSeat({ paymentMethod, card });

    await host.cancelRide({ id: ride.id });

    expect((await passenger.getBooking({ id: booking.id })).payments).toMatchObject([
      { status: 'refunded', refundedPaise: 30_000, refundedTo },
    ]);
  });

  it('tells the passenger', async () => {
    const { host, passenger, ride } = await aBookedSeat();

    await host.cancelRide({ id: ride.id });

    expect(await passenger.notificationKinds()).toContain('ride_cancelled');
  });

  it('refunds once when the passenger cancels at the same moment', async () => {
    const { host, passenger, ride, booking } = await aBookedSeat({ paymentMethod: 'wallet' });

    await Promise.allSettled([
      host.cancelRide({ id: ride.id }),
      passenger.cancelBooking({ id: booking.id }),
    ]);

    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('says so to a passenger who then tries to cancel', async () => {
    const { host, passenger, ride, booking } = await aBookedSeat();
    await host.cancelRide({ id: ride.id });

    await expect(passenger.cancelBooking({ id: booking.id })).rejects.toMatchObject({
      code: 'host_cancelled',
    });
  });

  it('owes back the cash that they had taken', async () => {
    const { host, ride, booking } = await aStartedRide();
    await host.markReceived((await host.getBooking({ id: booking.id })).payments[0]);

    await host.cancelRide({ id: ride.id });

    expect((await host.getWallet()).toPay).toMatchObject([
      { kind: 'repayment', amountPaise: 30_000 },
    ]);
  });

  it('is refused once the ride is complete', async () => {
    const { host, ride } = await aCompletedRide();

    await expect(host.cancelRide({ id: ride.id })).rejects.toMatchObject({
      code: 'ride_completed',
    });
  });
});
