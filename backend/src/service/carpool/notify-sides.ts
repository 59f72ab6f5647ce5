import type { NotificationKind } from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Context } from '../../context';
import type { BookingRow } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { countCardFailures, listOpenRequests } from '../../dao/seat-request-dao';
import { notify } from '../notifications/notify';
import type { RideBooking } from './booking-status';

const CANCELLATIONS: NotificationKind[] = ['ride_cancelled', 'ride_not_started'];
/** A cancellation is also texted if the ride was to leave within this time. */
const TEXTED_WITHIN_HOURS = 12;

/** A passenger who did not ask for a seat themselves is not waiting for any of these. */
const ANSWERS_TO_A_REQUEST: NotificationKind[] = [
  'booking_confirmed',
  'booking_rejected',
  'booking_expired',
];

/** A commute asks for a week of seats at once, and the host gets each of these once for them all. */
const SENT_ONCE_FOR_A_WEEK: NotificationKind[] = ['seat_requested', 'request_expired'];
/** Requests that are made this close together belong to one such week. */
const ASKED_TOGETHER_MS = 600_000;

export async function notifyPassenger(
  ctx: Context,
  tx: Tx,
  { ride, booking }: RideBooking,
  kind: NotificationKind,
): Promise<void> {
  if (booking.isAutomatic && (await isLeftToSummary(ctx, tx, booking, kind))) return;
  const leavesSoon = ride.departAt <= addHours(ctx.clock.now(), TEXTED_WITHIN_HOURS);
  const isTexted = leavesSoon && CANCELLATIONS.includes(kind);
  await notify(ctx, tx, {
    userId: booking.passengerId,
    aboutUserId: ride.hostId,
    kind,
    values: { place: booking.dropStop.label, at: booking.match.boardAt },
    trip: { kind: 'booking', id: booking.id },
    sms: isTexted ? { kind: 'ride_cancelled', values: { at: booking.match.boardAt } } : undefined,
  });
}

/**
 * Tells whether news of a commute's booking can wait for the evening summary. When a card fails for
 * a whole week of seats, only the first failure is sent at once.
 */
async function isLeftToSummary(
  ctx: Context,
  tx: Tx,
  { passengerId, cardId }: BookingRow,
  kind: NotificationKind,
): Promise<boolean> {
  if (kind !== 'booking_payment_failed') return ANSWERS_TO_A_REQUEST.includes(kind);
  if (!cardId) return true;
  const since = subMilliseconds(ctx.clock.now(), ASKED_TOGETHER_MS);
  return (await countCardFailures(tx, passengerId, cardId, since)) > 1;
}

export async function notifyHost(
  ctx: Context,
  tx: Tx,
  { ride, booking }: RideBooking,
  kind: NotificationKind,
): Promise<void> {
  const isSentOnce = booking.isAutomatic && SENT_ONCE_FOR_A_WEEK.includes(kind);
  if (isSentOnce && (await hasOpenSiblingRequest(tx, { ride, booking }))) return;
  await notify(ctx, tx, {
    userId: ride.hostId,
    aboutUserId: booking.passengerId,
    kind,
    values: { place: booking.dropStop.label, seats: booking.seats },
    trip: { kind: 'ride', id: ride.id },
  });
}

async function hasOpenSiblingRequest(tx: Tx, { ride, booking }: RideBooking): Promise<boolean> {
  const open = await listOpenRequests(tx, {
    hostId: ride.hostId,
    passengerId: booking.passengerId,
  });
  return open.some(
    ({ id, createdAt }) =>
      id !== booking.id &&
      Math.abs(createdAt.getTime() - booking.createdAt.getTime()) <= ASKED_TOGETHER_MS,
  );
}
