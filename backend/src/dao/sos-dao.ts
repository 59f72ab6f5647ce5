import type { LatLon } from '@humraah/contract';
import type { Db, Tx } from './db';

export interface SosPosition extends LatLon {
  at: string;
}

interface NewSos {
  token: string;
  userId: string;
  tripRef: string;
  alertId: string;
  startedAt: Date;
  endsAt: Date;
}

export interface SosRow extends NewSos {
  textedPhones: string[];
  position: SosPosition | null;
  safeAt: Date | null;
}

/** Matches each SOS of the user in $1 that is still on at the time in $2. */
const IS_ON = 'user_id = $1 AND safe_at IS NULL AND ends_at > $2';

export function insertSos(tx: Tx, sos: NewSos): Promise<SosRow> {
  return tx.one(
    `INSERT INTO sos_calls (token, user_id, trip_ref, alert_id, started_at, ends_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING *`,
    [sos.token, sos.userId, sos.tripRef, sos.alertId, sos.startedAt, sos.endsAt],
  );
}

export function updateSos(
  tx: Tx,
  token: string,
  { alertId, textedPhones }: Pick<SosRow, 'alertId' | 'textedPhones'>,
): Promise<SosRow> {
  return tx.one(
    'UPDATE sos_calls SET alert_id = $2, texted_phones = $3 WHERE token = $1 RETURNING *',
    [token, alertId, textedPhones],
  );
}

export function findSosByToken(db: Db, token: string): Promise<SosRow | undefined> {
  return db.row('SELECT * FROM sos_calls WHERE token = $1', [token]);
}

export function findLatestSos(
  db: Db,
  userId: string,
  tripRef: string,
): Promise<SosRow | undefined> {
  return db.row(
    'SELECT * FROM sos_calls WHERE user_id = $1 AND trip_ref = $2 ORDER BY seq DESC LIMIT 1',
    [userId, tripRef],
  );
}

/** Counts each SOS that the user has started since then, and their texts. */
export function countSosSince(
  db: Db,
  userId: string,
  since: Date,
): Promise<{ calls: number; texts: number }> {
  return db.one(
    `SELECT count(*) AS calls, coalesce(sum(cardinality(texted_phones)), 0) AS texts
     FROM sos_calls WHERE user_id = $1 AND started_at >= $2`,
    [userId, since],
  );
}

/** Keeps the position unless a later one is stored. Returns whether the user has an SOS on. */
export async function saveSosPosition(
  db: Db,
  userId: string,
  position: SosPosition,
  now: Date,
): Promise<boolean> {
  const changed = await db.run(
    `UPDATE sos_calls
     SET position = CASE WHEN (position ->> 'at')::timestamptz > $4 THEN position ELSE $3 END
     WHERE ${IS_ON}`,
    [userId, now, JSON.stringify(position), position.at],
  );
  return changed > 0;
}

export async function hasSosOn(db: Db, userId: string, now: Date): Promise<boolean> {
  return (await db.row(`SELECT FROM sos_calls WHERE ${IS_ON}`, [userId, now])) !== undefined;
}

export function markSosSafe(tx: Tx, userId: string, now: Date): Promise<SosRow[]> {
  return tx.rows(`UPDATE sos_calls SET safe_at = $2 WHERE ${IS_ON} RETURNING *`, [userId, now]);
}
