import type { Db, Tx } from './db';

export interface SessionRow {
  id: string;
  userId: string;
  expiresAt: Date;
}

export async function insertSession(
  db: Db,
  userId: string,
  tokenHash: Buffer,
  expiresAt: Date,
): Promise<void> {
  await db.run('INSERT INTO sessions (user_id, token_hash, expires_at) VALUES ($1, $2, $3)', [
    userId,
    tokenHash,
    expiresAt,
  ]);
}

export function findSession(db: Db, tokenHash: Buffer): Promise<SessionRow | undefined> {
  return db.row('SELECT id, user_id, expires_at FROM sessions WHERE token_hash = $1', [tokenHash]);
}

export async function extendSession(db: Db, id: string, expiresAt: Date): Promise<void> {
  await db.run('UPDATE sessions SET expires_at = $2 WHERE id = $1', [id, expiresAt]);
}

export async function deleteSession(db: Db, id: string): Promise<void> {
  await db.run('DELETE FROM sessions WHERE id = $1', [id]);
}

/** A phone has one token, so it leaves whichever session had it before. */
export async function movePushToken(tx: Tx, sessionId: string, token: string): Promise<void> {
  await tx.run('UPDATE sessions SET push_token = NULL WHERE push_token = $1', [token]);
  await tx.run('UPDATE sessions SET push_token = $2 WHERE id = $1', [sessionId, token]);
}

export async function listPushTokens(db: Db, userId: string, now: Date): Promise<string[]> {
  const sessions = await db.rows<{ pushToken: string }>(
    `SELECT push_token FROM sessions
     WHERE user_id = $1 AND push_token IS NOT NULL AND expires_at > $2`,
    [userId, now],
  );
  return sessions.map(({ pushToken }) => pushToken);
}
