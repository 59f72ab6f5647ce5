import { canCallOnBooking, canCallOnTaxiTrip, type ReplyOf } from '@humraah/contract';
import type { Context } from '../../context';
import { findBooking } from '../../dao/booking-dao';
import { getUser } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { getOwnTrip, type OwnTrip } from './own-trip';

/** Gives the other side's number for the phone's dialler. No other reply gives it to them. */
export async function startCall(
  ctx: Context,
  userId: string,
  tripRef: string,
): Promise<ReplyOf<'startCall'>> {
  const trip = await getOwnTrip(ctx.db, userId, tripRef);
  if (!trip.otherUserId || !(await areCallsOpen(ctx, trip))) throw new Refusal('calls_closed');

  const { name, phone, allowsCalls } = await getUser(ctx.db, trip.otherUserId);
  if (!allowsCalls || !phone) throw new Refusal('calls_not_allowed');
  return { name, phone };
}

async function areCallsOpen(ctx: Context, trip: OwnTrip): Promise<boolean> {
  if (trip.kind === 'taxi') return canCallOnTaxiTrip(trip);
  const booking = await findBooking(ctx.db, trip.id);
  if (!booking) return false;
  return canCallOnBooking(
    { status: booking.status, boardAt: booking.match.boardAt },
    ctx.clock.now(),
  );
}
