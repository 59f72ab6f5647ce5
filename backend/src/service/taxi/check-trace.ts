import { addSeconds } from 'date-fns/addSeconds';
import { max } from 'date-fns/max';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { Fix } from '../../dao/ping-dao';
import {
  claimTripToCheck,
  lockTaxiTrip,
  saveTripProgress,
  type TaxiTripRow,
} from '../../dao/taxi-trip-dao';
import type { Deadline } from '../../sweep/deadline';
import { notify } from '../notifications/notify';
import { tryRoute } from '../tracking/try-route';
import { giveUpTrip } from './cancel-trip';
import { checkForForgottenEnd } from './forgotten-end';
import { judgeApproach } from './judge-pickup';
import { requireTrip } from './trip-access';
import { listApproachPings } from './trip-pings';
import { driverOf, pickupOf } from './trip-rules';

/** Checks a live trip's trace for a driver who is not coming, or who forgot to tap End. */
export const taxiTraceCheck: Deadline = {
  name: 'taxi trace check',
  claim: claimTripToCheck,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const trip = requireTrip(await lockTaxiTrip(tx, id));
    if (!trip.driverId || trip.endedAt) await saveTripProgress(tx, trip, { checkAt: null });
    else if (trip.startedAt) await checkForForgottenEnd(ctx, tx, trip);
    else await checkApproach(ctx, tx, trip);
  },
};

async function checkApproach(ctx: Context, tx: Tx, trip: TaxiTripRow): Promise<void> {
  const now = ctx.clock.now();
  const trace = await listApproachPings(tx, trip, now);
  const lateAt = await findLateAt(ctx, trip, trace[0]);
  const approach = judgeApproach(ctx.rules, trip, trace, { now, lateAt });

  if ('checkAt' in approach) {
    // A deadline must move past now, even where an operator has set the limit to zero.
    await saveTripProgress(tx, trip, { checkAt: max([approach.checkAt, addSeconds(now, 1)]) });
  } else {
    await giveUpTrip(ctx, tx, trip, approach.reason);
    // The notification links to no trip, since the driver can no longer open this one.
    await notify(ctx, tx, {
      userId: driverOf(trip),
      aboutUserId: trip.riderId,
      kind: 'trip_taken_away',
    });
  }
}

/** A driver is late after both the booked time and the ETA from where they accepted. */
async function findLateAt(ctx: Context, trip: TaxiTripRow, acceptedFrom?: Fix): Promise<Date> {
  const departAt = trip.assignedAt ?? trip.startsAt;
  const route = acceptedFrom && (await tryRoute(ctx, [acceptedFrom, pickupOf(trip)], { departAt }));
  return max([addSeconds(departAt, route?.durationS ?? 0), trip.startsAt]);
}
