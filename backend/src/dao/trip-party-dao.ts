import type { TripRole } from '@humraah/contract';
import type { Db } from './db';
import type { UserRow } from './user-dao';

export interface TripPartyRow extends UserRow {
  tripRef: string;
  role: TripRole;
  hasLeft: boolean;
}

/** Returns SQL that tells whether a user has ever had a part in a taxi trip or a carpool ride. */
export function hadPartIn(drivenId: string, userId: string): string {
  return `${userId} = ANY(ARRAY(
    SELECT party.user_id FROM trip_parties party WHERE party.driven_id = ${drivenId}
  ))`;
}

/** Returns SQL that selects everyone who has had a part in any of a user's trips. */
export function selectCompanionIds(userId: string): string {
  return `SELECT party.user_id FROM trip_parties party WHERE party.driven_id = ANY(ARRAY(
    SELECT own.driven_id FROM trip_parties own WHERE own.user_id = ${userId}
  ))`;
}

export async function haveSharedTrip(db: Db, userId: string, otherId: string): Promise<boolean> {
  const sql = `SELECT WHERE $2 IN (${selectCompanionIds('$1')})`;
  return (await db.row(sql, [userId, otherId])) !== undefined;
}

export function listTripParties(db: Db, drivenId: string): Promise<TripPartyRow[]> {
  return db.rows(
    `SELECT users.*, trip_ref, role, has_left FROM trip_parties JOIN users ON users.id = user_id
     WHERE driven_id = $1 ORDER BY has_left, role DESC, starts_at`,
    [drivenId],
  );
}
