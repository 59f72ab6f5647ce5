import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../../context';
import type { Tx } from '../../../dao/db';
import { closeRideChecksAt } from '../../../dao/ride-check-dao';
import { findTrackedTrip } from '../../../dao/tracked-trip-dao';
import { claimWatch, deleteWatch, getWatch, setLookAt } from '../../../dao/trip-watch-dao';
import type { Deadline } from '../../../sweep/deadline';
import { askTraveller, withdrawExplainedSilence } from './ask-traveller';
import { findNextLookMs, judgeJourney, judgeJourneyEnd } from './judge-journey';
import { readPassengers } from './read-ride';
import { readRider } from './read-taxi';
import type { Traveller } from './traveller';

/** Reads a started trip's trace, and asks its travellers about anything that looks wrong. */
export const tripWatch: Deadline = {
  name: 'ride check',
  claim: claimWatch,
  async fire(ctx: Context, tx: Tx, tripId: string): Promise<void> {
    const now = ctx.clock.now();
    const watch = await getWatch(tx, tripId);
    const tracked = await findTrackedTrip(tx, tripId);
    const travellers =
      watch.kind === 'taxi'
        ? [await readRider(ctx, tx, watch, tracked)]
        : await readPassengers(ctx, tx, watch, tracked);
    for (const traveller of travellers) await checkOn(ctx, tx, traveller, now);
    if (!tracked) {
      // A question stays for as long as Safety does, to which "Get help" leads.
      await closeRideChecksAt(tx, tripId, addSeconds(now, ctx.rules.sos.offeredAfterEndS));
      return deleteWatch(tx, tripId);
    }

    const looksMs = travellers.flatMap(
      ({ journey, lookAgainAtMs }) =>
        (journey ? findNextLookMs(ctx.rules, journey, now.getTime()) : lookAgainAtMs) ?? [],
    );
    await setLookAt(tx, tripId, looksMs.length > 0 ? new Date(Math.min(...looksMs)) : null);
  },
};

async function checkOn(ctx: Context, tx: Tx, traveller: Traveller, now: Date): Promise<void> {
  const { journey, end } = traveller;
  await withdrawExplainedSilence(ctx, tx, traveller);
  if (journey) {
    for (const reason of judgeJourney(ctx.rules, journey, now.getTime())) {
      await askTraveller(ctx, tx, traveller, reason);
    }
  } else if (end) {
    const reason = judgeJourneyEnd(ctx.rules, end);
    if (reason) await askTraveller(ctx, tx, traveller, reason);
  }
}
