import type { ParsedInputOf, TaxiTrip } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  claimUnansweredStopRequest,
  saveStopRequest,
  type StoredStopRequest,
} from '../../dao/stop-change-dao';
import { lockTaxiTrip, type TaxiTripRow } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import type { Deadline } from '../../sweep/deadline';
import { applyPlan } from './change-stops';
import { emitTaxiStatus, notifyRider } from './notify-sides';
import { requireDriversTrip, requireTrip } from './trip-access';
import { dropOffOf, stopRequestOf } from './trip-rules';
import { getTaxiTrip } from './trip-view';

/** The answer names its request, so that a late tap cannot agree to one that replaced it. */
export async function answerStopRequest(
  ctx: Context,
  driverId: string,
  { id, requestId, agrees }: ParsedInputOf<'answerStopRequest'>,
): Promise<TaxiTrip> {
  await ctx.db.transaction(async (tx) => {
    const trip = requireDriversTrip(await lockTaxiTrip(tx, id), driverId);
    // A phone that missed the reply sends its answer again.
    if (trip.stopChanges.some((change) => change.requestId === requestId)) return;

    const request = stopRequestOf(trip);
    const isOpen =
      request?.id === requestId &&
      request.status === 'open' &&
      ctx.clock.now() < new Date(request.endsAt);
    if (!isOpen && agrees) throw new Refusal('stop_request_gone');
    if (!isOpen) return;
    if (!agrees) return closeRequest(ctx, tx, trip, request, 'declined');

    const { plan } = request;
    await applyPlan(ctx, tx, trip, plan, { requestId, unagreedM: 0 });
    const values = { place: dropOffOf(plan).label, amountPaise: plan.fareEstimatePaise };
    await notifyRider(ctx, tx, trip, 'stops_agreed', values);
  });
  return getTaxiTrip(ctx, driverId, id);
}

export const stopRequestExpiry: Deadline = {
  name: 'taxi stop request',
  claim: claimUnansweredStopRequest,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const trip = requireTrip(await lockTaxiTrip(tx, id));
    const request = stopRequestOf(trip);
    if (request) await closeRequest(ctx, tx, trip, request, 'unanswered');
    else await saveStopRequest(tx, id, null);
  },
};

async function closeRequest(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  request: StoredStopRequest,
  status: 'declined' | 'unanswered',
): Promise<void> {
  await saveStopRequest(tx, trip.id, { ...request, status });
  emitTaxiStatus(ctx, tx, trip);
  await notifyRider(ctx, tx, trip, `stops_${status}`, { place: dropOffOf(trip).label });
}
