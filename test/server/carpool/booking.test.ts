import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import {
  aBookedSeat,
  airport,
  anOfferedRide,
  answerBank,
  aPassenger,
  aRequestedSeat,
  aSeatRequest,
  aUser,
  bookSeats,
  clock,
  expectMoneyToAddUp,
  inMinutes,
  refusalCodesOf,
  resetServer,
} from '../harness';

beforeEach(resetServer);
afterEach(expectMoneyToAddUp);

describe('instant booking', () => {
  it('confirms at the price of a seat times the seats', async () => {
    const { booking } = await aBookedSeat({ seats: 2 });

    expect(booking).toMatchObject({ status: 'confirmed', amountPaise: 60_000 });
  });

  it('fills the ride with its last seat', async () => {
    const { host, ride } = await aBookedSeat({ seats: 3 });

    expect(await host.getRide({ id: ride.id })).toMatchObject({ status: 'full', seatsLeft: 0 });
  });

  it('charges the wallet at once', async () => {
    const { passenger } = await aBookedSeat({ paymentMethod: 'wallet' });

    expect(await passenger.balancePaise()).toBe(70_000);
  });

  it('tells the host', async () => {
    const { host } = await aBookedSeat();

    expect(await host.notificationKinds()).toEqual(['seat_booked']);
  });

  it('gives the last seat to exactly one of twenty', async () => {
    const { ride } = await anOfferedRide({ seatsTotal: 1 });
    const crowd = await Promise.all(Array.from({ length: 20 }, () => aUser()));

    const outcomes = await Promise.allSettled(crowd.map((passenger) => bookSeats(passenger, ride)));

    expect(refusalCodesOf(outcomes)).toEqual(Array(crowd.length - 1).fill('not_enough_seats'));
  });

  it('books once when sent twice with one key', async () => {
    const { ride } = await anOfferedRide();
    const passenger = await aPassenger();
    const book = () =>
      passenger.bookSeats(aSeatRequest(ride, { paymentMethod: 'card' }), {
        idempotencyKey: 'once',
      });

    const [first, second] = await Promise.all([book(), book()]);

    expect(second).toEqual(first);
  });
});

describe('who may book', () => {
  it('refuses the host', async () => {
    const { host, ride } = await anOfferedRide();

    await expect(bookSeats(host, ride)).rejects.toMatchObject({ code: 'own_ride' });
  });

  it('refuses a second live booking on one ride', async () => {
    const { passenger, ride } = await aBookedSeat();

    await expect(bookSeats(passenger, ride)).rejects.toMatchObject({ code: 'already_booked' });
  });

  it('refuses a journey that the ride does not serve', async () => {
    await expect(aBookedSeat({ origin: airport })).rejects.toMatchObject({
      code: 'not_on_the_way',
    });
  });

  it('refuses a total other than the one that the passenger saw', async () => {
    await expect(aBookedSeat({ expectedAmountPaise: 25_000 })).rejects.toMatchObject({
      code: 'price_changed',
      message: expect.stringContaining('The total is now ₹300'),
    });
  });

  it('refuses a passenger with no verified ID when the host asks for one', async () => {
    await expect(aBookedSeat({ ride: { verifiedOnly: true } })).rejects.toMatchObject({
      code: 'id_needed',
    });
  });

  it('takes a passenger with a verified ID when the host asks for one', async () => {
    const { ride } = await anOfferedRide({ verifiedOnly: true });

    expect(await bookSeats(await aUser({ idVerified: true }), ride)).toMatchObject({
      status: 'confirmed',
    });
  });

  it('refuses once the departure has passed', async () => {
    const { ride } = await anOfferedRide();
    await clock.advanceTo(ride.departAt);

    await expect(bookSeats(await aUser(), ride)).rejects.toMatchObject({ code: 'ride_has_left' });
  });
});

