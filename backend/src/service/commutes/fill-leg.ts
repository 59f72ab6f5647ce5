import { fallbackAt } from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import type { Context } from '../../context';
import type { LegRow } from '../../dao/commute-leg-dao';
import { awaitBalance } from '../../dao/leg-trip-dao';
import {
  hasEnoughRequests,
  isConfirmedAtOnce,
  listLegSeatChoices,
  type SeatChoice,
} from './choose-seat';
import { fallBack } from './fall-back';
import { ifUnchanged, moveLeg, moveLegIfUnchanged, type LegOfCommute } from './leg-status';
import { closesAt, isPausedOn } from './leg-times';
import { bookSeatForLeg } from './leg-trips';
import { isCardResting, toObstacle } from './obstacles';
import { adoptOwnTrip, readOwnPlans } from './own-trips';
import type { LegPricer } from './price-legs';

/** Says why a leg got no seat. */
type Shortfall = Pick<LegRow, 'obstacle'> & Partial<Pick<LegRow, 'wantedSeatPaise'>>;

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

  const outcome = isBusy ? ({ obstacle: 'other_plans' } as const) : await takeBestSeat(ctx, seen);
  if (outcome === 'booked') return;
  if (now < fallbackAt(ctx.rules, leg)) return keepLooking(ctx, seen, outcome);
  if (leg.status === 'looking') return fallBack(ctx, seen, outcome.obstacle);
  return moveLegIfUnchanged(ctx, seen, { ...seen.leg, reviewAt: closesAt(leg) });
}

async function takeBestSeat(ctx: Context, seen: LegOfCommute): Promise<'booked' | Shortfall> {
  const { commute, leg } = seen;
  // Someone who was kept waiting, or left a question open past its time, may have gone another way.
  const mayHaveLeft = leg.question === 'host_late' || (leg.question && ctx.clock.now() >= leg.at);
  if (mayHaveLeft) return { obstacle: null };
  if (await isCardResting(ctx, commute)) return { obstacle: 'card_failed' };

  const choices = (await listLegSeatChoices(ctx, seen)).filter((choice) =>
    isWorthTrying(ctx, leg, choice),
  );
  const affordable = choices.filter(
    ({ ride }) => ride.pricePerSeatPaise <= commute.maxSeatPricePaise,
  );
  if (affordable.length === 0) return { obstacle: choices.length > 0 ? 'seats_cost_more' : null };

  let shortfall: Shortfall = { obstacle: null };
  for (const { ride, match } of affordable) {
    const pricePaise = ride.pricePerSeatPaise;
    if (pricePaise >= (shortfall.wantedSeatPaise ?? Infinity)) continue;
    const seat = {
      rideId: ride.id,
      expectedAmountPaise: pricePaise,
      expectedBoardAt: match.boardAt,
    };
    try {
      await ifUnchanged(ctx, seen, (tx) =>
        bookSeatForLeg(ctx, tx, seen, { ...seat, isAutomatic: true }),
      );
      return 'booked';
    } catch (error) {
      const obstacle = toObstacle(error);
      if (obstacle)
        shortfall = { obstacle, wantedSeatPaise: obstacle === 'wallet_short' ? pricePaise : null };
    }
  }
  return shortfall;
}

/** A request is sent only while there is time for an answer, and to a host who is likely to give one. */
function isWorthTrying(ctx: Context, leg: LegRow, choice: SeatChoice): boolean {
  if (isConfirmedAtOnce(choice)) return true;
  const { ride, history } = choice;
  if (history.hasIgnored || hasEnoughRequests(ride, history.automaticRequests)) return false;
  return ctx.clock.now() < fallbackAt(ctx.rules, leg);
}

/** A new ride or a top-up wakes the leg by itself. Any other obstacle is looked at every hour. */
function keepLooking(ctx: Context, seen: LegOfCommute, shortfall: Shortfall): Promise<void> {
  const { obstacle, wantedSeatPaise } = shortfall;
  const lastReviewAt = fallbackAt(ctx.rules, seen.leg);
  const willBeWoken = !obstacle || obstacle === 'wallet_short' || obstacle === 'seats_cost_more';
  const reviewAt = willBeWoken ? lastReviewAt : min([lastReviewAt, addHours(ctx.clock.now(), 1)]);
  return ifUnchanged(ctx, seen, async (tx) => {
    await moveLeg(ctx, tx, seen, { ...shortfall, status: 'looking', reviewAt });
    if (wantedSeatPaise) await awaitBalance(tx, seen.commute.userId, wantedSeatPaise);
  });
}
