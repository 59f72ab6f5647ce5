import {
  distanceM,
  isSamePlace,
  MAX_STOPS_BETWEEN,
  measureLine,
  pointAlong,
  type LinePoint,
  type Place,
  type RidePlan,
  type Rules,
} from '@humraah/contract';
import type { Context } from '../../context';
import type { Route } from '../../map/road-map';
import { Refusal } from '../../refusal/refusal';
import { routeTrip } from '../places/route-trip';
import { toPlace } from '../places/to-place';
import { CITY_ROUTE_M } from './choose-stops';
import { findNeighbours, nameKerb } from './name-kerb';
import { moveToTransitStop, type PlaceAlong } from './places-along';
import { locateStoppable, type StoppableLine } from './where-to-stop';

/**
 * A stop serves everyone within the match radius of it. At this spacing, the stops' circles overlap
 * enough to cover half a radius on each side of the road.
 */
const SPACING_IN_RADII = Math.sqrt(3);
/** These limits fit three stops on a short route, and keep them from bunching on a long one. */
const SPACING_SHARE = { min: 0.15, max: 0.2 };
/** If the best spot would cause a detour, the spots this far along from it are tried. */
const OFFSETS_M = [0, 400, -400];
/** Where none of those will do, as on a long viaduct, a stop moves by this share of the route. */
const FAR_OFFSET_SHARE = 0.1;
/** A spot moves at most this far to get off a flyover. */
const LONGEST_MOVE_M = 1500;
/** If it would move farther than this, the street below the flyover is tried first. */
const SHORT_MOVE_M = 400;
const MIN_GAP_M = 1000;
const ON_ROUTE_M = 30;
const MAX_DETOUR = 0.02;
/** Time has its own limit, since the street below an expressway is just as long but far slower. */
const MAX_DELAY = 0.05;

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
  const { points, legs, stoppable, distanceM: routeM } = planned.route;
  const route = { line: measureLine(points), stoppable };
  const own = planned.stops.map((stop, idx) => ({
    ...stop,
    alongM: route.line[legs[idx - 1]?.endIdx ?? 0]?.alongM ?? 0,
  }));
  const choices =
    routeM > CITY_ROUTE_M
      ? listTowns(route, planned.passed)
      : await listKerbs(ctx, route, listTargetsM(ctx.rules, own, routeM));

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

/**
 * Says how far along the route stops are wanted. They are counted back from its end, since few
 * passengers want to get off early. Each of the host's own stops replaces the nearest.
 */
function listTargetsM({ carpool }: Rules, own: RouteStop[], routeM: number): number[] {
  const { min, max } = SPACING_SHARE;
  const idealM = SPACING_IN_RADII * carpool.matchRadiusM;
  const spacingM = Math.min(max * routeM, Math.max(min * routeM, idealM));
  let targetsM = [3, 2, 1].map((count) => routeM - count * spacingM);
  for (const { alongM } of own.slice(1, -1)) {
    targetsM = targetsM.toSorted((a, b) => Math.abs(a - alongM) - Math.abs(b - alongM)).slice(1);
  }
  return targetsM;
}

/** Lists the named spots that could serve for each target, the best first. */
async function listKerbs(
  ctx: Context,
  route: StoppableLine,
  targetsM: number[],
): Promise<RouteStop[][]> {
  const farM = FAR_OFFSET_SHARE * (route.line.at(-1)?.alongM ?? 0);
  const choices: RouteStop[][] = [];
  for (const targetM of targetsM) {
    const spots: LinePoint[] = [];
    for (const offsetM of [...OFFSETS_M, farM, -farM]) {
      const found = await findSpotsAt(ctx, route, targetM + offsetM);
      spots.push(...found.filter((spot) => !spots.some((known) => isSamePlace(spot, known))));
    }
    const neighbours = await findNeighbours(ctx.db, spots);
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

/** Lists where a car may stop at about this distance along the route, the best first. */
async function findSpotsAt(
  { roads }: Context,
  route: StoppableLine,
  alongM: number,
): Promise<LinePoint[]> {
  const wanted = pointAlong(route.line, alongM);
  const reach = { fromM: alongM - LONGEST_MOVE_M, toM: alongM + LONGEST_MOVE_M };
  const onLine = locateStoppable(route, wanted, reach);
  if (onLine && onLine.offM <= SHORT_MOVE_M) return [onLine];

  const street = await roads.findRoadside(wanted);
  const below = street && distanceM(street, wanted) <= ON_ROUTE_M ? [{ ...street, alongM }] : [];
  return below.concat(onLine ?? []);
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
    const tried = await routeTrip(ctx, stops, departAt);
    return (
      tried.distanceM <= route.distanceM * (1 + MAX_DETOUR) &&
      tried.durationS <= route.durationS * (1 + MAX_DELAY)
    );
  } catch (error) {
    // The host can still publish their own route when a stop of ours cannot be routed.
    if (error instanceof Refusal) return false;
    throw error;
  }
}
