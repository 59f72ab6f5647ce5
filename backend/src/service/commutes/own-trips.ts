// A passenger may book by hand at any time, so a leg looks at their own trips before it books.
import { distanceM, type Rules } from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import type { Context } from '../../context';
import { wakeUnfilledLegs, type LegRow } from '../../dao/commute-leg-dao';
import { listOwnTrips, type OwnTrip } from '../../dao/leg-trip-dao';
import { ifUnchanged, type LegOfCommute } from './leg-status';
import { seatWindow } from './leg-times';
import { holdSeat, holdTaxi } from './leg-trips';

interface OwnPlans {
  /** This seat or taxi makes the leg's journey within an hour of its time. */
  sameJourney?: OwnTrip;
  /** The passenger is going somewhere at the leg's time. */
  isBusy: boolean;
}

/** Waits for a booking that the user makes by hand, and then has their unfilled legs look at it. */
export async function wakeLegsAfter<Trip>(
  ctx: Context,
  userId: string,
  booking: Promise<Trip>,
): Promise<Trip> {
  const trip = await booking;
  await wakeUnfilledLegs(ctx.db, userId, ctx.clock.now());
  return trip;
}

export async function readOwnPlans(
  ctx: Context,
  { commute, leg }: LegOfCommute,
): Promise<OwnPlans> {
  const trips = await listOwnTrips(ctx.db, commute, {
    start: addHours(leg.at, -1),
    end: addHours(leg.at, 1),
  });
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

function hasSameEnds({ carpool }: Rules, trip: OwnTrip, leg: LegRow): boolean {
  const originsM = distanceM(trip.origin, leg.origin);
  const destinationsM = distanceM(trip.destination, leg.destination);
  // On a short commute, both ends of the way back are within the radius too.
  const goesSameWay = originsM + destinationsM < distanceM(leg.origin, leg.destination);
  return goesSameWay && Math.max(originsM, destinationsM) <= carpool.matchRadiusM;
}
