import type { Rules } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { min } from 'date-fns/min';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { FreeDriver } from '../../dao/driver-dao';
import { insertOffer, listOffers, settleOffer, type OfferRow } from '../../dao/taxi-offer-dao';
import {
  claimTripToDispatch,
  lockTaxiTrip,
  saveTripProgress,
  type TaxiTripRow,
} from '../../dao/taxi-trip-dao';
import { getUser } from '../../dao/user-dao';
import type { Deadline } from '../../sweep/deadline';
import { moveTrip } from './trip-status';
import { findNearestDrivers } from './nearest-drivers';
import { toOffer } from './offer-view';
import { emitTaxiStatus, notifyRider } from './notify-sides';
import { requireTrip } from './trip-access';
import { dropOffOf, pickupOf } from './trip-rules';

const LOOK_AGAIN_AFTER_S = 1;
// Without a gap, a late tap on a lapsed offer would accept that driver's second one.
const GAP_BETWEEN_OFFERS_S = 2;

export type SearchTimes = Pick<TaxiTripRow, 'dispatchAt' | 'searchEndsAt'>;

export function searchFrom(rules: Rules, start: Date): SearchTimes {
  return { dispatchAt: start, searchEndsAt: addSeconds(start, rules.taxi.searchWindowS) };
}

/** The sweeper fires this at a trip's `dispatchAt`, to begin its search or ask the next driver. */
export const taxiDispatch: Deadline = {
  name: 'taxi dispatch',
  claim: claimTripToDispatch,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const trip = requireTrip(await lockTaxiTrip(tx, id));
    if (trip.status === 'scheduled') await beginScheduledSearch(ctx, tx, trip);
    else await offerToNextDriver(ctx, tx, trip, 'lapsed');
  },
};

/** Ends the open offer of a locked trip, if it has one, and asks the next driver. */
export async function offerToNextDriver(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  outcome: 'declined' | 'lapsed',
): Promise<void> {
  const withdrawn = await withdrawOffer(ctx, tx, trip.id, outcome);
  const step = await askNextDriver(ctx, tx, trip, withdrawn?.driverId);
  if (step === 'asked' || (step === 'waiting' && withdrawn)) emitTaxiStatus(ctx, tx, trip);
}

/** Takes the trip's open offer, if it has one, off its driver's screen. */
export async function withdrawOffer(
  ctx: Context,
  tx: Tx,
  tripId: string,
  outcome: 'declined' | 'lapsed' | 'closed',
): Promise<OfferRow | undefined> {
  const offer = await settleOffer(tx, tripId, outcome);
  if (offer) tx.afterCommit(() => ctx.events.emit(offer.driverId, 'request:withdrawn', { tripId }));
  return offer;
}

/**
 * Offers a locked trip, which must have no open offer, to the next driver. With no driver it sets a
 * time to look again, or ends a search that has run out.
 */
export async function askNextDriver(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  justAskedId?: string,
): Promise<'asked' | 'waiting' | 'ended'> {
  const now = ctx.clock.now();
  const { searchEndsAt } = trip;
  if (!searchEndsAt || now >= searchEndsAt) {
    await endSearch(ctx, tx, trip);
    return 'ended';
  }

  const dispatchAgainIn = async (seconds: number): Promise<Date> => {
    const dispatchAt = min([addSeconds(now, seconds), searchEndsAt]);
    await saveTripProgress(tx, trip, { dispatchAt });
    return dispatchAt;
  };

  const driver = await chooseDriver(ctx, tx, trip);
  if (!driver || driver.driverId === justAskedId) {
    await dispatchAgainIn(driver ? GAP_BETWEEN_OFFERS_S : LOOK_AGAIN_AFTER_S);
    return 'waiting';
  }

  const { driverId, distanceM: pickupDistanceM } = driver;
  const expiresAt = await dispatchAgainIn(ctx.rules.taxi.offerWindowS);
  const offer = await insertOffer(tx, { tripId: trip.id, driverId, pickupDistanceM, expiresAt });
  // The insert fails if another trip has just made this driver an offer, so we choose again.
  if (!offer) return askNextDriver(ctx, tx, trip, justAskedId);

  const rider = await getUser(tx, trip.riderId);
  tx.afterCommit(() => ctx.events.emit(driverId, 'request:offer', toOffer(offer, trip, rider)));
  return 'asked';
}

/**
 * Chooses the nearest driver who has not been asked, or else the nearest who has let only one offer
 * lapse.
 */
async function chooseDriver(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
): Promise<FreeDriver | undefined> {
  async function nearestExcept(driverIds: string[]): Promise<FreeDriver | undefined> {
    const exceptIds = [trip.riderId, ...driverIds];
    const wanted = { centre: pickupOf(trip), classes: [trip.vehicleClass], exceptIds };
    return (await findNearestDrivers(ctx, tx, wanted))[0];
  }

  const offers = await listOffers(tx, trip.id);
  const unwilling = [...driversWho('declined', offers), ...driversWho('given_up', offers)];
  // A new search begins each time that a driver gives the trip up.
  const thisSearch = offers.slice(offers.findLastIndex(({ status }) => status === 'given_up') + 1);
  const lapsed = driversWho('lapsed', thisSearch);
  const lapsedTwice = lapsed.filter((driverId, idx) => lapsed.indexOf(driverId) < idx);

  const unasked = await nearestExcept([...unwilling, ...lapsed]);
  if (unasked || lapsed.length === 0) return unasked;
  return nearestExcept([...unwilling, ...lapsedTwice]);
}

function driversWho(status: OfferRow['status'], offers: OfferRow[]): string[] {
  return offers.filter((offer) => offer.status === status).map(({ driverId }) => driverId);
}

async function beginScheduledSearch(ctx: Context, tx: Tx, trip: TaxiTripRow): Promise<void> {
  // After an outage, a trip whose time has long passed must not send a car.
  const search = searchFrom(ctx.rules, min([ctx.clock.now(), trip.startsAt]));
  await askNextDriver(ctx, tx, await moveTrip(ctx, tx, trip, 'beginSearch', search));
}

async function endSearch(ctx: Context, tx: Tx, trip: TaxiTripRow): Promise<void> {
  const changes = { dispatchAt: null, endedAt: ctx.clock.now() };
  await moveTrip(ctx, tx, trip, 'endSearch', changes);
  await notifyRider(ctx, tx, trip, 'no_driver', { place: dropOffOf(trip).label });
}
