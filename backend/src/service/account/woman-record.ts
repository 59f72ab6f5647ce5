import { isOnOffer, type User } from '@humraah/contract';
import type { Context } from '../../context';
import { listLiveBookingsOfPassenger } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { getUser } from '../../dao/user-dao';
import { requeueDocuments } from '../../dao/verification-dao';
import {
  deleteWomenOnlyAlerts,
  hasWomenOnlyTrip,
  saveWomanRecord,
} from '../../dao/woman-record-dao';
import { Refusal } from '../../refusal/refusal';
import { lockBooking } from '../carpool/booking-status';
import { closeBooking } from '../carpool/close-booking';
import { lockExistingUser } from '../user/standing';
import { toUser } from '../user/user-view';
import { refreshVerification } from '../verification/status';

/** The request is decided with her ID, so one that she has already sent goes back for review. */
export function requestWomanRecord(ctx: Context, userId: string): Promise<User> {
  return ctx.db.transaction(async (tx) => {
    const user = await lockExistingUser(tx, userId);
    if (user.isWoman || user.womanRecord === 'pending') return toUser(user);
    await requeueDocuments(tx, userId, ['id'], ctx.clock.now());
    await refreshVerification(tx, userId);
    return toUser(await saveWomanRecord(tx, userId, 'pending'));
  });
}

export function removeWomanRecord(ctx: Context, userId: string): Promise<User> {
  return ctx.db.transaction(async (tx) => {
    await lockExistingUser(tx, userId);
    if (await hasWomenOnlyTrip(tx, userId)) throw new Refusal('woman_record_in_use');
    await deleteWomenOnlyAlerts(tx, userId);
    return toUser(await saveWomanRecord(tx, userId, 'none'));
  });
}

/** Applies a verifier's finding on an approved ID. Nothing is recorded of someone who did not ask. */
export async function decideWomanRecord(tx: Tx, userId: string, isWoman: boolean): Promise<void> {
  if ((await getUser(tx, userId)).womanRecord !== 'pending') return;
  await saveWomanRecord(tx, userId, isWoman ? 'approved' : 'rejected');
}

/**
 * The record rests on the ID, so when that is rejected it waits for the next one, and her seats on
 * women-only rides that have not started are given up.
 */
export async function reopenWomanRecord(ctx: Context, tx: Tx, userId: string): Promise<void> {
  if (!(await getUser(tx, userId)).isWoman) return;
  await saveWomanRecord(tx, userId, 'pending');
  for (const { id } of await listLiveBookingsOfPassenger(tx, userId)) {
    const rideBooking = await lockBooking(tx, id);
    if (rideBooking.ride.womenOnly && isOnOffer(rideBooking.ride)) {
      await closeBooking(ctx, tx, rideBooking, 'staff_cancelled');
    }
  }
}
