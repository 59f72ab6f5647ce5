import { firstNameOf, isOnOffer, type CoPassenger } from '@humraah/contract';
import { listSeatHolders } from '../../dao/companion-dao';
import type { Db } from '../../dao/db';
import type { RideRow } from '../../dao/ride-dao';
import { toPublicUser } from '../user/user-view';

/** Lists the others who have seats. Once the ride is off offer, only those who are on it see them. */
export async function listCoPassengers(
  db: Db,
  ride: RideRow,
  viewerId: string,
): Promise<CoPassenger[]> {
  if (ride.seatsLeft === ride.seatsTotal) return [];
  const holders = await listSeatHolders(db, ride.id);
  const isOnRide = ride.hostId === viewerId || holders.some(({ id }) => id === viewerId);
  if (!isOnOffer(ride) && !isOnRide) return [];

  return holders
    .filter(({ id }) => id !== viewerId)
    .map((holder) => {
      const { name, ratingAvg, ratingCount, idVerified } = toPublicUser(holder);
      const firstName = (ride.startedAt && firstNameOf(name)) || null;
      return { firstName, ratingAvg, ratingCount, idVerified, seats: holder.seats };
    });
}
