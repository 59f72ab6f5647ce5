import { measureLine, pointAlong, type LatLon, type Place } from '@humraah/contract';
import { findSettlementsAround } from '../../dao/place-dao';
import { chooseStops } from '../../map/places/choose-stops';
import type { Context } from '../../context';
import { toPlace } from './to-place';

const SAMPLE_EVERY_M = 5000;

/** Lists the towns or localities that a route passes between its two ends, in order. */
export async function findPlacesAlong(
  { db }: Context,
  points: LatLon[],
): Promise<(Place & { alongM: number })[]> {
  const line = measureLine(points);
  const routeM = line.at(-1)?.alongM ?? 0;
  const samplePoints = Array.from({ length: Math.ceil(routeM / SAMPLE_EVERY_M) }, (_, idx) =>
    pointAlong(line, idx * SAMPLE_EVERY_M),
  );

  const stops = chooseStops(line, await findSettlementsAround(db, samplePoints));
  return stops.map((stop) => ({ ...toPlace(stop), alongM: Math.round(stop.alongM) }));
}
