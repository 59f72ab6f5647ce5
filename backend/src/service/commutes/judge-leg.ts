import { hostLateAt, type Rules } from '@humraah/contract';
import { subSeconds } from 'date-fns/subSeconds';
import type { BookingRow } from '../../dao/booking-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';

/** Says what the end of its seat or taxi means for a leg. */
export type TripOutcome =
  'travelled' | 'missed' | 'given_up' | 'stranded' | 'host_late' | 'no_driver' | 'lost';

export function judgeEndedSeat(rules: Rules, booking: BookingRow, endedAt: Date): TripOutcome {
  const { status, reason } = booking;
  if (status === 'completed') return 'travelled';
  // A passenger cannot have missed a car that left without them well before its time.
  const isEarly = endedAt < subSeconds(booking.match.boardAt, rules.carpool.leaveEarlyS);
  if (reason === 'not_picked_up') return isEarly ? 'lost' : 'missed';
  if (reason === 'passenger_cancelled' || reason === 'did_not_ride') return 'given_up';
  // A passenger who had boarded is no longer where the leg would send a taxi.
  if (booking.strandedPlace) return 'stranded';
  return reason === 'never_came' || endedAt >= hostLateAt(rules, booking.match)
    ? 'host_late'
    : 'lost';
}

export function judgeEndedTaxi({ status, cancellation }: TaxiTripRow): TripOutcome {
  if (status === 'completed') return 'travelled';
  if (cancellation?.reason === 'rider_no_show') return 'missed';
  return cancellation?.by === 'rider' ? 'given_up' : 'no_driver';
}
