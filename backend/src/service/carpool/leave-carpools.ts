import { isOnOffer } from '@humraah/contract';
import type { Context } from '../../context';
import { listLiveBookingsOfPassenger } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { deleteAlertsOfUser } from '../../dao/ride-alert-dao';
import { lockUnendedRides } from '../../dao/ride-dao';
import { lockBooking } from './booking-status';
import { cancelLockedRide } from './cancel-ride';
import { closeBooking } from './close-booking';

/** Undoes all that a deleted or suspended user has planned. A started ride is left to finish. */
export async function leaveCarpools(
  ctx: Context,
  tx: Tx,
  userId: string,
  by: 'host' | 'staff',
): Promise<void> {
  for (const ride of await lockUnendedRides(tx, userId)) {
    if (isOnOffer(ride)) await cancelLockedRide(ctx, tx, ride, { by, reason: '' });
  }
  const reason = by === 'staff' ? 'staff_cancelled' : 'passenger_cancelled';
  for (const { id } of await listLiveBookingsOfPassenger(tx, userId)) {
    const rideBooking = await lockBooking(tx, id);
    if (isOnOffer(rideBooking.ride) && !rideBooking.booking.endedAt)
      await closeBooking(ctx, tx, rideBooking, reason);
  }
  await deleteAlertsOfUser(tx, userId);
}
