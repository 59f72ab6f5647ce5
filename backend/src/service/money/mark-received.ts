import {
  billKeyOf,
  canPayerMark,
  isUndecidedClaim,
  type DirectMethod,
  type ParsedInputOf,
  type Payment,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { listPaymentsOfTrip, lockPayment, type PaymentRow } from '../../dao/payment-dao';
import { Refusal } from '../../refusal/refusal';
import { upholdClaim } from './claims';
import { listPayableBill } from './pay-now';
import {
  changePayment,
  isStanding,
  listPaidAsOneSum,
  recordMark,
  repaymentOf,
  stateOf,
  withFlags,
} from './payment-record';
import { getPayment } from './payment-view';
import { billWallet } from './settle';

/** Records that cash or UPI was paid. A mark by the receiver settles the whole bill. */
export async function markReceived(
  ctx: Context,
  userId: string,
  { id, method }: ParsedInputOf<'markReceived'>,
): Promise<Payment> {
  await ctx.db.transaction(async (tx) => {
    const payment = await lockPayment(tx, id);
    if (!payment || ![payment.payerId, payment.payeeId, payment.collectorId].includes(userId)) {
      throw new Refusal('not_found');
    }
    const isReceiver = userId === payment.payeeId || userId === payment.collectorId;
    if (!isReceiver) return markAsPayer(ctx, tx, payment);
    if (isSecondPayment(payment, userId, method)) {
      return returnSecondPayment(ctx, tx, payment, userId);
    }

    const receivedAs = method ?? (payment.method === 'upi' ? 'upi' : 'cash');
    const bill = [...(await listSaidPaid(tx, payment)), ...(await listPayableBill(tx, payment))];
    for (const line of bill) await confirmLine(ctx, tx, line, userId, receivedAs);
  });
  return getPayment(ctx, userId, id);
}

async function markAsPayer(ctx: Context, tx: Tx, payment: PaymentRow): Promise<void> {
  if (payment.status === 'succeeded') return;
  if (!canPayerMark(withFlags(payment))) throw new Refusal('only_payee_confirms');
  for (const line of await listPaidAsOneSum(tx, payment)) {
    await changePayment(ctx, tx, line, {
      status: 'succeeded',
      markedBy: line.payerId,
      wasSaidPaid: true,
    });
    await recordMark(ctx, tx, line, line.payerId, 'paid');
  }
}

/** Tells whether a payee is confirming money for a due that has been collected in another way. */
function isSecondPayment(due: PaymentRow, userId: string, method?: DirectMethod): boolean {
  if (due.status !== 'succeeded' || userId !== due.payeeId) return false;
  const wasUpiOvertaken = due.upiOvertakenAt !== null;
  if (due.markedBy !== userId) {
    const wasOnAnothersTrip = due.collectorId !== null && due.collectorId !== userId;
    const wasOnOwnTrip = due.collectorId === userId;
    return wasOnAnothersTrip || wasUpiOvertaken || (wasOnOwnTrip && method === 'upi');
  }
  // The payee took this due by hand with a fare, so a plain mark may only be a second tap.
  return wasUpiOvertaken && method === 'upi' && due.method === 'cash';
}

/**
 * The payee has received a due both from its payer and through a later trip, so they repay one of
 * the two. If the payer has already claimed it back, this answers their claim.
 */
async function returnSecondPayment(
  ctx: Context,
  tx: Tx,
  due: PaymentRow,
  payeeId: string,
): Promise<void> {
  await changePayment(ctx, tx, due, { markedBy: payeeId, upiOvertakenAt: null });
  await recordMark(ctx, tx, due, payeeId, 'received');

  const others = due.tripRef && due.wasSaidPaid ? await listPaymentsOfTrip(tx, due.tripRef) : [];
  const claim = others
    .filter(isStanding)
    .find(
      ({ kind, claimCause, amountPaise }) =>
        kind === 'repayment' && claimCause && amountPaise === due.amountPaise,
    );
  if (!claim) await billWallet(ctx, tx, repaymentOf(due, due.amountPaise));
  else if (isUndecidedClaim(stateOf(claim))) await upholdClaim(ctx, tx, claim);
}

/** Lists the lines of this payment's bill that only the payer has marked so far. */
async function listSaidPaid(tx: Tx, payment: PaymentRow): Promise<PaymentRow[]> {
  const tripRef = payment.collectorId ? payment.lockedByTripId : payment.tripRef;
  if (!tripRef) return [];
  return (await listPaymentsOfTrip(tx, tripRef)).filter(
    (line) => stateOf(line) === 'says_paid' && billKeyOf(line) === billKeyOf(payment),
  );
}

/** Settles one line of a bill, if it is this user's to receive. */
async function confirmLine(
  ctx: Context,
  tx: Tx,
  line: PaymentRow,
  userId: string,
  method: DirectMethod,
): Promise<void> {
  const isCollector = userId === line.collectorId;
  if (!isCollector && userId !== line.payeeId) return;

  await changePayment(ctx, tx, line, {
    ...(line.status === 'pending' && { status: 'succeeded' }),
    // A due that reached its own payee comes off the bill of the trip that was collecting it.
    ...(!isCollector && { lockedByTripId: null, collectorId: null, upiOvertakenAt: null }),
    method,
    markedBy: userId,
  });
  await recordMark(ctx, tx, line, userId, 'received');
  if (userId !== line.payeeId) await handOver(ctx, tx, line, userId);
}

/** A driver who was handed someone else's due now owes it to them. */
export function handOver(ctx: Context, tx: Tx, due: PaymentRow, driverId: string): Promise<void> {
  return billWallet(ctx, tx, {
    kind: 'handover',
    tripKind: null,
    tripRef: null,
    payerId: driverId,
    payeeId: due.payeeId,
    amountPaise: due.amountPaise,
  });
}
