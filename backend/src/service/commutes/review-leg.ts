import { isLegOpen, istDate } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import { listRunningCommutes } from '../../dao/commute-dao';
import { findLeg, listLaggingLegs, listRecentLegs, setReviewAt } from '../../dao/commute-leg-dao';
import type { Tx } from '../../dao/db';
import { DISLIKED_UP_TO_STARS } from './choose-seat';
import { fillLeg } from './fill-leg';
import { followSeat, followTaxi } from './follow-leg';
import { findLegOfCommute, LegChanged, moveLegIfUnchanged, type LegOfCommute } from './leg-status';
import { createLegPricer, type LegPricer } from './price-legs';

/** If a server dies during a review, the sweeper repeats the review after this long. */
const REPEAT_AFTER_S = 30;

/** Reviews these legs in turn once the transaction has committed, and before it returns. */
export async function reviewAfterCommit(ctx: Context, tx: Tx, legIds: string[]): Promise<void> {
  if (legIds.length === 0) return;
  await setReviewAt(tx, legIds, addSeconds(ctx.clock.now(), REPEAT_AFTER_S));
  tx.followUp(async () => {
    const price = createLegPricer(ctx);
    for (const id of legIds) await reviewLeg(ctx, id, price);
  });
}

/** The soonest leg goes first, so that it has the first call on the wallet. */
export async function reviewCommuteAfterCommit(
  ctx: Context,
  tx: Tx,
  commuteId: string,
): Promise<void> {
  const legs = await listRecentLegs(tx, commuteId, istDate(ctx.clock.now()));
  await reviewAfterCommit(
    ctx,
    tx,
    legs.filter(isLegOpen).map(({ id }) => id),
  );
}

/** Reading one commute calls this, so that a change shows at once and not after the next sweep. */
export async function reviewLaggingLegs(ctx: Context, userId: string): Promise<void> {
  // Looking this far ahead also finds the legs whose review is under way.
  const legs = await listLaggingLegs(ctx.db, userId, addSeconds(ctx.clock.now(), REPEAT_AFTER_S));
  if (legs.length === 0) return;
  const ids = legs.map(({ id }) => id);
  await ctx.db.transaction((tx) => reviewAfterCommit(ctx, tx, ids));
}

/** After a poor rating, the rater's legs give up the seats that they took with that host. */
export async function reviewAfterRating(
  ctx: Context,
  raterId: string,
  stars: number,
): Promise<void> {
  if (stars > DISLIKED_UP_TO_STARS) return;
  for (const { id } of await listRunningCommutes(ctx.db, raterId)) {
    await ctx.db.transaction((tx) => reviewCommuteAfterCommit(ctx, tx, id));
  }
}

/** Does whatever a leg needs now, and sets when to look again. It is safe at any time, and twice. */
async function reviewLeg(ctx: Context, id: string, price: LegPricer): Promise<void> {
  const seen = await findLegOfCommute(ctx.db, id);
  if (!seen) return;
  try {
    await reviewByStatus(ctx, seen, price);
  } catch (error) {
    if (!(error instanceof LegChanged)) throw error;
    return reviewLeg(ctx, id, price);
  }
  if (!seen.leg.bookingId && !seen.leg.taxiTripId) return;

  // A leg that has lost its trip looks for a seat at once, before a later leg can spend its refund.
  const status = (await findLeg(ctx.db, id))?.status;
  if (status === 'looking' || status === 'asking') await reviewLeg(ctx, id, price);
}

function reviewByStatus(ctx: Context, seen: LegOfCommute, price: LegPricer): Promise<void> {
  const { status, bookingId, taxiTripId } = seen.leg;
  if (bookingId) return followSeat(ctx, seen, bookingId);
  if (taxiTripId) return followTaxi(ctx, seen, taxiTripId);
  // A leg that was closed in the meantime only needs its deadline cleared.
  return isLegOpen(seen.leg)
    ? fillLeg(ctx, seen, price)
    : moveLegIfUnchanged(ctx, seen, { status });
}
