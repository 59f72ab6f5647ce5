import type { ParsedInputOf } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { saveAnswer } from '../../dao/desk-dao';
import { getPaymentRow } from '../../dao/payment-dao';
import { lockRide } from '../../dao/ride-dao';
import { lockUser } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { completeLockedRide } from '../carpool/complete-ride';
import { wasRaisedByUser } from '../cases/open-case';
import { stateOf } from '../money/payment-record';
import { notify } from '../notifications/notify';
import { cancelTripAsStaff } from '../taxi/cancel-trip';
import { endTripAsStaff } from '../taxi/end-trip';
import { logAction } from './log-action';
import { requireReportCase } from './report-cases';

export function answerReport(
  ctx: Context,
  staffId: string,
  { id, answer }: ParsedInputOf<'answerReport'>,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const report = await requireReportCase(tx, staffId, id);
    const { reporterId: userId, tripKind, tripRef, paymentId } = report;
    // An answer closes the case, and nobody would then be left to decide the objection.
    if (paymentId && stateOf(await getPaymentRow(tx, paymentId)) === 'disputed') {
      throw new Refusal('claim_undecided');
    }
    await logAction(ctx, tx, { staffId, action: 'answer_report', userId, subjectId: id });

    // An answer may name its reader, so none is kept for a deleted account.
    const { deletedAt } = await lockUser(tx, userId);
    const isFirstAnswer = await saveAnswer(tx, id, deletedAt ? '' : answer, ctx.clock.now());
    if (!isFirstAnswer) throw new Refusal('already_decided');
    if (deletedAt || !wasRaisedByUser(report)) return;

    const trip = { kind: tripKind, id: tripRef };
    await notify(ctx, tx, { userId, kind: 'report_answered', values: { reason: answer }, trip });
  });
}

export async function closeReportedTrip(ctx: Context, staffId: string, id: string): Promise<void> {
  const { reporterId, tripRef, rideId, closesBy } = await requireReportCase(ctx.db, staffId, id);
  if (!closesBy) throw new Refusal('trip_not_stuck');
  const log = (tx: Tx): Promise<void> =>
    logAction(ctx, tx, { staffId, action: 'close_trip', userId: reporterId, subjectId: tripRef });

  // Ending a taxi trip reads its meter first, so it opens its own transaction.
  if (!rideId && closesBy === 'ending') return endTripAsStaff(ctx, tripRef, log);

  await ctx.db.transaction(async (tx) => {
    if (rideId) await finishStuckRide(ctx, tx, rideId);
    else await cancelTripAsStaff(ctx, tx, tripRef);
    await log(tx);
  });
}

async function finishStuckRide(ctx: Context, tx: Tx, rideId: string): Promise<void> {
  const ride = await lockRide(tx, rideId);
  if (ride?.status !== 'started') throw new Refusal('trip_not_stuck');
  await completeLockedRide(ctx, tx, ride);
}
