import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Deadline } from './deadline';

const SWEEP_EVERY_MS = 500;

export interface Sweeper {
  start(): void;
  /** Fires all that is due, and all that this makes due, before it resolves. */
  sweepNow(): Promise<void>;
  stop(): Promise<void>;
}

export function createSweeper(ctx: Context, deadlines: Deadline[]): Sweeper {
  // Each kind of deadline has its own queue, so a slow card processor cannot delay dispatch.
  const lanes = deadlines.map((deadline) => ({ deadline, inTurn: pLimit(1) }));
  let timer: NodeJS.Timeout | undefined;

  function sweepIdleLanes(): void {
    for (const { deadline, inTurn } of lanes) {
      if (inTurn.activeCount === 0) void inTurn(fireDueRows, ctx, deadline);
    }
  }

  async function sweepNow(): Promise<void> {
    const fired = await Promise.all(
      lanes.map(({ deadline, inTurn }) => inTurn(fireDueRows, ctx, deadline)),
    );
    if (fired.some((count) => count > 0)) await sweepNow();
  }

  return {
    start(): void {
      timer = setInterval(sweepIdleLanes, SWEEP_EVERY_MS);
    },
    sweepNow,
    async stop(): Promise<void> {
      clearInterval(timer);
      await Promise.all(lanes.map(({ inTurn }) => inTurn(() => undefined)));
    },
  };
}

/**
 * Each row gets its own transaction, so one that fails waits for the next sweep and holds up no
 * other.
 */
async function fireDueRows(ctx: Context, deadline: Deadline): Promise<number> {
  const failedIds: string[] = [];
  let fired = 0;
  for (;;) {
    let id: string | undefined;
    try {
      await ctx.db.transaction(async (tx) => {
        const row = await deadline.claim(tx, ctx.clock.now(), failedIds);
        id = row?.id;
        if (!row) return;
        await deadline.fire(ctx, tx, row.id);
        const lateMs = ctx.clock.now().getTime() - row.dueAt.getTime();
        ctx.metrics.deadlineLateS.observe({ deadline: deadline.name }, lateMs / 1000);
      });
      if (id) fired++;
    } catch (error) {
      ctx.log.error({ err: error, deadline: deadline.name, id }, 'a deadline failed');
      if (id) failedIds.push(id);
    }
    if (!id) return fired;
  }
}
