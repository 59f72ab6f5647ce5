import type { CarpoolRide, Place } from '@humraah/contract';
import type { Context } from '../../context';
import { listLiveBookings } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import type { RideRow } from '../../dao/ride-dao';
import { endWatch } from '../../dao/trip-watch-dao';
import { findPlaceName } from '../places/reverse-place';
import { cleanTrace } from '../tracking/clean-trace';
import type { RideBooking } from './booking-status';
import { closeBooking } from './close-booking';
import { completeCarriedBookings } from './complete-bookings';
import { getRide } from './get-rides';
import { hasComeBy, type RideTrace } from './judge-booking';
import { lockHostedRide, moveRide } from './ride-status';
import { bookedMatchOf, loadRideTrace } from './ride-trace';

export async function cancelRide(
  ctx: Context,
  hostId: string,
  { id, reason }: { id: string; reason: string },
): Promise<CarpoolRide> {
  await ctx.db.transaction(async (tx) => {
    const ride = await lockHostedRide(tx, hostId, id);
    if (ride.status !== 'cancelled') await cancelLockedRide(ctx, tx, ride, { by: 'host', reason });
  });
  return getRide(ctx, hostId, { id });
}

/** Passengers who have been carried to their stop still pay, and the rest are refunded. */
export async function cancelLockedRide(
  ctx: Context,
  tx: Tx,
  locked: RideRow,
  cancellation: NonNullable<CarpoolRide['cancellation']>,
): Promise<RideRow> {
  const endedAt = ctx.clock.now();
  let ride = await moveRide(ctx, tx, locked, {
    status: 'cancelled',
    cancellation,
    endedAt,
    dueAt: null,
  });
  await endWatch(tx, ride.id, cancellation.by === 'host' ? 'driver' : 'staff', endedAt);
  const trace = await loadRideTrace(tx, ride, endedAt);
  await completeCarriedBookings(ctx, tx, ride, trace);

  const reason = cancellation.by === 'not_started' ? 'ride_not_started' : 'host_cancelled';
  for (const booking of await listLiveBookings(tx, ride.id)) {
    const strandedPlace = await findStrandedPlace(tx, { ride, booking }, trace);
    ride = (await closeBooking(ctx, tx, { ride, booking }, reason, { strandedPlace })).ride;
  }
  return ride;
}

/** Returns where the car is, if it has already picked this passenger up. */
async function findStrandedPlace(
  tx: Tx,
  rideBooking: RideBooking,
  trace: RideTrace,
): Promise<Place | null> {
  const car = cleanTrace(trace.pings).at(-1);
  if (!car || !hasComeBy(bookedMatchOf(rideBooking), trace)) return null;
  const position = { lat: car.lat, lon: car.lon };
  return { ...(await findPlaceName(tx, position)), ...position };
}
