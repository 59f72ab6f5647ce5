import type { AlertCause, TripRole } from '@humraah/contract';
import type { Db, Tx } from './db';
import { hadPartIn } from './trip-party-dao';
import type { UserRow } from './user-dao';

interface NewAlert {
  userId: string;
  role: TripRole;
  tripRef: string;
  drivenId: string;
  driverId: string | null;
  vehicleId: string | null;
}

export interface AlertRow extends NewAlert {
  id: string;
  seq: number;
  causes: AlertCause[];
  raisedAt: Date;
  takenBy: string | null;
  closedAt: Date | null;
  userName: string;
  takerName: string | null;
  plate: string | null;
}

const COLUMNS = `alert.*,
  (SELECT name FROM users WHERE id = alert.user_id) AS user_name,
  (SELECT name FROM users WHERE id = alert.taken_by) AS taker_name,
  (SELECT plate FROM vehicles WHERE id = alert.vehicle_id) AS plate`;

/** This leaves out any trip that the member of staff in $1 had a part in. */
const OTHERS_ALERTS = `SELECT ${COLUMNS} FROM safety_alerts alert
  WHERE NOT ${hadPartIn('alert.driven_id', '$1')}`;

/** Opens an alert, or brings the car of the person's open one up to date. The row is then locked. */
export function upsertOpenAlert(tx: Tx, alert: NewAlert, now: Date): Promise<AlertRow> {
  const { userId, role, tripRef, drivenId, driverId, vehicleId } = alert;
  return tx.one(
    `INSERT INTO safety_alerts AS alert
       (user_id, role, trip_ref, driven_id, driver_id, vehicle_id, raised_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (user_id, trip_ref) WHERE closed_at IS NULL
     DO UPDATE SET driver_id = excluded.driver_id, vehicle_id = excluded.vehicle_id
     RETURNING ${COLUMNS}`,
    [userId, role, tripRef, drivenId, driverId, vehicleId, now],
  );
}

export function addAlertCause(tx: Tx, id: string, cause: AlertCause): Promise<AlertRow> {
  return tx.one(
    `UPDATE safety_alerts alert SET causes = array_append(causes, $2) WHERE id = $1
     RETURNING ${COLUMNS}`,
    [id, cause],
  );
}

export function getAlert(db: Db, id: string): Promise<AlertRow> {
  return db.one(`SELECT ${COLUMNS} FROM safety_alerts alert WHERE id = $1`, [id]);
}

export function findOthersAlert(
  db: Db,
  staffId: string,
  id: string,
): Promise<AlertRow | undefined> {
  return db.row(`${OTHERS_ALERTS} AND id = $2`, [staffId, id]);
}

export function lockOthersAlert(
  tx: Tx,
  staffId: string,
  id: string,
): Promise<AlertRow | undefined> {
  return tx.row(`${OTHERS_ALERTS} AND id = $2 FOR NO KEY UPDATE`, [staffId, id]);
}

export function listOpenAlertsBefore(
  db: Db,
  staffId: string,
  [isWaiting, seq]: [boolean, number],
  limit: number,
): Promise<AlertRow[]> {
  return db.rows(
    `${OTHERS_ALERTS} AND closed_at IS NULL AND (taken_by IS NULL, seq) < ($2, $3)
     ORDER BY taken_by IS NULL DESC, seq DESC LIMIT $4`,
    [staffId, isWaiting, seq, limit],
  );
}

export async function hasOpenAlert(db: Db, tripRef: string): Promise<boolean> {
  const sql = 'SELECT FROM safety_alerts WHERE trip_ref = $1 AND closed_at IS NULL';
  return (await db.row(sql, [tripRef])) !== undefined;
}

export async function saveAlertTaker(tx: Tx, id: string, staffId: string | null): Promise<void> {
  await tx.run('UPDATE safety_alerts SET taken_by = $2 WHERE id = $1', [id, staffId]);
}

export async function markAlertClosed(tx: Tx, id: string, now: Date): Promise<void> {
  await tx.run('UPDATE safety_alerts SET closed_at = $2 WHERE id = $1', [id, now]);
}

/** Lists the staff who have had no part in a taxi trip or a ride, oldest account first. */
export function listUninvolvedStaff(db: Db, drivenId: string): Promise<UserRow[]> {
  return db.rows(
    `SELECT * FROM users
     WHERE is_verifier AND suspended_reason IS NULL AND NOT ${hadPartIn('$1', 'users.id')}
     ORDER BY created_at`,
    [drivenId],
  );
}
