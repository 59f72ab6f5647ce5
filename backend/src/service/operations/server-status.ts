import type { AppConfig } from '@humraah/contract';
import type { Context } from '../../context';
import { checkDatabase } from '../../dao/health-dao';

export async function getHealth(ctx: Context): Promise<{ status: 'ok' }> {
  await Promise.all([checkDatabase(ctx.db), ctx.roads.check()]);
  return { status: 'ok' };
}

export function getConfig(ctx: Context): AppConfig {
  const { rules, support, operatorUpiId } = ctx.config;
  return { rules, support, operatorUpiId, acceptsCards: ctx.cards !== undefined };
}
