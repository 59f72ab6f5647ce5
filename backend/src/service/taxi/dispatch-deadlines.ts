import { min } from 'date-fns/min';
import pLimit from 'p-limit';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  claimScheduledTrip,
  claimTripWithEndedSearch,
  claimTripWithLapsedOffer,
  listTripsWithDriverToAsk,
  lockDueScheduledTrips,
} from '../../dao/taxi-search-dao';
import { findTaxiTrip, lockTaxiTrip } from '../../dao/taxi-trip-dao';
import type { Deadline, Poll } from '../../sweep/deadline';
import { askNextDriver, offerToNextDriver, searchFrom } from './dispatch';
import { endSearch } from './end-search';
import { heardSince } from './nearest-drivers';
import { requireTrip } from './trip-access';
import { moveTrip } from './trip-status';

/** Many riders schedule for the same round hour, so each step of a search comes in bursts. */
const TRIPS_AT_ONCE = 6;
/** Searches that begin together share a transaction, which takes a third as many queries. */
const STARTS_PER_TRANSACTION = 50;
/** Routing more searches than this in one sweep would keep the router busy for seconds. */
const MAX_BY_ROAD = 100;

export const scheduledStart: Deadline = {
  name: 'taxi scheduled start',
  claim: claimScheduledTrip,
  rowsAtOnce: TRIPS_AT_ONCE,
  async fire(ctx: Context, tx: Tx): Promise<void> {
    const now = ctx.clock.now();
    for (const trip of await lockDueScheduledTrips(tx, now, STARTS_PER_TRANSACTION)) {
      // After an outage, a trip whose time has long passed must not send a car.
      const search = searchFrom(ctx.rules, min([now, trip.startsAt]));
      await moveTrip(ctx, tx, trip, 'beginSearch', search);
    }
  },
};

/** One query looks over every search that has no offer out, so one with nobody near writes nothing. */
const waitingSearches: Poll = {
  name: 'taxi waiting searches',
  async run(ctx: Context, stopping: AbortSignal): Promise<boolean> {
    const ids = await listTripsWithDriverToAsk(ctx.db, {
      now: ctx.clock.now(),
      heardSince: heardSince(ctx),
      radiusM: ctx.rules.taxi.searchRadiusM,
    });
    const asked = await pLimit(TRIPS_AT_ONCE).map(
      ids,
      (id, idx) => !stopping.aborted && tryToAsk(idx < MAX_BY_ROAD ? ctx : inStraightLine(ctx), id),
    );
    return asked.includes(true);
  },
};

const offerExpiry: Deadline = {
  name: 'taxi dispatch',
  claim: claimTripWithLapsedOffer,
  rowsAtOnce: TRIPS_AT_ONCE,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    await offerToNextDriver(ctx, tx, requireTrip(await lockTaxiTrip(tx, id)), 'lapsed');
  },
};

export const searchEnd: Deadline = {
  name: 'taxi search end',
  claim: claimTripWithEndedSearch,
  rowsAtOnce: TRIPS_AT_ONCE,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    await endSearch(ctx, tx, requireTrip(await lockTaxiTrip(tx, id)));
  },
};

/** They are swept in this order, so a search that has just begun is the next thing looked at. */
export const dispatchDeadlines = [scheduledStart, waitingSearches, offerExpiry, searchEnd];

/** Returns a context that measures no driver's road, just as when the router is busy. */
function inStraightLine(ctx: Context): Context {
  return {
    ...ctx,
    roads: { ...ctx.roads, measureApproaches: async (cars) => cars.map(() => null) },
  };
}

/** A trip that fails waits for the next sweep, and holds up no other. */
async function tryToAsk(ctx: Context, id: string): Promise<boolean> {
  try {
    return await askNextDriver(ctx, requireTrip(await findTaxiTrip(ctx.db, id)));
  } catch (error) {
    ctx.log.error({ err: error, deadline: waitingSearches.name, id }, 'a deadline failed');
    return false;
  }
}
