import type { LatLon } from '@humraah/contract';
import type { Db } from './db';
import type { TrackedTrip } from './tracked-trip-dao';

/** A vaguer fix is not worth showing on a map. */
export const SHOWN_ACCURACY_M = 200;

export interface TimedPoint extends LatLon {
  atMs: number;
}

export interface Fix extends TimedPoint {
  heading: number | null;
  accuracyM: number;
  mocked: boolean;
}

export interface PingRow extends Fix {
  userId: string;
  sessionId: string;
  tripId: string | null;
}

export interface PingedTrip extends TrackedTrip {
  /** The pings of this session were accepted for the trip. */
  sessionId: string;
  /** These are the two newest positions that are fit to show, oldest first. */
  recent: TimedPoint[];
}

export interface DriverPosition extends TimedPoint {
  userId: string;
}

interface SavedPings {
  /** These are the tracked trips as they stood before the pings. */
  trips: PingedTrip[];
  /** Other work held these drivers' rows, so their last positions are still to be saved. */
  unsavedPositions: DriverPosition[];
}

const AT_MS = '(extract(epoch FROM at) * 1000)::bigint';
const FIX_COLUMNS = `lat, lon, heading, accuracy_m, mocked, ${AT_MS} AS at_ms`;
const IS_FIT_TO_SHOW = `NOT mocked AND accuracy_m <= ${SHOWN_ACCURACY_M}`;

export function isFitToShow({ mocked, accuracyM }: Fix): boolean {
  return !mocked && accuracyM <= SHOWN_ACCURACY_M;
}

/**
 * Stores the pings that a phone on duty sends for its own trip, and updates each driver's last
 * position. It skips a locked driver, who would hold up everyone else. A completed taxi trip
 * still takes pings, since a phone with no signal may deliver them long afterwards, unless its
 * trace was erased with its rider's account.
 */
export async function savePings(db: Db, pings: PingRow[]): Promise<SavedPings> {
  // Each row is either a trip or an unsaved position.
  const rows = await db.rows<PingedTrip & { unsaved: DriverPosition | null }>(
    `WITH sent AS (
       SELECT "userId" AS user_id, "sessionId" AS session_id, "tripId" AS trip_id,
         to_timestamp("atMs" / 1000) AS at, lat, lon, "accuracyM" AS accuracy_m, heading, mocked
       FROM json_to_recordset($1) AS ping (
         "userId" uuid, "sessionId" uuid, "tripId" uuid, "atMs" float8, lat float8, lon float8,
         "accuracyM" integer, heading smallint, mocked boolean
       )
       WHERE (
         SELECT (session_id = "sessionId"
           OR previous_session_id = "sessionId" AND to_timestamp("atMs" / 1000) < taken_at) IS TRUE
         FROM duty_sessions WHERE user_id = "userId"
       ) IS NOT FALSE
     ), driven AS (
       SELECT drive.*, named.session_id
       FROM (SELECT DISTINCT user_id, session_id, trip_id FROM sent) AS named, LATERAL (
         SELECT * FROM drives WHERE trip_id = named.trip_id AND driver_id = named.user_id LIMIT 1
       ) AS drive
     ), stored AS (
       INSERT INTO pings (user_id, trip_id, at, lat, lon, accuracy_m, heading, mocked)
       SELECT user_id, trip_id, at, lat, lon, accuracy_m, heading, mocked FROM sent
       WHERE (user_id, trip_id) IN (SELECT driver_id, trip_id FROM driven) OR (
         SELECT status = 'completed' AND driver_id = sent.user_id
           AND sent.at < ended_at + interval '1 day'
           AND (SELECT deleted_at IS NULL FROM users WHERE id = rider_id)
         FROM taxi_trips WHERE id = sent.trip_id
       )
       ON CONFLICT DO NOTHING
     ), latest AS (
       SELECT DISTINCT ON (user_id) user_id, lat, lon, at FROM sent
       WHERE NOT mocked ORDER BY user_id, at DESC
     ), heard AS (
       UPDATE drivers SET lat = latest.lat, lon = latest.lon, heard_at = latest.at
       FROM latest, LATERAL (
         SELECT user_id FROM drivers WHERE user_id = latest.user_id FOR NO KEY UPDATE SKIP LOCKED
       ) AS unlocked
       WHERE drivers.user_id = unlocked.user_id AND heard_at <= latest.at
       RETURNING drivers.user_id
     ), unsaved AS (
       SELECT user_id AS "userId", lat, lon, ${AT_MS} AS "atMs" FROM latest
       WHERE user_id NOT IN (SELECT user_id FROM heard)
         AND at >= (SELECT heard_at FROM drivers WHERE user_id = latest.user_id)
     )
     SELECT driven.*, to_json(unsaved) AS unsaved, (
       SELECT coalesce(json_agg(newest ORDER BY "atMs"), '[]') FROM (
         SELECT lat, lon, ${AT_MS} AS "atMs" FROM pings
         WHERE user_id = driven.driver_id AND trip_id = driven.trip_id AND ${IS_FIT_TO_SHOW}
         ORDER BY at DESC LIMIT 2
       ) AS newest
     ) AS recent
     FROM driven FULL JOIN unsaved ON false`,
    [JSON.stringify(pings)],
  );
  return {
    trips: rows.filter(({ unsaved }) => !unsaved),
    unsavedPositions: rows.flatMap(({ unsaved }) => unsaved ?? []),
  };
}

