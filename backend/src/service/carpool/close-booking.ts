import { wasEndedByPassenger, type BookingReason, type NotificationKind } from '@humraah/contract';
import type { Context } from '../../context';
import type { BookingRow } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { Refusal } from '../../refusal/refusal';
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
    never_came: { status: 'cancelled', news: 'host_never_came' },
    host_late: { status: 'cancelled', news: 'passenger_cancelled' },
    did_not_ride: { status: 'cancelled', news: 'passenger_did_not_ride' },
  };

/** Every way that a booking ends short of its stop: seats back, money back, the other side told. */
export async function closeBooking(
  ctx: Context,
  tx: Tx,
  seat: Seat,
  reason: BookingReason,
  findings: Partial<Pick<BookingRow, 'verdict' | 'strandedPlace'>> = {},
): Promise<void> {
  // Asked again after a lost reply, it has nothing left to do.
  if (seat.booking.reason === reason) return;
  if (seat.booking.endedAt && reason !== 'did_not_ride') throw new Refusal('booking_closed');

  const { status, news } = ENDINGS[reason];
  await moveBooking(ctx, tx, seat, { ...findings, status, reason });
  await refundSeats(ctx, tx, seat.booking.id);
  const tell = wasEndedByPassenger(reason) ? tellHost : tellPassenger;
  await tell(ctx, tx, seat, news);
}
