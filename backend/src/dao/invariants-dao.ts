import { COMMUTE_CHECKS } from './commute-invariants-dao';
import type { Database } from './db';
import { findBroken, type BrokenInvariant, type Checks } from './find-broken';
import { findBrokenMoneyInvariants } from './money-invariants-dao';

const TRIP_CHECKS: Checks = {
  'a ride’s seats left are its seats less those confirmed, completed or being charged': `
    SELECT r.id FROM carpool_rides r
    LEFT JOIN bookings b
      ON b.ride_id = r.id AND (b.status IN ('confirmed', 'completed') OR b.is_charging)
    GROUP BY r.id HAVING r.seats_left <> r.seats_total - coalesce(sum(b.seats), 0)`,

  'no booking outlives its ride, and no request its start': `
    SELECT b.id FROM bookings b JOIN carpool_rides r ON r.id = b.ride_id
    WHERE (b.ended_at IS NULL AND r.ended_at IS NOT NULL)
      OR (b.status = 'requested' AND r.status = 'started')`,

  'a driver has at most one live trip or open offer': `
    SELECT driver_id FROM (
      SELECT driver_id FROM drives
      UNION ALL SELECT driver_id FROM taxi_offers WHERE status = 'open'
    ) AS duties GROUP BY driver_id HAVING count(*) > 1`,

  'only a trip that is searching has an open offer': `
    SELECT t.id FROM taxi_offers o JOIN taxi_trips t ON t.id = o.trip_id
    WHERE o.status = 'open' AND t.status <> 'requested'`,

  'a driver is taken exactly while their taxi trip is live': `
    SELECT trip_id, driver_id
    FROM (SELECT * FROM taxi_offers WHERE status = 'accepted') AS offer
    FULL JOIN (SELECT * FROM drives WHERE kind = 'taxi') AS drive USING (trip_id, driver_id)
    WHERE offer.status IS NULL OR drive.kind IS NULL`,
};

/** A running server meets a deadline within a second. */
const LONG_OVERDUE = `$1::timestamptz - interval '5 minutes'`;

const STUCK_CHECKS: Checks = {
  'no taxi trip is stuck in its search': `
    SELECT id, dispatch_at FROM taxi_trips WHERE dispatch_at < ${LONG_OVERDUE}`,

  'no offer is stuck past its expiry': `
    SELECT trip_id, expires_at FROM taxi_offers
    WHERE status = 'open' AND expires_at < ${LONG_OVERDUE}`,

  'no live taxi trip is stuck with its trace unread': `
    SELECT id, check_at FROM taxi_trips WHERE ended_at IS NULL AND check_at < ${LONG_OVERDUE}`,

  'no taxi trip is stuck with a driver who has been silent for a day': `
    SELECT id FROM taxi_trips t
    WHERE ended_at IS NULL AND driver_id IS NOT NULL
      AND greatest(
        assigned_at, started_at,
        (SELECT max(at) FROM pings WHERE user_id = t.driver_id AND trip_id = t.id)
      ) < $1::timestamptz - interval '1 day'`,

  'no ride is stuck past its time to start or complete': `
    SELECT id, due_at FROM carpool_rides WHERE due_at < ${LONG_OVERDUE}`,

  'no earning is stuck past the end of its hold': `
    SELECT payment_id, release_at FROM earning_holds WHERE release_at < ${LONG_OVERDUE}`,

  'no seat request is stuck past its expiry': `
    SELECT id, expires_at FROM bookings WHERE expires_at < ${LONG_OVERDUE}`,

  'no leg of a commute is stuck past its review': `
    SELECT id, review_at FROM commute_legs WHERE review_at < ${LONG_OVERDUE}`,

  'no claim is stuck past its time to answer': `
    SELECT id, claim_ends_at FROM payments
    WHERE status = 'pending' AND claim_status = 'open' AND claim_ends_at < ${LONG_OVERDUE}`,

  'no due is stuck past its receiver’s time to answer': `
    SELECT id, claim_ends_at FROM payments
    WHERE status = 'pending' AND (marked_by = payer_id OR collector_id IS NOT NULL)
      AND charge_id IS NULL AND claim_ends_at < ${LONG_OVERDUE}`,

  'no card charge or refund is stuck without being asked about': `
    SELECT id, ask_at FROM card_charges WHERE ask_at < ${LONG_OVERDUE}
    UNION ALL SELECT id, ask_at FROM card_refunds WHERE ask_at < ${LONG_OVERDUE}`,
};

/** Reads one snapshot and locks no row, so it is safe beside running servers. */
export function findBrokenInvariants(db: Database, now: Date): Promise<BrokenInvariant[]> {
  return db.transaction(async (tx) => {
    await tx.run('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return [
      ...(await findBrokenMoneyInvariants(tx)),
      ...(await findBroken(tx, TRIP_CHECKS)),
      ...(await findBroken(tx, COMMUTE_CHECKS)),
      ...(await findBroken(tx, STUCK_CHECKS, [now])),
    ];
  });
}
