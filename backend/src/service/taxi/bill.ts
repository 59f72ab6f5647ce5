import { computeFare, type Bill, type Rules } from '@humraah/contract';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import type { TaxiBill } from '../money/taxi-bills';
import { driverOf } from './trip-rules';

type Quoted = Pick<TaxiTripRow, 'rates' | 'distanceM' | 'durationS' | 'duesPaise'>;
type Metered = Pick<TaxiTripRow, 'trackedDistanceM' | 'trackedDurationS' | 'distanceSource'>;

/** A fare or a fee, from the trip's rider to its driver, by the method that was booked. */
export function chargeFor(trip: TaxiTripRow, amountPaise: number): TaxiBill {
  const { id: tripId, riderId, paymentMethod, cardId } = trip;
  const choice = { paymentMethod, cardId };
  return { tripId, riderId, driverId: driverOf(trip), amountPaise, choice };
}

/** What is billed when the meter has nothing: the quoted distance, or less for a quicker trip. */
export function estimateDistanceM(quoted: Quoted, durationS: number): number {
  if (durationS >= quoted.durationS) return quoted.distanceM;
  return Math.round((quoted.distanceM * durationS) / quoted.durationS);
}

/** The lines of a receipt, or null until the trip is completed. */
export function toBill(rules: Rules, trip: Quoted & Metered): Bill | null {
  const { rates, trackedDistanceM, trackedDurationS, distanceSource, duesPaise } = trip;
  if (trackedDistanceM === null || trackedDurationS === null || !distanceSource) return null;

  const fare = computeFare(rates, trackedDistanceM, trackedDurationS);
  const quoted = computeFare(rates, trip.distanceM, trip.durationS);
  const gapPaise = Math.abs(fare.farePaise - quoted.farePaise);
  const isFarFromQuote = gapPaise * 100 > quoted.farePaise * rules.taxi.fareNotePercent;
  const difference = {
    distanceM: trackedDistanceM - trip.distanceM,
    distancePaise: fare.distancePaise - quoted.distancePaise,
    durationS: trackedDurationS - trip.durationS,
    timePaise: fare.timePaise - quoted.timePaise,
  };

  return {
    ...fare,
    duesPaise,
    totalPaise: fare.farePaise + duesPaise,
    distanceSource,
    difference: isFarFromQuote ? difference : null,
  };
}
