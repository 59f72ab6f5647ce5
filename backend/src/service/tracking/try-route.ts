import type { RefusalCode } from '@humraah/contract';
import type { Context } from '../../context';
import type { Route, RouteOptions, RouteStop } from '../../map/road-map';
import { Refusal } from '../../refusal/refusal';

const NO_ROAD: RefusalCode[] = ['no_route', 'outside_service_area'];

/**
 * Finds a route for a car on a trip, so a point with no role is taken as a position of the car. It
 * returns null where the map has no road. A car may well drive there, and its trip must carry on.
 */
export async function tryRoute(
  ctx: Context,
  points: RouteStop[],
  options: RouteOptions,
): Promise<Route | null> {
  const stops = points.map(({ lat, lon, role = 'car' }) => ({ lat, lon, role }));
  try {
    return await ctx.roads.route(stops, options);
  } catch (error) {
    if (error instanceof Refusal && NO_ROAD.includes(error.code)) return null;
    throw error;
  }
}
