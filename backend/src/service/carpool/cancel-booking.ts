import { isOnOffer, type Booking } from '@humraah/contract';
import type { Context } from '../../context';
import { Refusal } from '../../refusal/refusal';
import { lockSeatAs } from './booking-status';
import { closeBooking } from './close-booking';
import { getBooking } from './get-bookings';
import { refusalForStatus } from './ride-status';

export async function cancelBooking(
  ctx: Context,
  passengerId: string,
  id: string,
): Promise<Booking> {
  await ctx.db.transaction(async (tx) => {
    const { ride, booking } = await lockSeatAs(tx, 'passenger', passengerId, id);
    if (booking.reason === 'host_cancelled') throw new Refusal('host_cancelled');
    if (!booking.endedAt && !isOnOffer(ride)) throw refusalForStatus(ride);
    await closeBooking(ctx, tx, { ride, booking }, 'passenger_cancelled');
  });
  return getBooking(ctx, passengerId, id);
}

export async function markNotPickedUp(ctx: Context, hostId: string, id: string): Promise<Booking> {
  await ctx.db.transaction(async (tx) => {
    const seat = await lockSeatAs(tx, 'host', hostId, id);
    if (seat.ride.status !== 'started') throw refusalForStatus(seat.ride);
    await closeBooking(ctx, tx, seat, 'not_picked_up');
  });
  return getBooking(ctx, hostId, id);
}
