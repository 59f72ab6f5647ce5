import type { Commute, MatchedRide, Page, ParsedInputOf } from '@humraah/contract';
import type { Context } from '../../../context';
import { lockRide } from '../../../dao/ride-dao';
import { findTaxiTrip } from '../../../dao/taxi-trip-dao';
import { Refusal } from '../../../refusal/refusal';
import { toMatchedRides } from '../../carpool/matched-ride-view';
import { changeLeg, getOwnLeg, lockOpenLegsTrip } from '../../commutes/change-leg';
import { listLegSeatChoices } from '../../commutes/choose-seat';
import { bookSeatForLeg, cancelHeldTrip } from '../../commutes/leg-trips';
import { reviewAfterCommit } from '../../commutes/review-leg';
import { onePage } from '../../requests/paging';
import { listSeatsForTaxi } from './find-seats';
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

/** A refusal of the new seat keeps the old one, and a taxi is kept until the new seat is confirmed. */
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

  const choices = await listLegSeatChoices(ctx, seen);
  const commute = await changeLeg(ctx, seen, async (tx, locked) => {
    await lockRide(tx, seat.rideId);
    const held = await lockOpenLegsTrip(tx, locked);
    if (held.seat?.ride.id === seat.rideId && !held.seat.booking.endedAt) return;
    if (!choices.some(({ ride }) => ride.id === seat.rideId)) throw new Refusal('leg_seat_gone');
    await cancelHeldTrip(ctx, tx, held);
    await bookSeatForLeg(ctx, tx, locked, { ...seat, isAutomatic: false });
  });
  const swapped = commute.legs.find((leg) => leg.id === id);
  if (swapped?.obstacle === 'card_failed') throw new Refusal('seat_payment_failed');
  return commute;
}
