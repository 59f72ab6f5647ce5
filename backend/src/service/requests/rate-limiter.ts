import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { RateLimits } from '../../config/rate-limits';
import type { Database } from '../../dao/db';
import type { Clock } from '../../gateway/clock';
import { Refusal } from '../../refusal/refusal';

export type LimitName = Exclude<keyof RateLimits, 'socketsAtOnce'>;

/** These calls are too frequent to pay for a write each, so every server counts its own. */
const COUNTED_IN_MEMORY: LimitName[] = ['quotes', 'searches', 'pingsPerMinute'];
const COUNTED_BY_THE_MINUTE: LimitName[] = ['codesPerAddressPerMinute', 'pingsPerMinute'];

export interface RateLimiter {
  /** Counts one call by `who`, or `count` of them, and refuses once the allowance is spent. */
  spend(limit: LimitName, who: string, count?: number): Promise<void>;
  /** Takes back one call that was counted. */
  refund(limit: LimitName, who: string): Promise<void>;
}

type Counter = Pick<RateLimiterAbstract, 'consume' | 'reward'>;

export function createRateLimiter(db: Database, clock: Clock, limits: RateLimits): RateLimiter {
  const counters: Partial<Record<LimitName, Counter>> = {};
  const counterOf = (limit: LimitName): Counter =>
    (counters[limit] ??= createCounter(db, clock, limit, limits[limit]));

  return {
    async spend(limit: LimitName, who: string, count = 1): Promise<void> {
      try {
        await counterOf(limit).consume(who, count);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        throw new Refusal('too_many_requests', { minutes: Math.ceil(error.msBeforeNext / 60_000) });
      }
    },
    async refund(limit: LimitName, who: string): Promise<void> {
      await counterOf(limit).reward(who, 1);
    },
  };
}

function createCounter(db: Database, clock: Clock, limit: LimitName, points: number): Counter {
  const windowS = COUNTED_BY_THE_MINUTE.includes(limit) ? 60 : 3600;
  const options = { points, duration: windowS };
  if (!COUNTED_IN_MEMORY.includes(limit)) {
    return new RateLimiterPostgres({
      ...options,
      keyPrefix: limit,
      storeClient: db,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
    });
  }

  // The library reads the system's time, so each window of our clock gets a fresh counter.
  let current: { windowIdx: number; counter: Counter } | undefined;
  function counterNow(): Counter {
    const windowIdx = Math.floor(clock.now().getTime() / 1000 / windowS);
    if (current?.windowIdx !== windowIdx) {
      current = { windowIdx, counter: new RateLimiterMemory({ ...options, keyPrefix: '' }) };
    }
    return current.counter;
  }
  return {
    consume: (who, count) => counterNow().consume(who, count),
    reward: (who, count) => counterNow().reward(who, count),
  };
}
