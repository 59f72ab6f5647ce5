import { encodePolyline, measureLine, sliceLine, type LatLon } from '@humraah/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { listPings, type TimedPoint } from '../../dao/ping-dao';
import { readMeter, type Hop } from './meter';
import { maxUnseenDistanceM, CLOCK_SLACK_MS, reachM } from './plausible';
import { lengthM } from './stops-in-gaps';
import { tryRoute } from './try-route';

/** Over a shorter gap, a ping on the wrong side of a divided road would add a whole U-turn. */
const SHORTEST_BRIDGE_M = 200;
/** A road this many times as long as the straight line means that the map lacks the one taken. */
const LONGEST_DETOUR = 5;
/** Where the map has no road to time, the car is taken to do about 20 km/h. */
const OFF_MAP_M_PER_S = 5.5;

interface PingRange {
  tripId: string;
  driverId: string;
  from: Date;
  to: Date;
}

export interface Path {
  distanceM: number;
  points: LatLon[];
}

/** Turns the meter's hops into paths, and fills each gap in the pings with a route by road. */
export async function followHops(ctx: Context, hops: Hop[]): Promise<Path[]> {
  const paths: Path[] = [];
  for (const hop of hops) paths.push(hop.isGap ? await bridgeByRoad(ctx, hop) : straight(hop));
  return paths;
}

/**
 * Estimates the path from a car's last ping through some places, and cuts it short where the time
 * runs out.
 */
export async function estimateUnseenPath(
  ctx: Context,
  from: TimedPoint,
  places: LatLon[],
  until: Date,
): Promise<Path & { durationS: number; cutShortAt?: LatLon }> {
  const stops = [from, ...places];
  const road = await tryRoute(ctx, stops, { departAt: new Date(from.atMs) });
  const wholeM = road?.distanceM ?? lengthM(stops);
  const wholeS = road?.durationS ?? wholeM / OFF_MAP_M_PER_S;

  const elapsedS = (until.getTime() - from.atMs) / 1000;
  const distanceM = Math.min(
    wholeM,
    maxUnseenDistanceM(elapsedS, (wholeM * elapsedS) / Math.max(wholeS, 1)),
  );
  const points = [...sliceLine(measureLine(road?.points ?? stops), 0, distanceM)];
  return {
    distanceM,
    durationS: Math.min(wholeS, elapsedS),
    points,
    cutShortAt: distanceM < wholeM ? points.at(-1) : undefined,
  };
}

/**
 * Returns the line that a car drove, with gaps drawn straight, or null if it was not seen to move.
 */
export async function drawDrivenLine(db: Db, range: PingRange): Promise<string | null> {
  const { from, to } = range;
  const pings = await listPings(db, { ...range, to: addMilliseconds(to, CLOCK_SLACK_MS) });
  const hops = readMeter(pings, to.getTime() - from.getTime());
  return hops && drawPaths(hops.map(straight));
}

export function drawPaths(paths: Path[]): string | null {
  const points = paths.flatMap((path, idx) => path.points.slice(idx === 0 ? 0 : 1));
  return points.length > 0 ? encodePolyline(points) : null;
}

async function bridgeByRoad(ctx: Context, hop: Hop): Promise<Path> {
  const direct = straight(hop);
  if (hop.distanceM < SHORTEST_BRIDGE_M) return direct;
  const road = await tryRoute(ctx, direct.points, { departAt: new Date(hop.from.atMs) });
  const longestM = Math.min(reachM(hop.from, hop.to), hop.distanceM * LONGEST_DETOUR);
  return road && road.distanceM <= longestM ? road : direct;
}

function straight({ from, via, to, distanceM }: Hop): Path {
  return { distanceM, points: [from, ...via, to] };
}
