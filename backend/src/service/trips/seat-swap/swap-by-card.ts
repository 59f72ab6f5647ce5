import { isOnOffer } from '@humraah/contract';
import type { Context } from '../../../context';
import type { Tx } from '../../../dao/db';
import { closeSwap } from '../../../dao/seat-swap-dao';
import { lockBooking, type RideBooking } from '../../carpool/booking-status';
import { cancelAsPassenger, isKeptWaiting } from '../../carpool/cancel-booking';

/**
 * Gives up the old seat once a card has paid for the one that replaces it. If the old seat's ride has
 * set off in the meantime, the new seat is given up instead. The new seat goes on naming the old one,
 * so that a leg which still holds the old one finds it.
 */
export async function settleSwapByCard(ctx: Context, tx: Tx, bookingId: string): Promise<void> {
  const newSeat = await lockBooking(tx, bookingId);
  const { replacesBookingId, isCharging, endedAt } = newSeat.booking;
  if (!replacesBookingId || isCharging || endedAt) return;

  const oldSeat = await lockBooking(tx, replacesBookingId);
  if (oldSeat.booking.endedAt) return;

  if (await canGiveUp(ctx, tx, oldSeat)) {
    await cancelAsPassenger(ctx, tx, oldSeat);
  } else if (await canGiveUp(ctx, tx, newSeat)) {
    await cancelAsPassenger(ctx, tx, newSeat);
  } else {
    await closeSwap(tx, bookingId);
  }
}

export async function canGiveUp(ctx: Context, tx: Tx, seat: RideBooking): Promise<boolean> {
  return isOnOffer(seat.ride) || (await isKeptWaiting(ctx, tx, seat));
}
