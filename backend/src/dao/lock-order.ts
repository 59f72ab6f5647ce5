// A transaction takes its locks in this order, so that two of them do not wait for each other:
//
// 1. The request's idempotency key.
// 2. Commutes, and then their legs.
// 3. A series, and then carpool rides. A ride's lock also guards its bookings.
// 4. Taxi trips. A trip's lock also guards its offers.
// 5. Users, a payer before a payee. A user's lock also guards their wallet, payments, payouts,
//    held earnings, documents and vehicles.
// 6. A driver's row, card charges, card refunds and safety alerts.
//
// Some locks cannot be known in advance: two people may pay each other at the same moment, or a user
// may gain a trip just after `lockTripsOf`. PostgreSQL then rolls one transaction back, and
// `retry.ts` logs it, counts it and runs it again.
import type { Tx } from './db';

/**
 * Locks a user's commutes, the open rides that they host or have booked, and the open taxi trips that
 * they have booked or are being offered. Work that may cancel any of these calls this before it locks
 * the user.
 */
export async function lockTripsOf(tx: Tx, userId: string): Promise<void> {
  await tx.run('SELECT FROM commutes WHERE user_id = $1 ORDER BY seq FOR NO KEY UPDATE', [userId]);
  await tx.run(
    `SELECT FROM carpool_rides WHERE id IN (
       SELECT id FROM carpool_rides WHERE host_id = $1 AND ended_at IS NULL
       UNION ALL
       SELECT ride_id FROM bookings WHERE passenger_id = $1 AND ended_at IS NULL
     ) ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
  await tx.run(
    `SELECT FROM taxi_trips WHERE id IN (
       SELECT id FROM taxi_trips WHERE rider_id = $1 AND ended_at IS NULL
       UNION ALL
       SELECT trip_id FROM taxi_offers WHERE driver_id = $1 AND status = 'open'
     ) ORDER BY id FOR NO KEY UPDATE`,
    [userId],
  );
}
