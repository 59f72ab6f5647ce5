import type { RideRow } from '@humraah/backend/dao/ride-dao';
import { listLaterRides } from '@humraah/backend/dao/ride-series-dao';
import { dropOffOf, pickupOf } from '@humraah/backend/service/taxi/trip-rules';
import { addIstDays } from '@humraah/contract';
import { subSeconds } from 'date-fns/subSeconds';
import type { Turn } from './turn';
import type { World } from './world';

const ASK_AFTER_S = 8;
const GIVE_UP_AFTER_S = 30;

/**
 * Asks for a seat once on each ride that a real person publishes, and on the first week of a repeated
 * one. Return rides, which are made moments later, are left alone.
 */
export async function askForSeats({ ctx, ids, phoneOf }: World, turn: Turn): Promise<void> {
  const rides = await ctx.db.rows<RideRow>(
    `SELECT * FROM carpool_rides AS ride
     WHERE status = 'open' AND created_at > $1 AND host_id <> ALL($2)
       AND NOT EXISTS (SELECT FROM bookings WHERE ride_id = ride.id)
       AND NOT EXISTS (
         SELECT FROM carpool_rides WHERE host_id = ride.host_id AND depart_at < ride.depart_at
           AND created_at BETWEEN ride.created_at - interval '3 s' AND ride.created_at
       )`,
    [subSeconds(turn.now, GIVE_UP_AFTER_S), ids.hosts],
  );
  const [manId, womanId] = ids.travellers;
  await turn.forEach(rides, async (ride) => {
    const passengerId = ride.womenOnly ? womanId : manId;
    if (!passengerId || !turn.isTime(ride.createdAt, ASK_AFTER_S)) return;
    const passenger = await phoneOf(passengerId);
    const week = (await listLaterRides(ctx.db, ride)).filter(
      ({ isReturn, departAt }) => !isReturn && departAt < addIstDays(ride.departAt, 7),
    );
    for (const { id } of [ride, ...week]) {
      await passenger.bookSeats({
        id,
        seats: 1,
        origin: pickupOf(ride),
        destination: dropOffOf(ride),
        paymentMethod: 'cash',
      });
    }
  });
}
