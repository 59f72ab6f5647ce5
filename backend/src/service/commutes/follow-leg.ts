import { fallbackAt, hostLateAt, isOnOffer } from '@humraah/contract';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import type { Context } from '../../context';
import { findBooking } from '../../dao/booking-dao';
import { listRideHistories } from '../../dao/leg-choice-dao';
import { isTaxiOfAnotherLeg } from '../../dao/leg-trip-dao';
import { findRide } from '../../dao/ride-dao';
import { findTaxiTrip } from '../../dao/taxi-trip-dao';
import { lockBooking, type RideBooking } from '../carpool/booking-status';
import { isKeptWaiting } from '../carpool/cancel-booking';
import { isDisliked } from './choose-seat';
import { endLegTrip } from './end-leg-trip';
import { notifyOfTaxi } from './fall-back';
import { judgeEndedSeat, judgeEndedTaxi } from './judge-leg';
import {
  ifUnchanged,
  LegChanged,
  moveLeg,
  moveLegIfUnchanged,
  type LegOfCommute,
} from './leg-status';
import { closesAt } from './leg-times';
import { cancelHeldTrip, holdTaxi } from './leg-trips';
import { isTaxiMoved, readOwnPlans, releaseTaxi, swapTaxiForOwnSeat } from './own-trips';

/** A request that the passenger made by hand gets this long for an answer, however late it is. */
const OWN_REQUEST_MINUTES = 15;
/** The question about a late host is withdrawn within this long of the car's arrival. */
const LATE_HOST_CHECK_MINUTES = 1;

export async function followTaxi(ctx: Context, seen: LegOfCommute, tripId: string): Promise<void> {
  const trip = await findTaxiTrip(ctx.db, tripId);
  if (!trip) throw new Error(`Taxi trip ${tripId} of a leg is missing`);
  const nextId = trip.rebookedAsId;
  // A search that keeps going does so as a new trip, which is still this leg's taxi unless a leg of
  // another commute has taken it first.
  if (nextId && !(await isTaxiOfAnotherLeg(ctx.db, nextId, seen.leg.id))) {
    return ifUnchanged(ctx, seen, (tx) => holdTaxi(ctx, tx, seen, nextId));
  }
  if (trip.endedAt) return endLegTrip(ctx, seen, judgeEndedTaxi(trip));
  if (isTaxiMoved(ctx.rules, trip, seen.leg)) return releaseTaxi(ctx, seen, tripId);

  await swapTaxiForOwnSeat(ctx, seen, trip);
  await keepUntil(ctx, seen, null);
}

export async function followSeat(
  ctx: Context,
  seen: LegOfCommute,
  bookingId: string,
): Promise<void> {
  const booking = await findBooking(ctx.db, bookingId);
  const ride = booking && (await findRide(ctx.db, booking.rideId));
  if (!booking || !ride) throw new Error(`Booking ${bookingId} of a leg is missing`);
  if (booking.endedAt)
    return endLegTrip(ctx, seen, judgeEndedSeat(ctx.rules, booking, booking.endedAt));

  const seat = { ride, booking };
  if (await hasLostFavour(ctx, seen, seat)) return withdraw(ctx, seen, seat);
  if (booking.status === 'confirmed') return watchForLateHost(ctx, seen, seat);
  // The card's answer, or the end of the hold on the seat, wakes the leg.
  if (booking.isCharging) return keepUntil(ctx, seen, null);
  if (booking.isAutomatic && (await readOwnPlans(ctx, seen)).sameJourney)
    return withdraw(ctx, seen, seat);

  const answerFrom = addMinutes(booking.createdAt, booking.isAutomatic ? 0 : OWN_REQUEST_MINUTES);
  const withdrawAt = max([fallbackAt(ctx.rules, seen.leg), answerFrom]);
  return ctx.clock.now() < withdrawAt
    ? keepUntil(ctx, seen, withdrawAt)
    : withdraw(ctx, seen, seat);
}

/** Tells whether the passenger has rated this host badly since the seat was taken for them. */
async function hasLostFavour(
  ctx: Context,
  { leg }: LegOfCommute,
  { ride, booking }: RideBooking,
): Promise<boolean> {
  const isReplaceable = isOnOffer(ride) && ctx.clock.now() < fallbackAt(ctx.rules, leg);
  if (!booking.isAutomatic || !isReplaceable) return false;
  return (await listRideHistories(ctx.db, booking.passengerId, [ride.id])).some(isDisliked);
}

function withdraw(ctx: Context, seen: LegOfCommute, { booking }: RideBooking): Promise<void> {
  return ifUnchanged(ctx, seen, async (tx) => {
    const seat = await lockBooking(tx, booking.id);
    // The host may have answered at this very moment.
    const { status, isCharging } = seat.booking;
    if (status !== booking.status || isCharging !== booking.isCharging) throw new LegChanged();
    await cancelHeldTrip(ctx, tx, { seat });
    await moveLeg(ctx, tx, seen, { status: 'looking', reviewAt: ctx.clock.now() });
  });
}

/** The seat is kept while the passenger is asked, because the car may be just around the corner. */
async function watchForLateHost(
  ctx: Context,
  seen: LegOfCommute,
  seat: RideBooking,
): Promise<void> {
  const now = ctx.clock.now();
  const lateAt = hostLateAt(ctx.rules, seat.booking.match);
  if (now < lateAt) return keepUntil(ctx, seen, lateAt);
  if (now >= closesAt(seen.leg) || !(await isKeptWaiting(ctx, ctx.db, seat)))
    return keepUntil(ctx, seen, null);

  await ifUnchanged(ctx, seen, async (tx) => {
    const reviewAt = addMinutes(now, LATE_HOST_CHECK_MINUTES);
    await moveLeg(ctx, tx, seen, { ...seen.leg, question: 'host_late', reviewAt });
    if (!seen.leg.question) await notifyOfTaxi(ctx, tx, seen, 'commute_host_late');
  });
}

function keepUntil(ctx: Context, seen: LegOfCommute, reviewAt: Date | null): Promise<void> {
  return moveLegIfUnchanged(ctx, seen, { ...seen.leg, question: null, reviewAt });
}
