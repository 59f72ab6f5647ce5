import type { NotificationKind, NotificationValues, TripLink } from '@humraah/contract';
import type { Db } from './db';

export interface NewNotification {
  userId: string;
  kind: NotificationKind;
  /** The wording shows this user's name. */
  aboutUserId?: string | null;
  values?: Omit<NotificationValues, 'name'>;
  /** A tap opens this trip. */
  trip?: TripLink | null;
}

export interface NotificationRow {
  id: string;
  seq: number;
  kind: NotificationKind;
  aboutName: string | null;
  details: NotificationValues;
  trip: TripLink | null;
  createdAt: Date;
  readAt: Date | null;
}

const COLUMNS = `id, seq, kind, details, trip, created_at, read_at,
  (SELECT name FROM users WHERE users.id = about_user_id) AS about_name`;

export function insertNotification(
  db: Db,
  notification: NewNotification,
  now: Date,
): Promise<NotificationRow> {
  const { userId, kind, aboutUserId, values = {}, trip } = notification;
  return db.one(
    `INSERT INTO notifications (user_id, kind, about_user_id, details, trip, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${COLUMNS}`,
    [userId, kind, aboutUserId, values, trip, now],
  );
}

export function listNotificationsBefore(
  db: Db,
  userId: string,
  beforeSeq: number,
  limit: number,
): Promise<NotificationRow[]> {
  return db.rows(
    `SELECT ${COLUMNS} FROM notifications
     WHERE user_id = $1 AND seq < $2 ORDER BY seq DESC LIMIT $3`,
    [userId, beforeSeq, limit],
  );
}

export function countUnreadNotifications(db: Db, userId: string): Promise<{ count: number }> {
  return db.one('SELECT count(*) FROM notifications WHERE user_id = $1 AND read_at IS NULL', [
    userId,
  ]);
}

/** Marks one notification as read, or all of the user's if no id is given. */
export async function markRead(
  db: Db,
  userId: string,
  id: string | undefined,
  now: Date,
): Promise<void> {
  await db.run(
    `UPDATE notifications SET read_at = $3
     WHERE user_id = $1 AND read_at IS NULL AND ($2::uuid IS NULL OR id = $2)`,
    [userId, id, now],
  );
}

export async function deleteMessageNotification(
  db: Db,
  userId: string,
  tripRef: string,
): Promise<void> {
  await db.run(
    "DELETE FROM notifications WHERE user_id = $1 AND kind = 'new_message' AND (trip ->> 'id')::uuid = $2",
    [userId, tripRef],
  );
}
