import { sumPaise, type DriverEarnings, type PaymentChoice } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db, Tx } from '../../dao/db';
import {
  insertBilledDue,
  sumTaxiPaymentsTo,
  type NewPayment,
  type PaymentRow,
} from '../../dao/payment-dao';
import { lockDuesOfTrip } from './dues';
import { payByCard } from './pay-by-card';
import { changePayment, createPayment } from './payment-record';
import { billWallet, leaveDue, payFromWallet, payPartFromWallet } from './settle';

export interface TaxiBill {
  tripId: string;
  riderId: string;
  driverId: string;
  amountPaise: number;
  choice: PaymentChoice;
}

/** Bills the fare, and the dues that the trip locked. Cash and UPI wait to be marked. */
export async function billFare(
  ctx: Context,
  tx: Tx,
  bill: TaxiBill,
): Promise<{ duesPaise: number }> {
  const { paymentMethod, cardId } = bill.choice;
  const dues = await addDuesToBill(ctx, tx, bill);
  const fare = await createPayment(ctx, tx, toNewPayment('fare', bill));

  if (paymentMethod === 'wallet') await payWhatWalletHolds(ctx, tx, fare, dues);
  if (paymentMethod === 'card') {
    await payByCard(ctx, tx, [fare, ...dues], { payerId: bill.riderId, cardId });
  }
  return { duesPaise: sumPaise(dues) };
}

export async function billCancellationFee(ctx: Context, tx: Tx, bill: TaxiBill): Promise<void> {
  if (bill.amountPaise === 0) return;
  const { paymentMethod, cardId } = bill.choice;
  const owed = toNewPayment('cancellation_fee', bill);
  if (paymentMethod === 'wallet') return billWallet(ctx, tx, owed);

  const fee = await createPayment(ctx, tx, owed);
  if (paymentMethod === 'card') await payByCard(ctx, tx, [fee], { payerId: bill.riderId, cardId });
  else await leaveDue(ctx, tx, fee, null);
}

/** A driver's fares and fees, by how they were paid. */
export async function sumTakings(
  db: Db,
  driverId: string,
  since: Date,
): Promise<DriverEarnings['today']> {
  const { trips, ...byMethod } = await sumTaxiPaymentsTo(db, driverId, since);
  const totalPaise = byMethod.cash + byMethod.card + byMethod.upi + byMethod.wallet;
  return { trips, totalPaise, byMethod };
}

async function addDuesToBill(ctx: Context, tx: Tx, bill: TaxiBill): Promise<PaymentRow[]> {
  const collected = {
    collectorId: bill.driverId,
    method: bill.choice.paymentMethod,
    shortfall: null,
  };
  const dues: PaymentRow[] = [];
  for (const due of await lockDuesOfTrip(tx, bill.riderId, bill.tripId)) {
    await insertBilledDue(tx, bill.tripId, due.id);
    dues.push(await changePayment(ctx, tx, due, collected));
  }
  return dues;
}

/** The fare comes first and may be paid in part. A due is paid whole or not at all. */
async function payWhatWalletHolds(
  ctx: Context,
  tx: Tx,
  fare: PaymentRow,
  dues: PaymentRow[],
): Promise<void> {
  const remainder = await payPartFromWallet(ctx, tx, fare);
  if (remainder) await leaveDue(ctx, tx, remainder, 'wallet_short');
  for (const due of dues) {
    if (!(await payFromWallet(ctx, tx, due))) await leaveDue(ctx, tx, due, 'wallet_short');
  }
}

function toNewPayment(kind: 'fare' | 'cancellation_fee', bill: TaxiBill): NewPayment {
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
