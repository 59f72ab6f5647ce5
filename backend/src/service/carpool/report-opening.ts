import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { RideRow } from '../../dao/ride-dao';
import { reportOpeningForCommutes } from '../../dao/ride-opening-dao';
import { reportOpeningForTaxis } from '../../dao/seat-swap-dao';

/** Has the sweeper offer a new or changed ride to the commutes and taxis that look for a seat. */
export async function reportOpening(ctx: Context, tx: Tx, ride: RideRow): Promise<void> {
  if (ride.status !== 'open') return;
  await reportOpeningForCommutes(tx, ride, ctx.clock.now());
  await reportOpeningForTaxis(tx, ride.id, ctx.clock.now());
}
