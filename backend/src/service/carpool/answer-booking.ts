import type { Booking } from '@humraah/contract';
import type { Context } from '../../context';
import { claimLapsedRequest } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { Refusal } from '../../refusal/refusal';
import type { Deadline } from '../../sweep/deadline';
import { lockBooking, lockBookingAs } from './booking-status';
import { closeBooking } from './close-booking';
import { chargeAndConfirm } from './confirm-booking';
import { getBooking } from './get-bookings';

export async function acceptBooking(ctx: Context, hostId: string, id: string): Promise<Booking> {
  await ctx.db.transaction(async (tx) => {
    const rideBooking = await lockBookingAs(tx, 'host', hostId, id);
    const { status, isCharging, expiresAt } = rideBooking.booking;
    if (status === 'confirmed' || isCharging) return;
    if (!expiresAt || expiresAt <= ctx.clock.now()) throw new Refusal('booking_closed');
    await chargeAndConfirm(ctx, tx, rideBooking);
  });
  return getBooking(ctx, hostId, id);
}

export async function rejectBooking(ctx: Context, hostId: string, id: string): Promise<Booking> {
  await ctx.db.transaction(async (tx) => {
    await closeBooking(ctx, tx, await lockBookingAs(tx, 'host', hostId, id), 'host_rejected');
  });
  return getBooking(ctx, hostId, id);
}

/** Closes a request that the host, or the passenger's bank, did not answer in time. */
export const requestExpiry: Deadline = {
  name: 'seat request',
  claim: claimLapsedRequest,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const rideBooking = await lockBooking(tx, id);
    await closeBooking(
      ctx,
      tx,
      rideBooking,
      rideBooking.booking.isCharging ? 'payment_failed' : 'expired',
    );
  },
};
