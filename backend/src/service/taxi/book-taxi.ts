import { computeFare, isLive, type Rules, type TaxiOrder, type TaxiTrip } from '@humraah/contract';
import type { Interval } from 'date-fns';
import { addSeconds } from 'date-fns/addSeconds';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { subSeconds } from 'date-fns/subSeconds';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { findHeldQuote } from '../../dao/taxi-quote-dao';
import {
  insertTaxiTrip,
  listOpenTripsOfRider,
  lockTaxiTrip,
  saveTripOrder,
  type TaxiTripRow,
  type TripOrder,
} from '../../dao/taxi-trip-dao';
import type { UserRow } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { requireFreeToBook } from '../money/dues';
import { checkPaymentChoice } from '../money/payment-choice';
import { createOnce, type IdempotencyKey } from '../requests/create-once';
import { lockUserInGoodStanding, requireWomanRecord } from '../user/standing';
import { askNextDriverAfterCommit, searchFrom, type SearchTimes } from './dispatch';
import { checkGuest } from './guests';
import { emitTaxiStatus } from './notify-sides';
import { requireOwnTrip } from './trip-access';
import { generatePin } from './trip-rules';
import { moveTrip, requireMove } from './trip-status';
import { getTaxiTrip } from './trip-view';

export async function bookTaxi(
  ctx: Context,
  riderId: string,
  input: TaxiOrder,
  key?: IdempotencyKey,
): Promise<TaxiTrip> {
  const id = await createOnce(ctx, key, async (tx) => {
    return (await createTaxiTrip(ctx, tx, riderId, input)).id;
  });
  return getTaxiTrip(ctx, riderId, id);
}

/** Checks an order and stores its trip, as part of the caller's transaction. */
export async function createTaxiTrip(
  ctx: Context,
  tx: Tx,
  riderId: string,
  input: TaxiOrder,
  // A guest must not be asked for the booker's earlier debts.
  { collectsDues = !input.guest }: { collectsDues?: boolean } = {},
): Promise<TaxiTripRow> {
  const rider = await lockUserInGoodStanding(tx, riderId);
  const order = await checkOrder(ctx, tx, rider, input);
  requireNoOverlap(order, await listOpenTripsOfRider(tx, riderId));

  const createdAt = ctx.clock.now();
  const status = order.scheduledAt ? 'scheduled' : 'requested';
  const search = planSearch(ctx.rules, order, createdAt);
  const trip = await insertTaxiTrip(
    tx,
    { riderId, status, pin: generatePin(), createdAt, collectsDues, ...search },
    order,
  );

  if (status === 'requested') askNextDriverAfterCommit(ctx, tx, trip);
  emitTaxiStatus(ctx, tx, trip);
  return trip;
}

/** Moves a scheduled trip to a new quote. If that quote is for now, the search starts at once. */
export async function changeTaxiTrip(
  ctx: Context,
  riderId: string,
  { id, ...input }: TaxiOrder & { id: string },
): Promise<TaxiTrip> {
  await ctx.db.transaction(async (tx) => {
    const locked = await lockTaxiTrip(tx, id);
    const rider = await lockUserInGoodStanding(tx, riderId);
    const earlier = requireOwnTrip(locked, riderId);
    requireMove(earlier, 'change');
    const order = await checkOrder(ctx, tx, rider, input, earlier);
    const openTrips = await listOpenTripsOfRider(tx, riderId);
    requireNoOverlap(
      order,
      openTrips.filter((open) => open.id !== id),
    );

    const move = order.scheduledAt ? 'change' : 'beginSearch';
    const changes = planSearch(ctx.rules, order, ctx.clock.now());
    // A trip that is no longer for a guest collects dues like any other.
    const collectsDues = !order.guest && (earlier.collectsDues || earlier.guest !== null);
    const saved = await saveTripOrder(tx, id, { ...order, collectsDues });
    const trip = await moveTrip(ctx, tx, saved, move, changes);

    if (trip.status === 'requested') askNextDriverAfterCommit(ctx, tx, trip);
  });
  return getTaxiTrip(ctx, riderId, id);
}

/** When a trip is changed, its `earlier` order supplies the options that the input leaves out. */
async function checkOrder(
  ctx: Context,
  tx: Tx,
  rider: UserRow,
  input: TaxiOrder,
  earlier?: TripOrder,
): Promise<TripOrder> {
  const { quoteId, vehicleClass, pickupNote = '' } = input;
  const {
    guest = earlier?.guest ?? null,
    keepSearching = earlier?.keepSearching ?? false,
    womanDriver = earlier?.womanDriver ?? false,
  } = input;
  if (womanDriver) requireWomanRecord(rider);
  if (womanDriver && guest) throw new Refusal('woman_driver_for_guest');

  const quote = await findHeldQuote(tx, rider.id, quoteId, ctx.clock.now());
  if (!quote) throw new Refusal('quote_expired');
  await requireFreeToBook(ctx, tx, rider.id);

  const rates = quote.rates[vehicleClass];
  const amountPaise = computeFare(rates, quote.distanceM, quote.durationS).farePaise;
  return {
    ...quote,
    ...(await checkPaymentChoice(ctx, tx, { payerId: rider.id, amountPaise, choice: input })),
    ...(await checkGuest(ctx, tx, rider, guest, earlier?.guestBookedAt ?? null)),
    vehicleClass,
    pickupNote,
    womanDriver,
    rates,
    fareEstimatePaise: amountPaise,
    keepSearching: keepSearching && quote.scheduledAt !== null,
  };
}

/** Only the trips on which the rider travels can clash. */
function requireNoOverlap(order: TripOrder, openTrips: TaxiTripRow[]): void {
  if (order.guest) return;
  const { scheduledAt, durationS } = order;
  const ownTrips = openTrips.filter(({ guest }) => !guest);
  if (!scheduledAt) {
    if (ownTrips.some(isLive)) throw new Refusal('already_on_trip');
    return;
  }
  const wanted = spanOf(scheduledAt, durationS);
  const overlaps = ownTrips.some(
    (trip) =>
      trip.scheduledAt && areIntervalsOverlapping(wanted, spanOf(trip.scheduledAt, trip.durationS)),
  );
  if (overlaps) throw new Refusal('trips_overlap');
}

function spanOf(start: Date, durationS: number): Interval {
  return { start, end: addSeconds(start, durationS) };
}

function planSearch(rules: Rules, { scheduledAt }: TripOrder, now: Date): SearchTimes {
  if (!scheduledAt) return searchFrom(rules, now);
  return { dispatchAt: subSeconds(scheduledAt, rules.taxi.dispatchLeadS), searchEndsAt: null };
}
