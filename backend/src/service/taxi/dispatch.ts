import type { Rules } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { MAX_LAPSES } from '../../dao/free-driver-sql';
import { hasOpenOffer, insertOffer, settleOffer } from '../../dao/taxi-offer-dao';
import { lockTaxiTrip, type TaxiTripRow } from '../../dao/taxi-trip-dao';
import { getUser } from '../../dao/user-dao';
import { findNearestDrivers, type NearDriver } from './nearest-drivers';
import { emitTaxiStatus } from './notify-sides';
import { toOffer } from './offer-view';
import { stopPointAt } from './trip-rules';

/** Measuring five drivers' roads takes 10 ms in a busy city, and 37 ms when they are far apart. */
const DRIVERS_COMPARED = 5;

export type SearchTimes = Pick<TaxiTripRow, 'dispatchAt' | 'searchEndsAt'>;

export function searchFrom(rules: Rules, start: Date): SearchTimes {
  const searchEndsAt = addSeconds(start, rules.taxi.searchWindowS);
  return { dispatchAt: searchEndsAt, searchEndsAt };
}

/**
 * Choosing a driver needs the router, so it follows the commit, and the transaction's caller waits
 * for it. If the server dies in between, the sweeper finds the trip among the waiting searches.
 */
export function askNextDriverAfterCommit(ctx: Context, tx: Tx, trip: TaxiTripRow): void {
  tx.followUp(async () => {
    await askNextDriver(ctx, trip);
  });
}

/** Ends the open offer of a locked trip, and asks the next driver. */
export async function offerToNextDriver(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  outcome: 'declined' | 'lapsed',
): Promise<void> {
  await withdrawOffer(ctx, tx, trip.id, outcome);
  emitTaxiStatus(ctx, tx, trip);
  askNextDriverAfterCommit(ctx, tx, trip);
}

/** Takes the trip's open offer, if it has one, off its driver's screen. */
export async function withdrawOffer(
  ctx: Context,
  tx: Tx,
  tripId: string,
  outcome: 'declined' | 'lapsed' | 'closed',
): Promise<void> {
  const lapsedAt = outcome === 'lapsed' ? ctx.clock.now() : null;
  const offer = await settleOffer(tx, tripId, outcome, lapsedAt);
  if (offer) tx.afterCommit(() => ctx.events.emit(offer.driverId, 'request:withdrawn', { tripId }));
}

/**
 * Offers a searching trip to the next driver, and resolves to whether it did. It makes no offer if
 * nobody is near, or if the trip has an offer or a driver by now.
 */
export async function askNextDriver(ctx: Context, trip: TaxiTripRow): Promise<boolean> {
  const drivers = await chooseDrivers(ctx, trip);
  if (drivers.length === 0) return false;
  const outcome = await ctx.db.transaction((tx) => offerToFirstFree(ctx, tx, trip.id, drivers));
  return outcome === 'all_taken' ? askNextDriver(ctx, trip) : outcome === 'offered';
}

/** A driver who has let an offer lapse is asked again only when nobody else is left. */
async function chooseDrivers(ctx: Context, trip: TaxiTripRow): Promise<NearDriver[]> {
  const { id, riderId, vehicleClass, womanDriver } = trip;
  const findWithLapsesUnder = (lapses: number): Promise<NearDriver[]> =>
    findNearestDrivers(ctx, stopPointAt(trip, 0), {
      riderId,
      classes: [vehicleClass],
      womanDriver,
      perClass: DRIVERS_COMPARED,
      trip: { id, lapsesUnder: lapses },
    });

  const unasked = await findWithLapsesUnder(1);
  return unasked.length > 0 ? unasked : findWithLapsesUnder(MAX_LAPSES);
}

/** The drivers were chosen with no lock held, so the trip and each driver are checked again. */
async function offerToFirstFree(
  ctx: Context,
  tx: Tx,
  tripId: string,
  drivers: NearDriver[],
): Promise<'offered' | 'not_needed' | 'all_taken'> {
  const trip = await lockTaxiTrip(tx, tripId);
  const now = ctx.clock.now();
  if (trip?.status !== 'requested' || !trip.searchEndsAt) return 'not_needed';
  if (now >= trip.searchEndsAt || (await hasOpenOffer(tx, tripId))) return 'not_needed';

  const expiresAt = min([addSeconds(now, ctx.rules.taxi.offerWindowS), trip.searchEndsAt]);
  for (const { driverId, approach } of drivers) {
    const { distanceM: pickupDistanceM, durationS: pickupDurationS } = approach;
    const terms = { tripId, driverId, pickupDistanceM, pickupDurationS, expiresAt };
    const offer = await insertOffer(tx, terms, now);
    if (!offer) continue;

    const shown = toOffer(offer, trip, await getUser(tx, trip.riderId));
    tx.afterCommit(() => ctx.events.emit(driverId, 'request:offer', shown));
    emitTaxiStatus(ctx, tx, trip);
    return 'offered';
  }
  return 'all_taken';
}
