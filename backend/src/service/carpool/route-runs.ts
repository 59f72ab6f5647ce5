import {
  addIstDays,
  listRepeatDays,
  type Place,
  type RideDetails,
  type RideOffer,
} from '@humraah/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { millisecondsInWeek } from 'date-fns/constants';
import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import type { Context } from '../../context';
import type { RideTerms } from '../../dao/ride-dao';
import type { DayOffer } from '../../dao/ride-series-dao';
import { routeRide, type RideRoute } from './ride-terms';

/** A run is one ride of an offer, routed and ready to publish. */
export interface Run extends RideTerms {
  isReturn: boolean;
}

/** Routes an offer on each of its days. The outward runs come first, and then the returns. */
export async function routeRuns(
  ctx: Context,
  { outward, back }: DayOffer,
  repeat: RideOffer['repeat'],
): Promise<Run[]> {
  const days = listRepeatDays(new Date(outward.departAt), repeat);
  const route = createWeeklyRouter(ctx);
  const runs: Run[] = [];
  for (const details of back ? [outward, back] : [outward]) {
    const terms = { ...details, womenOnly: details.womenOnly ?? false, isReturn: details === back };
    for (const day of days) {
      const departAt = addIstDays(new Date(details.departAt), day);
      runs.push({ ...terms, ...(await route(details.stops, departAt)) });
    }
  }
  return runs;
}

/** Travel time differs by weekday but not by week, so this routes each time of the week once. */
export function createWeeklyRouter(
  ctx: Context,
): (stops: Place[], departAt: Date) => Promise<RideRoute> {
  const routes = new Map<string, RideRoute>();
  return async (stops, departAt) => {
    const key = JSON.stringify([stops, departAt.getTime() % millisecondsInWeek]);
    const route = routes.get(key) ?? (await routeRide(ctx, stops, departAt));
    routes.set(key, route);
    const durationMs = differenceInMilliseconds(route.arriveAt, route.departAt);
    return { ...route, departAt, arriveAt: addMilliseconds(departAt, durationMs) };
  };
}

export function postponeOffer({ outward, back }: DayOffer, days: number): DayOffer {
  const postpone = (details: RideDetails): RideDetails => ({
    ...details,
    departAt: addIstDays(new Date(details.departAt), days).toISOString(),
  });
  return { outward: postpone(outward), back: back && postpone(back) };
}
