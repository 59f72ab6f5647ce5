import type { Context } from '../../context';
import { Refusal } from '../../refusal/refusal';
import type { LimitName } from '../requests/rate-limiter';
import { keyedHash } from './keyed-hash';

interface Allowance {
  limit: LimitName;
  who: string;
}

/** Counts one code against every allowance that applies, or against none if one of them is spent. */
export async function spendCodeAllowances(
  ctx: Context,
  phone: string,
  address: string,
): Promise<Allowance[]> {
  const allowances: Allowance[] = [
    { limit: 'codesPerAddress', who: address },
    { limit: 'codesPerPhone', who: keyedHash(ctx, phone).toString('hex') },
    { limit: 'codesOverall', who: 'everyone' },
  ];
  for (const [idx, { limit, who }] of allowances.entries()) {
    try {
      await ctx.limiter.spend(limit, who);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // The limiter has also counted the call that it refused.
      await refundAllowances(ctx, allowances.slice(0, idx + 1));
      if (limit !== 'codesOverall') throw error;
      ctx.log.error('the hour’s budget of sign-in codes is spent');
      throw new Refusal('sms_unavailable');
    }
  }
  return allowances;
}

export async function refundAllowances(ctx: Context, allowances: Allowance[]): Promise<void> {
  for (const { limit, who } of allowances) await ctx.limiter.refund(limit, who);
}
