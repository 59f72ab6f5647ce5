import type { GiveUpReason } from '@humraah/contract';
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
import { toRouteStop } from '../tracking/stop-point';
import { tryRoute } from '../tracking/try-route';
import { giveUpTrip } from './cancel-trip';
import { finishAfterCommit } from './finish-after-commit';
import { checkForForgottenEnd } from './forgotten-end';
import { judgeApproach } from './judge-pickup';
import { readApproach } from './read-approach';
import { requireTrip } from './trip-access';
import { driverOf, isFetchedBy, stopPointAt } from './trip-rules';

/** Checks a live trip's trace for a driver who is not coming, or who forgot to tap End. */
export const taxiTraceCheck: Deadline = {
  name: 'taxi trace check',
  claim: claimTripToCheck,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const trip = requireTrip(await lockTaxiTrip(tx, id));
    if (!trip.driverId || trip.endedAt) await saveTripProgress(tx, trip, { checkAt: null });
    else if (trip.startedAt) await checkForForgottenEnd(ctx, tx, trip);
    else await finishAfterCommit(ctx, tx, trip, () => checkApproach(ctx, trip));
  },
};

async function checkApproach(ctx: Context, seen: TaxiTripRow): Promise<void> {
  const now = ctx.clock.now();
  const trace = await readApproach(ctx, seen);
  const lateAt = await findLateAt(ctx, seen, trace[0]);
  const approach = judgeApproach(ctx.rules, seen, trace, { now, lateAt });

  await ctx.db.transaction(async (tx) => {
    const trip = requireTrip(await lockTaxiTrip(tx, seen.id));
    if (!isFetchedBy(trip, driverOf(seen))) return;
    if (!('checkAt' in approach)) return takeTripAway(ctx, tx, trip, approach.reason);
    // A deadline must move past now, even where an operator has set the limit to zero.
    await saveTripProgress(tx, trip, { checkAt: max([approach.checkAt, addSeconds(now, 1)]) });
  });
}

async function takeTripAway(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  reason: GiveUpReason,
): Promise<void> {
  await giveUpTrip(ctx, tx, trip, reason);
  await notify(ctx, tx, {
    userId: driverOf(trip),
    aboutUserId: trip.riderId,
    kind: 'trip_taken_away',
    trip: { kind: 'taxi', id: trip.id },
  });
}

/** A driver is late after both the booked time and the ETA from where they accepted. */
async function findLateAt(ctx: Context, trip: TaxiTripRow, acceptedFrom?: Fix): Promise<Date> {
  const departAt = trip.assignedAt ?? trip.startsAt;
  const pickup = toRouteStop(stopPointAt(trip, 0));
  const route = acceptedFrom && (await tryRoute(ctx, [acceptedFrom, pickup], { departAt }));
  return max([addSeconds(departAt, route?.durationS ?? 0), trip.startsAt]);
}
