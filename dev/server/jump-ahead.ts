import type { Context } from '@humraah/backend/context';
import { scheduledStart, searchEnd } from '@humraah/backend/service/taxi/dispatch-deadlines';
import { createSweeper, type Sweeper } from '@humraah/backend/sweep/sweeper';
import { secondsInDay } from 'date-fns/constants';
import type { DevClock } from './dev-clock';
import { findNextPauseMs } from './next-pause';

/** The limit lets a jump end even if a deadline keeps failing. */
const MAX_PAUSES = 200;
/** Commutes add pauses every day, so each of a jump's last days gets its own `MAX_PAUSES`. */
const LAST_DAYS = 7;

interface Timekeepers {
  clock: DevClock;
  sweeper: Sweeper;
}

/** Moves the clock forward, and pauses at each deadline that needs its own moment. */
export async function jumpAhead(
  ctx: Context,
  keepers: Timekeepers,
  seconds: number,
): Promise<void> {
  const days = Math.min(LAST_DAYS, Math.floor(seconds / secondsInDay));
  await jumpWithPauses(ctx, keepers, seconds - days * secondsInDay);
  for (let day = 0; day < days; day++) await jumpWithPauses(ctx, keepers, secondsInDay);
}

async function jumpWithPauses(
  ctx: Context,
  { clock, sweeper }: Timekeepers,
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
 * Moves the clock forward, and begins and ends each scheduled search at its own moment. To the
 * server a single jump looks like an outage, after which a search starts and ends late. No offer is
 * made on the way, since it would lapse before anyone could answer.
 */
async function jump(ctx: Context, clock: DevClock, seconds: number): Promise<void> {
  const searches = createSweeper(ctx, [scheduledStart, searchEnd]);
  let leftS = seconds;
  while (leftS > 0) {
    await searches.sweepNow();
    const stepS = Math.min(leftS, await secondsToSearchDeadline(ctx));
    clock.skip(stepS);
    leftS -= stepS;
  }
}

async function secondsToSearchDeadline({ db, clock }: Context): Promise<number> {
  const now = clock.now();
  const next = await db.one<{ at: Date | null }>(
    `SELECT least(
       (SELECT min(dispatch_at) FROM taxi_trips WHERE status = 'scheduled' AND dispatch_at > $1),
       (SELECT min(search_ends_at) FROM taxi_trips
        WHERE status = 'requested' AND scheduled_at IS NOT NULL AND search_ends_at > $1)
     ) AS at`,
    [now],
  );
  return next.at ? Math.ceil((next.at.getTime() - now.getTime()) / 1000) : Infinity;
}
