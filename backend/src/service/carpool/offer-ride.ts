import {
  addIstDays,
  listRepeatDays,
  type CarpoolRide,
  type Place,
  type RefusalCode,
  type RideOffer,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { countUnendedRides, insertRide, type RideTerms } from '../../dao/ride-dao';
import { reportRideOpening } from '../../dao/ride-opening-dao';
import { addToSearch } from '../../dao/ride-search-dao';
import { Refusal } from '../../refusal/refusal';
import { lockUserInGoodStanding, requireWomanRecord } from '../user/standing';
import { requireDuesWithinLimit } from '../money/dues';
import { createOnce, type IdempotencyKey } from '../requests/create-once';
import { getRide } from './get-rides';
import { notifyMatchingAlerts } from './notify-alerts';
import { emitRideStatus, startDeadline } from './ride-status';
import {
  checkDeparture,
  checkPrice,
  checkVehicle,
  refuseOverlap,
  routeRide,
  type RideRoute,
} from './ride-terms';

/** Publishes a ride with all its repeats and returns, or none of them. */
export async function offerRide(
  ctx: Context,
  hostId: string,
  { repeat, returnAt, womenOnly = false, ...details }: RideOffer,
  key?: IdempotencyKey,
): Promise<CarpoolRide> {
  const departAt = new Date(details.departAt);
  const days = listRepeatDays(departAt, repeat);
  const outwards = await routeRuns(ctx, details.stops, departAt, days);
  const returns = returnAt
    ? await routeRuns(ctx, details.stops.toReversed(), new Date(returnAt), days)
    : [];
  const [[outward, ...repeats], [back]] = [outwards, returns];
  if (!outward) throw new Error('A ride must run on at least one day');

  const id = await createOnce(ctx, key, async (tx) => {
    const host = await lockUserInGoodStanding(tx, hostId);
    await checkVehicle(tx, host, details);
    if (womenOnly) requireWomanRecord(host);
    await requireDuesWithinLimit(ctx, tx, hostId);
    await requireRoomFor(ctx, tx, hostId, outwards.length + returns.length);
    checkDeparture(ctx.rules, outward.departAt, ctx.clock.now());
    checkPrice(ctx.rules, details.pricePerSeatPaise, outward.distanceM);
    if (back) {
      if (back.departAt < outward.arriveAt) throw new Refusal('return_too_early');
      checkDeparture(ctx.rules, back.departAt, ctx.clock.now());
      checkPrice(ctx.rules, details.pricePerSeatPaise, back.distanceM, 'return_price_out_of_range');
    }

    const publishRun = (route: RideRoute, code: RefusalCode): Promise<string> =>
      refuseOverlap(
        route.departAt,
        publish(ctx, tx, hostId, { ...details, ...route, womenOnly }),
        code,
      );
    const firstId = await publishRun(outward, 'ride_overlaps');
    for (const route of repeats) await publishRun(route, 'ride_overlaps');
    for (const route of returns) await publishRun(route, 'return_overlaps');
    return firstId;
  });
  return getRide(ctx, hostId, { id });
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

/** Routes the runs that leave each of these numbers of days after `fromAt`. */
async function routeRuns(
  ctx: Context,
  stops: Place[],
  fromAt: Date,
  days: number[],
): Promise<RideRoute[]> {
  const runsByDay = new Map<number, RideRoute>();
  for (const day of days) {
    // Travel time differs by weekday but not by week, so each weekday is routed once.
    const weekBefore = runsByDay.get(day - 7);
    runsByDay.set(
      day,
      weekBefore ? moveOnAWeek(weekBefore) : await routeRide(ctx, stops, addIstDays(fromAt, day)),
    );
  }
  return [...runsByDay.values()];
}

function moveOnAWeek(route: RideRoute): RideRoute {
  return {
    ...route,
    departAt: addIstDays(route.departAt, 7),
    arriveAt: addIstDays(route.arriveAt, 7),
  };
}

async function publish(ctx: Context, tx: Tx, hostId: string, terms: RideTerms): Promise<string> {
  const dueAt = startDeadline(ctx.rules, terms.departAt);
  const ride = await insertRide(tx, { ...terms, hostId, dueAt, createdAt: ctx.clock.now() });
  await addToSearch(tx, ride);
  await notifyMatchingAlerts(ctx, tx, ride);
  await reportRideOpening(tx, ride, ctx.clock.now());
  emitRideStatus(ctx, tx, ride);
  return ride.id;
}
