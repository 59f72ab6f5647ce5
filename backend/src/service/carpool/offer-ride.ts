import { addIstDays, listRepeatDays, type CarpoolRide, type RideOffer } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { insertRide, type RideTerms } from '../../dao/ride-dao';
import { addToSearch } from '../../dao/ride-search-dao';
import { Refusal } from '../../refusal/refusal';
import { lockUserInGoodStanding } from '../user/standing';
import { requireDuesWithinLimit } from '../money/dues';
import { createOnce, type IdempotencyKey } from '../requests/create-once';
import { getRide } from './get-rides';
import { notifyMatchingAlerts } from './ride-alerts';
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
  { repeat, returnAt, ...details }: RideOffer,
  key?: IdempotencyKey,
): Promise<CarpoolRide> {
  const outward = await routeRide(ctx, details.stops, new Date(details.departAt));
  const back = returnAt && (await routeRide(ctx, details.stops.toReversed(), new Date(returnAt)));
  const others = await repeatRoute(ctx, outward, repeat);
  if (back) others.push(back, ...(await repeatRoute(ctx, back, repeat, outward.departAt)));

  const id = await createOnce(ctx, key, async (tx) => {
    await checkVehicle(tx, await lockUserInGoodStanding(tx, hostId), details);
    await requireDuesWithinLimit(ctx, tx, hostId);
    checkDeparture(ctx.rules, outward.departAt, ctx.clock.now());
    checkPrice(ctx.rules, details.pricePerSeatPaise, outward.distanceM);
    if (back) {
      if (back.departAt < outward.arriveAt) throw new Refusal('return_too_early');
      checkDeparture(ctx.rules, back.departAt, ctx.clock.now());
      checkPrice(ctx.rules, details.pricePerSeatPaise, back.distanceM, 'return_price_out_of_range');
    }

    const firstId = await publish(ctx, tx, hostId, { ...details, ...outward });
    for (const route of others) await publish(ctx, tx, hostId, { ...details, ...route });
    return firstId;
  });
  return getRide(ctx, hostId, { id });
}

/**
 * Lists the repeats of a route. A return follows the weekdays of the outward ride, which sets off
 * at `firstDay`.
 */
async function repeatRoute(
  ctx: Context,
  { stops, departAt }: RideRoute,
  repeat: RideOffer['repeat'],
  firstDay = departAt,
): Promise<RideRoute[]> {
  const runsByDay = new Map<number, RideRoute>();
  for (const day of listRepeatDays(firstDay, repeat)) {
    // Travel time differs by weekday but not by week, so each weekday is routed once.
    const weekBefore = runsByDay.get(day - 7);
    runsByDay.set(
      day,
      weekBefore ? moveOnAWeek(weekBefore) : await routeRide(ctx, stops, addIstDays(departAt, day)),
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
  const ride = await refuseOverlap(
    terms.departAt,
    insertRide(tx, { ...terms, hostId, dueAt, createdAt: ctx.clock.now() }),
  );
  await addToSearch(tx, ride);
  await notifyMatchingAlerts(ctx, tx, ride);
  emitRideStatus(ctx, tx, ride);
  return ride.id;
}
