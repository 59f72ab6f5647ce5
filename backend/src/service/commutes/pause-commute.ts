import { istDate, type Commute, type ParsedInputOf } from '@humraah/contract';
import type { Context } from '../../context';
import { listRunningCommutes, lockCommute, type CommuteRow } from '../../dao/commute-dao';
import type { Tx } from '../../dao/db';
import { lockTripsOf } from '../../dao/lock-order';
import { Refusal } from '../../refusal/refusal';
import { lockUserInGoodStanding } from '../user/standing';
import { getCommute, requireOwnCommute } from './commute-view';
import { replanCommute } from './plan-legs';
import { reviewCommuteAfterCommit } from './review-leg';

export function pauseCommute(
  ctx: Context,
  userId: string,
  input: ParsedInputOf<'pauseCommute'>,
): Promise<Commute> {
  const today = istDate(ctx.clock.now());
  const { id, from = today, until = null } = input;
  return alterCommute(ctx, userId, id, async () => {
    if (until && (until < from || until < today)) throw new Refusal('pause_ends_too_early');
    return { pause: { reason: 'holiday', from, until } };
  });
}

export function resumeCommute(ctx: Context, userId: string, id: string): Promise<Commute> {
  return alterCommute(ctx, userId, id, async (tx) => {
    await lockUserInGoodStanding(tx, userId);
    return { pause: null };
  });
}

export async function stopCommute(ctx: Context, userId: string, id: string): Promise<Commute> {
  await ctx.db.transaction(async (tx) => {
    const commute = await lockOwnCommute(tx, userId, id);
    if (commute.stoppedAt) return;
    await replanCommute(ctx, tx, { ...commute, stoppedAt: ctx.clock.now(), summaryAt: null });
  });
  return getCommute(ctx, userId, id);
}

/** Suspending an account calls this, after `lockTripsOf`. The user resumes them once restored. */
export async function suspendCommutes(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const pause = { reason: 'suspended', from: istDate(ctx.clock.now()), until: null } as const;
  for (const commute of await listRunningCommutes(tx, userId)) {
    await replanCommute(ctx, tx, { ...commute, pause });
  }
}

/** Applies a change to a running commute, and books its legs again before it answers. */
export async function alterCommute(
  ctx: Context,
  userId: string,
  id: string,
  decideChanges: (tx: Tx) => Promise<Partial<CommuteRow>>,
): Promise<Commute> {
  await ctx.db.transaction(async (tx) => {
    const commute = await lockOwnCommute(tx, userId, id);
    if (commute.stoppedAt) throw new Refusal('commute_stopped');
    await replanCommute(ctx, tx, { ...commute, ...(await decideChanges(tx)) });
    await reviewCommuteAfterCommit(ctx, tx, id);
  });
  return getCommute(ctx, userId, id);
}

/** Also locks the user's seats and taxis, since a change to a commute may cancel several. */
export async function lockOwnCommute(tx: Tx, userId: string, id: string): Promise<CommuteRow> {
  await lockTripsOf(tx, userId);
  return requireOwnCommute(await lockCommute(tx, id), userId);
}
