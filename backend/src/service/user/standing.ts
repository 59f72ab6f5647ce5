import type { Vehicle } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db, Tx } from '../../dao/db';
import { getUser, lockUser, type UserRow } from '../../dao/user-dao';
import { findOwnVehicle } from '../../dao/vehicle-dao';
import { Refusal } from '../../refusal/refusal';

/**
 * Locks the caller and refuses a deleted one, so that nothing is created while an account is being
 * deleted.
 */
export async function lockExistingUser(tx: Tx, userId: string): Promise<UserRow> {
  const user = await lockUser(tx, userId);
  if (user.deletedAt) throw new Refusal('signed_out');
  return user;
}

/**
 * Locks the caller and refuses a suspended one. Booking, publishing and going online all require
 * this.
 */
export async function lockUserInGoodStanding(tx: Tx, userId: string): Promise<UserRow> {
  const user = await lockExistingUser(tx, userId);
  if (user.suspendedReason)
    throw new Refusal('account_suspended', { reason: user.suspendedReason });
  return user;
}

/** Driving and hosting need an approved user in an approved vehicle of their own. */
export async function requireApprovedVehicle(
  db: Db,
  user: UserRow,
  vehicleId: string,
): Promise<Vehicle> {
  if (user.verificationStatus !== 'approved') throw new Refusal('not_verified');
  const vehicle = await findOwnVehicle(db, user.id, vehicleId);
  if (vehicle?.status !== 'approved') throw new Refusal('vehicle_not_approved');
  return vehicle;
}

/** Offering a women-only ride and asking for a woman driver both require this. */
export function requireWomanRecord(user: UserRow): void {
  if (!user.isWoman) throw new Refusal('woman_record_needed');
}

export function isStaff(user: UserRow): boolean {
  return user.isVerifier && !user.suspendedReason;
}

export async function requireStaff(ctx: Context, userId: string): Promise<void> {
  if (!isStaff(await getUser(ctx.db, userId))) throw new Refusal('staff_only');
}
