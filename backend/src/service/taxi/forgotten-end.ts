import type { MeterStop, TaxiTrip } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { max } from 'date-fns/max';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { Fix } from '../../dao/ping-dao';
import { lockTaxiTrip, saveTripProgress, type TaxiTripRow } from '../../dao/taxi-trip-dao';
import { setLookAt } from '../../dao/trip-watch-dao';
import { Refusal } from '../../refusal/refusal';
import { cleanTrace } from '../tracking/clean-trace';
import { completeTrip } from './end-trip';
import { finishAfterCommit } from './finish-after-commit';
import { judgeForgottenEnd } from './judge-ending';
import { measureTrip } from './measure-trip';
import { emitTaxiStatus, notifyDriver, notifyRider } from './notify-sides';
import { requireOwnTrip, requireTrip } from './trip-access';
import { listRidePings } from './trip-pings';
import { dropOffOf } from './trip-rules';
import { requireMove } from './trip-status';
import { getTaxiTrip } from './trip-view';

/**
 * Reaching the drop-off triggers a check at once. This regular check catches pings that came out of
 * order.
 */
const CHECK_EVERY_S = 300;

/**
 * Stops the meter of a locked trip whose End is overdue, and ends the trip once nobody has
 * answered.
 */
export async function checkForForgottenEnd(ctx: Context, tx: Tx, trip: TaxiTripRow): Promise<void> {
  const now = ctx.clock.now();
  const pings = await listRidePings(tx, trip, now);
  const forgotten = judgeForgottenEnd(ctx.rules, trip, cleanTrace(pings));
  if (!forgotten || now < forgotten.dueAt) {
    return saveMeterStop(ctx, tx, trip, null, forgotten?.dueAt ?? addSeconds(now, CHECK_EVERY_S));
  }

  // When the pings come late, the time to answer counts from the check that they triggered.
  const askedAt = max([forgotten.dueAt, trip.checkAt ?? now]);
  const endsAt = new Date(trip.meterStop?.endsAt ?? addSeconds(askedAt, ctx.rules.taxi.endAnswerS));
  if (now >= endsAt) return finishAfterCommit(ctx, tx, trip, () => endAsServer(ctx, trip, pings));

  const { reason, stopsAt } = forgotten;
  const meterStop = { reason, at: stopsAt.toISOString(), endsAt: endsAt.toISOString() };
  await saveMeterStop(ctx, tx, trip, meterStop, endsAt);
  if (trip.meterStop) return;

  const values = { place: dropOffOf(trip).label };
  await notifyRider(ctx, tx, trip, 'meter_stopped', values);
  await notifyDriver(ctx, tx, trip, 'meter_stopped', values);
}

async function endAsServer(ctx: Context, seen: TaxiTripRow, pings: Fix[]): Promise<void> {
  const request = { by: 'server', at: ctx.clock.now() } as const;
  const reading = await measureTrip(ctx, { trip: seen, pings }, request);

  await ctx.db.transaction(async (tx) => {
    const trip = requireTrip(await lockTaxiTrip(tx, seen.id));
    const isStillRiding =
      Number(trip.stillRidingAt) > Number(seen.stillRidingAt) ||
      trip.stopChanges.length > seen.stopChanges.length;
    if (!trip.endedAt && !isStillRiding) await completeTrip(ctx, tx, trip, reading);
  });
}

/** Handles "Still riding". The meter runs on as if it had never stopped. */
export async function keepRiding(ctx: Context, riderId: string, id: string): Promise<TaxiTrip> {
  await ctx.db.transaction(async (tx) => {
    const trip = requireOwnTrip(await lockTaxiTrip(tx, id), riderId);
    if (trip.riderId !== riderId) throw new Refusal('rider_only');
    requireMove(trip, 'end');
    if (!trip.meterStop) return;

    const stillRidingAt = ctx.clock.now();
    const checkAt = addSeconds(stillRidingAt, CHECK_EVERY_S);
    const changes = { meterStop: null, stillRidingAt, checkAt };
    emitTaxiStatus(ctx, tx, await saveTripProgress(tx, trip, changes));
    // Ride checks paused when the car stood at the drop-off.
    await setLookAt(tx, id, stillRidingAt);
  });
  return getTaxiTrip(ctx, riderId, id);
}

async function saveMeterStop(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  meterStop: MeterStop | null,
  checkAt: Date,
): Promise<void> {
  await saveTripProgress(tx, trip, { meterStop, checkAt });
  if (meterStop?.at !== trip.meterStop?.at) emitTaxiStatus(ctx, tx, trip);
}
