import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { RateLimits } from '../../config/rate-limits';
import type { Database } from '../../dao/db';
import { Refusal } from '../../refusal/refusal';

export interface RateLimiter {
  /** Counts one call by `who`, and refuses once the hour's allowance is spent. */
  spend(limit: keyof RateLimits, who: string): Promise<void>;
}

export function createRateLimiter(db: Database, limits: RateLimits): RateLimiter {
  const limiters = new Map(
    Object.entries(limits).map(([keyPrefix, points]) => [
      keyPrefix,
      new RateLimiterPostgres({
        storeClient: db.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix,
        points,
        duration: 3600,
      }),
    ]),
  );

  return {
    async spend(limit: keyof RateLimits, who: string): Promise<void> {
      try {
        await limiters.get(limit)?.consume(who);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new Refusal('too_many_requests', { minutes: Math.ceil(error.msBeforeNext / 60_000) });
      }
    },
  };
}
