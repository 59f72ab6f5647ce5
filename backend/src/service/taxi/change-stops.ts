import { randomUUID } from 'node:crypto';
import {
  areSameStops,
  type ParsedInputOf,
  type Rules,
  type StopsQuote,
  type TaxiTrip,
} from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import {
  saveStopChange,
  saveStopRequest,
  type StopsPlan,
  type StoredStopChange,
} from '../../dao/stop-change-dao';
import {
  findTaxiTrip,
  lockTaxiTrip,
  saveTripProgress,
  type TaxiTripRow,
} from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { checkPaymentChoice } from '../money/payment-choice';
import { emitTaxiStatus, notifyDriver } from './notify-sides';
import { planStops, requireFixedStopsKept } from './plan-stops';
import { mayHavePaidTolls } from './tolls';
import { requireOwnTrip } from './trip-access';
import { driverOf, dropOffOf, stopRequestOf } from './trip-rules';
import { getTaxiTrip } from './trip-view';

export async function quoteStops(
  ctx: Context,
  riderId: string,
  input: ParsedInputOf<'quoteStops'>,
): Promise<StopsQuote> {
  const trip = requireChangeable(await findTaxiTrip(ctx.db, input.id), riderId);
  const plan = await planStops(ctx, trip, input.stops);
  const { stops, distanceM, durationS, polyline, wait, fareEstimatePaise } = plan;
  return {
    stops,
    distanceM,
    durationS,
    polyline,
    wait,
    fareEstimatePaise,
    hasTolls: plan.legs.some((leg) => leg.hasTolls),
    mustDriverAgree: mustDriverAgree(ctx.rules, trip, plan),
  };
}

/** Sending the stops that the trip already has withdraws a request, and changes nothing else. */
export async function changeStops(
  ctx: Context,
  riderId: string,
  { id, stops }: ParsedInputOf<'changeStops'>,
): Promise<TaxiTrip> {
  const seen = requireChangeable(await findTaxiTrip(ctx.db, id), riderId);
  const plan = areSameStops(stops, seen.stops) ? null : await planStops(ctx, seen, stops);

  await ctx.db.transaction(async (tx) => {
    const trip = requireChangeable(await lockTaxiTrip(tx, id), riderId);
    if (areSameStops(stops, trip.stops)) return withdrawRequest(ctx, tx, trip);
    const request = stopRequestOf(trip);
    if (request?.status === 'open' && areSameStops(stops, request.plan.stops)) return;
    if (!plan || trip.stopChanges.length !== seen.stopChanges.length) {
      throw new Refusal('stops_have_changed');
    }
    await requireWalletCovers(ctx, tx, trip, plan);

    if (mustDriverAgree(ctx.rules, trip, plan)) return askDriver(ctx, tx, trip, plan);
    await applyPlan(ctx, tx, trip, plan, { unagreedM: measureUnagreedM(trip, plan) });
    const place = plan.stops[trip.nextStopIdx]?.label;
    await notifyDriver(ctx, tx, trip, 'stops_changed', { place });
  });
  return getTaxiTrip(ctx, riderId, id);
}

/** Gives a locked trip its new stops, route and estimate. */
export async function applyPlan(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  plan: StopsPlan,
  agreement: Pick<StoredStopChange, 'requestId' | 'unagreedM'>,
): Promise<void> {
  // The car may have reached another stop since the plan was made.
  requireFixedStopsKept(trip, plan.stops);
  const now = ctx.clock.now();
  await saveStopChange(tx, trip.id, plan, {
    at: now.toISOString(),
    previousStops: trip.stops,
    stops: plan.stops,
    previousEstimatePaise: trip.fareEstimatePaise,
    fareEstimatePaise: plan.fareEstimatePaise,
    branch: plan.branch,
    driverId: driverOf(trip),
    mayHavePaidTolls: mayHavePaidTolls(ctx.rules, trip, now),
    ...agreement,
  });
  // A meter that had stopped at the old drop-off runs on, since the rider is going further.
  if (trip.startedAt) await saveTripProgress(tx, trip, { meterStop: null, checkAt: now });
  emitTaxiStatus(ctx, tx, trip);
}

function requireChangeable(found: TaxiTripRow | undefined, riderId: string): TaxiTripRow {
  const trip = requireOwnTrip(found, riderId);
  if (trip.riderId !== riderId) throw new Refusal('rider_only');
  if (!trip.driverId || trip.endedAt) throw new Refusal(`taxi_is_${trip.status}`);
  return trip;
}

/** A rider whose wallet is short may still make the trip cheaper. */
async function requireWalletCovers(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  { fareEstimatePaise: amountPaise }: StopsPlan,
): Promise<void> {
  if (trip.paymentMethod !== 'wallet' || amountPaise <= trip.fareEstimatePaise) return;
  await checkPaymentChoice(ctx, tx, { payerId: trip.riderId, amountPaise, choice: trip });
}

function mustDriverAgree(rules: Rules, trip: TaxiTripRow, plan: StopsPlan): boolean {
  return measureUnagreedM(trip, plan) > rules.taxi.driverAgreesAboveM;
}

/** Earlier changes count too, or a rider could lengthen a trip without limit in small steps. */
function measureUnagreedM(trip: TaxiTripRow, plan: StopsPlan): number {
  const last = trip.stopChanges.at(-1);
  const earlierM = last?.driverId === trip.driverId ? last.unagreedM : 0;
  return Math.max(0, earlierM + plan.distanceM - trip.distanceM);
}

async function askDriver(ctx: Context, tx: Tx, trip: TaxiTripRow, plan: StopsPlan): Promise<void> {
  const endsAt = addSeconds(ctx.clock.now(), ctx.rules.taxi.driverAgreesWithinS).toISOString();
  const driverId = driverOf(trip);
  await saveStopRequest(tx, trip.id, { id: randomUUID(), status: 'open', endsAt, driverId, plan });
  emitTaxiStatus(ctx, tx, trip);
  const values = { place: dropOffOf(plan).label, amountPaise: plan.fareEstimatePaise };
  await notifyDriver(ctx, tx, trip, 'stops_requested', values);
}

async function withdrawRequest(ctx: Context, tx: Tx, trip: TaxiTripRow): Promise<void> {
  if (!trip.stopRequest) return;
  await saveStopRequest(tx, trip.id, null);
  emitTaxiStatus(ctx, tx, trip);
}
