import type { BookingStatus } from '../schemas/carpool';
import type { TripStatus } from '../schemas/trips';

const CALLS_OPEN_BEFORE_BOARDING_MS = 3_600_000;

/** A rider and their driver can call each other from assignment until the pickup. */
export function canCallOnTaxiTrip({ status }: { status: TripStatus }): boolean {
  return status === 'assigned' || status === 'arriving';
}

/** A passenger and their host can call each other from an hour before boarding. */
export function canCallOnBooking(
  { status, boardAt }: { status: BookingStatus; boardAt: string },
  now: Date,
): boolean {
  return (
    status === 'confirmed' && Date.parse(boardAt) - now.getTime() <= CALLS_OPEN_BEFORE_BOARDING_MS
  );
}
