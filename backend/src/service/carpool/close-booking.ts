import type { BookingReason, NotificationKind } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { refundSeats } from '../money/seats';
import { moveBooking, tellHost, tellPassenger, type Seat } from './booking-status';

const ENDINGS: Record<BookingReason, { status: 'rejected' | 'cancelled'; news: NotificationKind }> =
  {
    host_rejected: { status: 'rejected', news: 'booking_rejected' },
    no_seats: { status: 'rejected', news: 'booking_rejected' },
    ride_started: { status: 'rejected', news: 'booking_rejected' },
    expired: { status: 'rejected', news: 'booking_expired' },
    payment_failed: { status: 'rejected', news: 'booking_payment_failed' },
    passenger_cancelled: { status: 'cancelled', news: 'passenger_cancelled' },
    host_cancelled: { status: 'cancelled', news: 'ride_cancelled' },
    ride_not_started: { status: 'cancelled', news: 'ride_not_started' },
    not_picked_up: { status: 'cancelled', news: 'not_picked_up' },
  };

/** Every way that a booking ends short of its stop: seats back, money back, the other side told. */
export async function closeBooking(
  ctx: Context,
  tx: Tx,
  seat: Seat,
  reason: BookingReason,
): Promise<void> {
  // Asked again after a lost reply, it has nothing left to do.
  if (seat.booking.reason === reason) return;

  const { status, news } = ENDINGS[reason];
  await moveBooking(ctx, tx, seat, { status, reason });
  await refundSeats(ctx, tx, seat.booking.id);
  const tell = reason === 'passenger_cancelled' ? tellHost : tellPassenger;
  await tell(ctx, tx, seat, news);
}
