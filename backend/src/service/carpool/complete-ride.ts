import type { CarpoolRide } from '@humraah/contract';
import type { Context } from '../../context';
import { listLiveBookings } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import type { RideRow } from '../../dao/ride-dao';
import { releaseSeats } from '../money/seats';
import { drawDrivenLine } from '../tracking/meter-trip';
import { moveBooking, tellPassenger } from './booking-status';
import { getRide } from './get-rides';
import { lockHostedRide, moveRide } from './ride-status';

export async function completeRide(ctx: Context, hostId: string, id: string): Promise<CarpoolRide> {
  await ctx.db.transaction(async (tx) => {
    const ride = await lockHostedRide(tx, hostId, id);
    if (ride.status !== 'completed') await finishRide(ctx, tx, ride);
  });
  return getRide(ctx, hostId, { id });
}

/** Completes a locked ride with its bookings, and pays the host. */
export async function finishRide(ctx: Context, tx: Tx, ride: RideRow): Promise<void> {
  const endedAt = ctx.clock.now();
  const drivenPolyline = await drawDrivenLine(tx, {
    tripId: ride.id,
    driverId: ride.hostId,
    from: ride.startedAt ?? endedAt,
    to: endedAt,
  });
  await moveRide(ctx, tx, ride, { status: 'completed', endedAt, drivenPolyline, dueAt: null });

  const bookings = await listLiveBookings(tx, ride.id);
  for (const booking of bookings) {
    await moveBooking(ctx, tx, { ride, booking }, { status: 'completed' });
    await tellPassenger(ctx, tx, { ride, booking }, 'ride_completed');
  }
  await releaseSeats(
    ctx,
    tx,
    bookings.map(({ id }) => id),
  );
}
