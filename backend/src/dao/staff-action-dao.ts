import type { StaffActionKind, StaffLogEntry } from '@humraah/contract';
import type { Db, Tx } from './db';
import { selectCompanionIds } from './trip-party-dao';

export interface StaffAction {
  /** This is null for a command that was run on the server. */
  staffId: string | null;
  action: StaffActionKind;
  /** The action concerned this user. */
  userId: string;
  subjectId?: string;
  tripRef?: string;
  note?: string | null;
}

export async function insertStaffAction(tx: Tx, entry: StaffAction, now: Date): Promise<void> {
  await tx.run(
    `INSERT INTO staff_actions (staff_id, action, user_id, subject_id, trip_ref, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [entry.staffId, entry.action, entry.userId, entry.subjectId, entry.tripRef, entry.note, now],
  );
}

type StaffLogRow = Omit<StaffLogEntry, 'id' | 'at'> & { seq: number; createdAt: Date };

/**
 * Lists the log, newest first. It leaves out what was done about the reader or anyone they have
 * travelled with, which could tell them of a report or an alert.
 */
export function listStaffActionsBefore(
  db: Db,
  readerId: string,
  page: { kinds: readonly StaffActionKind[] | null; beforeSeq: number; limit: number },
): Promise<StaffLogRow[]> {
  return db.rows(
    `SELECT seq, action, trip_ref, note, created_at,
       (SELECT name FROM users WHERE id = staff_id) AS staff_name,
       (SELECT name FROM users WHERE id = user_id) AS user_name
     FROM staff_actions
     WHERE seq < $3 AND ($2::text[] IS NULL OR action = ANY($2))
       AND user_id <> $1 AND user_id NOT IN (${selectCompanionIds('$1')})
     ORDER BY seq DESC LIMIT $4`,
    [readerId, page.kinds, page.beforeSeq, page.limit],
  );
}

export async function findClosingNote(
  db: Db,
  alert: { id: string; userId: string },
): Promise<string | null> {
  const row = await db.row<{ note: string | null }>(
    `SELECT note FROM staff_actions
     WHERE user_id = $1 AND subject_id = $2 AND action = 'close_alert'`,
    [alert.userId, alert.id],
  );
  return row?.note ?? null;
}

/** A note may name the user or hold their UPI ID. Who did what, and when, stays. */
export async function eraseStaffNotesAbout(tx: Tx, userId: string): Promise<void> {
  await tx.run('UPDATE staff_actions SET note = NULL WHERE user_id = $1', [userId]);
}
