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
  await tx.run(
    `WITH erased AS (
       DELETE FROM kept_for_alerts kept WHERE NOT EXISTS (
         SELECT FROM ${CONCERNS}
         WHERE concern.driven_id = kept.driven_id AND concern.user_id <> kept.user_id
       ) RETURNING user_id, driven_id
     )
     DELETE FROM pings WHERE (user_id, trip_id) IN (SELECT user_id, driven_id FROM erased)`,
    [now],
  );
}
