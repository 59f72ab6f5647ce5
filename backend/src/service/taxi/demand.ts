import {
  distanceM,
  istDate,
  istMoment,
  istParts,
  type Demand,
  type LatLon,
  type Page,
} from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import type { Context } from '../../context';
import type { Db } from '../../dao/db';
import { countDemand } from '../../dao/demand-dao';
import { findSettlementsAround } from '../../dao/place-dao';
import { listDrivableVehicles } from '../../dao/vehicle-dao';
import { Refusal } from '../../refusal/refusal';
import { findPlaceName } from '../places/reverse-place';
import { onePage } from '../requests/paging';

/** With fewer riders than this, a count could give away one person's plans. */
const MIN_RIDERS = 3;
const HOURS_BACK = 2;
const HOURS_AHEAD = 12;
/** A locality names an area if it is this close to the area's middle. */
const LOCALITY_WITHIN_M = 2000;

export async function listDemand(
  ctx: Context,
  driverId: string,
  centre: LatLon,
): Promise<Page<Demand>> {
  const vehicles = await listDrivableVehicles(ctx.db, driverId);
  if (vehicles.length === 0) throw new Refusal('vehicle_not_approved');

  const now = ctx.clock.now();
  const thisHour = istMoment(istDate(now), istParts(now).hour);
  const rows = await countDemand(ctx.db, {
    centre,
    from: addHours(thisHour, -HOURS_BACK),
    until: addHours(thisHour, 1 + HOURS_AHEAD),
    minRiders: MIN_RIDERS,
    exceptRiderId: driverId,
  });

  const names = await nameAreas(ctx.db, rows);
  return onePage(
    rows.map((row) => ({
      ...row,
      hourAt: row.hourAt.toISOString(),
      areaName: names.get(keyOf(row)) ?? '',
    })),
  );
}

/** Names each area after its nearest locality or, if it has none, after any place near its middle. */
async function nameAreas(db: Db, middles: LatLon[]): Promise<Map<string, string>> {
  const areas = new Map(middles.map((middle) => [keyOf(middle), middle]));
  const settlements = await findSettlementsAround(db, [...areas.values()]);
  const localities = settlements.filter(({ kind }) => kind !== 'city');

  const names = new Map<string, string>();
  for (const [key, middle] of areas) {
    const [nearest] = localities
      .filter((locality) => distanceM(locality, middle) <= LOCALITY_WITHIN_M)
      .sort((a, b) => distanceM(a, middle) - distanceM(b, middle));
    names.set(key, (nearest ?? (await findPlaceName(db, middle))).label);
  }
  return names;
}

function keyOf({ lat, lon }: LatLon): string {
  return `${lat},${lon}`;
}
