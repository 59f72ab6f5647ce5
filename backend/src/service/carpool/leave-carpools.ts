import { isOnOffer } from '@humraah/contract';
import type { Context } from '../../context';
import { listLiveBookingsOfPassenger } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { deleteAlertsOfUser } from '../../dao/ride-alert-dao';
import { lockUnendedRides } from '../../dao/ride-dao';
import { lockSeat } from './booking-status';
import { callOffRide } from './cancel-ride';
import { closeBooking } from './close-booking';

/** Undoes all that a deleted or suspended user has planned. A started ride is left to finish. */
export async function leaveCarpools(
  ctx: Context,
  tx: Tx,
  userId: string,
  by: 'host' | 'staff',
): Promise<void> {
  for (const ride of await lockUnendedRides(tx, userId)) {
    if (isOnOffer(ride)) await callOffRide(ctx, tx, ride, { by, reason: '' });
  }
  for (const { id } of await listLiveBookingsOfPassenger(tx, userId)) {
    const seat = await lockSeat(tx, id);
    if (isOnOffer(seat.ride) && !seat.booking.endedAt)
      await closeBooking(ctx, tx, seat, 'passenger_cancelled');
  }
  await deleteAlertsOfUser(tx, userId);
}
