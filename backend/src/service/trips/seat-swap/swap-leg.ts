import type { Commute, MatchedRide, Page, ParsedInputOf } from '@humraah/contract';
import type { Context } from '../../../context';
import { findBooking } from '../../../dao/booking-dao';
import type { Tx } from '../../../dao/db';
import { lockRide } from '../../../dao/ride-dao';
import { findTaxiTrip } from '../../../dao/taxi-trip-dao';
import { Refusal } from '../../../refusal/refusal';
import { toMatchedRides } from '../../carpool/matched-ride-view';
import { changeLeg, getOwnLeg, lockOpenLegsTrip, withLockedLeg } from '../../commutes/change-leg';
import { isConfirmedAtOnce, listLegSeatChoices, type SeatChoice } from '../../commutes/choose-seat';
import type { LegOfCommute } from '../../commutes/leg-status';
import {
  cancelHeldTrip,
  cancelReplacement,
  createLegBooking,
  findReplacement,
  holdSeat,
} from '../../commutes/leg-trips';
import { reviewAfterCommit } from '../../commutes/review-leg';
import { onePage } from '../../requests/paging';
import { listSeatsForTaxi } from './find-seats';
import { canGiveUp, settleSwapByCard } from './swap-by-card';
import { swapTaxiForSeat } from './swap-taxi';

const SEATS_SHOWN = 10;

/** Seats above the commute's price are listed too, since the passenger chooses among them by hand. */
export async function listLegSeats(
  ctx: Context,
  userId: string,
  id: string,
): Promise<Page<MatchedRide>> {
  const seen = await getOwnLeg(ctx, userId, id);
  const taxi = seen.leg.taxiTripId && (await findTaxiTrip(ctx.db, seen.leg.taxiTripId));
  const choices = taxi ? await listSeatsForTaxi(ctx, taxi) : await listLegSeatChoices(ctx, seen);
  const rides = await toMatchedRides(ctx, choices.slice(0, SEATS_SHOWN), userId, seen.leg);
  const needsUpi = seen.commute.paymentMethod === 'upi';
  return onePage(
    rides.filter(({ ownBooking, acceptsUpi }) => !ownBooking && (acceptsUpi || !needsUpi)),
  );
}

/** A refusal or a declined card keeps the old seat, and a taxi is kept until the new seat is confirmed. */
export async function swapLegSeat(
  ctx: Context,
  userId: string,
  { id, ...seat }: ParsedInputOf<'swapLegSeat'>,
): Promise<Commute> {
  const seen = await getOwnLeg(ctx, userId, id);
  if (seen.leg.taxiTripId) {
    await swapTaxiForSeat(ctx, userId, { ...seat, id: seen.leg.taxiTripId });
    return changeLeg(ctx, seen, (tx) => reviewAfterCommit(ctx, tx, [id]));
  }

  const choice = (await listLegSeatChoices(ctx, seen)).find(({ ride }) => ride.id === seat.rideId);
  const bookingId = await withLockedLeg(ctx, seen, (tx, locked) =>
    bookNewSeat(ctx, tx, locked, seat, choice),
  );
  if ((await findBooking(ctx.db, bookingId))?.reason === 'payment_failed') {
    throw new Refusal('seat_payment_failed');
  }
  return changeLeg(ctx, seen, (tx) => settleSwapByCard(ctx, tx, bookingId));
}

/** Returns the id of the booking on the chosen ride. A repeated call returns the same one. */
async function bookNewSeat(
  ctx: Context,
  tx: Tx,
  locked: LegOfCommute,
  seat: Omit<ParsedInputOf<'swapLegSeat'>, 'id'>,
  choice: SeatChoice | undefined,
): Promise<string> {
  const { userId, paymentMethod } = locked.commute;
  await lockRide(tx, seat.rideId);
  const held = await lockOpenLegsTrip(tx, locked);
  const oldSeat = held.seat?.booking.endedAt ? undefined : held.seat;
  if (oldSeat?.ride.id === seat.rideId) return oldSeat.booking.id;
  const replacement = held.seat && (await findReplacement(tx, userId, held.seat.booking.id));
  if (replacement?.rideId === seat.rideId) return replacement.id;
  if (!choice) throw new Refusal('leg_seat_gone');

  const order = { ...seat, isAutomatic: false };
  // A card answers only after the commit, when the old seat could no longer be given back.
  const isChargedNow = paymentMethod === 'card' && isConfirmedAtOnce(choice);
  if (isChargedNow && oldSeat && (await canGiveUp(ctx, tx, oldSeat))) {
    const replacesBookingId = oldSeat.booking.id;
    await cancelReplacement(ctx, tx, userId, replacesBookingId);
    return createLegBooking(ctx, tx, locked, { ...order, replacesBookingId });
  }

  await cancelHeldTrip(ctx, tx, held);
  const bookingId = await createLegBooking(ctx, tx, locked, order);
  await holdSeat(ctx, tx, locked, bookingId);
  return bookingId;
}
