import type { DeskCounts } from '@humraah/contract';
import type { Context } from '../../context';
import { countQueues } from '../../dao/desk-dao';

export function getDeskCounts(ctx: Context, staffId: string): Promise<DeskCounts> {
  return countQueues(ctx.db, staffId);
}
