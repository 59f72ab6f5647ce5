import type {
  DeskCounts,
  Place,
  ReportCase,
  TodayCounts,
  TripStatus,
  TripStep,
} from '@humraah/contract';
import type { Db, Tx } from './db';
import { selectOperatorUpiIds } from './payment-view-dao';
import type { ReportRow } from './report-dao';
import { UNPAID_EARLIER_DEBTS } from './standing-dao';

export interface ReportCaseRow extends ReportRow, Pick<ReportCase['trip'], 'fare' | 'closesBy'> {
  reporterName: string;
  tripStatus: TripStatus;
  startsAt: Date;
  stops: Place[];
  rideId: string | null;
  travellerId: string | null;
  driverId: string | null;
  vehicleId: string | null;
}

// This joins reports to their trips, and leaves out any trip that the member of staff in $1 had a
// part in.
const OTHERS_REPORTS = `reports report
  LEFT JOIN taxi_trips taxi ON taxi.id = report.trip_ref
  LEFT JOIN bookings booking ON booking.id = report.trip_ref
  LEFT JOIN carpool_rides ride ON ride.id = coalesce(booking.ride_id, report.trip_ref)
  WHERE ($1 IN (report.reporter_id, taxi.rider_id, taxi.driver_id, ride.host_id)) IS NOT TRUE
    AND NOT EXISTS (SELECT FROM bookings WHERE ride_id = ride.id AND passenger_id = $1)
    AND NOT EXISTS (
      SELECT FROM taxi_offers WHERE trip_id = taxi.id AND driver_id = $1
        AND (status = 'given_up' OR given_up_at IS NOT NULL)
    )`;

const REPORT_CASES = `SELECT report.*,
    (SELECT name FROM users WHERE id = report.reporter_id) AS reporter_name,
    coalesce(taxi.status, booking.status, ride.status) AS trip_status,
    coalesce(taxi.starts_at, booking.board_at, ride.depart_at) AS starts_at,
    coalesce(taxi.stops, ride.stops) AS stops,
    ride.id AS ride_id,
    coalesce(taxi.rider_id, booking.passenger_id) AS traveller_id,
    coalesce(taxi.driver_id, ride.host_id) AS driver_id,
    coalesce(taxi.vehicle_id, ride.vehicle_id) AS vehicle_id,
    CASE WHEN taxi.status = 'completed' THEN json_build_object(
      'quoted', json_build_object('farePaise', taxi.fare_estimate_paise,
        'distanceM', taxi.distance_m, 'durationS', taxi.duration_s),
      'billed', json_build_object('farePaise', taxi.final_fare_paise,
        'distanceM', taxi.tracked_distance_m, 'durationS', taxi.tracked_duration_s)
    ) END AS fare,
    CASE WHEN taxi.status = 'in_progress' OR ride.status = 'started' THEN 'ending'
      WHEN taxi.status IN ('requested', 'assigned', 'arriving') THEN 'cancelling'
    END AS closes_by
  FROM ${OTHERS_REPORTS}`;

export function findReportCase(
  db: Db,
  staffId: string,
  id: string,
): Promise<ReportCaseRow | undefined> {
  return db.row(`${REPORT_CASES} AND report.id = $2`, [staffId, id]);
}

/** Reports about safety come before all that can wait. */
export function listOpenReportsAfter(
  db: Db,
  staffId: string,
  [canWait, seq]: [boolean, number],
  limit: number,
): Promise<ReportCaseRow[]> {
  return db.rows(
    `${REPORT_CASES} AND report.answered_at IS NULL
       AND (report.topic <> 'safety', report.seq) > ($2, $3)
     ORDER BY report.topic <> 'safety', report.seq LIMIT $4`,
    [staffId, canWait, seq, limit],
  );
}

export type TripHistoryRow = Record<TripStep, Date | null> &
  Pick<ReportCase['trip'], 'polyline' | 'drivenPolyline' | 'endedBy' | 'seatVerdict'>;

/**
 * Returns the lines and times of a taxi trip or a carpool ride. A booking has those of its ride.
 */
export function getTripHistory(
  db: Db,
  tripRef: string,
  rideId: string | null,
): Promise<TripHistoryRow> {
  return db.one(
    `SELECT polyline, driven_polyline, created_at AS booked, assigned_at AS assigned,
       arrived_at AS arrived, started_at AS started, ended_at AS ended,
       ending ->> 'by' AS ended_by, NULL AS seat_verdict
     FROM taxi_trips WHERE id = $1
     UNION ALL
     SELECT r.polyline, r.driven_polyline, b.created_at, NULL, NULL, r.started_at,
       coalesce(b.ended_at, r.ended_at), NULL, b.verdict
     FROM carpool_rides r LEFT JOIN bookings b ON b.id = $1 WHERE r.id = $2`,
    [tripRef, rideId],
  );
}

/** Returns false when it has an answer already. */
export async function saveAnswer(tx: Tx, id: string, answer: string, now: Date): Promise<boolean> {
  const changed = await tx.run(
    'UPDATE reports SET answer = $2, answered_at = $3 WHERE id = $1 AND answered_at IS NULL',
    [id, answer, now],
  );
  return changed > 0;
}

export function countQueues(db: Db, staffId: string, overtakenSince: Date): Promise<DeskCounts> {
  return db.one(
    `SELECT
       (SELECT count(*) FROM verifications WHERE status = 'pending' AND user_id <> $1) AS documents,
       (SELECT count(*) FROM ${OTHERS_REPORTS} AND report.answered_at IS NULL) AS reports,
       (SELECT count(*) FROM users WHERE flagged_at IS NOT NULL AND suspended_reason IS NULL
          AND deleted_at IS NULL AND id <> $1) AS flagged,
       (SELECT count(*) FROM users WHERE suspended_reason IS NOT NULL AND id <> $1) AS suspended,
       (SELECT count(DISTINCT payer_id) FROM ${UNPAID_EARLIER_DEBTS} AND payer_id <> $1) AS indebted,
       (SELECT count(*) FROM payouts WHERE sent_at IS NULL) AS payouts,
       (SELECT count(*) FROM (${selectOperatorUpiIds('$2')}) AS upi) AS commission`,
    [staffId, overtakenSince],
  );
}

export function countToday(db: Db, since: { midnight: Date; heard: Date }): Promise<TodayCounts> {
  return db.one(
    `SELECT (SELECT count(*) FROM drives) AS live_trips,
       (SELECT count(*) FROM drivers WHERE online AND heard_at >= $2) AS drivers_online,
       (SELECT count(*) FROM taxi_trips
        WHERE status = 'no_driver' AND ended_at >= $1 AND rebooked_as_id IS NULL) AS failed_searches`,
    [since.midnight, since.heard],
  );
}
