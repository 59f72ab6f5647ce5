import type { LatLon, RideAlert } from '@humraah/contract';
import { boxAround } from './boxes';
import type { Db } from './db';

const COLUMNS = 'id, origin, destination, date, seats';

export function insertAlert(
  db: Db,
  userId: string,
  { origin, destination, date, seats }: Omit<RideAlert, 'id'>,
): Promise<RideAlert> {
  return db.one(
    `INSERT INTO ride_alerts (user_id, origin, destination, date, seats) VALUES ($1, $2, $3, $4, $5)
     RETURNING ${COLUMNS}`,
    [userId, origin, destination, date, seats],
  );
}

export function listAlertsFrom(db: Db, userId: string, date: string): Promise<RideAlert[]> {
  return db.rows(
    `SELECT ${COLUMNS} FROM ride_alerts WHERE user_id = $1 AND date >= $2 ORDER BY date, id`,
    [userId, date],
  );
}

/** Finds the day's alerts whose destination may be within reach of one of these stops. */
export function findAlertsNear(
  db: Db,
  date: string,
  stops: LatLon[],
  radiusM: number,
): Promise<(RideAlert & { userId: string })[]> {
  return db.rows(
    `SELECT user_id, ${COLUMNS} FROM unnest($2::text[]) AS reach
     JOIN ride_alerts ON date = $1 AND destination_point <@ reach::box`,
    [date, stops.map((stop) => boxAround([stop], radiusM))],
  );
}

export async function deleteAlert(db: Db, userId: string, id: string): Promise<boolean> {
  return (await db.run('DELETE FROM ride_alerts WHERE user_id = $1 AND id = $2', [userId, id])) > 0;
}

export async function deleteAlertsOfUser(db: Db, userId: string): Promise<void> {
  await db.run('DELETE FROM ride_alerts WHERE user_id = $1', [userId]);
}
