import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aCompletedRide,
  anOfferedRide,
  anUntrackedRide,
  aStartedRide,
  aVerifier,
  bookSeats,
  clock,
  expectMoneyToAddUp,
  inMinutes,
  resetServer,
  topUp,
  type TestPerson,
} from '../harness';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

const byWallet = { paymentMethod: 'wallet' } as const;

async function anotherUnknownSeat(passenger: TestPerson) {
  const { host, ride } = await anOfferedRide({ departAt: inMinutes(10) });
  const { id } = await bookSeats(passenger, ride, byWallet);
  await host.startRide({ id: ride.id });
  await host.completeRide({ id: ride.id });
  return { id };
}

/** The host has ₹19,900 when an unknown seat earns them ₹270. */
async function aHostNearTheCap() {
  const seat = await aStartedRide(byWallet);
  await topUp(seat.host, 1_990_000);
  await seat.host.completeRide({ id: seat.ride.id });
  return seat;
}

async function listCases() {
  return (await (await aVerifier()).listOpenReports()).items;
}

async function listPayouts() {
  return (await (await aVerifier()).listPayoutsToSend()).items;
}

describe('"I didn’t ride" about an unknown seat', () => {
  it('refunds the passenger at once, however often it is sent', async () => {
    const { host, passenger, booking } = await anUntrackedRide(byWallet);
    await clock.advance({ hours: 23, minutes: 59 });

    await Promise.all([1, 2].map(() => passenger.reportDidNotRide({ id: booking.id })));

    expect([await passenger.balancePaise(), await host.balancePaise()]).toEqual([100_000, 0]);
  });

  it('takes the seat out of the ride’s earnings, and tells the host', async () => {
    const { host, passenger, ride, booking } = await anUntrackedRide(byWallet);

    await passenger.reportDidNotRide({ id: booking.id });

    expect((await host.getRide({ id: ride.id })).hosting).toMatchObject({ earningsPaise: 0 });
    expect(await host.notificationKinds()).toContain('passenger_did_not_ride');
  });

  it('drops an unpaid cash seat with its commission', async () => {
    const { host, passenger, booking } = await anUntrackedRide();

    await passenger.reportDidNotRide({ id: booking.id });

    expect(await host.getWallet()).toMatchObject({ toPay: [], toReceive: [] });
  });

  it('asks the host to return cash that they took, and adds nothing to a wallet', async () => {
    const { host, passenger, booking } = await anUntrackedRide();
    await host.markReceived({ id: booking.payments[0].id });

    await passenger.reportDidNotRide({ id: booking.id });

    expect(await passenger.balancePaise()).toBe(100_000);
    expect((await host.getWallet()).toPay).toMatchObject([
      { kind: 'repayment', payeeId: passenger.id, amountPaise: 30_000 },
    ]);
  });

  it('is believed again once 90 days have passed', async () => {
    const { passenger, booking } = await anUntrackedRide(byWallet);
    await passenger.reportDidNotRide({ id: booking.id });
    for (const days of [45, 45]) await clock.advance({ days }).then(() => passenger.getMe());

    await passenger.reportDidNotRide(await anotherUnknownSeat(passenger));

    expect(await passenger.balancePaise()).toBe(100_000);
  });
});

describe('"I didn’t ride" goes to staff, and refunds nothing,', () => {
  it('when it is the second in 90 days, even sent together with the first', async () => {
    const { passenger, booking } = await anUntrackedRide(byWallet);
    const seats = [{ id: booking.id }, await anotherUnknownSeat(passenger)];

    await Promise.all(seats.map((seat) => passenger.reportDidNotRide(seat)));

    expect(await passenger.balancePaise()).toBe(70_000);
    expect(await listCases()).toMatchObject([{ cause: 'did_not_ride' }]);
  });

  it('when the seat was carried', async () => {
    const { passenger, booking } = await aCompletedRide(byWallet);

    await passenger.reportDidNotRide({ id: booking.id });

    expect(await passenger.balancePaise()).toBe(70_000);
    expect(await listCases()).toMatchObject([{ cause: 'did_not_ride' }]);
  });

  it('when 24 hours have passed', async () => {
    const { passenger, booking } = await anUntrackedRide(byWallet);
    await clock.advance({ hours: 24 });

    await passenger.reportDidNotRide({ id: booking.id });

    expect(await passenger.balancePaise()).toBe(70_000);
    expect(await listCases()).toMatchObject([{ cause: 'did_not_ride' }]);
  });
});

