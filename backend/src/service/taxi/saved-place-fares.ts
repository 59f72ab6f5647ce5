import {
  computeFare,
  type Page,
  type ParsedInputOf,
  type RefusalCode,
  type SavedPlaceFare,
} from '@humraah/contract';
import type { Context } from '../../context';
import { listPlacesSavedBy } from '../../dao/saved-place-dao';
import { Refusal } from '../../refusal/refusal';
import { routeTrip } from '../places/route-trip';
import { onePage } from '../requests/paging';

const NO_TRIP: RefusalCode[] = ['outside_service_area', 'no_route', 'stops_too_close'];

/** Prices a taxi to Home and to Work as a quote would, but stores nothing and sends no route. */
export async function listSavedPlaceFares(
  ctx: Context,
  riderId: string,
  { lat, lon, vehicleClass, scheduledAt }: ParsedInputOf<'listSavedPlaceFares'>,
): Promise<Page<SavedPlaceFare>> {
  const pickup = { label: '', lat, lon };
  const departAt = scheduledAt ? new Date(scheduledAt) : ctx.clock.now();
  const saved = await listPlacesSavedBy(ctx.db, riderId);

  const fares: SavedPlaceFare[] = [];
  for (const { id, place } of saved.filter(({ kind }) => kind !== 'other')) {
    const route = await routeTrip(ctx, [pickup, place], departAt).catch(skipIfNoTrip);
    if (!route) continue;
    const { distanceM, durationS } = route;
    const { farePaise } = computeFare(ctx.rules.fares[vehicleClass], distanceM, durationS);
    fares.push({ savedPlaceId: id, durationS, fareEstimatePaise: farePaise });
  }
  return onePage(fares);
}

function skipIfNoTrip(error: unknown): null {
  if (error instanceof Refusal && NO_TRIP.includes(error.code)) return null;
  throw error;
}
