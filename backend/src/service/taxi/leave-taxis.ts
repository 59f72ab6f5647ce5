import { isLive } from '@humraah/contract';
import type { Context } from '../../context';
import type { Db, Tx } from '../../dao/db';
import { deleteDriver } from '../../dao/driver-dao';
import { findDriversOffer } from '../../dao/taxi-offer-dao';
import { listOpenTripsOfRider, lockTaxiTrip } from '../../dao/taxi-trip-dao';
import { cancelTripAsStaff, closeAsCancelled } from './cancel-trip';
import { takeDriverOffline } from './presence';

// Deleting or suspending an account calls these, inside its own transaction.

/** Tells whether the user is on a live taxi trip, as its rider or its driver. */
export async function hasActiveTaxiTrip(db: Db, userId: string): Promise<boolean> {
  if ((await findDriversOffer(db, userId))?.status === 'accepted') return true;
  return (await listOpenTripsOfRider(db, userId)).some(isLive);
}

/** Also cancels a trip whose search has begun but has found nobody yet. */
export async function cancelScheduledTrips(
  ctx: Context,
  tx: Tx,
  riderId: string,
  by: 'rider' | 'staff',
): Promise<void> {
  for (const { id } of await listOpenTripsOfRider(tx, riderId)) {
    const trip = await lockTaxiTrip(tx, id);
    if (trip?.status !== 'scheduled' && trip?.status !== 'requested') continue;
    if (by === 'staff') await cancelTripAsStaff(ctx, tx, id);
    else await closeAsCancelled(ctx, tx, trip, { by, reason: 'other', feePaise: 0 });
  }
}

/** Takes a driver offline and erases their last position. */
export async function forgetDriver(ctx: Context, tx: Tx, userId: string): Promise<void> {
  await takeDriverOffline(ctx, tx, userId);
  await deleteDriver(tx, userId);
}
