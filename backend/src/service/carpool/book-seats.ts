import {
  formatRupees,
  isOnOffer,
  type Booking,
  type RideMatch,
  type SeatRequest,
} from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { isEqual } from 'date-fns/isEqual';
import { min } from 'date-fns/min';
import type { Context } from '../../context';
import {
  insertBooking,
  listLiveBookings,
  listLiveBookingsOfPassenger,
  type BookingRow,
} from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { lockRide, type RideRow } from '../../dao/ride-dao';
import { Refusal } from '../../refusal/refusal';
import { requireFreeToBook } from '../money/dues';
import { checkPaymentChoice } from '../money/payment-choice';
import { awaitSeatCharge } from '../money/seats';
import { createOnce, type IdempotencyKey } from '../requests/create-once';
import { lockUserInGoodStanding } from '../user/standing';
import { notifyHost } from './booking-status';
import { bookingCharges, chargeAndConfirm } from './confirm-booking';
import { getBooking } from './get-bookings';
import { matchJourney } from './match-journey';
import { nameBoardingPoints } from './name-boarding-points';
import { emitRideStatus, refusalForStatus } from './ride-status';

export async function bookSeats(
  ctx: Context,
  passengerId: string,
  { id: rideId, ...request }: SeatRequest & { id: string },
  key?: IdempotencyKey,
): Promise<Booking> {
  const bookingId = await createOnce(ctx, key, async (tx) => {
    let ride = await lockRide(tx, rideId);
    if (!ride) throw new Refusal('not_found');
    await checkMayBook(ctx, tx, ride, passengerId);

    const booking = await storeRequest(ctx, tx, ride, { ...request, passengerId });
    if (ride.instantBook) ride = (await chargeAndConfirm(ctx, tx, { ride, booking })).ride;
    else await notifyHost(ctx, tx, { ride, booking }, 'seat_requested');
    emitRideStatus(ctx, tx, ride, [passengerId]);
    return booking.id;
  });

  if (request.paymentMethod === 'card') await awaitSeatCharge(ctx, bookingId, bookingCharges);
  const booking = await getBooking(ctx, passengerId, bookingId);
  if (booking.reason === 'payment_failed') throw new Refusal('seat_payment_failed');
  return booking;
}

async function checkMayBook(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  passengerId: string,
): Promise<void> {
  const passenger = await lockUserInGoodStanding(tx, passengerId);
  if (ride.hostId === passengerId) throw new Refusal('own_ride');
  if (!isOnOffer(ride)) throw refusalForStatus(ride);
  if (ride.departAt <= ctx.clock.now()) throw new Refusal('ride_has_left');
  if (ride.verifiedOnly && !passenger.idVerified) throw new Refusal('id_needed');

  const bookings = await listLiveBookings(tx, ride.id);
  if (bookings.some((booking) => booking.passengerId === passengerId))
    throw new Refusal('already_booked');
  await requireFreeToBook(ctx, tx, passengerId);
}

/**
 * Refuses a booking that overlaps another of the locked passenger's. A request counts too, since
 * its host can accept it at any moment.
 */
async function requireFreeTime(tx: Tx, passengerId: string, wanted: RideMatch): Promise<void> {
  const clash = (await listLiveBookingsOfPassenger(tx, passengerId)).find(({ match }) =>
    areIntervalsOverlapping(
      { start: match.boardAt, end: match.dropAt },
      { start: wanted.boardAt, end: wanted.dropAt },
    ),
  );
  if (clash) throw new Refusal('seats_overlap', { place: clash.dropStop.label });
}

async function storeRequest(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  request: SeatRequest & { passengerId: string },
): Promise<BookingRow> {
  const { passengerId, seats, origin, destination } = request;
  if (seats > ride.seatsLeft) throw new Refusal('not_enough_seats');

  const match = matchJourney(ctx.rules, ride, request);
  const dropStop = match && ride.stops[match.dropIdx];
  if (!match || !dropStop) throw new Refusal('not_on_the_way');
  if (!isEqual(match.boardAt, request.expectedBoardAt ?? match.boardAt))
    throw new Refusal('time_changed');
  await requireFreeTime(tx, passengerId, match);
  const [namedMatch = match] = await nameBoardingPoints(tx, [match]);

  const amountPaise = seats * ride.pricePerSeatPaise;
  if (amountPaise !== (request.expectedAmountPaise ?? amountPaise)) {
    throw new Refusal('price_changed', { amount: formatRupees(amountPaise) });
  }
  const choice = await checkPaymentChoice(ctx, tx, {
    payerId: passengerId,
    payeeId: ride.hostId,
    amountPaise,
    choice: request,
  });

  const now = ctx.clock.now();
  return insertBooking(tx, {
    ...choice,
    rideId: ride.id,
    passengerId,
    seats,
    journey: { origin, destination },
    match: namedMatch,
    dropStop,
    amountPaise,
    commissionPercent: ctx.rules.carpool.commissionPercent,
    createdAt: now,
    expiresAt: min([addSeconds(now, ctx.rules.carpool.requestExpiryS), ride.departAt]),
  });
}
