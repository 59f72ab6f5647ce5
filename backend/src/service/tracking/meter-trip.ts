import { encodePolyline, type LatLon } from '@humraah/contract';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { listPings, type TimedPoint } from '../../dao/ping-dao';
import { readMeter, type Hop } from './meter';
import { CLOCK_SLACK_MS, reachM } from './plausible';
import { tryRoute } from './try-route';

/** Over a shorter gap, a ping on the wrong side of a divided road would add a whole U-turn. */
const SHORTEST_BRIDGE_M = 200;
/** A road this many times as long as the straight line means that the map lacks the one taken. */
const LONGEST_DETOUR = 5;

interface Stretch {
  tripId: string;
  driverId: string;
  from: Date;
  to: Date;
}

interface Path {
  distanceM: number;
  points: LatLon[];
}

/** Null when there is no usable trace. It may route, so call it outside any transaction. */
export async function meterTrip(
  ctx: Context,
  stretch: Stretch,
  pickup: LatLon,
): Promise<{ distanceM: number; polyline: string | null } | null> {
  const hops = await loadHops(ctx.db, stretch, { ...pickup, atMs: stretch.from.getTime() });
  if (!hops) return null;

  const paths: Path[] = [];
  for (const hop of hops) paths.push(hop.isGap ? await bridgeByRoad(ctx, hop) : straight(hop));
  return {
    distanceM: paths.reduce((sumM, path) => sumM + path.distanceM, 0),
    polyline: drawPaths(paths),
  };
}

/** The line that a car drove, with gaps drawn straight. Null when it was not seen to move. */
export async function drawDrivenLine(db: Db, stretch: Stretch): Promise<string | null> {
  const hops = await loadHops(db, stretch);
  return hops && drawPaths(hops.map(straight));
}

async function loadHops(db: Db, stretch: Stretch, start?: TimedPoint): Promise<Hop[] | null> {
  const { from, to } = stretch;
  const pings = await listPings(db, { ...stretch, to: addMilliseconds(to, CLOCK_SLACK_MS) });
  return readMeter(pings, to.getTime() - from.getTime(), start);
}

async function bridgeByRoad(ctx: Context, hop: Hop): Promise<Path> {
  if (hop.distanceM < SHORTEST_BRIDGE_M) return straight(hop);
  const road = await tryRoute(ctx, [hop.from, hop.to], { departAt: new Date(hop.from.atMs) });
  const longestM = Math.min(reachM(hop.from, hop.to), hop.distanceM * LONGEST_DETOUR);
  return road && road.distanceM <= longestM ? road : straight(hop);
}

function straight({ from, to, distanceM }: Hop): Path {
  return { distanceM, points: [from, to] };
}

function drawPaths(paths: Path[]): string | null {
  const points = paths.flatMap((path, idx) => path.points.slice(idx === 0 ? 0 : 1));
  return points.length > 0 ? encodePolyline(points) : null;
}
