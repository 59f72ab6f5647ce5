import type { LatLon } from '@humraah/contract';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

const NEARBY_COUNT = 8;

/** Lists the items nearest to a point, nearest first. */
type FindNear<T> = (point: LatLon, withinKm: number, limit?: number) => T[];

export function indexByPosition<T extends LatLon>(items: T[]): FindNear<T> {
  const index = new KDBush(items.length);
  for (const { lon, lat } of items) index.add(lon, lat);
  index.finish();
  return ({ lon, lat }, withinKm, limit = NEARBY_COUNT) =>
    around(index, lon, lat, limit, withinKm).flatMap((i) => items[i] ?? []);
}
