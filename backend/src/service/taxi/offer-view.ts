import type { Offer } from '@humraah/contract';
import type { Context } from '../../context';
import { findDriversOffer, type OfferRow } from '../../dao/taxi-offer-dao';
import { findTaxiTrip, type TaxiTripRow } from '../../dao/taxi-trip-dao';
import { getUser, type UserRow } from '../../dao/user-dao';
import { toTraveller } from './guests';
import { requireTrip } from './trip-access';

export function toOffer(offer: OfferRow, trip: TaxiTripRow, rider: UserRow): Offer {
  return {
    tripId: trip.id,
    expiresAt: offer.expiresAt.toISOString(),
    rider: toTraveller(trip, rider),
    stops: trip.stops,
    scheduledAt: trip.scheduledAt?.toISOString() ?? null,
    pickupDistanceM: offer.pickupDistanceM,
    pickupDurationS: offer.pickupDurationS,
    distanceM: trip.distanceM,
    durationS: trip.durationS,
    wait: trip.wait,
    fareEstimatePaise: trip.fareEstimatePaise,
    paymentMethod: trip.paymentMethod,
  };
}

/** An offer ends at its deadline, whether or not the sweep has got to it. */
export function canBeAnswered(offer: OfferRow, now: Date): boolean {
  return offer.status === 'open' && now < offer.expiresAt;
}

export async function findOpenOffer(ctx: Context, driverId: string): Promise<Offer | null> {
  const offer = await findDriversOffer(ctx.db, driverId);
  if (!offer || !canBeAnswered(offer, ctx.clock.now())) return null;
  const trip = requireTrip(await findTaxiTrip(ctx.db, offer.tripId));
  return toOffer(offer, trip, await getUser(ctx.db, trip.riderId));
}
