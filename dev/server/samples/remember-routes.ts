import type { Context } from '@humraah/backend/context';
import type { Route, RouteOptions, RouteStop } from '@humraah/backend/map/road-map';
import { istParts } from '@humraah/contract';

const WEEKEND = [6, 0];

/**
 * Returns a context that caches routes. Samples repeat from day to day, routing is most of their
 * cost, and traffic is the same on all weekdays.
 */
export function rememberRoutes(ctx: Context): Context {
  const routes = new Map<string, Promise<Route>>();

  function route(stops: RouteStop[], options: RouteOptions): Promise<Route> {
    const { weekday, hour } = istParts(options.departAt);
    const key = JSON.stringify([stops, hour, WEEKEND.includes(weekday)]);
    const found = routes.get(key) ?? ctx.roads.route(stops, options);
    routes.set(key, found);
    return found;
  }

  return { ...ctx, roads: { ...ctx.roads, route } };
}
