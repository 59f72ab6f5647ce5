import { formatRupees, type ParsedInputOf } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockTaxiTrip, saveTripProgress } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { adjustFare } from '../money/adjust-fare';
import { refundPayment, upholdClaimAsStaff } from '../money/staff-refund';
import { toTaxiBill } from '../taxi/bill';
import { emitTaxiStatus, notifyDriver, notifyRider } from '../taxi/notify-sides';
import { logAction } from './log-action';
import { listReportedPayments, requireReportCase } from './report-cases';

export function refundReportedPayment(
  ctx: Context,
  staffId: string,
  input: ParsedInputOf<'refundReportedPayment'>,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await logDecision(ctx, tx, staffId, 'refund_payment', input);
    await refundPayment(ctx, tx, input.paymentId, input.reason);
  });
}

export function upholdReportedClaim(
  ctx: Context,
  staffId: string,
  input: ParsedInputOf<'upholdReportedClaim'>,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    await logDecision(ctx, tx, staffId, 'uphold_claim', input);
    await upholdClaimAsStaff(ctx, tx, input.paymentId, input.reason);
  });
}

/**
 * Sets a completed taxi trip's fare. It is safe to repeat, since the input is the new fare and not
 * a difference.
 */
export function correctReportedFare(
  ctx: Context,
  staffId: string,
  { id, farePaise, reason }: ParsedInputOf<'correctReportedFare'>,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const { reporterId: userId, tripRef } = await requireReportCase(tx, staffId, id);
    const trip = await lockTaxiTrip(tx, tripRef);
    if (!trip?.finalFarePaise) throw new Refusal('no_fare_to_correct');
    if (trip.finalFarePaise === farePaise) return;

    const note = `${formatRupees(trip.finalFarePaise)} to ${formatRupees(farePaise)}: ${reason}`;
    await logAction(ctx, tx, { staffId, action: 'correct_fare', userId, subjectId: tripRef, note });
    await adjustFare(ctx, tx, toTaxiBill(trip, farePaise));
    const corrected = await saveTripProgress(tx, trip, { finalFarePaise: farePaise });

    const values = { amountPaise: farePaise, reason };
    await notifyRider(ctx, tx, corrected, 'fare_corrected', values);
    await notifyDriver(ctx, tx, corrected, 'fare_corrected', values);
    emitTaxiStatus(ctx, tx, corrected);
  });
}

/** Refuses a payment that is not the reported trip's. */
async function logDecision(
  ctx: Context,
  tx: Tx,
  staffId: string,
  action: 'refund_payment' | 'uphold_claim',
  { id, paymentId, reason }: ParsedInputOf<'refundReportedPayment'>,
): Promise<void> {
  const report = await requireReportCase(tx, staffId, id);
  const payments = await listReportedPayments(tx, report);
  if (!payments.some((payment) => payment.id === paymentId)) throw new Refusal('not_found');

  const userId = report.reporterId;
  await logAction(ctx, tx, { staffId, action, userId, subjectId: paymentId, note: reason });
}
