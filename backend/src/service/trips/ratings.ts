import type { ParsedInputOf, Rating, RatingState, Rules } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import { addStars, findRating, flagUser, insertRating } from '../../dao/rating-dao';
import type { TripSides } from '../../dao/trip-sides-dao';
import { getUser } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { reviewAfterRating } from '../commutes/review-leg';
import { toPublicUser } from '../user/user-view';
import { getOwnTrip } from './own-trip';

/** Returns null for a trip that is not completed. */
export function ratingClosesAt(
  rules: Rules,
  { status, endedAt }: Pick<TripSides, 'status' | 'endedAt'>,
): Date | null {
  return status === 'completed' && endedAt ? addSeconds(endedAt, rules.ratings.windowS) : null;
}

export async function rateTrip(
  ctx: Context,
  raterId: string,
  { tripRef, stars, comment }: ParsedInputOf<'rateTrip'>,
): Promise<Rating> {
  const trip = await getOwnTrip(ctx.db, raterId, tripRef);
  const rateeId = trip.otherUserId;
  const closesAt = ratingClosesAt(ctx.rules, trip);
  const now = ctx.clock.now();
  if (!closesAt) throw new Refusal('trip_not_completed');
  if (!rateeId) throw new Refusal('rate_each_booking');
  if (now > closesAt) throw new Refusal('rating_closed', { date: closesAt });

  return ctx.db.transaction(async (tx) => {
    const rating = await insertRating(
      tx,
      { tripRef, raterId, rateeId, stars, comment: comment || null },
      now,
    );
    if (!rating) throw new Refusal('already_rated');

    const totals = await addStars(tx, rateeId, stars);
    if (needsReview(ctx.rules, stars, totals)) await flagUser(tx, rateeId, now);
    tx.followUp(() => reviewAfterRating(ctx, raterId, stars));
    return rating;
  });
}

function needsReview(
  { ratings: { flagFromCount, flagBelowAverage } }: Rules,
  newStars: number,
  { ratingSum, ratingCount }: { ratingSum: number; ratingCount: number },
): boolean {
  if (ratingCount < flagFromCount || ratingSum / ratingCount >= flagBelowAverage) return false;
  // An average that stays low after a good rating was low before it, so staff have had the case.
  return ratingCount === flagFromCount || newStars < flagBelowAverage;
}

export async function getRating(
  ctx: Context,
  userId: string,
  tripRef: string,
): Promise<RatingState> {
  const trip = await getOwnTrip(ctx.db, userId, tripRef);
  const [given = null, ratee] = await Promise.all([
    findRating(ctx.db, tripRef, userId),
    trip.otherUserId ? getUser(ctx.db, trip.otherUserId) : null,
  ]);
  const closesAt = ratee && ratingClosesAt(ctx.rules, trip);
  return {
    given,
    ratee: ratee && toPublicUser(ratee),
    closesAt: closesAt?.toISOString() ?? null,
    canRate: !given && closesAt !== null && ctx.clock.now() <= closesAt,
  };
}
