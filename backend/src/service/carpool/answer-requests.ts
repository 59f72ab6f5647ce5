import {
  MAX_REQUESTS_AT_ONCE,
  type Booking,
  type Page,
  type ParsedInputOf,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { listOpenRequests, lockRidesOfBookings } from '../../dao/seat-request-dao';
import { onePage } from '../requests/paging';
import { lockBookingAs, type RideBooking } from './booking-status';
import { closeBooking } from './close-booking';
import { chargeAndConfirm } from './confirm-booking';
import { getBooking, loadBookingView } from './get-bookings';

type Answers = ParsedInputOf<'answerSeatRequests'>;

export async function listSeatRequests(ctx: Context, hostId: string): Promise<Page<Booking>> {
  const requests = await listOpenRequests(ctx.db, { hostId }, MAX_REQUESTS_AT_ONCE);
  return onePage(requests.map(await loadBookingView(ctx, requests, hostId)));
}

export async function answerSeatRequests(
  ctx: Context,
  hostId: string,
  answers: Answers,
): Promise<Page<Booking>> {
  await ctx.db.transaction((tx) => answerTogether(ctx, tx, hostId, answers));

  const bookings: Booking[] = [];
  for (const id of new Set(answers.ids)) bookings.push(await getBooking(ctx, hostId, id));
  return onePage(bookings);
}

/**
 * Answers requests in the order given, which decides the ones that a short wallet pays for. A request
 * that has closed or no longer fits is passed over, so that one day cannot hold up the rest.
 */
export async function answerTogether(
  ctx: Context,
  tx: Tx,
  hostId: string,
  { ids, answer }: Answers,
): Promise<void> {
  await lockRidesOfBookings(tx, hostId, ids);
  for (const id of ids) {
    const request = await lockBookingAs(tx, 'host', hostId, id);
    if (!awaitsAnswer(request, ctx.clock.now())) continue;
    if (answer === 'reject') await closeBooking(ctx, tx, request, 'host_rejected');
    else if (request.booking.seats <= request.ride.seatsLeft)
      await chargeAndConfirm(ctx, tx, request);
  }
}

function awaitsAnswer({ booking: { expiresAt, isCharging } }: RideBooking, now: Date): boolean {
  return expiresAt !== null && expiresAt > now && !isCharging;
}
