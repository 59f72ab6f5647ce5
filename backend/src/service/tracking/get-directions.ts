import type { Directions, Language, ParsedInputOf } from '@humraah/contract';
import type { Context } from '../../context';
import { Refusal } from '../../refusal/refusal';
import { toRouteStop } from './stop-point';
import { requireDrivenTrip } from './trip-access';
import { tryRoute } from './try-route';
import { nextWaypoint, presumeProgress } from './waypoints';

/** Routes the driver to the next stop, or to a passenger's boarding point that comes before it. */
export async function getDirections(
  ctx: Context,
  driverId: string,
  car: ParsedInputOf<'getDirections'>,
  language: Language,
): Promise<Directions> {
  const trip = await requireDrivenTrip(ctx, driverId, car.tripId);
  const planned = await ctx.routes.getPlanned(trip);
  const target = nextWaypoint(planned, presumeProgress(planned, trip, car));

  const options = { departAt: ctx.clock.now(), stepsIn: language, heading: car.heading };
  const route = await tryRoute(ctx, [car, toRouteStop(target)], options);
  if (!route) throw new Refusal('no_directions');

  const { distanceM, durationS, polyline, steps } = route;
  return { stop: target.place, stopIdx: target.stopIdx, distanceM, durationS, polyline, steps };
}
