import type { TaxiTrip } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { lockTaxiTrip, saveTripProgress, type TaxiTripRow } from '../../dao/taxi-trip-dao';
import { findWaitingSince } from './judge-pickup';
import { moveTrip } from './trip-status';
import { emitTaxiStatus, notifyRider } from './notify-sides';
import { requireDriversTrip } from './trip-access';
import { listApproachPings } from './trip-pings';
import { findTripsVehicle, getTaxiTrip } from './trip-view';

/**
 * Handles "I've arrived". The tap is accepted from anywhere, since a pickup can be out of a car's
 * reach.
 */
export async function arriveAtPickup(
  ctx: Context,
  driverId: string,
  id: string,
): Promise<TaxiTrip> {
  await ctx.db.transaction(async (tx) => {
    const trip = requireDriversTrip(await lockTaxiTrip(tx, id), driverId);
    if (trip.status === 'arriving') return;

    await markArrived(ctx, tx, trip, await readWait(ctx, tx, trip));
  });
  return getTaxiTrip(ctx, driverId, id);
}

/**
 * Updates from the trace how long the car has waited at the pickup. When a wait begins, the trip is
 * marked as arriving.
 */
export function updateWait(ctx: Context, tripId: string, driverId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const trip = await lockTaxiTrip(tx, tripId);
    if (trip?.driverId !== driverId || trip.startedAt || trip.endedAt) return;

    const waitingSince = await readWait(ctx, tx, trip);
    if (waitingSince?.getTime() === trip.waitingSince?.getTime()) return;
    if (trip.status === 'assigned') await markArrived(ctx, tx, trip, waitingSince);
    else emitTaxiStatus(ctx, tx, await saveTripProgress(tx, trip, { waitingSince }));
  });
}

async function readWait(ctx: Context, tx: Tx, trip: TaxiTripRow): Promise<Date | null> {
  return findWaitingSince(ctx.rules, trip, await listApproachPings(tx, trip, ctx.clock.now()));
}

async function markArrived(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  waitingSince: Date | null,
): Promise<void> {
  await moveTrip(ctx, tx, trip, 'arrive', { arrivedAt: ctx.clock.now(), waitingSince });
  const vehicle = await findTripsVehicle(tx, trip);
  await notifyRider(ctx, tx, trip, 'driver_arriving', { plate: vehicle?.plate });
}
