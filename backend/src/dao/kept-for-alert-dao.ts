// Deleting an account must not be a way to vanish from someone else's safety alert. Refusing the
// deletion would tell of the alert, so what staff need is kept until they close it.
import type { Tx } from './db';
import { hadPartIn } from './trip-party-dao';

/**
 * Lists who may need help on which trip, at the time in $1. A ride check counts while it is open,
 * because it may yet become an alert.
 */
const CONCERNS = `(
  SELECT user_id, driven_id FROM safety_alerts WHERE closed_at IS NULL
  UNION
  SELECT user_id, coalesce((SELECT ride_id FROM bookings WHERE bookings.id = trip_ref), trip_ref)
  FROM ride_checks WHERE answer IS DISTINCT FROM 'fine' AND (closes_at IS NULL OR closes_at > $1)
) concern`;

export async function keepForAlerts(tx: Tx, userId: string, now: Date): Promise<void> {
  await tx.run(
    `INSERT INTO kept_for_alerts (user_id, driven_id, name, phone)
     SELECT DISTINCT users.id, concern.driven_id, name, phone FROM users, ${CONCERNS}
     WHERE users.id = $2 AND concern.user_id <> $2 AND ${hadPartIn('concern.driven_id', '$2')}`,
    [now, userId],
  );
}

export async function eraseKeptForClosedAlerts(tx: Tx, now: Date): Promise<void> {
  const erased = await tx.rows<{ userId: string }>(
    `DELETE FROM kept_for_alerts kept WHERE NOT EXISTS (
       SELECT FROM ${CONCERNS}
       WHERE concern.driven_id = kept.driven_id AND concern.user_id <> kept.user_id
     ) RETURNING user_id`,
    [now],
  );
  for (const { userId } of erased) await erasePingsAndChats(tx, userId);
}

/**
 * Leaves out the trips that are kept for an alert. A taxi's pings show its rider's movements as much
 * as its driver's, so they are erased with either account.
 */
export async function erasePingsAndChats(tx: Tx, userId: string): Promise<void> {
  const keptIds = 'ARRAY(SELECT driven_id FROM kept_for_alerts WHERE user_id = $1)';
  const statements = [
    `DELETE FROM pings WHERE user_id = $1 AND trip_id <> ALL(${keptIds})`,
    `DELETE FROM pings WHERE (user_id, trip_id) IN (
       SELECT driver_id, id FROM taxi_trips
       WHERE rider_id = $1 AND ended_at IS NOT NULL AND id <> ALL(${keptIds})
     )`,
    `DELETE FROM messages WHERE (sender_id = $1 OR recipient_id = $1)
       AND trip_ref NOT IN (SELECT trip_ref FROM trip_parties WHERE driven_id = ANY(${keptIds}))`,
  ];
  for (const statement of statements) await tx.run(statement, [userId]);
}
