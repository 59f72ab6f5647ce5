// A passenger may book by hand at any time, so a leg looks at their own trips before it books.
import { distanceM, type Rules } from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import { addSeconds } from 'date-fns/addSeconds';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import type { Context } from '../../context';
import { wakeOpenLegs, type LegRow } from '../../dao/commute-leg-dao';
import { listOwnTrips, unlinkTaxiFromLeg, type OwnTrip } from '../../dao/leg-trip-dao';
import { findOpenSwap, openSwap } from '../../dao/seat-swap-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { lockBooking } from '../carpool/booking-status';
import { dropOffOf, pickupOf } from '../taxi/trip-rules';
import { ifUnchanged, moveLeg, type LegOfCommute } from './leg-status';
import { seatWindow } from './leg-times';
import { holdSeat, holdTaxi } from './leg-trips';

interface OwnPlans {
  /** This seat or taxi makes the leg's journey within an hour of its time. */
  sameJourney?: OwnTrip;
  /** The passenger is going somewhere at the leg's time. */
  isBusy: boolean;
}

/** Waits for a change that a user's legs would not notice, and then has them reviewed. */
export async function wakeLegsAfter<Result>(
  ctx: Context,
  userId: string,
  change: Promise<Result>,
): Promise<Result> {
  const result = await change;
  await wakeOpenLegs(ctx.db, userId, ctx.clock.now());
  return result;
}

export async function readOwnPlans(
  ctx: Context,
  { commute, leg }: LegOfCommute,
): Promise<OwnPlans> {
  const trips = await listOwnTrips(ctx.db, commute, hourEachSide(leg));
  const window = seatWindow(ctx.rules, leg);
  return {
    sameJourney: trips.find(
      (trip) => trip.kind !== 'ride' && !trip.legId && hasSameEnds(ctx.rules, trip, leg),
    ),
    isBusy: trips.some(
      ({ isLive, startsAt, endsAt }) =>
        isLive && areIntervalsOverlapping(window, { start: startsAt, end: endsAt }),
    ),
  };
}

export function adoptOwnTrip(ctx: Context, seen: LegOfCommute, trip: OwnTrip): Promise<void> {
  const hold = trip.kind === 'taxi' ? holdTaxi : holdSeat;
  return ifUnchanged(ctx, seen, (tx) => hold(ctx, tx, seen, trip.id));
}

/**
 * A taxi that the commute booked by itself gives way to a seat that is booked by hand. That makes
 * an ordinary swap, so the taxi is cancelled only once the seat is confirmed.
 */
export async function swapTaxiForOwnSeat(
  ctx: Context,
  seen: LegOfCommute,
  taxi: TaxiTripRow,
): Promise<void> {
  // Only two kinds of taxi collect no dues: a guest's, and one that a commute booked by itself.
  const isAutomatic = !taxi.collectsDues && !taxi.guest;
  if (!isAutomatic || taxi.driverId) return;
  const { sameJourney } = await readOwnPlans(ctx, seen);
  if (sameJourney?.kind !== 'booking') return;

  await ifUnchanged(ctx, seen, async (tx) => {
    const { booking } = await lockBooking(tx, sameJourney.id);
    if (booking.endedAt || booking.replacesTripId || (await findOpenSwap(tx, taxi.id))) return;
    await openSwap(tx, booking.id, taxi.id);
  });
}

/** Tells whether the passenger has changed a leg's taxi to other places or another time. */
export function isTaxiMoved(rules: Rules, trip: TaxiTripRow, leg: LegRow): boolean {
  // A change of stops on the way does not make it another journey.
  if (trip.driverId) return false;
  // A taxi that was never changed is the leg's own, however late it was booked.
  if (trip.routeVersion === 1) return false;
  const ends = { origin: pickupOf(trip), destination: dropOffOf(trip) };
  const span = { start: trip.startsAt, end: addSeconds(trip.startsAt, trip.durationS) };
  const isNear = areIntervalsOverlapping(span, hourEachSide(leg), { inclusive: true });
  return !isNear || !hasSameEnds(rules, ends, leg);
}

/** Skips the leg as if its taxi had been cancelled, and lets another leg take that taxi as its own. */
export function releaseTaxi(ctx: Context, seen: LegOfCommute, tripId: string): Promise<void> {
  return ifUnchanged(ctx, seen, async (tx) => {
    await moveLeg(ctx, tx, seen, { status: 'skipped' });
    await wakeOpenLegs(tx, seen.commute.userId, ctx.clock.now());
    await unlinkTaxiFromLeg(tx, tripId);
  });
}

function hourEachSide({ at }: LegRow): { start: Date; end: Date } {
  return { start: addHours(at, -1), end: addHours(at, 1) };
}

function hasSameEnds(
  { carpool }: Rules,
  trip: Pick<OwnTrip, 'origin' | 'destination'>,
  leg: LegRow,
): boolean {
  const originsM = distanceM(trip.origin, leg.origin);
  const destinationsM = distanceM(trip.destination, leg.destination);
  // On a short commute, both ends of the way back are within the radius too.
  const goesSameWay = originsM + destinationsM < distanceM(leg.origin, leg.destination);
  return goesSameWay && Math.max(originsM, destinationsM) <= carpool.matchRadiusM;
}
