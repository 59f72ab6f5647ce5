import type { Payment } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import {
  findPaymentView,
  listPaymentViewsOfTrips,
  type PaymentViewRow,
} from '../../dao/payment-view-dao';
import { Refusal } from '../../refusal/refusal';
import { judgeNotReceived } from './not-received-rule';
import { isCharging, tripOf } from './payment-record';
import { judgeSayPaid } from './say-paid-rule';

export const OPERATOR_NAME = 'Humraah';

export async function getPayment(ctx: Context, viewerId: string, id: string): Promise<Payment> {
  const row = await findPaymentView(ctx.db, id, viewerId);
  if (!row) throw new Refusal('not_found');
  return toPayment(ctx, row, viewerId);
}

/** A taxi trip's payments include the dues that it collects. */
export async function listTripPayments(
  ctx: Context,
  db: Db,
  tripRef: string,
  viewerId: string,
): Promise<Payment[]> {
  return (await listPaymentsByTrip(ctx, db, [tripRef], viewerId)).get(tripRef) ?? [];
}

export async function listPaymentsByTrip(
  ctx: Context,
  db: Db,
  tripRefs: string[],
  viewerId: string,
): Promise<Map<string, Payment[]>> {
  const byTrip = new Map(tripRefs.map((tripRef): [string, Payment[]] => [tripRef, []]));
  for (const row of await listPaymentViewsOfTrips(db, tripRefs, viewerId)) {
    byTrip.get(row.shownWith)?.push(toPayment(ctx, row, viewerId));
  }
  return byTrip;
}

/**
 * Only the payer is shown the card's details, and a driver who collects a due is shown nothing
 * about its trip.
 */
export function toPayment(ctx: Context, row: PaymentViewRow, viewerId: string): Payment {
  const isPayer = viewerId === row.payerId;
  const isParty = isPayer || viewerId === row.payeeId;
  const notReceived = judgeNotReceived(ctx.rules, row, viewerId, ctx.clock.now());
  return {
    id: row.id,
    kind: row.kind,
    tripRef: isParty ? row.tripRef : null,
    trip: isParty ? tripOf(row) : null,
    tripDestination: isParty ? row.tripDestination : null,
    payerId: row.payerId,
    payerName: row.payerName,
    payeeId: row.payeeId,
    payeeName: row.payeeName ?? OPERATOR_NAME,
    payeeUpiId: row.status === 'pending' ? upiIdToPay(ctx, row, viewerId) : null,
    amountPaise: row.amountPaise,
    refundedPaise: row.refundedPaise,
    refundedTo: row.refundedTo,
    method: row.method,
    status: row.status,
    processorRef: isPayer ? row.processorRef : null,
    cardLast4: isPayer ? row.cardLast4 : null,
    isDue: row.isDue,
    lockedByTripId: row.lockedByTripId,
    collectorId: row.collectorId,
    collectorName: isPayer ? row.collectorName : null,
    isHeld: row.isHeld,
    isCharging: isCharging(row),
    bankUrl: isPayer && isCharging(row) ? row.bankUrl : null,
    shortfall: row.shortfall,
    markedBy: row.markedBy,
    canSayNotReceived: notReceived === 'claim' || notReceived === 'objection',
    canSayPaid: isPayer && judgeSayPaid(ctx, row) !== 'not_possible',
    claimCause: row.claimCause,
    claimStatus: row.claimStatus,
    claimEndsAt: row.claimEndsAt?.toISOString() ?? null,
    remedy: row.remedy,
    createdAt: row.createdAt.toISOString(),
  };
}

function upiIdToPay(ctx: Context, row: PaymentViewRow, viewerId: string): string | null {
  const dealsWithCollector = viewerId === row.payerId || viewerId === row.collectorId;
  if (row.collectorId && dealsWithCollector) return row.collectorUpiId;
  return row.payeeId ? row.payeeUpiId : ctx.config.operatorUpiId;
}
