import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { countUnendedRides, insertRide, type RideRow } from '../../dao/ride-dao';
import { addToSearch } from '../../dao/ride-search-dao';
import { Refusal } from '../../refusal/refusal';
import { requireDuesWithinLimit } from '../money/dues';
import { lockUserInGoodStanding, requireWomanRecord } from '../user/standing';
import { notifyMatchingAlerts } from './notify-alerts';
import { reportOpening } from './report-opening';
import { emitRideStatus, startDeadline } from './ride-status';
import { checkDeparture, checkPrice, checkVehicle, refuseOverlap } from './ride-terms';
import type { Run } from './route-runs';

/** Locks the host, and refuses runs that they may not publish. The first each way stands for the rest. */
export async function checkRuns(ctx: Context, tx: Tx, hostId: string, runs: Run[]): Promise<void> {
  const [outward] = runs;
  const back = runs.find(({ isReturn }) => isReturn);
  if (!outward) throw new Error('A ride must run on at least one day');

  const host = await lockUserInGoodStanding(tx, hostId);
  for (const run of back ? [outward, back] : [outward]) {
    await checkVehicle(tx, host, run);
    if (run.womenOnly) requireWomanRecord(host);
  }
  await requireDuesWithinLimit(ctx, tx, hostId);
  await requireRoomFor(ctx, tx, hostId, runs.length);
  checkDeparture(ctx.rules, outward.departAt, ctx.clock.now());
  checkPrice(ctx.rules, outward.pricePerSeatPaise, outward.distanceM);
  if (back) {
    if (back.departAt < outward.arriveAt) throw new Refusal('return_too_early');
    checkDeparture(ctx.rules, back.departAt, ctx.clock.now());
    checkPrice(ctx.rules, back.pricePerSeatPaise, back.distanceM, 'return_price_out_of_range');
  }
}

async function requireRoomFor(
  ctx: Context,
  tx: Tx,
  hostId: string,
  rideCount: number,
): Promise<void> {
  const { maxUpcomingRides } = ctx.rules.carpool;
  const { count } = await countUnendedRides(tx, hostId);
  if (count + rideCount > maxUpcomingRides)
    throw new Refusal('too_many_rides', { count: maxUpcomingRides });
}

/** Publishes checked runs, and returns the id of the first. */
export async function publishRuns(
  ctx: Context,
  tx: Tx,
  owner: Pick<RideRow, 'hostId' | 'seriesId'>,
  runs: Run[],
): Promise<string> {
  const createdAt = ctx.clock.now();
  let firstId: string | undefined;
  for (const run of runs) {
    const dueAt = startDeadline(ctx.rules, run.departAt);
    const ride = await refuseOverlap(
      run.departAt,
      insertRide(tx, { ...run, ...owner, dueAt, createdAt }),
      run.isReturn ? 'return_overlaps' : 'ride_overlaps',
    );
    await addToSearch(tx, ride);
    await notifyMatchingAlerts(ctx, tx, ride);
    await reportOpening(ctx, tx, ride);
    emitRideStatus(ctx, tx, ride);
    firstId ??= ride.id;
  }
  if (!firstId) throw new Error('There was no run to publish');
  return firstId;
}
