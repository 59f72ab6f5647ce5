import {
  isNightInIndia,
  type ReplyOf,
  type RideCheckAnswer,
  type RideCheckReason,
} from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../../context';
import type { Tx } from '../../../dao/db';
import { eraseKeptForClosedAlerts } from '../../../dao/kept-for-alert-dao';
import {
  claimOverdueRideCheck,
  deleteWithdrawnRideCheck,
  findOpenRideCheck,
  findPendingSilenceCheck,
  insertRideCheck,
  markStaffAlerted,
  saveRideCheckAnswer,
  withdrawRideCheck,
} from '../../../dao/ride-check-dao';
import { closeSmsAbout } from '../../../dao/sms-dao';
import { Refusal } from '../../../refusal/refusal';
import type { Deadline } from '../../../sweep/deadline';
import { notify } from '../../notifications/notify';
import { raiseAlert } from '../raise-alert';
import { wasTrackedAt } from './read-trace';
import type { Traveller } from './traveller';

/** Asks "Is everything OK?", unless this rule has already asked on this trip. */
export async function askTraveller(
  ctx: Context,
  tx: Tx,
  { userId, trip, dropOffLabel, isBetweenCities }: Traveller,
  reason: RideCheckReason,
): Promise<void> {
  const askedAt = ctx.clock.now();
  const answerBy = addSeconds(askedAt, ctx.rules.rideCheck.answerS);
  // Highways have long stretches with no signal, where the traveller cannot answer either.
  const isLikelyNoSignal = reason === 'silent' && isBetweenCities;
  const isNight = isNightInIndia(askedAt) || isNightInIndia(answerBy);
  const alertsStaffAt = isNight && !isLikelyNoSignal ? answerBy : null;
  const input = { userId, tripRef: trip.id, reason, askedAt, alertsStaffAt };

  // A false alarm in a tunnel must not keep a later, real silence from reaching staff.
  if (alertsStaffAt) await deleteWithdrawnRideCheck(tx, input);
  const check = await insertRideCheck(tx, input);
  if (!check) return;
  await notify(ctx, tx, {
    userId,
    kind: 'ride_check',
    values: { place: dropOffLabel },
    trip,
    sms: { kind: 'ride_check', topic: check.id },
  });
}

/**
 * Takes back a question about silence once the driver's phone has delivered the pings of that time.
 * The other rules can then judge where the car went.
 */
export async function withdrawExplainedSilence(
  ctx: Context,
  tx: Tx,
  { userId, trip, trace }: Traveller,
): Promise<void> {
  const check = await findPendingSilenceCheck(tx, trip.id);
  if (!check || !wasTrackedAt(trace, check.askedAt.getTime())) return;
  await withdrawRideCheck(tx, check.id);
  await closeSmsAbout(tx, check.id);
  tx.afterCommit(() => ctx.events.emit(userId, 'ride-check:closed', {}));
}

export async function getOpenRideCheck(
  ctx: Context,
  userId: string,
): Promise<ReplyOf<'getOpenRideCheck'>> {
  const check = await findOpenRideCheck(ctx.db, userId, ctx.clock.now());
  if (!check) return { check: null };
  const { id, tripRef, reason, guestName, askedAt, alertsStaffAt } = check;
  return {
    check: {
      id,
      tripRef,
      reason,
      guestName,
      askedAt: askedAt.toISOString(),
      alertsStaffAt: alertsStaffAt?.toISOString() ?? null,
    },
  };
}

/** Only "I'm fine" stops the alert to staff, since whoever taps "Get help" may get no further. */
export function answerRideCheck(
  ctx: Context,
  userId: string,
  input: RideCheckAnswer,
): Promise<void> {
  return ctx.db.transaction(async (tx) => {
    const answered = await saveRideCheckAnswer(tx, userId, input);
    if (answered.length === 0) throw new Refusal('not_found');
    for (const { id } of answered) await closeSmsAbout(tx, id);
    await eraseKeptForClosedAlerts(tx, ctx.clock.now());
    tx.afterCommit(() => ctx.events.emit(userId, 'ride-check:closed', {}));
  });
}

export const unansweredRideCheck: Deadline = {
  name: 'unanswered ride check',
  claim: claimOverdueRideCheck,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const { userId, tripRef, reason } = await markStaffAlerted(tx, id);
    await raiseAlert(ctx, tx, { userId, tripRef, cause: reason });
  },
};
