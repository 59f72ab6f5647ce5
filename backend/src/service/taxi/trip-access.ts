import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';

export function requireTrip(trip: TaxiTripRow | undefined): TaxiTripRow {
  if (!trip) throw new Refusal('not_found');
  return trip;
}

/** To anyone but its rider and its driver, a trip does not exist. */
export function requireOwnTrip(trip: TaxiTripRow | undefined, userId: string): TaxiTripRow {
  const isOwn = trip?.riderId === userId || trip?.driverId === userId;
  return requireTrip(isOwn ? trip : undefined);
}

export function requireDriversTrip(found: TaxiTripRow | undefined, userId: string): TaxiTripRow {
  const trip = requireOwnTrip(found, userId);
  if (trip.driverId !== userId) throw new Refusal('driver_only');
  return trip;
}
