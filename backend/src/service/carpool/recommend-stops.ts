import {
  MAX_STOPS_BETWEEN,
  measureLine,
  pointAlong,
  type Place,
  type RidePlan,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import type { Route } from '../../map/road-map';
import { Refusal } from '../../refusal/refusal';
import { routeTrip } from '../places/route-trip';
import { toPlace } from '../places/to-place';
import { CITY_ROUTE_M } from './choose-stops';
import { findNeighbours, nameKerb } from './name-kerb';
import { moveToTransitStop, type PlaceAlong } from './places-along';
import { locateStoppable, type StoppableLine } from './where-to-stop';

/** Few passengers want to get off early in a ride, so the stops in town lean towards its end. */
const SHARES_OF_ROUTE = [0.4, 0.6, 0.8];
/** If the best spot would cause a detour, the spots this far along from it are tried. */
const OFFSETS_M = [0, 400, -400];
/** Where none of those will do, as on a long viaduct, a stop moves by this share of the route. */
const FAR_OFFSET_SHARE = 0.1;
/** A spot moves at most this far to get off a flyover. */
const LONGEST_MOVE_M = 1500;
const MIN_GAP_M = 1000;
const ON_ROUTE_M = 30;
const MAX_DETOUR = 0.02;

type RouteStop = Place & { alongM: number };
type StopsTest = (stops: Place[]) => Promise<boolean>;

interface PlannedRide {
  stops: Place[];
  departAt: Date;
  route: Route;
  passed: PlaceAlong[];
}

/** Fills the stops that the host has not used, with places on their route where a car may stop. */
export async function recommendStops(
  ctx: Context,
  planned: PlannedRide,
): Promise<Pick<RidePlan, 'recommendedStops' | 'stopsWithRecommended'>> {
  const { points, legs, stoppable, distanceM } = planned.route;
  const route = { line: measureLine(points), stoppable };
  const own = planned.stops.map((stop, idx) => ({
    ...stop,
    alongM: route.line[legs[idx - 1]?.endIdx ?? 0]?.alongM ?? 0,
  }));
  const choices =
    distanceM > CITY_ROUTE_M
      ? listTowns(route, planned.passed)
      : await listKerbs(ctx.db, route, listTargetsM(own, distanceM));

  // The best spots fit together on 19 rides in 20, so routing them at once first halves the time.
  const fits: StopsTest = (tried) => isShortEnough(ctx, planned, tried);
  const best = await fillStops(own, choices, async () => true);
  const stops =
    best.length === own.length || (await fits(best)) ? best : await fillStops(own, choices, fits);
  return {
    recommendedStops: stops.filter((stop) => !own.includes(stop)).map(toPlace),
    stopsWithRecommended: stops.map(toPlace),
  };
}

/** Between cities nobody wants to get off in open country, so the best-known towns are chosen. */
function listTowns(route: StoppableLine, passed: PlaceAlong[]): RouteStop[][] {
  return passed
    .filter((place) => (locateStoppable(route, place)?.offM ?? Infinity) <= ON_ROUTE_M)
    .sort((a, b) => b.importance - a.importance)
    .map((town) => [town]);
}

/** Says how far along the route stops are wanted. Each of the host's own replaces the nearest. */
function listTargetsM(own: RouteStop[], routeM: number): number[] {
  let targetsM = SHARES_OF_ROUTE.map((share) => share * routeM);
  for (const { alongM } of own.slice(1, -1)) {
    targetsM = targetsM.toSorted((a, b) => Math.abs(a - alongM) - Math.abs(b - alongM)).slice(1);
  }
  return targetsM;
}

/** Lists the named spots that could serve for each target, the best first. */
async function listKerbs(db: Db, route: StoppableLine, targetsM: number[]): Promise<RouteStop[][]> {
  const farM = FAR_OFFSET_SHARE * (route.line.at(-1)?.alongM ?? 0);
  const choices: RouteStop[][] = [];
  for (const targetM of targetsM) {
    const spots = [...OFFSETS_M, farM, -farM].flatMap((offsetM) => {
      const wantedM = targetM + offsetM;
      const reach = { fromM: wantedM - LONGEST_MOVE_M, toM: wantedM + LONGEST_MOVE_M };
      return locateStoppable(route, pointAlong(route.line, wantedM), reach) ?? [];
    });
    const neighbours = await findNeighbours(db, spots);
    choices.push(
      spots.map((spot, idx) => {
        const around = neighbours[idx] ?? [];
        const { lat, lon, alongM } = moveToTransitStop(route, spot, around);
        return { ...nameKerb({ lat, lon }, around), lat, lon, alongM };
      }),
    );
  }
  return choices;
}

async function fillStops(
  own: RouteStop[],
  choices: RouteStop[][],
  fits: StopsTest,
): Promise<RouteStop[]> {
  let stops = own;
  for (const spots of choices) {
    if (stops.length < MAX_STOPS_BETWEEN + 2) stops = await addFirstThatFits(stops, spots, fits);
  }
  return stops;
}

async function addFirstThatFits(
  stops: RouteStop[],
  spots: RouteStop[],
  fits: StopsTest,
): Promise<RouteStop[]> {
  for (const spot of spots) {
    if (stops.some(({ alongM }) => Math.abs(alongM - spot.alongM) < MIN_GAP_M)) continue;
    const withSpot = [...stops, spot].sort((a, b) => a.alongM - b.alongM);
    if (await fits(withSpot)) return withSpot;
  }
  return stops;
}

/** A point on the line can still snap to a side road or the far carriageway, so it is routed. */
async function isShortEnough(
  ctx: Context,
  { route, departAt }: PlannedRide,
  stops: Place[],
): Promise<boolean> {
  try {
    const { distanceM } = await routeTrip(ctx, stops, departAt);
    return distanceM <= route.distanceM * (1 + MAX_DETOUR);
  } catch (error) {
    // The host can still publish their own route when a stop of ours cannot be routed.
    if (error instanceof Refusal) return false;
    throw error;
  }
}
