import type { ParsedInputOf, Place, TaxiTrip } from '@humraah/contract';
import { max } from 'date-fns/max';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { settleOffer } from '../../dao/taxi-offer-dao';
import { findTaxiTrip, lockTaxiTrip, type TaxiTripRow } from '../../dao/taxi-trip-dao';
import { endWatch } from '../../dao/trip-watch-dao';
import { Refusal } from '../../refusal/refusal';
import { billFare, billTolls } from '../money/taxi-bills';
import { CLOCK_SLACK_MS } from '../tracking/plausible';
import { toTaxiBill } from './bill';
import { measureTrip, pingsUntil, type EndRequest, type MeterReading } from './measure-trip';
import { notifyDriver, notifyRider } from './notify-sides';
import { addTollsAfterEnd, requireTollsWithinLimit } from './tolls';
import { requireOwnTrip, requireTrip } from './trip-access';
import { listRidePings } from './trip-pings';
import { dropOffOf, startOf } from './trip-rules';
import { moveTrip, requireMove } from './trip-status';
import { getTaxiTrip } from './trip-view';

export async function endTaxiTrip(
  ctx: Context,
  userId: string,
  input: ParsedInputOf<'endTaxiTrip'>,
): Promise<TaxiTrip> {
  const { id } = input;
  const seen = requireOwnTrip(await findTaxiTrip(ctx.db, id), userId);
  const tollsPaise = seen.driverId === userId ? (input.tollsPaise ?? 0) : 0;
  const reading = seen.status === 'completed' ? null : await readMeterFor(ctx, seen, userId, input);

  await ctx.db.transaction(async (tx) => {
    const trip = requireTrip(await lockTaxiTrip(tx, id));
    if (reading && trip.status !== 'completed')
      await completeTrip(ctx, tx, trip, reading, tollsPaise);
    else await addTollsAfterEnd(ctx, tx, trip, tollsPaise);
  });
  return getTaxiTrip(ctx, userId, id);
}

/** `alongside` commits or rolls back together with the ending. */
export async function endTripAsStaff(
  ctx: Context,
  id: string,
  alongside?: (tx: Tx) => Promise<unknown>,
): Promise<void> {
  const seen = requireTrip(await findTaxiTrip(ctx.db, id));
  requireMove(seen, 'end');
  const reading = await takeMeterReading(ctx, seen, { by: 'staff' });

  await ctx.db.transaction(async (tx) => {
    const trip = requireTrip(await lockTaxiTrip(tx, id));
    requireMove(trip, 'end');
    await completeTrip(ctx, tx, trip, reading);
    await alongside?.(tx);
  });
}

/** Bills a locked trip, frees its driver, sends the notifications, and returns the new row. */
export async function completeTrip(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  reading: MeterReading,
  tollsPaise = 0,
): Promise<TaxiTripRow> {
  const { finalFarePaise, ending } = reading;
  requireTollsWithinLimit(ctx.rules, trip, tollsPaise);
  const { duesPaise } = await billFare(ctx, tx, toTaxiBill(trip, finalFarePaise));
  await billTolls(ctx, tx, toTaxiBill(trip, tollsPaise));
  const ended = await moveTrip(ctx, tx, trip, 'end', {
    ...reading,
    checkAt: null,
    meterStop: null,
  });
  await settleOffer(tx, trip.id, 'closed');
  await endWatch(tx, trip.id, ending.by, ctx.clock.now());

  const { label } = ending.place ?? dropOffOf(trip);
  const values = { place: label, amountPaise: finalFarePaise + tollsPaise + duesPaise };
  if (ending.by === 'driver') {
    await notifyRider(ctx, tx, ended, 'trip_completed', values);
  } else {
    const withWho = { ...values, endedBy: ending.by };
    await notifyRider(ctx, tx, ended, 'trip_completed', ending.by === 'rider' ? values : withWho);
    await notifyDriver(ctx, tx, ended, 'trip_completed', withWho);
  }
  return ended;
}

/** The driver's word counts for when the trip ended, and the rider's for where. */
async function readMeterFor(
  ctx: Context,
  trip: TaxiTripRow,
  userId: string,
  { at, place }: ParsedInputOf<'endTaxiTrip'>,
): Promise<MeterReading> {
  requireMove(trip, 'end');
  if (trip.driverId === userId) {
    return takeMeterReading(ctx, trip, {
      by: 'driver',
      at: findTappedAt(trip, at, ctx.clock.now()),
    });
  }
  return takeMeterReading(ctx, trip, {
    by: 'rider',
    place: place && (await requireServed(ctx, place)),
  });
}

/** The meter may route across a gap in the pings, so it is read before anything is locked. */
async function takeMeterReading(
  ctx: Context,
  trip: TaxiTripRow,
  { at, ...request }: Omit<EndRequest, 'at'> & { at?: Date },
): Promise<MeterReading> {
  const now = ctx.clock.now();
  const all = await listRidePings(ctx.db, trip, now);
  const pings = at ? pingsUntil(all, at) : all;
  return measureTrip(ctx, { trip, pings }, { ...request, at: at ?? now });
}

/** A moment outside the trip comes from a wrong clock, and is ignored so that End still works. */
function findTappedAt(
  trip: TaxiTripRow,
  at: string | null | undefined,
  now: Date,
): Date | undefined {
  if (!at) return undefined;
  const tappedAt = new Date(at);
  const isBeforeStart = tappedAt.getTime() < startOf(trip).getTime() - CLOCK_SLACK_MS;
  return isBeforeStart || tappedAt > now ? undefined : max([tappedAt, startOf(trip)]);
}

async function requireServed(ctx: Context, place: Place): Promise<Place> {
  if (await ctx.roads.isServed(place)) return place;
  throw new Refusal('outside_service_area', { stop: place.label });
}
