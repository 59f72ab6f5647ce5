import { distanceM, istMoment, measureLine } from '@humraah/contract';
import { Refusal } from '../refusal/refusal';
import { assembleRoute } from './assemble-route';
import { locateStops } from './roadside';
import type { RouteOptions, RouteStop } from './route';
import type { Tiles } from './tiles-in-service';
import { cityShare } from './traffic';
import { decodeShape, findLegs, type Location, type ValhallaLeg } from './valhalla';

/**
 * Valhalla weighs a road's length against its time when empty. In a city our own times depend
 * almost wholly on length, because traffic slows every road but an expressway to the same pace. A
 * still higher weight takes back roads: 0.8 left the highway to Bengaluru's airport.
 */
export const DISTANCE_WEIGHT = { openRoad: 0.15, city: 0.75 };
/** A shorter trip gains too little from an expressway to be worth a second search. */
const EXPRESSWAY_TRIP_M = 8000;
/** A longer trip is mostly on the open road, wherever its stops are. */
const INTERCITY_M = 100_000;
/** Routes are compared at midday on a weekday, so that a trip takes the same roads at any hour. */
const TYPICAL_DEPARTURE = istMoment('2027-03-10', 12, 30);
/** Riders pay by the kilometre, so each extra one must save at least this many seconds. */
const WORTH_OF_KM_S = 45;
const SAME_POINT_M = 2;

/** Finds the roads through the stops that are best by our own travel times. */
export async function chooseLegs(
  tiles: Tiles,
  stops: RouteStop[],
  { heading, stepsIn }: Omit<RouteOptions, 'departAt'>,
): Promise<ValhallaLeg[]> {
  const locations = (await locateStops(tiles, stops)).map(({ location }, idx) => ({
    ...location,
    heading: idx === 0 ? heading : null,
  }));

  const candidates = await Promise.all(
    listDistanceWeights(stops).map((distanceWeight) =>
      findJoinedLegs(tiles, locations, { stepsIn, distanceWeight }),
    ),
  );
  const [best] = candidates
    .filter((legs) => legs !== null)
    .sort((a, b) => costS(stops, a) - costS(stops, b));
  if (!best) throw new Refusal('no_route');
  return best;
}

function listDistanceWeights(stops: RouteStop[]): number[] {
  const { openRoad, city } = DISTANCE_WEIGHT;
  const tripM = measureLine(stops).at(-1)?.alongM ?? 0;
  if (tripM > INTERCITY_M || stops.every((stop) => cityShare(stop) === 0)) return [openRoad];
  return tripM < EXPRESSWAY_TRIP_M ? [city] : [openRoad, city];
}

function costS(stops: RouteStop[], legs: ValhallaLeg[]): number {
  const route = assembleRoute(stops, legs, { departAt: TYPICAL_DEPARTURE });
  return route.durationS + (route.distanceM / 1000) * WORTH_OF_KM_S;
}

/**
 * Valhalla may reach a middle stop on one side of a road and leave it from the other. The route is
 * then found again, with each middle stop fixed where the car reached it.
 */
async function findJoinedLegs(
  { dir }: Tiles,
  locations: Location[],
  options: Parameters<typeof findLegs>[2],
): Promise<ValhallaLeg[] | null> {
  const legs = await findLegs(dir, locations, options);
  if (!legs || legs.length === 1) return legs;

  const shapes = legs.map(({ shape }) => decodeShape(shape));
  let isJoined = true;
  const fixed = locations.map((location, idx) => {
    const [reached, left] = [shapes[idx - 1]?.at(-1), shapes[idx]?.[0]];
    if (!reached || !left) return location;
    isJoined &&= distanceM(reached, left) <= SAME_POINT_M;
    return { ...reached, isStop: true };
  });
  return isJoined ? legs : findLegs(dir, fixed, options);
}
