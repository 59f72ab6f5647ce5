import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { findDriver } from '../../dao/driver-dao';
import { findStartedRide } from '../../dao/ride-dao';
import { findDriversOffer, settleOffer } from '../../dao/taxi-offer-dao';
import { lockTaxiTrip } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { beginFollowing } from '../tracking/follow-car';
import { lockUserInGoodStanding, requireApprovedVehicle } from '../user/standing';
import { offerToNextDriver } from './dispatch';
import { notifyRider } from './notify-sides';
import { canBeAnswered } from './offer-view';
import { textCarToGuest } from './text-guest';
import { moveTrip } from './trip-status';

export function acceptOffer(ctx: Context, driverId: string, tripId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const trip = await lockTaxiTrip(tx, tripId);
    const user = await lockUserInGoodStanding(tx, driverId);
    // A phone that missed the acknowledgement sends its answer again.
    if (trip?.driverId === driverId && !trip.endedAt) return;

    const driver = await findDriver(tx, driverId);
    const isOpen = await isOfferedTo(ctx, tx, driverId, tripId);
    if (!trip || !driver?.online || !isOpen) throw new Refusal('offer_gone');
    const vehicle = await requireApprovedVehicle(tx, user, driver.vehicleId);
    if (vehicle.class !== trip.vehicleClass) throw new Refusal('offer_gone');
    if (trip.womanDriver && !user.isWoman) throw new Refusal('offer_gone');
    if (await findStartedRide(tx, driverId)) throw new Refusal('already_driving');

    await settleOffer(tx, tripId, 'accepted');
    const assignedAt = ctx.clock.now();
    const assigned = await moveTrip(ctx, tx, trip, 'accept', {
      driverId,
      vehicleId: vehicle.id,
      assignedAt,
      checkAt: addSeconds(assignedAt, ctx.rules.taxi.abandonedAfterS),
      dispatchAt: null,
    });
    await notifyRider(ctx, tx, assigned, 'driver_assigned', { plate: vehicle.plate });
    await textCarToGuest(ctx, tx, assigned, 'guest_taxi');
    await beginFollowing(ctx, tx, tripId, driverId);
  });
}

export function declineOffer(ctx: Context, driverId: string, tripId: string): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const trip = await lockTaxiTrip(tx, tripId);
    if (!trip || !(await isOfferedTo(ctx, tx, driverId, tripId))) throw new Refusal('offer_gone');
    await offerToNextDriver(ctx, tx, trip, 'declined');
  });
}

/** The answer stays true for as long as the trip is locked. */
export async function isOfferedTo(
  ctx: Context,
  tx: Tx,
  driverId: string,
  tripId: string,
): Promise<boolean> {
  const offer = await findDriversOffer(tx, driverId);
  return offer?.tripId === tripId && canBeAnswered(offer, ctx.clock.now());
}
