import { randomUUID } from 'node:crypto';
import type { Context } from '@humraah/backend/context';
import type { Tx } from '@humraah/backend/dao/db';
import { listTripPayments } from '@humraah/backend/service/money/payment-view';
import {
  chargeSeats,
  makeSeatsPayable,
  refundSeats,
  releaseSeats,
} from '@humraah/backend/service/money/seats';
import { billCancellationFee, billFare } from '@humraah/backend/service/money/taxi-bills';
import type { PaymentChoice, PaymentMethod } from '@humraah/contract';
import { assert, vi } from 'vitest';
import {
  aCard,
  anApprovedUser,
  aUser,
  db,
  server,
  topUp,
  type CardToken,
  type TestPerson,
} from '../harness';

interface BillOverrides {
  payer?: TestPerson;
  payee?: TestPerson;
  /** A method, or the token of the card to pay with. */
  by?: Exclude<PaymentMethod, 'card'> | CardToken;
  /** Added to the payer's wallet first. */
  balancePaise?: number;
  amountPaise?: number;
  /** A taxi's estimate, which is its fare unless told. */
  estimatePaise?: number;
}

/** Calls a money function as another area would, inside that area's transaction. */
export function inTx<Args extends unknown[], Result>(
  step: (ctx: Context, tx: Tx, ...args: Args) => Promise<Result>,
  ...args: Args
) {
  return db.transaction((tx) => step(server.ctx, tx, ...args));
}

export function first<Item>([item]: Item[]) {
  assert(item);
  return item;
}

async function aBill({ by = 'cash', balancePaise, ...overrides }: BillOverrides) {
  const payer = overrides.payer ?? (await aUser());
  const payee = overrides.payee ?? (await anApprovedUser());
  if (balancePaise) await topUp(payer, balancePaise);
  const choice: PaymentChoice =
    by === 'cash' || by === 'upi' || by === 'wallet'
      ? { paymentMethod: by }
      : { paymentMethod: 'card', cardId: (await aCard(payer, by)).id };

  const tripRef = randomUUID();
  const payments = (viewer = payer) => listTripPayments(server.ctx, db, tripRef, viewer.id);
  const taxi = {
    tripId: tripRef,
    riderId: payer.id,
    driverId: payee.id,
    choice,
    collectsDues: true,
  };
  return { payer, payee, choice, tripRef, payments, taxi };
}

/** A taxi trip that has not ended. Its fare is ₹150 unless told. */
export async function aBookedTaxi({ amountPaise = 15_000, ...overrides }: BillOverrides = {}) {
  const bill = await aBill(overrides);
  const { estimatePaise = amountPaise } = overrides;
  return { ...bill, end: () => inTx(billFare, { ...bill.taxi, amountPaise, estimatePaise }) };
}

export async function aFare(overrides: BillOverrides = {}) {
  const trip = await aBookedTaxi(overrides);
  const { duesPaise } = await trip.end();
  return { ...trip, duesPaise, payment: first(await trip.payments()) };
}

/** A cancellation fee of ₹30 unless told. By cash, it is a due. */
export async function aFee({ amountPaise = 3000, ...overrides }: BillOverrides = {}) {
  const bill = await aBill(overrides);
  await inTx(billCancellationFee, { ...bill.taxi, amountPaise, estimatePaise: 15_000 });
  return { ...bill, payment: first(await bill.payments()) };
}

/** Seats worth ₹600 unless told, on a ride that has started. */
export async function aSeat({ amountPaise = 60_000, ...overrides }: BillOverrides = {}) {
  const bill = await aBill(overrides);
  const { tripRef: bookingId, payer, payee, choice } = bill;
  const seatBill = { bookingId, passengerId: payer.id, hostId: payee.id, amountPaise, choice };
  const onCardOutcome = vi.fn();
  const outcome = await inTx(chargeSeats, seatBill, {
    onOutcome: async (_ctx, _tx, id, isPaid) => onCardOutcome(id, isPaid),
  });
  await inTx(makeSeatsPayable, seatBill);
  return {
    ...bill,
    outcome,
    onCardOutcome,
    payment: async () => first(await bill.payments()),
    refund: () => inTx(refundSeats, bookingId),
    complete: () => inTx(releaseSeats, [{ bookingId, commissionPercent: 10 }]),
  };
}

export async function aCompletedSeat(overrides: BillOverrides = {}) {
  const seat = await aSeat(overrides);
  await seat.complete();
  return seat;
}

export async function earn(person: TestPerson, amountPaise: number) {
  await aFare({ payee: person, by: 'tok_succeeds', amountPaise });
}

export async function anEarner(amountPaise: number) {
  const driver = await anApprovedUser();
  await earn(driver, amountPaise);
  return driver;
}
