import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import { listLiveBookings } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { lockRideOfCharge, type RideRow } from '../../dao/ride-dao';
import { Refusal } from '../../refusal/refusal';
import { chargeSeats, type SeatBill, type SeatChargeListener } from '../money/seats';
import { lockBooking, moveBooking, type RideBooking } from './booking-status';
import { closeBooking } from './close-booking';
import { notifyHost, notifyPassenger } from './notify-sides';

/** Charges a request and confirms it. A card answers later, and the seats are held until then. */
export async function chargeAndConfirm(
  ctx: Context,
  tx: Tx,
  request: RideBooking,
): Promise<RideBooking> {
  if (request.booking.seats > request.ride.seatsLeft) throw new Refusal('not_enough_seats');
  const outcome = await chargeSeats(ctx, tx, toSeatBill(request), bookingCharges);
  if (outcome !== 'charging') return settleBooking(ctx, tx, request, outcome === 'settled');

  const expiresAt = addSeconds(ctx.clock.now(), ctx.rules.carpool.seatHoldS);
  return moveBooking(ctx, tx, request, { status: 'requested', isCharging: true, expiresAt });
}

export const bookingCharges: SeatChargeListener = {
  lockFirst: lockRideOfCharge,
  onOutcome: applyCardOutcome,
};

async function applyCardOutcome(
  ctx: Context,
  tx: Tx,
  bookingId: string,
  isPaid: boolean,
): Promise<void> {
  const settled = await settleBooking(ctx, tx, await lockBooking(tx, bookingId), isPaid);
  // The host is notified too, since a card can answer minutes after they accepted the request.
  if (!settled.ride.instantBook) {
    await notifyHost(ctx, tx, settled, isPaid ? 'seat_booked' : 'passenger_payment_failed');
  }
}

export function toSeatBill({ ride, booking }: RideBooking): SeatBill {
  const { id, passengerId, amountPaise, paymentMethod, cardId } = booking;
  return {
    bookingId: id,
    passengerId,
    hostId: ride.hostId,
    amountPaise,
    choice: { paymentMethod, cardId },
  };
}

async function settleBooking(
  ctx: Context,
  tx: Tx,
  request: RideBooking,
  isPaid: boolean,
): Promise<RideBooking> {
  if (!isPaid) return closeBooking(ctx, tx, request, 'payment_failed');

  const confirmed = await moveBooking(ctx, tx, request, { status: 'confirmed' });
  await notifyPassenger(ctx, tx, confirmed, 'booking_confirmed');
  if (confirmed.ride.instantBook) await notifyHost(ctx, tx, confirmed, 'seat_booked');
  await rejectRequestsThatNoLongerFit(ctx, tx, confirmed.ride);
  return confirmed;
}

export async function rejectRequestsThatNoLongerFit(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
): Promise<void> {
  const requests = (await listLiveBookings(tx, ride.id)).filter(
    ({ status }) => status === 'requested',
  );
  // Seats that are only held for a card may yet come back.
  const heldSeats = requests.reduce(
    (sum, { isCharging, seats }) => sum + (isCharging ? seats : 0),
    0,
  );
  for (const booking of requests) {
    if (booking.seats > ride.seatsLeft + heldSeats)
      await closeBooking(ctx, tx, { ride, booking }, 'no_seats');
  }
}
