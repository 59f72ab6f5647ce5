import { sumPaise } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  getPaymentRow,
  listPaymentsOfTrip,
  splitPayment,
  type PaymentRow,
} from '../../dao/payment-dao';
import { lockWallet } from '../../dao/wallet-dao';
import { Refusal } from '../../refusal/refusal';
import { changePayment, createPayment, isStanding } from './payment-record';
import { refundInFull } from './refund-in-full';
import { leaveDue } from './settle';
import { toTaxiPayment, type TaxiBill } from './taxi-bills';

/** Makes a trip's fare payments add up to the amount of `corrected`. A rise becomes a due. */
export async function adjustFare(ctx: Context, tx: Tx, corrected: TaxiBill): Promise<void> {
  await lockWallet(tx, corrected.riderId);
  const parts = (await listPaymentsOfTrip(tx, corrected.tripId)).filter(
    ({ kind, remedy }) => kind === 'fare' && remedy !== 'corrected',
  );
  if (!parts.some(isStanding)) throw new Refusal('fare_taken_back');

  const risePaise = corrected.amountPaise - sumPaise(parts);
  if (risePaise <= 0) return lowerFare(ctx, tx, parts, -risePaise);
  const rise = toTaxiPayment('fare', { ...corrected, amountPaise: risePaise });
  await leaveDue(ctx, tx, await createPayment(ctx, tx, rise), null);
}

/** Takes the cut from what was already given back, then what is unpaid, and last what is paid. */
async function lowerFare(
  ctx: Context,
  tx: Tx,
  parts: PaymentRow[],
  cutPaise: number,
): Promise<void> {
  const inOrder = [
    ...parts.filter((part) => !isStanding(part)),
    ...parts.filter(({ status }) => status === 'pending').reverse(),
    ...parts.filter(({ status }) => status === 'succeeded'),
  ];
  let leftPaise = cutPaise;
  for (const { id, amountPaise } of inOrder) {
    if (leftPaise === 0) return;
    const part =
      leftPaise < amountPaise ? await splitPayment(tx, id, leftPaise) : await getPaymentRow(tx, id);
    const cut = await changePayment(ctx, tx, part, { remedy: 'corrected' });
    if (isStanding(cut)) await refundInFull(ctx, tx, cut);
    leftPaise -= cut.amountPaise;
  }
}
