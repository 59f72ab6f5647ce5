import { isDeepStrictEqual } from 'node:util';
import { isOnOffer, istDate, type Page, type RideAlert, type Rules } from '@humraah/contract';
import type { Context } from '../../context';
import { deleteAlert, insertAlert, listAlertsFrom } from '../../dao/ride-alert-dao';
import { findRide, type RideRow } from '../../dao/ride-dao';
import { Refusal } from '../../refusal/refusal';
import { onePage } from '../requests/paging';
import { lockExistingUser, requireWomanRecord } from '../user/standing';
import { matchJourney, type JourneyMatch } from './match-journey';
import { isRideOpenTo } from './women-only';

const MAX_ALERTS = 10;

export async function listRideAlerts(
  ctx: Context,
  userId: string,
  rideId?: string,
): Promise<Page<RideAlert>> {
  const alerts = await listAlertsFrom(ctx.db, userId, istDate(ctx.clock.now()));
  if (!rideId) return onePage(alerts);

  const ride = await findRide(ctx.db, rideId);
  if (!ride || !isOnOffer(ride) || !(await isRideOpenTo(ctx.db, ride, userId))) return onePage([]);
  return onePage(alerts.filter((alert) => matchAlert(ctx.rules, ride, alert)));
}

export function addRideAlert(
  ctx: Context,
  userId: string,
  input: Omit<RideAlert, 'id'>,
): Promise<RideAlert> {
  return ctx.db.transaction(async (tx) => {
    const today = istDate(ctx.clock.now());
    if (input.date < today) throw new Refusal('alert_date_past');

    const user = await lockExistingUser(tx, userId);
    if (input.womenOnly) requireWomanRecord(user);
    const alerts = await listAlertsFrom(tx, userId, today);
    const same = alerts.find((alert) => isDeepStrictEqual(alert, { ...input, id: alert.id }));
    if (same) return same;
    if (alerts.length >= MAX_ALERTS) throw new Refusal('too_many_alerts', { count: MAX_ALERTS });
    return insertAlert(tx, userId, input);
  });
}

export async function removeRideAlert(ctx: Context, userId: string, id: string): Promise<void> {
  if (!(await deleteAlert(ctx.db, userId, id))) throw new Refusal('not_found');
}

/** An alert's day can be the one on which the ride leaves, or on which it reaches the passenger. */
export function matchAlert(rules: Rules, ride: RideRow, alert: RideAlert): JourneyMatch | null {
  const match = matchJourney(rules, ride, alert);
  if (!match) return null;
  const dates = [istDate(ride.departAt), istDate(new Date(match.boardAt))];
  return dates.includes(alert.date) ? match : null;
}
