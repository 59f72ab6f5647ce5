import type {
  GiveUpReason,
  Place,
  TripKind,
  TripRole,
  TripStatus,
  Vehicle,
  VehicleClass,
} from '@humraah/contract';
import { paidBookingsAsJson, type PaidBooking } from './booking-dao';
import type { Db } from './db';
import { publicUserAsJson, type PublicUserRow } from './user-dao';
import { vehicleAsJson } from './vehicle-dao';

export interface TripListRow {
  id: string;
  seq: number;
  kind: TripKind;
  role: TripRole;
  status: TripStatus;
  rideId: string | null;
  isLive: boolean;
  startsAt: Date;
  listedAt: Date;
  endedAt: Date | null;
  stops: Place[];
  durationS: number;
  /** This is zero for a host, whose amount comes from `paidBookings`. */
  amountPaise: number;
  paidBookings: PaidBooking[];
  refundedPaise: number;
  waivedPaise: number;
  seats: number | null;
  otherUser: PublicUserRow | null;
  vehicle: Vehicle | null;
  vehicleClass: VehicleClass;
  openRequests: number;
  hasBillToPay: boolean;
  hasBillToCollect: boolean;
  isUnrated: boolean;
  giveUpReason: GiveUpReason | null;
}

/** `listedAt` is when an upcoming trip starts, or when a past trip ended. */
export type TripKey = [listedAt: string, seq: number, id: string];

const NO_ID = '00000000-0000-0000-0000-000000000000';
const LIVE_TAXI = "status IN ('requested', 'assigned', 'arriving', 'in_progress')";
/**
 * A taxi trip that ended away from its drop-off lists the stops that it reached, and then that
 * place.
 */
const TRAVELLED_STOPS = `CASE WHEN ending ->> 'place' IS NULL THEN stops
  ELSE jsonb_path_query_array(stops, '$[0 to $idx]', jsonb_build_object('idx', next_stop_idx - 1))
    || (ending -> 'place') END`;

const HISTORIES = [
  { role: 'rider', table: 'taxi_trips', time: 'starts_at', seq: 'seq' },
  { role: 'driver', table: 'taxi_trips', time: 'starts_at', seq: 'seq' },
  { role: 'driver', table: 'given_up_trips', time: 'starts_at', seq: 'seq' },
  { role: 'passenger', table: 'bookings', time: 'board_at', seq: 'seq' },
  { role: 'host', table: 'carpool_rides', time: 'depart_at', seq: '0::bigint' },
];

// The next four queries describe one `listed` trip in the same columns. `refs` are the tripRefs
// that its payments are stored under, and `completed_refs` are those that can be rated.
const TAXI = `
  SELECT 'taxi' AS kind, status, NULL::uuid AS ride_id, ${LIVE_TAXI} AS is_live, ended_at,
    ${TRAVELLED_STOPS} AS stops,
    coalesce(tracked_duration_s, duration_s) AS duration_s,
    CASE WHEN ended_at IS NULL THEN fare_estimate_paise
      ELSE coalesce(final_fare_paise, (cancellation ->> 'feePaise')::int, 0) END AS amount_paise,
    NULL::int AS seats, CASE WHEN rider_id = $1 THEN driver_id ELSE rider_id END AS other_user_id,
    vehicle_id, vehicle_class, 0 AS open_requests, ARRAY[id] AS refs,
    CASE WHEN status = 'completed' THEN ARRAY[id] END AS completed_refs, NULL AS give_up_reason
  FROM taxi_trips
  WHERE listed.role IN ('rider', 'driver') AND id = listed.id
    AND CASE listed.role WHEN 'rider' THEN rider_id ELSE driver_id END = $1`;

const GIVEN_UP = `
  SELECT 'taxi', 'cancelled', NULL, false, g.ended_at, stops, duration_s, 0, NULL, rider_id,
    NULL, vehicle_class, 0, NULL, NULL, give_up_reason
  FROM given_up_trips g JOIN taxi_trips USING (id)
  WHERE listed.role = 'driver' AND id = listed.id AND g.driver_id = $1`;

const BOOKING = `
  SELECT 'booking', b.status, r.id, b.ended_at IS NULL AND r.status = 'started', b.ended_at,
    jsonb_build_array(b.match -> 'boardingPoint', b.drop_stop),
    extract(epoch FROM (b.match ->> 'dropAt')::timestamptz - b.board_at)::int,
    CASE WHEN b.status IN ('rejected', 'cancelled') THEN 0 ELSE b.amount_paise END,
    b.seats, r.host_id, r.vehicle_id, (SELECT class FROM vehicles WHERE id = r.vehicle_id), 0,
    ARRAY[b.id], CASE WHEN b.status = 'completed' THEN ARRAY[b.id] END, NULL
  FROM bookings b JOIN carpool_rides r ON r.id = b.ride_id
  WHERE listed.role = 'passenger' AND b.id = listed.id`;

