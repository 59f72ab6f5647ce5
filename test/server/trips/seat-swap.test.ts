import { beforeEach, describe, expect, it } from 'vitest';
import { commuteTerms, offerCommuteRide } from '../../steps/commutes';
import {
  anApprovedUser,
  answerBank,
  anOrder,
  aPassenger,
  aScheduledTrip,
  aUser,
  bookSeats,
  clock,
  indiranagar,
  inMinutes,
  koramangala,
  resetServer,
  whitefield,
  type CardToken,
  type RideOverrides,
  type TaxiOverrides,
} from '../harness';

beforeEach(resetServer);

const stops = [koramangala, whitefield];

/** Lets the sweeper act on what has just happened. */
function aMomentPasses() {
  return clock.advance({ seconds: 1 });
}

/** The taxi is due in 100 minutes, and has looked for a seat once. */
async function aTaxi(overrides: TaxiOverrides = {}, card?: CardToken) {
  const rider = await aPassenger(card);
  const taxi = await aScheduledTrip({ rider, stops, scheduledAt: inMinutes(100), ...overrides });
  await aMomentPasses();
  return {
    ...taxi,
    taxiStatus: async () => (await rider.getTaxiTrip({ id: taxi.trip.id })).status,
  };
}

async function aFittingRide(overrides: RideOverrides = {}) {
  const host = await anApprovedUser();
  const ride = await offerCommuteRide(host, { departAt: inMinutes(100), ...overrides });
  await aMomentPasses();
  return { host, ride };
}

async function aSwap(
  rideOverrides: RideOverrides = {},
  taxiOverrides: TaxiOverrides = {},
  card?: CardToken,
) {
  const taxi = await aTaxi(taxiOverrides, card);
  const { host, ride } = await aFittingRide(rideOverrides);
  const booking = await taxi.rider.swapTaxiForSeat({ id: taxi.trip.id, rideId: ride.id });
  return { ...taxi, host, booking };
}

describe('a scheduled taxi', () => {
  it('tells its rider what a newly published seat would save', async () => {
    const { rider, trip } = await aTaxi();

    await aFittingRide();

    expect(await rider.hears('notification', { kind: 'seat_for_taxi' })).toMatchObject({
      trip: { id: trip.id },
      values: { amountPaise: trip.fareEstimatePaise - 6000 },
    });
  });

  it('finds a seat that was there before it', async () => {
    await aFittingRide();

    const { rider } = await aTaxi();

    expect(await rider.notificationKinds()).toContain('seat_for_taxi');
  });

  it('finds a seat that comes free', async () => {
    const { ride } = await aFittingRide({ seatsTotal: 1 });
    const other = await aUser();
    const { id } = await bookSeats(other, ride);
    const { rider } = await aTaxi();

    await other.cancelBooking({ id });
    await aMomentPasses();

    expect(await rider.notificationKinds()).toContain('seat_for_taxi');
  });

  it('tells its rider only once', async () => {
    const { rider } = await aTaxi();
    await aFittingRide();

    await aFittingRide({ pricePerSeatPaise: 5000 });

    expect(
      (await rider.notificationKinds()).filter((kind) => kind === 'seat_for_taxi'),
    ).toHaveLength(1);
  });

  it.each<[string, RideOverrides]>([
    ['passes over 30 minutes later', { departAt: '2027-03-09T11:11:00+05:30' }],
    ['goes the other way', { stops: [whitefield, koramangala] }],
    ['needs an ID that the rider lacks', { verifiedOnly: true }],
  ])('passes over a ride that %s', async (_how, overrides) => {
    const { rider, trip } = await aTaxi();

    await aFittingRide(overrides);

    expect((await rider.getSeatSwap({ id: trip.id })).ride).toBeNull();
  });

  it.each<[string, TaxiOverrides]>([
    ['has a stop on the way', { stops: [koramangala, indiranagar, whitefield] }],
    ['is for a guest', { guest: { name: 'Lakshmi', phone: '9845012345' } }],
  ])('looks for no seat if it %s', async (_how, overrides) => {
    const { rider } = await aTaxi(overrides);

    await aFittingRide();

    expect(await rider.notificationKinds()).not.toContain('seat_for_taxi');
  });

  it('offers a rider who asked for a woman driver no ride that is open to men', async () => {
    const rider = await aUser({ isWoman: true });
    const { trip } = await aScheduledTrip({
      rider,
      stops,
      scheduledAt: inMinutes(100),
      womanDriver: true,
    });

    await aFittingRide();

    expect((await rider.getSeatSwap({ id: trip.id })).ride).toBeNull();
  });
});

