import type { Rules } from '@humraah/contract';
import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { isWithinInterval } from 'date-fns/isWithinInterval';
import type { Context } from '../../context';
import type { LegRow } from '../../dao/commute-leg-dao';
import { listRideHistories, type RideHistory } from '../../dao/leg-choice-dao';
import type { RideRow } from '../../dao/ride-dao';
import type { RideSearch } from '../../dao/ride-search-dao';
import { findHits, type Hit } from '../carpool/find-hits';
import type { JourneyMatch } from '../carpool/match-journey';
import type { LegOfCommute } from './leg-status';
import { seatWindow } from './leg-times';
import { isWomenOnlyLeg } from './women-only-leg';

export const DISLIKED_UP_TO_STARS = 2;
const LIKED_FROM_STARS = 4;
const WALKING_M_PER_S = 1.3;
/** A host gets this many more automatic requests than they have seats, so that they can choose. */
const SPARE_REQUESTS = 2;

/** A scheduled taxi looks for a seat just as a leg does. */
type WantedSeat = Pick<LegRow, 'origin' | 'destination' | 'at'>;

export interface SeatChoice extends Hit {
  history: RideHistory;
}

export async function listLegSeatChoices(ctx: Context, seen: LegOfCommute): Promise<SeatChoice[]> {
  const womenOnly = await isWomenOnlyLeg(ctx.db, seen);
  return listSeatChoices(ctx, seen.commute.userId, { ...seen.leg, womenOnly });
}

/** Lists the rides that pass near a leg's time, at any price, with the one to try first at the top. */
export async function listSeatChoices(
  ctx: Context,
  passengerId: string,
  leg: WantedSeat & { womenOnly: boolean },
): Promise<SeatChoice[]> {
  const { start, end } = seatWindow(ctx.rules, leg);
  const search: RideSearch = {
    passengerId,
    origin: leg.origin,
    destination: leg.destination,
    seats: 1,
    departsAfter: addDays(start, -1),
    departsUntil: end,
    arrivesAfter: start,
    only: leg.womenOnly ? 'women' : undefined,
  };
  const now = ctx.clock.now();
  const hits = await findHits(ctx, search, Infinity, ({ match }) =>
    passesInTime(ctx.rules, leg, match, now),
  );
  if (hits.length === 0) return [];

  const histories = await listRideHistories(
    ctx.db,
    passengerId,
    hits.map(({ ride }) => ride.id),
  );
  const choices = hits.flatMap((hit) => {
    const history = histories.find(({ rideId }) => rideId === hit.ride.id);
    return history && !history.hasRefused && !isDisliked(history) ? [{ ...hit, history }] : [];
  });
  return choices.sort((a, b) => compareChoices(a, b, leg));
}

/** Tells whether the car passes near the leg's time, and late enough to walk to it from now. */
export function passesInTime(
  rules: Rules,
  leg: WantedSeat,
  match: JourneyMatch,
  now: Date,
): boolean {
  const readyAt = addSeconds(now, match.toBoardingM / WALKING_M_PER_S);
  return (
    isWithinInterval(match.boardAt, seatWindow(rules, leg)) && readyAt <= new Date(match.boardAt)
  );
}

export function isDisliked({ fewestStars }: RideHistory): boolean {
  return fewestStars !== null && fewestStars <= DISLIKED_UP_TO_STARS;
}

export function isConfirmedAtOnce({ ride, history }: SeatChoice): boolean {
  return ride.instantBook || history.isRegular;
}

export function hasEnoughRequests(ride: RideRow, automaticRequests: number): boolean {
  return automaticRequests >= ride.seatsLeft + SPARE_REQUESTS;
}

function compareChoices(a: SeatChoice, b: SeatChoice, leg: WantedSeat): number {
  const isLiked = ({ history }: SeatChoice): boolean =>
    (history.mostStars ?? 0) >= LIKED_FROM_STARS;
  const walkM = ({ match }: SeatChoice): number => match.toBoardingM + match.fromDropM;
  const gapMs = ({ match }: SeatChoice): number =>
    Math.abs(Date.parse(match.boardAt) - leg.at.getTime());
  return (
    Number(isLiked(b)) - Number(isLiked(a)) ||
    Number(isConfirmedAtOnce(b)) - Number(isConfirmedAtOnce(a)) ||
    walkM(a) - walkM(b) ||
    gapMs(a) - gapMs(b) ||
    a.ride.pricePerSeatPaise - b.ride.pricePerSeatPaise
  );
}
