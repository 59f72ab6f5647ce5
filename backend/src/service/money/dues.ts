import { formatRupees, sumPaise } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db, Tx } from '../../dao/db';
import {
  findPayerOfLockedDues,
  listPendingPaymentsBy,
  setDuesLock,
  type PaymentRow,
} from '../../dao/payment-dao';
import { lockWallet } from '../../dao/wallet-dao';
import { Refusal } from '../../refusal/refusal';
import { isCharging } from './payment-record';

export async function listDues(db: Db, userId: string): Promise<PaymentRow[]> {
  return (await listPendingPaymentsBy(db, userId)).filter(({ isDue }) => isDue);
}

/** The dues that no trip and no card is already collecting, oldest first. */
export async function listOpenDues(db: Db, userId: string): Promise<PaymentRow[]> {
  return (await listDues(db, userId)).filter((due) => !due.lockedByTripId && !isCharging(due));
}

/** What a taxi trip booked now would collect on top of its fare. */
export async function sumOpenDues(db: Db, userId: string): Promise<number> {
  return sumPaise(await listOpenDues(db, userId));
}

export async function requireDuesWithinLimit(ctx: Context, db: Db, userId: string): Promise<void> {
  const duesPaise = sumPaise(await listDues(db, userId));
  if (duesPaise > ctx.rules.wallet.maxDuesPaise) {
    throw new Refusal('dues_over_limit', { dues: formatRupees(duesPaise) });
  }
}

/** Puts the rider's open dues on this trip, where nothing else can settle them. Gives their sum. */
export async function lockDues(tx: Tx, userId: string, tripId: string): Promise<number> {
  await lockWallet(tx, userId);
  const dues = await listOpenDues(tx, userId);
  if (dues.length > 0) await setDuesLock(tx, idsOf(dues), tripId);
  return sumPaise(dues);
}

/** For a trip that ends without a fare. */
export async function releaseDues(tx: Tx, tripId: string): Promise<void> {
  const riderId = await findPayerOfLockedDues(tx, tripId);
  if (riderId) await setDuesLock(tx, idsOf(await lockDuesOfTrip(tx, riderId, tripId)), null);
}

export async function lockDuesOfTrip(
  tx: Tx,
  riderId: string,
  tripId: string,
): Promise<PaymentRow[]> {
  await lockWallet(tx, riderId);
  return (await listDues(tx, riderId)).filter((due) => due.lockedByTripId === tripId);
}

function idsOf(dues: PaymentRow[]): string[] {
  return dues.map(({ id }) => id);
}
