import type { ReplyOf } from '@humraah/contract';
import { LRUCache } from 'lru-cache';
import pTimeout from 'p-timeout';
import type { Context } from '../../context';
import { checkDatabase, hasLongLockWait } from '../../dao/health-dao';
import type { ServerLink } from '../../dao/server-link';
import { Refusal } from '../../refusal/refusal';

type Checks = ReplyOf<'getHealth'>['checks'];

export type HealthCheck = (ctx: Context) => Promise<Checks>;

export async function getHealth(ctx: Context): Promise<ReplyOf<'getHealth'>> {
  const checks = await ctx.checkHealth(ctx);
  // Every server sees the same locks, so one locked row must not take them all out of service.
  const failing = Object.entries(checks)
    .filter(([part, outcome]) => outcome === 'failing' && part !== 'locks')
    .map(([part]) => part);
  if (failing.length > 0) throw new Refusal('unhealthy', { parts: failing.join(', ') });
  return { status: 'ok', checks };
}

/** Anyone may ask for the server's health, so callers share one recent report. */
export function createHealthCheck(link: ServerLink, reuseMs: number): HealthCheck {
  const reports = new LRUCache<'latest', Checks, Context>({
    max: 1,
    ttl: reuseMs,
    fetchMethod: (_key, _stale, { context }) => checkParts(context, link),
  });
  return (ctx) => reports.forceFetch('latest', { context: ctx });
}

async function checkParts(ctx: Context, link: ServerLink): Promise<Checks> {
  const { healthMs, lockMs } = ctx.config.timeLimits;

  /** A part is failing if its check gives false, throws or takes too long. */
  async function judge(part: keyof Checks, check: Promise<unknown>): Promise<'ok' | 'failing'> {
    try {
      if ((await pTimeout(check, { milliseconds: healthMs })) !== false) return 'ok';
      ctx.log.warn({ part }, 'a health check failed');
    } catch (error) {
      ctx.log.warn({ part, err: error }, 'a health check failed');
    }
    return 'failing';
  }

  const [queries, locks, listener, pingWriter, map] = await Promise.all([
    judge('queries', checkDatabase(ctx.db)),
    judge(
      'locks',
      hasLongLockWait(ctx.db, lockMs / 2).then((isWaiting) => !isWaiting),
    ),
    judge('listener', Promise.resolve(link.isListening())),
    judge('pingWriter', ctx.pings.write([])),
    judge('map', ctx.roads.check()),
  ]);
  return { queries, locks, listener, pingWriter, map };
}
