import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { saveTripProgress, type TaxiTripRow } from '../../dao/taxi-trip-dao';

const RETRY_AFTER_S = 30;

/**
 * Leaves the rest of a trace check until the trip is unlocked, because it has to find routes. The
 * check falls due again shortly, in case this server stops before it has finished.
 */
export async function finishAfterCommit(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  finish: () => Promise<void>,
): Promise<void> {
  await saveTripProgress(tx, trip, { checkAt: addSeconds(ctx.clock.now(), RETRY_AFTER_S) });
  tx.followUp(finish);
}
