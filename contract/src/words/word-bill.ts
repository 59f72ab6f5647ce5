// The app's receipt and the server's PDF both take their lines from here.
import type { Language } from '../languages';
import { listCollectedDues } from '../rules/payments';
import type { Payment } from '../schemas/money';
import type { Bill, TaxiTrip } from '../schemas/taxi';
import { translate } from './shared-words';
import { wordDate } from './word-dates';
import { wordDistance, wordDuration } from './word-units';

export interface BillLine {
  label: string;
  caption?: string;
  amountPaise: number;
}

type BilledTrip = Pick<TaxiTrip, 'id' | 'trackedDistanceM' | 'trackedDurationS' | 'payments'>;

/** Lists the lines that add up to a completed taxi trip's total. */
export function wordBillLines(
  language: Language,
  trip: BilledTrip,
  bill: Bill,
  now: Date,
): BillLine[] {
  const distance = wordDistance(language, trip.trackedDistanceM ?? 0);
  const duration = wordDuration(language, trip.trackedDurationS ?? 0);
  const metered = [
    { label: translate(language, 'bill.base'), amountPaise: bill.basePaise },
    { label: translate(language, 'bill.distance', { distance }), amountPaise: bill.distancePaise },
    { label: translate(language, 'bill.time', { duration }), amountPaise: bill.timePaise },
  ];
  const extras = [
    { label: translate(language, 'bill.rounding'), amountPaise: bill.roundingPaise },
    { label: translate(language, 'bill.correction'), amountPaise: bill.correctionPaise },
    { label: translate(language, 'bill.kind.tolls'), amountPaise: bill.tollsPaise },
    { label: translate(language, 'bill.carriedOver'), amountPaise: -bill.carriedOverPaise },
  ];
  const dues = listCollectedDues(trip.id, trip.payments).map((due) => ({
    label: translate(language, 'bill.earlier', {
      kind: translate(language, `bill.kind.${due.kind}`),
    }),
    caption: wordTripOfDebt(language, due, now),
    amountPaise: due.amountPaise,
  }));
  return [...metered, ...extras.filter(({ amountPaise }) => amountPaise), ...dues];
}

/** Names the trip that a debt comes from, such as "Trip to Indiranagar, 9 Mar". */
export function wordTripOfDebt(language: Language, debt: Payment, now: Date): string | undefined {
  const place = debt.tripDestination;
  if (!place) return undefined;
  return translate(language, 'bill.fromTrip', {
    place,
    date: wordDate(language, debt.createdAt, now),
  });
}
