import type { BookingStatus } from '@humraah/contract';
import type { Context } from '../../context';
import { findBooking, updateBooking, type BookingRow } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { lockRide, type RideRow } from '../../dao/ride-dao';
import { Refusal } from '../../refusal/refusal';
import { emitTripStatus } from '../notifications/notify';
import { notifyMatchingAlerts } from './notify-alerts';
import { reportOpening } from './report-opening';
import { moveRide, withSeatsLeft } from './ride-status';

const MOVES: Record<BookingStatus, BookingStatus[]> = {
  // It stays requested while its card is being charged.
  requested: ['requested', 'confirmed', 'rejected', 'cancelled'],
  confirmed: ['completed', 'cancelled'],
  rejected: [],
  cancelled: [],
  // Its passenger may yet say that they did not ride.
  completed: ['cancelled'],
};

/**
 * This pairs a booking with its ride. Both are read under the ride's lock before they are changed.
 */
export interface RideBooking {
  ride: RideRow;
  booking: BookingRow;
}

export async function lockBooking(tx: Tx, bookingId: string): Promise<RideBooking> {
  const rideId = (await findBooking(tx, bookingId))?.rideId;
  const ride = rideId && (await lockRide(tx, rideId));
  // The booking is read again, since it may have changed while we waited for the lock.
  const booking = ride && (await findBooking(tx, bookingId));
  if (!ride || !booking) throw new Refusal('not_found');
  return { ride, booking };
}

export async function lockBookingAs(
  tx: Tx,
  side: 'host' | 'passenger',
  userId: string,
  bookingId: string,
): Promise<RideBooking> {
  const rideBooking = await lockBooking(tx, bookingId);
  const sides = { host: rideBooking.ride.hostId, passenger: rideBooking.booking.passengerId };
  if (!Object.values(sides).includes(userId)) throw new Refusal('not_found');
  if (sides[side] !== userId) throw new Refusal(`${side}_only`);
  return rideBooking;
}

type BookingChanges = Pick<BookingRow, 'status'> &
  Partial<
    Pick<
      BookingRow,
      'reason' | 'isCharging' | 'expiresAt' | 'verdict' | 'strandedPlace' | 'commissionPercent'
    >
  >;

/**
 * Changes a booking's state, takes or frees its seats to match, and returns both new rows. Seats
 * are counted from the ride that is passed in, so give the next change the ride that this one
 * returns.
 */
export async function moveBooking(
  ctx: Context,
  tx: Tx,
  before: RideBooking,
  changes: BookingChanges,
): Promise<RideBooking> {
  const { status } = changes;
  if (!MOVES[before.booking.status].includes(status)) throw new Refusal('booking_closed');

  const isLive = status === 'requested' || status === 'confirmed';
  const endedAt = isLive ? null : (before.booking.endedAt ?? ctx.clock.now());
  const booking = { ...before.booking, isCharging: false, expiresAt: null, endedAt, ...changes };
  await updateBooking(tx, booking);

  let { ride } = before;
  const seatsLeft = ride.seatsLeft + seatsHeld(before.booking) - seatsHeld(booking);
  if (seatsLeft !== ride.seatsLeft) {
    ride = await moveRide(ctx, tx, ride, withSeatsLeft(ride, seatsLeft));
    await notifyMatchingAlerts(ctx, tx, ride, before.ride.seatsLeft);
    if (seatsLeft > before.ride.seatsLeft) await reportOpening(ctx, tx, ride);
  }
  emitTripStatus(ctx, tx, [booking.passengerId, ride.hostId], {
    kind: 'booking',
    id: booking.id,
    status,
  });
  return { ride, booking };
}

function seatsHeld({ status, isCharging, seats }: BookingRow): number {
  return isCharging || status === 'confirmed' || status === 'completed' ? seats : 0;
}
