import type { TripRole } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { findTripSides, type TripSides } from '../../dao/trip-sides-dao';
import { Refusal } from '../../refusal/refusal';

/** This is a trip as one of its two sides sees it. */
export interface OwnTrip extends TripSides {
  myRole: TripRole;
  otherUserId: string | null;
}

export async function findOwnTrip(
  db: Db,
  userId: string,
  tripRef: string,
): Promise<OwnTrip | undefined> {
  const trip = await findTripSides(db, tripRef);
  const isTaxi = trip?.kind === 'taxi';
  if (trip?.travellerId === userId) {
    return { ...trip, myRole: isTaxi ? 'rider' : 'passenger', otherUserId: trip.driverId };
  }
  if (trip?.driverId === userId) {
    return { ...trip, myRole: isTaxi ? 'driver' : 'host', otherUserId: trip.travellerId };
  }
  return undefined;
}

/** To anyone but its two sides, a trip does not exist. */
export async function getOwnTrip(db: Db, userId: string, tripRef: string): Promise<OwnTrip> {
  const trip = await findOwnTrip(db, userId, tripRef);
  if (!trip) throw new Refusal('not_found');
  return trip;
}
