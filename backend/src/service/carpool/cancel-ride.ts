import type { CarpoolRide } from '@humraah/contract';
import type { Context } from '../../context';
import { listLiveBookings } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import type { RideRow } from '../../dao/ride-dao';
import { closeBooking } from './close-booking';
import { getRide } from './get-rides';
import { lockHostedRide, moveRide } from './ride-status';

export async function cancelRide(
  ctx: Context,
  hostId: string,
  { id, reason }: { id: string; reason: string },
): Promise<CarpoolRide> {
  await ctx.db.transaction(async (tx) => {
    const ride = await lockHostedRide(tx, hostId, id);
    if (ride.status !== 'cancelled') await callOffRide(ctx, tx, ride, { by: 'host', reason });
  });
  return getRide(ctx, hostId, { id });
}

/** Cancels a locked ride, and refunds and tells everyone on it. */
export async function callOffRide(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  cancellation: NonNullable<CarpoolRide['cancellation']>,
): Promise<void> {
  await moveRide(ctx, tx, ride, {
    status: 'cancelled',
    cancellation,
    endedAt: ctx.clock.now(),
    dueAt: null,
  });

  const reason = cancellation.by === 'not_started' ? 'ride_not_started' : 'host_cancelled';
  for (const booking of await listLiveBookings(tx, ride.id)) {
    await closeBooking(ctx, tx, { ride, booking }, reason);
  }
}
