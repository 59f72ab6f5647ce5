import type { LiveSeatVerdict, Page } from '@humraah/contract';
import type { Context } from '../../context';
import { listLiveBookings } from '../../dao/booking-dao';
import { findRide } from '../../dao/ride-dao';
import { Refusal } from '../../refusal/refusal';
import { onePage } from '../requests/paging';
import { hasComeBy, judgeBooking } from './judge-booking';
import { bookedMatchOf, loadRideTrace } from './ride-trace';

/**
 * Lists how each live booking would be judged if the ride ended now. A passenger gets only their
 * own.
 */
export async function listSeatVerdicts(
  ctx: Context,
  viewerId: string,
  rideId: string,
): Promise<Page<LiveSeatVerdict>> {
  const [ride, bookings] = await Promise.all([
    findRide(ctx.db, rideId),
    listLiveBookings(ctx.db, rideId),
  ]);
  if (!ride) throw new Refusal('not_found');
  const visible = bookings.filter(({ passengerId }) =>
    [ride.hostId, passengerId].includes(viewerId),
  );
  if (visible.length === 0) return onePage([]);

  const trace = await loadRideTrace(ctx.db, ride, ctx.clock.now());
  return onePage(
    visible.map((booking) => {
      const match = bookedMatchOf({ ride, booking });
      return {
        bookingId: booking.id,
        verdict: judgeBooking(ctx.rules, match, trace),
        hasComeBy: hasComeBy(match, trace),
      };
    }),
  );
}
