import type { CarpoolRide } from '@humraah/contract';
import type { Context } from '../../context';
import { getRide } from '../carpool/get-rides';
import { lockHostedRide } from '../carpool/ride-status';
import { startLockedRide } from '../carpool/set-off';
import { lockOfferedTrip, passOnOpenOffer } from '../taxi/presence';

/**
 * A host may also be online as a taxi driver, so starting a ride passes on any taxi offer that they
 * hold.
 */
export async function startRide(ctx: Context, hostId: string, id: string): Promise<CarpoolRide> {
  await ctx.db.transaction(async (tx) => {
    const ride = await lockHostedRide(tx, hostId, id);
    if (ride.status === 'started') return;
    // The lock order puts the offered trip before the host, whom starting the ride locks.
    await lockOfferedTrip(tx, hostId);
    await startLockedRide(ctx, tx, ride);
    await passOnOpenOffer(ctx, tx, hostId);
  });
  return getRide(ctx, hostId, { id });
}
