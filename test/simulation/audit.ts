import type { Db } from '@humraah/backend/dao/db';
import { findBroken } from '@humraah/backend/dao/find-broken';
import type { City } from './city';

/** A server logs one of these errors when its database connection is cut. */
const CUT_CONNECTION =
  /terminating connection|Connection terminated|connection error and is not queryable|ECONNRESET|EPIPE/;
/** It logs one of these when a connection is silent, or a frozen server holds a lock. */
const TIME_LIMIT =
  /The database did not answer in time|canceling statement due to (lock|statement) timeout/;
const ERROR_LEVEL = /^\{"level":[56]0/;

const ACKNOWLEDGED = 'json_to_recordset($1) AS told (key text, id uuid)';
const COMMUTERS = '(SELECT user_id FROM commutes)';
/**
 * Selects what phones asked for, which leaves out the trips that commutes booked. A declined card
 * leaves a row behind, even though the request was refused.
 */
const CREATED = `(
  SELECT id, false AS was_declined FROM taxi_trips WHERE rider_id NOT IN ${COMMUTERS}
  UNION ALL SELECT id, false FROM commutes
  UNION ALL SELECT id, false FROM carpool_rides
  UNION ALL SELECT id, reason IS NOT DISTINCT FROM 'payment_failed' FROM bookings
    WHERE passenger_id NOT IN ${COMMUTERS}
  UNION ALL SELECT id, status = 'failed' FROM payments WHERE kind = 'topup'
  UNION ALL SELECT id, false FROM payouts WHERE cause = 'withdrawal'
) AS created`;

export function isUnexplainedError(logLine: string) {
  return ERROR_LEVEL.test(logLine) && !CUT_CONNECTION.test(logLine) && !TIME_LIMIT.test(logLine);
}

export function findUnfinished(db: Db) {
  return findBroken(db, {
    'every trip has ended': `
      SELECT id, status FROM taxi_trips WHERE ended_at IS NULL
      UNION ALL SELECT id, status FROM carpool_rides WHERE ended_at IS NULL
      UNION ALL SELECT id, status FROM bookings WHERE ended_at IS NULL`,
    // Money that its card has refused and a full wallet cannot take is meant to wait for another day.
    'every card charge and refund has an outcome': `
      SELECT id FROM card_charges WHERE status = 'pending'
      UNION ALL SELECT id FROM card_refunds WHERE status = 'pending' AND NOT (
        is_return AND payment_id IN (SELECT payment_id FROM card_refunds WHERE status = 'failed')
      )`,
  });
}

/** Compares the database with what the card processor recorded and what the phones were told. */
export async function findDisagreements(db: Db, { acknowledged }: City) {
  const withProcessor = {
    'the card processor moved exactly the money that we recorded': `
      SELECT key, ours.amount_paise AS our_paise, theirs.amount_paise AS their_paise
      FROM (
        SELECT id::text AS key, 'charge' AS kind, amount_paise
        FROM card_charges WHERE status = 'succeeded'
        UNION ALL SELECT id::text, 'refund', amount_paise FROM card_refunds WHERE status = 'succeeded'
      ) AS ours
      FULL JOIN (SELECT * FROM fake_card_moves WHERE status = 'succeeded') AS theirs USING (key, kind)
      WHERE ours.amount_paise IS DISTINCT FROM theirs.amount_paise`,
  };
  const ofCreations = {
    'whatever a phone was told was made exists': `
      SELECT id FROM ${ACKNOWLEDGED} EXCEPT SELECT id FROM ${CREATED}`,
    'a retry makes nothing twice': `
      SELECT id FROM ${CREATED} WHERE NOT was_declined EXCEPT SELECT id FROM ${ACKNOWLEDGED}`,
    'one key gets one answer': `
      SELECT key FROM ${ACKNOWLEDGED} GROUP BY key HAVING count(DISTINCT id) > 1`,
  };
  const ofPings = {
    'no acknowledged ping is missing': `
      SELECT * FROM json_to_recordset($1) AS told ("tripId" uuid, at timestamptz)
      EXCEPT SELECT trip_id, at FROM pings`,
  };
  const ofCompletions = {
    'a trip whose end was acknowledged is completed': `
      SELECT unnest($1::uuid[]) AS id
      EXCEPT SELECT id FROM taxi_trips WHERE status = 'completed'
      EXCEPT SELECT id FROM carpool_rides WHERE status = 'completed'`,
  };
  const ofCommuters = {
    'a commuter makes only the trips of their legs': `
      SELECT id FROM bookings
      WHERE passenger_id IN ${COMMUTERS} AND status = 'completed' AND leg_id IS NULL
      UNION ALL SELECT id FROM taxi_trips
      WHERE rider_id IN ${COMMUTERS} AND status = 'completed' AND leg_id IS NULL`,
  };
  return [
    ...(await findBroken(db, ofCommuters)),
    ...(await findBroken(db, withProcessor)),
    ...(await findBroken(db, ofCreations, [JSON.stringify(acknowledged.creations)])),
    ...(await findBroken(db, ofPings, [JSON.stringify(acknowledged.pings)])),
    ...(await findBroken(db, ofCompletions, [acknowledged.completedIds])),
  ];
}

/** Counts what happened, to show that a run with no faults was not simply idle. */
export async function countOutcomes(db: Db) {
  const rows = await db.rows<{ what: string; count: number }>(
    `SELECT what, count(*) FROM (
       SELECT 'taxi trips: ' || status AS what FROM taxi_trips
       UNION ALL SELECT 'taxi trips booked for later' FROM taxi_trips WHERE scheduled_at IS NOT NULL
       UNION ALL SELECT 'rides: ' || status FROM carpool_rides
       UNION ALL SELECT 'seat bookings: ' || status FROM bookings
       UNION ALL SELECT 'seats judged: ' || verdict FROM bookings WHERE verdict IS NOT NULL
       UNION ALL SELECT 'commute seats' FROM bookings WHERE passenger_id IN ${COMMUTERS}
       UNION ALL SELECT 'commute taxis' FROM taxi_trips WHERE rider_id IN ${COMMUTERS}
       UNION ALL SELECT 'commute legs: ' || status FROM commute_legs
       UNION ALL SELECT 'payments: ' || kind FROM payments
       UNION ALL SELECT 'paid by ' || method FROM payments
         WHERE status = 'succeeded' AND kind <> 'topup'
       UNION ALL SELECT 'card charges: ' || status FROM card_charges
       UNION ALL SELECT 'card refunds: ' || status FROM card_refunds
       UNION ALL SELECT 'payouts: ' || cause FROM payouts
     ) AS happenings GROUP BY what ORDER BY what`,
  );
  return Object.fromEntries(rows.map(({ what, count }) => [what, count]));
}
