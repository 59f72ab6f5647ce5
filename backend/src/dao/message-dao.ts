import type { Db } from './db';

/** A thread holds one trip's messages between two people. */
export interface Thread {
  tripRef: string;
  userId: string;
  otherUserId: string;
}

export interface MessageRow {
  id: string;
  seq: number;
  tripRef: string;
  senderId: string;
  recipientId: string;
  clientId: string | null;
  text: string;
  sentAt: Date;
}

const UNREAD = 'trip_ref = $1 AND recipient_id = $2 AND sender_id = $3 AND NOT is_read';
/** A deleted user's chat may be kept for a safety alert, but then only staff read it. */
const OTHER_USER_EXISTS = '(SELECT deleted_at IS NULL FROM users WHERE id = $3)';

function threadValues({ tripRef, userId, otherUserId }: Thread): string[] {
  return [tripRef, userId, otherUserId];
}

/** Returns nothing when a message with this `clientId` is stored already. */
export function insertMessage(
  db: Db,
  thread: Thread,
  { clientId, text, sentAt }: { clientId?: string; text: string; sentAt: Date },
): Promise<MessageRow | undefined> {
  return db.row(
    `INSERT INTO messages (trip_ref, sender_id, recipient_id, client_id, text, sent_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT ON CONSTRAINT one_message_per_client_id DO NOTHING
     RETURNING *`,
    [...threadValues(thread), clientId, text, sentAt],
  );
}

export function findSentMessage(
  db: Db,
  senderId: string,
  tripRef: string,
  clientId: string,
): Promise<MessageRow | undefined> {
  return db.row(
    'SELECT * FROM messages WHERE sender_id = $1 AND trip_ref = $2 AND client_id = $3',
    [senderId, tripRef, clientId],
  );
}

export function listMessagesBefore(
  db: Db,
  thread: Thread,
  beforeSeq: number,
  limit: number,
): Promise<MessageRow[]> {
  return db.rows(
    `SELECT * FROM messages
     WHERE trip_ref = $1 AND sender_id IN ($2, $3) AND recipient_id IN ($2, $3) AND seq < $4
       AND ${OTHER_USER_EXISTS}
     ORDER BY seq DESC LIMIT $5`,
    [...threadValues(thread), beforeSeq, limit],
  );
}

export async function countUnreadMessages(db: Db, thread: Thread): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    `SELECT count(*) FROM messages WHERE ${UNREAD} AND ${OTHER_USER_EXISTS}`,
    threadValues(thread),
  );
  return count;
}

export async function markMessagesRead(db: Db, thread: Thread): Promise<void> {
  await db.run(`UPDATE messages SET is_read = true WHERE ${UNREAD}`, threadValues(thread));
}

/** Lists the latest messages of every thread on these trips, oldest first. */
export function listTripMessages(db: Db, tripRefs: string[], limit: number): Promise<MessageRow[]> {
  return db.rows(
    `SELECT * FROM (SELECT * FROM messages WHERE trip_ref = ANY($1) ORDER BY seq DESC LIMIT $2) latest
     ORDER BY seq`,
    [tripRefs, limit],
  );
}