const RIDE = `
  SELECT 'ride', r.status, r.id, r.status = 'started', r.ended_at, r.stops,
    extract(epoch FROM r.arrive_at - r.depart_at)::int,
    0, coalesce(b.seats, 0), NULL, r.vehicle_id,
    (SELECT class FROM vehicles WHERE id = r.vehicle_id), b.open_requests, b.refs, b.completed_refs,
    NULL
  FROM carpool_rides r, LATERAL (
    SELECT sum(seats) FILTER (WHERE status IN ('confirmed', 'completed'))::int AS seats,
      count(*) FILTER (WHERE status = 'requested' AND NOT is_charging)::int AS open_requests,
      array_agg(id) AS refs,
      array_agg(id) FILTER (WHERE status = 'completed') AS completed_refs
    FROM bookings WHERE ride_id = r.id
  ) b
  WHERE listed.role = 'host' AND r.id = listed.id`;

/** Describes the trips that `listed` selects, for the user in $1. */
function selectSummaries(listed: string, order: string): string {
  // Cash that is handed over in the car leaves its payer nothing to do in the app.
  return `
    SELECT listed.*, kind, status, ride_id, is_live, ended_at, stops, duration_s,
      amount_paise, seats, vehicle_class, open_requests, give_up_reason,
      CASE role WHEN 'host' THEN ${paidBookingsAsJson('listed.id')} ELSE '[]' END AS paid_bookings,
      ${publicUserAsJson('other_user_id')} AS other_user,
      ${vehicleAsJson('vehicle_id')} AS vehicle,
      bills.*,
      coalesce(cardinality(completed_refs) > (
        SELECT count(*) FROM ratings WHERE trip_ref = ANY(completed_refs) AND rater_id = $1
      ), false) AS is_unrated
    FROM (${listed}) listed (role, starts_at, listed_at, seq, id),
      LATERAL (${TAXI} UNION ALL ${BOOKING} UNION ALL ${RIDE} UNION ALL ${GIVEN_UP} LIMIT 1) trip,
      LATERAL (
        SELECT
          count(*) FILTER (WHERE status = 'pending' AND payer_id = $1 AND collector_id IS NULL
            AND claim_status IS DISTINCT FROM 'objected'
            AND (is_due OR claim_status = 'open' OR method <> 'cash' OR kind = 'repayment')
          ) > 0 AS has_bill_to_pay,
          count(*) FILTER (WHERE status = 'pending' AND payee_id = $1 AND NOT is_due
            AND claim_status IS NULL AND method IN ('cash', 'upi')
          ) > 0 AS has_bill_to_collect,
          coalesce(sum(refunded_paise) FILTER (WHERE refunded_to IN ('wallet', 'card')), 0)
            AS refunded_paise,
          coalesce(sum(amount_paise) FILTER (
            WHERE status = 'failed' AND remedy = 'waived' AND kind <> 'repayment'
          ), 0) AS waived_paise
        FROM payments
        WHERE trip_ref = ANY(refs) AND kind <> 'commission' AND remedy IS DISTINCT FROM 'corrected'
      ) bills
    ORDER BY ${order}`;
}

interface TripListQuery {
  isUpcoming: boolean;
  role?: TripRole;
  after?: TripKey;
  limit: number;
}

/** Upcoming trips come soonest first, and past ones with the latest to end first. */
export function listTripRows(db: Db, userId: string, query: TripListQuery): Promise<TripListRow[]> {
  const [ended, beyond, order, start] = query.isUpcoming
    ? ['IS NULL', '>', 'listed_at, seq, id', '-infinity']
    : ['IS NOT NULL', '<', 'listed_at DESC, seq DESC, id DESC', 'infinity'];
  // Each history gives its own next page, and those pages are then merged into one.
  const pages = HISTORIES.filter(({ role }) => role === (query.role ?? role)).map(
    ({ role, table, time, seq }) => {
      const listedAt = query.isUpcoming ? time : 'ended_at';
      return `(
        SELECT '${role}' AS role, ${time} AS starts_at, ${listedAt} AS listed_at, ${seq} AS seq, id
        FROM ${table}
        WHERE ${role}_id = $1 AND ended_at ${ended}
          AND (${listedAt}, ${seq}, id) ${beyond} ($2, $3, $4)
        ORDER BY ${order} LIMIT ${query.limit})`;
    },
  );
  const merged = `SELECT * FROM (${pages.join(' UNION ALL ')}) pages ORDER BY ${order} LIMIT ${query.limit}`;
  return db.rows(selectSummaries(merged, order), [userId, ...(query.after ?? [start, 0, NO_ID])]);
}

export function listLiveTripRows(db: Db, userId: string): Promise<TripListRow[]> {
  const live = `
    SELECT 'rider', starts_at, starts_at, seq, id FROM taxi_trips
    WHERE rider_id = $1 AND ended_at IS NULL AND ${LIVE_TAXI}
    UNION ALL
    SELECT 'driver', starts_at, starts_at, seq, id FROM taxi_trips
    WHERE driver_id = $1 AND ended_at IS NULL
    UNION ALL
    SELECT 'passenger', board_at, board_at, seq, id FROM bookings
    WHERE passenger_id = $1 AND ended_at IS NULL
      AND (SELECT status FROM carpool_rides WHERE id = ride_id) = 'started'
    UNION ALL
    SELECT 'host', depart_at, depart_at, 0, id FROM carpool_rides
    WHERE host_id = $1 AND status = 'started'`;
  return db.rows(selectSummaries(live, 'starts_at, seq'), [userId]);
}
