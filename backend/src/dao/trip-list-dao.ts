import {
  istMonthSpan,
  type GiveUpReason,
  type Place,
  type TripKind,
  type TripRole,
  type TripStatus,
  type TripTag,
  type Vehicle,
  type VehicleClass,
} from '@humraah/contract';
import { unsized, type Db } from './db';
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
  /** This is zero for a host, whose amount comes from the ride's bookings. */
  amountPaise: number;
  tollsPaise: number;
  refundedPaise: number;
  waivedPaise: number;
  seats: number | null;
  otherUser: PublicUserRow | null;
  vehicle: Vehicle | null;
  vehicleClass: VehicleClass;
  hasBillToPay: boolean;
  hasBillToCollect: boolean;
  /** It is false once the time for rating is over. */
  canBeRated: boolean;
  giveUpReason: GiveUpReason | null;
  guestName: string | null;
  isBusiness: boolean;
}

/** `listedAt` is when an upcoming trip starts, or when a past trip ended. */
export type TripKey = [listedAt: string, seq: number, id: string];

const NO_ID = '00000000-0000-0000-0000-000000000000';
const LIVE_TAXI = "status IN ('requested', 'assigned', 'arriving', 'in_progress')";
/** Selects the stops that `listTravelledStops` gives for a taxi trip. */
const TRAVELLED_STOPS = `CASE
  WHEN ending ? 'skippedStopIdxs' THEN (
    SELECT jsonb_agg(stop ORDER BY number)
    FROM jsonb_array_elements(stops) WITH ORDINALITY AS booked (stop, number)
    WHERE NOT ending -> 'skippedStopIdxs' @> to_jsonb(number - 1)
  )
  WHEN ending ->> 'place' IS NULL THEN stops
  ELSE jsonb_path_query_array(stops, '$[0 to $idx]', jsonb_build_object('idx', next_stop_idx - 1))
    || (ending -> 'place') END`;

const HISTORIES = [
  { role: 'rider', table: 'taxi_trips', time: 'starts_at', seq: 'seq' },
  { role: 'driver', table: 'taxi_trips', time: 'starts_at', seq: 'seq' },
  { role: 'driver', table: 'given_up_trips', time: 'starts_at', seq: 'seq' },
  { role: 'passenger', table: 'bookings', time: 'board_at', seq: 'seq' },
  { role: 'host', table: 'carpool_rides', time: 'depart_at', seq: '0::bigint' },
] as const;

// The next four queries describe one `listed` trip in the same columns. `refs` are the tripRefs
// that its payments are stored under, and `completed_refs` are those that can be rated.
const TAXI = `
  SELECT 'taxi' AS kind, status, NULL::uuid AS ride_id, ${LIVE_TAXI} AS is_live, starts_at, ended_at,
    ${TRAVELLED_STOPS} AS stops,
    coalesce(tracked_duration_s, duration_s) AS duration_s,
    CASE WHEN ended_at IS NULL THEN fare_estimate_paise
      ELSE coalesce(final_fare_paise, (cancellation ->> 'feePaise')::int, 0) END AS amount_paise,
    NULL::int AS seats, CASE WHEN rider_id = viewer_id THEN driver_id ELSE rider_id END AS other_user_id,
    vehicle_id, vehicle_class, ARRAY[id] AS refs,
    CASE WHEN status = 'completed' THEN ARRAY[id] END AS completed_refs, NULL AS give_up_reason,
    guest ->> 'name' AS guest_name, business IS NOT NULL AND rider_id = viewer_id AS is_business
  FROM taxi_trips
  WHERE listed.role IN ('rider', 'driver') AND id = listed.id
    AND CASE listed.role WHEN 'rider' THEN rider_id ELSE driver_id END = viewer_id`;

const GIVEN_UP = `
  SELECT 'taxi', 'cancelled', NULL, false, g.starts_at, g.ended_at, stops, duration_s, 0, NULL,
    rider_id, NULL, vehicle_class, NULL, NULL, give_up_reason, NULL, false
  FROM given_up_trips g JOIN taxi_trips USING (id)
  WHERE listed.role = 'driver' AND id = listed.id AND g.driver_id = viewer_id`;

