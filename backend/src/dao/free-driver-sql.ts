// These pieces of SQL say who may be offered a trip. Finding drivers, storing an offer and looking
// over the waiting searches all use them, so the three cannot disagree. Each piece reads a row of
// `drivers` that is named `driver`, and takes its other values as SQL.
import { METRES_PER_DEGREE } from '@humraah/contract';
import { isWomanSql } from './woman-record-dao';

/** Riders learn only which fixed square of this size, about 280 m, a free driver is in. */
export const SQUARE_DEG = 0.0025;
/** A driver who has let this many of a search's offers lapse is not asked again. */
export const MAX_LAPSES = 2;
/** Without a gap, a late tap on a lapsed offer would accept that driver's second one. */
const GAP_BETWEEN_OFFERS = "interval '2 seconds'";

/** OFFSET 0 keeps this a lookup by driver, even after statistics taken on a quiet night. */
export const HAS_NO_OFFER_OR_TRIP = `NOT EXISTS (
  SELECT FROM taxi_offers
  WHERE driver_id = driver.user_id AND status IN ('open', 'accepted') OFFSET 0
)`;

/** This is the costliest check, so a query makes it last. */
export const MAY_DRIVE = `(
  SELECT users.verification_status = 'approved' AND users.suspended_reason IS NULL
    AND vehicles.status = 'approved' AND vehicles.removed_at IS NULL
    AND vehicles.class = driver.vehicle_class
    AND NOT EXISTS (
      SELECT FROM carpool_rides WHERE host_id = driver.user_id AND status = 'started'
    )
  FROM vehicles JOIN users ON users.id = vehicles.owner_id
  WHERE vehicles.id = driver.vehicle_id
)`;

/**
 * The driver has never turned this trip down, and has let fewer than `lapses` offers of it lapse.
 * That count starts again each time that a driver gives the trip up.
 */
export function mayBeAsked(tripId: string, now: string, lapses = String(MAX_LAPSES)): string {
  return `(
    SELECT count(*) FILTER (
        WHERE status IN ('declined', 'given_up') OR lapsed_at + ${GAP_BETWEEN_OFFERS} > ${now}
      ) = 0
      AND count(*) FILTER (
        WHERE status = 'lapsed' AND seq > ALL(
          SELECT seq FROM taxi_offers WHERE trip_id = ${tripId} AND status = 'given_up'
        )
      ) < ${lapses}
    FROM taxi_offers WHERE trip_id = ${tripId} AND driver_id = driver.user_id
  )`;
}

/** The driver is a woman, or the rider did not ask for one. */
export function suitsRider(wantsWoman: string): string {
  return `(NOT ${wantsWoman} OR ${isWomanSql('driver.user_id')})`;
}

/** Measures the driver's distance from a point, in metres in a straight line. */
export function distanceFrom(lat: string, lon: string): string {
  return `${METRES_PER_DEGREE} *
    (point(driver.lat - ${lat}, (driver.lon - ${lon}) * cosd(${lat})) <-> point(0, 0))`;
}
