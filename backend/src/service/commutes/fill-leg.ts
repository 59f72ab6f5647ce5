import { fallbackAt } from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import type { Context } from '../../context';
import { fallBack } from './fall-back';
import { moveLegIfUnchanged, type LegOfCommute } from './leg-status';
import { closesAt, isPausedOn } from './leg-times';
import { adoptOwnTrip, readOwnPlans } from './own-trips';
import type { LegPricer } from './price-legs';
import { takeBestSeat, type NoSeat } from './take-seat';

const BUSY: NoSeat = { obstacle: 'other_plans', mayPassUnnoticed: true };

/** Reviews a leg that holds nothing: it takes a seat, waits for one, or falls back. */
export async function fillLeg(
  ctx: Context,
  unpriced: LegOfCommute,
  price: LegPricer,
): Promise<void> {
  const { commute, leg } = unpriced;
  const now = ctx.clock.now();
  if (now >= closesAt(leg) || commute.stoppedAt)
    return moveLegIfUnchanged(ctx, unpriced, { status: 'lapsed' });
  if (isPausedOn(commute, leg.date)) return moveLegIfUnchanged(ctx, unpriced, { status: 'paused' });

  const seen = { commute, leg: await price(leg) };
  const { sameJourney, isBusy } = await readOwnPlans(ctx, seen);
  if (sameJourney) return adoptOwnTrip(ctx, seen, sameJourney);

  const outcome = isBusy ? BUSY : await takeBestSeat(ctx, seen);
  if (outcome === 'booked') return;
  if (now < fallbackAt(ctx.rules, leg)) return keepLooking(ctx, seen, outcome);
  if (leg.status === 'looking') return fallBack(ctx, seen, outcome.obstacle);
  return moveLegIfUnchanged(ctx, seen, { ...seen.leg, reviewAt: closesAt(leg) });
}

function keepLooking(
  ctx: Context,
  seen: LegOfCommute,
  { mayPassUnnoticed, ...cause }: NoSeat,
): Promise<void> {
  const lastReviewAt = fallbackAt(ctx.rules, seen.leg);
  const inAnHour = addHours(ctx.clock.now(), 1);
  const reviewAt = mayPassUnnoticed ? min([lastReviewAt, inAnHour]) : lastReviewAt;
  return moveLegIfUnchanged(ctx, seen, { ...cause, status: 'looking', reviewAt });
}
