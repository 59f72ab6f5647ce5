import type { Context } from '@humraah/backend/context';
import { dispatchDeadlines } from '@humraah/backend/service/taxi/dispatch-deadlines';
import { createSweeper, type Sweeper } from '@humraah/backend/sweep/sweeper';
import type { DevClock } from './dev-clock';
import { findNextPauseMs } from './next-pause';

/** The limit lets a jump end even if a deadline keeps failing. */
const MAX_PAUSES = 200;

/** Moves the clock forward, and pauses at each deadline that needs its own moment. */
export async function jumpAhead(
  ctx: Context,
  { clock, sweeper }: { clock: DevClock; sweeper: Sweeper },
  seconds: number,
): Promise<void> {
  let leftS = seconds;
  for (let pauses = 0; pauses < MAX_PAUSES; pauses++) {
    const untilMs = (await findNextPauseMs(ctx)) - clock.now().getTime();
    const stepS = Math.max(0, Math.ceil(untilMs / 1000));
    if (stepS >= leftS) break;
    await jump(ctx, clock, stepS);
    await sweeper.sweepNow();
    leftS -= stepS;
  }
  await jump(ctx, clock, leftS);
}

/**
 * Moves the clock forward in two steps. To the server a single jump looks like an outage, after
 * which a scheduled search starts late. Stopping on the way lets a search that lies wholly within
 * the jump both begin and end.
 */
async function jump(ctx: Context, clock: DevClock, seconds: number): Promise<void> {
  const lastStretchS = Math.min(seconds, ctx.rules.taxi.searchWindowS);
  clock.skip(seconds - lastStretchS);
  await createSweeper(ctx, dispatchDeadlines).sweepNow();
  clock.skip(lastStretchS);
}
