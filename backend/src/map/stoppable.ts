import { distanceM, pointAlong, type RouteLine } from '@humraah/contract';
import type { Route, Stretch } from './route';
import type { Tiles } from './tiles-in-service';
import { findEdges, findRoadsNear, type Edge, type ValhallaLeg } from './valhalla';

/**
 * The slopes at a flyover's ends are mapped as ordinary road. A car therefore keeps clear of each
 * end by the flyover's own length, within these limits.
 */
const CLEARANCE_M = { min: 30, max: 150 };
/** A shorter leg has no room for a boarding point between its stops. */
const SHORTEST_LEG_KM = 0.1;
const SAMPLE_EVERY_M = 100;
/** A simplified line strays up to this far from its road. */
const BESIDE_LINE_M = 15;

/** Finds the stretches of a route that are clear of motorways, ramps, flyovers and tunnels. */
export async function findStoppable(
  tiles: Tiles,
  route: Route,
  roadLegs: ValhallaLeg[],
): Promise<Stretch[]> {
  const barred: Stretch[] = [];
  for (const [legIdx, onRoad] of listStretchesOnRoad(route).entries()) {
    const roadLeg = roadLegs[legIdx];
    if (!roadLeg || roadLeg.summary.length < SHORTEST_LEG_KM) continue;
    barred.push(...listBarred(tiles, await findEdges(tiles.dir, roadLeg), onRoad));
  }
  return listGaps(barred.map(addClearance), route.distanceM);
}

/**
 * Does the same for a stored line, which does not say what roads it took. Any motorway or flyover
 * beside the line is therefore taken to be one of them.
 */
export async function findStoppableAlong(tiles: Tiles, line: RouteLine): Promise<Stretch[]> {
  const lineM = Math.round(line.at(-1)?.alongM ?? 0);
  const barred: Stretch[] = [];
  for (let fromM = 0; fromM < lineM; fromM += SAMPLE_EVERY_M) {
    const middle = pointAlong(line, fromM + SAMPLE_EVERY_M / 2);
    const roads = await findRoadsNear(tiles.dir, { ...middle, radiusM: BESIDE_LINE_M });
    if (roads.some(({ isMotorway, wayId }) => isMotorway || tiles.flyoverWayIds.has(wayId))) {
      barred.push([fromM, fromM + SAMPLE_EVERY_M]);
    }
  }
  return listGaps(barred.map(addClearance), lineM);
}

/** Lists the part of each leg that is left without the unmapped lanes at its ends. */
function listStretchesOnRoad({ points, legs }: Route): Stretch[] {
  let endM = 0;
  return legs.map(({ distanceM: legM, endIdx, road }, legIdx) => {
    const [start, end] = [points[legs[legIdx - 1]?.endIdx ?? 0], points[endIdx]];
    if (!start || !end || !road) throw new Error('A leg has two ends');
    endM += legM;
    return [endM - legM + distanceM(start, road.from), endM - distanceM(road.to, end)];
  });
}

function listBarred(tiles: Tiles, edges: Edge[], [startM, endM]: Stretch): Stretch[] {
  // Valhalla's lengths are rounded, so they are scaled to add up to ours.
  const scale = (endM - startM) / edges.reduce((sumKm, { length }) => sumKm + length, 0);
  const barred: Stretch[] = [];
  let toM = startM;
  for (const edge of edges) {
    const fromM = toM;
    toM += edge.length * scale;
    if (mayStopOn(tiles, edge)) continue;
    const last = barred.at(-1);
    if (last?.[1] === fromM) last[1] = toM;
    else barred.push([fromM, toM]);
  }
  return barred;
}

function mayStopOn({ flyoverWayIds }: Tiles, edge: Edge): boolean {
  const isOffTheGround = edge.bridge || edge.tunnel || flyoverWayIds.has(edge.way_id);
  return !isOffTheGround && edge.road_class !== 'motorway' && edge.use !== 'ramp';
}

function addClearance([fromM, toM]: Stretch): Stretch {
  const clearM = Math.min(CLEARANCE_M.max, Math.max(CLEARANCE_M.min, toM - fromM));
  return [Math.round(fromM - clearM), Math.round(toM + clearM)];
}

function listGaps(stretches: Stretch[], routeM: number): Stretch[] {
  const gaps: Stretch[] = [];
  let clearFromM = 0;
  for (const [fromM, toM] of stretches.toSorted(([a], [b]) => a - b)) {
    if (fromM > clearFromM) gaps.push([clearFromM, fromM]);
    clearFromM = Math.max(clearFromM, toM);
  }
  if (routeM > clearFromM) gaps.push([clearFromM, routeM]);
  return gaps;
}
