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

/** A deleted account comes with its name and number while those are kept for an alert. */
export async function listTripParties(db: Db, drivenId: string): Promise<TripPartyRow[]> {
  const rows = await db.rows<TripPartyRow & { kept: Pick<UserRow, 'name' | 'phone'> | null }>(
    `SELECT users.*, trip_ref, role, has_left,
       (SELECT jsonb_build_object('name', name, 'phone', phone) FROM kept_for_alerts
        WHERE user_id = users.id AND driven_id = $1 LIMIT 1) AS kept
     FROM trip_parties JOIN users ON users.id = user_id
     WHERE driven_id = $1 ORDER BY has_left, role DESC, starts_at`,
    [drivenId],
  );
  return rows.map(({ kept, ...party }) => ({ ...party, ...kept }));
}
