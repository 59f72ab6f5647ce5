import type { OfferRoutes } from '@humraah/contract';
import type { Context } from '../../context';
import { findDriver } from '../../dao/driver-dao';
import { findDriversOffer } from '../../dao/taxi-offer-dao';
import { findTaxiTrip } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { toRouteStop, toStopPoints } from '../tracking/stop-point';
import { tryRoute } from '../tracking/try-route';
import { canBeAnswered } from './offer-view';
import { requireTrip } from './trip-access';

/** The lines are fetched apart from the offer, so that no offer waits for them on a weak signal. */
export async function getOfferRoutes(
  ctx: Context,
  driverId: string,
  tripId: string,
): Promise<OfferRoutes> {
  const now = ctx.clock.now();
  const offer = await findDriversOffer(ctx.db, driverId);
  if (offer?.tripId !== tripId || !canBeAnswered(offer, now)) throw new Refusal('offer_gone');

  const trip = requireTrip(await findTaxiTrip(ctx.db, tripId));
  const car = await findDriver(ctx.db, driverId);
  const [pickup] = toStopPoints(trip);
  const toPickup =
    car && pickup && (await tryRoute(ctx, [car, toRouteStop(pickup)], { departAt: now }));
  return { pickupPolyline: toPickup?.polyline ?? null, tripPolyline: trip.polyline };
}
