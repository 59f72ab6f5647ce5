import { denialClosesAt, hasReachedDrop } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import {
  claimBookingToJudge,
  listLiveBookings,
  setJudgeAt,
  type BookingRow,
} from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import type { RideRow } from '../../dao/ride-dao';
import type { Deadline } from '../../sweep/deadline';
import { releaseSeats, type SeatRelease } from '../money/seats';
import { lockBooking, moveBooking } from './booking-status';
import { judgeBooking, type RideTrace } from './judge-booking';
import { notifyPassenger } from './notify-sides';
import { bookedMatchOf, loadRideTrace } from './ride-trace';

const LOOK_AGAIN_S = 60;

export interface RiddenBooking {
  booking: BookingRow;
  verdict: 'carried' | 'unknown';
}

/**
 * Completes these bookings and pays the host. Where the verdict is unknown, the earning is held
 * while the passenger is asked.
 */
export async function completeBookings(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  ridden: RiddenBooking[],
): Promise<void> {
  const releases: SeatRelease[] = [];
  for (const { booking, verdict } of ridden) {
    const commissionPercent = booking.commissionPercent ?? ctx.rules.carpool.commissionPercent;
    const changes = { status: 'completed', verdict, commissionPercent } as const;
    const completed = await moveBooking(ctx, tx, { ride, booking }, changes);
    await notifyPassenger(ctx, tx, completed, 'ride_completed');
    if (verdict === 'unknown') await notifyPassenger(ctx, tx, completed, 'seat_unconfirmed');

    const holdUntil = verdict === 'unknown' ? denialClosesAt(ctx.rules, ctx.clock.now()) : null;
    releases.push({ bookingId: booking.id, commissionPercent, holdUntil });
  }
  await releaseSeats(ctx, tx, releases);
}

/** Completes the bookings of those who have been brought to their stop, and returns their ids. */
export async function completeCarriedBookings(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  trace: RideTrace,
): Promise<string[]> {
  const carried = (await listLiveBookings(tx, ride.id))
    .filter(
      (booking) => judgeBooking(ctx.rules, bookedMatchOf({ ride, booking }), trace) === 'carried',
    )
    .map((booking): RiddenBooking => ({ booking, verdict: 'carried' }));
  await completeBookings(ctx, tx, ride, carried);
  return carried.map(({ booking }) => booking.id);
}

/** Gives a passenger who gets out on the way their receipt then, and not hours later. */
export const middleStopArrival: Deadline = {
  name: 'middle stop',
  claim: claimBookingToJudge,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const { ride, booking } = await lockBooking(tx, id);
    const now = ctx.clock.now();
    if (!booking.endedAt && !hasReachedDrop(ride, booking.match)) {
      return setJudgeAt(tx, id, addSeconds(now, LOOK_AGAIN_S));
    }
    await setJudgeAt(tx, id, null);
    await completeCarriedBookings(ctx, tx, ride, await loadRideTrace(tx, ride, now));
  },
};