describe('paying by card', () => {
  it('refuses a booking whose card is declined', async () => {
    await expect(
      aBookedSeat({ paymentMethod: 'card', card: 'tok_declines' }),
    ).rejects.toMatchObject({ code: 'seat_payment_failed' });
  });

  it('takes no seat for a declined card', async () => {
    const { host, ride } = await anOfferedRide();

    await Promise.allSettled([
      bookSeats(await aPassenger('tok_declines'), ride, { paymentMethod: 'card' }),
    ]);

    expect(await host.getRide({ id: ride.id })).toMatchObject({ seatsLeft: 3 });
  });

  it('holds the seats while the bank is asked', async () => {
    const { host, ride } = await aBookedSeat({ paymentMethod: 'card', card: 'tok_needs_bank' });

    expect(await host.getRide({ id: ride.id })).toMatchObject({ seatsLeft: 2 });
  });

  it('confirms when the bank approves', async () => {
    const { passenger, booking } = await aBookedSeat({
      paymentMethod: 'card',
      card: 'tok_needs_bank',
    });

    await answerBank(booking.payments[0], 'approve');

    expect(await passenger.getBooking({ id: booking.id })).toMatchObject({ status: 'confirmed' });
  });

  it.each([
    ['approve', 'seat_booked'],
    ['decline', 'passenger_payment_failed'],
  ] as const)('tells a host who accepted when the bank says %s', async (answer, news) => {
    const { host, passenger, booking } = await aRequestedSeat({
      paymentMethod: 'card',
      card: 'tok_needs_bank',
    });
    await host.acceptBooking({ id: booking.id });

    await answerBank((await passenger.getBooking({ id: booking.id })).payments[0], answer);

    expect(await host.notificationKinds()).toContain(news);
  });

  it('confirms a charge whose answer was lost', async () => {
    const { passenger, booking } = await aBookedSeat({
      paymentMethod: 'card',
      card: 'tok_times_out',
    });

    await clock.advance({ minutes: 1 });

    expect(await passenger.getBooking({ id: booking.id })).toMatchObject({ status: 'confirmed' });
  });

  it('lets held seats go after ten minutes', async () => {
    const { host, ride } = await aBookedSeat({ paymentMethod: 'card', card: 'tok_needs_bank' });

    await clock.advance({ minutes: 10 });

    expect(await host.getRide({ id: ride.id })).toMatchObject({ seatsLeft: 3 });
  });

  it('refunds a charge that succeeds after its seats were let go', async () => {
    const { passenger, booking } = await aBookedSeat({
      paymentMethod: 'card',
      card: 'tok_needs_bank',
    });
    await clock.advance({ minutes: 10 });

    await answerBank(booking.payments[0], 'approve');
    await clock.advance({ minutes: 10 });

    expect((await passenger.getBooking({ id: booking.id })).payments).toMatchObject([
      { status: 'refunded' },
    ]);
  });
});

describe('requests', () => {
  it('holds no seat', async () => {
    const { host, ride } = await aRequestedSeat();

    expect(await host.getRide({ id: ride.id })).toMatchObject({ seatsLeft: 3 });
  });

  it('charges nothing until accepted', async () => {
    const { passenger } = await aRequestedSeat({ paymentMethod: 'wallet' });

    expect(await passenger.balancePaise()).toBe(100_000);
  });

  it('charges once when accepted twice', async () => {
    const { host, passenger, booking } = await aRequestedSeat({ paymentMethod: 'wallet' });

    await Promise.all([
      host.acceptBooking({ id: booking.id }),
      host.acceptBooking({ id: booking.id }),
    ]);

    expect(await passenger.balancePaise()).toBe(70_000);
  });

  it('tells the passenger of a rejection', async () => {
    const { host, passenger, booking } = await aRequestedSeat();

    await host.rejectBooking({ id: booking.id });

    expect(await passenger.notificationKinds()).toContain('booking_rejected');
  });

  it('cannot be accepted by the passenger', async () => {
    const { passenger, booking } = await aRequestedSeat();

    await expect(passenger.acceptBooking({ id: booking.id })).rejects.toMatchObject({
      code: 'host_only',
    });
  });

  it('charges one of two requests for two of three seats, accepted at once', async () => {
    const { host, ride, passenger, booking } = await aRequestedSeat({
      seats: 2,
      paymentMethod: 'wallet',
    });
    const rival = await aPassenger();
    const rivals = await bookSeats(rival, ride, { seats: 2, paymentMethod: 'wallet' });

    await Promise.allSettled([booking, rivals].map(({ id }) => host.acceptBooking({ id })));

    expect((await passenger.balancePaise()) + (await rival.balancePaise())).toBe(140_000);
  });

  it('rejects a request that no longer fits', async () => {
    const { host, ride, booking } = await aRequestedSeat({ seats: 2 });
    const rivals = await bookSeats(await aUser(), ride, { seats: 2 });

    await host.acceptBooking({ id: rivals.id });

    expect(await host.getBooking({ id: booking.id })).toMatchObject({
      status: 'rejected',
      reason: 'no_seats',
    });
  });

  it.each([
    ['two hours', 180, 120],
    ['the departure, when that is sooner', 45, 45],
  ])('expires at %s', async (_when, departsInMinutes, minutes) => {
    const { passenger, booking } = await aRequestedSeat({
      ride: { departAt: inMinutes(departsInMinutes) },
    });

    await clock.advance({ minutes });

    expect(await passenger.getBooking({ id: booking.id })).toMatchObject({
      status: 'rejected',
      reason: 'expired',
    });
  });
});

describe('privacy', () => {
  it('keeps the passenger’s own origin from the host', async () => {
    const { host, booking } = await aBookedSeat();

    expect(await host.getBooking({ id: booking.id })).toMatchObject({ journey: null });
  });

  it('shows a passenger no one else’s booking', async () => {
    const { passenger, ride, booking } = await aBookedSeat();
    await bookSeats(await aUser(), ride);

    expect((await passenger.listRideBookings({ id: ride.id })).items).toMatchObject([
      { id: booking.id },
    ]);
  });
});
