import type { Context } from '@humraah/backend/context';
import { dispatchDeadlines } from '@humraah/backend/service/taxi/dispatch-deadlines';
import { createSweeper } from '@humraah/backend/sweep/sweeper';
import type { DevClock } from './dev-clock';

/**
 * Moves the clock forward in two steps. To the server a single jump looks like an outage, after
 * which a scheduled search starts late. Stopping on the way lets a search that lies wholly within
 * the jump both begin and end.
 */
export async function jumpAhead(ctx: Context, clock: DevClock, seconds: number): Promise<void> {
  const lastStretchS = Math.min(seconds, ctx.rules.taxi.searchWindowS);
  clock.skip(seconds - lastStretchS);
  await createSweeper(ctx, dispatchDeadlines).sweepNow();
  clock.skip(lastStretchS);
}
