import {
  distanceM,
  formatRupees,
  isOnOffer,
  type Booking,
  type Place,
  type SeatRequest,
} from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { isEqual } from 'date-fns/isEqual';
import { min } from 'date-fns/min';
import type { Context } from '../../context';
import {
  insertBooking,
  listBlockingBookings,
  listLiveBookingsOfPassenger,
  type BookingRow,
} from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { findRide, lockRide, type RideRow } from '../../dao/ride-dao';
import { isRegular } from '../../dao/seat-request-dao';
import { Refusal } from '../../refusal/refusal';
import { requireFreeToBook } from '../money/dues';
import { checkPaymentChoice } from '../money/payment-choice';
import { awaitSeatCharge } from '../money/seats';
import { createOnce, type IdempotencyKey } from '../requests/create-once';
import { lockUserInGoodStanding } from '../user/standing';
import type { RideBooking } from './booking-status';
import { quoteMini } from './compare-taxi';
import { bookingCharges, chargeAndConfirm } from './confirm-booking';
import { getBooking } from './get-bookings';
import { matchJourney, type JourneyMatch } from './match-journey';
import { nameBoardingPoints } from './name-boarding-points';
import { notifyHost } from './notify-sides';
import { emitRideStatus, refusalForStatus } from './ride-status';

/** An end that has moved by less than this is still the place that the passenger saw. */
const SAME_END_M = 50;

type SeatOrder = SeatRequest &
  Pick<BookingRow, 'rideId' | 'passengerId' | 'isAutomatic' | 'replacesBookingId'>;

export async function bookSeats(
  ctx: Context,
  passengerId: string,
  { id: rideId, ...request }: SeatRequest & { id: string },
  key?: IdempotencyKey,
): Promise<Booking> {
  // The taxi is routed first, because routing is too slow to do under the ride's lock.
  const unlocked = await findRide(ctx.db, rideId);
  const boardAt = unlocked && matchJourney(ctx.rules, unlocked, request)?.boardAt;
  const taxiFareAt = await quoteMini(ctx, request, boardAt);

  const bookingId = await createOnce(ctx, key, async (tx) => {
    const order = { ...request, rideId, passengerId, isAutomatic: false };
    return (await createBooking(ctx, tx, order, taxiFareAt)).booking.id;
  });

  if (request.paymentMethod === 'card') await awaitSeatCharge(ctx, bookingId, bookingCharges);
  const booking = await getBooking(ctx, passengerId, bookingId);
  if (booking.reason === 'payment_failed') throw new Refusal('seat_payment_failed');
  return booking;
}

/**
 * Checks and stores a request as part of the caller's transaction. It is confirmed at once if the ride
 * is instant-book, or the passenger is one of the host's regulars.
 */
export async function createBooking(
  ctx: Context,
  tx: Tx,
  order: SeatOrder,
  taxiFareAt: (at: string) => number,
): Promise<RideBooking> {
  const ride = await lockRide(tx, order.rideId);
  if (!ride) throw new Refusal('not_found');
  await checkMayBook(ctx, tx, ride, order.passengerId);

  let created = { ride, booking: await storeRequest(ctx, tx, ride, order, taxiFareAt) };
  if (ride.instantBook) {
    created = await chargeAndConfirm(ctx, tx, created);
  } else if (await isRegular(tx, ride.hostId, order.passengerId)) {
    created = await chargeAndConfirm(ctx, tx, created);
    if (created.booking.status === 'confirmed') await notifyHost(ctx, tx, created, 'seat_booked');
  } else {
    await notifyHost(ctx, tx, created, 'seat_requested');
  }
  emitRideStatus(ctx, tx, created.ride, [order.passengerId]);
  return created;
}

async function checkMayBook(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  passengerId: string,
): Promise<void> {
  const passenger = await lockUserInGoodStanding(tx, passengerId);
  if (ride.hostId === passengerId) throw new Refusal('own_ride');
  if (ride.womenOnly && !passenger.isWoman) throw new Refusal('women_only');
  if (!isOnOffer(ride)) throw refusalForStatus(ride);
  if (ride.departAt <= ctx.clock.now()) throw new Refusal('ride_has_left');
  if (ride.verifiedOnly && !passenger.idVerified) throw new Refusal('id_needed');

  const own = (await listBlockingBookings(tx, passengerId)).find(
    ({ rideId }) => rideId === ride.id,
  );
  if (own) throw new Refusal(own.status === 'rejected' ? 'already_rejected' : 'already_booked');
  await requireFreeToBook(ctx, tx, passengerId);
}

/**
 * Refuses a booking that overlaps another of the locked passenger's. A request counts too, since
 * its host can accept it at any moment.
 */
async function requireFreeTime(tx: Tx, order: SeatOrder, wanted: JourneyMatch): Promise<void> {
  const bookings = await listLiveBookingsOfPassenger(tx, order.passengerId);
  const kept = bookings.filter(({ id }) => id !== order.replacesBookingId);
  const clash = kept.find(({ match }) =>
    areIntervalsOverlapping(
      { start: match.boardAt, end: match.dropAt },
      { start: wanted.boardAt, end: wanted.dropAt },
    ),
  );
  if (clash) throw new Refusal('seats_overlap', { place: clash.dropStop.label });
}

/** Refuses a booking if the host has moved its ends or its time since the passenger saw them. */
function requireAsSeen(request: SeatRequest, match: JourneyMatch, dropStop: Place): void {
  const { boardingPoint, boardAt } = match;
  const seen = request.expectedEnds ?? { boardingPoint, dropStop };
  const movedM = Math.max(
    distanceM(seen.boardingPoint, boardingPoint),
    distanceM(seen.dropStop, dropStop),
  );
  if (movedM > SAME_END_M) throw new Refusal('route_changed');
  if (!isEqual(boardAt, request.expectedBoardAt ?? boardAt)) throw new Refusal('time_changed');
}

async function storeRequest(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  request: SeatOrder,
  taxiFareAt: (at: string) => number,
): Promise<BookingRow> {
  const { passengerId, seats, origin, destination } = request;
  if (seats > ride.seatsLeft) throw new Refusal('not_enough_seats');

  const match = matchJourney(ctx.rules, ride, request);
  const dropStop = match && ride.stops[match.dropIdx];
  if (!match || !dropStop) throw new Refusal('not_on_the_way');
  requireAsSeen(request, match, dropStop);
  await requireFreeTime(tx, request, match);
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
    isAutomatic: request.isAutomatic,
    replacesBookingId: request.replacesBookingId,
    seats,
    journey: { origin, destination },
    match: { ...namedMatch, taxiFarePaise: taxiFareAt(match.boardAt) },
    dropStop,
    amountPaise,
    commissionPercent: ctx.rules.carpool.commissionPercent,
    createdAt: now,
    expiresAt: min([addSeconds(now, ctx.rules.carpool.requestExpiryS), ride.departAt]),
  });
}
