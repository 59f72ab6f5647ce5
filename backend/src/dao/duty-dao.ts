import type { Duty } from '@humraah/contract';
import type { Db } from './db';

interface Phone {
  userId: string;
  sessionId: string;
}

/** Returns the account's duty, and whether it belongs to another session than this one. */
export function findDuty(
  db: Db,
  { userId, sessionId }: Phone,
): Promise<Pick<Duty, 'isOnDuty' | 'tripId'> & { isOnAnotherPhone: boolean }> {
  return db.one(
    `SELECT trip_id,
       trip_id IS NOT NULL OR EXISTS (SELECT FROM drivers WHERE user_id = $1 AND online) AS is_on_duty,
       EXISTS (
         SELECT FROM duty_sessions WHERE user_id = $1 AND session_id IS DISTINCT FROM $2
       ) AS is_on_another_phone
     FROM (SELECT (SELECT trip_id FROM drives WHERE driver_id = $1 LIMIT 1)) AS driven`,
    [userId, sessionId],
  );
}

/** Returns whether the duty was taken from another session. */
export async function saveDutySession(
  db: Db,
  { userId, sessionId }: Phone,
  now: Date,
): Promise<boolean> {
  const saved = await db.row<{ previousSessionId: string | null }>(
    `INSERT INTO duty_sessions AS duty (user_id, session_id, taken_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE
     SET session_id = $2, taken_at = $3, previous_session_id = duty.session_id
     WHERE duty.session_id IS DISTINCT FROM $2
     RETURNING previous_session_id`,
    [userId, sessionId, now],
  );
  return Boolean(saved?.previousSessionId);
}

/** Hands a duty whose session has ended to the session with this token. */
export async function fillVacantDuty(db: Db, tokenHash: Buffer): Promise<void> {
  await db.run(
    `UPDATE duty_sessions AS duty SET session_id = sessions.id FROM sessions
     WHERE token_hash = $1 AND duty.user_id = sessions.user_id AND duty.session_id IS NULL`,
    [tokenHash],
  );
}
