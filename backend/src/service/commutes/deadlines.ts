import { isLegOpen } from '@humraah/contract';
import type { Context } from '../../context';
import { claimCommuteToPlan, lockCommute, lockRunningCommutes } from '../../dao/commute-dao';
import { claimLegToReview } from '../../dao/commute-leg-dao';
import type { Tx } from '../../dao/db';
import {
  claimChangedBooking,
  claimEndedTaxi,
  markBookingSeen,
  markTaxiSeen,
} from '../../dao/leg-trip-dao';
import { claimRefilledWallet, stopAwaitingBalance } from '../../dao/leg-wallet-dao';
import { findRide } from '../../dao/ride-dao';
import { reportOpeningForCommutes } from '../../dao/ride-opening-dao';
import type { Deadline } from '../../sweep/deadline';
import { notifyPassenger } from '../carpool/notify-sides';
import { eveningSummary } from './evening-summary';
import { emitCommuteChanged } from './leg-status';
import { eveningBefore } from './leg-times';
import { rideOpening } from './offer-opening';
import { extendCommute } from './plan-legs';
import { reviewAfterCommit, reviewCommuteAfterCommit } from './review-leg';

/** Many people leave at the same round time, so their legs fall due together. */
const LEGS_AT_ONCE = 3;

const nextLeg: Deadline = {
  name: 'commute next leg',
  claim: claimCommuteToPlan,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const commute = await lockCommute(tx, id);
    const added = commute ? await extendCommute(ctx, tx, commute) : [];
    await reviewAfterCommit(
      ctx,
      tx,
      added.filter(isLegOpen).map((leg) => leg.id),
    );
  },
};

const legReview: Deadline = {
  name: 'commute leg review',
  claim: claimLegToReview,
  rowsAtOnce: LEGS_AT_ONCE,
  fire: (ctx, tx, id) => reviewAfterCommit(ctx, tx, [id]),
};

const changedBooking: Deadline = {
  name: 'commute booking changed',
  claim: claimChangedBooking,
  rowsAtOnce: LEGS_AT_ONCE,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const booking = await markBookingSeen(tx, id);
    const ride = await findRide(tx, booking.rideId);
    const now = ctx.clock.now();
    const isTooLateForSummary = now >= eveningBefore(ctx.rules, new Date(booking.match.boardAt));
    if (ride && booking.isAutomatic && booking.status === 'confirmed' && isTooLateForSummary) {
      await notifyPassenger(ctx, tx, { ride, booking }, 'commute_seat');
    }
    // A request holds no seat, but its end makes room for another leg's request.
    if (ride && booking.endedAt && !ride.instantBook) await reportOpeningForCommutes(tx, ride, now);

    emitCommuteChanged(ctx, tx, booking.passengerId);
    await reviewAfterCommit(ctx, tx, [booking.legId]);
  },
};

const endedTaxi: Deadline = {
  name: 'commute taxi ended',
  claim: claimEndedTaxi,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const { legId } = await markTaxiSeen(tx, id);
    await reviewAfterCommit(ctx, tx, [legId]);
  },
};

const refilledWallet: Deadline = {
  name: 'commute wallet refilled',
  claim: claimRefilledWallet,
  async fire(ctx: Context, tx: Tx, userId: string): Promise<void> {
    for (const { id } of await lockRunningCommutes(tx, userId))
      await reviewCommuteAfterCommit(ctx, tx, id);
    await stopAwaitingBalance(tx, userId);
  },
};

export const commuteDeadlines = [
  nextLeg,
  rideOpening,
  changedBooking,
  endedTaxi,
  refilledWallet,
  legReview,
  eveningSummary,
];
