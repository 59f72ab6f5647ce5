import type { Language } from '@humraah/contract';
import type { SmsValues } from '../gateway/sms-gateway';
import type { SmsKind } from '../gateway/sms-templates';
import type { DueRow } from '../sweep/deadline';
import type { Db, Tx } from './db';

export interface NewSms {
  kind: SmsKind;
  values?: SmsValues;
  /** The text goes to this user, or on their behalf. Deleting their account drops it. */
  userId: string;
  /** The default is the user's own number. */
  phone?: string;
  /** The default is the user's own language. */
  language?: Language;
  /** Only the first text of each kind about a topic is sent. */
  topic?: string;
  /** The text waits for the app to acknowledge this notification, and is dropped if it does. */
  notificationId?: string;
}

interface SmsTiming {
  isEmergency: boolean;
  sendAt: Date;
  expiresAt: Date;
}

export interface SmsRow {
  id: string;
  kind: SmsKind;
  details: SmsValues;
  /** This is null if the text was for a user who has no number any more. */
  phone: string | null;
  language: Language;
  expiresAt: Date;
}

export async function insertSms(tx: Tx, sms: NewSms, timing: SmsTiming): Promise<void> {
  const { userId, phone, language, kind, topic, values = {}, notificationId } = sms;
  const { isEmergency, sendAt, expiresAt } = timing;
  await tx.run(
    `INSERT INTO sms_outbox (user_id, phone, language, kind, topic, details, notification_id,
       is_emergency, send_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) ON CONFLICT DO NOTHING`,
    [userId, phone, language, kind, topic, values, notificationId, isEmergency, sendAt, expiresAt],
  );
}

export function claimDueSms(db: Db, now: Date, skipIds: string[]): Promise<DueRow | undefined> {
  return db.row(
    `SELECT id, send_at AS due_at FROM sms_outbox WHERE send_at <= $1 AND id <> ALL($2)
     ORDER BY is_emergency DESC, send_at LIMIT 1 FOR UPDATE SKIP LOCKED`,
    [now, skipIds],
  );
}

/** Returns the text with the number and language that apply now. */
export function postponeSms(tx: Tx, id: string, sendAt: Date): Promise<SmsRow> {
  return tx.one(
    `UPDATE sms_outbox s SET send_at = $2 FROM users u WHERE s.id = $1 AND u.id = s.user_id
     RETURNING s.id, s.kind, s.details, s.expires_at,
       coalesce(s.phone, u.phone) AS phone, coalesce(s.language, u.language) AS language`,
    [id, sendAt],
  );
}

/** A closed text is not sent again, and no longer holds a number, a name or a link. */
const CLOSE = "UPDATE sms_outbox SET send_at = NULL, phone = NULL, details = '{}'";

export async function closeSms(db: Db, id: string): Promise<void> {
  await db.run(`${CLOSE} WHERE id = $1`, [id]);
}

export async function closeSmsAbout(db: Db, topic: string): Promise<void> {
  await db.run(`${CLOSE} WHERE topic = $1`, [topic]);
}

/** Counts the user's texts of one kind, sent or not, whose validity has not run out. */
export async function countValidSms(
  db: Db,
  userId: string,
  kind: SmsKind,
  now: Date,
): Promise<number> {
  const { count } = await db.one<{ count: number }>(
    'SELECT count(*) FROM sms_outbox WHERE user_id = $1 AND kind = $2 AND expires_at > $3',
    [userId, kind, now],
  );
  return count;
}

/**
 * Closes the text that backs up one notification, or all such texts if no id is given, and returns
 * their number.
 */
export function closeNotificationSms(
  db: Db,
  userId: string,
  notificationId?: string,
): Promise<number> {
  return db.run(`${CLOSE} WHERE user_id = $1 AND notification_id = coalesce($2, notification_id)`, [
    userId,
    notificationId,
  ]);
}
