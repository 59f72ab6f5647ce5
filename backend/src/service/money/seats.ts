import { commissionPaise, isPaidDirectly, type PaymentChoice } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  findBookingPayment,
  lockBookingPayment,
  type NewPayment,
  type PaymentRow,
} from '../../dao/payment-dao';
import { lockRideOfCharge } from '../../dao/ride-dao';
import { lockWallet } from '../../dao/wallet-dao';
import type { Deadline } from '../../sweep/deadline';
import { awaitFirstAnswer, chargeDeadline, startCharge, type ChargeHandler } from './card-charges';
import { findCard } from './cards';
import { changePayment, createPayment, payeeOf, voidPayment } from './payment-record';
import { askPayeeToRepay, refundToCard, refundToWallet } from './refunds';
import { billWallet, creditPayee, payFromWallet, recordCollected } from './settle';

export interface SeatBill {
  bookingId: string;
  passengerId: string;
  hostId: string;
  amountPaise: number;
  choice: PaymentChoice;
}

/** Confirms or fails a booking, in the transaction that records its card's outcome. */
export type SeatChargeListener = (
  ctx: Context,
  tx: Tx,
  bookingId: string,
  isPaid: boolean,
) => Promise<void>;

/**
 * Takes and holds the price of a booking that is being confirmed. Cash and UPI have nothing to
 * take yet, so they are `settled` too. While it is `charging`, the caller holds the seats.
 */
export async function chargeSeats(
  ctx: Context,
  tx: Tx,
  bill: SeatBill,
  onCardOutcome: SeatChargeListener,
): Promise<'settled' | 'charging' | 'failed'> {
  const { passengerId: payerId, choice } = bill;
  if (isPaidDirectly(choice.paymentMethod)) return 'settled';

  const wallet = await lockWallet(tx, payerId);
  if (choice.paymentMethod === 'wallet') {
    if (wallet.balancePaise < bill.amountPaise) return 'failed';
    await payFromWallet(ctx, tx, await createPayment(ctx, tx, toSeatPayment(bill)));
    return 'settled';
  }

  const card = await findCard(ctx, tx, payerId, choice.cardId);
  if (!card) return 'failed';
  const seat = await createPayment(ctx, tx, toSeatPayment(bill));
  await startCharge(ctx, tx, seatCharges(onCardOutcome), { payerId, card, payments: [seat] });
  return 'charging';
}

/** Lets a repeated request wait for the charge that the first one started. */
export async function awaitSeatCharge(
  ctx: Context,
  bookingId: string,
  onCardOutcome: SeatChargeListener,
): Promise<void> {
  const seat = await findBookingPayment(ctx.db, bookingId, 'seat');
  if (seat) await awaitFirstAnswer(ctx, seatCharges(onCardOutcome), seat);
}

export function seatChargeDeadline(onCardOutcome: SeatChargeListener): Deadline {
  return chargeDeadline(seatCharges(onCardOutcome));
}

/** Cash and UPI seats are billed when the ride starts. */
export async function makeSeatsPayable(ctx: Context, tx: Tx, bill: SeatBill): Promise<void> {
  if (isPaidDirectly(bill.choice.paymentMethod)) await createPayment(ctx, tx, toSeatPayment(bill));
}

/** Undoes whatever a booking has paid or is paying, the way it came. Safe to repeat. */
export async function refundSeats(ctx: Context, tx: Tx, bookingId: string): Promise<void> {
  const seat = await lockBookingPayment(tx, bookingId, 'seat');
  if (!seat || !isStillHeld(seat)) return;

  if (seat.status === 'pending') await voidPayment(ctx, tx, seat);
  else if (seat.method === 'wallet') await refundToWallet(ctx, tx, seat);
  else if (seat.method === 'card') await refundToCard(ctx, tx, seat);
  else await askPayeeToRepay(ctx, tx, seat);
}

/** Gives the host the held money less commission, and bills the commission on the other seats. */
export async function releaseSeats(ctx: Context, tx: Tx, bookingIds: string[]): Promise<void> {
  const paidToHost: PaymentRow[] = [];
  for (const bookingId of bookingIds) {
    const seat = await lockBookingPayment(tx, bookingId, 'seat');
    if (!seat || !isStillHeld(seat)) continue;
    await changePayment(ctx, tx, seat, { isHeld: false });
    if (seat.status === 'succeeded' && !isPaidDirectly(seat.method)) await payHost(ctx, tx, seat);
    else paidToHost.push(seat);
  }
  // Last, so that this ride's own earnings can pay it.
  for (const seat of paidToHost) await billWallet(ctx, tx, commissionOn(ctx, seat));
}

function isStillHeld(seat: PaymentRow): boolean {
  return seat.isHeld && (seat.status === 'pending' || seat.status === 'succeeded');
}

async function payHost(ctx: Context, tx: Tx, seat: PaymentRow): Promise<void> {
  const commission = commissionOn(ctx, seat);
  if (commission.amountPaise > 0) {
    await changePayment(ctx, tx, await createPayment(ctx, tx, commission), { status: 'succeeded' });
  }
  await creditPayee(ctx, tx, seat, seat.amountPaise - commission.amountPaise);
}

function seatCharges(onCardOutcome: SeatChargeListener): ChargeHandler {
  async function tell(ctx: Context, tx: Tx, seat: PaymentRow, isPaid: boolean): Promise<void> {
    if (seat.tripRef) await onCardOutcome(ctx, tx, seat.tripRef, isPaid);
  }
  return {
    purpose: 'seat',
    lockFirst: lockRideOfCharge,
    async onPaid(ctx, tx, seat): Promise<void> {
      await recordCollected(ctx, tx, seat, 'card');
      await tell(ctx, tx, seat, true);
    },
    async onDeclined(ctx, tx, seat): Promise<void> {
      await voidPayment(ctx, tx, seat);
      await tell(ctx, tx, seat, false);
    },
  };
}

function commissionOn(ctx: Context, seat: PaymentRow): NewPayment {
  return {
    kind: 'commission',
    tripKind: seat.tripKind,
    tripRef: seat.tripRef,
    payerId: payeeOf(seat),
    payeeId: null,
    amountPaise: commissionPaise(ctx.rules, seat.amountPaise),
    method: 'wallet',
  };
}

function toSeatPayment(bill: SeatBill): NewPayment {
  return {
    kind: 'seat',
    tripKind: 'booking',
    tripRef: bill.bookingId,
    payerId: bill.passengerId,
    payeeId: bill.hostId,
    amountPaise: bill.amountPaise,
    method: bill.choice.paymentMethod,
  };
}
