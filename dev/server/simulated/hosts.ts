import type { RideRow } from '@humraah/backend/dao/ride-dao';
import { driveOn } from './drive';
import type { Turn } from './turn';
import type { World } from './world';

const ANSWER_AFTER_S = 6;
/** A host makes the chosen mistake only this long after the last passenger was due to board. */
const MISHAP_AFTER_MS = 90_000;

export async function acceptRequests({ ctx, ids, phoneOf }: World, turn: Turn): Promise<void> {
  const requests = await ctx.db.rows<{ id: string; hostId: string; createdAt: Date }>(
    `SELECT bookings.id, host_id, bookings.created_at
     FROM bookings JOIN carpool_rides ON carpool_rides.id = ride_id
     WHERE expires_at IS NOT NULL AND NOT is_charging AND host_id = ANY($1)`,
    [ids.hosts],
  );
  await turn.forEach(requests, async ({ id, hostId, createdAt }) => {
    if (turn.isTime(createdAt, ANSWER_AFTER_S)) await (await phoneOf(hostId)).acceptBooking({ id });
  });
}

/**
 * Drives the simulated hosts' rides that someone has booked. The other rides expire, as any ride
 * does that is never started.
 */
export async function driveRides(world: World, turn: Turn): Promise<void> {
  const rides = await world.ctx.db.rows<
    Pick<RideRow, 'id' | 'hostId' | 'status' | 'stops' | 'departAt'> & { lastBoardAt: Date | null }
  >(
    `SELECT id, host_id, status, stops, depart_at, (
       SELECT max(board_at) FROM bookings WHERE ride_id = carpool_rides.id AND status = 'confirmed'
     ) AS last_board_at
     FROM carpool_rides
     WHERE ended_at IS NULL AND host_id = ANY($1)
       AND (status = 'started' OR id IN (SELECT ride_id FROM bookings WHERE status = 'confirmed'))`,
    [world.ids.hosts],
  );
  await turn.forEach(rides, async (ride) => {
    const host = await world.phoneOf(ride.hostId);
    if (ride.status !== 'started') {
      if (turn.isTime(ride.departAt, 0)) await host.startRide({ id: ride.id });
      return;
    }

    const aboardAtMs = Number(ride.lastBoardAt) + MISHAP_AFTER_MS;
    const isEveryoneAboard = turn.now.getTime() >= aboardAtMs;
    if (!isEveryoneAboard) turn.comeBackAt(aboardAtMs);
    const progress = await driveOn(world, turn, host, ride, { mayGoAstray: isEveryoneAboard });
    if (progress === 'driving') return;
    await host.completeRide({ id: ride.id });
    turn.comeBackSoon();
  });
}
