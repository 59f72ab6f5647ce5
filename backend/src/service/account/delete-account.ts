import { DELETED_USER_NAME, type DeletionPlan, type User } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db, Tx } from '../../dao/db';
import { anonymiseUser, deletePersonalData, eraseDrivenLines } from '../../dao/erasure-dao';
import {
  eraseKeptForClosedAlerts,
  erasePingsAndChats,
  keepForAlerts,
} from '../../dao/kept-for-alert-dao';
import { lockTripsOf } from '../../dao/lock-order';
import { summarisePlans } from '../../dao/ride-dao';
import { deleteCode } from '../../dao/sign-in-code-dao';
import { eraseStaffNotesAbout } from '../../dao/staff-action-dao';
import { listOpenTripsOfRider } from '../../dao/taxi-trip-dao';
import { eraseTripTexts } from '../../dao/trip-texts-dao';
import { getUser, type UserRow } from '../../dao/user-dao';
import { listOwnVehicles, markVehicleRemoved } from '../../dao/vehicle-dao';
import { eraseWomenOnlyChoices } from '../../dao/woman-record-dao';
import { Refusal } from '../../refusal/refusal';
import { leaveCarpools } from '../carpool/leave-carpools';
import { closeWallet, previewWalletClosing } from '../money/close-wallet';
import { cancelScheduledTrips, forgetDriver, hasActiveTaxiTrip } from '../taxi/leave-taxis';
import { lockExistingUser } from '../user/standing';
import { toUser } from '../user/user-view';
import { rememberNumber } from './returning-number';

export async function getDeletionPlan(ctx: Context, userId: string): Promise<DeletionPlan> {
  const [user, hasActiveTrip, taxiTrips, carpools, wallet] = await Promise.all([
    getUser(ctx.db, userId),
    isOnTrip(ctx.db, userId),
    listOpenTripsOfRider(ctx.db, userId),
    summarisePlans(ctx.db, userId),
    previewWalletClosing(ctx.db, userId),
  ]);
  const scheduled = taxiTrips.filter(({ status }) => status === 'scheduled');
  return {
    ...wallet,
    hasActiveTrip,
    upcomingTrips: scheduled.length + carpools.upcoming,
    isSuspended: user.suspendedReason !== null,
    keptForDays: ctx.rules.deletion.keptForDays,
  };
}

export function deleteMe(ctx: Context, userId: string): Promise<User> {
  return ctx.db.transaction(async (tx) => {
    await lockTripsOf(tx, userId);
    const user = await lockExistingUser(tx, userId);
    await requireNoTrip(tx, userId);

    await forgetDriver(ctx, tx, userId);
    await cancelScheduledTrips(ctx, tx, userId, 'rider');
    await leaveCarpools(ctx, tx, userId, 'host');
    // A trip that was created after `lockTripsOf` may have started before it could be cancelled.
    await requireNoTrip(tx, userId);

    await closeWallet(ctx, tx, userId);
    await rememberNumber(ctx, tx, user);
    tx.afterCommit(() => ctx.events.disconnectUser(userId));
    return toUser(await erase(tx, user, ctx.clock.now()));
  });
}

async function isOnTrip(db: Db, userId: string): Promise<boolean> {
  return (
    (await hasActiveTaxiTrip(db, userId)) || (await summarisePlans(db, userId)).isOnStartedRide
  );
}

async function requireNoTrip(tx: Tx, userId: string): Promise<void> {
  if (await isOnTrip(tx, userId)) throw new Refusal('trip_is_active');
}

async function erase(tx: Tx, { id, phone }: UserRow, now: Date): Promise<UserRow> {
  for (const vehicle of await listOwnVehicles(tx, id)) {
    await markVehicleRemoved(tx, vehicle.id, now);
  }
  if (phone) await deleteCode(tx, phone);
  await keepForAlerts(tx, id, now);
  await erasePingsAndChats(tx, id);
  await eraseDrivenLines(tx, id);
  await eraseTripTexts(tx, id);
  await eraseWomenOnlyChoices(tx, id);
  await eraseStaffNotesAbout(tx, id);
  await deletePersonalData(tx, id);
  // This user's ride checks are gone now, so nothing is kept for them any longer.
  await eraseKeptForClosedAlerts(tx, now);
  return anonymiseUser(tx, id, DELETED_USER_NAME, now);
}