describe('swapping for an instant seat', () => {
  it('cancels the taxi for free', async () => {
    const { rider, trip } = await aSwap();

    expect((await rider.getTaxiTrip({ id: trip.id })).cancellation).toEqual({
      by: 'rider',
      reason: 'swapped_for_seat',
      feePaise: 0,
    });
  });

  it('pays as the taxi would have', async () => {
    const { rider } = await aSwap({}, { paymentMethod: 'wallet' });

    expect(await rider.balancePaise()).toBe(94_000);
  });

  it('keeps the taxi when the card is declined', async () => {
    const { rider, trip, taxiStatus } = await aTaxi({ paymentMethod: 'card' }, 'tok_declines');
    const { ride } = await aFittingRide();

    const swapping = rider.swapTaxiForSeat({ id: trip.id, rideId: ride.id });

    await expect(swapping).rejects.toMatchObject({ code: 'seat_payment_failed' });
    expect(await taxiStatus()).toBe('scheduled');
  });

  it('keeps the taxi while the bank is asked', async () => {
    const { taxiStatus } = await aSwap({}, { paymentMethod: 'card' }, 'tok_needs_bank');

    expect(await taxiStatus()).toBe('scheduled');
  });

  it('cancels the taxi once the bank approves', async () => {
    const { booking, taxiStatus } = await aSwap({}, { paymentMethod: 'card' }, 'tok_needs_bank');

    await answerBank(booking.payments[0], 'approve');

    expect(await taxiStatus()).toBe('cancelled');
  });

  it('is refused when someone else has taken the last seat', async () => {
    const { rider, trip } = await aTaxi();
    const { ride } = await aFittingRide({ seatsTotal: 1 });
    await bookSeats(await aUser(), ride);

    await expect(rider.swapTaxiForSeat({ id: trip.id, rideId: ride.id })).rejects.toMatchObject({
      code: 'swap_gone',
    });
  });

  it('gives the seat to the commute leg that held the taxi', async () => {
    const rider = await aUser();
    const terms = commuteTerms(inMinutes(60), { fallback: 'taxi', maxTaxiFarePaise: 100_000 });
    const { id } = await rider.createCommute(terms);
    await clock.advance({ minutes: 15 });
    const { ride } = await aFittingRide({ departAt: inMinutes(45) });
    const [{ taxiTripId }] = (await rider.getCommute({ id })).legs;

    const booking = await rider.swapTaxiForSeat({ id: String(taxiTripId), rideId: ride.id });
    await aMomentPasses();

    expect((await rider.getCommute({ id })).legs[0]).toMatchObject({
      bookingId: booking.id,
      taxiTripId: null,
    });
  });
});

describe('swapping for a seat that the host must accept', () => {
  const aRequest = () => aSwap({ instantBook: false });

  it('keeps the taxi until the host answers', async () => {
    const { taxiStatus } = await aRequest();

    await clock.advance({ minutes: 30 });

    expect(await taxiStatus()).toBe('scheduled');
  });

  it.each([
    ['acceptBooking', 'cancelled'],
    ['rejectBooking', 'scheduled'],
  ] as const)('after %s, leaves the taxi %s', async (answer, status) => {
    const { host, booking, taxiStatus } = await aRequest();

    await host[answer]({ id: booking.id });
    await aMomentPasses();

    expect(await taxiStatus()).toBe(status);
  });

  it('withdraws the request when the search for a driver begins', async () => {
    const { rider, trip, booking } = await aRequest();

    await clock.advanceTo(String(trip.dispatchAt));

    expect(await rider.getBooking({ id: booking.id })).toMatchObject({ status: 'cancelled' });
    expect(await rider.notificationKinds()).toContain('taxi_kept');
  });

  it('withdraws the request when the taxi is changed', async () => {
    const { rider, trip, booking } = await aRequest();

    await rider.changeTaxiTrip({
      ...(await anOrder(rider, { scheduledAt: inMinutes(600) })),
      id: trip.id,
    });
    await aMomentPasses();

    expect(await rider.getBooking({ id: booking.id })).toMatchObject({ status: 'cancelled' });
  });

  it('refuses a second request for the same taxi', async () => {
    const { rider, trip } = await aRequest();
    const { ride } = await aFittingRide();

    await expect(rider.swapTaxiForSeat({ id: trip.id, rideId: ride.id })).rejects.toMatchObject({
      code: 'swap_waiting',
    });
  });
});
