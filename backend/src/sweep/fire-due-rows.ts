import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Deadline } from './deadline';

/**
 * Fires one kind's due rows, and resolves to whether there were any. Each row gets its own
 * transaction, so one that fails waits for the next sweep and holds up no other.
 */
export async function fireDueRows(
  ctx: Context,
  deadline: Deadline,
  stopping: AbortSignal,
): Promise<boolean> {
  // Most sweeps find nothing, and looking without a transaction takes one query instead of three.
  if (!(await deadline.claim(ctx.db, ctx.clock.now(), []))) return false;

  const failedIds: string[] = [];
  const attempts: Promise<void>[] = [];
  const inTurn = pLimit(deadline.rowsAtOnce ?? 1);
  let hasFired = false;

  async function fireNextRow(): Promise<void> {
    if (stopping.aborted) return;
    let id: string | undefined;
    try {
      await ctx.db.transaction(async (tx) => {
        const row = await deadline.claim(tx, ctx.clock.now(), failedIds);
        id = row?.id;
        if (!row) return;
        // Each row that is found queues a look for the next, so the sweep ends when one finds none.
        attempts.push(inTurn(fireNextRow));
        await deadline.fire(ctx, tx, row.id);
        const lateMs = ctx.clock.now().getTime() - row.dueAt.getTime();
        ctx.metrics.deadlineLateS.observe({ deadline: deadline.name }, lateMs / 1000);
      });
      if (id) hasFired = true;
    } catch (error) {
      ctx.log.error({ err: error, deadline: deadline.name, id }, 'a deadline failed');
      if (id) failedIds.push(id);
    }
  }

  attempts.push(inTurn(fireNextRow));
  while (attempts.length > 0) await attempts.shift();
  return hasFired;
}
