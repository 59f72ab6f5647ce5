import type { LatLon, TaxiTrip } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { findDriver } from '../../dao/driver-dao';
import {
  findTaxiTrip,
  lockTaxiTrip,
  saveTripProgress,
  type TaxiTripRow,
} from '../../dao/taxi-trip-dao';
import { moveTrip } from './moves';
import { announceTaxiTrip, tellRider } from './tell';
import { requireDriversTrip } from './trip-access';
import { isAtPickup } from './trip-rules';
import { findTripsVehicle, getTrip } from './trip-view';

/** "I've arrived". It is believed from anywhere, since a pickup can be out of a car's reach. */
export async function arriveAtPickup(
  ctx: Context,
  driverId: string,
  id: string,
): Promise<TaxiTrip> {
  await ctx.db.transaction(async (tx) => {
    const trip = requireDriversTrip(await lockTaxiTrip(tx, id), driverId);
    if (trip.status === 'arriving') return;

    const driver = await findDriver(tx, driverId);
    const isThere = driver && isAtPickup(ctx.rules, trip, driver);
    await markArrived(ctx, tx, trip, isThere ? ctx.clock.now() : null);
  });
  return getTrip(ctx, driverId, id);
}

/** Follows the car into the circle around the pickup, which starts the wait, and out of it. */
export async function notePickupApproach(
  ctx: Context,
  tripId: string,
  driverId: string,
  position: LatLon,
): Promise<void> {
  function hasCrossedCircle(trip: TaxiTripRow): boolean {
    const isFetchingRider = trip.driverId === driverId && !trip.startedAt && !trip.endedAt;
    return isFetchingRider && isAtPickup(ctx.rules, trip, position) !== Boolean(trip.waitingSince);
  }

  // Nearly every ping changes nothing, and so takes no lock.
  const seen = await findTaxiTrip(ctx.db, tripId);
  if (!seen || !hasCrossedCircle(seen)) return;

  await ctx.db.transaction(async (tx) => {
    const trip = await lockTaxiTrip(tx, tripId);
    if (!trip || !hasCrossedCircle(trip)) return;

    const waitingSince = trip.waitingSince ? null : ctx.clock.now();
    if (trip.status === 'assigned') await markArrived(ctx, tx, trip, waitingSince);
    else announceTaxiTrip(ctx, tx, await saveTripProgress(tx, trip, { waitingSince }));
  });
}

async function markArrived(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  waitingSince: Date | null,
): Promise<void> {
  await moveTrip(ctx, tx, trip, 'arrive', { arrivedAt: ctx.clock.now(), waitingSince });
  const vehicle = await findTripsVehicle(tx, trip);
  await tellRider(ctx, tx, trip, 'driver_arriving', { plate: vehicle?.plate });
}