describe('a passenger is refused', () => {
  it('"I didn’t ride" while the ride is under way', async () => {
    const { passenger, booking } = await aStartedRide();

    await expect(passenger.reportDidNotRide({ id: booking.id })).rejects.toMatchObject({
      code: 'booking_not_completed',
    });
  });

  it('an ordinary cancel of a completed booking', async () => {
    const { passenger, booking } = await anUntrackedRide();

    await expect(passenger.cancelBooking({ id: booking.id })).rejects.toMatchObject({
      code: 'booking_closed',
    });
  });
});

describe('what an unknown seat earned', () => {
  it('is in the host’s wallet, on hold', async () => {
    const { host } = await anUntrackedRide(byWallet);

    expect(await host.getWallet()).toMatchObject({
      balancePaise: 27_000,
      withdrawablePaise: 0,
      heldPaise: 27_000,
    });
  });

  it('cannot be withdrawn for 24 hours', async () => {
    const { host } = await anUntrackedRide(byWallet);
    await clock.advance({ hours: 23, minutes: 59 });

    await expect(host.withdraw({ amountPaise: 27_000 })).rejects.toMatchObject({
      code: 'over_withdrawable',
    });
  });

  it('can be withdrawn after 24 hours', async () => {
    const { host } = await anUntrackedRide(byWallet);
    await clock.advance({ hours: 24 });

    expect(await host.withdraw({ amountPaise: 27_000 })).toMatchObject({ status: 'pending' });
  });

  it('is held too when a cash seat is paid from the wallet afterwards', async () => {
    const { host, passenger, booking } = await anUntrackedRide();

    await passenger.payNow({ id: booking.payments[0].id, ...byWallet });

    expect(await host.getWallet()).toMatchObject({ balancePaise: 27_000, withdrawablePaise: 0 });
  });

  it('makes no payout over the wallet’s cap', async () => {
    await aHostNearTheCap();

    expect(await listPayouts()).toEqual([]);
  });

  it('overflows the cap only once the hold has ended', async () => {
    const { host } = await aHostNearTheCap();

    await clock.advance({ hours: 24 });

    expect(await host.balancePaise()).toBe(2_000_000);
    expect(await listPayouts()).toMatchObject([{ cause: 'over_cap', amountPaise: 17_000 }]);
  });

  it('costs a host near the cap nothing of their own when it is refunded', async () => {
    const { host, passenger, booking } = await aHostNearTheCap();

    await passenger.reportDidNotRide({ id: booking.id });

    expect(await host.getWallet()).toMatchObject({ balancePaise: 1_990_000, withdrawablePaise: 0 });
  });

  it('is listed as pending before the host deletes their account', async () => {
    const { host } = await anUntrackedRide(byWallet);

    expect(await host.getDeletionPlan()).toMatchObject({
      pending: [{ kind: 'held', amountPaise: 27_000 }],
      payoutPaise: 0,
    });
  });

  it('is not paid out when the host deletes their account', async () => {
    const { host } = await anUntrackedRide(byWallet);

    await host.deleteMe();

    expect(await listPayouts()).toEqual([]);
  });

  it('follows a deleted host to their UPI ID once the hold has ended', async () => {
    const { host } = await anUntrackedRide(byWallet);
    await host.deleteMe();

    await clock.advance({ hours: 24 });

    expect(await listPayouts()).toMatchObject([{ amountPaise: 27_000, upiId: host.user.upiId }]);
  });

  it('goes back to the passenger, and not to a deleted host as well', async () => {
    const { host, passenger, booking } = await anUntrackedRide(byWallet);
    await host.deleteMe();

    await passenger.reportDidNotRide({ id: booking.id });
    await clock.advance({ hours: 24 });

    expect(await passenger.balancePaise()).toBe(100_000);
    expect(await listPayouts()).toEqual([]);
  });
});
