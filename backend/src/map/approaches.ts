import { distanceM, type LatLon } from '@humraah/contract';
import { DISTANCE_WEIGHT } from './choose-legs';
import { LANE_S_PER_KM } from './open-road-speeds';
import { middleOf } from './places/middle';
import { onRouterThreadWithin } from './router-threads';
import { cityDelaySPerKm, paceSPerKm } from './traffic';
import { actorFor, NO_ROUTE_CODES, toLocation } from './valhalla';

/** A longer wait for the router would make an offer late. */
const MAX_WAIT_MS = 50;
/** This reaches the target's own road, since one car with no road near it would fail them all. */
const CAR_TO_ROAD_M = 10_000;
const ROAD_PER_STRAIGHT_LINE = 1.35;

/** An approach is the drive from a free car to a pickup. */
export interface Approach {
  distanceM: number;
  durationS: number;
}

interface MatrixCell {
  /** The length in kilometres, or null if there is no road. */
  distance: number | null;
  /** The time in seconds on an empty road. */
  time: number;
  /** The car joins and leaves the road at these points. They are absent if they are the same. */
  begin_lat?: number;
  begin_lon?: number;
  end_lat?: number;
  end_lon?: number;
}

/**
 * Measures each car's road to one target, in a single call. A car that no road joins to it gets
 * null, and so does every car when the router is busy.
 */
export async function measureApproaches(
  tileDir: string,
  cars: LatLon[],
  target: LatLon,
  departAt: Date,
): Promise<(Approach | null)[]> {
  // A quote's blurred cars share a few positions, and measuring each once halves the time.
  const positions = new Map(cars.map((car) => [keyOf(car), car]));
  const keys = [...positions.keys()];
  const cells = await findMatrix(tileDir, [...positions.values()], target);
  return cars.map((car) => {
    const cell = cells[keys.indexOf(keyOf(car))];
    if (!cell || cell.distance === null) return null;
    const begin = { lat: cell.begin_lat ?? target.lat, lon: cell.begin_lon ?? target.lon };
    const end = { lat: cell.end_lat ?? target.lat, lon: cell.end_lon ?? target.lon };
    const lanesM = distanceM(car, begin) + distanceM(end, target);
    const wholeM = lanesM + cell.distance * 1000;
    const emptyS = (lanesM / 1000) * LANE_S_PER_KM + cell.time;
    return {
      distanceM: Math.round(wholeM),
      durationS: timeInTraffic(wholeM, emptyS, middleOf([car, target]), departAt),
    };
  });
}

/** Estimates an approach without the router, from its length in a straight line. */
export function estimateApproach(straightM: number, target: LatLon, departAt: Date): Approach {
  const roadM = straightM * ROAD_PER_STRAIGHT_LINE;
  return {
    distanceM: Math.round(straightM),
    durationS: timeInTraffic(roadM, (roadM / 1000) * LANE_S_PER_KM, target, departAt),
  };
}

function keyOf({ lat, lon }: LatLon): string {
  return `${lat},${lon}`;
}

async function findMatrix(tileDir: string, cars: LatLon[], target: LatLon): Promise<MatrixCell[]> {
  const query = {
    costing: 'auto',
    costing_options: { auto: { use_distance: DISTANCE_WEIGHT.city } },
    sources: cars.map(({ lat, lon }) => toLocation({ lat, lon, cutoffM: CAR_TO_ROAD_M })),
    targets: [toLocation({ ...target, isStop: true })],
  };
  try {
    const reply = await onRouterThreadWithin(MAX_WAIT_MS, () => actorFor(tileDir).matrix(query));
    return reply?.sources_to_targets.flat() ?? [];
  } catch (error) {
    if (NO_ROUTE_CODES.includes((error as { code: number }).code)) return [];
    throw error;
  }
}

function timeInTraffic(roadM: number, emptyS: number, near: LatLon, departAt: Date): number {
  const km = Math.max(roadM, 1) / 1000;
  return Math.round(km * paceSPerKm(near, emptyS / km, cityDelaySPerKm(departAt)));
}
