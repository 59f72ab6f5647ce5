import { istDate } from '@humraah/contract';
import type { Context } from '../../context';
import { saveCommute } from '../../dao/commute-dao';
import { lockTripsOf } from '../../dao/lock-order';
import { notify } from '../notifications/notify';
import { ask } from './fall-back';
import type { TripOutcome } from './judge-leg';
import { ifUnchanged, moveLeg, moveLegIfUnchanged, type LegOfCommute } from './leg-status';
import { closesAt, isPausedOn } from './leg-times';
import { adoptOwnTrip, readOwnPlans } from './own-trips';
import { replanCommute } from './plan-legs';

/** Moves a leg on after the seat or the taxi that it held has ended. */
export async function endLegTrip(
  ctx: Context,
  seen: LegOfCommute,
  outcome: TripOutcome,
): Promise<void> {
  const { commute, leg } = seen;
  const now = ctx.clock.now();
  if (outcome === 'travelled' || outcome === 'missed') return finish(ctx, seen, outcome);
  if (outcome === 'lost')
    return moveLegIfUnchanged(ctx, seen, { status: 'looking', reviewAt: now });

  // The passenger may have changed to another seat or taxi from an ordinary screen.
  const { sameJourney } = await readOwnPlans(ctx, seen);
  if (sameJourney) return adoptOwnTrip(ctx, seen, sameJourney);
  if (outcome === 'given_up') return moveLegIfUnchanged(ctx, seen, { status: 'skipped' });

  const isWanted = now < closesAt(leg) && !commute.stoppedAt && !isPausedOn(commute, leg.date);
  if (outcome === 'stranded' || !isWanted)
    return moveLegIfUnchanged(ctx, seen, { status: 'lapsed' });
  return ask(ctx, seen, outcome);
}

function finish(ctx: Context, seen: LegOfCommute, status: 'travelled' | 'missed'): Promise<void> {
  return ifUnchanged(ctx, seen, async (tx, { commute }) => {
    await moveLeg(ctx, tx, seen, { status });
    const missedInARow = status === 'missed' ? commute.missedInARow + 1 : 0;
    if (missedInARow < ctx.rules.commute.missesToPause || commute.stoppedAt)
      return saveCommute(tx, { ...commute, missedInARow });

    const { userId, destination } = commute;
    await lockTripsOf(tx, userId);
    const pause = { reason: 'missed', from: istDate(ctx.clock.now()), until: null } as const;
    await replanCommute(ctx, tx, { ...commute, pause, missedInARow: 0 });
    await notify(ctx, tx, { userId, kind: 'commute_paused', values: { place: destination.label } });
  });
}
