import type { TaxiTrip } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  findTaxiTrip,
  lockTaxiTrip,
  saveTripProgress,
  type TaxiTripRow,
} from '../../dao/taxi-trip-dao';
import { findWaitingSince } from './judge-pickup';
import { emitTaxiStatus, notifyRider } from './notify-sides';
import { readApproach } from './read-approach';
import { textCarToGuest } from './text-guest';
import { requireDriversTrip } from './trip-access';
import { isFetchedBy } from './trip-rules';
import { moveTrip } from './trip-status';
import { findTripsVehicle, getTaxiTrip } from './trip-view';

/**
 * Handles "I've arrived". The tap is accepted from anywhere, since a pickup can be out of a car's
 * reach, but only the car's position starts the wait and tells the rider that it is there.
 */
export async function arriveAtPickup(
  ctx: Context,
  driverId: string,
  id: string,
): Promise<TaxiTrip> {
  await updateWait(ctx, id, driverId);
  await ctx.db.transaction(async (tx) => {
    const trip = requireDriversTrip(await lockTaxiTrip(tx, id), driverId);
    if (trip.status === 'arriving') return;
    await moveTrip(ctx, tx, trip, 'arrive', { arrivedAt: ctx.clock.now() });
  });
  return getTaxiTrip(ctx, driverId, id);
}

/**
 * Updates from the trace how long the car has waited at the pickup. When a wait begins, the trip is
 * marked as arriving.
 */
export async function updateWait(ctx: Context, tripId: string, driverId: string): Promise<void> {
  const seen = await findTaxiTrip(ctx.db, tripId);
  if (!seen || !isFetchedBy(seen, driverId)) return;
  const waitingSince = findWaitingSince(ctx.rules, seen, await readApproach(ctx, seen));
  if (waitingSince?.getTime() === seen.waitingSince?.getTime()) return;

  await ctx.db.transaction(async (tx) => {
    const trip = await lockTaxiTrip(tx, tripId);
    if (trip && isFetchedBy(trip, driverId)) await saveWait(ctx, tx, trip, waitingSince);
  });
}

async function saveWait(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  waitingSince: Date | null,
): Promise<void> {
  if (trip.status === 'assigned') {
    await moveTrip(ctx, tx, trip, 'arrive', { arrivedAt: ctx.clock.now(), waitingSince });
  } else {
    emitTaxiStatus(ctx, tx, await saveTripProgress(tx, trip, { waitingSince }));
  }
  if (!waitingSince || trip.waitingSince) return;

  const vehicle = await findTripsVehicle(tx, trip);
  await notifyRider(ctx, tx, trip, 'driver_arriving', { plate: vehicle?.plate });
  await textCarToGuest(ctx, tx, trip, 'guest_taxi_arrived');
}
