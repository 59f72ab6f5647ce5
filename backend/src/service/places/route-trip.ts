import { isSamePlace, type Place } from '@humraah/contract';
import type { Context } from '../../context';
import type { Route, RouteOptions } from '../../map/road-map';
import { Refusal } from '../../refusal/refusal';

/**
 * Finds the route through a trip's stops, and refuses two stops in a row that are at the same
 * place.
 */
export async function routeTrip(
  ctx: Context,
  stops: Place[],
  departAt: Date,
  options: Pick<RouteOptions, 'withStoppable'> = {},
): Promise<Route> {
  requireStopsApart(stops);
  return ctx.roads.route(stops, { ...options, departAt });
}

export function requireStopsApart(stops: Place[]): void {
  const repeated = stops.find((stop, idx) => isSamePlace(stop, stops[idx - 1]));
  if (repeated) throw new Refusal('stops_too_close', { stop: repeated.label });
}
