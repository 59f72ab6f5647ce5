import type { DriverState, LatLon, ParsedClientEvent } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { findDriver, saveOnlineDriver, setDriverOffline } from '../../dao/driver-dao';
import { findDriversOffer, holdOffOffers } from '../../dao/taxi-offer-dao';
import { lockTaxiTrip, type TaxiTripRow } from '../../dao/taxi-trip-dao';
import { listDrivableVehicles } from '../../dao/vehicle-dao';
import { Refusal } from '../../refusal/refusal';
import { requireDuesWithinLimit } from '../money/dues';
import { lockUserInGoodStanding, requireApprovedVehicle } from '../user/standing';
import { isOfferedTo } from './answer-offer';
import { offerToNextDriver } from './dispatch';
import { findOpenOffer } from './offer-view';

export function setPresence(
  ctx: Context,
  userId: string,
  input: ParsedClientEvent<'driver:online'>,
): Promise<void> {
  return ctx.db.transaction((tx) =>
    input.online ? bringDriverOnline(ctx, tx, userId, input) : takeDriverOffline(ctx, tx, userId),
  );
}

/** A trip that they are driving carries on. An open offer goes to the next driver. */
export async function takeDriverOffline(ctx: Context, tx: Tx, userId: string): Promise<void> {
  const trip = await lockOfferedTrip(tx, userId);
  await setDriverOffline(tx, userId);
  if (trip && (await isOfferedTo(ctx, tx, userId, trip.id)))
    await offerToNextDriver(ctx, tx, trip, 'lapsed');
}

/**
 * Passes any open offer to the next driver, and makes new offers to this user wait until the
 * commit.
 */
export async function passOnOpenOffer(ctx: Context, tx: Tx, userId: string): Promise<void> {
  await holdOffOffers(tx, userId);
  const trip = await lockOfferedTrip(tx, userId);
  // The offer may have ended while we waited for its trip.
  if (trip && (await findDriversOffer(tx, userId)))
    await offerToNextDriver(ctx, tx, trip, 'lapsed');
}

/** Locks the trip that is on offer to this driver, if there is one. */
export async function lockOfferedTrip(tx: Tx, driverId: string): Promise<TaxiTripRow | undefined> {
  const offer = await findDriversOffer(tx, driverId);
  return offer?.status === 'open' ? lockTaxiTrip(tx, offer.tripId) : undefined;
}

export async function getDriverState(ctx: Context, userId: string): Promise<DriverState> {
  const [driver, held, vehicles] = await Promise.all([
    findDriver(ctx.db, userId),
    findDriversOffer(ctx.db, userId),
    listDrivableVehicles(ctx.db, userId),
  ]);
  return {
    online: driver?.online ?? false,
    vehicleId: driver?.vehicleId ?? null,
    vehicles,
    offer: held?.status === 'open' ? await findOpenOffer(ctx, userId) : null,
    tripId: held?.status === 'accepted' ? held.tripId : null,
  };
}

async function bringDriverOnline(
  ctx: Context,
  tx: Tx,
  userId: string,
  { vehicleId, lat, lon }: LatLon & { vehicleId: string },
): Promise<void> {
  const user = await lockUserInGoodStanding(tx, userId);
  const vehicle = await requireApprovedVehicle(tx, user, vehicleId);
  await requireDuesWithinLimit(ctx, tx, userId);

  const isChangingVehicle = (await findDriver(tx, userId))?.vehicleId !== vehicleId;
  if (isChangingVehicle && (await findDriversOffer(tx, userId))) {
    throw new Refusal('vehicle_in_service');
  }

  const heardAt = ctx.clock.now();
  await saveOnlineDriver(tx, { userId, vehicleId, vehicleClass: vehicle.class, lat, lon, heardAt });
}
