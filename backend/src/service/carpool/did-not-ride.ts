import { denialClosesAt, type Booking } from '@humraah/contract';
import { subSeconds } from 'date-fns/subSeconds';
import type { Context } from '../../context';
import { hasDeniedSince, setDeniedAt, type BookingRow } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { Refusal } from '../../refusal/refusal';
import { openCase } from '../cases/open-case';
import { refundReleasedSeats } from '../money/seats';
import { lockExistingUser } from '../user/standing';
import { lockBookingAs } from './booking-status';
import { closeBooking } from './close-booking';
import { getBooking } from './get-bookings';

/**
 * Handles "I didn't ride". The passenger is believed at once if the trace cannot tell, and
 * otherwise staff decide.
 */
export async function reportDidNotRide(
  ctx: Context,
  passengerId: string,
  id: string,
): Promise<Booking> {
  await ctx.db.transaction(async (tx) => {
    const rideBooking = await lockBookingAs(tx, 'passenger', passengerId, id);
    const { booking } = rideBooking;
    if (booking.deniedAt) return;
    if (booking.status !== 'completed') throw new Refusal('booking_not_completed');

    // Without this lock, two denials sent together would each count as the first.
    await lockExistingUser(tx, passengerId);
    if (await isBelieved(ctx, tx, booking)) {
      await closeBooking(ctx, tx, rideBooking, 'did_not_ride');
      await refundReleasedSeats(ctx, tx, id);
    } else {
      await openCase(ctx, tx, {
        trip: { kind: 'booking', id },
        userId: passengerId,
        cause: 'did_not_ride',
        figures: { billedPaise: booking.amountPaise },
      });
    }
    await setDeniedAt(tx, id, ctx.clock.now());
  });
  return getBooking(ctx, passengerId, id);
}

async function isBelieved(
  { clock, rules }: Context,
  tx: Tx,
  booking: BookingRow,
): Promise<boolean> {
  const { verdict, endedAt, passengerId } = booking;
  const now = clock.now();
  if (verdict !== 'unknown' || !endedAt || now >= denialClosesAt(rules, endedAt)) return false;
  return !(await hasDeniedSince(tx, passengerId, subSeconds(now, rules.carpool.oneDenialEveryS)));
}
