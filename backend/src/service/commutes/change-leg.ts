import { isLegOpen, istDate, type Commute, type ParsedInputOf } from '@humraah/contract';
import type { Context } from '../../context';
import { listRecentLegs } from '../../dao/commute-leg-dao';
import type { Tx } from '../../dao/db';
import { Refusal } from '../../refusal/refusal';
import { getCommute } from './commute-view';
import { findLegOfCommute, lockLegOfCommute, moveLeg, type LegOfCommute } from './leg-status';
import {
  bookTaxiForLeg,
  cancelHeldTrip,
  isTravelled,
  lockHeldTrip,
  quoteTaxiForLeg,
  type HeldTrip,
} from './leg-trips';
import { lockOwnCommute } from './pause-commute';
import { reviewAfterCommit } from './review-leg';

export async function skipLeg(
  ctx: Context,
  userId: string,
  { id, acceptedFeePaise = Infinity }: ParsedInputOf<'skipLeg'>,
): Promise<Commute> {
  return changeLeg(ctx, await getOwnLeg(ctx, userId, id), async (tx, locked) => {
    if (locked.leg.status !== 'skipped') await skipLockedLeg(ctx, tx, locked, acceptedFeePaise);
  });
}

/** A day is skipped only if that is free, so a taxi that would charge a fee refuses it. */
export async function skipCommuteDay(
  ctx: Context,
  userId: string,
  { id, date }: ParsedInputOf<'skipCommuteDay'>,
): Promise<Commute> {
  await ctx.db.transaction(async (tx) => {
    const commute = await lockOwnCommute(tx, userId, id);
    const recent = await listRecentLegs(tx, id, istDate(ctx.clock.now()));
    const legs = recent.filter((leg) => leg.date === date);
    if (legs.length === 0) throw new Refusal('not_found');
    for (const leg of legs.filter(isLegOpen)) await skipLockedLeg(ctx, tx, { commute, leg });
  });
  return getCommute(ctx, userId, id);
}

export async function restoreLeg(ctx: Context, userId: string, id: string): Promise<Commute> {
  return changeLeg(ctx, await getOwnLeg(ctx, userId, id), async (tx, locked) => {
    const { leg } = locked;
    if (isLegOpen(leg)) return;
    if (leg.status !== 'skipped' || leg.at <= ctx.clock.now()) throw new Refusal('leg_closed');
    await moveLeg(ctx, tx, locked, { status: 'looking' });
    await reviewAfterCommit(ctx, tx, [id]);
  });
}

export async function bookLegTaxi(ctx: Context, userId: string, id: string): Promise<Commute> {
  const seen = await getOwnLeg(ctx, userId, id);
  const quote = await quoteTaxiForLeg(ctx, seen);
  return changeLeg(ctx, seen, async (tx, locked) => {
    const held = await lockOpenLegsTrip(tx, locked);
    if (held.taxi && !held.taxi.endedAt) return;
    await cancelHeldTrip(ctx, tx, held);
    await bookTaxiForLeg(ctx, tx, locked, { quoteId: quote.id, collectsDues: true });
  });
}

export async function getOwnLeg(ctx: Context, userId: string, id: string): Promise<LegOfCommute> {
  const seen = await findLegOfCommute(ctx.db, id);
  if (seen?.commute.userId !== userId) throw new Refusal('not_found');
  return seen;
}

export async function changeLeg(
  ctx: Context,
  seen: LegOfCommute,
  change: (tx: Tx, locked: LegOfCommute) => Promise<void>,
): Promise<Commute> {
  await withLockedLeg(ctx, seen, change);
  return getCommute(ctx, seen.commute.userId, seen.commute.id);
}

export function withLockedLeg<Result>(
  ctx: Context,
  { leg }: LegOfCommute,
  work: (tx: Tx, locked: LegOfCommute) => Promise<Result>,
): Promise<Result> {
  return ctx.db.transaction(async (tx) => {
    const locked = await lockLegOfCommute(tx, leg);
    if (!locked) throw new Refusal('not_found');
    return work(tx, locked);
  });
}

export async function lockOpenLegsTrip(tx: Tx, { leg }: LegOfCommute): Promise<HeldTrip> {
  const held = await lockHeldTrip(tx, leg);
  if (!isLegOpen(leg) || isTravelled(held)) throw new Refusal('leg_closed');
  return held;
}

async function skipLockedLeg(
  ctx: Context,
  tx: Tx,
  locked: LegOfCommute,
  acceptedFeePaise = 0,
): Promise<void> {
  await cancelHeldTrip(ctx, tx, await lockOpenLegsTrip(tx, locked), acceptedFeePaise);
  await moveLeg(ctx, tx, locked, { status: 'skipped' });
}
