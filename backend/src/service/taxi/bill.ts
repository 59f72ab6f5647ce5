import {
  computeFare,
  listCarriedOver,
  listCollectedDues,
  sumPaise,
  type Bill,
  type Payment,
  type Rules,
} from '@humraah/contract';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import type { TaxiBill } from '../money/taxi-bills';
import { driverOf } from './trip-rules';

type Quoted = Pick<TaxiTripRow, 'rates' | 'distanceM' | 'durationS'>;
type Metered = Pick<
  TaxiTripRow,
  'trackedDistanceM' | 'trackedDurationS' | 'distanceSource' | 'finalFarePaise'
>;

/** Builds the bill for a fare or a fee, which the rider pays to the driver by the booked method. */
export function toTaxiBill(trip: TaxiTripRow, amountPaise: number): TaxiBill {
  const { id: tripId, riderId, paymentMethod, cardId, fareEstimatePaise: estimatePaise } = trip;
  const choice = { paymentMethod, cardId };
  const terms = { amountPaise, estimatePaise, choice, collectsDues: trip.collectsDues };
  return { tripId, riderId, driverId: driverOf(trip), ...terms };
}

/**
 * Returns the distance to bill when the meter has no reading: the quoted distance, or less for a
 * quicker trip.
 */
export function estimateDistanceM(quoted: Quoted, durationS: number): number {
  if (durationS >= quoted.durationS) return quoted.distanceM;
  return Math.round((quoted.distanceM * durationS) / quoted.durationS);
}

/** Returns the lines of a receipt, or null until the trip is completed. */
export function toBill(
  rules: Rules,
  trip: Quoted & Metered & { id: string },
  payments: Payment[],
): Bill | null {
  const { rates, trackedDistanceM, trackedDurationS, distanceSource } = trip;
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

  const farePaise = trip.finalFarePaise ?? fare.farePaise;
  const tollsPaise = sumPaise(
    payments.filter(({ kind, tripRef }) => kind === 'tolls' && tripRef === trip.id),
  );
  const duesPaise = sumPaise(listCollectedDues(trip.id, payments));
  const carriedOverPaise = sumPaise(listCarriedOver(trip.id, payments));
  return {
    ...fare,
    correctionPaise: farePaise - fare.farePaise,
    farePaise,
    tollsPaise,
    duesPaise,
    carriedOverPaise,
    totalPaise: farePaise + tollsPaise + duesPaise - carriedOverPaise,
    distanceSource,
    // The meter no longer explains a fare that staff have set.
    difference: isFarFromQuote && farePaise === fare.farePaise ? difference : null,
  };
}
