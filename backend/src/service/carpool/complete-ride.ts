import type { CarpoolRide } from '@humraah/contract';
import type { Context } from '../../context';
import { listLiveBookings } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import type { RideRow } from '../../dao/ride-dao';
import { endWatch } from '../../dao/trip-watch-dao';
import { drawDrivenLine } from '../tracking/meter-trip';
import { closeBooking } from './close-booking';
import { completeBookings, type RiddenBooking } from './complete-bookings';
import { getRide } from './get-rides';
import { judgeBooking, wasSeenToLeave } from './judge-booking';
import { lockHostedRide, moveRide } from './ride-status';
import { bookedMatchOf, loadRideTrace } from './ride-trace';

export async function completeRide(ctx: Context, hostId: string, id: string): Promise<CarpoolRide> {
  await ctx.db.transaction(async (tx) => {
    const ride = await lockHostedRide(tx, hostId, id);
    if (ride.status !== 'completed') await completeLockedRide(ctx, tx, ride);
  });
  return getRide(ctx, hostId, { id });
}

/**
 * Completes a locked ride. Its trace decides which bookings pay the host and which are refunded.
 */
export async function completeLockedRide(
  ctx: Context,
  tx: Tx,
  locked: RideRow,
  { isForgotten } = { isForgotten: false },
): Promise<RideRow> {
  const endedAt = ctx.clock.now();
  const drivenPolyline = await drawDrivenLine(tx, {
    tripId: locked.id,
    driverId: locked.hostId,
    from: locked.startedAt ?? endedAt,
    to: endedAt,
  });
  let ride = await moveRide(ctx, tx, locked, {
    status: 'completed',
    endedAt,
    drivenPolyline,
    dueAt: null,
  });
  await endWatch(tx, ride.id, isForgotten ? 'server' : 'driver', endedAt);

  const trace = await loadRideTrace(tx, ride, endedAt);
  const [origin] = ride.stops;
  // If the host never tapped Complete and the car was never seen to move, nothing shows that the
  // ride took place.
  const tookPlace = !isForgotten || (origin !== undefined && wasSeenToLeave(origin, trace));

  const ridden: RiddenBooking[] = [];
  for (const booking of await listLiveBookings(tx, ride.id)) {
    const verdict = judgeBooking(ctx.rules, bookedMatchOf({ ride, booking }), trace);
    if (verdict === 'carried' || (verdict === 'unknown' && tookPlace)) {
      ridden.push({ booking, verdict });
    } else {
      ride = (await closeBooking(ctx, tx, { ride, booking }, 'never_came', { verdict })).ride;
    }
  }
  await completeBookings(ctx, tx, ride, ridden);
  return ride;
}
