import { isDeepStrictEqual } from 'node:util';
import { isOnOffer, istDate, type Page, type RideAlert } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { deleteAlert, findAlertsNear, insertAlert, listAlertsFrom } from '../../dao/ride-alert-dao';
import { findRide, type RideRow } from '../../dao/ride-dao';
import { Refusal } from '../../refusal/refusal';
import { lockExistingUser } from '../user/standing';
import { notify } from '../notifications/notify';
import { onePage } from '../requests/paging';
import { matchJourney } from './match-journey';

const MAX_ALERTS = 10;

export async function listRideAlerts(
  ctx: Context,
  userId: string,
  rideId?: string,
): Promise<Page<RideAlert>> {
  const alerts = await listAlertsFrom(ctx.db, userId, istDate(ctx.clock.now()));
  if (!rideId) return onePage(alerts);

  const ride = await findRide(ctx.db, rideId);
  if (!ride || !isOnOffer(ride)) return onePage([]);
  return onePage(
    alerts.filter(
      (alert) => alert.date === istDate(ride.departAt) && matchJourney(ctx.rules, ride, alert),
    ),
  );
}

export function addRideAlert(
  ctx: Context,
  userId: string,
  input: Omit<RideAlert, 'id'>,
): Promise<RideAlert> {
  return ctx.db.transaction(async (tx) => {
    const today = istDate(ctx.clock.now());
    if (input.date < today) throw new Refusal('alert_date_past');

    await lockExistingUser(tx, userId);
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

/** Notifies each person who has an alert that this ride fits, and only once if it fits several. */
export async function notifyMatchingAlerts(ctx: Context, tx: Tx, ride: RideRow): Promise<void> {
  const alerts = await findAlertsNear(
    tx,
    istDate(ride.departAt),
    ride.stops.slice(1),
    ctx.rules.carpool.matchRadiusM,
  );
  const notifiedIds = new Set([ride.hostId]);

  for (const { userId, origin, destination, seats } of alerts) {
    const match = matchJourney(ctx.rules, ride, { origin, destination });
    if (!match || seats > ride.seatsLeft || notifiedIds.has(userId)) continue;
    notifiedIds.add(userId);
    await notify(ctx, tx, {
      userId,
      kind: 'ride_alert',
      values: { place: destination.label, at: match.boardAt },
      trip: { kind: 'ride', id: ride.id },
    });
  }
}
