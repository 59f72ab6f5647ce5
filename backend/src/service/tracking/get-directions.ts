import {
  headingDeg,
  pointAlong,
  type Directions,
  type Language,
  type ParsedInputOf,
} from '@humraah/contract';
import type { Context } from '../../context';
import { Refusal } from '../../refusal/refusal';
import { getPlan, type Plan, type Waypoint } from './plan';
import { requireOwnDrive } from './reach-stop';
import { tryRoute } from './try-route';
import { locateBeyond, nextWaypoint, passWaypoints } from './waypoints';

type Asked = ParsedInputOf<'getDirections'>;

/** To the next stop, or to a passenger's boarding point that comes before it. */
export async function getDirections(
  ctx: Context,
  driverId: string,
  car: Asked,
  language: Language,
): Promise<Directions> {
  const drive = await requireOwnDrive(ctx, driverId, car.tripId);
  const plan = await getPlan(ctx, drive);

  // A host who taps Start on the road asks for directions before their pings show any movement.
  const isPassed = (waypoint: Waypoint): boolean =>
    drive.kind === 'ride' && isLeftBehind(plan, waypoint, car);
  const { place, stopIdx } = nextWaypoint(plan, passWaypoints(plan, drive, isPassed));

  const options = { departAt: ctx.clock.now(), stepsIn: language, heading: car.heading };
  const route = await tryRoute(ctx, [car, place], options);
  if (!route) throw new Refusal('no_directions');

  const { distanceM, durationS, polyline, steps } = route;
  return { stop: place, stopIdx, distanceM, durationS, polyline, steps };
}

/** On the route beyond the waypoint, and not facing back towards it. */
function isLeftBehind(plan: Plan, waypoint: Waypoint, car: Asked): boolean {
  const alongM = locateBeyond(plan, waypoint, car);
  if (alongM === null) return false;
  if (car.heading === undefined) return true;
  const onwardDeg = headingDeg(pointAlong(plan.line, alongM - 20), pointAlong(plan.line, alongM));
  return Math.abs(((car.heading - onwardDeg + 540) % 360) - 180) < 60;
}
