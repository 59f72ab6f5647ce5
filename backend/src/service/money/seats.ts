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

/** The caller hands this in to decide what a card's outcome means for its booking. */
export interface SeatChargeListener extends Pick<ChargeHandler, 'lockFirst'> {
  /** Runs in the transaction that records the card's outcome. */
  onOutcome(ctx: Context, tx: Tx, bookingId: string, isPaid: boolean): Promise<void>;
}

/**
 * Takes and holds the price of a booking that is being confirmed. Cash and UPI have nothing to
 * take yet, so they are `settled` too. While it is `charging`, the caller holds the seats.
 */
export async function chargeSeats(
  ctx: Context,
  tx: Tx,
  bill: SeatBill,
  listener: SeatChargeListener,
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
  const seatPayment = await createPayment(ctx, tx, toSeatPayment(bill));
  await startCharge(ctx, tx, seatCharges(listener), {
    payerId,
    card,
    payments: [seatPayment],
  });
  return 'charging';
}

/** Lets a repeated request wait for the charge that the first one started. */
export async function awaitSeatCharge(
  ctx: Context,
  bookingId: string,
  listener: SeatChargeListener,
): Promise<void> {
  const seatPayment = await findBookingPayment(ctx.db, bookingId, 'seat');
  if (seatPayment) await awaitFirstAnswer(ctx, seatCharges(listener), seatPayment);
}

export function seatChargeDeadline(listener: SeatChargeListener): Deadline {
  return chargeDeadline(seatCharges(listener));
}

/** Cash and UPI seats are billed when the ride starts. */
export async function makeSeatsPayable(ctx: Context, tx: Tx, bill: SeatBill): Promise<void> {
  if (isPaidDirectly(bill.choice.paymentMethod)) await createPayment(ctx, tx, toSeatPayment(bill));
}

/**
 * Refunds whatever a booking has paid, by the method that paid it, or voids what is still pending.
 * It is safe to repeat.
 */
export async function refundSeats(ctx: Context, tx: Tx, bookingId: string): Promise<void> {
  const seatPayment = await lockBookingPayment(tx, bookingId, 'seat');
  if (!seatPayment || !isStillHeld(seatPayment)) return;

  if (seatPayment.status === 'pending') await voidPayment(ctx, tx, seatPayment);
  else if (seatPayment.method === 'wallet') await refundToWallet(ctx, tx, seatPayment);
  else if (seatPayment.method === 'card') await refundToCard(ctx, tx, seatPayment);
  else await askPayeeToRepay(ctx, tx, seatPayment);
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
    const seatPayment = await lockBookingPayment(tx, bookingId, 'seat');
    if (!seatPayment || !isStillHeld(seatPayment)) continue;
    await changePayment(ctx, tx, seatPayment, { isHeld: false });
    if (holdUntil) {
      await insertHold(tx, {
        paymentId: seatPayment.id,
        userId: payeeOf(seatPayment),
        releaseAt: holdUntil,
      });
    }

    const commission = commissionOn(seatPayment, commissionPercent);
    const isWithOperator =
      seatPayment.status === 'succeeded' && !isPaidDirectly(seatPayment.method);
    if (isWithOperator) await payHost(ctx, tx, seatPayment, commission);
    else commissionsToBill.push(commission);
  }
  // Commission is billed last, so that this ride's own earnings can pay it.
  for (const commission of commissionsToBill) await billWallet(ctx, tx, commission);
}

/** Undoes `releaseSeats` for a passenger who says that they did not ride. */
export async function refundReleasedSeats(ctx: Context, tx: Tx, bookingId: string): Promise<void> {
  const seatPayment = await lockBookingPayment(tx, bookingId, 'seat');
  if (!seatPayment) return;
  // The refund draws on the host's wallet, so an earning that is waiting goes in first if it fits.
  const hold = await lockHold(tx, seatPayment.id);
  if (hold?.deferredPaise) await creditHeldEarning(ctx, tx, hold, hold.deferredPaise);
  await refundOnPayersWord(ctx, tx, seatPayment.id);
  await endHold(ctx, tx, seatPayment.id);
}

function isStillHeld(seatPayment: PaymentRow): boolean {
  return (
    seatPayment.isHeld && (seatPayment.status === 'pending' || seatPayment.status === 'succeeded')
  );
}

async function payHost(
  ctx: Context,
  tx: Tx,
  seatPayment: PaymentRow,
  commission: NewPayment,
): Promise<void> {
  if (commission.amountPaise > 0) {
    await changePayment(ctx, tx, await createPayment(ctx, tx, commission), { status: 'succeeded' });
  }
  await creditPayee(ctx, tx, seatPayment, seatPayment.amountPaise - commission.amountPaise);
}

function seatCharges(listener: SeatChargeListener): ChargeHandler {
  async function reportOutcome(
    ctx: Context,
    tx: Tx,
    seatPayment: PaymentRow,
    isPaid: boolean,
  ): Promise<void> {
    if (seatPayment.tripRef) await listener.onOutcome(ctx, tx, seatPayment.tripRef, isPaid);
  }
  return {
    purpose: 'seat',
    lockFirst: listener.lockFirst,
    async onPaid(ctx, tx, seatPayment): Promise<void> {
      await recordCollected(ctx, tx, seatPayment, 'card');
      await reportOutcome(ctx, tx, seatPayment, true);
    },
    async onDeclined(ctx, tx, seatPayment): Promise<void> {
      await voidPayment(ctx, tx, seatPayment);
      await reportOutcome(ctx, tx, seatPayment, false);
    },
  };
}

function commissionOn(seatPayment: PaymentRow, percent: number): NewPayment {
  return {
    kind: 'commission',
    tripKind: seatPayment.tripKind,
    tripRef: seatPayment.tripRef,
    payerId: payeeOf(seatPayment),
    payeeId: null,
    amountPaise: commissionPaise(percent, seatPayment.amountPaise),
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
