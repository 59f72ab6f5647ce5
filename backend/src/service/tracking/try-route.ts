import type { LatLon, RefusalCode } from '@humraah/contract';
import type { Context } from '../../context';
import type { Route, RouteOptions } from '../../map/road-map';
import { Refusal } from '../../refusal/refusal';

const NO_ROAD: RefusalCode[] = ['no_route', 'outside_service_area'];

/**
 * Returns null where the map has no road. A car may well drive there, and its trip must carry on.
 */
export async function tryRoute(
  ctx: Context,
  points: LatLon[],
  options: RouteOptions,
): Promise<Route | null> {
  try {
    return await ctx.roads.route(points, options);
  } catch (error) {
    if (error instanceof Refusal && NO_ROAD.includes(error.code)) return null;
    throw error;
  }
}
