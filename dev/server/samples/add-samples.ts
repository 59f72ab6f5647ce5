import type { Context } from '@humraah/backend/context';
import { gatherCast, type Cast } from './cast';
import { renewDemand } from './demand';
import { readOldNotifications, setUpSampleRider, sharePastRides, takePastTaxis } from './history';
import { daysAgo } from './past';
import { addPortraits } from './portraits';
import { rememberRoutes } from './remember-routes';
import { topUpRides } from './rides';
import { raiseSampleAlert } from './safety-alert';
import {
  applyToDrive,
  askForTransfers,
  claimOneTransferTwice,
  addFlaggedUser,
  reportLostItem,
  returnWithDebt,
  suspendRider,
} from './staff-queues';
import { unlessRefused } from './unless-refused';
import { driveEarlierWeeks } from './working-weeks';

const JOINED_DAYS_AGO = 80;

/**
 * Each stage builds on the one before. The steps within a stage share no taxi or rider, so they run
 * at the same time.
 */
const HISTORY = [
  [setUpSampleRider, addPortraits],
  [takePastTaxis, sharePastRides, addFlaggedUser, applyToDrive, suspendRider],
  [reportLostItem, askForTransfers, claimOneTransferTwice, returnWithDebt],
  [driveEarlierWeeks],
  [raiseSampleAlert],
  [readOldNotifications],
];

/** Adds whichever sample people, history and rides the database lacks. */
export async function addSamples(ctx: Context): Promise<Cast> {
  const cast = await gatherCast(daysAgo(ctx, JOINED_DAYS_AGO));
  await Promise.all([
    addHistoryOnce(rememberRoutes(ctx), cast),
    topUpRides(ctx, cast),
    renewDemand(ctx),
  ]);
  return cast;
}

async function addHistoryOnce(ctx: Context, cast: Cast): Promise<void> {
  const hasHistory = await ctx.db.row('SELECT FROM payments WHERE payer_id = ANY($1) LIMIT 1', [
    Object.values(cast),
  ]);
  if (hasHistory) return;
  for (const stage of HISTORY) {
    await Promise.all(stage.map((addPart) => unlessRefused(addPart(ctx, cast))));
  }
}
