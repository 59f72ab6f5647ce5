import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import { listLiveBookings } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import type { RideRow } from '../../dao/ride-dao';
import { Refusal } from '../../refusal/refusal';
import { chargeSeats, type SeatBill } from '../money/seats';
import {
  lockBooking,
  moveBooking,
  notifyHost,
  notifyPassenger,
  type RideBooking,
} from './booking-status';
import { closeBooking } from './close-booking';

/** Charges a request and confirms it. A card answers later, and the seats are held until then. */
export async function chargeAndConfirm(
  ctx: Context,
  tx: Tx,
  rideBooking: RideBooking,
): Promise<void> {
  if (rideBooking.booking.seats > rideBooking.ride.seatsLeft) throw new Refusal('not_enough_seats');

  const outcome = await chargeSeats(ctx, tx, toSeatBill(rideBooking), applyCardOutcome);
  if (outcome === 'charging') {
    const expiresAt = addSeconds(ctx.clock.now(), ctx.rules.carpool.seatHoldS);
    await moveBooking(ctx, tx, rideBooking, { status: 'requested', isCharging: true, expiresAt });
  } else {
    await settleBooking(ctx, tx, rideBooking, outcome === 'settled');
  }
}

export async function applyCardOutcome(
  ctx: Context,
  tx: Tx,
  bookingId: string,
  isPaid: boolean,
): Promise<void> {
  const rideBooking = await lockBooking(tx, bookingId);
  await settleBooking(ctx, tx, rideBooking, isPaid);
  // A card can answer minutes after the host accepted the request and looked away.
  if (!rideBooking.ride.instantBook) {
    await notifyHost(ctx, tx, rideBooking, isPaid ? 'seat_booked' : 'passenger_payment_failed');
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
  rideBooking: RideBooking,
  isPaid: boolean,
): Promise<void> {
  if (!isPaid) return closeBooking(ctx, tx, rideBooking, 'payment_failed');

  await moveBooking(ctx, tx, rideBooking, { status: 'confirmed' });
  await notifyPassenger(ctx, tx, rideBooking, 'booking_confirmed');
  if (rideBooking.ride.instantBook) await notifyHost(ctx, tx, rideBooking, 'seat_booked');
  await rejectRequestsThatNoLongerFit(ctx, tx, rideBooking.ride);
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
