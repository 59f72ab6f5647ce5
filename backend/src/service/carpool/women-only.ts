// Search and alerts keep men from women-only rides in their SQL. These checks cover one known ride.
import { listBookingsOfRides } from '../../dao/booking-dao';
import type { Db } from '../../dao/db';
import type { RideRow } from '../../dao/ride-dao';
import { getUser } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';

export async function isRideOpenTo(db: Db, ride: RideRow, userId: string): Promise<boolean> {
  return !ride.womenOnly || (await getUser(db, userId)).isWoman;
}

/**
 * Women have booked on the promise that the ride is theirs alone, and anyone who has asked for a
 * seat can go on seeing the ride. So the first request fixes the choice both ways.
 */
export async function requireWomenOnlyChangeable(db: Db, ride: RideRow): Promise<void> {
  const bookings = await listBookingsOfRides(db, [ride.id]);
  if (bookings.length > 0) throw new Refusal('women_only_fixed');
}
