import type { BookingReason, NotificationKind } from '@humraah/contract';
import type { Context } from '../../context';
import type { BookingRow } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { Refusal } from '../../refusal/refusal';
import { refundSeats } from '../money/seats';
import { moveBooking, type RideBooking } from './booking-status';
import { notifyHost, notifyPassenger } from './notify-sides';

interface Ending {
  status: 'rejected' | 'cancelled';
  toPassenger?: NotificationKind;
  toHost?: NotificationKind;
}

const ENDINGS: Record<BookingReason, Ending> = {
  host_rejected: { status: 'rejected', toPassenger: 'booking_rejected' },
  no_seats: { status: 'rejected', toPassenger: 'booking_rejected' },
  ride_started: { status: 'rejected', toPassenger: 'booking_rejected' },
  expired: { status: 'rejected', toPassenger: 'booking_expired', toHost: 'request_expired' },
  payment_failed: { status: 'rejected', toPassenger: 'booking_payment_failed' },
  passenger_cancelled: { status: 'cancelled', toHost: 'passenger_cancelled' },
  // The passenger is notified of their suspension instead.
  staff_cancelled: { status: 'cancelled', toHost: 'passenger_cancelled' },
  host_cancelled: { status: 'cancelled', toPassenger: 'ride_cancelled' },
  ride_not_started: { status: 'cancelled', toPassenger: 'ride_not_started' },
  not_picked_up: { status: 'cancelled', toPassenger: 'not_picked_up' },
  never_came: { status: 'cancelled', toPassenger: 'host_never_came' },
  host_late: { status: 'cancelled', toHost: 'passenger_cancelled' },
  did_not_ride: { status: 'cancelled', toHost: 'passenger_did_not_ride' },
};

/**
 * Ends a booking short of its stop: frees its seats, refunds it, notifies whoever did not end it,
 * and returns the new rows.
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

  const { status, toPassenger, toHost } = ENDINGS[reason];
  const closed = await moveBooking(ctx, tx, rideBooking, { ...findings, status, reason });
  await refundSeats(ctx, tx, booking.id);
  if (toPassenger) await notifyPassenger(ctx, tx, closed, toPassenger);
  if (toHost) await notifyHost(ctx, tx, closed, toHost);
  return closed;
}
