import type { Context } from '../../../context';
import type { Tx } from '../../../dao/db';
import {
  claimDecidedSwap,
  claimOpeningForTaxis,
  claimPaidSwap,
  claimTripToFindSeat,
  saveSeatSearch,
  takeOpeningForTaxis,
  wakeTripsNearRide,
} from '../../../dao/seat-swap-dao';
import { lockTaxiTrip } from '../../../dao/taxi-trip-dao';
import type { Deadline } from '../../../sweep/deadline';
import { notifyRider } from '../../taxi/notify-sides';
import { requireTrip } from '../../taxi/trip-access';
import { dropOffOf } from '../../taxi/trip-rules';
import { listSeatsForTaxi } from './find-seats';
import { settleSwapByCard } from './swap-by-card';
import { settleSwap } from './swap-taxi';

const rideOpening: Deadline = {
  name: 'seat swap ride opening',
  claim: claimOpeningForTaxis,
  async fire({ rules }: Context, tx: Tx, id: string): Promise<void> {
    await wakeTripsNearRide(tx, await takeOpeningForTaxis(tx, id), {
      radiusM: rules.carpool.matchRadiusM,
      withinS: rules.commute.seatWithinS,
    });
  },
};

const seatSearch: Deadline = {
  name: 'seat swap search',
  claim: claimTripToFindSeat,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const trip = requireTrip(await lockTaxiTrip(tx, id));
    // The search reads through this transaction, so that it never waits for a second connection.
    const seats = await listSeatsForTaxi({ ...ctx, db: { ...ctx.db, ...tx } }, trip);
    // The one notification is not spent on the seat that was given up for this taxi.
    const best = seats.find(({ history }) => !history.wasGivenUp);
    await saveSeatSearch(tx, id, best !== undefined);
    if (!best) return;

    await notifyRider(ctx, tx, trip, 'seat_for_taxi', {
      place: dropOffOf(trip).label,
      at: best.match.boardAt,
      amountPaise: trip.fareEstimatePaise - best.ride.pricePerSeatPaise,
    });
  },
};

const decidedSwap: Deadline = { name: 'seat swap', claim: claimDecidedSwap, fire: settleSwap };

const paidSwap: Deadline = {
  name: 'seat swap by card',
  claim: claimPaidSwap,
  fire: settleSwapByCard,
};

export const seatSwapDeadlines = [rideOpening, seatSearch, decidedSwap, paidSwap];
