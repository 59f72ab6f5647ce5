import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  claimAlertRound,
  findCandidateAlerts,
  saveAlertRound,
  takeAlertRound,
  type AlertRound,
} from '../../dao/ride-alert-dao';
import { findRide, type RideRow } from '../../dao/ride-dao';
import type { Deadline } from '../../sweep/deadline';
import { notify } from '../notifications/notify';
import { matchAlert } from './ride-alerts';

/** One transaction checks this many alerts, so a ride that fits thousands holds nobody up. */
const BATCH_SIZE = 25;

/**
 * Notifies each person who has an alert that this ride now fits, given how many seats it had free
 * before. The first batch goes with the change, and the sweeper sends the rest.
 */
export async function notifyMatchingAlerts(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  seatsLeftBefore = 0,
): Promise<void> {
  await notifyBatch(ctx, tx, ride, {
    rideId: ride.id,
    minSeats: seatsLeftBefore + 1,
    afterUserId: null,
  });
}

export const remainingAlerts: Deadline = {
  name: 'ride alerts',
  claim: claimAlertRound,
  async fire(ctx: Context, tx: Tx, rideId: string): Promise<void> {
    const round = await takeAlertRound(tx, rideId);
    const ride = await findRide(tx, rideId);
    if (ride) await notifyBatch(ctx, tx, ride, round);
  },
};

async function notifyBatch(ctx: Context, tx: Tx, ride: RideRow, round: AlertRound): Promise<void> {
  const now = ctx.clock.now();
  if (ride.status !== 'open' || ride.departAt <= now || ride.seatsLeft < round.minSeats) return;

  const radiusM = ctx.rules.carpool.matchRadiusM;
  const alerts = await findCandidateAlerts(tx, ride, round, { radiusM, limit: BATCH_SIZE });
  const notifiedIds = new Set([ride.hostId]);
  for (const alert of alerts) {
    if (alert.knowsRide || notifiedIds.has(alert.userId)) continue;
    const match = matchAlert(ctx.rules, ride, alert);
    if (!match) continue;
    notifiedIds.add(alert.userId);
    await notify(ctx, tx, {
      userId: alert.userId,
      kind: 'ride_alert',
      values: { place: alert.destination.label, at: match.boardAt },
      trip: { kind: 'ride', id: ride.id },
    });
  }

  const lastOfFullBatch = alerts[BATCH_SIZE - 1];
  if (lastOfFullBatch)
    await saveAlertRound(tx, { ...round, afterUserId: lastOfFullBatch.userId }, now);
}
