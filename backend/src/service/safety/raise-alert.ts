import type { AlertCause } from '@humraah/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { addAlertCause, upsertOpenAlert, type AlertRow } from '../../dao/safety-alert-dao';
import { summonStaff } from './reach-staff';
import { findSafetyTrip, type SafetyTrip } from './safety-trip';

interface NewAlert {
  /** This is the person who may need help. */
  userId: string;
  tripRef: string;
  cause: AlertCause;
}

/** Tells staff that someone on a trip may need help. Nobody on the trip is told. */
export async function raiseAlert(ctx: Context, tx: Tx, input: NewAlert): Promise<void> {
  const trip = await findSafetyTrip(tx, input.userId, input.tripRef);
  if (trip) await openOrJoinAlert(ctx, tx, trip, input.cause);
}

/**
 * A safety report is an alert while its trip is live. The driver decides when a trip starts and
 * ends, so it is one for an hour on either side as well.
 */
export async function alertIfTripIsRecent(
  ctx: Context,
  tx: Tx,
  reporterId: string,
  tripRef: string,
): Promise<void> {
  const trip = await findSafetyTrip(tx, reporterId, tripRef);
  if (!trip) return;
  const now = ctx.clock.now();
  const awayS = trip.endedAt
    ? differenceInSeconds(now, trip.endedAt)
    : differenceInSeconds(trip.startsAt, now);
  if (trip.isLive || awayS <= ctx.rules.sos.offeredAfterEndS)
    await openOrJoinAlert(ctx, tx, trip, 'safety_report');
}

/** A person has one open alert on a trip. Staff are summoned once for each of its causes. */
export async function openOrJoinAlert(
  ctx: Context,
  tx: Tx,
  trip: SafetyTrip,
  cause: AlertCause,
): Promise<{ alert: AlertRow; isNewCause: boolean }> {
  const open = await upsertOpenAlert(tx, trip, ctx.clock.now());
  if (open.causes.includes(cause)) return { alert: open, isNewCause: false };

  const alert = await addAlertCause(tx, open.id, cause);
  await summonStaff(ctx, tx, alert);
  return { alert, isNewCause: true };
}