const BOOKING = `
  SELECT 'booking', b.status, r.id, b.ended_at IS NULL AND r.status = 'started', b.board_at,
    b.ended_at, jsonb_build_array(b.match -> 'boardingPoint', b.drop_stop),
    extract(epoch FROM (b.match ->> 'dropAt')::timestamptz - b.board_at)::int,
    CASE WHEN b.status IN ('rejected', 'cancelled') THEN 0 ELSE b.amount_paise END,
    b.seats, r.host_id, r.vehicle_id, (SELECT class FROM vehicles WHERE id = r.vehicle_id),
    ARRAY[b.id], CASE WHEN b.status = 'completed' THEN ARRAY[b.id] END, NULL, NULL,
    b.business IS NOT NULL
  FROM bookings b JOIN carpool_rides r ON r.id = b.ride_id
  WHERE listed.role = 'passenger' AND b.id = listed.id`;

const RIDE = `
  SELECT 'ride', r.status, r.id, r.status = 'started', r.depart_at, r.ended_at, r.stops,
    extract(epoch FROM r.arrive_at - r.depart_at)::int,
    0, coalesce(b.seats, 0), NULL, r.vehicle_id,
    (SELECT class FROM vehicles WHERE id = r.vehicle_id), b.refs, b.completed_refs, NULL, NULL, false
  FROM carpool_rides r, LATERAL (
    SELECT sum(seats) FILTER (WHERE status IN ('confirmed', 'completed'))::int AS seats,
      array_agg(id) AS refs,
      array_agg(id) FILTER (WHERE status = 'completed') AS completed_refs
    FROM bookings WHERE ride_id = r.id
  ) b
  WHERE listed.role = 'host' AND r.id = listed.id`;

/**
 * Describes the trips that `listed` selects, for the user `viewer_id`. Those that ended before
 * `rateable_since` can no longer be rated. The enclosing query supplies both.
 */
function selectSummaries(listed: string): string {
  // Cash that is handed over in the car leaves its payer nothing to do in the app.
  return `
    SELECT listed.*, kind, status, ride_id, is_live, starts_at, ended_at, stops, duration_s,
      amount_paise, seats, vehicle_class, give_up_reason, guest_name, is_business,
      ${publicUserAsJson('other_user_id')} AS other_user,
      ${vehicleAsJson('vehicle_id')} AS vehicle,
      bills.*,
      (status = 'completed' AND ended_at >= rateable_since AND NOT completed_refs <@ ARRAY(
        SELECT trip_ref FROM ratings WHERE trip_ref = ANY(completed_refs) AND rater_id = viewer_id
      )) IS TRUE AS can_be_rated
    FROM (${listed}) listed (role, listed_at, seq, id),
      LATERAL (${TAXI} UNION ALL ${BOOKING} UNION ALL ${RIDE} UNION ALL ${GIVEN_UP} LIMIT 1) trip,
      LATERAL (
        SELECT
          count(*) FILTER (WHERE status = 'pending' AND payer_id = viewer_id AND collector_id IS NULL
            AND claim_status IS DISTINCT FROM 'objected' AND marked_by IS NULL
            AND (is_due OR claim_status = 'open' OR method <> 'cash' OR kind = 'repayment')
          ) > 0 AS has_bill_to_pay,
          count(*) FILTER (WHERE status = 'pending' AND payee_id = viewer_id AND method IN ('cash', 'upi')
            AND (marked_by IS NOT NULL OR (NOT is_due AND claim_status IS NULL))
          ) > 0 AS has_bill_to_collect,
          coalesce(sum(amount_paise) FILTER (WHERE kind = 'tolls'), 0) AS tolls_paise,
          coalesce(sum(refunded_paise) FILTER (WHERE refunded_to IN ('wallet', 'card')), 0)
            AS refunded_paise,
          coalesce(sum(amount_paise) FILTER (
            WHERE status = 'failed' AND remedy = 'waived' AND kind <> 'repayment'
          ), 0) AS waived_paise
        FROM payments
        WHERE trip_ref = ANY(refs) AND kind <> 'commission' AND remedy IS DISTINCT FROM 'corrected'
      ) bills`;
}

export interface TripFilter {
  isUpcoming: boolean;
  role?: TripRole;
  month?: string;
  tag?: TripTag;
  limit: number;
}

export interface TripPageRequest {
  userId: string;
  after?: TripKey;
  rateableSince: Date;
}

/**
 * Lists one page for each request. Upcoming trips come soonest first, and past ones with the latest
 * to end first.
 */
