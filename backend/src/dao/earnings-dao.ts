import type { EarningsTrip } from '@humraah/contract';
import type { Db } from './db';
import { TAKEN_PAISE } from './payment-dao';

/** A driver keeps the notes after a refund, because staff take that from their wallet. */
const IS_CASH_RECEIVED = "method = 'cash' AND status IN ('succeeded', 'refunded')";

export interface EarningsTripRow extends Omit<EarningsTrip, 'billedAt'> {
  billedAt: Date;
}

/**
 * Lists the trips that a driver billed, oldest first. Money counts on the day it was billed, so
 * tolls or a correction that came on a later day make a second row, which has no distance.
 */
export function listEarningsTrips(
  db: Db,
  driverId: string,
  from: Date,
  until: Date,
): Promise<EarningsTripRow[]> {
  return db.rows(
    `WITH billed AS (
       SELECT trip_ref AS id, min(created_at) AS billed_at, min(seq) AS first_seq,
         sum(${TAKEN_PAISE}) FILTER (WHERE kind <> 'tolls') AS earned,
         sum(${TAKEN_PAISE}) FILTER (WHERE kind = 'tolls') AS tolls,
         sum(amount_paise) FILTER (WHERE ${IS_CASH_RECEIVED} AND collector_id IS NULL) AS cash,
         sum(amount_paise) FILTER (WHERE status = 'pending') AS to_collect
       FROM payments
       WHERE payee_id = $1 AND created_at >= $2 AND created_at < $3
         AND kind IN ('fare', 'tolls', 'cancellation_fee')
       GROUP BY trip_ref, date_bin('24 hours', created_at, $2)
     )
     SELECT id, billed_at, status = 'cancelled' AS is_cancelled,
       coalesce(ending -> 'place' ->> 'label', stops -> -1 ->> 'label') AS destination,
       coalesce(earned, 0) AS earned_paise, coalesce(tolls, 0) AS tolls_paise,
       coalesce(to_collect, 0) AS to_collect_paise,
       CASE WHEN is_first_row THEN coalesce(tracked_distance_m, 0) ELSE 0 END AS distance_m,
       coalesce(cash, 0) + (
         SELECT coalesce(sum(amount_paise), 0) FROM payments
         WHERE is_first_row AND locked_by_trip_id = billed.id AND ${IS_CASH_RECEIVED}
       ) AS cash_paise
     FROM billed JOIN taxi_trips USING (id), LATERAL (
       SELECT min(seq) = first_seq AS is_first_row FROM payments WHERE trip_ref = billed.id
     ) AS earliest
     ORDER BY billed_at, first_seq`,
    [driverId, from, until],
  );
}

/**
 * Returns the seconds that a driver worked on each of these days. Time on a trip counts even if they
 * went offline or lost their signal during it.
 */
export async function sumOnlineSeconds(
  db: Db,
  driverId: string,
  from: Date,
  until: Date,
): Promise<number[]> {
  const days = await db.rows<{ onlineS: number }>(
    `WITH spans (started_at, ended_at) AS (
       SELECT started_at, coalesce(ended_at, heard_at) FROM shifts JOIN drivers ON user_id = driver_id
       WHERE driver_id = $1 AND (ended_at > $2 OR ended_at IS NULL) AND started_at < $3
       UNION ALL
       SELECT assigned_at, ended_at FROM taxi_trips
       WHERE driver_id = $1 AND status = 'completed' AND ended_at > $2 AND assigned_at < $3
     ), worked AS (
       SELECT unnest(range_agg(tstzrange(started_at, ended_at))) AS span
       FROM spans WHERE started_at < ended_at
     )
     SELECT (
       SELECT coalesce(extract(epoch FROM sum(upper(span * day) - lower(span * day))), 0)::int
       FROM worked
     ) AS online_s
     FROM generate_series($2, $3 - interval '24 hours', '24 hours') AS midnight,
       tstzrange(midnight, midnight + interval '24 hours') AS day
     ORDER BY midnight`,
    [driverId, from, until],
  );
  return days.map(({ onlineS }) => onlineS);
}
