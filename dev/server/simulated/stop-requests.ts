import { subSeconds } from 'date-fns/subSeconds';
import type { Turn } from './turn';
import type { World } from './world';

const ANSWER_AFTER_S = 6;

/** Has the simulated drivers answer riders who ask for a much longer route. */
export async function answerStopRequests(world: World, turn: Turn): Promise<void> {
  const { ctx, ids, phoneOf, taxiDrivers } = world;
  const requests = await ctx.db.rows<{
    id: string;
    driverId: string;
    requestId: string;
    endsAt: Date;
  }>(
    `SELECT id, driver_id, stop_request ->> 'id' AS request_id, stop_request_ends_at AS ends_at
     FROM taxi_trips WHERE stop_request_ends_at IS NOT NULL AND driver_id = ANY($1)`,
    [ids.drivers],
  );
  await turn.forEach(requests, async ({ id, driverId, requestId, endsAt }) => {
    if (!turn.isTime(subSeconds(endsAt, ctx.rules.taxi.driverAgreesWithinS), ANSWER_AFTER_S))
      return;
    const agrees = taxiDrivers.mishap !== 'declines_changes';
    await (await phoneOf(driverId)).answerStopRequest({ id, requestId, agrees });
  });
}
