import {
  formatRupees,
  listCarriedOver,
  listTravelledStops,
  sharedWords,
  sumPaise,
  wordBillLines,
  type BillLine,
  type BusinessTag,
  type Company,
  type Language,
  type Payment,
  type Place,
  type StopChange,
  type Vehicle,
} from '@humraah/contract';
import type { Context } from '../../context';
import {
  listBilledBookings,
  listBilledTaxiTrips,
  type BilledBookingRow,
  type BilledTaxiRow,
} from '../../dao/receipt-dao';
import { listPaymentsByTrip } from '../money/payment-view';
import { toBill } from '../taxi/bill';
import { toSettlement, type Settlement } from './settlement';

/** A long month is read in parts, so that no one query or reply holds the server up. */
const TRIPS_PER_QUERY = 50;

/** Receipts are made out to this person. */
export interface Addressee {
  userId: string;
  name: string;
  company: Company;
  language: Language;
}

/** Holds all that a PDF or a CSV says about one trip. */
export interface Receipt extends Settlement {
  id: string;
  kind: 'taxi' | 'cancelled' | 'carpool';
  at: Date;
  stops: Place[];
  stopChanges: StopChange[];
  distanceM: number | null;
  guestName: string | null;
  driverName: string;
  vehicle: Vehicle | null;
  business: BusinessTag | null;
  /** These add up to the receipt's total. */
  lines: BillLine[];
  farePaise: number;
  tollsPaise: number;
  duesPaise: number;
  carriedOverPaise: number;
}

/**
 * Returns the receipts in the order of the ids. A trip that was never billed has none. They say no
 * more about a payment than the reader may see in the app.
 */
export async function loadReceipts(
  ctx: Context,
  { userId, language }: Addressee,
  tripIds: string[],
  readerId: string,
): Promise<Receipt[]> {
  const receipts = new Map<string, Receipt>();
  for (let start = 0; start < tripIds.length; start += TRIPS_PER_QUERY) {
    const ids = tripIds.slice(start, start + TRIPS_PER_QUERY);
    const payments = await listPaymentsByTrip(ctx, ctx.db, ids, readerId);
    const billedFor = (tripId: string): Payment[] =>
      payments.get(tripId)?.filter(({ payerId }) => payerId === userId) ?? [];

    for (const trip of await listBilledTaxiTrips(ctx.db, ids)) {
      receipts.set(trip.id, toTaxiReceipt(ctx, language, trip, billedFor(trip.id)));
    }
    for (const booking of await listBilledBookings(ctx.db, ids)) {
      receipts.set(booking.id, toCarpoolReceipt(language, booking, billedFor(booking.id)));
    }
  }
  return tripIds.flatMap((id) => receipts.get(id) ?? []);
}

function toTaxiReceipt(
  ctx: Context,
  language: Language,
  trip: BilledTaxiRow,
  payments: Payment[],
): Receipt {
  const bill = toBill(ctx.rules, trip, payments);
  const feePaise = trip.cancellation?.feePaise ?? 0;
  const carriedOver = listCarriedOver(trip.id, payments);
  const carriedOverPaise = sumPaise(carriedOver);

  return {
    ...toSettlement(
      language,
      payments.filter((payment) => !carriedOver.includes(payment)),
    ),
    id: trip.id,
    kind: bill ? 'taxi' : 'cancelled',
    at: trip.startedAt ?? trip.startsAt,
    stops: listTravelledStops(trip),
    stopChanges: trip.stopChanges,
    distanceM: trip.trackedDistanceM,
    guestName: trip.guest?.name ?? null,
    driverName: trip.driverName,
    vehicle: trip.vehicle,
    business: trip.business,
    lines: bill
      ? wordBillLines(language, { ...trip, payments }, bill, ctx.clock.now())
      : wordFeeLines(language, feePaise, carriedOverPaise),
    farePaise: bill?.farePaise ?? feePaise,
    tollsPaise: bill?.tollsPaise ?? 0,
    duesPaise: bill?.duesPaise ?? 0,
    carriedOverPaise,
  };
}

function wordFeeLines(language: Language, feePaise: number, carriedOverPaise: number): BillLine[] {
  const words = sharedWords[language].bill;
  return [
    { label: words.kind.cancellation_fee, amountPaise: feePaise },
    { label: words.carriedOver, amountPaise: -carriedOverPaise },
  ].filter(({ amountPaise }) => amountPaise);
}

function toCarpoolReceipt(
  language: Language,
  booking: BilledBookingRow,
  payments: Payment[],
): Receipt {
  const { boardAt, seats, amountPaise, ...details } = booking;
  const caption = `${seats} × ${formatRupees(amountPaise / seats)}`;
  return {
    ...details,
    ...toSettlement(language, payments),
    kind: 'carpool',
    at: boardAt,
    stopChanges: [],
    distanceM: null,
    guestName: null,
    lines: [{ label: sharedWords[language].bill.kind.seat, caption, amountPaise }],
    farePaise: amountPaise,
    tollsPaise: 0,
    duesPaise: 0,
    carriedOverPaise: 0,
  };
}
