import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockTripsOf } from '../../dao/lock-order';
import { lockUser } from '../../dao/user-dao';
import { findOwnVehicle, isVehicleInUse, listPlateHolders } from '../../dao/vehicle-dao';
import type { DocumentRow } from '../../dao/verification-dao';
import { Refusal } from '../../refusal/refusal';
import { stopDrivingAndHosting } from '../account/stop-driving';
import { notify } from '../notifications/notify';
import { removeLockedVehicle } from '../verification/vehicles';
import { logAction } from './log-action';

/** `releasePlate` may cancel the seller's rides, and the lock order puts those before any user. */
export async function lockTripsOfSeller(tx: Tx, { vehicleId }: DocumentRow): Promise<void> {
  const [seller] = vehicleId ? await listPlateHolders(tx, [vehicleId]) : [];
  if (seller) await lockTripsOf(tx, seller.userId);
}

/** Takes a sold car off its seller's account, so that the buyer's RC can be approved. */
export async function releasePlate(
  ctx: Context,
  tx: Tx,
  staffId: string,
  buyersVehicleId: string,
): Promise<void> {
  const [holder] = await listPlateHolders(tx, [buyersVehicleId]);
  if (!holder) return;
  const { userId } = holder;
  await lockUser(tx, userId);
  // The seller may have removed it while we waited for the lock.
  const sold = await findOwnVehicle(tx, userId, holder.vehicleId);
  if (!sold) return;

  await logAction(ctx, tx, { staffId, action: 'release_plate', userId, subjectId: sold.id });
  await stopDrivingAndHosting(ctx, tx, { userId, vehicleId: sold.id });
  if (await isVehicleInUse(tx, sold)) throw new Refusal('plate_on_trip');
  await removeLockedVehicle(ctx, tx, sold);
  await notify(ctx, tx, { userId, kind: 'vehicle_transferred', values: { plate: sold.plate } });
}
