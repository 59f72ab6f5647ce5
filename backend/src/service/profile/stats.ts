import type { UserStats } from '@humraah/contract';
import type { Context } from '../../context';
import { getUserStats } from '../../dao/user-stats-dao';

export function getStats(ctx: Context, userId: string): Promise<UserStats> {
  return getUserStats(ctx.db, userId);
}
