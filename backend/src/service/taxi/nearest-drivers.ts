import { subSeconds } from 'date-fns/subSeconds';
import type { Context } from '../../context';
import { listNearestFreeDrivers, type FreeDriver, type WantedDrivers } from '../../dao/driver-dao';
import { estimateApproach, type Approach } from '../../map/approaches';
import { distanceToStopM, toRouteStop, type StopPoint } from '../tracking/stop-point';

// Smaller circles are searched first, since in a busy city the smallest has enough drivers. Among
// 5,000 drivers this measured 6 times as fast as searching the whole radius.
const SHARES_OF_RADIUS = [0.05, 0.3, 1];
/** GPS cannot tell which road a car this close to the pickup is on, so it counts as being there. */
const AT_PICKUP_M = 30;

export interface NearDriver extends FreeDriver {
  approach: Approach;
}

/** A driver who has sent no ping since this moment is not asked. */
export function heardSince({ clock, rules }: Context): Date {
  return subSeconds(clock.now(), rules.tracking.silentAfterS);
}

/**
 * Finds the few free drivers of each class who are nearest in a straight line, and sorts them by
 * their distance by road. It routes, so it must not be called inside a transaction.
 */
export async function findNearestDrivers(
  ctx: Context,
  pickup: StopPoint,
  wanted: WantedDrivers,
): Promise<NearDriver[]> {
  const drivers = await findInStraightLine(ctx, pickup, wanted);
  if (drivers.length === 0) return [];

  const now = ctx.clock.now();
  const roads = await ctx.roads.measureApproaches(drivers, toRouteStop(pickup), now);
  const measured: NearDriver[] = [];
  const unmeasured: NearDriver[] = [];
  drivers.forEach((driver, idx) => {
    const straight = estimateApproach(distanceToStopM(pickup, driver), pickup.place, now);
    const approach = straight.distanceM <= AT_PICKUP_M ? straight : roads[idx];
    if (approach) measured.push({ ...driver, approach });
    else unmeasured.push({ ...driver, approach: straight });
  });
  return [...measured.sort(nearestFirst), ...unmeasured.sort(nearestFirst)];
}

async function findInStraightLine(
  ctx: Context,
  { place: centre }: StopPoint,
  wanted: WantedDrivers,
): Promise<FreeDriver[]> {
  const search = { ...wanted, centre, now: ctx.clock.now(), heardSince: heardSince(ctx) };
  let found: FreeDriver[] = [];
  let { classes } = wanted;

  for (const share of SHARES_OF_RADIUS) {
    const radiusM = ctx.rules.taxi.searchRadiusM * share;
    found = [
      ...found.filter(({ vehicleClass }) => !classes.includes(vehicleClass)),
      ...(await listNearestFreeDrivers(ctx.db, { ...search, classes, radiusM })),
    ];
    classes = classes.filter(
      (name) => found.filter(({ vehicleClass }) => vehicleClass === name).length < wanted.perClass,
    );
    if (classes.length === 0) break;
  }
  return found;
}

function nearestFirst(a: NearDriver, b: NearDriver): number {
  return a.approach.distanceM - b.approach.distanceM;
}
