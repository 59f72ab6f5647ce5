import { MAX_COMMUTES, type Commute, type CommuteTerms } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import type { Context } from '../../context';
import { insertCommute, listRunningCommutes } from '../../dao/commute-dao';
import type { Tx } from '../../dao/db';
import { Refusal } from '../../refusal/refusal';
import { requireFreeToBook } from '../money/dues';
import { checkPaymentChoice } from '../money/payment-choice';
import { routeTrip } from '../places/route-trip';
import { createOnce, type IdempotencyKey } from '../requests/create-once';
import { lockUserInGoodStanding, requireWomanRecord } from '../user/standing';
import { getCommute } from './commute-view';
import { nextEvening, planDay, planWeek, seatWindow } from './leg-times';
import { alterCommute } from './pause-commute';
import { extendCommute } from './plan-legs';
import { reviewCommuteAfterCommit } from './review-leg';

/** The reply waits until each leg has taken the best seat that there is for it. */
export async function createCommute(
  ctx: Context,
  userId: string,
  input: CommuteTerms,
  key?: IdempotencyKey,
): Promise<Commute> {
  await checkJourney(ctx, input);
  const id = await createOnce(ctx, key, async (tx) => {
    const terms = await checkTerms(ctx, tx, userId, input);
    await requireFreeToBook(ctx, tx, userId);
    const commute = await insertCommute(tx, userId, terms, nextEvening(ctx.rules, ctx.clock.now()));
    await extendCommute(ctx, tx, commute);
    await reviewCommuteAfterCommit(ctx, tx, commute.id);
    return commute.id;
  });
  return getCommute(ctx, userId, id);
}

export async function changeCommute(
  ctx: Context,
  userId: string,
  input: CommuteTerms & { id: string },
): Promise<Commute> {
  await checkJourney(ctx, input);
  return alterCommute(ctx, userId, input.id, (tx) => checkTerms(ctx, tx, userId, input));
}

/** Refuses two places that no road joins, and a return that sets off before the passenger arrives. */
async function checkJourney(ctx: Context, terms: CommuteTerms): Promise<void> {
  const [first] = planWeek(terms, ctx.clock.now());
  const [outward, back] = first ? planDay(terms, first.date) : [];
  if (!outward) throw new Refusal('no_weekdays');
  const { durationS } = await routeTrip(ctx, [terms.origin, terms.destination], outward.at);
  if (back && back.at < addSeconds(outward.at, durationS)) throw new Refusal('return_too_early');
}

async function checkTerms(
  ctx: Context,
  tx: Tx,
  userId: string,
  input: CommuteTerms & { id?: string },
): Promise<CommuteTerms> {
  const user = await lockUserInGoodStanding(tx, userId);
  if (input.womenOnly) requireWomanRecord(user);
  const others = (await listRunningCommutes(tx, userId)).filter(({ id }) => id !== input.id);
  if (others.length >= MAX_COMMUTES)
    throw new Refusal('too_many_commutes', { count: MAX_COMMUTES });
  const clash = others.find((other) => overlap(ctx, input, other));
  if (clash) throw new Refusal('commutes_overlap', { place: clash.destination.label });

  // An empty wallet is no reason to refuse, since the legs wait for a top-up.
  const payment = await checkPaymentChoice(ctx, tx, {
    payerId: userId,
    amountPaise: 0,
    choice: input,
  });
  const { returnAt = null, maxTaxiFarePaise = null } = input;
  const weekdays = [...new Set(input.weekdays)].sort((a, b) => a - b);
  return { ...input, ...payment, weekdays, returnAt, maxTaxiFarePaise };
}

function overlap(ctx: Context, one: CommuteTerms, other: CommuteTerms): boolean {
  const [ones = [], others = []] = [one, other].map((terms) =>
    planWeek(terms, ctx.clock.now()).map((leg) => seatWindow(ctx.rules, leg)),
  );
  return ones.some((window) =>
    others.some((otherWindow) => areIntervalsOverlapping(window, otherWindow)),
  );
}
