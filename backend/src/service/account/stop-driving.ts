import { isOnOffer } from '@humraah/contract';

import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { findDriver } from '../../dao/driver-dao';
import { lockUnendedRides } from '../../dao/ride-dao';
import { cancelLockedRide } from '../carpool/cancel-ride';
import { takeDriverOffline } from '../taxi/presence';

/**
 * Takes a user offline and cancels their upcoming rides, in one vehicle or, given null, in all. A
 * trip that is under way is left to finish, so that nobody is stranded.
 */
export async function stopDrivingAndHosting(
  ctx: Context,
  tx: Tx,
  { userId, vehicleId }: { userId: string; vehicleId: string | null },
): Promise<void> {
  const isStopped = (id?: string | null): boolean => vehicleId === null || id === vehicleId;
  const driver = await findDriver(tx, userId);
  if (isStopped(driver?.vehicleId)) await takeDriverOffline(ctx, tx, userId);
  for (const ride of await lockUnendedRides(tx, userId)) {
    if (isStopped(ride.vehicleId) && isOnOffer(ride)) {
      await cancelLockedRide(ctx, tx, ride, { by: 'staff', reason: '' });
    }
  }
}
