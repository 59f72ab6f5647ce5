import { wasEndedByPassenger, type BookingReason, type NotificationKind } from '@humraah/contract';
import type { Context } from '../../context';
import type { BookingRow } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { Refusal } from '../../refusal/refusal';
import { refundSeats } from '../money/seats';
import { moveBooking, notifyHost, notifyPassenger, type RideBooking } from './booking-status';

const ENDINGS: Record<
  BookingReason,
  { status: 'rejected' | 'cancelled'; notification: NotificationKind }
> = {
  host_rejected: { status: 'rejected', notification: 'booking_rejected' },
  no_seats: { status: 'rejected', notification: 'booking_rejected' },
  ride_started: { status: 'rejected', notification: 'booking_rejected' },
  expired: { status: 'rejected', notification: 'booking_expired' },
  payment_failed: { status: 'rejected', notification: 'booking_payment_failed' },
  passenger_cancelled: { status: 'cancelled', notification: 'passenger_cancelled' },
  host_cancelled: { status: 'cancelled', notification: 'ride_cancelled' },
  ride_not_started: { status: 'cancelled', notification: 'ride_not_started' },
  not_picked_up: { status: 'cancelled', notification: 'not_picked_up' },
  never_came: { status: 'cancelled', notification: 'host_never_came' },
  host_late: { status: 'cancelled', notification: 'passenger_cancelled' },
  did_not_ride: { status: 'cancelled', notification: 'passenger_did_not_ride' },
};

/**
 * Ends a booking short of its stop: frees its seats, refunds it, notifies the other side, and
 * returns the new rows.
 */
export async function closeBooking(
  ctx: Context,
  tx: Tx,
  rideBooking: RideBooking,
  reason: BookingReason,
  findings: Partial<Pick<BookingRow, 'verdict' | 'strandedPlace'>> = {},
): Promise<RideBooking> {
  const { booking } = rideBooking;
  // A phone that lost the reply asks again, and then nothing is left to do.
  if (booking.reason === reason) return rideBooking;
  if (booking.endedAt && reason !== 'did_not_ride') throw new Refusal('booking_closed');

  const { status, notification } = ENDINGS[reason];
  const closed = await moveBooking(ctx, tx, rideBooking, { ...findings, status, reason });
  await refundSeats(ctx, tx, booking.id);
  const notifyOtherSide = wasEndedByPassenger(reason) ? notifyHost : notifyPassenger;
  await notifyOtherSide(ctx, tx, closed, notification);
  return closed;
}
