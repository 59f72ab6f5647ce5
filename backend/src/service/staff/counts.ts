import type { DeskCounts } from '@humraah/contract';
import type { Context } from '../../context';
import { countQueues } from '../../dao/desk-dao';
import { paidTwiceSince } from '../money/paid-twice';

export function getDeskCounts(ctx: Context, staffId: string): Promise<DeskCounts> {
  return countQueues(ctx.db, staffId, paidTwiceSince(ctx));
}
