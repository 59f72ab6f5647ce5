// Deleting an account must not be a way to vanish from someone else's safety alert. Refusing the
// deletion would tell of the alert, so what staff need is kept until they close it.
import type { Tx } from './db';
import { hadPartIn } from './trip-party-dao';

export async function keepForOpenAlerts(tx: Tx, userId: string): Promise<void> {
  await tx.run(
    `INSERT INTO kept_for_alerts (user_id, driven_id, alert_id, name, phone)
     SELECT users.id, alert.driven_id, alert.id, name, phone FROM users, safety_alerts alert
     WHERE users.id = $1 AND alert.user_id <> $1 AND closed_at IS NULL
       AND ${hadPartIn('alert.driven_id', '$1')}
     FOR SHARE OF alert`,
    [userId],
  );
}

/** The pings stay if another open alert on the same trip still needs them. */
export async function eraseKeptForAlert(tx: Tx, alertId: string): Promise<void> {
  await tx.run(
    `WITH released AS (DELETE FROM kept_for_alerts WHERE alert_id = $1 RETURNING user_id, driven_id)
     DELETE FROM pings WHERE (user_id, trip_id) IN (
       TABLE released EXCEPT SELECT user_id, driven_id FROM kept_for_alerts WHERE alert_id <> $1
     )`,
    [alertId],
  );
}
