import { computeFare, type Page, type ParsedInputOf } from '@humraah/contract';
import type { Context } from '../../context';
import { cityDelaySPerKm } from '../../map/traffic';
import { Refusal } from '../../refusal/refusal';
import { onePage } from '../requests/paging';
import type { Journey } from './match-journey';

/** No seat costs less than this, so no saving is claimed against it. */
export const NO_TAXI_FARE = 0;

export async function compareTaxi(
  ctx: Context,
  { times, ...journey }: ParsedInputOf<'compareTaxi'>,
): Promise<Page<{ at: string; taxiFarePaise: number }>> {
  const fareAt = await quoteMini(ctx, journey, times[0]);
  return onePage(times.map((at) => ({ at, taxiFarePaise: fareAt(at) })));
}

/**
 * Routes a journey once, as a taxi quote for `firstAt` would, and returns a function that prices that
 * route in the traffic of any time. With no time to price, nothing is routed.
 */
export async function quoteMini(
  ctx: Context,
  { origin, destination }: Journey,
  firstAt: string | undefined,
): Promise<(at: string) => number> {
  if (!firstAt) return () => NO_TAXI_FARE;
  const departAt = new Date(firstAt);
  const route = await ctx.roads
    .route([origin, destination], { departAt })
    .catch((error: unknown) => {
      // A seat can still be found and booked when a taxi has no road, or the router is too busy.
      if (error instanceof Refusal) return null;
      throw error;
    });
  if (!route) return () => NO_TAXI_FARE;

  return (at) => {
    const extraSPerKm = cityDelaySPerKm(new Date(at)) - cityDelaySPerKm(departAt);
    const durationS = Math.round(route.durationS + route.cityKm * extraSPerKm);
    return computeFare(ctx.rules.fares.mini, route.distanceM, durationS).farePaise;
  };
}