export async function saveDriverPosition(
  db: Db,
  { userId, lat, lon, atMs }: DriverPosition,
): Promise<void> {
  await db.run(
    'UPDATE drivers SET lat = $2, lon = $3, heard_at = $4 WHERE user_id = $1 AND heard_at <= $4',
    [userId, lat, lon, new Date(atMs)],
  );
}

/**
 * Starts a trip's trace with its driver's last position, dated just before any ping of the trip
 * itself.
 */
export async function saveFirstPing(
  db: Db,
  tripId: string,
  driverId: string,
  now: Date,
): Promise<void> {
  await db.run(
    `INSERT INTO pings (user_id, trip_id, at, lat, lon, accuracy_m, mocked)
     SELECT user_id, $2, least(heard_at, $3) - interval '1 ms', lat, lon, 0, false
     FROM drivers WHERE user_id = $1`,
    [driverId, tripId, now],
  );
}

/** Lists the pings in time order. */
export function listPings(
  db: Db,
  { tripId, driverId, from, to }: { tripId: string; driverId: string; from: Date; to: Date },
): Promise<Fix[]> {
  return db.rows(
    `SELECT ${FIX_COLUMNS} FROM pings
     WHERE user_id = $1 AND trip_id = $2 AND at BETWEEN $3 AND $4 ORDER BY at`,
    [driverId, tripId, from, to],
  );
}

/** Lists the last few pings that are fit to show, oldest first. */
export async function listRecentPings(db: Db, { tripId, driverId }: TrackedTrip): Promise<Fix[]> {
  const newestFirst = await db.rows<Fix>(
    `SELECT ${FIX_COLUMNS} FROM pings
     WHERE user_id = $1 AND trip_id = $2 AND ${IS_FIT_TO_SHOW} ORDER BY at DESC LIMIT 6`,
    [driverId, tripId],
  );
  return newestFirst.reverse();
}

export function findLastPing(
  db: Db,
  tripId: string,
  driverId: string,
): Promise<(LatLon & { at: Date }) | undefined> {
  return db.row(
    'SELECT lat, lon, at FROM pings WHERE user_id = $1 AND trip_id = $2 ORDER BY at DESC LIMIT 1',
    [driverId, tripId],
  );
}

export function findLastShownPing(
  db: Db,
  { tripId, driverId, until }: { tripId: string; driverId: string; until: Date },
): Promise<Fix | undefined> {
  return db.row(
    `SELECT ${FIX_COLUMNS} FROM pings
     WHERE user_id = $1 AND trip_id = $2 AND at <= $3 AND ${IS_FIT_TO_SHOW}
     ORDER BY at DESC LIMIT 1`,
    [driverId, tripId, until],
  );
}
