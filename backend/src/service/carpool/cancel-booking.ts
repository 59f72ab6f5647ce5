import { hostLateAt, isOnOffer, type Booking } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db, Tx } from '../../dao/db';
import { setLookAt } from '../../dao/trip-watch-dao';
import { Refusal } from '../../refusal/refusal';
import { lockBookingAs, type RideBooking } from './booking-status';
import { closeBooking } from './close-booking';
import { completeCarriedBookings } from './complete-bookings';
import { getBooking } from './get-bookings';
import { hasComeBy } from './judge-booking';
import { refusalForStatus } from './ride-status';
import { bookedMatchOf, loadRideTrace } from './ride-trace';

export async function cancelBooking(
  ctx: Context,
  passengerId: string,
  id: string,
): Promise<Booking> {
  await ctx.db.transaction(async (tx) => {
    await cancelAsPassenger(ctx, tx, await lockBookingAs(tx, 'passenger', passengerId, id));
  });
  return getBooking(ctx, passengerId, id);
}

export async function cancelAsPassenger(
  ctx: Context,
  tx: Tx,
  rideBooking: RideBooking,
): Promise<void> {
  const { ride, booking } = rideBooking;
  if (booking.reason === 'host_cancelled') throw new Refusal('host_cancelled');
  if (booking.reason === 'host_late') return;

  if (booking.endedAt || isOnOffer(ride))
    await closeBooking(ctx, tx, rideBooking, 'passenger_cancelled');
  else if (await isKeptWaiting(ctx, tx, rideBooking))
    await closeBooking(ctx, tx, rideBooking, 'host_late');
  else throw refusalForStatus(ride);
}

/** Tells whether the host is late, and the car has not been seen at the boarding point. */
export async function isKeptWaiting(
  ctx: Context,
  db: Db,
  rideBooking: RideBooking,
): Promise<boolean> {
  const now = ctx.clock.now();
  if (now < hostLateAt(ctx.rules, rideBooking.booking.match)) return false;
  return !hasComeBy(bookedMatchOf(rideBooking), await loadRideTrace(db, rideBooking.ride, now));
}

export async function markNotPickedUp(ctx: Context, hostId: string, id: string): Promise<Booking> {
  await ctx.db.transaction(async (tx) => {
    const rideBooking = await lockBookingAs(tx, 'host', hostId, id);
    if (rideBooking.ride.status !== 'started') throw refusalForStatus(rideBooking.ride);
    if (rideBooking.booking.status === 'completed') return;

    const trace = await loadRideTrace(tx, rideBooking.ride, ctx.clock.now());
    const carriedIds = await completeCarriedBookings(ctx, tx, rideBooking.ride, trace);
    if (!carriedIds.includes(id)) await closeBooking(ctx, tx, rideBooking, 'not_picked_up');
    await setLookAt(tx, rideBooking.ride.id, ctx.clock.now());
  });

  // The refusal comes after the commit, so that it does not undo the completion.
  const booking = await getBooking(ctx, hostId, id);
  if (booking.status === 'completed') throw new Refusal('passenger_was_carried');
  return booking;
}
