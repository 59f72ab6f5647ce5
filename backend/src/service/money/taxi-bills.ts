import {
  isPaidDirectly,
  sumPaise,
  type DriverEarnings,
  type PaymentChoice,
  type Rules,
} from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import type { Db, Tx } from '../../dao/db';
import {
  listPaymentsOfTrip,
  sumTaxiPaymentsTo,
  type NewPayment,
  type PaymentRow,
} from '../../dao/payment-dao';
import { lockWallet } from '../../dao/wallet-dao';
import { openClaim } from './claims';
import { listOpenDues } from './dues';
import { overtakeUpi } from './paid-twice';
import { payByCard } from './pay-by-card';
import { changePayment, createPayment, stateOf } from './payment-record';
import { billWallet, leaveDue, payFromWallet, payPartFromWallet } from './settle';

export interface TaxiBill {
  tripId: string;
  riderId: string;
  driverId: string;
  amountPaise: number;
  /** The rider agreed to this fare when they booked. */
  estimatePaise: number;
  choice: PaymentChoice;
  collectsDues: boolean;
}

/**
 * Bills the fare together with the rider's open dues, and returns the sum of the dues on the bill.
 * A cash or UPI payment stays pending until it is marked as received.
 */
export async function billFare(
  ctx: Context,
  tx: Tx,
  bill: TaxiBill,
): Promise<{ duesPaise: number }> {
  const { paymentMethod, cardId } = bill.choice;
  await lockWallet(tx, bill.riderId);
  const dues = bill.collectsDues ? await addDuesToBill(ctx, tx, bill) : [];

  const whole = toTaxiPayment('fare', bill);
  const excessPaise = excessOverEstimatePaise(ctx.rules, bill);
  const fare = await createPayment(ctx, tx, {
    ...whole,
    amountPaise: bill.amountPaise - excessPaise,
  });
  if (excessPaise > 0) {
    const excess = await createPayment(ctx, tx, { ...whole, amountPaise: excessPaise });
    await openClaim(ctx, tx, excess, 'above_estimate');
  }

  if (paymentMethod === 'wallet') {
    return { duesPaise: sumPaise(await payWhatWalletHolds(ctx, tx, fare, dues)) };
  }
  if (paymentMethod === 'card') {
    await payByCard(ctx, tx, [fare, ...dues], { payerId: bill.riderId, cardId });
  }
  return { duesPaise: sumPaise(dues) };
}

/**
 * Tolls join a cash or UPI fare that is still to be paid, since the rider sees the sum before they
 * hand it over. In any other case they rest on the driver's word, so they are a claim.
 */
export async function billTolls(ctx: Context, tx: Tx, bill: TaxiBill): Promise<void> {
  if (bill.amountPaise === 0) return;
  await lockWallet(tx, bill.riderId);
  const owed = toTaxiPayment('tolls', bill);
  const unpaidFare = (await listPaymentsOfTrip(tx, bill.tripId)).find(
    (payment) => payment.kind === 'fare' && stateOf(payment) === 'unpaid',
  );
  if (unpaidFare) await createPayment(ctx, tx, { ...owed, method: unpaidFare.method });
  else await openClaim(ctx, tx, await createPayment(ctx, tx, owed), 'tolls');
}

export async function billCancellationFee(ctx: Context, tx: Tx, bill: TaxiBill): Promise<void> {
  if (bill.amountPaise === 0) return;
  const { paymentMethod, cardId } = bill.choice;
  const owed = toTaxiPayment('cancellation_fee', bill);
  if (paymentMethod === 'wallet') return billWallet(ctx, tx, owed);

  const fee = await createPayment(ctx, tx, owed);
  if (paymentMethod === 'card') await payByCard(ctx, tx, [fee], { payerId: bill.riderId, cardId });
  else await leaveDue(ctx, tx, fee, null);
}

/** Adds up a driver's fares and fees by how they were paid. */
export async function sumTakings(
  db: Db,
  driverId: string,
  since: Date,
): Promise<DriverEarnings['today']> {
  const { trips, ...byMethod } = await sumTaxiPaymentsTo(db, driverId, since);
  const totalPaise = byMethod.cash + byMethod.card + byMethod.upi + byMethod.wallet;
  return { trips, totalPaise, byMethod };
}

/**
 * A wallet or a card is charged without asking, so any part of a fare that is far above the
 * estimate becomes a claim instead.
 */
function excessOverEstimatePaise(rules: Rules, bill: TaxiBill): number {
  if (isPaidDirectly(bill.choice.paymentMethod)) return 0;
  const limitPaise = Math.floor((bill.estimatePaise * rules.claims.fareAbovePercent) / 100);
  return Math.max(0, bill.amountPaise - limitPaise);
}

async function addDuesToBill(ctx: Context, tx: Tx, bill: TaxiBill): Promise<PaymentRow[]> {
  const collected = {
    lockedByTripId: bill.tripId,
    collectorId: bill.driverId,
    method: bill.choice.paymentMethod,
    shortfall: null,
    claimEndsAt: addSeconds(ctx.clock.now(), ctx.rules.claims.notReceivedWithinS),
  };
  const dues: PaymentRow[] = [];
  for (const due of await listOpenDues(tx, bill.riderId)) {
    dues.push(await changePayment(ctx, tx, due, { ...collected, ...overtakeUpi(ctx, due) }));
  }
  return dues;
}

/**
 * Pays the fare first, in part if need be, and then each due that fits whole. Returns the dues that
 * were paid.
 */
async function payWhatWalletHolds(
  ctx: Context,
  tx: Tx,
  fare: PaymentRow,
  dues: PaymentRow[],
): Promise<PaymentRow[]> {
  const remainder = await payPartFromWallet(ctx, tx, fare);
  if (remainder) await leaveDue(ctx, tx, remainder, 'wallet_short');
  const paid: PaymentRow[] = [];
  for (const due of dues) {
    if (await payFromWallet(ctx, tx, due)) paid.push(due);
    else await leaveDue(ctx, tx, due, 'wallet_short');
  }
  return paid;
}

export function toTaxiPayment(
  kind: 'fare' | 'tolls' | 'cancellation_fee',
  bill: TaxiBill,
): NewPayment {
  return {
    kind,
    tripKind: 'taxi',
    tripRef: bill.tripId,
    payerId: bill.riderId,
    payeeId: bill.driverId,
    amountPaise: bill.amountPaise,
    method: bill.choice.paymentMethod,
  };
}
