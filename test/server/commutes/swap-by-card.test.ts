import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { aCard, answerBank, aUser, clock, db, resetServer, type CardToken } from '../harness';
import { aCommuter, aHost, at, expectNothingBroken } from './builders';

beforeEach(resetServer);
afterEach(expectNothingBroken);

/** The leg holds a seat that its card has paid for, and from now on the card acts as this token. */
async function aSeatToSwap(token: CardToken) {
  const { host, ride: oldRide } = await aHost();
  const passenger = await aUser();
  await aCard(passenger);
  const commuter = await aCommuter({ paymentMethod: 'card' }, passenger);
  const { ride } = await aHost({ departAt: at('12:15') });
  await db.run('UPDATE cards SET token = $1', [token]);

  const swap = () => passenger.swapLegSeat({ id: commuter.legId, rideId: ride.id });
  const answer = async (reply: 'approve' | 'decline') => {
    const { id } = await db.one<{ id: string }>('SELECT id FROM bookings WHERE ride_id = $1', [
      ride.id,
    ]);
    await answerBank((await passenger.getBooking({ id })).payments[0], reply);
  };
  return { ...commuter, host, oldRide, ride, swap, answer };
}

describe('swapping a seat that is paid by card', () => {
  it('keeps the old seat if the card is declined', async () => {
    const { swap, booking, oldRide } = await aSeatToSwap('tok_declines');

    await expect(swap()).rejects.toMatchObject({ code: 'seat_payment_failed' });

    expect(await booking()).toMatchObject({ rideId: oldRide.id, status: 'confirmed' });
  });

  it('gives the leg the new seat once the card pays', async () => {
    const { swap, booking, ride } = await aSeatToSwap('tok_succeeds');

    await swap();

    expect(await booking()).toMatchObject({ rideId: ride.id, status: 'confirmed' });
  });

  it('refunds the old seat once the card pays', async () => {
    const { passenger, swap, booking } = await aSeatToSwap('tok_succeeds');
    const { id } = await booking();

    await swap();

    expect((await passenger.getBooking({ id })).payments).toMatchObject([{ status: 'refunded' }]);
  });
});

describe('a swap that is waiting for the bank', () => {
  async function aSwapAtTheBank() {
    const seat = await aSeatToSwap('tok_needs_bank');
    await clock.advance({ hours: 2, minutes: 45 });
    await seat.swap();
    return seat;
  }

  it.each([
    ['approve', 'ride'],
    ['decline', 'oldRide'],
  ] as const)('and is answered with %s leaves the leg on its %s', async (reply, kept) => {
    const seat = await aSwapAtTheBank();

    await seat.answer(reply);
    await clock.advance({ seconds: 1 });

    expect(await seat.booking()).toMatchObject({ rideId: seat[kept].id, status: 'confirmed' });
  });

  it('makes no second charge when it is repeated', async () => {
    const { swap } = await aSwapAtTheBank();

    await swap();

    expect(await db.rows("SELECT FROM card_charges WHERE status = 'pending'")).toHaveLength(1);
  });

  it('is withdrawn when the leg is skipped', async () => {
    const { passenger, legId } = await aSwapAtTheBank();

    await passenger.skipLeg({ id: legId });

    expect((await passenger.listTrips({ when: 'upcoming' })).items).toEqual([]);
  });

  it('gives the new seat up if the old one’s ride has set off', async () => {
    const { host, oldRide, answer } = await aSwapAtTheBank();
    await host.startRide({ id: oldRide.id });

    await answer('approve');

    expect(await db.rows('SELECT ride_id FROM bookings WHERE ended_at IS NULL')).toEqual([
      { rideId: oldRide.id },
    ]);
  });
});

describe('a paid swap that its leg has not heard of yet', () => {
  async function aSwapBeforeTheReview() {
    const seat = await aSeatToSwap('tok_succeeds');
    const oldBooking = await seat.booking();
    await seat.swap();
    await db.run('UPDATE bookings SET leg_id = NULL WHERE ride_id = $1', [seat.ride.id]);
    await db.run('UPDATE commute_legs SET booking_id = $2 WHERE id = $1', [
      seat.legId,
      oldBooking.id,
    ]);
    return seat;
  }

  it('gives way to a taxi for that leg', async () => {
    const { passenger, legId } = await aSwapBeforeTheReview();

    await passenger.bookLegTaxi({ id: legId });

    expect((await passenger.listTrips({ when: 'upcoming' })).items).toMatchObject([
      { kind: 'taxi' },
    ]);
  });

  it('makes no further booking when it is repeated', async () => {
    const { swap } = await aSwapBeforeTheReview();

    await swap();

    expect(await db.rows('SELECT FROM bookings')).toHaveLength(2);
  });
});
