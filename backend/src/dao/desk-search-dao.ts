import type { Db } from './db';
import { hadPartIn } from './trip-party-dao';
import type { UserRow } from './user-dao';

const UUID_DIGITS = 32;

export function listUsersByPhone(db: Db, phone: string): Promise<UserRow[]> {
  return db.rows('SELECT * FROM users WHERE phone = $1', [phone]);
}

/** Lists everyone who has entered this plate, with its approved owner first. */
export function listUsersByPlate(db: Db, plate: string, limit: number): Promise<UserRow[]> {
  return db.rows(
    `SELECT users.* FROM users JOIN vehicles ON owner_id = users.id WHERE plate = $1
     GROUP BY users.id
     ORDER BY bool_or(removed_at IS NULL AND status = 'approved') DESC, max(seq) DESC LIMIT $2`,
    [plate, limit],
  );
}

/** Lists the users' trips that start closest to now, so that far-off plans hide no recent trip. */
export async function listNearestTripRefs(
  db: Db,
  userIds: string[],
  now: Date,
  limit: number,
): Promise<string[]> {
  const rows = await db.rows<{ tripRef: string }>(
    `SELECT trip_ref FROM trip_parties WHERE user_id = ANY($1)
       AND trip_ref NOT IN (SELECT id FROM taxi_trips WHERE rider_id = ANY($1)
         AND ended_at IS NOT NULL AND rebooked_as_id IS NOT NULL)
     ORDER BY greatest(starts_at - $2, $2 - starts_at) LIMIT $3`,
    [userIds, now, limit],
  );
  return rows.map(({ tripRef }) => tripRef);
}

/**
 * Lists the taxi trips, bookings and rides whose id begins with these characters, except any that
 * the member of staff had a part in.
 */
export async function listTripRefsStartingWith(
  db: Db,
  staffId: string,
  start: string,
): Promise<string[]> {
  const rows = await db.rows<{ tripRef: string }>(
    `SELECT DISTINCT trip_ref FROM trip_parties found
     WHERE trip_ref BETWEEN $2 AND $3 AND NOT ${hadPartIn('found.driven_id', '$1')}`,
    [staffId, start.padEnd(UUID_DIGITS, '0'), start.padEnd(UUID_DIGITS, 'f')],
  );
  return rows.map(({ tripRef }) => tripRef);
}
