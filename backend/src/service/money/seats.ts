import { commissionPaise, isPaidDirectly, type PaymentChoice } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { insertHold, lockHold } from '../../dao/earning-hold-dao';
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
import { creditHeldEarning, endHold } from './earning-holds';
import { changePayment, createPayment, payeeOf, voidPayment } from './payment-record';
import { refundOnPayersWord } from './refund-in-full';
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

export interface SeatRelease {
  bookingId: string;
  commissionPercent: number;
  /** Until this moment, what the seat earns cannot be paid out. */
  holdUntil?: Date | null;
}

/** Gives the host the held money less commission, and bills the commission on the other seats. */
export async function releaseSeats(ctx: Context, tx: Tx, releases: SeatRelease[]): Promise<void> {
  const commissionsToBill: NewPayment[] = [];
  for (const { bookingId, commissionPercent, holdUntil } of releases) {
    const seat = await lockBookingPayment(tx, bookingId, 'seat');
    if (!seat || !isStillHeld(seat)) continue;
    await changePayment(ctx, tx, seat, { isHeld: false });
    if (holdUntil) {
      await insertHold(tx, { paymentId: seat.id, userId: payeeOf(seat), releaseAt: holdUntil });
    }

    const commission = commissionOn(seat, commissionPercent);
    const isWithOperator = seat.status === 'succeeded' && !isPaidDirectly(seat.method);
    if (isWithOperator) await payHost(ctx, tx, seat, commission);
    else commissionsToBill.push(commission);
  }
  // Last, so that this ride's own earnings can pay it.
  for (const commission of commissionsToBill) await billWallet(ctx, tx, commission);
}

/** Undoes `releaseSeats` for a passenger who says that they did not ride. */
export async function refundReleasedSeats(ctx: Context, tx: Tx, bookingId: string): Promise<void> {
  const seat = await lockBookingPayment(tx, bookingId, 'seat');
  if (!seat) return;
  // The refund draws on the host's wallet, so an earning that is waiting goes in first if it fits.
  const hold = await lockHold(tx, seat.id);
  if (hold?.deferredPaise) await creditHeldEarning(ctx, tx, hold, hold.deferredPaise);
  await refundOnPayersWord(ctx, tx, seat.id);
  await endHold(ctx, tx, seat.id);
}

function isStillHeld(seat: PaymentRow): boolean {
  return seat.isHeld && (seat.status === 'pending' || seat.status === 'succeeded');
}

async function payHost(
  ctx: Context,
  tx: Tx,
  seat: PaymentRow,
  commission: NewPayment,
): Promise<void> {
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

function commissionOn(seat: PaymentRow, percent: number): NewPayment {
  return {
    kind: 'commission',
    tripKind: seat.tripKind,
    tripRef: seat.tripRef,
    payerId: payeeOf(seat),
    payeeId: null,
    amountPaise: commissionPaise(percent, seat.amountPaise),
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
