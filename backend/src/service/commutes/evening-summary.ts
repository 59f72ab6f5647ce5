import { isLegOpen, istDate, type CommuteLeg } from '@humraah/contract';
import type { Context } from '../../context';
import { claimUserToSummarise, lockRunningCommutes, saveSummary } from '../../dao/commute-dao';
import type { Tx } from '../../dao/db';
import type { NewNotification } from '../../dao/notification-dao';
import type { Deadline } from '../../sweep/deadline';
import { notify } from '../notifications/notify';
import { listShownLegs } from './commute-view';
import { nextEvening } from './leg-times';
import { findWalletShortPaise } from './wallet-need';

/** Sends a user one notification about tomorrow's legs, however many commutes they have. */
export const eveningSummary: Deadline = {
  name: 'commute summary',
  claim: claimUserToSummarise,
  rowsAtOnce: 2,
  async fire(ctx: Context, tx: Tx, userId: string): Promise<void> {
    const now = ctx.clock.now();
    const summaryAt = nextEvening(ctx.rules, now);
    const tomorrow = istDate(summaryAt);
    const tomorrowsLegs: CommuteLeg[] = [];
    for (const { id } of await lockRunningCommutes(tx, userId)) {
      const legs = (await listShownLegs(tx, id, now)).filter(
        (leg) => isLegOpen(leg) && new Date(leg.at) > now,
      );
      tomorrowsLegs.push(...legs.filter(({ at }) => istDate(new Date(at)) === tomorrow));
      await saveSummary(tx, id, { summarisedDate: tomorrow, summaryAt });
    }

    const summary = summarise(
      tomorrowsLegs.toSorted((a, b) => a.at.localeCompare(b.at)),
      await findWalletShortPaise(tx, userId, now),
    );
    if (summary) await notify(ctx, tx, { userId, ...summary });
  },
};

/** A summary leads with whatever the passenger most needs to act on. */
function summarise(
  legs: CommuteLeg[],
  shortPaise: number,
): Pick<NewNotification, 'kind' | 'values'> | null {
  const [first] = legs;
  if (!first) return null;
  if (shortPaise > 0)
    return { kind: 'commute_wallet_short', values: { at: first.at, amountPaise: shortPaise } };

  const unfilled = legs.find(({ seat, taxiTripId }) => !seat?.isConfirmed && !taxiTripId);
  if (unfilled)
    return {
      kind: 'commute_unfilled',
      values: { at: unfilled.at, place: unfilled.destination.label },
    };

  const amountPaise = legs.reduce((sum, { pricePaise }) => sum + (pricePaise ?? 0), 0);
  return { kind: 'commute_booked', values: { at: first.seat?.boardAt ?? first.at, amountPaise } };
}
