import { computeFare, type TaxiTrip } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { max } from 'date-fns/max';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { findLastPing } from '../../dao/ping-dao';
import { settleOffer } from '../../dao/taxi-offer-dao';
import { findTaxiTrip, lockTaxiTrip, type TaxiTripRow } from '../../dao/taxi-trip-dao';
import { Refusal } from '../../refusal/refusal';
import { billFare } from '../money/taxi-bills';
import { meterTrip } from '../tracking/meter-trip';
import { chargeFor, estimateDistanceM } from './bill';
import { moveTrip, requireMove } from './moves';
import { tellDriver, tellRider } from './tell';
import { requireOwnTrip, requireTrip } from './trip-access';
import { driverOf, dropOffOf, pickupOf, startOf } from './trip-rules';
import { getTrip } from './trip-view';

interface Reading extends Pick<TaxiTripRow, 'endedAt' | 'distanceSource' | 'drivenPolyline'> {
  trackedDistanceM: number;
  trackedDurationS: number;
}

export async function endTrip(ctx: Context, userId: string, id: string): Promise<TaxiTrip> {
  const seen = requireOwnTrip(await findTaxiTrip(ctx.db, id), userId);
  if (seen.status === 'completed') return getTrip(ctx, userId, id);
  requireMove(seen, 'end');

  // The meter may route across a gap in the pings, so it is read before anything is locked.
  const endedAt = seen.driverId === userId ? ctx.clock.now() : await requireSilence(ctx, seen);
  const reading = await measureTrip(ctx, seen, endedAt);

  await ctx.db.transaction(async (tx) => {
    const trip = requireTrip(await lockTaxiTrip(tx, id));
    if (trip.status !== 'completed') await complete(ctx, tx, trip, reading, userId);
  });
  return getTrip(ctx, userId, id);
}

/** `alongside` commits or rolls back together with the ending. */
export async function endTripAsStaff(
  ctx: Context,
  id: string,
  alongside?: (tx: Tx) => Promise<unknown>,
): Promise<void> {
  const seen = requireTrip(await findTaxiTrip(ctx.db, id));
  requireMove(seen, 'end');
  const reading = await measureTrip(ctx, seen, await requireSilence(ctx, seen));

  await ctx.db.transaction(async (tx) => {
    const trip = requireTrip(await lockTaxiTrip(tx, id));
    requireMove(trip, 'end');
    await complete(ctx, tx, trip, reading);
    await alongside?.(tx);
  });
}

/** Gives when the driver was last heard from, provided that it was long enough ago. */
async function requireSilence(ctx: Context, trip: TaxiTripRow): Promise<Date> {
  const lastPing = await findLastPing(ctx.db, trip.id, driverOf(trip));
  const heardAt = max([startOf(trip), lastPing?.at ?? 0]);
  const { abandonedAfterS } = ctx.rules.taxi;
  if (ctx.clock.now() < addSeconds(heardAt, abandonedAfterS)) {
    throw new Refusal('driver_still_heard', { minutes: Math.ceil(abandonedAfterS / 60) });
  }
  return heardAt;
}

async function measureTrip(ctx: Context, trip: TaxiTripRow, endedAt: Date): Promise<Reading> {
  const from = startOf(trip);
  // Another server, whose clock is a moment ahead, may have started the trip.
  const trackedDurationS = Math.max(0, differenceInSeconds(endedAt, from));
  const stretch = { tripId: trip.id, driverId: driverOf(trip), from, to: endedAt };
  const trace = await meterTrip(ctx, stretch, pickupOf(trip));
  return {
    endedAt,
    trackedDurationS,
    trackedDistanceM: trace
      ? Math.round(trace.distanceM)
      : estimateDistanceM(trip, trackedDurationS),
    distanceSource: trace ? 'meter' : 'quote',
    drivenPolyline: trace?.polyline ?? null,
  };
}

async function complete(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  reading: Reading,
  endedById?: string,
): Promise<void> {
  const { farePaise } = computeFare(trip.rates, reading.trackedDistanceM, reading.trackedDurationS);
  const { duesPaise } = await billFare(ctx, tx, chargeFor(trip, farePaise));
  await moveTrip(ctx, tx, trip, 'end', { ...reading, finalFarePaise: farePaise, duesPaise });
  await settleOffer(tx, trip.id, 'closed');

  const values = { place: dropOffOf(trip).label, amountPaise: farePaise + duesPaise };
  await tellRider(ctx, tx, trip, 'trip_completed', values);
  if (endedById !== trip.driverId) await tellDriver(ctx, tx, trip, 'trip_completed', values);
}
