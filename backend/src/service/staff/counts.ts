import { istDate, istMoment, type DeskCounts, type TodayCounts } from '@humraah/contract';
import { subSeconds } from 'date-fns/subSeconds';
import type { Context } from '../../context';
import { countQueues, countToday } from '../../dao/desk-dao';
import { paidTwiceSince } from '../money/paid-twice';

export function getDeskCounts(ctx: Context, staffId: string): Promise<DeskCounts> {
  return countQueues(ctx.db, staffId, paidTwiceSince(ctx));
}

/** A driver whose phone has gone silent gets no offers, and so does not count as online. */
export function getTodayCounts(ctx: Context): Promise<TodayCounts> {
  const now = ctx.clock.now();
  return countToday(ctx.db, {
    midnight: istMoment(istDate(now)),
    heard: subSeconds(now, ctx.rules.tracking.silentAfterS),
  });
}
