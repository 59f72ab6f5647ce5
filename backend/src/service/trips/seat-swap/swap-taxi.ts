import { isOnOffer, type Booking, type ParsedInputOf } from '@humraah/contract';
import type { Context } from '../../../context';
import type { Tx } from '../../../dao/db';
import { lockRide } from '../../../dao/ride-dao';
import { closeSwap, findOpenSwap, openSwap, saveSeatSearch } from '../../../dao/seat-swap-dao';
import { findTaxiTrip, lockTaxiTrip } from '../../../dao/taxi-trip-dao';
import { Refusal } from '../../../refusal/refusal';
import { createBooking } from '../../carpool/book-seats';
import { lockBooking } from '../../carpool/booking-status';
import { closeBooking } from '../../carpool/close-booking';
import { bookingCharges } from '../../carpool/confirm-booking';
import { getBooking } from '../../carpool/get-bookings';
import { awaitSeatCharge } from '../../money/seats';
import { createOnce, type IdempotencyKey } from '../../requests/create-once';
import { closeAsCancelled } from '../../taxi/cancel-trip';
import { notifyDriver, notifyRider } from '../../taxi/notify-sides';
import { requireTrip } from '../../taxi/trip-access';
import { dropOffOf } from '../../taxi/trip-rules';
import { requireMove } from '../../taxi/trip-status';
import { journeyOf, listSeatsForTaxi, requireRidersTrip } from './find-seats';

/** Books one seat for a scheduled taxi's journey, paid for as the taxi would have been. */
export async function swapTaxiForSeat(
  ctx: Context,
  riderId: string,
  { id, ...wanted }: ParsedInputOf<'swapTaxiForSeat'>,
  key?: IdempotencyKey,
): Promise<Booking> {
  const seen = requireRidersTrip(await findTaxiTrip(ctx.db, id), riderId);
  const isOffered = (await listSeatsForTaxi(ctx, seen)).some(
    ({ ride }) => ride.id === wanted.rideId,
  );

  const bookingId = await createOnce(ctx, key, async (tx) => {
    await lockRide(tx, wanted.rideId);
    const trip = requireTrip(await lockTaxiTrip(tx, id));
    requireMove(trip, 'change');
    if (await findOpenSwap(tx, id)) throw new Refusal('swap_waiting');
    if (!isOffered || trip.startsAt.getTime() !== seen.startsAt.getTime())
      throw new Refusal('swap_gone');

    const order = {
      ...wanted,
      ...journeyOf(trip),
      seats: 1,
      paymentMethod: trip.paymentMethod,
      cardId: trip.cardId,
      passengerId: riderId,
      isAutomatic: false,
    };
    const { booking } = await createBooking(ctx, tx, order, () => trip.fareEstimatePaise);
    await openSwap(tx, booking.id, id);
    // The rider found the seat on their own screen, and needs no notification of it afterwards.
    await saveSeatSearch(tx, id, true);
    await settleSwap(ctx, tx, booking.id);
    return booking.id;
  });

  if (seen.paymentMethod === 'card') {
    await awaitSeatCharge(ctx, bookingId, bookingCharges);
    await ctx.db.transaction((tx) => settleSwap(ctx, tx, bookingId));
  }
  const booking = await getBooking(ctx, riderId, bookingId);
  if (booking.reason === 'payment_failed') throw new Refusal('seat_payment_failed');
  return booking;
}

/**
 * Leaves the rider with the seat or the taxi, and never both. It does nothing while the request is
 * unanswered and the taxi is still as it was.
 */
export async function settleSwap(ctx: Context, tx: Tx, bookingId: string): Promise<void> {
  const { ride, booking } = await lockBooking(tx, bookingId);
  if (!booking.replacesTripId || booking.openSwapVersion === null || booking.endedAt) return;
  const trip = requireTrip(await lockTaxiTrip(tx, booking.replacesTripId));
  const isConfirmed = booking.status === 'confirmed';
  const isSameTrip = trip.routeVersion === booking.openSwapVersion;
  if (!isConfirmed && isSameTrip && trip.status === 'scheduled') return;

  await closeSwap(tx, bookingId);
  // A rider who has given up the taxi themselves still wants the seat.
  if (trip.endedAt) return;

  if (isConfirmed && isSameTrip && !trip.startedAt) {
    await closeAsCancelled(ctx, tx, trip, { by: 'rider', reason: 'swapped_for_seat', feePaise: 0 });
    await notifyDriver(ctx, tx, trip, 'rider_cancelled');
  } else if (isOnOffer(ride)) {
    await closeBooking(ctx, tx, { ride, booking }, 'passenger_cancelled');
    await notifyRider(ctx, tx, trip, 'taxi_kept', { place: dropOffOf(trip).label });
  }
}
