import type {
  BusinessTag,
  Place,
  ReceiptMonth,
  TripLink,
  TripTag,
  Vehicle,
} from '@humraah/contract';
import { unsized, type Db } from './db';
import type { TaxiTripRow } from './taxi-trip-dao';
import { vehicleAsJson } from './vehicle-dao';

interface Driven {
  driverName: string;
  vehicle: Vehicle | null;
}

export type BilledTaxiRow = TaxiTripRow & Driven;

export interface BilledBookingRow extends Driven {
  id: string;
  boardAt: Date;
  stops: Place[];
  seats: number;
  amountPaise: number;
  business: BusinessTag | null;
}

const TAXI_IS_BILLED = "(status = 'completed' OR (cancellation ->> 'feePaise')::int > 0)";

/** Selects the trips for which the user in `$1` was billed. */
const BILLED_TRIPS = `(
  SELECT id, ended_at, business FROM taxi_trips
  WHERE rider_id = $1 AND ended_at IS NOT NULL AND ${TAXI_IS_BILLED}
  UNION ALL
  SELECT id, ended_at, business FROM bookings
  WHERE passenger_id = $1 AND ended_at IS NOT NULL AND status = 'completed'
) AS billed`;

export function countBilledTripsByMonth(db: Db, userId: string): Promise<ReceiptMonth[]> {
  return db.rows(
    `SELECT to_char(ended_at AT TIME ZONE interval '05:30', 'YYYY-MM') AS month,
       count(*) AS trips, count(business) AS business_trips
     FROM ${BILLED_TRIPS} GROUP BY month ORDER BY month DESC`,
    [userId],
  );
}

/** Lists the ids in the order in which the trips ended. */
export async function listBilledTripIds(
  db: Db,
  userId: string,
  { from, until, tag }: { from: Date; until: Date; tag?: TripTag },
): Promise<string[]> {
  const trips = await db.rows<{ id: string }>(
    `SELECT id FROM ${BILLED_TRIPS}
     WHERE ended_at >= $2 AND ended_at < $3 AND (business IS NOT NULL OR $4) ORDER BY ended_at, id`,
    [userId, from, until, !tag],
  );
  return trips.map(({ id }) => id);
}

export function listBilledTaxiTrips(db: Db, ids: string[]): Promise<BilledTaxiRow[]> {
  return db.rows(
    `SELECT *, (SELECT name FROM users WHERE id = driver_id) AS driver_name,
       ${vehicleAsJson('vehicle_id')} AS vehicle
     FROM taxi_trips WHERE id = ANY(${unsized('$1::uuid[]')}) AND ${TAXI_IS_BILLED}`,
    [ids],
  );
}

export function listBilledBookings(db: Db, ids: string[]): Promise<BilledBookingRow[]> {
  return db.rows(
    `SELECT b.id, b.board_at, b.seats, b.amount_paise, b.business,
       jsonb_build_array(b.match -> 'boardingPoint', b.drop_stop) AS stops,
       (SELECT name FROM users WHERE id = r.host_id) AS driver_name,
       ${vehicleAsJson('r.vehicle_id')} AS vehicle
     FROM bookings b JOIN carpool_rides r ON r.id = b.ride_id
     WHERE b.id = ANY(${unsized('$1::uuid[]')}) AND b.status = 'completed'`,
    [ids],
  );
}

/** Returns false, and changes nothing, unless the user was billed for this trip. */
export async function saveBusinessTag(
  db: Db,
  userId: string,
  trip: TripLink,
  business: BusinessTag | null,
): Promise<boolean> {
  const changed = await db.run(
    `UPDATE ${trip.kind === 'taxi' ? 'taxi_trips' : 'bookings'} SET business = $3
     WHERE id = (SELECT id FROM ${BILLED_TRIPS} WHERE id = $2)`,
    [userId, trip.id, business],
  );
  return changed > 0;
}
