// A leg's bookings and taxi trips are ordinary ones, made and cancelled by the ordinary services.
import { fallbackAt, isOnOffer, judgePickupTime, type Quote } from '@humraah/contract';
import { max } from 'date-fns/max';
import type { Context } from '../../context';
import { listLiveBookingsOfPassenger, type BookingRow } from '../../dao/booking-dao';
import type { LegRow } from '../../dao/commute-leg-dao';
import type { Tx } from '../../dao/db';
import { linkBookingToLeg, linkTaxiToLeg } from '../../dao/leg-trip-dao';
import { lockLatestTaxiTrip } from '../../dao/rebooked-trip-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { createBooking } from '../carpool/book-seats';
import { lockBooking, type RideBooking } from '../carpool/booking-status';
import { cancelAsPassenger } from '../carpool/cancel-booking';
import { createTaxiTrip } from '../taxi/book-taxi';
import { cancelAsRider } from '../taxi/cancel-trip';
import { createQuote } from '../taxi/quote-trip';
import { LegChanged, moveLeg, type LegOfCommute } from './leg-status';
import { isWomenOnlyLeg } from './women-only-leg';

/** This is the seat or the taxi that a leg holds, if it holds one. */
export interface HeldTrip {
  seat?: RideBooking;
  taxi?: TaxiTripRow;
}

interface ChosenSeat {
  rideId: string;
  expectedAmountPaise?: number;
  expectedBoardAt?: string;
  isAutomatic: boolean;
  replacesBookingId?: string;
}

export async function bookSeatForLeg(
  ctx: Context,
  tx: Tx,
  locked: LegOfCommute,
  choice: ChosenSeat,
): Promise<void> {
  await holdSeat(ctx, tx, locked, await createLegBooking(ctx, tx, locked, choice));
}

/** Books a seat for the leg's journey, and returns the id of a booking that the leg does not hold yet. */
export async function createLegBooking(
  ctx: Context,
  tx: Tx,
  { commute, leg }: LegOfCommute,
  choice: ChosenSeat,
): Promise<string> {
  const { userId: passengerId, paymentMethod, cardId } = commute;
  const { origin, destination, taxiFarePaise } = leg;
  const order = { ...choice, passengerId, origin, destination, seats: 1, paymentMethod, cardId };
  return (await createBooking(ctx, tx, order, () => taxiFarePaise)).booking.id;
}

export async function holdSeat(
  ctx: Context,
  tx: Tx,
  locked: LegOfCommute,
  bookingId: string,
): Promise<void> {
  if (!(await linkBookingToLeg(tx, bookingId, locked.leg.id))) throw new LegChanged();
  const reviewAt = max([fallbackAt(ctx.rules, locked.leg), ctx.clock.now()]);
  await moveLeg(ctx, tx, locked, { status: 'seat', bookingId, reviewAt });
}

/** Quotes a taxi for the leg's time, or for now if that is too near to schedule. */
export function quoteTaxiForLeg(ctx: Context, { commute, leg }: LegOfCommute): Promise<Quote> {
  const isForNow = judgePickupTime(ctx.rules, leg.at, ctx.clock.now()) === 'too_soon';
  return createQuote(ctx, commute.userId, {
    stops: [leg.origin, leg.destination],
    scheduledAt: isForNow ? undefined : leg.at.toISOString(),
  });
}

export async function bookTaxiForLeg(
  ctx: Context,
  tx: Tx,
  locked: LegOfCommute,
  { quoteId, collectsDues }: { quoteId: string; collectsDues: boolean },
): Promise<TaxiTripRow> {
  const { userId, paymentMethod, cardId } = locked.commute;
  const womanDriver = await isWomenOnlyLeg(tx, locked);
  const order = { quoteId, vehicleClass: 'mini', paymentMethod, cardId, womanDriver } as const;
  const trip = await createTaxiTrip(ctx, tx, userId, order, { collectsDues });
  await holdTaxi(ctx, tx, locked, trip.id);
  return trip;
}

export async function holdTaxi(
  ctx: Context,
  tx: Tx,
  locked: LegOfCommute,
  taxiTripId: string,
): Promise<void> {
  if (!(await linkTaxiToLeg(tx, taxiTripId, locked.leg.id))) throw new LegChanged();
  await moveLeg(ctx, tx, locked, { status: 'taxi', taxiTripId });
}

export async function lockHeldTrip(tx: Tx, { bookingId, taxiTripId }: LegRow): Promise<HeldTrip> {
  if (bookingId) return { seat: await lockBooking(tx, bookingId) };
  return taxiTripId ? { taxi: await lockLatestTaxiTrip(tx, taxiTripId) } : {};
}

/** Tells whether the passenger has been carried, though the leg may not have heard of it yet. */
export function isTravelled({ seat, taxi }: HeldTrip): boolean {
  return (seat?.booking ?? taxi)?.status === 'completed';
}

/** Tells whether a car is on its way to the passenger, or is carrying them. */
export function isUnderWay({ seat, taxi }: HeldTrip): boolean {
  if (seat) return !seat.booking.endedAt && !isOnOffer(seat.ride);
  return taxi !== undefined && !taxi.endedAt && taxi.driverId !== null;
}

/** Cancels a seat or a taxi as its passenger would, with the same refunds, fees and refusals. */
export async function cancelHeldTrip(
  ctx: Context,
  tx: Tx,
  { seat, taxi }: HeldTrip,
  acceptedFeePaise = 0,
): Promise<void> {
  if (seat && !seat.booking.endedAt) await cancelAsPassenger(ctx, tx, seat);
  if (taxi && !taxi.endedAt)
    await cancelAsRider(ctx, tx, taxi, { reason: 'other', acceptedFeePaise });
  if (seat) await cancelReplacement(ctx, tx, seat.booking.passengerId, seat.booking.id);
  if (taxi) await cancelReplacement(ctx, tx, taxi.riderId, taxi.id);
}

/** A seat that was to replace what the leg holds is not the leg's yet, and would otherwise outlive it. */
export async function cancelReplacement(
  ctx: Context,
  tx: Tx,
  userId: string,
  heldId: string,
): Promise<void> {
  const replacement = await findReplacement(tx, userId, heldId);
  if (replacement) await cancelAsPassenger(ctx, tx, await lockBooking(tx, replacement.id));
}

export async function findReplacement(
  tx: Tx,
  userId: string,
  heldId: string,
): Promise<BookingRow | undefined> {
  return (await listLiveBookingsOfPassenger(tx, userId)).find(
    ({ replacesTripId, replacesBookingId }) => [replacesTripId, replacesBookingId].includes(heldId),
  );
}