export async function listTripPages(
  db: Db,
  filter: TripFilter,
  requests: readonly TripPageRequest[],
): Promise<TripListRow[][]> {
  const [ended, beyond, order, start] = filter.isUpcoming
    ? ['IS NULL', '>', 'listed_at, seq, id', '-infinity']
    : ['IS NOT NULL', '<', 'listed_at DESC, seq DESC, id DESC', 'infinity'];
  const span = filter.month ? istMonthSpan(filter.month) : undefined;
  // Each history gives its own next page, and those pages are then merged into one. A page holds only
  // columns of its index, or PostgreSQL may read a user's whole history and sort it.
  const pages = HISTORIES.filter(({ role }) => isWanted(role, filter)).map(
    ({ role, table, time, seq }) => {
      const listedAt = filter.isUpcoming ? time : 'ended_at';
      // A trip that was booked again by itself is listed once, as the latest of its tries.
      const isListed = role === 'rider' ? 'rebooked_as_id IS NULL' : 'true';
      const isTagged = filter.tag ? 'business IS NOT NULL' : 'true';
      const isInMonth = span ? `${listedAt} >= $6 AND ${listedAt} < $7` : 'true';
      return `(
        SELECT '${role}' AS role, ${listedAt} AS listed_at, ${seq} AS seq, id FROM ${table}
        WHERE ${role}_id = viewer_id AND ended_at ${ended} AND ${isListed}
          AND ${isTagged} AND ${isInMonth}
          AND (${listedAt}, ${seq}, id) ${beyond} (after_at, after_seq, after_id)
        ORDER BY ${order} LIMIT ${filter.limit})`;
    },
  );
  if (pages.length === 0) return requests.map(() => []);
  const merged = `SELECT * FROM (${pages.join(' UNION ALL ')}) pages ORDER BY ${order} LIMIT ${filter.limit}`;
  const afters = requests.map(({ after }) => after ?? [start, 0, NO_ID]);
  const rows = await db.rows<TripListRow & { requestNumber: number }>(
    `SELECT request_number, summary.*
     FROM unnest(
       ${unsized('$1::uuid[]')}, ${unsized('$2::timestamptz[]')}, ${unsized('$3::timestamptz[]')},
       ${unsized('$4::bigint[]')}, ${unsized('$5::uuid[]')}
     ) WITH ORDINALITY
       AS request (viewer_id, rateable_since, after_at, after_seq, after_id, request_number),
       LATERAL (${selectSummaries(merged)}) summary
     ORDER BY ${order}`,
    [
      requests.map(({ userId }) => userId),
      requests.map(({ rateableSince }) => rateableSince),
      ...[0, 1, 2].map((idx) => afters.map((after) => after[idx])),
      ...(span ? [span.from, span.until] : []),
    ],
  );
  return requests.map((_, idx) => rows.filter(({ requestNumber }) => requestNumber === idx + 1));
}

/** Only a traveller tags a trip, so a filter by tag leaves out what the user drove. */
function isWanted(role: TripRole, filter: TripFilter): boolean {
  if (filter.tag && (role === 'driver' || role === 'host')) return false;
  return role === (filter.role ?? role);
}

export function listLiveTripRows(
  db: Db,
  userId: string,
  rateableSince: Date,
): Promise<TripListRow[]> {
  const live = `
    SELECT 'rider', starts_at, seq, id FROM taxi_trips
    WHERE rider_id = viewer_id AND ended_at IS NULL AND ${LIVE_TAXI}
    UNION ALL
    SELECT 'driver', starts_at, seq, id FROM taxi_trips
    WHERE driver_id = viewer_id AND ended_at IS NULL
    UNION ALL
    SELECT 'passenger', board_at, seq, id FROM bookings
    WHERE passenger_id = viewer_id AND ended_at IS NULL
      AND (SELECT status FROM carpool_rides WHERE id = ride_id) = 'started'
    UNION ALL
    SELECT 'host', depart_at, 0, id FROM carpool_rides
    WHERE host_id = viewer_id AND status = 'started'`;
  return db.rows(
    `SELECT summary.*
     FROM (VALUES ($1::uuid, $2::timestamptz)) AS request (viewer_id, rateable_since),
       LATERAL (${selectSummaries(live)}) summary
     ORDER BY listed_at, seq`,
    [userId, rateableSince],
  );
}
