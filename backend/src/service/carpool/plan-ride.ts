import { measureLine, type ParsedInputOf, type RidePlan, type Rules } from '@humraah/contract';
import type { Context } from '../../context';
import type { Route } from '../../map/road-map';
import { routeTrip } from '../places/route-trip';
import { toPlace } from '../places/to-place';
import { findPlacesAlong, type PlaceAlong } from './places-along';
import { recommendStops } from './recommend-stops';
import { wholeRupeeRange } from './ride-terms';

/** Beyond this a ride competes with the bus, and not with the taxi. */
const TOWN_RIDE_M = 30_000;
const TOWN_SHARE_OF_MAX = 0.8;
const HIGHWAY_SHARE_OF_MAX = 0.35;
const PRICE_STEP_PAISE = 500;
const ALREADY_A_STOP_M = 1000;

export async function planRide(
  ctx: Context,
  { stops, departAt }: ParsedInputOf<'planRide'>,
): Promise<RidePlan> {
  const leavesAt = departAt ? new Date(departAt) : ctx.clock.now();
  const route = await routeTrip(ctx, stops, leavesAt, { withStoppable: true });
  const { distanceM, durationS, polyline } = route;
  const passed = await findPlacesAlong(ctx, route.points, route.stoppable);
  return {
    distanceM,
    durationS,
    polyline,
    price: suggestPrice(ctx.rules, distanceM),
    suggestedStops: suggestStops(route, passed),
    ...(await recommendStops(ctx, { stops, departAt: leavesAt, route, passed })),
  };
}

function suggestPrice(rules: Rules, distanceM: number): RidePlan['price'] {
  const { minPaise, maxPaise } = wholeRupeeRange(rules, distanceM);
  const inTown = Math.min(1, TOWN_RIDE_M / distanceM);
  const fairPaise = maxPaise * (inTown * TOWN_SHARE_OF_MAX + (1 - inTown) * HIGHWAY_SHARE_OF_MAX);
  const roundPaise = Math.round(fairPaise / PRICE_STEP_PAISE) * PRICE_STEP_PAISE;
  return { minPaise, maxPaise, suggestedPaise: Math.min(maxPaise, Math.max(minPaise, roundPaise)) };
}

function suggestStops({ points, legs }: Route, passed: PlaceAlong[]): RidePlan['suggestedStops'] {
  const line = measureLine(points);
  const legEndsM = legs.map(({ endIdx }) => line[endIdx]?.alongM ?? 0);

  return passed
    .filter(({ alongM }) => legEndsM.every((endM) => Math.abs(endM - alongM) > ALREADY_A_STOP_M))
    .map((place) => ({
      place: toPlace(place),
      insertAt: 1 + legEndsM.filter((endM) => endM < place.alongM).length,
    }));
}
