import { nameDestination, type Rules } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { isRebooking, saveRebooking } from '../../dao/rebooked-trip-dao';
import { insertTaxiTrip, type TaxiTripRow } from '../../dao/taxi-trip-dao';
import { withdrawOffer } from './dispatch';
import { emitTaxiStatus, notifyRider } from './notify-sides';
import { moveTrip } from './trip-status';

/** Ends the search of a locked trip that found nobody, and books it again if the rider chose that. */
export async function endSearch(ctx: Context, tx: Tx, trip: TaxiTripRow): Promise<void> {
  const now = ctx.clock.now();
  await withdrawOffer(ctx, tx, trip.id, 'lapsed');
  await moveTrip(ctx, tx, trip, 'endSearch', { dispatchAt: null, endedAt: now });

  const until = keepsSearchingUntil(ctx.rules, trip);
  const place = nameDestination(trip.stops);
  if (!until || now >= until) return notifyRider(ctx, tx, trip, 'no_driver', { place });

  await bookAgain(ctx, tx, trip, until);
  // The rider hears after the first search and after the last, and not after each one between.
  if (await isRebooking(tx, trip.id)) return;
  await notifyRider(ctx, tx, trip, 'no_driver', { place, searchesUntil: until.toISOString() });
}

function keepsSearchingUntil(rules: Rules, trip: TaxiTripRow): Date | null {
  return trip.keepSearching ? addSeconds(trip.startsAt, rules.taxi.keepSearchingS) : null;
}

/** The new trip has the old one's whole order, so its time and its fare stay as they were booked. */
async function bookAgain(ctx: Context, tx: Tx, trip: TaxiTripRow, until: Date): Promise<void> {
  const createdAt = ctx.clock.now();
  const searchEndsAt = min([addSeconds(createdAt, ctx.rules.taxi.searchWindowS), until]);
  const search = { createdAt, searchEndsAt, dispatchAt: searchEndsAt };
  const next = await insertTaxiTrip(tx, { ...trip, ...search, status: 'requested' }, trip);
  await saveRebooking(tx, trip, next.id);
  emitTaxiStatus(ctx, tx, next);
}
