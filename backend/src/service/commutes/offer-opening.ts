import type { Context } from '../../context';
import { findCandidateLegs } from '../../dao/commute-leg-dao';
import type { Tx } from '../../dao/db';
import { countAutomaticRequests } from '../../dao/leg-choice-dao';
import { findRide } from '../../dao/ride-dao';
import {
  claimRideOpening,
  reportOpeningForCommutes,
  takeRideOpening,
} from '../../dao/ride-opening-dao';
import type { Deadline } from '../../sweep/deadline';
import { matchJourney } from '../carpool/match-journey';
import { hasEnoughRequests, passesInTime } from './choose-seat';
import { reviewAfterCommit } from './review-leg';

const BATCH_SIZE = 100;

/**
 * Offers a ride's free seats to the legs that have waited longest. It wakes only as many legs as
 * there are seats, and goes on to the next ones if those do not take them.
 */
export const rideOpening: Deadline = {
  name: 'commute ride opening',
  claim: claimRideOpening,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const { rideId, afterLegSeq } = await takeRideOpening(tx, id);
    const ride = await findRide(tx, rideId);
    const now = ctx.clock.now();
    if (ride?.status !== 'open' || ride.departAt <= now) return;
    if (hasEnoughRequests(ride, await countAutomaticRequests(tx, rideId))) return;

    const candidates = await findCandidateLegs(tx, ride, {
      afterSeq: afterLegSeq,
      radiusM: ctx.rules.carpool.matchRadiusM,
      withinS: ctx.rules.commute.seatWithinS,
      limit: BATCH_SIZE,
    });
    const fitting = candidates.filter((leg) => {
      const match = matchJourney(ctx.rules, ride, leg);
      return match && passesInTime(ctx.rules, leg, match, now);
    });
    await reviewAfterCommit(
      ctx,
      tx,
      fitting.slice(0, ride.seatsLeft).map((leg) => leg.id),
    );

    const lastOffered = fitting[ride.seatsLeft - 1] ?? candidates[BATCH_SIZE - 1];
    if (lastOffered) await reportOpeningForCommutes(tx, ride, now, lastOffered.seq);
  },
};
